import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccount } from '@/contexts/AccountContext';
import { endOf } from '@/domain/library/folderTree';
import { FIRST_ROWS, readSortOrder, readTreeRows } from '@/services/storage/library/lists';
import { setFolderOpen } from '@/services/storage/library/nodes';
import { searchRows } from '@/services/storage/library/search';
import { readPath } from '@/services/storage/library/tree';
import type { Listing } from '@/types/library';
import { useLibraryQuery } from './useLibraryQuery';

/** A list cannot scroll past rows that it has not drawn, so those far above a target wait until they are asked for. */
const ROWS_ABOVE_TARGET = 50;

/** A row to scroll to, and how many rows stood above it when it was asked for. */
export interface Target {
  id: string;
  position: number;
}

export const useSortOrder = () => useLibraryQuery(['sortOrder'], readSortOrder);

/** Reads the top of the list, and more as the user nears its end, so that a large library opens as fast as a small one. */
export function useLibraryList({ search, folderId }: Listing, target?: Target) {
  const account = useAccount();
  const queries = useQueryClient();
  const key = JSON.stringify([folderId, search, target]);
  const start = { key, limit: FIRST_ROWS, fromTop: !target };
  const [extent, setExtent] = useState(start);
  if (extent.key !== key) setExtent(start);

  const { data, isError, isPlaceholderData, refetch } = useLibraryQuery(
    ['rows', extent],
    async (sql) => {
      const path = folderId ? await readPath(sql, account, folderId) : [];
      const here = endOf(path);
      const { id: targetId, position = 0 } = (!extent.fromTop && target) || {};
      const skipped = Math.max(0, position - ROWS_ABOVE_TARGET);
      const limit = position - skipped + extent.limit;
      const rows = await (search
        ? searchRows(sql, account, { search, folderId: here }, limit)
        : readTreeRows(sql, account, here, limit, skipped));
      return { key: key + extent.fromTop, search, path, rows, skipped, targetId, complete: rows.length < limit };
    },
    { steady: true },
  );

  return {
    /** The last answer stays until the next one comes, and `key` says which listing it is of. */
    shown: data,
    unreadable: isError,
    retry: () => void refetch(),
    readMore() {
      if (data && !isPlaceholderData && !data.complete) setExtent({ ...extent, limit: extent.limit * 2 });
    },
    goToTop: () => setExtent({ ...start, fromTop: true }),
    async setOpen(id: string, open: boolean) {
      await setFolderOpen(account, id, open);
      await queries.invalidateQueries({ queryKey: ['library', account, 'rows'] });
    },
  };
}
