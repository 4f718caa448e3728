// What the map draws of the saved measurements.
import { outlineSchema } from '@/domain/shapeSchemas';
import type { Bounds } from '@/types/geometry';
import type { Outline, SavedOutline } from '@/types/library';
import { batches } from '@/utils/batches';
import { read } from '../database';

/** Each batch is one turn in the database's queue, so a walk's fixes get theirs in between. */
const OUTLINES_PER_READ = 250;

type Row = Omit<SavedOutline, 'bounds' | 'outline'> & Bounds;

const boxOf = ({ north, south, east, west }: Bounds): Outline => ({
  lines: [
    [
      { lat: north, lon: west },
      { lat: north, lon: east },
      { lat: south, lon: east },
      { lat: south, lon: west },
    ],
  ],
  ground: null,
});

/**
 * Every measurement that the map shows within `view`, the widest first. One that `isSpeck` gets its box for an outline,
 * which costs no reading. A shape never changes, so `known` keeps the others' outlines, by the shape's id, for the next call.
 */
export async function readOutlinesInView(
  account: string,
  view: Bounds,
  isSpeck: (bounds: Bounds) => boolean = () => false,
  known = new Map<string, Outline>(),
): Promise<SavedOutline[]> {
  const rows = await read((sql) =>
    sql.all<Row>(
      `SELECT n.id, n.name, n.kind, s.id AS shapeId, n.parent_id AS folderId, north, south, east, west,
         iif(n.kind = 'area', n.area_m2, NULL) AS areaM2, n.length_m AS lengthM
       FROM shapes s INDEXED BY shapes_by_place CROSS JOIN nodes_on_map n ON n.id = s.measurement_id
       WHERE replaced_by IS NULL AND n.account = ?1 AND south <= ?2 AND north >= ?3 AND (
         west <= ?4 AND east >= ?5 OR west + 360 <= ?4 AND east + 360 >= ?5 OR west - 360 <= ?4 AND east - 360 >= ?5)
       ORDER BY north - south + east - west DESC`,
      [account, view.north, view.south, view.east, view.west],
    ),
  );
  const inView = new Set(rows.map(({ shapeId }) => shapeId));
  for (const shapeId of known.keys()) if (!inView.has(shapeId)) known.delete(shapeId);

  const unread = rows.filter((row) => !known.has(row.shapeId) && !isSpeck(row)).map(({ shapeId }) => shapeId);
  for (const ids of batches(unread, OUTLINES_PER_READ)) {
    const found = await read((sql) =>
      sql.all<{ id: string; outline: string }>(
        'SELECT s.id, outline FROM json_each(?) CROSS JOIN shapes s ON s.id = value',
        [JSON.stringify(ids)],
      ),
    );
    for (const { id, outline } of found) known.set(id, outlineSchema.parse(JSON.parse(outline)));
  }
  return rows.map(({ north, south, east, west, ...row }) => {
    const bounds = { north, south, east, west };
    return { ...row, bounds, outline: known.get(row.shapeId) ?? boxOf(bounds) };
  });
}
