// Delete, move and rename. Each is one transaction of a fixed number of statements, and leaves an offer to undo it.
import { endOf, checkMove } from '@/domain/library/folderTree';
import { validName } from '@/domain/library/names';
import { describeRows, placeName, quoted } from '@/domain/library/wording';
import type { NodeKind, Step } from '@/types/library';
import { Refusal } from '@/utils/refusal';
import { write, writeWithReserve } from '../database';
import { rememberDestination } from './destinations';
import { checkFolderName, FOLDER_GONE, nameColumns } from './nodes';
import { offerUndo } from './offers';
import { countIn, countOut } from './totals';
import { idsOf, readContents, readFoldersAround, readOutermost, readPath, SUBTREE } from './tree';

export function deleteNodes(account: string, ids: string[]): Promise<void> {
  return writeWithReserve(['library'], async (sql) => {
    const rows = await readOutermost(sql, account, ids);
    const [first] = rows;
    if (!first) return;
    const fromOneFolder = first.folderId && rows.every((row) => row.folderId === first.folderId);
    const { census } = await readContents(sql, account, rows);
    const summary = `Deleted ${describeRows(rows, census, fromOneFolder ? ` from ${placeName(first.path)}` : '')}`;
    const steps = rows.map(({ id }) => ({ id }));
    const operationId = await offerUndo(sql, account, 'delete', summary, steps);
    await countOut(sql, idsOf(rows));
    await sql.run(
      `WITH RECURSIVE ${SUBTREE}
       UPDATE nodes SET deleted_at = ?3, deleted_by = ?4 WHERE rowid IN (SELECT row FROM subtree)`,
      [account, JSON.stringify(idsOf(rows)), new Date().toISOString(), operationId],
    );
  });
}

export function moveNodes(account: string, ids: string[], folderId: string | null): Promise<void> {
  return write(['library'], async (sql) => {
    const path = await readPath(sql, account, folderId);
    if (endOf(path) !== folderId) throw new Refusal(FOLDER_GONE);
    const chosen = await readOutermost(sql, account, ids);
    const rows = chosen.filter((row) => row.folderId !== folderId);
    if (rows.length === 0) return;
    const folders = rows.flatMap((row) => (row.kind === 'folder' ? { ...row, folderId } : []));
    checkMove(await readFoldersAround(sql, account, folders), folders);
    await countOut(sql, idsOf(rows));
    await sql.run('UPDATE nodes SET parent_id = ? WHERE id IN (SELECT value FROM json_each(?))', [
      folderId,
      JSON.stringify(idsOf(rows)),
    ]);
    await countIn(sql, idsOf(rows));
    await rememberDestination(sql, account, folderId);
    // Chosen rows that were there already are counted, as the selection bar and the sheet counted them.
    const { census } = await readContents(sql, account, chosen);
    const steps = rows.map((row) => ({ id: row.id, folderId: row.folderId }));
    await offerUndo(sql, account, 'move', `Moved ${describeRows(chosen, census, ` to ${placeName(path)}`)}`, steps);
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
