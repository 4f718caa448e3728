import { distanceM } from '@/domain/geodesy/geodesic';
import { distanceToSegment, distance, cross, type XY } from '@/domain/plane';
import { planeAt } from '@/domain/geodesy/stereographic';
import type { GoodFix } from './goodFix';
import { median } from './median';

/** A fix is averaged with at most this many on each side, so it waits for at most this many more. */
const MOST_NEIGHBOURS = 5;
const NEIGHBOUR_MS = 15_000;
/** Jitter only adds length to steps of about its own size, so farther fixes are no neighbours. */
const REACH_PER_JITTER = 20;
const MOST_REACH_M = 15;
/** Fixes that bow out by more than this many times the jitter turn a corner, which averaging would cut. */
const CORNER_PER_JITTER = 3.3;
const JITTER_SAMPLES = 21;
const LEAST_JITTER_M = 0.01;
/** Over a window, drift alone seldom covers more than this speed does, plus this many times the jitter. */
const DRIFT_SPEED_MS = 0.2;
const DRIFT_PER_JITTER = 12;
/** A reported speed this high is real. Many phones report 0 on the move, so a lower one proves nothing. */
const MOVING_SPEED_MS = 0.8;

export interface SmoothingState {
  /** Fixes already passed on, followed by `waiting` fixes that are not. */
  window: GoodFix[];
  waiting: number;
  /** How much the track's sideways bend changed at each recent fix: 0 on a straight line and on an even curve. */
  wobblesM: number[];
  bendM: number | null;
}

export interface Estimate extends GoodFix {
  /** The movement around this fix, over the most that drift could account for. Under 1 is standing or creeping. */
  progress: number;
}

interface Smoothed {
  state: SmoothingState;
  estimates: Estimate[];
}

export const NO_SMOOTHING: SmoothingState = { window: [], waiting: 0, wobblesM: [], bendM: null };

function withFix({ window, waiting, wobblesM, bendM }: SmoothingState, fix: GoodFix): SmoothingState {
  const grown = { window: [...window, fix], waiting: waiting + 1, wobblesM, bendM };
  if (window.length < 2) return grown;
  const [a, b, c] = grown.window.slice(-3).map(planeAt(fix).project) as [XY, XY, XY];
  const chordM = distance(a, c);
  if (chordM === 0) return grown;
  const nextBendM = cross(a, b, c) / chordM;
  if (bendM === null) return { ...grown, bendM: nextBendM };
  return { ...grown, bendM: nextBendM, wobblesM: [...wobblesM, Math.abs(nextBendM - bendM)].slice(-JITTER_SAMPLES) };
}

/** The weighted mean of the fixes around `fix`, within its accuracy of it. At a corner, `fix` itself. */
function averaged(fix: GoodFix, around: GoodFix[], jitterM: number): GoodFix {
  if (around.length === 1) return fix;
  const plane = planeAt(fix);
  const places = around.map(plane.project);
  const weights = around.map(({ accuracyM }) => 1 / Math.max(accuracyM, LEAST_JITTER_M) ** 2);
  const total = weights.reduce((sum, weight) => sum + weight);
  const x = places.reduce((sum, place, i) => sum + weights[i]! * place.x, 0) / total;
  const y = places.reduce((sum, place, i) => sum + weights[i]! * place.y, 0) / total;
  if (distanceToSegment({ x, y }, places[0]!, places.at(-1)!) > CORNER_PER_JITTER * jitterM) return fix;
  const share = Math.min(1, fix.accuracyM / Math.hypot(x, y));
  return { ...fix, ...plane.unproject({ x: x * share, y: y * share }) };
}

function progressOver(fixes: GoodFix[], jitterM: number): number {
  if (median(fixes.map(({ speedMs }) => speedMs ?? 0))! >= MOVING_SPEED_MS) return Infinity;
  const [first, last] = [fixes[0]!, fixes.at(-1)!];
  const driftM = (DRIFT_SPEED_MS * (last.t - first.t)) / 1000 + DRIFT_PER_JITTER * jitterM;
  return first === last ? 0 : distanceM(first, last) / driftM;
}

/** Where the user was at `window[at]`, or `null` while later fixes could still change the answer. */
function estimate({ window, wobblesM }: SmoothingState, at: number, final: boolean): Estimate | null {
  const fix = window[at]!;
  const measuredM = Math.min(median(wobblesM) ?? 0, fix.accuracyM);
  const jitterM = measuredM < LEAST_JITTER_M ? 0 : measuredM;
  const reachM = Math.min(REACH_PER_JITTER * jitterM, MOST_REACH_M);
  const near = (other?: GoodFix) =>
    other !== undefined && Math.abs(other.t - fix.t) <= NEIGHBOUR_MS && distanceM(fix, other) < reachM;

  // Equal numbers on both sides, or the average would drag the track's ends inwards.
  let side = 0;
  while (side < MOST_NEIGHBOURS && near(window[at - side - 1])) {
    if (at + side + 1 === window.length && !final) return null;
    if (!near(window[at + side + 1])) break;
    side++;
  }
  return {
    ...averaged(fix, window.slice(at - side, at + side + 1), jitterM),
    progress: progressOver(window.slice(Math.max(0, at - MOST_NEIGHBOURS), at + side + 1), jitterM),
  };
}

function release(state: SmoothingState, final: boolean): Smoothed {
  const estimates: Estimate[] = [];
  let at = state.window.length - state.waiting;
  for (; at < state.window.length; at++) {
    const next = estimate(state, at, final);
    if (!next) break;
    estimates.push(next);
  }
  const window = state.window.slice(Math.max(0, at - MOST_NEIGHBOURS));
  return { state: { ...state, window, waiting: state.window.length - at }, estimates };
}

/** Damps jitter by as much as the fixes show of it, so a clean track passes unchanged and without delay. */
export const smooth = (state: SmoothingState, fix: GoodFix): Smoothed => release(withFix(state, fix), false);

/** Passes on the fixes that wait, ending on the last one itself. What is known of the jitter is kept. */
export const endSmoothing = (state: SmoothingState): Smoothed => ({
  state: { ...NO_SMOOTHING, wobblesM: state.wobblesM },
  estimates: release(state, true).estimates,
});
