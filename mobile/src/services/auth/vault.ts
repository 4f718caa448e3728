import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { ZodType } from 'zod';
import { parseRemembered } from '@/services/storage/storedJson';

/** Readable while the screen is locked, when a recording may wake the app, and never copied to another phone. */
const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export async function readSecret<T>(key: string, schema: ZodType<T>): Promise<T | null> {
  return parseRemembered(await getItemAsync(key, options), schema);
}

export function writeSecret<T>(key: string, value: T | null): Promise<void> {
  return value === null ? deleteItemAsync(key, options) : setItemAsync(key, JSON.stringify(value), options);
}
