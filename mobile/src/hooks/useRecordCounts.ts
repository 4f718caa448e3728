import { useQuery } from '@tanstack/react-query';
import { useAccount } from '@/contexts/AccountContext';
import { countAccountRecords, type RecordCounts } from '@/services/storage/library/accountRecords';

export type { RecordCounts };

/** Counted afresh each time it is shown, since a draft comes and goes without a change to the library. */
export function useRecordCounts() {
  const account = useAccount();
  return useQuery({ queryKey: ['library', account, 'counts'], queryFn: () => countAccountRecords(account), gcTime: 0 });
}
