import { storeHeights } from '@/services/storage/heights';
import type { Point } from '@/types/measurement';
import type { Part, Shape } from '@/types/shape';
import { elevationsAt } from './elevations';

/** A GPS point has a time. Its height is the receiver's, or else stays unknown. */
const awaitsTerrain = ({ elevM, t }: Point): boolean => elevM === null && t === null;

/** Gives a saved shape's hand-placed points the heights that they still lack, and stores them. Never rejects. */
export async function completeHeights({ id, parts }: Shape): Promise<Part[]> {
  const lacking = parts.flatMap(({ outline, cutouts }, part) =>
    [outline, ...cutouts].flatMap((points, ring) =>
      points.flatMap((point, seq) => (awaitsTerrain(point) ? [{ part, ring, seq, point }] : [])),
    ),
  );
  if (lacking.length === 0) return parts;

  const heightsM = await elevationsAt(lacking.map(({ point }) => point));
  const found = lacking
    .map((place, index) => ({ ...place, elevM: heightsM[index] ?? null }))
    .filter(({ elevM }) => elevM !== null);
  if (found.length === 0) return parts;

  // Heights that cannot be stored now are still right to show, and are stored the next time.
  await storeHeights(id, found).catch(() => undefined);
  const completed = new Map(found.map(({ point, elevM }) => [point, { ...point, elevM }]));
  const complete = (ring: Point[]) => ring.map((point) => completed.get(point) ?? point);
  return parts.map(({ outline, cutouts }) => ({ outline: complete(outline), cutouts: cutouts.map(complete) }));
}
