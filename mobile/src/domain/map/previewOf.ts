import type { Measurement, Point } from '@/types/measurement';
import { boundsOf } from '../geodesy/bounds';
import { measure } from '../geodesy/measure';
import { simplify } from '../geodesy/simplify';
import { shapesOf } from './shapesOf';

const PREVIEW_POINTS = 1000;

export type Preview = ReturnType<typeof previewOf>;

/** What a map of one shape alone is given, of bounded size however long the walk was. */
export function previewOf({ kind, method }: Pick<Measurement, 'kind' | 'method'>, points: Point[]) {
  const line = simplify(points, PREVIEW_POINTS);
  const { figures, ground, crossings } = measure(kind, line);
  const drawing = { kind, line, ground: figures.selfCrossing ? ground : null, walked: method === 'gps' };
  return { fit: boundsOf(line), shapes: shapesOf({ id: 'preview', role: 'saved', ...drawing }), crossings };
}
