import { useQuery } from '@tanstack/react-query';
import { useAccount } from '@/contexts/AccountContext';
import { read } from '@/services/storage/database';
import { readMeasurement, readSaveDefaults } from '@/services/storage/library/measurements';
import { readPoints } from '@/services/storage/points';
import { useLibraryQuery } from './useLibraryQuery';

/** `data` is `null` once the measurement has been deleted. */
export const useMeasurement = (id: string) =>
  useLibraryQuery(['measurement', id], (sql, account) => readMeasurement(sql, account, id));

/** A saved measurement's points never change, so they are read once. */
export function useMeasurementPoints(id: string, enabled = true) {
  return useQuery({
    queryKey: ['points', useAccount(), id],
    queryFn: () => read((sql) => readPoints(sql, id)),
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
    enabled,
  });
}

export const useSaveDefaults = () => useLibraryQuery(['saveDefaults'], readSaveDefaults);
