// What the Library and the folder picker list. Nothing here reads points, and a list reads only as many rows as it shows.
import { z } from 'zod';
import type { LibraryRow, SortOrder } from '@/types/library';
import { write, type Sql } from '../database';
import { readPreference, writePreference } from '../preferences';
import { idsOf, parentsOf, readPaths } from './tree';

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

export type StoredRow = Omit<LibraryRow, 'open' | 'hidden' | 'path'> & { open: number; hidden: number };

export async function withPaths<Row extends StoredRow>(sql: Sql, account: string, rows: Row[]) {
  const pathTo = await readPaths(sql, account, parentsOf(rows));
  return rows.map(({ open, hidden, ...row }) => ({
    ...row,
    open: !!open,
    hidden: !!hidden,
    path: pathTo(row.folderId),
  }));
}

/** `shown`: the first ?3 rows of account ?1 under the folder ?2, each open folder followed by what it holds. */
function shownRows(order: string): string {
  const firstChildren = (parent: string) => `n.rowid IN (
    SELECT row FROM (
      SELECT rowid AS row FROM nodes WHERE parent_id IS ${parent} AND account = ?1 AND deleted_at IS NULL
      ORDER BY ${order} LIMIT ?3))`;
  const columns = 'n.rowid AS row, n.id, n.open, n.is_item, n.sort_key, n.created_at, n.area_m2, n.length_m';
  // Taking the deepest waiting row first makes the recursion walk the tree in the order in which it is shown.
  return `WITH RECURSIVE shown AS (
    SELECT 0 AS level, ${columns} FROM nodes n WHERE ${firstChildren('?2')}
    UNION ALL
    SELECT level + 1, ${columns} FROM shown CROSS JOIN nodes n WHERE shown.open AND ${firstChildren('shown.id')}
    ORDER BY level DESC, ${order} LIMIT ?3)`;
}

/** `limit` rows of the tree under `folderId`, after the first `skipped`. */
export async function readTreeRows(
  sql: Sql,
  account: string,
  folderId: string | null,
  limit: number,
  skipped = 0,
): Promise<LibraryRow[]> {
  const rows = await sql.all<StoredRow>(
    `${shownRows(await readOrder(sql, account))}
     SELECT level, ${ROW} FROM shown CROSS JOIN nodes n ON n.rowid = shown.row LIMIT -1 OFFSET ?4`,
    [account, folderId, skipped + limit, skipped],
  );
  return withPaths(sql, account, rows);
}

/** How many rows stand above `row` when its own folder is listed. */
export async function readPosition(sql: Sql, account: string, row: Pick<LibraryRow, 'id' | 'folderId'>) {
  const found = await sql.first<{ position: number }>(
    `${shownRows(await readOrder(sql, account))}
     SELECT position FROM (SELECT id, row_number() OVER () - 1 AS position FROM shown) WHERE id = ?4 LIMIT 1`,
    [account, row.folderId, -1, row.id],
  );
  return found?.position ?? 0;
}

export async function readSubfolders(sql: Sql, account: string, folderId: string | null) {
  const folders = await sql.all<Pick<StoredRow, 'id' | 'name' | 'itemCount' | 'hidden'>>(
    `SELECT id, name, hidden, item_count AS itemCount FROM (SELECT rowid AS row, * FROM nodes)
     WHERE parent_id IS ? AND account = ? AND is_item = 0 AND deleted_at IS NULL
     ORDER BY ${await readOrder(sql, account)}`,
    [folderId, account],
  );
  return folders.map((folder) => ({ ...folder, hidden: !!folder.hidden }));
}

export async function readChildIds(sql: Sql, account: string, folderId: string | null): Promise<string[]> {
  const rows = await sql.all<{ id: string }>(
    'SELECT id FROM nodes WHERE parent_id IS ? AND account = ? AND deleted_at IS NULL',
    [folderId, account],
  );
  return idsOf(rows);
}
