// What an Undo does to the tree. The later operations that it depends on have been undone already, so only work that
// has no Undo can stand in its way. What the user should be told about that is returned.
import { endOf, planReturn, type Placed } from '@/domain/library/folderTree';
import { formatRows } from '@/domain/library/wording';
import type { Operation } from '@/types/library';
import type { Sql } from '../database';
import { nameColumns } from './nodes';
import { countIn, countOut } from './totals';
import { idsOf, parentsOf, PLACED, readFoldersAround, readOutermost, readPaths } from './tree';

/** Gives deleted, moved or renamed rows their places and names back. */
export async function returnRows(sql: Sql, account: string, operation: Operation): Promise<string[]> {
  const steps = new Map(operation.steps.map((step) => [step.id, step]));
  const rows = await sql.all<Placed>(
    `SELECT ${PLACED} FROM json_each(?1) CROSS JOIN nodes n ON n.id = value AND ifnull(n.deleted_by, ?2) = ?2`,
    [JSON.stringify([...steps.keys()]), operation.id],
  );

  const wanted = rows.map((row) => ({ ...row, ...steps.get(row.id) }));
  const pathTo = await readPaths(sql, account, parentsOf(wanted));
  const returning = wanted.map((row) => {
    const folderId = endOf(pathTo(row.folderId));
    return { ...row, folderId, homeGone: folderId !== row.folderId };
  });
  // An item that goes straight home cannot nest too deep or find its name taken.
  const doubtful = returning.filter((row) => row.kind === 'folder' || row.homeGone);
  const { placed, remarks } = planReturn(await readFoldersAround(sql, account, doubtful), returning);

  const changed = placed.flatMap(({ id, folderId, name }, index) =>
    folderId === rows[index]?.folderId && name === rows[index]?.name
      ? []
      : [[id, folderId, steps.get(id)?.updatedAt, ...nameColumns(name)]],
  );
  if (operation.kind !== 'delete') await countOut(sql, idsOf(rows));
  await sql.run(
    `UPDATE nodes SET (parent_id, updated_at, name, name_key, sort_key, search_key) =
       (value ->> 1, ifnull(value ->> 2, updated_at), value ->> 3, value ->> 4, value ->> 5, value ->> 6)
     FROM json_each(?) WHERE nodes.id = value ->> 0`,
    [JSON.stringify(changed)],
  );
  await sql.run('UPDATE nodes SET deleted_at = NULL, deleted_by = NULL WHERE deleted_by = ?', [operation.id]);
  await countIn(sql, idsOf(rows));
  return remarks;
}

/** Removes for good the rows that an operation deleted. Their shapes go by cascade. Returns their number. */
export async function purgeRows(sql: Sql, operationId: number): Promise<number> {
  await sql.run(
    'INSERT INTO purged_folders SELECT id, account, parent_id FROM nodes WHERE deleted_by = ? AND NOT is_item',
    [operationId],
  );
  return (await sql.run('DELETE FROM nodes WHERE deleted_by = ?', [operationId])).changes;
}

/** Removes duplicated or imported rows, but no folder that has come to hold other work. */
export async function removeAdded(sql: Sql, account: string, { id, steps }: Operation): Promise<string[]> {
  const removed = await sql.all<{ id: string }>(
    `WITH RECURSIVE added AS (SELECT id FROM nodes WHERE added_by = ?1),
       holders (id) AS (
         SELECT added.id FROM added CROSS JOIN nodes n ON n.parent_id = added.id WHERE n.id NOT IN added
         UNION
         SELECT parent_id FROM holders CROSS JOIN nodes USING (id) WHERE parent_id IS NOT NULL
       )
     SELECT id FROM added WHERE id NOT IN holders`,
    [id],
  );
  await countOut(sql, idsOf(removed));
  await sql.run('UPDATE nodes SET deleted_at = ?, deleted_by = ? WHERE id IN (SELECT value FROM json_each(?))', [
    new Date().toISOString(),
    id,
    JSON.stringify(idsOf(removed)),
  ]);
  await purgeRows(sql, id);
  const kept = await readOutermost(sql, account, idsOf(steps));
  return kept.length > 0 ? [`Kept ${formatRows(kept)}, because of what you saved or noted there since.`] : [];
}
