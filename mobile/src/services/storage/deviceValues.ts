import type { ZodType } from 'zod';
import { read, write } from './database';
import { readPreference, writePreference } from './preferences';

const NO_ACCOUNT = '';

/** Small things that belong to this installation and to none of its accounts. */
export function readDeviceValue<T>(key: string, schema: ZodType<T>): Promise<T | null> {
  return read((sql) => readPreference(sql, NO_ACCOUNT, key, schema));
}

export function writeDeviceValue<T>(key: string, value: T | null): Promise<void> {
  return write([], (sql) => writePreference(sql, NO_ACCOUNT, key, value));
}
