import { settingsSchema } from '@/domain/settingsSchema';
import { settingsOf, type ChosenSettings, type Settings } from '@/types/settings';
import { readAccountValue, writeAccountValue } from './accountValues';
import { storedChanges } from './database';

const NAME = 'settings';

/** Defaults are not stored, so that a restore can tell them from choices. */
export async function readChosenSettings(account: string): Promise<ChosenSettings> {
  return (await readAccountValue(account, NAME, settingsSchema.partial())) ?? {};
}

export async function readSettings(account: string): Promise<Settings> {
  return settingsOf(await readChosenSettings(account));
}

/** Resolves to the settings as they now stand. */
export async function writeSettings(account: string, change: ChosenSettings): Promise<Settings> {
  const chosen = { ...(await readChosenSettings(account)), ...change };
  await writeAccountValue(account, NAME, chosen);
  return settingsOf(chosen);
}

/** Takes those of `settings` that the user has not chosen on this device. Resolves to whether there were any. */
export async function adoptSettings(account: string, settings: ChosenSettings): Promise<boolean> {
  const chosen = await readChosenSettings(account);
  if (Object.keys(settings).every((name) => name in chosen)) return false;
  await writeAccountValue(account, NAME, { ...settings, ...chosen });
  storedChanges.emit('settings');
  return true;
}
