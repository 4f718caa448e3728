import { distance, type XY } from '@/domain/plane';
import type { HeldFix } from './heldFix';

/** Drift alone moves a smoothed path by up to this many times its usual change of velocity, */
const DRIFT_PER_WOBBLE = 6;
/** and each second by up to this share of the accuracy. */
const DRIFT_PER_ACCURACY = 0.08;
/** This speed is never drift. Many phones report 0 on the move, so a lower reported one proves nothing. */
const MOVING_SPEED_MS = 0.55;
/** A spell of movement is real if it gets this many times faster than drift, or this many accuracies far. */
const SURE_SPEED = 2.5;
const SURE_WAY = 2;
/** The receiver has drifted during a stand, so the next point waits for up to this much of the way on. */
const SETTING_OFF_S = 12;
const FROZEN_MS = 10_000;
const HOP_PER_ACCURACY = 1.5;

/** How a heavily smoothed copy of the track moves, from one fix to the next. */
interface Motion {
  intervalS: number;
  /** The median accuracy. */
  accuracyM: number;
  /** The median change of velocity. */
  wobbleM: number;
  /** The way up to each fix, and the mean step around it. Both follow the path, so turning back is not standing. */
  alongM: number[];
  stridesM: number[];
}

/** Whether drift could explain the movement at each fix, by hysteresis thresholding of the speed. */
export function findStands(fixes: HeldFix[], { intervalS, accuracyM, wobbleM, alongM, stridesM }: Motion): boolean[] {
  const driftSpeedMs = Math.min(DRIFT_PER_ACCURACY * accuracyM, MOVING_SPEED_MS);
  const driftM = Math.min(DRIFT_PER_WOBBLE * wobbleM, driftSpeedMs * intervalS);
  const standing = fixes.map(({ speedMs }, i) => stridesM[i]! < driftM && (speedMs ?? 0) < MOVING_SPEED_MS);

  for (let first = 1; first < fixes.length; first++) {
    if (standing[first] || !standing[first - 1]) continue;
    const next = standing.indexOf(true, first);
    const end = next < 0 ? fixes.length : next;
    if (Math.max(...stridesM.slice(first, end)) >= SURE_SPEED * driftM) {
      standing.fill(true, first, Math.min(end, first + Math.ceil(SETTING_OFF_S / Math.max(intervalS, 1))));
    } else if (alongM[end - 1]! - alongM[first]! < SURE_WAY * accuracyM) {
      standing.fill(true, first, end);
    }
    first = end;
  }
  return standing;
}

/** Some phones freeze the position while they stand, and now and then correct it by a hop. This marks such hops. */
export function findFrozenHops(fixes: HeldFix[], places: XY[]): boolean[] {
  let arrival = 0;
  let hopped = false;
  return fixes.map(({ accuracyM }, i) => {
    const stepM = distance(places[arrival]!, places[i]!);
    if (stepM === 0) return hopped;
    hopped = fixes[i - 1]!.t - fixes[arrival]!.t >= FROZEN_MS && stepM < HOP_PER_ACCURACY * accuracyM;
    arrival = i;
    return hopped;
  });
}
