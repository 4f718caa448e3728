import { lonNear } from '@field-mapping/contract/mercator';
import type { Point } from '@/types/measurement';
import { samePlace } from '../geodesy/geodesic';

/** `null` if these are no longitude and latitude. Longitudes past 180 are how some programs cross the antimeridian. */
export function pointAt(lon: number, lat: number, heightM: number): Point | null {
  if (!(Math.abs(lon) <= 360 && Math.abs(lat) <= 90)) return null;
  // Programs write 0, or a figure such as -32768, for a height that is unknown.
  const elevM = heightM !== 0 && heightM > -1000 && heightM < 9000 ? heightM : null;
  return { lat, lon: Math.abs(lon) > 180 ? lonNear(lon) : lon, elevM, accuracyM: null, t: null, afterGap: false };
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
