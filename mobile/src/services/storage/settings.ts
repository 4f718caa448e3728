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

type Name = keyof ChosenSettings;

const namesIn = (settings: ChosenSettings) => Object.keys(settings) as Name[];
const only = (names: Name[], settings: ChosenSettings): ChosenSettings =>
  Object.fromEntries(names.map((name) => [name, settings[name]]));
/** An area unit is an object. */
const isSame = (one: unknown, other: unknown) => JSON.stringify(one) === JSON.stringify(other);

/**
 * Of a backup's settings that differ, a restore takes those that were not chosen here, and keeps the rest. The form
 * stores all flight limits together, so one that is at its default counts as not chosen.
 */
export async function compareSettings(account: string, settings: ChosenSettings) {
  const chosen = await readChosenSettings(account);
  const defaults: ChosenSettings = { ...DEFAULT_SETTINGS, units: 'metric' };
  const isChosen = (of: ChosenSettings, name: Name) =>
    name in of && (typeof of[name] !== 'number' || of[name] !== defaults[name]);
  const differing = namesIn(settings).filter(
    (name) => isChosen(settings, name) && !isSame(settings[name], chosen[name] ?? defaults[name]),
  );
  const taken = differing.filter((name) => !isChosen(chosen, name));
  return { taken: taken.length > 0 ? only(taken, settings) : undefined, keptCount: differing.length - taken.length };
}

/** Sets back to their defaults the settings that a restore took, except those that were changed since. */
export async function dropSettings(account: string, taken: ChosenSettings): Promise<void> {
  const chosen = await readChosenSettings(account);
  const staying = namesIn(chosen).filter((name) => !isSame(chosen[name], taken[name]));
  await writeAccountValue(account, NAME, only(staying, chosen));
  storedChanges.emit('settings');
}
