import type { Part } from '../src/types/shape';
import { byHand, ORIGIN, type Route } from './tracks';

/** Anticlockwise, in metres from the origin. */
export const box = (west: number, south: number, east: number, north: number): Route => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
];

export const shifted = (route: Route, eastM: number, northM: number): Route =>
  route.map(([x, y]) => [x + eastM, y + northM]);

/** Each part is given as [outline, ...cutouts]. */
export const partsByHand = (parts: Route[][], origin = ORIGIN): Part[] =>
  parts.map(([outline = [], ...cutouts]) => ({
    outline: byHand(outline, origin),
    cutouts: cutouts.map((ring) => byHand(ring, origin)),
  }));
