import { useAccount } from '@/contexts/AccountContext';
import { useDraft } from '@/contexts/DraftContext';
import { useSettings } from '@/contexts/SettingsContext';
import { fieldOf } from '@/domain/reshape/plan';
import { namePiece, saveSplit, slideCuts } from '@/services/measuring/splitting';
import { readFiledMeasurements } from '@/services/storage/library/measurements';
import { mergeAreas, type Details } from '@/services/storage/library/reshape';
import { oncePer } from '@/utils/once';
import { useLibraryQuery, useMeasurement, useShapeParts } from './library/useLibraryQuery';

const actions = { slideCuts, namePiece, saveSplit };
const tracedOnce = oncePer(fieldOf);

/**
 * The field that the open draft splits, as it is saved now. Only for a draft that is a cut line. `field` is undefined
 * while it is read, and `measurement` is `null` once it has been deleted.
 */
export function useSplit() {
  const split = useDraft().draft?.split;
  const measurement = useMeasurement(split?.fieldId ?? '').data;
  const parts = useShapeParts(measurement?.kind === 'area' ? measurement.shapeId : undefined).data;
  return { ...split, measurement, field: parts && tracedOnce(parts), actions };
}

/** The areas `ids` by name, once they are read, and the call that makes one of them. */
export function useMerge(ids: string[]) {
  const account = useAccount();
  const { units } = useSettings().settings;
  const { data: areas, isError } = useLibraryQuery(['merging', ids], (sql) => readFiledMeasurements(sql, account, ids));
  return { areas, isError, merge: (details: Details) => mergeAreas(account, areas!, details, units) };
}
