// The points of saved shapes. They travel as JSON, many shapes to a statement.
import { eachRing } from '@/domain/geodesy/parts';
import { packPoint, unpackPoint, type PackedPoint } from '@/domain/packedPoint';
import type { Part, RingRef, Shape } from '@/types/shape';
import { batches } from '@/utils/batches';
import { write, type Sql } from './database';

/** Keeps the text that one statement is given to a few megabytes. */
const POINTS_PER_STATEMENT = 50_000;

/** Left to itself, SQLite writes 15 digits into JSON, and a number needs 17 to come back the same. */
const NUMBERS = ['lat', 'lon', 'elev_m', 'accuracy_m']
  .map((column) => `json(iif(${column} IS NULL, NULL, format('%!.17g', ${column})))`)
  .join();

/** In the order of `ids`. A shape with no points has no parts, and empty rings at the end of a part are left out. */
export async function readShapes(sql: Sql, ids: string[]): Promise<Shape[]> {
  const rings = await sql.all<{ id: string; part: number; ring: number; packed: string }>(
    `SELECT shape_id AS id, part, ring,
       json_group_array(json_array(${NUMBERS}, t, after_gap) ORDER BY seq) AS packed
     FROM points WHERE shape_id IN (SELECT value FROM json_each(?)) GROUP BY shape_id, part, ring`,
    [JSON.stringify(ids)],
  );
  const partsById = new Map<string, Part[]>(ids.map((id) => [id, []]));
  for (const { id, part, ring, packed } of rings) {
    const parts = partsById.get(id)!;
    while (parts.length <= part) parts.push({ outline: [], cutouts: [] });
    const owner = parts[part]!;
    while (owner.cutouts.length < ring) owner.cutouts.push([]);
    const points = (JSON.parse(packed) as PackedPoint[]).map(unpackPoint);
    if (ring === 0) owner.outline = points;
    else owner.cutouts[ring - 1] = points;
  }
  return ids.map((id) => ({ id, parts: partsById.get(id)! }));
}

export async function readParts(sql: Sql, shapeId: string): Promise<Part[]> {
  return (await readShapes(sql, [shapeId]))[0]!.parts;
}

/** Stores the points of new shapes. */
export async function writeShapes(sql: Sql, shapes: Shape[]): Promise<void> {
  const rings = shapes.flatMap(({ id, parts }) => eachRing(parts).map((ring) => ({ id, ...ring })));
  for (const batch of batches(rings, POINTS_PER_STATEMENT, ({ points }) => points.length)) {
    const packed = batch.map(({ id, part, ring, points }) => [id, part, ring, points.map(packPoint)]);
    // Materialised, or SQLite would go through a ring's whole text again for each of its points.
    await sql.run(
      `WITH rings (shape_id, part, ring, packed) AS MATERIALIZED (
         SELECT value ->> 0, value ->> 1, value ->> 2, value -> 3 FROM json_each(?))
       INSERT INTO points
       SELECT shape_id, part, ring, key, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5
       FROM rings CROSS JOIN json_each(packed)`,
      [JSON.stringify(packed)],
    );
  }
}

/** The points never leave SQLite. */
export async function copyPoints(sql: Sql, pairs: [fromShapeId: string, toShapeId: string][]): Promise<void> {
  await sql.run(
    `INSERT INTO points SELECT value ->> 1, part, ring, seq, lat, lon, elev_m, accuracy_m, t, after_gap
     FROM json_each(?) CROSS JOIN points ON shape_id = value ->> 0`,
    [JSON.stringify(pairs)],
  );
}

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
