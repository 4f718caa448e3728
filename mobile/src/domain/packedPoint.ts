import type { Point } from '@/types/measurement';

/** Points travel in JSON as arrays: an object, or a call across the native bridge, for each costs several times more. */
export type PackedPoint = [
  lat: number,
  lon: number,
  elevM: number | null,
  accuracyM: number | null,
  t: string | null,
  afterGap: number,
];

export const packPoint = (p: Point): PackedPoint => [p.lat, p.lon, p.elevM, p.accuracyM, p.t, Number(p.afterGap)];

export const unpackPoint = (p: PackedPoint): Point => ({
  lat: p[0],
  lon: p[1],
  elevM: p[2],
  accuracyM: p[3],
  t: p[4],
  afterGap: p[5] === 1,
});
