import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useAccount } from '@/contexts/AccountContext';
import { endOf } from '@/domain/library/folderTree';
import { findGroundCoveredM2 } from '@/services/share/groundCovered';
import { read, type Sql } from '@/services/storage/database';
import { countAccountRecords, type RecordCounts } from '@/services/storage/library/accountRecords';
import { readRecentDestinations } from '@/services/storage/library/destinations';
import { readSubfolders } from '@/services/storage/library/lists';
import { readMeasurement } from '@/services/storage/library/measurements';
import { readSaveDefaults } from '@/services/storage/library/saveDefaults';
import { readPath } from '@/services/storage/library/tree';
import { readParts } from '@/services/storage/shapes';
import type { MeasurementKind } from '@/types/measurement';

interface Options {
  /** Keeps the last answer while the next is read. */
  steady?: boolean;
  enabled?: boolean;
  structuralSharing?: boolean;
}

/** Works something out from the account's library, and again after each change to it. */
export function useLibraryAnswer<T>(
  key: unknown[],
  answer: (account: string, context: { signal: AbortSignal }) => Promise<T>,
  { steady, ...options }: Options = {},
) {
  const account = useAccount();
  return useQuery({
    queryKey: ['library', account, ...key],
    queryFn: (context) => answer(account, context),
    placeholderData: steady ? keepPreviousData : undefined,
    // A result that no screen uses is dropped at once. Otherwise it could flash up later, out of date.
    gcTime: 0,
    ...options,
  });
}

/** An answer that takes one read. */
export const useLibraryQuery = <T>(
  key: unknown[],
  reader: (sql: Sql, account: string) => Promise<T>,
  options?: Options,
) => useLibraryAnswer(key, (account) => read((sql) => reader(sql, account)), options);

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

/** In m², or `null` if the folder's areas do not overlap. The work stops once nothing shows it. */
export const useGroundCovered = (folderId: string) =>
  useLibraryAnswer(['groundCovered', folderId], (account, { signal }) =>
    findGroundCoveredM2(account, [folderId], signal),
  );

export type { RecordCounts };

/** Counted afresh each time it is shown, since a draft comes and goes without a change to the library. */
export const useRecordCounts = () => useLibraryAnswer(['counts'], countAccountRecords);

/** `data` is `null` once the measurement has been deleted. */
export const useMeasurement = (id: string) =>
  useLibraryQuery(['measurement', id], (sql, account) => readMeasurement(sql, account, id));

export const useSaveDefaults = (kind: MeasurementKind = 'area') =>
  useLibraryQuery(['saveDefaults', kind], (sql, account) => readSaveDefaults(sql, account, kind));

/** A saved shape never changes, so it is read once. An edited measurement has another `shapeId`. */
export function useShapeParts(shapeId: string | undefined) {
  return useQuery({
    queryKey: ['shape', shapeId],
    queryFn: shapeId ? () => read((sql) => readParts(sql, shapeId)) : skipToken,
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
  });
}
