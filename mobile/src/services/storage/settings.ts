import { z } from 'zod';
import { DEFAULT_SETTINGS, type Settings } from '@/types/settings';
import { readAccountValue, writeAccountValue } from './accountValues';

const NAME = 'settings';

const threshold = z.number().nonnegative();

export const settingsSchema = z.object({
  units: z.enum(['metric', 'imperial']),
  maxWindMs: threshold,
  maxGustMs: threshold,
  maxPrecipPct: threshold,
  kpCaution: threshold,
  kpNoGo: threshold,
  s4Caution: threshold,
  s4NoGo: threshold,
}) satisfies z.ZodType<Settings>;

export async function readSettings(account: string): Promise<Settings> {
  return { ...DEFAULT_SETTINGS, ...(await readAccountValue(account, NAME, settingsSchema.partial())) };
}

/** Resolves to the settings as they now stand. */
export async function writeSettings(account: string, change: Partial<Settings>): Promise<Settings> {
  const settings = { ...(await readSettings(account)), ...change };
  await writeAccountValue(account, NAME, settings);
  return settings;
}
