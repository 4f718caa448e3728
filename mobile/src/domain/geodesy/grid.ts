import type { LatLon } from '@/types/geometry';
import type { Probe } from './crossings';
import { distanceM, pointAlong } from './geodesic';
import { visitNearEdges } from './nearEdges';
import { cross, type XY } from '@/domain/plane';
import { planeAt } from './stereographic';

/** Whole numbers up to this size multiply without rounding, so whether two edges touch is never in doubt. */
const GRID_REACH = 2 ** 24;
/** A geodesic up to this long is as good as straight in the plane. */
const STRAIGHT_DEG = 0.25;
const STRAIGHT_M = 50_000;
const SHARP_RADIANS = 0.01;

export const OUTSIDE: Probe = { x: 1.7 * GRID_REACH, y: 1.3 * GRID_REACH, winding: 0 };

function withLongEdgesSplit(places: LatLon[]): LatLon[] {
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

/** The outline in whole units of a fine grid, closed, with no point repeating the one before it. */
export function onGrid(places: LatLon[]) {
  const plane = planeAt(places[0]!);
  const metres = withLongEdgesSplit(places).map(plane.project);
  const unitM = metres.reduce((reach, { x, y }) => Math.max(reach, Math.abs(x), Math.abs(y)), 1) / GRID_REACH;
  metres.push(metres[0]!);
  const closed = metres
    .map(({ x, y }) => ({ x: Math.round(x / unitM), y: Math.round(y / unitM) }))
    .filter(({ x, y }, i, all) => x !== all[i - 1]?.x || y !== all[i - 1]?.y);
  return { closed, unitM, placeOf: ({ x, y }: XY) => plane.unproject({ x: x * unitM, y: y * unitM }) };
}

/** Whether two edges, neighbours aside, cross or touch. */
export function meetsItself(closed: XY[]): boolean {
  const reaches = (i: number, j: number) =>
    cross(closed[i]!, closed[i + 1]!, closed[j]!) * cross(closed[i]!, closed[i + 1]!, closed[j + 1]!) <= 0;
  return closed.length > 4 && visitNearEdges(closed, (i, j) => reaches(i, j) && reaches(j, i));
}

/**
 * Moves each point within a square `size` units wide, by pseudo-random amounts that repeat, so that edges cross
 * cleanly or not at all. Sharp corners are doubled, or a spike's two sides would be too close to tell apart at its tip.
 */
export function nudged(closed: XY[], size: number): XY[] {
  let state = 1_234_567 + size;
  const nudge = () => size * ((state = (state * 48_271) % 2_147_483_647) / 2_147_483_647 - 0.5);
  const ring: XY[] = [];
  for (let k = 0; k < closed.length - 1; k++) {
    const before = closed[k - 1] ?? closed[closed.length - 2]!;
    const { x, y } = closed[k]!;
    const after = closed[k + 1]!;
    const ahead = (x - before.x) * (after.x - x) + (y - before.y) * (after.y - y);
    if (Math.abs(cross(before, closed[k]!, after)) < -SHARP_RADIANS * ahead)
      ring.push({ x: x + nudge(), y: y + nudge() });
    ring.push({ x: x + nudge(), y: y + nudge() });
  }
  ring.push(ring[0]!);
  return ring;
}
