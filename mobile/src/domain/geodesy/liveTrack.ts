// The one estimator of a shape that is changing, under a walk or a finger.
import type { MeasurementKind, Point } from '@/types/measurement';
import type { Part, RingRef } from '@/types/shape';
import { sumOf } from '@/utils/sumOf';
import { figuresOf, traceShape, type Measured, type TalliedRing } from './measure';
import { findRing, mapRings, ringAt, ringsOf, withRing, type PartOf } from './parts';
import { simplify, simplifyParts } from './simplify';
import { tallyOf, type Tally } from './tally';

export const MAX_LINE_POINTS = 1000;
const THINNED_POINTS = 800;
/** The other rings, which do not change, are thinned to this many points in all. */
const FIXED_POINTS = 500;
/** The shape is traced again when the open ring's signed area has changed by this share of the shape's area. */
const RETRACE_SWEEP = 0.007;
/** Between two traces the open ring gains at least, and at most, these shares of its points. So the cost stays flat. */
const RETRACE_GROWTH = { least: 0.005, most: 0.02 };

export interface LiveSnapshot extends Measured {
  /** The shape, thinned to a bounded size. `afterGap` still marks the bridged edges. */
  parts: Part[];
  /** The area is an estimate. Lengths never are. */
  approximate: boolean;
}

export interface LiveTrack {
  add(point: Point): void;
  /**
   * `tail` holds the unsettled points that follow those added. They are not kept. Unless `retraces` says otherwise, the
   * ground is traced again once the ring has grown enough.
   */
  snapshot(tail?: Point[], retraces?: boolean): LiveSnapshot;
}

const woundM2 = (tally: Tally): number => Math.abs(tally.sums().signedAreaM2);

/** Traces the thinned copy, and corrects each ring's area by what thinning took from it. */
function traceCopy(kind: MeasurementKind, copy: Part[], tallies: PartOf<Tally>[]) {
  const { rings, net, gross, crossings } = traceShape(kind, copy);
  const exact = ringsOf(kind, tallies);
  const restored = mapRings(kind, rings, ({ tally: thinned, enclosure, ground }) => {
    const tally = exact.shift()!;
    const laps = ground.areaM2 > 0 ? Math.max(1, woundM2(thinned) / ground.areaM2) : 1;
    const lostM2 = (woundM2(tally) - woundM2(thinned)) / laps;
    return { tally, enclosure, lostM2, whole: thinned.sums().pointCount === tally.sums().pointCount };
  });
  const outlinesLostM2 = sumOf(restored, ({ outline }) => outline.lostM2);
  const cutoutsLostM2 = sumOf(restored, ({ cutouts }) => sumOf(cutouts, ({ lostM2 }) => lostM2));
  return {
    rings: restored,
    netM2: net.areaM2 + outlinesLostM2 - cutoutsLostM2,
    grossM2: gross.areaM2 + outlinesLostM2,
    whole: ringsOf(kind, restored).every(({ whole }) => whole),
    ground: net.patches,
    crossings,
  };
}

type Trace = ReturnType<typeof traceCopy> & { tally: Tally; rate: number };

/**
 * The figures and the lines of a shape while the end of its ring `open` changes, at a cost that stays flat.
 * Lengths and signed areas are exact running sums. The ground is traced now and then, on a thinned copy. Between
 * traces its area follows the open ring's signed area, at the rate that the last two traces showed.
 */
export function createLiveTrack(kind: MeasurementKind, parts: Part[], open: RingRef): LiveTrack {
  const fixed = withRing(parts, open, []);
  const fixedCopy = simplifyParts(fixed, FIXED_POINTS);
  const fixedTallies = mapRings('area', fixed, (points) => tallyOf(kind, points));
  const isAlone = ringsOf(kind, fixed).length === 1;
  let line = ringAt(parts, open).slice();
  const settled = tallyOf(kind, line);
  let traced: Trace | undefined;

  const sweptM2 = (tally: Tally) => (traced ? woundM2(tally) - woundM2(traced.tally) : 0);

  function hasGrown(tally: Tally, since: Trace): boolean {
    const { pointCount } = tally.sums();
    // From the third lap on, the ground hardly changes, so it is traced less and less often.
    const hasMoved = Math.abs(sweptM2(tally)) > RETRACE_SWEEP * Math.max(since.netM2, woundM2(tally) / 2);
    const interval = Math.floor(pointCount * (hasMoved ? RETRACE_GROWTH.least : RETRACE_GROWTH.most));
    return Math.abs(pointCount - since.tally.sums().pointCount) >= interval;
  }

  function traceAgain(copy: Part[], tally: Tally): Trace {
    const fresh = traceCopy(kind, copy, withRing(fixedTallies, open, tally));
    const plainRate = open.ring === 0 ? 1 : -1;
    const rate = traced && sweptM2(tally) !== 0 ? (fresh.netM2 - traced.netM2) / sweptM2(tally) : plainRate;
    return { ...fresh, tally, rate: Math.max(-1, Math.min(rate, 1)) };
  }

  return {
    add(point) {
      settled.add(point);
      line.push(point);
    },

    snapshot(tail = [], retraces) {
      if (line.length > MAX_LINE_POINTS) line = simplify(line, THINNED_POINTS);
      const walked = line.concat(tail);
      const copy = withRing(fixedCopy, open, walked);
      const tally = settled.copy();
      tail.forEach(tally.add);

      if (!traced || (retraces ?? hasGrown(tally, traced))) traced = traceAgain(copy, tally);
      const enclosure = findRing(traced.rings, open)?.enclosure ?? null;
      const isPlain = kind === 'distance' || (isAlone && !enclosure && traced.netM2 > 0);
      const gainM2 = (isPlain ? 1 : traced.rate) * sweptM2(tally);
      const grossM2 = Math.max(0, traced.grossM2 + (open.ring === 0 ? gainM2 : 0));
      const rings = withRing<TalliedRing>(traced.rings, open, { tally, enclosure });
      const figures = figuresOf(kind, rings, traced.netM2 + gainM2, grossM2);
      return {
        figures,
        ground: isPlain && figures.areaM2 ? [{ outer: walked, holes: [] }] : traced.ground,
        crossings: traced.crossings,
        parts: copy,
        approximate: !isPlain && !(traced.whole && traced.tally === tally),
      };
    },
  };
}
