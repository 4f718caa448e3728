// Reads the points of many measurements in short reads, so that a walk which is being recorded is not held up.
import type { Measurement } from '@/types/measurement';
import type { Part } from '@/types/shape';
import { batches } from '@/utils/batches';
import { Refusal } from '@/utils/refusal';
import { read } from './database';
import { readShapes } from './shapes';

const POINTS_PER_READ = 5000;

export const inShortReads = (measurements: Measurement[]): Measurement[][] =>
  batches(measurements, POINTS_PER_READ, ({ figures }) => figures.pointCount);

/** Holds one batch at a time, so ask for the measurements in this same order. */
export function createPartsReader(measurements: Measurement[]) {
  const batchOf = new Map(inShortReads(measurements).flatMap((batch) => batch.map(({ id }) => [id, batch])));
  let held = new Map<string, Part[]>();
  return async ({ id, shapeId }: Measurement): Promise<Part[]> => {
    if (!held.has(shapeId)) {
      const ids = batchOf.get(id)!.map((other) => other.shapeId);
      held = new Map((await read((sql) => readShapes(sql, ids))).map((shape) => [shape.id, shape.parts]));
    }
    const parts = held.get(shapeId)!;
    if (!parts[0]) throw new Refusal('A measurement was deleted while the file was being made.');
    return parts;
  };
}
