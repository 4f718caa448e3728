// The ids by which a row is recognised in a file, whichever device or account wrote that. See `Entry.ids`.
import { z } from 'zod';
import type { Sql } from '../database';

const idsSchema = z.array(z.string());

/** For `nodes n LEFT JOIN origins USING (id)`. A row with no origin is known by its own id. */
export const ORIGIN_IDS = 'ifnull(ids, json_array(n.id)) AS ids';

export const parseIds = (json: string): string[] => idsSchema.parse(JSON.parse(json));

/** All the ids that these rows are known by. */
export async function readOrigins(sql: Sql, rowIds: string[]): Promise<string[]> {
  const rows = await sql.all<{ ids: string }>(
    `SELECT ${ORIGIN_IDS} FROM nodes n LEFT JOIN origins USING (id) WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(rowIds)],
  );
  return [...new Set(rows.flatMap(({ ids }) => parseIds(ids)))];
}

export async function writeOrigins(sql: Sql, rows: { id: string; ids: string[] }[]): Promise<void> {
  await sql.run('INSERT OR REPLACE INTO origins SELECT value ->> 0, value -> 1 FROM json_each(?)', [
    JSON.stringify(rows.map(({ id, ids }) => [id, ids])),
  ]);
}
