// What an Undo does to the tree. The later operations that it depends on have been undone already, so only work that
// has no Undo can stand in its way. What the user should be told about that is returned.
import { randomUUID } from 'expo-crypto';
import { endOf, OTHER_VERSIONS, planReturn, type Placed } from '@/domain/library/folderTree';
import { identityKey } from '@/domain/library/keys';
import { formatRows, quoted } from '@/domain/library/wording';
import type { Operation, Step } from '@/types/library';
import type { Sql } from '../database';
import { insertNodes } from './nodes';
import { lift, setDown } from './refile';
import { undoEdit } from './shapeEdits';
import { countIn, countOut } from './totals';
import { idsOf, parentsOf, PLACED, readFoldersAround, readPaths } from './tree';

type Touched = Placed & { deleted: number };

/** Removes for good the rows that an operation deleted. Their shapes go by cascade. Returns their number. */
export async function purgeRows(sql: Sql, operationId: number): Promise<number> {
  await sql.run(
    'INSERT INTO purged_folders SELECT id, account, parent_id FROM nodes WHERE deleted_by = ? AND NOT is_item',
    [operationId],
  );
  return (await sql.run('DELETE FROM nodes WHERE deleted_by = ?', [operationId])).changes;
}

/** Removes the rows that an operation added, but no folder that holds other work which is not `leaving`. */
async function removeAdded(sql: Sql, operationId: number, leaving: Placed[]): Promise<Set<string>> {
  const removed = await sql.all<{ id: string }>(
    `WITH RECURSIVE added AS (SELECT id FROM nodes WHERE added_by = ?1),
       holders (id) AS (
         SELECT added.id FROM added CROSS JOIN nodes n ON n.parent_id = added.id
         WHERE n.id NOT IN added AND n.id NOT IN (SELECT value FROM json_each(?2))
         UNION
         SELECT parent_id FROM holders CROSS JOIN nodes USING (id) WHERE parent_id IS NOT NULL
       )
     SELECT id FROM added WHERE id NOT IN holders`,
    [operationId, JSON.stringify(idsOf(leaving))],
  );
  const ids = idsOf(removed);
  if (ids.length === 0) return new Set();
  await countOut(sql, ids);
  const chosen = 'nodes WHERE id IN (SELECT value FROM json_each(?))';
  await sql.run(`INSERT INTO purged_folders SELECT id, account, parent_id FROM ${chosen} AND NOT is_item`, [
    JSON.stringify(ids),
  ]);
  await sql.run(`DELETE FROM ${chosen}`, [JSON.stringify(ids)]);
  return new Set(ids);
}

/**
 * Gives rows the places and names of their steps or, if a place is gone or a name is taken, the nearest alternative.
 */
async function putBack(sql: Sql, account: string, rows: Touched[], steps: Map<string, Step>): Promise<string[]> {
  const wanted = rows.map((row) => ({ ...row, ...steps.get(row.id) }));
  const pathTo = await readPaths(sql, account, parentsOf(wanted));
  const returning = wanted.map((row) => {
    const folderId = endOf(pathTo(row.folderId));
    return { ...row, folderId, homeGone: folderId !== row.folderId };
  });
  // An item that goes straight home cannot nest too deep or find its name taken.
  const doubtful = returning.filter((row) => row.kind === 'folder' || row.homeGone);
  const { placed, remarks } = planReturn(await readFoldersAround(sql, account, doubtful), returning);
  const isAsDeleted = ({ folderId, name }: Placed, row: Touched) =>
    row.deleted && folderId === row.folderId && name === row.name;
  await setDown(
    sql,
    placed.filter((row, index) => !isAsDeleted(row, rows[index]!)),
  );
  return remarks;
}

async function moveToOtherVersions(sql: Sql, account: string, rows: Placed[]): Promise<void> {
  const existing = await sql.first<{ id: string }>(
    'SELECT id FROM nodes WHERE account = ? AND parent_id IS NULL AND is_item = 0 AND name_key = ? AND deleted_at IS NULL',
    [account, identityKey(OTHER_VERSIONS.name)],
  );
  const folderId = existing?.id ?? randomUUID();
  if (!existing) await insertNodes(sql, account, [{ ...OTHER_VERSIONS, id: folderId }]);
  await lift(sql, rows);
  await setDown(
    sql,
    rows.map((row) => ({ ...row, folderId })),
  );
  await countIn(sql, idsOf(rows));
}

/** Takes back all that an operation added, deleted, moved, renamed and reshaped. The caller ends the operation. */
export async function takeBack(sql: Sql, account: string, operation: Operation): Promise<string[]> {
  if (operation.kind === 'discard')
    throw new Error('A discard is undone by the draft store, which holds the open draft.');
  for (const step of operation.steps) if (step.newShapeId) await undoEdit(sql, account, operation.id, step);

  const steps = new Map(operation.steps.flatMap((step) => (step.newShapeId ? [] : [[step.id, step] as const])));
  const rows = await sql.all<Touched>(
    `SELECT ${PLACED}, deleted_by IS NOT NULL AS deleted
     FROM json_each(?1) CROSS JOIN nodes n ON n.id = value AND ifnull(n.deleted_by, ?2) = ?2`,
    [JSON.stringify([...steps.keys()]), operation.id],
  );
  const wasRefiled = ({ id }: Placed) => steps.get(id)!.folderId !== undefined || steps.get(id)!.name !== undefined;
  const refiled = rows.filter(wasRefiled);
  const returning = rows.filter((row) => row.deleted || wasRefiled(row));

  await lift(sql, refiled);
  const removedIds = await removeAdded(sql, operation.id, refiled);
  const remarks = await putBack(sql, account, returning, steps);
  await sql.run('UPDATE nodes SET deleted_at = NULL, deleted_by = NULL WHERE deleted_by = ?', [operation.id]);
  await countIn(sql, idsOf(returning));

  const kept = rows.filter((row) => !row.deleted && !wasRefiled(row) && !removedIds.has(row.id));
  if (kept.length > 0) remarks.push(`Kept ${formatRows(kept)}, because of what you saved or noted there since.`);
  const twins = kept.filter(({ id }) => steps.get(id)!.standsIn);
  if (twins.length > 0) {
    await moveToOtherVersions(sql, account, twins);
    remarks.push(`${formatRows(twins)} went to ${quoted(OTHER_VERSIONS.name)}, so that no ground is counted twice.`);
  }
  return remarks;
}
