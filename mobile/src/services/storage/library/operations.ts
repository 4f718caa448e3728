// Delete, move and rename. Each is one transaction of a fixed number of statements, and leaves an offer to undo it.
import { z } from 'zod';
import { endOf, checkMove } from '@/domain/library/folderTree';
import { validName } from '@/domain/library/names';
import { deletionSummary, formatRows, placeName, quoted } from '@/domain/library/wording';
import type { NodeKind, UndoOffer } from '@/types/library';
import { Refusal } from '@/utils/refusal';
import { write, type Sql } from '../database';
import { rememberDestination } from './destinations';
import { checkFolderName, FOLDER_GONE, nameColumns } from './nodes';
import { parentsOf, readFolders, readOutermost, readPath, refreshTotals, SUBTREE } from './tree';

/** A row that was acted on, with the values that the operation replaced. */
export const stepSchema = z.object({
  id: z.string(),
  folderId: z.string().nullable().optional(),
  name: z.string().optional(),
  updatedAt: z.string().optional(),
  /** The shape that an edit made. */
  newShapeId: z.string().optional(),
});

export type Step = z.infer<typeof stepSchema>;

export async function offerUndo(sql: Sql, account: string, kind: UndoOffer['kind'], summary: string, steps: Step[]) {
  await sql.run('INSERT INTO operations (account, kind, summary, steps) VALUES (?, ?, ?, ?)', [
    account,
    kind,
    summary,
    JSON.stringify(steps),
  ]);
}

export const NEWEST_OPERATION = '(SELECT max(id) FROM operations)';

const idsOf = (rows: { id: string }[]) => JSON.stringify(rows.map(({ id }) => id));

export function deleteNodes(account: string, ids: string[]): Promise<void> {
  return write(['library'], async (sql) => {
    const rows = await readOutermost(sql, account, ids);
    if (rows.length === 0) return;
    const steps = rows.map(({ id }) => ({ id }));
    await offerUndo(sql, account, 'delete', '', steps);
    await sql.run(
      `WITH RECURSIVE ${SUBTREE}
       UPDATE nodes SET deleted_at = ?3, deleted_by = ${NEWEST_OPERATION} WHERE rowid IN (SELECT row FROM subtree)`,
      [account, idsOf(rows), new Date().toISOString()],
    );
    const gone = await sql.all<{ kind: NodeKind; count: number }>(
      `SELECT kind, count(*) AS count FROM nodes WHERE deleted_by = ${NEWEST_OPERATION} GROUP BY kind`,
    );
    await sql.run(`UPDATE operations SET summary = ? WHERE id = ${NEWEST_OPERATION}`, [
      deletionSummary(rows, Object.fromEntries(gone.map(({ kind, count }) => [kind, count]))),
    ]);
    await refreshTotals(sql, parentsOf(rows));
  });
}

export function moveNodes(account: string, ids: string[], folderId: string | null): Promise<void> {
  return write(['library'], async (sql) => {
    const path = await readPath(sql, account, folderId);
    if (endOf(path) !== folderId) throw new Refusal(FOLDER_GONE);
    const rows = (await readOutermost(sql, account, ids)).filter((row) => row.folderId !== folderId);
    if (rows.length === 0) return;
    if (rows.some((row) => row.kind === 'folder')) checkMove(await readFolders(sql, account), rows, folderId);
    await sql.run('UPDATE nodes SET parent_id = ? WHERE id IN (SELECT value FROM json_each(?))', [
      folderId,
      idsOf(rows),
    ]);
    await refreshTotals(sql, [folderId, ...parentsOf(rows)]);
    await rememberDestination(sql, account, folderId);
    const steps = rows.map((row) => ({ id: row.id, folderId: row.folderId }));
    await offerUndo(sql, account, 'move', `Moved ${formatRows(rows)} to ${placeName(path)}`, steps);
  });
}

export function renameNode(account: string, id: string, typed: string): Promise<void> {
  return write(['library'], async (sql) => {
    const name = validName(typed);
    const row = await sql.first<Required<Step> & { kind: NodeKind }>(
      `SELECT id, name, kind, parent_id AS folderId, updated_at AS updatedAt FROM nodes
       WHERE id = ? AND account = ? AND deleted_at IS NULL`,
      [id, account],
    );
    if (!row) throw new Refusal('This item has been deleted.');
    if (name === row.name) return;
    if (row.kind === 'folder') await checkFolderName(sql, account, id, row.folderId, name);
    await sql.run(
      'UPDATE nodes SET (name, name_key, sort_key, search_key, updated_at) = (?, ?, ?, ?, ?) WHERE id = ?',
      [...nameColumns(name), new Date().toISOString(), id],
    );
    const step = { id, name: row.name, updatedAt: row.updatedAt };
    await offerUndo(sql, account, 'rename', `Renamed ${quoted(row.name)} to ${quoted(name)}`, [step]);
  });
}
