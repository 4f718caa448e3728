// Gives rows other names and folders, in two halves, so that other rows can come and go in between.
import type { Placed } from '@/domain/library/folderTree';
import type { Sql } from '../database';
import { nameColumns } from './nodes';
import { countOut } from './totals';
import { idsOf } from './tree';

/** Takes live rows out of the totals. Folders also leave their parents and free their names, which others may take. */
export async function lift(sql: Sql, rows: Pick<Placed, 'id' | 'kind'>[]): Promise<void> {
  await countOut(sql, idsOf(rows));
  await sql.run('UPDATE nodes SET parent_id = NULL, name_key = id WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(idsOf(rows.filter(({ kind }) => kind === 'folder'))),
  ]);
}

/** The caller counts the rows in again, once every folder above them is in place. */
export async function setDown(sql: Sql, rows: (Placed & { updatedAt?: string })[]): Promise<void> {
  await sql.run(
    `UPDATE nodes SET (parent_id, updated_at, name, name_key, sort_key, search_key) =
       (value ->> 1, ifnull(value ->> 2, updated_at), value ->> 3, value ->> 4, value ->> 5, value ->> 6)
     FROM json_each(?) WHERE nodes.id = value ->> 0`,
    [JSON.stringify(rows.map(({ id, folderId, updatedAt, name }) => [id, folderId, updatedAt, ...nameColumns(name)]))],
  );
}
