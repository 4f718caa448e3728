import { searchKey, sortKey } from '@/domain/library/keys';
import { asWholeWord, excerptOf, matchesOf, searchTerms, searchWords, type Match } from '@/domain/library/search';
import type { LibraryRow, Listing } from '@/types/library';
import type { Sql } from '../database';
import { readOrder, ROW, withPaths, type StoredRow } from './lists';
import { idsOf, readPath } from './tree';

const CHILDREN = `CROSS JOIN nodes n INDEXED BY nodes_by_name
  ON n.parent_id IS trails.id AND n.account = ?1 AND n.deleted_at IS NULL`;

/**
 * Runs `select` on `hits`: the rows under the listing's folder that have each term in their name, their notes or the
 * name of a folder above them, and at least one term in themselves. `?2` is the whole text. If there are none, a number
 * at the end is taken as still being typed. Otherwise "plot 2" would select Plot 20 to Plot 29 as well.
 */
async function selectHits<Row>(
  sql: Sql,
  account: string,
  listing: Listing,
  select: string,
  stillTyping = false,
): Promise<Row[]> {
  const path = await readPath(sql, account, listing.folderId);
  const params = [account, searchKey(listing.search), listing.folderId, JSON.stringify(idsOf(path))];
  const holds = (column: string, matches: Match[]) => {
    const glob = (pattern: string) => `' ' || n.${column} || ' ' GLOB ?${params.push(pattern)}`;
    return `(${matches.map(({ fits, unless }) => glob(fits) + (unless ? ` AND NOT ${glob(unless)}` : '')).join(' OR ')})`;
  };
  const terms = searchTerms(listing.search);
  const tests = terms.map((term, index) => {
    const unfinished = stillTyping && index === terms.length - 1;
    // In a name's sort key, "02" and "2" are the same number.
    const [column, number] = unfinished ? ['search_key', term.number] : ['sort_key', sortKey(term.number)];
    return {
      name: holds(column, matchesOf({ ...term, number }, { unfinished })),
      wholeWord: holds(column, [asWholeWord(term.word)]),
      notes: holds('notes_key', matchesOf(term, { unfinished })),
      folder: holds(column, matchesOf({ ...term, number }, { unfinished, atWordStart: true })),
      above: `above${index}`,
    };
  });
  const each = (write: (test: (typeof tests)[number]) => string, between: string) => tests.map(write).join(between);
  const hits = await sql.all<Row>(
    `WITH RECURSIVE trails (id, ${each(({ above }) => above, ', ')}) AS (
       SELECT ?3, ${each(({ folder }) => `total(${folder}) > 0`, ', ')}
       FROM json_each(?4) CROSS JOIN nodes n ON n.id = value
       UNION ALL
       SELECT n.id, ${each(({ above, folder }) => `${above} OR ${folder}`, ', ')} FROM trails ${CHILDREN} AND n.is_item = 0
     ),
     hits AS (
       SELECT n.rowid AS row, n.*, ${each(({ name }) => name, ' + ')} AS words_in_name,
         ${each(({ wholeWord }) => wholeWord, ' + ')} AS whole_words,
         ${each(({ name, above }) => `(${above} OR ${name})`, ' + ')} AS words_in_path
       FROM trails ${CHILDREN}
       WHERE ${each(({ name, notes, above }) => `(${above} OR ${name} OR ${notes})`, ' AND ')}
         AND (${each(({ name, notes }) => `${name} OR ${notes}`, ' OR ')})
     ) ${select}`,
    params,
  );
  const mayGoOn = !stillTyping && /\d$/.test(searchKey(listing.search));
  return hits.length === 0 && mayGoOn ? selectHits(sql, account, listing, select, true) : hits;
}

/** The best `limit` hits. Names and folders rank above notes, and whole words above parts of words. */
export async function searchRows(sql: Sql, account: string, listing: Listing, limit: number): Promise<LibraryRow[]> {
  const order = await readOrder(sql, account);
  const hits = await selectHits<StoredRow & { notes: string | null }>(
    sql,
    account,
    listing,
    `SELECT 0 AS level, ${ROW}, (SELECT notes FROM measurements m WHERE m.id = n.id) AS notes FROM (
       SELECT row FROM hits
       ORDER BY words_in_path DESC, words_in_name DESC, whole_words DESC, search_key <> ?2, instr(search_key, ?2) = 0, ${order}
       LIMIT ${limit}
     ) CROSS JOIN nodes n ON n.rowid = row`,
  );
  const words = searchWords(listing.search);
  const rows = await withPaths(sql, account, hits);
  return rows.map(({ notes, ...row }) => {
    // The note's excerpt is taken around a word that the name lacks, since that word explains why the row was found.
    const lacking = words.filter((word) => !searchKey(row.name).includes(word));
    return { ...row, excerpt: excerptOf(notes ?? '', [...lacking, ...words]) };
  });
}

export async function searchIds(sql: Sql, account: string, listing: Listing): Promise<string[]> {
  return idsOf(await selectHits(sql, account, listing, 'SELECT id FROM hits'));
}
