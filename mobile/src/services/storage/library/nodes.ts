import { randomUUID } from 'expo-crypto';
import { endOf, MAX_LEVELS, nameTaken, TOO_DEEP } from '@/domain/library/folderTree';
import { identityKey, searchKey, sortKey } from '@/domain/library/keys';
import { validName } from '@/domain/library/names';
import type { FolderPath, NodeKind } from '@/types/library';
import { Refusal } from '@/utils/refusal';
import { write, type Sql } from '../database';
import { readPath, refreshTotals } from './tree';

export const FOLDER_GONE = 'That folder has been deleted.';

interface NewNode {
  id: string;
  kind: NodeKind;
  name: string;
  folderId: string | null;
  notes?: string;
  areaM2?: number;
  lengthM?: number;
  createdAt?: string;
}

/** The values of `name, name_key, sort_key, search_key`. */
export const nameColumns = (name: string): string[] => [name, identityKey(name), sortKey(name), searchKey(name)];

/** Adds a row to its folder or, if that is gone, to the nearest one left. Returns the path to where it went. */
export async function insertNode(sql: Sql, account: string, node: NewNode): Promise<FolderPath> {
  const { id, kind, notes = '', areaM2 = 0, lengthM = 0, createdAt = new Date().toISOString() } = node;
  const path = await readPath(sql, account, node.folderId);
  const figures = [Number(kind !== 'folder'), areaM2, lengthM];
  await sql.run(
    `INSERT INTO nodes (id, account, parent_id, kind, name, name_key, sort_key, search_key, notes_key,
       item_count, area_m2, length_m, created_at, updated_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?13, ?13)`,
    [id, account, endOf(path), kind, ...nameColumns(validName(node.name)), searchKey(notes), ...figures, createdAt],
  );
  await refreshTotals(sql, [endOf(path)]);
  return path;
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
