import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useAccount } from '@/contexts/AccountContext';
import { read, type Sql } from '@/services/storage/database';

/** Reads from the account's library, and again after each change to it. `steady` keeps the last answer meanwhile. */
export function useLibraryQuery<T>(
  key: unknown[],
  reader: (sql: Sql, account: string) => Promise<T>,
  { steady = false, enabled = true, structuralSharing = true } = {},
) {
  const account = useAccount();
  return useQuery({
    queryKey: ['library', account, ...key],
    queryFn: () => read((sql) => reader(sql, account)),
    placeholderData: steady ? keepPreviousData : undefined,
    // An answer that nobody shows is outdated by the next change, and must not flash up later.
    gcTime: 0,
    enabled,
    structuralSharing,
  });
}
