import { boundsAround } from '@/domain/geodesy/bounds';
import { quoted } from '@/domain/library/wording';
import { formatCount } from '@/domain/units';
import type { Bounds } from '@/types/geometry';
import { Refusal } from '@/utils/refusal';
import { write, type Sql } from '../database';
import { remarked } from './remarks';
import { idsOf, readOutermost, SUBTREE } from './tree';

/** Below this a GeoPDF is too faint to see. */
const LEAST_OPACITY = 0.25;

/** The box around each measurement and GeoPDF of a row that is in no hidden folder. A GeoPDF may be `off`. */
const readShownBoxes = (sql: Sql, account: string, id: string) =>
  sql.all<Bounds & { id: string; off: number }>(
    `WITH RECURSIVE ${SUBTREE}, shown AS (SELECT id FROM subtree CROSS JOIN nodes_on_map USING (id))
     SELECT m.id, north, south, east, west, 0 AS off FROM shown CROSS JOIN measurements m USING (id)
     CROSS JOIN shapes s ON s.id = m.shape_id
     UNION ALL SELECT id, north, south, east, west, NOT visible OR opacity < ${LEAST_OPACITY}
     FROM shown CROSS JOIN geopdfs USING (id)`,
    [account, JSON.stringify([id])],
  );

/** Makes a row and the folders that hold it visible, says so if one was hidden, and returns the box around the row. */
export async function showOnMap(account: string, { id }: { id: string }): Promise<Bounds> {
  const { boxes, remark } = await write(['library'], async (sql) => {
    const [row] = await readOutermost(sql, account, [id]);
    if (!row) throw new Refusal('This item has been deleted.');
    await sql.run('UPDATE nodes SET hidden = 0 WHERE id IN (SELECT value FROM json_each(?))', [
      JSON.stringify([id, ...idsOf(row.path)]),
    ]);
    // GeoPDFs are stacked by rowid, so this brings one to the top.
    await sql.run('UPDATE geopdfs SET rowid = (SELECT max(rowid) + 1 FROM geopdfs) WHERE id = ?', [id]);
    const shown = await readShownBoxes(sql, account, id);
    if (shown.length === 0) throw new Refusal('All that this folder holds is in hidden folders.');
    const drawn = shown.filter(({ off }) => !off);
    // GeoPDFs stay as the user set them, unless that would leave nothing to see.
    if (drawn.length === 0) {
      await sql.run(
        `UPDATE geopdfs SET visible = 1, opacity = iif(opacity < ${LEAST_OPACITY}, 1, opacity)
         WHERE id IN (SELECT value FROM json_each(?))`,
        [JSON.stringify(idsOf(shown))],
      );
    }
    const boxes = drawn.length > 0 ? drawn : shown;
    const unhidden = row.path.find((folder) => folder.hidden);
    if (!unhidden) return { boxes };
    const otherCount = (await readShownBoxes(sql, account, unhidden.id)).length - shown.length;
    const others = otherCount > 0 ? `, with ${formatCount(otherCount, 'other item')}` : '';
    return { boxes, remark: `${quoted(unhidden.name)} was hidden. It is visible again${others}.` };
  });
  if (remark) remarked.emit(remark);
  return boundsAround(boxes);
}
