import { randomUUID } from 'expo-crypto';
import { endOf, MAX_LEVELS, nameTaken, TOO_DEEP } from '@/domain/library/folderTree';
import { identityKey, searchKey, sortKey } from '@/domain/library/keys';
import { freeName, validName } from '@/domain/library/names';
import type { FolderPath, NodeKind } from '@/types/library';
import { Refusal } from '@/utils/refusal';
import { write, type Sql } from '../database';
import { countIn } from './totals';
import { idsOf, readPath } from './tree';

export const FOLDER_GONE = 'That folder has been deleted.';

export interface NewNode {
  id: string;
  kind: NodeKind;
  name: string;
  folderId: string | null;
  notes?: string;
  areaM2?: number;
  lengthM?: number;
  createdAt?: string;
  updatedAt?: string;
  open?: boolean;
  hidden?: boolean;
}

/** The values of `name, name_key, sort_key, search_key`. */
export const nameColumns = (name: string): string[] => [name, identityKey(name), sortKey(name), searchKey(name)];

/**
 * Adds rows in two statements, at a cost that follows their number alone. Each goes into a live folder or into one
 * of `nodes`. The caller keeps to the depth limit, and gives folders side by side different names. With a
 * `stagingId` they are only staged: see changes.ts.
 */
export async function insertNodes(sql: Sql, account: string, nodes: NewNode[], stagingId?: number): Promise<void> {
  const now = new Date().toISOString();
  const rows = nodes.map((node) => {
    const { id, folderId, kind, notes = '', areaM2 = 0, lengthM = 0, createdAt = now, updatedAt = createdAt } = node;
    const texts = [...nameColumns(validName(node.name)), searchKey(notes)];
    return [id, folderId, kind, ...texts, areaM2, lengthM, !!node.open, !!node.hidden, createdAt, updatedAt];
  });
  await sql.run(
    `INSERT INTO nodes (account, deleted_by, deleted_at, item_count, id, parent_id, kind, name, name_key, sort_key, search_key, notes_key,
       area_m2, length_m, open, hidden, created_at, updated_at)
     SELECT ?, ?, ?, value ->> 2 <> 'folder', ${Array.from({ length: 14 }, (_, index) => `value ->> ${index}`).join(', ')}
     FROM json_each(?)`,
    [account, stagingId ?? null, stagingId ? now : null, JSON.stringify(rows)],
  );
  if (!stagingId) await countIn(sql, idsOf(nodes));
}

/** Adds a row to its folder or, if that is gone, to the nearest one left. Returns the path to where it went. */
export async function insertNode(sql: Sql, account: string, node: NewNode): Promise<FolderPath> {
  const path = await readPath(sql, account, node.folderId);
  await insertNodes(sql, account, [{ ...node, folderId: endOf(path) }]);
  return path;
}

/** `name`, with a number after it if a folder in `folderId` has it already. */
export async function freeFolderName(sql: Sql, account: string, folderId: string | null, name: string) {
  const folders = await sql.all<{ key: string }>(
    'SELECT name_key AS key FROM nodes WHERE parent_id IS ? AND account = ? AND is_item = 0 AND deleted_at IS NULL',
    [folderId, account],
  );
  const taken = new Set(folders.map(({ key }) => key));
  return freeName(name, (candidate) => taken.has(identityKey(candidate)));
}

/** Refuses `name` for the folder `id` if another folder in `folderId` has it. */
export async function checkFolderName(sql: Sql, account: string, id: string, folderId: string | null, name: string) {
  const twin = await sql.first<{ name: string }>(
    `SELECT name FROM nodes WHERE account = ? AND ifnull(parent_id, '') = ? AND name_key = ? AND id <> ?
     AND kind = 'folder' AND deleted_at IS NULL`,
    [account, folderId ?? '', identityKey(name), id],
  );
  if (twin) throw new Refusal(nameTaken(twin.name));
}

/** Creates a folder, opens the one that holds it so that it can be seen, and returns its id. */
export function createFolder(account: string, folderId: string | null, name: string): Promise<string> {
  return write(['library'], async (sql) => {
    const id = randomUUID();
    const path = await readPath(sql, account, folderId);
    if (endOf(path) !== folderId) throw new Refusal(FOLDER_GONE);
    if (path.length >= MAX_LEVELS) throw new Refusal(TOO_DEEP);
    await checkFolderName(sql, account, id, folderId, validName(name));
    await insertNode(sql, account, { id, kind: 'folder', name, folderId });
    await sql.run('UPDATE nodes SET open = 1 WHERE id = ?', [folderId]);
    return id;
  });
}

/** Announces nothing, since only the list shows it and the map need not be read again. */
export async function setFolderOpen(account: string, id: string, open: boolean): Promise<void> {
  await write([], (sql) => sql.run('UPDATE nodes SET open = ? WHERE id = ? AND account = ?', [+open, id, account]));
}

export async function setFolderHidden(account: string, id: string, hidden: boolean): Promise<void> {
  await write(['library'], (sql) =>
    sql.run('UPDATE nodes SET hidden = ? WHERE id = ? AND account = ?', [+hidden, id, account]),
  );
}
