import type { Part } from '../src/types/shape';
import { byHand, type Route } from './tracks';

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
export const partsByHand = (parts: Route[][]): Part[] =>
  parts.map(([outline = [], ...cutouts]) => ({
    outline: byHand(outline),
    cutouts: cutouts.map((ring) => byHand(ring)),
  }));
