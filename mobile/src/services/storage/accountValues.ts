import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ZodType } from 'zod';
import { parseRemembered } from './storedJson';

/** No e-mail address holds a colon, so one account's prefix is never the start of another's. */
const accountKey = (account: string, name: string): string => `account:${account}:${name}`;

/** An account's JSON values in AsyncStorage, which data deletion finds by their keys. */
export async function readAccountValue<T>(account: string, name: string, schema: ZodType<T>): Promise<T | null> {
  return parseRemembered(await AsyncStorage.getItem(accountKey(account, name)), schema);
}

export function writeAccountValue<T>(account: string, name: string, value: T): Promise<void> {
  return AsyncStorage.setItem(accountKey(account, name), JSON.stringify(value));
}

export async function eraseAccountValues(account: string): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(accountKey(account, '')));
  await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
}
