import type { ZodType } from 'zod';
import { read, write, type Sql } from './database';
import { parseRemembered } from './storedJson';

/** Small things that the app remembers for an account, such as the last camera. */
export async function readPreference<T>(sql: Sql, account: string, key: string, schema: ZodType<T>): Promise<T | null> {
  const row = await sql.first<{ value: string }>('SELECT value FROM preferences WHERE account = ? AND key = ?', [
    account,
    key,
  ]);
  return parseRemembered(row?.value, schema);
}

export async function writePreference<T>(sql: Sql, account: string, key: string, value: T): Promise<void> {
  await sql.run('INSERT OR REPLACE INTO preferences VALUES (?, ?, ?)', [account, key, JSON.stringify(value)]);
}

/** Leaves a value that is already there. */
export async function adoptPreference<T>(sql: Sql, account: string, key: string, value: T): Promise<void> {
  await sql.run('INSERT OR IGNORE INTO preferences VALUES (?, ?, ?)', [account, key, JSON.stringify(value)]);
}

const NO_ACCOUNT = '';

/** Small things that belong to this installation and to none of its accounts. */
export function readDeviceValue<T>(key: string, schema: ZodType<T>): Promise<T | null> {
  return read((sql) => readPreference(sql, NO_ACCOUNT, key, schema));
}

export function writeDeviceValue<T>(key: string, value: T | null): Promise<void> {
  return write([], (sql) => writePreference(sql, NO_ACCOUNT, key, value));
}
