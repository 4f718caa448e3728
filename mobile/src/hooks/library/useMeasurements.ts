import { readMeasurement, readSaveDefaults } from '@/services/storage/library/measurements';
import { useLibraryQuery } from './useLibraryQuery';

/** `data` is `null` once the measurement has been deleted. */
export const useMeasurement = (id: string) =>
  useLibraryQuery(['measurement', id], (sql, account) => readMeasurement(sql, account, id));

export const useSaveDefaults = () => useLibraryQuery(['saveDefaults'], readSaveDefaults);
