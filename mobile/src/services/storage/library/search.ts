import { searchKey } from '@/domain/library/keys';
import type { LibraryRow } from '@/types/library';
import type { Sql } from '../database';
import { readOrder, ROW, unpack, type StoredRow } from './lists';
import { childrenOf, parentsOf, readPaths } from './tree';

const MAX_WORDS = 12;

/** Every live folder with the names that lead to it, each between spaces. */
const TRAILS = `WITH RECURSIVE trails (id, trail) AS (
  SELECT id, ' ' || search_key || ' ' FROM nodes
  WHERE parent_id IS NULL AND account = ?1 AND is_item = 0 AND deleted_at IS NULL
  UNION ALL
  SELECT n.id, trail || n.search_key || ' ' FROM trails ${childrenOf('trails')} AND n.account = ?1 AND n.is_item = 0
)`;

/**
 * Runs `select` on the rows whose name and notes hold every word of `text`. If there are none, some of the words may
 * name the folders above a row instead, so that "silva plot 2" finds Silva's "Plot 2".
 * The hits are `hits (row, id, …)`, and `?2` is the whole text.
 */
async function selectHits<Row>(sql: Sql, account: string, text: string, select: string): Promise<Row[]> {
  const key = searchKey(text);
  const words = [...new Set(key.split(' '))].slice(0, MAX_WORDS);
  const tests = words.map((word, index) => ({
    own: `(instr(search_key, ?${index + 3}) OR instr(notes_key, ?${index + 3}))`,
    // A folder is named by the start of a word, or by a whole number: "2" does not name "2026".
    above: `instr(trail, ' ' || ?${index + 3} || '${/^\d+$/.test(word) ? ' ' : ''}')`,
  }));
  const run = (rows: string) =>
    sql.all<Row>(`WITH hits AS (${rows} AND account = ?1 AND deleted_at IS NULL) ${select}`, [account, key, ...words]);

  const own = tests.map((test) => test.own);
  const direct = await run(`SELECT rowid AS row, * FROM nodes NOT INDEXED WHERE ${own.join(' AND ')}`);
  if (direct.length > 0 || words.length === 1) return direct;
  return run(
    `${TRAILS} SELECT n.rowid AS row, n.* FROM trails ${childrenOf('trails')}
     WHERE (${own.join(' OR ')}) AND ${tests.map((test) => `(${test.own} OR ${test.above})`).join(' AND ')}`,
  );
}

/** The first `limit` hits with their paths. Names that hold the words as they were typed come first. */
export async function searchRows(sql: Sql, account: string, text: string, limit: number): Promise<LibraryRow[]> {
  const order = await readOrder(sql, account);
  const rows = await selectHits<StoredRow>(
    sql,
    account,
    text,
    `SELECT 0 AS level, ${ROW}, (SELECT notes FROM measurements m WHERE m.id = n.id) AS notes
     FROM (SELECT row FROM hits ORDER BY instr(search_key, ?2) = 0, ${order} LIMIT ${limit})
     CROSS JOIN nodes n ON n.rowid = row`,
  );
  const pathTo = await readPaths(sql, account, parentsOf(rows));
  return rows.map((row) => ({ ...unpack(row), path: pathTo(row.folderId) }));
}

export async function searchIds(sql: Sql, account: string, text: string): Promise<string[]> {
  return (await selectHits<{ id: string }>(sql, account, text, 'SELECT id FROM hits')).map(({ id }) => id);
}
