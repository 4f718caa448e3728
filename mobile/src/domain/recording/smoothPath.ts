import { cross, distance, type XY } from '@/domain/plane';
import { median, SILENCE_S, silentS, spanS, type HeldFix } from './heldFix';
import { velocityChanges, whittaker } from './whittaker';

/** Jitter is at most this share of the accuracy. A wider sidestep may be a real turn, and counts as no more. */
const MOST_JITTER_PER_ACCURACY = 0.1;
/** This many sidesteps are taken for corners, so that a few fixes round a small plot are not mistaken for jitter. */
const CORNER_SIDESTEPS = 4;
/** The stiffness of a first fit, from which the speed is read. It averages over about ten seconds. */
const PILOT_STIFFNESS = 30;
/** The speed on that fit is averaged over this many seconds. */
const SPEED_S = 8;
/** Jitter adds length by the square of its share of a step, so the stiffness is this times that square. */
const STIFFNESS = 6000;
/** The cap on the stiffness. It averages over about as many fixes as may follow one before it settles. */
const MOST_STIFFNESS = 300;
/** A bend that pulls the path off its fixes by more than this many times the jitter is a corner, and is let go. */
const CORNER_JITTERS = 6;
/** The first of three caps on the speed of drift: this many times the first fit's usual change of velocity. */
const DRIFT_PER_WOBBLE = 6;
/** The second cap: this share of the accuracy each second. */
const DRIFT_SPEED_PER_ACCURACY = 0.08;
/** The third cap, in m/s: half a walking pace. */
const MOST_DRIFT_MS = 0.55;
/** An accuracy is the radius that holds 68 % of errors, which is this many times their median. */
const ACCURACY_PER_MEDIAN = 1.28;

interface SmoothPath {
  /** Where the user was at each fix. */
  path: XY[];
  /** At each fix, the speed that drift alone could give. It is 0 after moving at twice that, which drift never does. */
  driftsMs: number[];
  /** The part of the fixes' accuracy that was jitter, and has been averaged out. */
  removedM: number;
}

/** How far a fix lies to the side of the line through its neighbours: a trimmed mean, which leaves corners out. */
function meanSidestepM(places: XY[], accuracyM: number): number {
  const mostM = MOST_JITTER_PER_ACCURACY * accuracyM;
  let sumM = -CORNER_SIDESTEPS * mostM;
  for (let i = 2; i < places.length; i++) {
    const sidestepM =
      Math.abs(cross(places[i - 2]!, places[i - 1]!, places[i]!)) / distance(places[i - 2]!, places[i]!);
    if (sidestepM < accuracyM) sumM += Math.min(sidestepM, mostM);
  }
  return Math.max(0, sumM) / places.length;
}

/** Gives the mean speed over the steps between two places of a path. The indexes may lie beyond its ends. */
function speedsAlong(path: XY[], spansS: number[]): (from: number, to: number) => number {
  const sumsMs = [0];
  for (let i = 1; i < path.length; i++) sumsMs.push(sumsMs[i - 1]! + distance(path[i - 1]!, path[i]!) / spansS[i]!);
  return (from, to) => {
    const first = Math.max(from, 0);
    const last = Math.min(to, path.length - 1);
    return (sumsMs[last]! - sumsMs[first]!) / (last - first) || 0;
  };
}

/**
 * Damps jitter by as much as the fixes show of it. A smoothing spline alone would round corners and shorten rows, so
 * it is refitted twice with less stiffness wherever it bends (iteratively reweighted, with Geman–McClure weights).
 * `afterGap` marks the fixes that are not to be smoothed with those before them.
 */
export function smoothPath(fixes: HeldFix[], places: XY[], afterGap: boolean[], intervalS: number): SmoothPath {
  const accuracyM = median(fixes.map((fix) => fix.accuracyM));
  const jitterM = meanSidestepM(places, accuracyM);
  // No step counts as under a second, so a track that is replayed faster than life is smoothed as if it were not.
  const spansS = fixes.map((_, i) => Math.max(spanS(fixes, i), 1));
  const usualSpanS = Math.max(intervalS, 1);
  const weights = fixes.map((fix) => (fix.accuracyM > accuracyM ? (accuracyM / fix.accuracyM) ** 2 : 1));
  const fit = (stiffness: number[]) => whittaker(places, spansS, weights, stiffness);

  const pilotStiffness = spansS.map((_, i) => (afterGap[i] || afterGap[i + 1] ? 0 : PILOT_STIFFNESS / usualSpanS));
  const pilot = fit(pilotStiffness);
  const pilotBends = velocityChanges(pilot, spansS);
  const speedMs = speedsAlong(pilot, spansS);
  const side = Math.ceil(SPEED_S / usualSpanS);

  const onStraights = pilotStiffness.map((joined, i) => {
    const strideM = speedMs(i - side, i + side) * usualSpanS;
    return joined && Math.min(STIFFNESS * (jitterM / strideM) ** 2 || 0, MOST_STIFFNESS);
  });
  const refit = (bends: number[]) =>
    fit(
      onStraights.map((stiffness, i) => {
        const strain = stiffness && stiffness * weights[i]! * (bends[i]! / (CORNER_JITTERS * jitterM)) ** 2;
        return stiffness / ((1 + strain) * (1 + strain));
      }),
    );
  const path = refit(velocityChanges(refit(pilotBends), spansS));

  // Where fixes come seldom, each may be a corner and their drift adds little, so less of it is allowed for.
  const share = Math.min(1, SILENCE_S / median(fixes.slice(1).map(silentS)));
  const driftMs =
    share * Math.min(DRIFT_PER_WOBBLE * median(pilotBends), DRIFT_SPEED_PER_ACCURACY * accuracyM, MOST_DRIFT_MS);
  return {
    path,
    driftsMs: path.map((_, i) => (speedMs(i - side, i) > 2 * driftMs ? 0 : driftMs)),
    removedM: ACCURACY_PER_MEDIAN * median(path.map((place, i) => distance(place, places[i]!))),
  };
}
