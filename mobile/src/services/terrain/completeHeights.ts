import { write } from '@/services/storage/database';
import type { Point } from '@/types/measurement';
import { elevationsAt } from './elevations';

/** Gives a saved drawing's vertices the heights that had not arrived when it was saved, and stores them. Never rejects. */
export async function completeHeights(shapeId: string, points: Point[]): Promise<Point[]> {
  const lacking = points.flatMap(({ elevM }, seq) => (elevM === null ? [seq] : []));
  if (lacking.length === 0) return points;

  const heightsM = await elevationsAt(lacking.map((seq) => points[seq]!));
  const found = new Map(lacking.map((seq, index) => [seq, heightsM[index]] as const).filter(([, m]) => m !== null));
  if (found.size === 0) return points;

  // Heights that cannot be stored now are still right to show, and are stored the next time.
  await write([], (sql) =>
    sql.run('UPDATE points SET elev_m = value ->> 1 FROM json_each(?) WHERE shape_id = ? AND seq = value ->> 0', [
      JSON.stringify([...found]),
      shapeId,
    ]),
  ).catch(() => undefined);
  return points.map((point, seq) => ({ ...point, elevM: found.get(seq) ?? point.elevM }));
}
