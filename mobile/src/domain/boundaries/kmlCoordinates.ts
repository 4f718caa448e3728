import type { Point } from '@/types/measurement';
import { pointAt } from './points';
import { badCoordinates, MAX_SHAPE_POINTS, tooManyPoints } from './refusals';

/** A tuple is at most five words, as in "1 , 2 , 3", and a ring repeats its first. */
const MAX_WORDS = 5 * (MAX_SHAPE_POINTS + 1);

function pointOf(tuple: string): Point {
  const values = tuple.split(',');
  const point = values.length <= 3 && pointAt(Number(values[0] || NaN), Number(values[1] || NaN), Number(values[2]));
  if (!point) throw badCoordinates(tuple);
  return point;
}

/** A comma between two tuples that have no spaces of their own, or after the last. */
const LIST_COMMA = /(,[^ ,]+),(?= [^ ,]+,[^ ]|$)/g;

/** The text of a `coordinates` element: tuples of "lon,lat" or "lon,lat,height", parted by white space. */
export function readCoordinates(text: string): Point[] {
  const trimmed = text.trim();
  if (!trimmed) return [];
  const words = trimmed.split(/\s+/, MAX_WORDS + 1);
  if (words.length > MAX_WORDS) throw tooManyPoints();
  const joined = words.join(' ');
  const spaced = joined.includes(', ') || joined.includes(' ,') || joined.endsWith(',');
  const tuples = spaced ? joined.replace(LIST_COMMA, '$1').replace(/ ?, ?/g, ',').split(' ') : words;
  return tuples.map(pointOf);
}

/** The text of a `gx:coord`: "lon lat height", or nothing where the logger had no position. */
export function readTrackPoint(text: string): Point | null {
  const tuple = text
    .trim()
    .split(/[\s,]+/, 6)
    .join();
  return tuple ? pointOf(tuple) : null;
}
