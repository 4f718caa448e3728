import { packPoint, unpackPoint } from '@/domain/packedPoint';
import type { Point } from '@/types/measurement';
import type { RingRef } from '@/types/shape';
import { batches } from '@/utils/batches';
import type { Sql } from './database';

/** Points that follow each other in one ring, from position `firstSeq` on. */
export interface PointRun extends RingRef {
  shapeId: string;
  firstSeq: number;
  points: Point[];
}

/** Keeps the text that one statement is given to a few megabytes. */
const POINTS_PER_STATEMENT = 50_000;

/** Stores each run over whatever stood at its positions. The rest of its ring stays. */
export async function writePoints(
  sql: Sql,
  given: PointRun[] | string,
  firstSeq = 0,
  points: Point[] = [],
): Promise<void> {
  const runs = typeof given === 'string' ? [{ shapeId: given, part: 0, ring: 0, firstSeq, points }] : given;
  for (const batch of batches(runs, POINTS_PER_STATEMENT, (run) => run.points.length)) {
    const packed = batch.map((run) => [run.shapeId, run.part, run.ring, run.firstSeq, run.points.map(packPoint)]);
    // Materialised, or SQLite would go through a run's whole text again for each of its points.
    await sql.run(
      `WITH runs (shape_id, part, ring, first_seq, packed) AS MATERIALIZED (
         SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value -> 4 FROM json_each(?))
       INSERT OR REPLACE INTO points
       SELECT shape_id, part, ring, first_seq + key,
         value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5
       FROM runs CROSS JOIN json_each(packed)`,
      [JSON.stringify(packed)],
    );
  }
}

/** Keeps the first `length` points of a ring. */
export async function trimRing(sql: Sql, shapeId: string, { part, ring }: RingRef, length: number): Promise<void> {
  await sql.run('DELETE FROM points WHERE shape_id = ? AND part = ? AND ring = ? AND seq >= ?', [
    shapeId,
    part,
    ring,
    length,
  ]);
}

/** A walk's one ring. */
export async function readPoints(sql: Sql, shapeId: string): Promise<Point[]> {
  const row = await sql.first<{ packed: string }>(
    `SELECT json_group_array(json_array(lat, lon, elev_m, accuracy_m, t, after_gap) ORDER BY seq) AS packed
     FROM points WHERE shape_id = ?`,
    [shapeId],
  );
  return JSON.parse(row!.packed).map(unpackPoint);
}
