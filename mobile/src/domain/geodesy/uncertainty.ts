import { cross, distance, type XY } from '@/domain/plane';
import type { Point } from '@/types/measurement';
import { planeAt, type Plane } from './stereographic';

/** A claimed accuracy is the radius that holds 68 % of fixes, which is this many standard deviations of one axis. */
const ACCURACY_IN_SIGMAS = 1.51;
/** A receiver's error drifts (a Gauss–Markov process): two fixes Δt apart share exp(−Δt / this) of it. */
const MEMORY_MS = 100_000;
/** Drift makes up this share of the error's variance. The rest is jitter, which no two points share. */
const DRIFT_SHARE = 0.98;

interface Reading extends XY {
  /** 0 for a point placed by hand, which is taken to be where it was meant. */
  sigmaM: number;
  /** The time of this point, or else of the last walked one before it. */
  t: number;
  /** Recorded on the move. A corner that the user stood at and added has an accuracy, but no time. */
  walked: boolean;
  afterGap: boolean;
}

interface Sums {
  plane: Plane | null;
  /** The ring's first two points and its last two. */
  head: Reading[];
  tail: Reading[];
  count: number;
  gpsCount: number;
  accuracySumM: number;
  varianceM4: number;
  /** Signed: cutting a corner loses ground where the outline turns inwards, and gains it where it turns outwards. */
  cutM2: number;
  /** Sums of the inner points' gradients, each weighted by how much error it shares with the first point, or the last. */
  fromFirst: XY;
  fromLast: XY;
}

interface AreaError {
  add(point: Point): void;
  /** An independent copy: points added to it do not change this one. */
  copy(): AreaError;
  /** Of the GPS points; 0 if there are none. */
  meanAccuracyM(): number;
  /** The signed area's root-mean-square error; `null` unless there are three points, one or more of them by GPS. */
  sigmaM2(): number | null;
}

const ZERO: XY = { x: 0, y: 0 };
const NO_POINTS: Sums = {
  plane: null,
  head: [],
  tail: [],
  count: 0,
  gpsCount: 0,
  accuracySumM: 0,
  varianceM4: 0,
  cutM2: 0,
  fromFirst: ZERO,
  fromLast: ZERO,
};

const dot = (a: XY, b: XY): number => a.x * b.x + a.y * b.y;
const correlation = (a: Reading, b: Reading): number => Math.exp(-Math.abs(b.t - a.t) / MEMORY_MS);

/** The area that one standard deviation of a point's error adds, eastwards and northwards. */
const gradientAt = (before: XY, { sigmaM }: Reading, after: XY): XY => ({
  x: (sigmaM * (after.y - before.y)) / 2,
  y: (sigmaM * (before.x - after.x)) / 2,
});

/** Straight edges miss a sixth of the triangle at each turn: exactly on an even curve, and on average at a corner. */
function cutAtM2(before: Reading, turn: Reading, after: Reading): number {
  const followed = before.walked && turn.walked && after.walked && !turn.afterGap && !after.afterGap;
  return followed ? cross(before, turn, after) / 12 : 0;
}

function areaErrorFrom(start: Sums): AreaError {
  const sums = { ...start };

  function addInner(before: Reading, inner: Reading, after: Reading): void {
    const gradient = gradientAt(before, inner, after);
    const { x, y } = inner.walked ? gradient : ZERO;
    const { fromFirst, fromLast } = sums;
    const early = correlation(sums.head[0]!, inner);
    const late = correlation(inner, after);
    sums.varianceM4 += dot(gradient, gradient) + 2 * DRIFT_SHARE * (x * fromLast.x + y * fromLast.y);
    sums.cutM2 += cutAtM2(before, inner, after);
    sums.fromFirst = { x: fromFirst.x + early * x, y: fromFirst.y + early * y };
    sums.fromLast = { x: late * (fromLast.x + x), y: late * (fromLast.y + y) };
  }

  return {
    add(point) {
      const { accuracyM, t, afterGap } = point;
      const last = sums.tail[sums.tail.length - 1];
      const { x, y } = (sums.plane ??= planeAt(point)).project(point);
      const walked = accuracyM !== null && t !== null;
      const sigmaM = (accuracyM ?? 0) / ACCURACY_IN_SIGMAS;
      const next = { x, y, sigmaM, t: walked ? Date.parse(t) : (last?.t ?? 0), walked, afterGap };

      if (sums.count < 2) sums.head = [...sums.head, next];
      else addInner(sums.tail[0]!, last!, next);
      // The true way across a gap is unknown. It is taken to lie off the straight edge by the error of the worse end.
      if (afterGap && last?.walked) sums.varianceM4 += (distance(last, next) * Math.max(last.sigmaM, sigmaM)) ** 2;
      sums.tail = last ? [last, next] : [next];
      sums.count++;
      if (accuracyM === null) return;
      sums.gpsCount++;
      sums.accuracySumM += accuracyM;
    },

    copy: () => areaErrorFrom(sums),

    meanAccuracyM: () => (sums.gpsCount === 0 ? 0 : sums.accuracySumM / sums.gpsCount),

    sigmaM2() {
      if (sums.gpsCount === 0 || sums.count < 3) return null;
      const [first, second] = sums.head as [Reading, Reading];
      const [previous, last] = sums.tail as [Reading, Reading];
      const head = gradientAt(last, first, second);
      const tail = gradientAt(previous, last, first);
      const walkedHead = first.walked ? head : ZERO;
      const walkedTail = last.walked ? tail : ZERO;
      const covarianceM4 =
        dot(walkedHead, sums.fromFirst) +
        dot(walkedTail, sums.fromLast) +
        correlation(first, last) * dot(walkedHead, walkedTail);
      const varianceM4 = sums.varianceM4 + dot(head, head) + dot(tail, tail) + 2 * DRIFT_SHARE * covarianceM4;
      return Math.sqrt(Math.max(0, varianceM4) + sums.cutM2 ** 2);
    },
  };
}

/**
 * Propagates the errors of one ring's points into its area. The variance is a sum over all pairs of points, but
 * exponential memory lets two running sums stand for all the inner points, so each new point costs the same.
 */
export const createAreaError = (): AreaError => areaErrorFrom(NO_POINTS);

/** A shape's ± from those of its outlines and cut-outs, which are walked at different times and so err independently. */
export function combinedUncertaintyM2(ringsM2: (number | null)[]): number | null {
  const known = ringsM2.filter((ringM2) => ringM2 !== null);
  return known.length === 0 ? null : Math.hypot(...known);
}
