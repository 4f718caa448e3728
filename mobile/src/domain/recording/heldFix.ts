import { z } from 'zod';

/** A usable fix as the receiver gave it, with what came between it and the one before. */
export const heldFixSchema = z.object({
  t: z.number(),
  lat: z.number(),
  lon: z.number(),
  accuracyM: z.number(),
  elevM: z.number().nullable(),
  elapsedS: z.number(),
  /** For how much of that time the receiver kept repeating the position before. */
  frozenS: z.number().optional(),
  /** How many fixes were too weak. */
  missed: z.number(),
});

export type HeldFix = z.infer<typeof heldFixSchema>;

/** The app asks for a fix a second. This allows for a receiver's uneven clock. */
export const LEAST_INTERVAL_S = 0.8;
/** A silence is longer than this, and than so many of the usual intervals, since some receivers report seldom. */
export const SILENCE_S = 10;
const SILENCE_INTERVALS = 5;
/** A gap over which the user moved less than this hid nothing: some phones fall silent when standing. */
export const LEAST_GAP_M = 10;

export const isSilence = (seconds: number, usualIntervalS: number): boolean =>
  seconds > SILENCE_S && seconds > SILENCE_INTERVALS * usualIntervalS;

/** How long the receiver had given no usable fix, not even a repeat. */
export const silentS = ({ elapsedS, frozenS = 0 }: HeldFix): number => elapsedS - frozenS;

/** The time since the fix before in this list. It is more than `elapsedS` where wild fixes have been left out. */
export const spanS = (fixes: HeldFix[], i: number): number => (i === 0 ? 0 : (fixes[i]!.t - fixes[i - 1]!.t) / 1000);

/** The value that `rank` others lie below; 0 if there is none. */
export const orderStatistic = (values: number[], rank: number): number =>
  new Float64Array(values).sort()[Math.floor(rank)] ?? 0;

/** The lower median; 0 for no values. */
export const median = (values: number[]): number => orderStatistic(values, (values.length - 1) / 2);
