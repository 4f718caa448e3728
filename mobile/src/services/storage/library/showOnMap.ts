import { boundsOf } from '@/domain/geodesy/bounds';
import type { Bounds } from '@/types/geometry';
import { Refusal } from '@/utils/refusal';
import { write } from '../database';
import { readPath, SUBTREE } from './tree';

/** Stops hiding a row (a GeoPDF is switched on) and the folders that hold it, and returns the box around what the map now shows of it. */
export function showOnMap(account: string, { id, folderId }: { id: string; folderId: string | null }): Promise<Bounds> {
  return write(['library'], async (sql) => {
    const path = await readPath(sql, account, folderId);
    await sql.run('UPDATE nodes SET hidden = 0 WHERE id IN (SELECT value FROM json_each(?)) AND account = ?', [
      JSON.stringify([id, ...path.map((folder) => folder.id)]),
      account,
    ]);
    await sql.run('UPDATE geopdfs SET visible = 1 WHERE id = ?', [id]);
    const boxes = await sql.all<Bounds>(
      `WITH RECURSIVE ${SUBTREE}, shown AS (SELECT id FROM subtree CROSS JOIN nodes_on_map USING (id))
       SELECT north, south, east, west FROM shown CROSS JOIN measurements m USING (id)
       CROSS JOIN shapes s ON s.id = m.shape_id
       UNION ALL SELECT north, south, east, west FROM shown CROSS JOIN geopdfs USING (id)
       ORDER BY west`,
      [account, JSON.stringify([id])],
    );
    if (boxes.length === 0) throw new Refusal('All that this folder holds is in hidden folders.');
    return boundsOf(
      boxes.flatMap(({ north, south, east, west }) => [
        { lat: south, lon: west },
        { lat: south, lon: (west + east) / 2 },
        { lat: north, lon: east },
      ]),
    );
  });
}
