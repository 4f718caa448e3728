// How a row is recognised in a backup, whichever device or account wrote that.
import { z } from 'zod';
import type { LocalRow } from '@/domain/backup/merge';
import type { Sql } from '../database';

const idsSchema = z.array(z.string());

/** All the account's rows, oldest first, with those that Undo can still bring back. */
export async function readLocalRows(sql: Sql, account: string): Promise<LocalRow[]> {
  const rows = await sql.all<Omit<LocalRow, 'ids'> & { ids: string | null }>(
    `SELECT id, parent_id AS folderId, kind, name, created_at AS createdAt, updated_at AS updatedAt,
       ifnull(base_updated_at, created_at) AS baseUpdatedAt, deleted_by AS deletedBy, ids
     FROM nodes LEFT JOIN origins USING (id) WHERE account = ? ORDER BY nodes.rowid`,
    [account],
  );
  // Undo can bring back a row beside its restored copy. From then on the copy is a record of its own.
  const taken = new Set<string>();
  return rows.map((row) => {
    const known = row.ids === null ? [] : idsSchema.parse(JSON.parse(row.ids)).filter((id) => !taken.has(id));
    const ids = known.length > 0 ? known : [row.id];
    if (row.deletedBy === null) ids.forEach((id) => taken.add(id));
    return { ...row, ids };
  });
}

/** All the ids that backups know these rows by. */
export async function readOrigins(sql: Sql, rowIds: string[]): Promise<string[]> {
  const rows = await sql.all<{ id: string }>(
    `SELECT DISTINCT known.value AS id FROM json_each(?) chosen LEFT JOIN origins o ON o.id = chosen.value
     CROSS JOIN json_each(ifnull(o.ids, json_array(chosen.value))) known`,
    [JSON.stringify(rowIds)],
  );
  return rows.map(({ id }) => id);
}

export async function writeOrigins(sql: Sql, rows: Pick<LocalRow, 'id' | 'ids' | 'updatedAt'>[]): Promise<void> {
  await sql.run('INSERT OR REPLACE INTO origins SELECT value ->> 0, value -> 1, value ->> 2 FROM json_each(?)', [
    JSON.stringify(rows.map(({ id, ids, updatedAt }) => [id, ids, updatedAt])),
  ]);
}
