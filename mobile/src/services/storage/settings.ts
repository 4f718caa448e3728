import { settingsSchema } from '@/domain/settingsSchema';
import { DEFAULT_SETTINGS, settingsOf, type ChosenSettings, type Settings } from '@/types/settings';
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

/**
 * Takes those of a backup's settings that were not chosen here, and counts those that differ. The form stores all flight
 * limits together, so one that is at its default counts as not chosen.
 */
export async function adoptSettings(account: string, settings: ChosenSettings) {
  const chosen = await readChosenSettings(account);
  const defaults: ChosenSettings = { ...DEFAULT_SETTINGS, units: 'metric' };
  const names = Object.keys(settings) as (keyof ChosenSettings)[];
  const isChosen = (of: ChosenSettings, name: keyof ChosenSettings) =>
    name in of && (typeof of[name] !== 'number' || of[name] !== defaults[name]);
  const differing = names.filter(
    (name) => isChosen(settings, name) && settings[name] !== (chosen[name] ?? defaults[name]),
  );
  const taken = differing.filter((name) => !isChosen(chosen, name));
  if (taken.length > 0) {
    await writeSettings(account, Object.fromEntries(taken.map((name) => [name, settings[name]])));
    storedChanges.emit('settings');
  }
  return { taken: taken.length, kept: differing.length - taken.length };
}
