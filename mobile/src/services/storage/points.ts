import type { Point } from '@/types/measurement';
import type { Sql } from './database';

// Points cross to and from SQLite as one JSON text: a bridge call or an object for each row costs several times more.
type Packed = [number, number, number | null, number | null, string | null, number];

export async function readPoints(sql: Sql, shapeId: string): Promise<Point[]> {
  const row = await sql.first<{ packed: string }>(
    `SELECT json_group_array(json_array(lat, lon, elev_m, accuracy_m, t, after_gap)) AS packed
     FROM (SELECT * FROM points WHERE shape_id = ? ORDER BY seq)`,
    [shapeId],
  );
  const packed = JSON.parse(row?.packed ?? '[]') as Packed[];
  return packed.map(([lat, lon, elevM, accuracyM, t, gap]) => ({ lat, lon, elevM, accuracyM, t, afterGap: gap === 1 }));
}

/** Stores `points` from position `firstSeq` on, in place of whatever stood there and after it. */
export async function writePoints(sql: Sql, shapeId: string, firstSeq: number, points: Point[]): Promise<void> {
  const packed = points.map((p): Packed => [p.lat, p.lon, p.elevM, p.accuracyM, p.t, Number(p.afterGap)]);
  await sql.run('DELETE FROM points WHERE shape_id = ? AND seq >= ?', [shapeId, firstSeq]);
  await sql.run(
    `INSERT INTO points
     SELECT ?, ? + key, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5 FROM json_each(?)`,
    [shapeId, firstSeq, JSON.stringify(packed)],
  );
}
