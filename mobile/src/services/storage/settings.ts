import { DEFAULT_SETTINGS, type Settings } from '@/types/settings';
import { readAccountValue, writeAccountValue } from './accountValues';

const NAME = 'settings';

export async function readSettings(account: string): Promise<Settings> {
  return { ...DEFAULT_SETTINGS, ...(await readAccountValue<Partial<Settings>>(account, NAME)) };
}

/** Resolves to the settings as they now stand. */
export async function writeSettings(account: string, change: Partial<Settings>): Promise<Settings> {
  const settings = { ...(await readSettings(account)), ...change };
  await writeAccountValue(account, NAME, settings);
  return settings;
}
