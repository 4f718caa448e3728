import type { Measurement } from '@/types/measurement';
import type { Part } from '@/types/shape';
import { boundsOf } from '../geodesy/bounds';
import { measure } from '../geodesy/measure';
import { ringsOf } from '../geodesy/parts';
import { simplifyParts } from '../geodesy/simplify';
import { shapesOf } from './shapesOf';

const PREVIEW_POINTS = 1000;

/** What to draw on a map that shows a single shape. Its size is bounded however long the walk was. */
export function previewOf({ kind, method }: Pick<Measurement, 'kind' | 'method'>, parts: Part[]) {
  const copy = simplifyParts(parts, PREVIEW_POINTS);
  const lines = ringsOf(kind, copy);
  const { ground, crossings } = measure(kind, copy);
  const shapes = shapesOf({ id: 'preview', role: 'saved', kind, walked: method === 'gps', lines, ground });
  return { fit: boundsOf(lines.flat()), shapes, crossings };
}
