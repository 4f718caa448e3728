import { z } from 'zod';

/** A usable fix as the receiver gave it, with what came between it and the usable one before. */
export const heldFixSchema = z.object({
  t: z.number(),
  lat: z.number(),
  lon: z.number(),
  accuracyM: z.number(),
  elevM: z.number().nullable(),
  speedMs: z.number().nullable(),
  elapsedS: z.number(),
  /** How many fixes were too weak. */
  missed: z.number(),
});

export type HeldFix = z.infer<typeof heldFixSchema>;

const SILENCE_S = 10;
const SILENCE_INTERVALS = 5;

/** Whether the receiver fell silent, rather than being one that reports seldom. */
export const isSilence = (seconds: number, usualIntervalS: number): boolean =>
  seconds > SILENCE_S && seconds > SILENCE_INTERVALS * usualIntervalS;
