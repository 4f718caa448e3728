import { eachRing, mapRings } from '@/domain/geodesy/parts';
import { storeHeights } from '@/services/storage/shapes';
import type { Part, Shape } from '@/types/shape';
import { elevationsAt, type TerrainSources } from './elevations';

/** Gives a saved shape's points the terrain's height where they have none, and stores them. Never rejects. */
export async function completeHeights({ id, parts }: Shape, sources?: TerrainSources): Promise<Part[]> {
  const lacking = eachRing(parts).flatMap(({ part, ring, points }) =>
    points.flatMap((point, seq) => (point.elevM === null ? [{ part, ring, seq, point }] : [])),
  );
  if (lacking.length === 0) return parts;

  const heightsM = await elevationsAt(
    lacking.map(({ point }) => point),
    sources,
  );
  const found = lacking
    .map((place, index) => ({ ...place, elevM: heightsM[index] ?? null }))
    .filter(({ elevM }) => elevM !== null);
  if (found.length === 0) return parts;

  // Heights that cannot be stored now are still right to show, and are stored the next time.
  await storeHeights(id, found).catch(() => undefined);
  const completed = new Map(found.map(({ point, elevM }) => [point, { ...point, elevM }]));
  return mapRings('area', parts, (ring) => ring.map((point) => completed.get(point) ?? point));
}
