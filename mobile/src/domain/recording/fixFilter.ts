import { distanceM } from '@/domain/geodesy/geodesic';
import type { Fix, Point } from '@/types/measurement';
import { isUsable, storable, type GoodFix } from './goodFix';
import { NO_FIXES, screenJump, settleJumps, type JumpState } from './jumps';
import { median } from './median';
import { endSmoothing, NO_SMOOTHING, smooth, type Estimate, type SmoothingState } from './smoothing';
import { endSpacing, NO_POINTS, space, type SpacingState } from './spacing';

/** The signal was lost when good fixes stop for this long, and for several of the receiver's usual intervals. */
const LOST_MS = 10_000;
const LOST_INTERVALS = 5;
const LOST_WEAK_FIXES = 10;
/** A silence over which the user moved less than this hid nothing: some phones fall silent when standing. */
const LEAST_GAP_M = 10;
const REMEMBERED_INTERVALS = 7;
const LAST_DATE_MS = Date.UTC(9999, 0);

/** Small, and plain JSON, so that it can be stored with every batch. */
export interface FilterState {
  /** Fixes up to this time are repeats, out of order, or from before Start or Resume. */
  seenMs: number;
  intervalsMs: number[];
  weakFixes: number;
  jumps: JumpState;
  smoothing: SmoothingState;
  spacing: SpacingState;
}

export interface FilterStep {
  state: FilterState;
  points: Point[];
}

/** `sinceMs` is the moment of Start. */
export const startFilter = (sinceMs: number): FilterState => ({
  seenMs: sinceMs - 1,
  intervalsMs: [],
  weakFixes: 0,
  jumps: NO_FIXES,
  smoothing: NO_SMOOTHING,
  spacing: NO_POINTS,
});

function withEstimates({ state, points }: FilterStep, smoothed: { state: SmoothingState; estimates: Estimate[] }) {
  let { spacing } = state;
  for (const estimate of smoothed.estimates) {
    const spaced = space(spacing, estimate);
    spacing = spaced.state;
    points = points.concat(spaced.points);
  }
  return { state: { ...state, smoothing: smoothed.state, spacing }, points };
}

const withFixes = ({ state, points }: FilterStep, screened: { state: JumpState; fixes: GoodFix[] }): FilterStep =>
  screened.fixes.reduce((step, fix) => withEstimates(step, smooth(step.state.smoothing, fix)), {
    state: { ...state, jumps: screened.state },
    points,
  });

/** Gives the points still held back. For Pause, for Finish, and for a recording that was cut off. */
export function pauseFilter(state: FilterState): FilterStep {
  const screened = withFixes({ state, points: [] }, settleJumps(state.jumps));
  const smoothed = withEstimates(screened, endSmoothing(screened.state.smoothing));
  const spaced = endSpacing(smoothed.state.spacing);
  return {
    state: { ...smoothed.state, weakFixes: 0, jumps: NO_FIXES, spacing: spaced.state },
    points: smoothed.points.concat(spaced.points),
  };
}

/** Ends the run, if a pause has not, and starts another at `sinceMs`. The edge between the two is a bridge. */
export function breakFilter(before: FilterState, sinceMs: number): FilterStep {
  const { state, points } = pauseFilter(before);
  return { state: { ...state, seenMs: sinceMs - 1, spacing: { ...state.spacing, broken: true } }, points };
}

function signalWasLost({ intervalsMs, weakFixes }: FilterState, before: GoodFix, fix: GoodFix): boolean {
  const silent = fix.t - before.t > Math.max(LOST_MS, LOST_INTERVALS * (median(intervalsMs) ?? Infinity));
  return (silent || weakFixes >= LOST_WEAK_FIXES) && distanceM(before, fix) > LEAST_GAP_M;
}

/**
 * Decides where the user is, then applies the rule that a point needs 2 m of movement and an accuracy of 20 m.
 * A fix may give no point, or several that were held back.
 */
export function takeFix(state: FilterState, fix: Fix): FilterStep {
  if (!(fix.t > state.seenMs && fix.t < LAST_DATE_MS)) return { state, points: [] };
  if (!isUsable(fix)) return { state: { ...state, seenMs: fix.t, weakFixes: state.weakFixes + 1 }, points: [] };

  let step: FilterStep = { state, points: [] };
  let { intervalsMs } = state;
  const before = state.jumps.held.at(-1) ?? state.jumps.trusted;
  if (before) {
    intervalsMs = [...intervalsMs, fix.t - before.t].slice(-REMEMBERED_INTERVALS);
    if (signalWasLost(state, before, fix)) step = breakFilter(state, fix.t);
  }
  step.state = { ...step.state, seenMs: fix.t, intervalsMs, weakFixes: 0 };
  return withFixes(step, screenJump(step.state.jumps, storable(fix)));
}

export function takeFixes(state: FilterState, fixes: Fix[]): FilterStep {
  const points = fixes.flatMap((fix) => {
    const step = takeFix(state, fix);
    state = step.state;
    return step.points;
  });
  return { state, points };
}

/** The points of a whole recording: Start, these fixes, Finish. */
export function replay(fixes: Fix[]): Point[] {
  const { state, points } = takeFixes(startFilter(0), fixes);
  return points.concat(pauseFilter(state).points);
}
