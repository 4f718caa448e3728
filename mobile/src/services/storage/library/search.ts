import { searchKey, sortKey } from '@/domain/library/keys';
import { excerptOf, globFor, searchWords } from '@/domain/library/search';
import type { LibraryRow, Listing } from '@/types/library';
import type { Sql } from '../database';
import { readOrder, ROW, withPaths, type StoredRow } from './lists';
import { idsOf, readPath } from './tree';

const CHILDREN = `CROSS JOIN nodes n INDEXED BY nodes_by_name
  ON n.parent_id IS trails.id AND n.account = ?1 AND n.deleted_at IS NULL`;

/**
 * Runs `select` on `hits`: the rows under the listing's folder that have each word in their name, their notes or the
 * name of a folder above them, and at least one word in themselves. `?2` is the whole text.
 */
async function selectHits<Row>(sql: Sql, account: string, listing: Listing, select: string): Promise<Row[]> {
  const path = await readPath(sql, account, listing.folderId);
  const trail = ` ${path.map(({ name }) => sortKey(name)).join(' ')} `;
  const params = [account, searchKey(listing.search), listing.folderId, trail];
  const holds = (text: string, word: string) => `(${text} GLOB ?${params.push(globFor(word))})`;
  // Names are searched by their sort keys, in which "02" and "2" are the same number.
  const tests = searchWords(listing.search).map((word) => ({
    name: holds("' ' || sort_key || ' '", sortKey(word)),
    notes: holds("' ' || notes_key || ' '", word),
    above: holds('trail', ` ${sortKey(word)}`),
  }));
  return sql.all<Row>(
    `WITH RECURSIVE trails (id, trail) AS (
       SELECT ?3, ?4
       UNION ALL
       SELECT n.id, trail || n.sort_key || ' ' FROM trails ${CHILDREN} AND n.is_item = 0
     ),
     hits AS (
       SELECT n.rowid AS row, n.*, ${tests.map(({ name }) => name).join(' + ')} AS words_in_name,
         ${tests.map(({ name, above }) => `(${name} OR ${above})`).join(' + ')} AS words_in_path
       FROM trails ${CHILDREN}
       WHERE ${tests.map(({ name, notes, above }) => `(${name} OR ${notes} OR ${above})`).join(' AND ')}
         AND (${tests.map(({ name, notes }) => `${name} OR ${notes}`).join(' OR ')})
     ) ${select}`,
    params,
  );
}

/** The best `limit` hits. Words in names and folders rank above words in notes, and a name as it was typed comes first. */
export async function searchRows(sql: Sql, account: string, listing: Listing, limit: number): Promise<LibraryRow[]> {
  const order = await readOrder(sql, account);
  const hits = await selectHits<StoredRow & { notes: string | null }>(
    sql,
    account,
    listing,
    `SELECT 0 AS level, ${ROW}, (SELECT notes FROM measurements m WHERE m.id = n.id) AS notes FROM (
       SELECT row FROM hits
       ORDER BY words_in_path DESC, words_in_name DESC, search_key <> ?2, instr(search_key, ?2) = 0, ${order}
       LIMIT ${limit}
     ) CROSS JOIN nodes n ON n.rowid = row`,
  );
  const words = searchWords(listing.search);
  const rows = await withPaths(sql, account, hits);
  return rows.map(({ notes, ...row }) => {
    // A word that the name lacks is the one that explains the hit.
    const lacking = words.filter((word) => !searchKey(row.name).includes(word));
    return { ...row, excerpt: excerptOf(notes ?? '', [...lacking, ...words]) };
  });
}

export async function searchIds(sql: Sql, account: string, listing: Listing): Promise<string[]> {
  return idsOf(await selectHits(sql, account, listing, 'SELECT id FROM hits'));
}
