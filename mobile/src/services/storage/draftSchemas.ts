// The JSON columns of a draft. A change to one of these types needs a migration.
import { z } from 'zod';
import type { Draft, Walk } from '@/domain/draft/draft';
import { STEP_SOURCES, type Step } from '@/domain/draft/sketch';
import { packPoint, unpackPoint, type PackedPoint } from '@/domain/packedPoint';
import { fixWindowSchema } from '@/domain/recording/fixWindow';

const kind = z.enum(['area', 'distance']);
const count = z.int().nonnegative();
const ringRef = z.object({ part: count, ring: count });
const line = z.array(z.object({ lat: z.number(), lon: z.number() }));

export const headSchema = z.object({
  kind,
  tool: z.enum(['gps', 'manual']),
  createdAt: z.string(),
  details: z.object({ name: z.string(), notes: z.string(), folderId: z.string().nullable() }).partial(),
  original: z
    .object({ id: z.string(), shapeId: z.string(), kind, method: z.enum(['gps', 'gpsEdited', 'manual', 'imported']) })
    .nullable(),
  split: z
    .object({
      fieldId: z.string(),
      slide: z
        .object({
          along: line,
          sizesM2: z.array(z.number()),
          lines: z.array(line),
          side: z.enum(['left', 'right']).optional(),
        })
        .optional(),
      names: z.record(z.string(), z.string()).optional(),
    })
    .optional(),
}) satisfies z.ZodType<Omit<Draft, 'id' | 'sketch' | 'walk'>>;

export const walkSchema = z.object({
  state: z.enum(['recording', 'paused', 'interrupted']),
  window: fixWindowSchema,
  leftOut: count,
  recordedMs: z.number(),
  heardAtMs: z.number(),
}) satisfies z.ZodType<Walk>;

/** Checked in place, since a tuple schema would copy each of up to 100,000 points. */
const points = z
  .custom<PackedPoint[]>(
    (list) =>
      Array.isArray(list) &&
      list.every((point) => point?.length === 6 && Number.isFinite(point[0]) && Number.isFinite(point[1])),
  )
  .transform((list) => list.map(unpackPoint));

export const stepSchema = z.object({
  source: z.enum(STEP_SOURCES),
  open: ringRef,
  splices: z.array(z.object({ ring: ringRef, index: count, count, points })),
}) satisfies z.ZodType<Step>;

export const packStep = ({ source, open, splices }: Step): z.input<typeof stepSchema> => ({
  source,
  open,
  splices: splices.map((splice) => ({ ...splice, points: splice.points.map(packPoint) })),
});
