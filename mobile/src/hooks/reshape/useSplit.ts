import { useDraft } from '@/contexts/DraftContext';
import { fieldOf, type TracedField } from '@/domain/reshape/plan';
import { namePiece, saveSplit, slideCuts } from '@/services/measuring/splitting';
import type { Part } from '@/types/shape';
import { useMeasurement } from '../library/useMeasurements';
import { useShapeParts } from '../useShape';

const actions = { slideCuts, namePiece, saveSplit };
const fields = new WeakMap<Part[], TracedField>();

function tracedOnce(parts: Part[]): TracedField {
  if (!fields.has(parts)) fields.set(parts, fieldOf(parts));
  return fields.get(parts)!;
}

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
