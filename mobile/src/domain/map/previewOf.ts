import type { Measurement, Point } from '@/types/measurement';
import { boundsOf } from '../geodesy/bounds';
import { measure } from '../geodesy/measure';
import { onePart } from '../geodesy/parts';
import { simplify } from '../geodesy/simplify';
import { drawnAs, shapesOf } from './shapesOf';

const PREVIEW_POINTS = 1000;

/** What a map of one shape alone is given, of bounded size however long the walk was. */
export function previewOf({ kind, method }: Pick<Measurement, 'kind' | 'method'>, points: Point[]) {
  const line = simplify(points, PREVIEW_POINTS);
  const measured = measure(kind, onePart(line));
  const shapes = shapesOf({ id: 'preview', role: 'saved', kind, walked: method === 'gps', ...drawnAs(line, measured) });
  return { fit: boundsOf(line), shapes, crossings: measured.crossings };
}
