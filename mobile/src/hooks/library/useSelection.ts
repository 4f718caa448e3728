import { useRef, useState } from 'react';
import { useAccount } from '@/contexts/AccountContext';
import { isTicked, rangeOf } from '@/domain/library/selection';
import { read, type Sql } from '@/services/storage/database';
import { readChildIds } from '@/services/storage/library/lists';
import { searchIds } from '@/services/storage/library/search';
import { readSelection, toggleTick } from '@/services/storage/library/selection';
import type { LibraryRow, Listing } from '@/types/library';
import { useLibraryQuery } from './useLibraryQuery';

type Ids = ReadonlySet<string>;

/**
 * The ticked rows, which outlast a search so that they can be gathered from anywhere. The ticks, the count and the
 * actions all come from `current`, so they cannot disagree.
 */
export function useSelection(listing: Listing) {
  const account = useAccount();
  const ids = useRef<Ids>(new Set());
  const unticked = useRef<LibraryRow[]>([]);
  const [{ version, empty }, setState] = useState({ version: 0, empty: true });
  const { data } = useLibraryQuery(
    ['rows', 'selection', version, listing],
    async (sql) => (ids.current.size > 0 ? readSelection(sql, account, ids.current, listing) : null),
    { steady: true, structuralSharing: false },
  );

  /** The database's queue keeps quick taps in their order. */
  const change = (next: (sql: Sql, ticked: Ids) => Promise<Iterable<string>> | Iterable<string>) =>
    read(async (sql) => {
      ids.current = new Set(await next(sql, ids.current));
      const cleared = ids.current.size === 0;
      if (cleared) unticked.current = [];
      setState((last) => ({ version: last.version + 1, empty: cleared }));
    });

  return {
    current: !empty && data?.count ? data : null,
    clear() {
      // At once, or a tap could still reach the selection while the queue is busy.
      setState((last) => ({ ...last, empty: true }));
      return change(() => []);
    },
    addRange: (rows: LibraryRow[], fromId: string | undefined, to: LibraryRow) =>
      change((_, ticked) => [...ticked, ...rangeOf(rows, fromId, to, unticked.current)]),
    toggle: (row: LibraryRow) =>
      change((sql, ticked) => {
        const others = unticked.current.filter(({ id }) => id !== row.id);
        unticked.current = isTicked(ticked, row) ? [...others, row] : others;
        return toggleTick(sql, account, ticked, row);
      }),
    /** Every hit of the search or, without one, every row of `folderId`. */
    addAll: (folderId: string | null) =>
      change(async (sql, ticked) => [
        ...ticked,
        ...(await (listing.search ? searchIds(sql, account, listing) : readChildIds(sql, account, folderId))),
      ]),
  };
}
