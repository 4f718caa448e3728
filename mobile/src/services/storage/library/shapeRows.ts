// The rows of saved shapes, and of the measurements that point at them, for nodes that already exist.
import type { ShapeSummary } from '@/types/shape';
import { batches } from '@/utils/batches';
import type { Sql } from '../database';
import { createIdSeries } from '../idSeries';
import { copyPoints } from '../shapes';

/** Keeps the text that one statement is given to a few megabytes. */
const SHAPES_PER_STATEMENT = 500;

/** What a measurement adds to its folder's totals. An area's perimeter is no part of them. */
export const sizeOf = ({ kind, figures }: Pick<ShapeSummary, 'kind' | 'figures'>) =>
  kind === 'area' ? { areaM2: figures.areaM2 ?? 0, lengthM: 0 } : { areaM2: 0, lengthM: figures.lengthM };

/** Hands each shape's points, which are already stored, to the measurement `id`. */
export async function insertShapeRows(sql: Sql, owners: { id: string; shape: ShapeSummary }[]): Promise<void> {
  for (const batch of batches(owners, SHAPES_PER_STATEMENT)) {
    const rows = batch.map(({ id, shape: { bounds, ...shape } }) => [
      ...[shape.id, id, shape.kind, shape.method],
      ...[bounds.north, bounds.south, bounds.east, bounds.west],
      ...[shape.figures, shape.outline],
    ]);
    await sql.run(
      `INSERT INTO shapes (id, measurement_id, kind, method, north, south, east, west, figures, outline)
       SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6, value ->> 7,
         value -> 8, value -> 9
       FROM json_each(?)`,
      [JSON.stringify(rows)],
    );
  }
}

/** Makes measurements of new nodes. Each shape's points are already stored. */
export async function attachMeasurements(
  sql: Sql,
  measurements: { id: string; notes: string; shape: ShapeSummary }[],
): Promise<void> {
  await insertShapeRows(sql, measurements);
  await sql.run('INSERT INTO measurements SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)', [
    JSON.stringify(measurements.map(({ id, shape, notes }) => [id, shape.id, notes])),
  ]);
}

/** Gives new nodes their own copies of other measurements' notes and shapes. Folders and GeoPDFs are passed over. */
export async function copyMeasurements(sql: Sql, pairs: [fromId: string, toId: string][]): Promise<void> {
  const sources = await sql.all<{ shapeId: string; toId: string }>(
    `SELECT shape_id AS shapeId, value ->> 1 AS toId FROM json_each(?) CROSS JOIN measurements m ON m.id = value ->> 0`,
    [JSON.stringify(pairs)],
  );
  const newId = createIdSeries();
  const shapePairs = sources.map(({ shapeId }): [string, string] => [shapeId, newId()]);
  const copies = JSON.stringify(sources.map(({ toId }, index) => [...shapePairs[index]!, toId]));
  await sql.run(
    `INSERT INTO shapes SELECT value ->> 1, value ->> 2, NULL, kind, method, north, south, east, west, figures, outline
     FROM json_each(?) CROSS JOIN shapes s ON s.id = value ->> 0`,
    [copies],
  );
  await sql.run(
    `INSERT INTO measurements SELECT value ->> 2, value ->> 1, notes
     FROM json_each(?) CROSS JOIN measurements ON shape_id = value ->> 0`,
    [copies],
  );
  await copyPoints(sql, shapePairs);
}
