import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useAccount } from '@/contexts/AccountContext';
import { read } from '@/services/storage/database';
import { readMeasurement, readOutlinesInView, readSaveDefaults } from '@/services/storage/library/measurements';
import { readPoints } from '@/services/storage/points';
import type { Bounds } from '@/types/geometry';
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

/** Waits while its screen is not showing, so that work in the Library does not queue behind the map's. */
export const useOutlinesInView = (view: Bounds | null, limit: number) =>
  useLibraryQuery(
    ['outlines', view, limit],
    async (sql, account) => (view ? readOutlinesInView(sql, account, view, limit) : []),
    { steady: true, enabled: useIsFocused() },
  );

export const useSaveDefaults = () => useLibraryQuery(['saveDefaults'], readSaveDefaults);
