import { endOf } from '@/domain/library/folderTree';
import { readRecentDestinations } from '@/services/storage/library/destinations';
import { readSubfolders } from '@/services/storage/library/lists';
import { readPath } from '@/services/storage/library/tree';
import { useLibraryQuery } from './useLibraryQuery';

/** The path to a folder or, if it is gone, to the nearest one left. */
export const useFolderPath = (folderId: string | null) =>
  useLibraryQuery(['path', folderId], (sql, account) => readPath(sql, account, folderId));

export const useRecentDestinations = () => useLibraryQuery(['destinations'], readRecentDestinations);

/** One level of the folder picker. */
export const useFolderLevel = (folderId: string | null) =>
  useLibraryQuery(
    ['level', folderId],
    async (sql, account) => {
      const path = await readPath(sql, account, folderId);
      return { path, folders: await readSubfolders(sql, account, endOf(path)) };
    },
    { steady: true },
  );
