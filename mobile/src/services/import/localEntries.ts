// The library as a merge sees it, in short reads, so that a walk which is being recorded is not held up.
import { boxKey, digestOf, type Entry, type LocalEntry } from '@/domain/merge/entry';
import { read } from '@/services/storage/database';
import { ORIGIN_IDS, parseIds } from '@/services/storage/library/origins';
import { PLACED } from '@/services/storage/library/tree';
import { readShapes } from '@/services/storage/shapes';
import type { Bounds } from '@/types/geometry';
import type { MeasurementKind } from '@/types/measurement';
import { batches } from '@/utils/batches';

const ROWS_PER_READ = 250;
const POINTS_PER_READ = 5000;

type Row = Pick<Entry, 'id' | 'name' | 'kind' | 'folderId' | 'notes'> &
  Bounds & {
    size: number;
    rowid: number;
    ids: string;
    deleted: number;
    shapeId: string | null;
    method: string;
    pointCount: number;
  };

const SIDES = ['north', 'south', 'east', 'west'].map((side) => `ifnull(s.${side}, g.${side}) AS ${side}`).join();

const readPage = (account: string, afterRowid: number) =>
  read((sql) =>
    sql.all<Row>(
      `SELECT n.rowid, ${PLACED}, ${ORIGIN_IDS}, ${SIDES}, ifnull(notes, '') AS notes, deleted_by IS NOT NULL AS deleted,
         s.id AS shapeId, method, figures ->> 'pointCount' AS pointCount, iif(n.kind = 'area', n.area_m2, n.length_m) AS size
       FROM nodes n LEFT JOIN origins USING (id) LEFT JOIN geopdfs g USING (id) LEFT JOIN measurements m USING (id)
       LEFT JOIN shapes s ON s.id = m.shape_id
       WHERE n.rowid > ? AND n.account = ? ORDER BY n.rowid LIMIT ${ROWS_PER_READ}`,
      [afterRowid, account],
    ),
  );

/** Points are read only where one of `records` has the same box. Any other shape gets a digest that equals none. */
export async function readLocalEntries(account: string, records: Entry[], rest: () => Promise<void>) {
  const boxes = new Set(records.flatMap(({ bounds }) => (bounds ? boxKey(bounds) : [])));
  const entries: LocalEntry[] = [];
  for (let rows = await readPage(account, 0); rows.length > 0; rows = await readPage(account, rows.at(-1)!.rowid)) {
    const digests = new Map<string | null, string>();
    const alike = rows.filter((row) => row.shapeId && boxes.has(boxKey(row)));
    for (const batch of batches(alike, POINTS_PER_READ, ({ pointCount }) => pointCount)) {
      const ids = batch.map(({ shapeId }) => shapeId!);
      const shapes = await read((sql) => readShapes(sql, ids));
      shapes.forEach(({ id, parts }, at) => digests.set(id, digestOf(batch[at]!.kind as MeasurementKind, parts)));
      await rest();
    }
    for (const { id, name, kind, folderId, notes, shapeId, north, south, east, west, ...row } of rows) {
      const bounds = kind === 'folder' ? undefined : { north, south, east, west };
      const digest = digests.get(shapeId) ?? shapeId ?? (bounds ? boxKey(bounds) : '');
      const [ids, deleted, imported] = [parseIds(row.ids), !!row.deleted, row.method === 'imported'];
      entries.push({ id, ids, name, kind, folderId, notes, digest, bounds, size: row.size, deleted, imported });
    }
    await rest();
  }
  return entries;
}
