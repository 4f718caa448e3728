import type { Shape, ShapeSummary } from '@/types/shape';
import { boundsOf } from './geodesy/bounds';
import { measure, type Measured } from './geodesy/measure';
import { outlineOf } from './map/outline';

/** Pass `measured` if it is already at hand. */
export function summaryOf(
  { id, kind, method, parts }: Shape & Pick<ShapeSummary, 'kind' | 'method'>,
  measured: Measured = measure(kind, parts),
): ShapeSummary {
  const bounds = boundsOf(parts.flatMap(({ outline }) => outline));
  return { id, kind, method, figures: measured.figures, bounds, outline: outlineOf(kind, parts, measured) };
}
