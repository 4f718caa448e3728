import { readMeasurement } from '@/services/storage/library/measurements';
import { readSaveDefaults } from '@/services/storage/library/saveDefaults';
import type { MeasurementKind } from '@/types/measurement';
import { useLibraryQuery } from './useLibraryQuery';

/** `data` is `null` once the measurement has been deleted. */
export const useMeasurement = (id: string) =>
  useLibraryQuery(['measurement', id], (sql, account) => readMeasurement(sql, account, id));

export const useSaveDefaults = (kind: MeasurementKind = 'area') =>
  useLibraryQuery(['saveDefaults', kind], (sql, account) => readSaveDefaults(sql, account, kind));
