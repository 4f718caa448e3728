import type { RingRef } from '@/types/shape';
import { write } from './database';

/** Heights are all that may change in a saved shape. Nothing is stored for a shape that has been purged meanwhile. */
export async function storeHeights(shapeId: string, heights: (RingRef & { seq: number; elevM: number | null })[]) {
  const packed = heights.map(({ part, ring, seq, elevM }) => [part, ring, seq, elevM]);
  await write([], (sql) =>
    sql.run(
      `INSERT OR REPLACE INTO points SELECT shape_id, part, ring, seq, lat, lon, value ->> 3, accuracy_m, t, after_gap
       FROM json_each(?) CROSS JOIN points
       ON shape_id = ? AND part = value ->> 0 AND ring = value ->> 1 AND seq = value ->> 2`,
      [JSON.stringify(packed), shapeId],
    ),
  );
}
