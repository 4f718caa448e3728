// What the Library and the folder picker list. Nothing here reads points, and a list reads only as many rows as it shows.
import { z } from 'zod';
import type { LibraryRow, SortOrder } from '@/types/library';
import { write, type Sql } from '../database';
import { readPreference, writePreference } from '../preferences';

/** How many rows a list starts with: more than two screens. */
export const FIRST_ROWS = 32;

/** Each has an index. By size, areas come before distances, which come before GeoPDFs. */
const ORDERS: Record<SortOrder, string> = {
  name: 'is_item, sort_key, row',
  date: 'is_item, created_at DESC, sort_key, row',
  size: 'is_item, area_m2 DESC, length_m DESC, sort_key, row',
};

const sortOrderSchema = z.enum(['name', 'date', 'size']);

export async function readSortOrder(sql: Sql, account: string): Promise<SortOrder> {
  return (await readPreference(sql, account, 'sortOrder', sortOrderSchema)) ?? 'name';
}

export function saveSortOrder(account: string, order: SortOrder): Promise<void> {
  return write(['library'], (sql) => writePreference(sql, account, 'sortOrder', order));
}

export const readOrder = async (sql: Sql, account: string) => ORDERS[await readSortOrder(sql, account)];

export const ROW = `n.id, n.parent_id AS folderId, n.name, n.kind, n.item_count AS itemCount, n.area_m2 AS areaM2,
  n.length_m AS lengthM, n.created_at AS createdAt, n.open, n.hidden,
  (SELECT method FROM measurements m JOIN shapes s ON s.id = m.shape_id WHERE m.id = n.id) AS method`;

export type StoredRow = Omit<LibraryRow, 'open' | 'hidden'> & { open: number; hidden: number };

export const unpack = (row: StoredRow): LibraryRow => ({ ...row, open: row.open === 1, hidden: row.hidden === 1 });

/** The first `limit` rows of the tree under `folderId`, each open folder followed by what it holds. */
export async function readTreeRows(
  sql: Sql,
  account: string,
  folderId: string | null,
  limit: number,
): Promise<LibraryRow[]> {
  const order = await readOrder(sql, account);
  const firstChildren = (parent: string) => `n.rowid IN (
    SELECT row FROM (
      SELECT rowid AS row FROM nodes WHERE parent_id IS ${parent} AND account = ?1 AND deleted_at IS NULL
      ORDER BY ${order} LIMIT ?3))`;
  const columns = 'n.rowid AS row, n.id, n.open, n.is_item, n.sort_key, n.created_at, n.area_m2, n.length_m';
  // Taking the deepest waiting row first makes the recursion walk the tree in the order in which it is shown.
  const rows = await sql.all<StoredRow>(
    `WITH RECURSIVE shown AS (
       SELECT 0 AS level, ${columns} FROM nodes n WHERE ${firstChildren('?2')}
       UNION ALL
       SELECT level + 1, ${columns} FROM shown CROSS JOIN nodes n WHERE shown.open AND ${firstChildren('shown.id')}
       ORDER BY level DESC, ${order} LIMIT ?3
     )
     SELECT level, ${ROW} FROM shown CROSS JOIN nodes n ON n.rowid = shown.row`,
    [account, folderId, limit],
  );
  return rows.map(unpack);
}

export async function readSubfolders(sql: Sql, account: string, folderId: string | null): Promise<LibraryRow[]> {
  const rows = await sql.all<StoredRow>(
    `SELECT 0 AS level, ${ROW} FROM (SELECT rowid AS row, * FROM nodes) n
     WHERE parent_id IS ? AND account = ? AND is_item = 0 AND deleted_at IS NULL
     ORDER BY ${await readOrder(sql, account)}`,
    [folderId, account],
  );
  return rows.map(unpack);
}

export async function readChildIds(sql: Sql, account: string, folderId: string | null): Promise<string[]> {
  const rows = await sql.all<{ id: string }>(
    'SELECT id FROM nodes WHERE parent_id IS ? AND account = ? AND deleted_at IS NULL',
    [folderId, account],
  );
  return rows.map(({ id }) => id);
}
