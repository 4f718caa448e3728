import type { LatLon } from '@/types/geometry';
import { distanceToSegment, distance, type XY } from '@/domain/plane';
import type { Part } from '@/types/shape';
import { sumOf } from '@/utils/sumOf';
import { mapRings, ringsOf } from './parts';
import { planeAt } from './stereographic';

const SAMPLE_SIZE = 1024;
const LEAST_RING_POINTS = 12;
const GAP_END_WEIGHT = 1e15;

type Vertex = LatLon & { afterGap?: boolean };

/** The ground that dropping `p` would shift. Unlike a triangle's area, it stays large at the tip of an out-and-back. */
const weightOf = (before: XY, p: XY, after: XY): number =>
  distanceToSegment(p, before, after) * (distance(before, p) + distance(p, after));

/** A weight that about `share` of the weights do not exceed. */
function quantile(weights: number[], share: number): number {
  const stride = Math.ceil(weights.length / SAMPLE_SIZE);
  const sample = Float64Array.from({ length: Math.ceil(weights.length / stride) }, (_, i) => weights[i * stride]!);
  return sample.sort()[Math.ceil(share * sample.length) - 1]!;
}

/**
 * At most `maxPoints` of the given points (two or more), in order, with both ends. Rounds drop the points that matter
 * least, never two neighbours at once, so the time is linear for any shape. The ends of bridged edges go last.
 */
export function simplify<T extends Vertex>(points: T[], maxPoints: number): T[] {
  if (points.length <= maxPoints) return points;
  const xy = points.map(planeAt(points[0]!).project);
  let kept = points.map((_, i) => i);

  while (kept.length > Math.max(maxPoints, 2)) {
    const weights: number[] = [];
    for (let k = 1; k < kept.length - 1; k++) {
      const i = kept[k]!;
      const next = kept[k + 1]!;
      const weight = weightOf(xy[kept[k - 1]!]!, xy[i]!, xy[next]!);
      weights.push(points[i]!.afterGap || points[next]!.afterGap ? weight + GAP_END_WEIGHT : weight);
    }
    let excess = kept.length - maxPoints;
    const limit = quantile(weights, Math.min(0.5, excess / weights.length));
    let dropped = false;
    kept = kept.filter((_, k) => {
      dropped = !dropped && excess > 0 && k > 0 && k <= weights.length && !(weights[k - 1]! > limit);
      if (dropped) excess--;
      return !dropped;
    });
  }
  return kept.map((i) => points[i]!);
}

/** Thins each of `rings` to its share of `maxPoints`. A small ring keeps enough to show its shape, even beyond that. */
export function createThinner(rings: LatLon[][], maxPoints: number) {
  const share = maxPoints / sumOf(rings, (ring) => ring.length);
  return <T extends Vertex>(ring: T[]): T[] =>
    share >= 1 ? ring : simplify(ring, Math.max(Math.floor(share * ring.length), LEAST_RING_POINTS));
}

/** A copy of about `maxPoints` points, with every ring in its place. */
export const simplifyParts = (parts: Part[], maxPoints: number): Part[] =>
  mapRings('area', parts, createThinner(ringsOf('area', parts), maxPoints));
