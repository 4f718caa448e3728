import { distance, type XY } from '@/domain/plane';
import type { HeldFix } from './heldFix';
import { measureJitterM } from './jitter';
import { findStands } from './standing';
import { median } from './statistics';
import { velocityChanges, whittaker } from './whittaker';

/** Sideways steps beyond this share of the accuracy are the way itself, with a turn at every fix. */
const TURNS_PER_ACCURACY = 0.5;
/** Jitter is damped as if it were at most this share of the accuracy, since real turns may be mixed into it. */
const MOST_JITTER_PER_ACCURACY = 0.07;
/** The pilot fit, which shows the speed, averages over about ten seconds, and the speed over this many on each side. */
const PILOT_STIFFNESS = 30;
const SPEED_SIDE_S = 8;
/** Jitter adds length by the square of its share of a step, so the stiffness is this times that square. */
const STIFFNESS = 6000;
const MOST_STIFFNESS = 300;
/** A bend that strains the spline by more than this many times the jitter is a corner, and is let go. */
const CORNER_JITTERS = 6;
const CORNER_PASSES = 2;
/** An accuracy is the radius that holds 68 % of errors, which is this many times their median. */
const ACCURACY_PER_MEDIAN = 1.28;

interface SmoothPath {
  /** Where the user was at each fix. It is `places` itself when they show no jitter. */
  path: XY[];
  standing: boolean[];
  /** The part of the fixes' accuracy that was jitter, and has been averaged out. */
  removedM: number;
}

/**
 * Damps jitter by as much as the fixes show of it. A smoothing spline alone would round corners and shorten rows, so
 * it is refitted with less stiffness wherever it bends (iteratively reweighted, with Geman–McClure weights).
 * `afterGap` marks the fixes that are not to be smoothed with those before them.
 */
export function smoothPath(fixes: HeldFix[], places: XY[], afterGap: boolean[], intervalS: number): SmoothPath {
  const shownM = measureJitterM(places);
  const accuracyM = median(fixes.map((fix) => fix.accuracyM));
  if (shownM === 0 || shownM > TURNS_PER_ACCURACY * accuracyM) return { path: places, standing: [], removedM: 0 };
  const jitterM = Math.min(shownM, MOST_JITTER_PER_ACCURACY * accuracyM);

  // Time runs in ticks of the receiver's interval. No step counts as less, since a simulator's clock is uneven.
  const tickS = Math.max(intervalS, 1);
  const spans = fixes.map(({ t }, i) => (i === 0 ? 1 : Math.max(1, (t - fixes[i - 1]!.t) / 1000 / tickS)));
  const weights = fixes.map((fix) => (fix.accuracyM > accuracyM ? (accuracyM / fix.accuracyM) ** 2 : 1));
  const joined = (stiffness: number, i: number) => (afterGap[i] || afterGap[i + 1] ? 0 : stiffness);
  const fit = (stiffness: number[]) => whittaker(places, spans, weights, stiffness);

  const pilotStiffness = PILOT_STIFFNESS / tickS ** 3;
  let path = fit(spans.map((_, i) => joined(pilotStiffness, i)));
  const alongM = [0];
  const ticks = [0];
  for (let i = 1; i < path.length; i++) {
    alongM[i] = alongM[i - 1]! + distance(path[i - 1]!, path[i]!);
    ticks[i] = ticks[i - 1]! + spans[i]!;
  }
  const side = Math.ceil(SPEED_SIDE_S / tickS);
  const stridesM = alongM.map((_, i) => {
    const from = Math.max(0, i - side);
    const to = Math.min(alongM.length - 1, i + side);
    return (alongM[to]! - alongM[from]!) / (ticks[to]! - ticks[from]!);
  });
  const wobbleM = median(velocityChanges(path, spans));
  const standing = findStands(fixes, { intervalS, accuracyM, wobbleM, alongM, stridesM });

  const straight = stridesM.map((strideM, i) =>
    joined(Math.min(STIFFNESS * (jitterM / strideM) ** 2, MOST_STIFFNESS) / (tickS * tickS), i),
  );
  for (let pass = 0; pass < CORNER_PASSES; pass++) {
    const eased = velocityChanges(path, spans).map((bendM, i) => {
      const strain = straight[i]! * weights[i]! * (bendM / (CORNER_JITTERS * jitterM)) ** 2;
      return straight[i]! / (1 + strain) ** 2;
    });
    path = fit(eased);
  }
  const removedM = ACCURACY_PER_MEDIAN * median(path.map((place, i) => distance(place, places[i]!)));
  return { path, standing, removedM };
}
