import type { XY } from '@/domain/plane';
import type { LatLon } from '@/types/geometry';
import { distanceM, pointAlong } from './geodesic';
import { planeAt } from './stereographic';

/** Whole numbers up to this size multiply without rounding, so whether two edges touch is never in doubt. */
export const GRID_REACH = 2 ** 24;
/** A geodesic up to this long is as good as straight in the plane. */
const STRAIGHT_DEG = 0.25;
const STRAIGHT_M = 50_000;

export const OFF_GRID: XY = { x: 1.7 * GRID_REACH, y: 1.3 * GRID_REACH };

/** A point in grid units. One that stands for a given place remembers it, so that no rounding reaches the result. */
export interface Vertex extends XY {
  place?: LatLon;
}

export interface Grid {
  /** In the order given. No vertex repeats the one before it, so a ring may be left with under three. */
  rings: Vertex[][];
  unitM: number;
  placeAt(point: XY): LatLon;
  /** Not rounded. */
  vertexAt(place: LatLon): Vertex;
}

export function withLongEdgesSplit(places: LatLon[]): LatLon[] {
  const split: LatLon[] = [];
  places.forEach((a, i) => {
    const b = places[i + 1] ?? places[0]!;
    split.push(a);
    if (Math.abs(b.lat - a.lat) + Math.abs(b.lon - a.lon) < STRAIGHT_DEG) return;
    const lengthM = distanceM(a, b);
    const pieces = Math.min(Math.ceil(lengthM / STRAIGHT_M), 32);
    for (let k = 1; k < pieces; k++) split.push(pointAlong(a, b, (lengthM * k) / pieces));
  });
  return split;
}

export const differsFromNext = ({ x, y }: XY, i: number, ring: XY[]): boolean => {
  const next = ring[i + 1] ?? ring[0]!;
  return x !== next.x || y !== next.y;
};

/** Projects rings, and rounds them to the finest grid of whole numbers that holds them all. */
export function onGrid(rings: LatLon[][], plane = planeAt(rings[0]![0]!), leastReachM = 1): Grid {
  const places = rings.map(withLongEdgesSplit);
  const metres = places.map((ring) => ring.map(plane.project));
  let reachM = leastReachM;
  for (const ring of metres) reachM = ring.reduce((most, { x, y }) => Math.max(most, x, -x, y, -y), reachM);
  const unitM = reachM / GRID_REACH;
  return {
    rings: metres.map((ring, r) =>
      ring
        .map(({ x, y }, i) => ({ x: Math.round(x / unitM), y: Math.round(y / unitM), place: places[r]![i] }))
        .filter(differsFromNext),
    ),
    unitM,
    placeAt: ({ x, y }) => plane.unproject({ x: x * unitM, y: y * unitM }),
    vertexAt(place) {
      const { x, y } = plane.project(place);
      return { x: x / unitM, y: y / unitM, place };
    },
  };
}

export const canEnclose = (ring: unknown[]): boolean => ring.length >= 3;
