import { useAccount } from '@/contexts/AccountContext';
import { useSettings } from '@/contexts/SettingsContext';
import { readFiledMeasurements } from '@/services/storage/library/measurements';
import { mergeAreas, type Details } from '@/services/storage/library/reshape';
import { useLibraryQuery } from '../library/useLibraryQuery';

/** The areas `ids` by name, once they are read, and the call that makes one of them. */
export function useMerge(ids: string[]) {
  const account = useAccount();
  const { units } = useSettings().settings;
  const { data: areas, isError } = useLibraryQuery(['merging', ids], (sql) => readFiledMeasurements(sql, account, ids));
  return { areas, isError, merge: (details: Details) => mergeAreas(account, areas!, details, units) };
}
