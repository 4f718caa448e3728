import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccount } from '@/contexts/AccountContext';
import { endOf } from '@/domain/library/folderTree';
import { searchKey } from '@/domain/library/keys';
import { read } from '@/services/storage/database';
import { FIRST_ROWS, readChildIds, readSortOrder, readTreeRows } from '@/services/storage/library/lists';
import { setFolderOpen } from '@/services/storage/library/nodes';
import { searchIds, searchRows } from '@/services/storage/library/search';
import { readPath } from '@/services/storage/library/tree';
import { useLibraryQuery } from './useLibraryQuery';

/** What the Library lists: the hits of `search` or, without one, the tree under `folderId`. */
export interface Listing {
  search: string;
  folderId: string | null;
}

export const useSortOrder = () => useLibraryQuery(['sortOrder'], readSortOrder);

/** Reads the top of the list, and more as the user nears its end, so that a large library opens as fast as a small one. */
export function useLibraryList(listing: Listing) {
  const account = useAccount();
  const queries = useQueryClient();
  const search = searchKey(listing.search);
  const key = search ? `search ${search}` : `tree ${listing.folderId}`;
  const [extent, setExtent] = useState({ key, limit: FIRST_ROWS });
  if (extent.key !== key) setExtent({ key, limit: FIRST_ROWS });
  const { limit } = extent;

  const { data, isError, refetch } = useLibraryQuery(
    ['rows', key, limit],
    async (sql) => {
      if (search) return { key, search, path: [], rows: await searchRows(sql, account, search, limit) };
      const path = listing.folderId ? await readPath(sql, account, listing.folderId) : [];
      return { key, search, path, rows: await readTreeRows(sql, account, endOf(path), limit) };
    },
    { steady: true },
  );

  return {
    /** The last answer stays until the next one comes, and `key` says which listing it is of. */
    shown: data,
    unreadable: isError,
    retry: () => void refetch(),
    readMore() {
      if (data?.key === key && data.rows.length >= limit) setExtent({ key, limit: limit * 2 });
    },
    async setOpen(id: string, open: boolean) {
      await setFolderOpen(account, id, open);
      await queries.invalidateQueries({ queryKey: ['library', account, 'rows'] });
    },
    readIdsIn: (folderId: string | null) => read((sql) => readChildIds(sql, account, folderId)),
    readHitIds: () => read((sql) => searchIds(sql, account, search)),
  };
}
