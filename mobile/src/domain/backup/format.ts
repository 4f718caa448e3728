// The backup file, as docs/backup.md describes it. Users keep these files, so a change needs a new version, and every
// earlier version must still be read.
import { z } from 'zod';
import { nameProblem, notesProblem } from '@/domain/library/names';
import type { PackedPoint } from '@/domain/packedPoint';
import { settingsSchema } from '@/domain/settingsSchema';
import { figuresSchema, outlineSchema } from '@/domain/shapeSchemas';

export const VERSION = 2;
export const FILE_STEM = 'field-mapping-backup';
export const INDEX_PATH = `${FILE_STEM}.json`;
export const KML_PATH = 'measurements.kml';
export const shapesPath = (batch: number): string => `shapes/${batch}.json`;
export const GEOPDFS_FOLDER = 'geopdfs';

const date = z.iso.datetime();
const bounds = z.object({ north: z.number(), south: z.number(), east: z.number(), west: z.number() });

const record = z.object({
  /** See `Entry.ids`. In version 1 no two records shared an id, and there were no tags. */
  ids: z.array(z.string()).min(1),
  /** A position in the list of folders, or `null` at the top level. */
  folder: z.int().nonnegative().nullable(),
  name: z.string().refine((name) => !nameProblem(name)),
  createdAt: date,
  updatedAt: date,
});

export const versionSchema = z.object({ version: z.int().positive() });

export const indexSchema = z
  .object({
    version: z.literal([1, VERSION]),
    createdAt: date,
    /** Only those that the user chose. */
    settings: settingsSchema.partial(),
    sortOrder: z.enum(['name', 'date', 'size']).nullable(),
    folders: z.array(record.extend({ open: z.boolean(), hidden: z.boolean() })),
    measurements: z.array(
      record.extend({ notes: z.string().refine((notes) => !notesProblem(notes)), pointCount: z.int().nonnegative() }),
    ),
    /** From the bottom layer up. */
    geoPdfs: z.array(
      record.extend({
        bounds,
        cornerCoords: z.array(z.tuple([z.number(), z.number()])),
        maxZoom: z.int().min(0).max(30),
        opacity: z.number().min(0).max(1),
        visible: z.boolean(),
        fileCount: z.int().nonnegative(),
      }),
    ),
  })
  // A folder comes after the one that holds it, so there can be no cycle.
  .refine(({ folders }) => folders.every(({ folder }, position) => (folder ?? -1) < position))
  .refine(({ folders, measurements, geoPdfs }) =>
    [...measurements, ...geoPdfs].every(({ folder }) => (folder ?? -1) < folders.length),
  );

const isWithin = (value: unknown, limit: number) => typeof value === 'number' && Math.abs(value) <= limit;
const isNumberOrNull = (value: unknown) => value === null || Number.isFinite(value);

const isPoint = (point: unknown) =>
  Array.isArray(point) &&
  isWithin(point[0], 90) &&
  Number.isFinite(point[1]) &&
  isNumberOrNull(point[2]) &&
  isNumberOrNull(point[3]) &&
  (point[4] === null || typeof point[4] === 'string') &&
  (point[5] === 0 || point[5] === 1);

/** Checked in place, since a tuple schema would copy each of a million points. */
const ring = z.custom<PackedPoint[]>((points) => Array.isArray(points) && points.every(isPoint));

export const shapesSchema = z
  .array(
    z.object({
      kind: z.enum(['area', 'distance']),
      method: z.enum(['gps', 'gpsEdited', 'manual', 'imported']),
      parts: z.array(z.object({ outline: ring, cutouts: z.array(ring) })).min(1),
      figures: figuresSchema,
      bounds,
      outline: outlineSchema,
    }),
  )
  .min(1);

export type BackupIndex = z.infer<typeof indexSchema>;
export type BackupRecord = z.infer<typeof record>;
export type BackupShape = z.infer<typeof shapesSchema>[number];

// Rough costs for the progress bar, each as the bytes that could be copied in the same time.

export const FILE_WORK = 40_000;

export const fileWork = ({ sizeBytes }: { sizeBytes: number }): number => FILE_WORK + sizeBytes;

export const shapeWork = ({ pointCount }: { pointCount: number }): number => 20_000 + 1000 * pointCount;
