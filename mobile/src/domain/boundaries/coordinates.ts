import { lonNear } from '@field-mapping/contract/mercator';
import type { Point } from '@/types/measurement';
import { samePlace } from '../geodesy/geodesic';
import { badCoordinates, MAX_SHAPE_POINTS, tooManyPoints } from './refusals';

/** A tuple is at most five words, as in "1 , 2 , 3", and a ring repeats its first. */
const MAX_WORDS = 5 * (MAX_SHAPE_POINTS + 1);

function pointOf(tuple: string): Point {
  const values = tuple.split(',');
  const lon = Number(values[0] || NaN);
  const lat = Number(values[1] || NaN);
  // Longitudes past 180 are how some programs cross the antimeridian.
  if (values.length > 3 || !(Math.abs(lon) <= 360 && Math.abs(lat) <= 90)) throw badCoordinates(tuple);
  const heightM = Number(values[2]);
  // KML has no way to write that a height is unknown, so programs write 0.
  const elevM = heightM !== 0 && Number.isFinite(heightM) ? heightM : null;
  return { lat, lon: Math.abs(lon) > 180 ? lonNear(lon) : lon, elevM, accuracyM: null, t: null, afterGap: false };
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

/** Without repeated points, or `null` if fewer than two are left. */
export function asLine(points: Point[]): Point[] | null {
  const line = points.filter((point, index) => index === 0 || !samePlace(point, points[index - 1]!));
  return line.length >= 2 ? line : null;
}

/** Also without the closing point, or `null` if fewer than three are left. */
export function asRing(points: Point[]): Point[] | null {
  const ring = asLine(points);
  if (ring && samePlace(ring[0]!, ring.at(-1)!)) ring.pop();
  return ring && ring.length >= 3 ? ring : null;
}
