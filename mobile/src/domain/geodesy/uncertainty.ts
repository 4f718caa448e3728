import type { Point } from '@/types/measurement';
import { distance, cross, type XY } from '@/domain/plane';
import { planeAt, type Plane } from './stereographic';

/** A claimed accuracy is the radius that holds 68 % of fixes, which is this many standard deviations of one axis. */
const ACCURACY_IN_SIGMAS = 1.51;
/** A receiver's error drifts: two fixes Δt apart share exp(−Δt / this) of it. */
const MEMORY_MS = 100_000;
/** Points lie 2 m apart or more, so they cut corners: by about this share of the triangle at each turn, up to a limit. */
const CUT_SHARE = 1 / 3;
const MOST_CUT_M2 = 10;

interface Reading extends XY {
  sigmaM: number;
  t: number;
  afterGap: boolean;
}

/** The area that one standard deviation of a point's error adds, eastwards and northwards. */
const leverOf = (before: XY, { sigmaM }: Reading, after: XY): XY => ({
  x: (sigmaM * (after.y - before.y)) / 2,
  y: (sigmaM * (before.x - after.x)) / 2,
});

const cutM2 = (before: XY, corner: XY, after: XY): number =>
  Math.min((CUT_SHARE * Math.abs(cross(before, corner, after))) / 2, MOST_CUT_M2);

const shared = (earlier: Reading, later: Reading): number => Math.exp(-Math.abs(later.t - earlier.t) / MEMORY_MS);
const dot = (a: XY, b: XY): number => a.x * b.x + a.y * b.y;

/**
 * Carries each point's error into the area's. The variance is a sum over all pairs of points, but exponential memory
 * lets two running sums stand for all the inner points, so each new point costs the same.
 */
export function createAreaError() {
  let plane: Plane | undefined;
  let first: Reading, second: Reading, previous: Reading, last: Reading;
  let count = 0;
  let accuracySumM = 0;
  let walked = true;
  let innerVariance = 0;
  let unseenVariance = 0;
  // The inner points' levers, each faded by its time from the first point and from the last.
  const fromFirst = { x: 0, y: 0 };
  const fromLast = { x: 0, y: 0 };

  return {
    add(point: Point): void {
      if (point.accuracyM === null || point.t === null) {
        walked = false;
        return;
      }
      plane ??= planeAt(point);
      const { x, y } = plane.project(point);
      const next = {
        x,
        y,
        sigmaM: point.accuracyM / ACCURACY_IN_SIGMAS,
        t: Date.parse(point.t),
        afterGap: point.afterGap,
      };
      if (count === 0) first = next;
      else if (count === 1) second = next;
      else {
        const lever = leverOf(previous, last, next);
        const early = shared(first, last);
        const late = shared(last, next);
        innerVariance += dot(lever, lever) + 2 * dot(lever, fromLast);
        if (!last.afterGap && !next.afterGap) unseenVariance += cutM2(previous, last, next) ** 2;
        fromFirst.x += early * lever.x;
        fromFirst.y += early * lever.y;
        fromLast.x = late * (fromLast.x + lever.x);
        fromLast.y = late * (fromLast.y + lever.y);
      }
      // A bridge stands for a way that was not seen, and may lie off it by as much as its weaker end is in doubt.
      if (point.afterGap && count > 0)
        unseenVariance += (distance(last, next) * Math.max(last.sigmaM, next.sigmaM)) ** 2;
      previous = last;
      last = next;
      accuracySumM += point.accuracyM;
      count++;
    },

    /** 0 for points placed by hand. */
    meanAccuracyM: (): number => (count === 0 ? 0 : accuracySumM / count),

    /** The signed area's standard deviation; `null` unless there are three points, all with accuracy and time. */
    sigmaM2(): number | null {
      if (!walked || count < 3) return null;
      const head = leverOf(last, first, second);
      const tail = leverOf(previous, last, first);
      const withEnds = dot(head, fromFirst) + dot(tail, fromLast) + shared(first, last) * dot(head, tail);
      return Math.sqrt(Math.max(0, innerVariance + unseenVariance + dot(head, head) + dot(tail, tail) + 2 * withEnds));
    },
  };
}
