import { distance, type XY } from '@/domain/plane';
import { WORST_ACCURACY_M } from './goodFix';

export const LEAST_STEP_M = 2;
/** A standing receiver drifts within this many times its accuracy. */
export const DRIFT_PER_ACCURACY = 3;
/** A corner is worth a point if it lengthens the line by this much. */
const LEAST_CORNER_M = 0.1;
/** Where two steps took more fixes than this, the user lingered, and what looks like a corner is drift. */
const MOST_CORNER_FIXES = 15;

/** A place on the smoothed path, at the time of its fix. */
export interface Moment extends XY {
  t: number;
}

interface Candidate extends Moment {
  accuracyM: number;
  /** The speed that drift alone could give here. */
  driftMs: number;
}

/**
 * Whether the user has moved: by 2 m, and by more than the receiver could have drifted meanwhile. On the move that is
 * the 2 m rule. In a stand the step that is asked for grows with time, faster than drift does, so no points are added.
 */
function hasMoved(from: Moment, to: Candidate): boolean {
  const driftM = Math.min((to.driftMs * (to.t - from.t)) / 1000, DRIFT_PER_ACCURACY * to.accuracyM, WORST_ACCURACY_M);
  return distance(from, to) >= Math.max(LEAST_STEP_M, driftM);
}

/** The place between `from` and `to` that makes the longest way from one to the other; `at` unless one is a corner. */
function cornerBetween(path: XY[], from: number, at: number, to: number): number {
  if (to - from > MOST_CORNER_FIXES || to - from === 2) return at;
  let corner = at;
  let longestM = distance(path[from]!, path[at]!) + distance(path[at]!, path[to]!) + LEAST_CORNER_M;
  for (let i = from + 1; i < to; i++) {
    const inM = distance(path[from]!, path[i]!);
    const outM = distance(path[i]!, path[to]!);
    if (inM + outM <= longestM || Math.min(inM, outM) < LEAST_STEP_M) continue;
    longestM = inM + outM;
    corner = i;
  }
  return corner;
}

/**
 * The indexes of the places that become points, each a move from the point before, starting from `last`.
 * A point then slides onto a corner beside it, and the final one onto the path's end.
 */
export function spacePoints(path: Candidate[], last: Moment | null): number[] {
  const chosen: number[] = [];
  let from = last;
  for (let i = 0; i < path.length; i++) {
    if (from && !hasMoved(from, path[i]!)) continue;
    chosen.push(i);
    from = path[i]!;
  }
  const final = chosen.length - 1;
  if (final > 0 && distance(path[chosen[final - 1]!]!, path.at(-1)!) >= LEAST_STEP_M) chosen[final] = path.length - 1;
  for (let k = 1; k < final; k++) chosen[k] = cornerBetween(path, chosen[k - 1]!, chosen[k]!, chosen[k + 1]!);
  return chosen;
}
