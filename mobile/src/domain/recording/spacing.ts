import { distanceM } from '@/domain/geodesy/geodesic';
import { distanceToSegment } from '@/domain/plane';
import { planeAt } from '@/domain/geodesy/stereographic';
import { simplify } from '@/domain/geodesy/simplify';
import type { Point } from '@/types/measurement';
import type { Estimate } from './smoothing';

const LEAST_STEP_M = 2;
/** A standing receiver drifts within this many times its accuracy. */
const DRIFT_PER_ACCURACY = 3;
const MOST_DRIFT_M = 20;
const ENDING_PER_ACCURACY = 1.5;
const MOST_LINGERING = 8;
/** Someone who has stood a while is probably still standing, so setting off takes more progress than going on. */
const SETTING_OFF_PROGRESS = 1.5;
/** When accuracy gets this much worse than usual, the position wanders about as fast as a person walks. */
const WEAKENED = 1.6;
const USUAL_ACCURACY_FIXES = 30;

export interface SpacingState {
  last: Point | null;
  /** The next point's edge bridges a pause or lost signal. */
  broken: boolean;
  /** Where the user has seemed to be since the last point, without plainly moving. */
  lingering: Point[];
  usualAccuracyM: number | null;
}

interface Spaced {
  state: SpacingState;
  points: Point[];
}

export const NO_POINTS: SpacingState = { last: null, broken: false, lingering: [], usualAccuracyM: null };

function accept(state: SpacingState, candidates: Point[]): Spaced {
  let { last, broken } = state;
  const points: Point[] = [];
  for (const candidate of candidates) {
    if (last && distanceM(last, candidate) < LEAST_STEP_M) continue;
    last = { ...candidate, afterGap: broken && last !== null };
    broken = false;
    points.push(last);
  }
  return { state: { ...state, last, broken, lingering: [] }, points };
}

/** The end of the way from `last` through `lingering`, after its corner if it turned one. */
function wayThrough(last: Point, lingering: Point[]): Point[] {
  const end = lingering.at(-1)!;
  if (lingering.length === 1) return lingering;
  const { project } = planeAt(last);
  const offsetsM = lingering.map((place) => distanceToSegment(project(place), project(last), project(end)));
  const widestM = Math.max(...offsetsM);
  return widestM > end.accuracyM! ? [lingering[offsetsM.indexOf(widestM)]!, end] : [end];
}

/** Adds a point for every 2 m moved. Doubtful movement counts once it has gone farther than a receiver drifts. */
export function space(before: SpacingState, { lat, lon, elevM, accuracyM, t, progress }: Estimate): Spaced {
  const point = { lat, lon, elevM, accuracyM, t: new Date(t).toISOString(), afterGap: false };
  const usualM = before.usualAccuracyM ?? accuracyM;
  const state = { ...before, usualAccuracyM: usualM + (accuracyM - usualM) / USUAL_ACCURACY_FIXES };
  const needed = state.lingering.length === MOST_LINGERING ? SETTING_OFF_PROGRESS : 1;
  const moving = progress > needed && accuracyM <= WEAKENED * usualM;
  if (!state.last || state.broken) return accept(state, [point]);
  if (moving) return accept(state, wayThrough(state.last, [...state.lingering.slice(-1), point]));

  const lingering = simplify([...state.lingering, point], MOST_LINGERING);
  const driftM = Math.max(LEAST_STEP_M, Math.min(DRIFT_PER_ACCURACY * accuracyM, MOST_DRIFT_M));
  if (distanceM(state.last, point) > driftM) return accept(state, wayThrough(state.last, lingering));
  return { state: { ...state, lingering }, points: [] };
}

/** Ends a run where the user is, unless drift could account for the way there from the last point. */
export function endSpacing(state: SpacingState): Spaced {
  const { last, lingering } = state;
  const end = lingering.at(-1);
  const left = last && end && distanceM(last, end) > ENDING_PER_ACCURACY * end.accuracyM!;
  return accept(state, left ? wayThrough(last, lingering) : []);
}
