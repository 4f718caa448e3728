import { z } from 'zod';
import type { ChosenSettings } from '@/types/settings';
import { areaUnitSchema } from './areaUnit';

const threshold = z.number().nonnegative();

export const settingsSchema = z.object({
  units: z.enum(['metric', 'imperial']),
  areaUnit: areaUnitSchema,
  maxWindMs: threshold,
  maxGustMs: threshold,
  maxPrecipPct: threshold,
  kpCaution: threshold,
  kpNoGo: threshold,
  s4Caution: threshold,
  s4NoGo: threshold,
}) satisfies z.ZodType<Required<ChosenSettings>>;
