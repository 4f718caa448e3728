// Whole shapes, saved or in draft. Each call takes a fixed number of statements for a batch of any size.
import { unpackPoint, type PackedPoint } from '@/domain/packedPoint';
import type { Part, Shape } from '@/types/shape';
import type { Sql } from './database';
import { writePoints } from './points';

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

/** For a draft. A saved shape's points go with its row. */
export async function freePoints(sql: Sql, shapeIds: string[]): Promise<void> {
  await sql.run('DELETE FROM points WHERE shape_id IN (SELECT value FROM json_each(?))', [JSON.stringify(shapeIds)]);
}

/** Stores each shape's points in place of all that its id held. */
export async function writeShapes(sql: Sql, shapes: Shape[]): Promise<void> {
  const ids = shapes.map(({ id }) => id);
  const runs = shapes.flatMap(({ id, parts }) =>
    parts.flatMap(({ outline, cutouts }, part) =>
      [outline, ...cutouts].map((points, ring) => ({ shapeId: id, part, ring, firstSeq: 0, points })),
    ),
  );
  await freePoints(sql, ids);
  await writePoints(sql, runs);
}

/** The points never leave SQLite. */
export async function copyPoints(sql: Sql, pairs: [fromShapeId: string, toShapeId: string][]): Promise<void> {
  await sql.run(
    `INSERT INTO points SELECT value ->> 1, part, ring, seq, lat, lon, elev_m, accuracy_m, t, after_gap
     FROM json_each(?) CROSS JOIN points ON shape_id = value ->> 0`,
    [JSON.stringify(pairs)],
  );
}
