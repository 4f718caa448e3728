// The JSON columns of a saved shape. A change to one of these types needs a migration.
import { z } from 'zod';
import type { LatLon } from '@/types/geometry';
import type { Outline } from '@/types/library';
import type { Figures } from '@/types/measurement';

export const figuresSchema = z.object({
  pointCount: z.int().nonnegative(),
  lengthM: z.number(),
  perimeterM: z.number().nullable(),
  areaM2: z.number().nullable(),
  grossAreaM2: z.number().nullable(),
  areaUncertaintyM2: z.number().nullable(),
  selfCrossing: z.boolean().nullable(),
  bridgedM: z.number(),
  closingM: z.number().nullable(),
}) satisfies z.ZodType<Figures>;

/** Checked in place. The map reads up to 100,000 of these places at once, and an object schema would copy each. */
const ringSchema = z.custom<LatLon[]>(
  (ring) =>
    Array.isArray(ring) && ring.every((place) => typeof place?.lat === 'number' && typeof place.lon === 'number'),
);

export const outlineSchema = z.object({
  lines: z.array(ringSchema),
  ground: z.array(z.object({ outer: ringSchema, holes: z.array(ringSchema) })).nullable(),
}) satisfies z.ZodType<Outline>;
