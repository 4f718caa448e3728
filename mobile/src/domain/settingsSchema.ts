import { z } from 'zod';
import type { Settings } from '@/types/settings';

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
