import { isTicked } from '@/domain/library/selection';
import { describeRows } from '@/domain/library/wording';
import type { Listing, PathStep, Selection } from '@/types/library';
import type { Sql } from '../database';
import { readChildIds } from './lists';
import { searchIds } from './search';
import { idsOf, parentsOf, readContents, readOutermost, readSubtreeIds, type Located } from './tree';

/** Ticks a row, or unticks it with all that it holds. A ticked folder above it then gives way to the rest of its contents. */
export async function toggleTick(
  sql: Sql,
  account: string,
  selection: ReadonlySet<string>,
  row: { id: string; path: PathStep[] },
): Promise<Set<string>> {
  const ids = new Set(selection);
  if (!isTicked(ids, row)) return ids.add(row.id);
  for (const folder of row.path) {
    if (ids.delete(folder.id)) (await readChildIds(sql, account, folder.id)).forEach((id) => ids.add(id));
  }
  (await readSubtreeIds(sql, account, [row.id])).forEach((id) => ids.delete(id));
  return ids;
}

/** The outermost of the ticked rows that the listing holds, whether or not it has been scrolled to them. */
async function readListed(sql: Sql, account: string, ticked: Located[], listing: Listing): Promise<Located[]> {
  if (listing.search) {
    const hits = new Set(await searchIds(sql, account, listing));
    const tickedHits = (await readSubtreeIds(sql, account, idsOf(ticked))).filter((id) => hits.has(id));
    return readOutermost(sql, account, tickedHits);
  }
  return ticked.filter(({ path }) => {
    const start = path.findIndex(({ id }) => id === listing.folderId) + 1;
    return (start > 0 || listing.folderId === null) && path.slice(start).every((folder) => folder.open);
  });
}

/** What an action on the ticked rows would take, counted as the operations count it. */
export async function readSelection(
  sql: Sql,
  account: string,
  ticked: ReadonlySet<string>,
  listing: Listing,
): Promise<Selection> {
  const rows = await readOutermost(sql, account, [...ticked]);
  const { census, count, areaM2 } = await readContents(sql, account, rows);
  const listed = await readListed(sql, account, rows, listing);
  const ids = new Set(idsOf(rows));
  const allListed = listed.filter(({ id }) => ids.has(id)).length === ids.size;
  return {
    ids,
    folderIds: [...new Set(parentsOf(rows))],
    holderIds: new Set(rows.flatMap((row) => idsOf(row.path))),
    description: describeRows(rows, census),
    count,
    outOfSight: allListed ? 0 : count - (await readContents(sql, account, listed)).count,
    mergeable: rows.length > 1 && rows.every(({ kind }) => kind === 'area'),
    areaM2,
  };
}
