import { lonNear } from '@field-mapping/contract/mercator';
import type { Point } from '@/types/measurement';
import { samePlace } from '../geodesy/geodesic';

/** Longitudes past 180 are how some programs cross the antimeridian. */
export const areDegrees = (lon: number, lat: number): boolean => lon >= -360 && lon <= 360 && lat >= -90 && lat <= 90;

/** `null` if these are no longitude and latitude. */
export function pointAt(lon: number, lat: number, heightM: number): Point | null {
  if (!areDegrees(lon, lat)) return null;
  // Programs write 0, or a figure such as -32768, for a height that is unknown.
  const elevM = heightM !== 0 && heightM > -1000 && heightM < 9000 ? heightM : null;
  return { lat, lon: lon < -180 || lon > 180 ? lonNear(lon) : lon, elevM, accuracyM: null, t: null, afterGap: false };
}

/** Takes repeated points out of `points`, in place. `null` if fewer than two are left. */
export function asLine(points: Point[]): Point[] | null {
  // Every point of a file passes here, and without a JIT, a call for each costs more than the comparison.
  let last: Point | undefined;
  let kept = 0;
  for (let index = 0, count = points.length; index < count; index++) {
    const point = points[index]!;
    if (!last || point.lat !== last.lat || point.lon !== last.lon) points[kept++] = last = point;
  }
  points.length = kept;
  return kept >= 2 ? points : null;
}

/** Also without the closing point, or `null` if fewer than three are left. */
export function asRing(points: Point[]): Point[] | null {
  const ring = asLine(points);
  if (ring && samePlace(ring[0]!, ring.at(-1)!)) ring.pop();
  return ring && ring.length >= 3 ? ring : null;
}
