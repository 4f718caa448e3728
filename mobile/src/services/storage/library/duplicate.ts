import type { Placed } from '@/domain/library/folderTree';
import { sortKey } from '@/domain/library/keys';
import { copyStem, createCopyNamer } from '@/domain/library/names';
import { describeRows } from '@/domain/library/wording';
import { formatCount } from '@/domain/units';
import { Refusal } from '@/utils/refusal';
import { write, type Sql } from '../database';
import { createIdSeries } from '../idSeries';
import { insertNodes, type NewNode } from './nodes';
import { offerRemoval } from './offers';
import { copyMeasurements } from './shapeRows';
import { idsOf, PLACED, readContents, readOutermost, SUBTREE } from './tree';

/** By id, a name for each row's copy that nothing in its folder has. */
async function nameCopies(sql: Sql, account: string, rows: Placed[]): Promise<Map<string, string>> {
  // Only the names that start with a stem and " (" are read: ")" is the next character after "(".
  const ranges = rows.map(({ folderId, name }) => [
    folderId,
    ...[' (', ' )'].map((end) => sortKey(copyStem(name) + end)),
  ]);
  const siblings = await sql.all<{ folderId: string | null; key: string }>(
    `SELECT parent_id AS folderId, name_key AS key FROM (SELECT DISTINCT value FROM json_each(?))
     CROSS JOIN nodes INDEXED BY nodes_by_name ON parent_id IS value ->> 0 AND account = ? AND is_item IN (0, 1)
       AND sort_key BETWEEN value ->> 1 AND value ->> 2 AND deleted_at IS NULL`,
    [JSON.stringify(ranges), account],
  );
  const nameCopy = createCopyNamer(siblings);
  return new Map(rows.map((row) => [row.id, nameCopy(row.folderId, row.name)]));
}

/** Puts a copy of each row, with all but the GeoPDFs that it holds, beside it. One Undo removes them. */
export function duplicateNodes(account: string, ids: string[]): Promise<void> {
  return write(['library'], async (sql) => {
    const chosen = await readOutermost(sql, account, ids);
    if (chosen.length === 0) return;
    const rows = chosen.filter((row) => row.kind !== 'geopdf');
    if (rows.length === 0) throw new Refusal('GeoPDFs cannot be duplicated.');

    const originals = await sql.all<NewNode>(
      `WITH RECURSIVE ${SUBTREE}
       SELECT ${PLACED}, ifnull(notes, '') AS notes, created_at AS createdAt, hidden,
         iif(n.is_item, area_m2, 0) AS areaM2, iif(n.is_item, length_m, 0) AS lengthM
       FROM subtree CROSS JOIN nodes n ON n.rowid = row LEFT JOIN measurements m ON m.id = n.id WHERE kind <> 'geopdf'`,
      [account, JSON.stringify(idsOf(rows))],
    );
    const newId = createIdSeries();
    const copyIds = new Map(originals.map(({ id }) => [id, newId()]));
    const names = await nameCopies(sql, account, rows);
    const now = new Date().toISOString();
    const copies = originals.map((original) => ({
      ...original,
      id: copyIds.get(original.id)!,
      folderId: copyIds.get(original.folderId ?? '') ?? original.folderId,
      name: names.get(original.id) ?? original.name,
      // A measurement's date says when the ground was measured, which copying does not change.
      createdAt: original.kind === 'folder' ? now : original.createdAt,
      updatedAt: now,
    }));
    await insertNodes(sql, account, copies);
    await copyMeasurements(sql, [...copyIds]);

    const { geopdf, ...copied } = (await readContents(sql, account, chosen)).census;
    const leftOut = geopdf ? `. ${formatCount(geopdf, 'GeoPDF')} left out` : '';
    await offerRemoval(
      sql,
      account,
      `Duplicated ${describeRows(rows, copied)}${leftOut}`,
      rows.map(({ id }) => copyIds.get(id)!),
    );
  });
}
