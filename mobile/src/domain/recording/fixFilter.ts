import { distanceM } from '@/domain/geodesy/geodesic';
import type { Fix, Point } from '@/types/measurement';

export const WORST_ACCURACY_M = 20;
export const MAX_POINTS = 100_000;
const LEAST_STEP_M = 2;

export interface FilterState {
  afterMs: number;
  last: Point | null;
  broken: boolean;
}

export interface FilterStep {
  state: FilterState;
  points: Point[];
}

export const startFilter = (sinceMs: number): FilterState => ({ afterMs: sinceMs - 1, last: null, broken: false });

export const isUsable = ({ accuracyM }: Fix): boolean => accuracyM !== null && accuracyM <= WORST_ACCURACY_M;

export function takeFix(state: FilterState, fix: Fix): FilterStep {
  if (!(fix.t > state.afterMs) || !isUsable(fix)) return { state, points: [] };
  if (state.last && !(distanceM(state.last, fix) >= LEAST_STEP_M))
    return { state: { ...state, afterMs: fix.t }, points: [] };
  const { lat, lon, elevM, accuracyM } = fix;
  const last = { lat, lon, elevM, accuracyM, t: new Date(fix.t).toISOString(), afterGap: state.broken };
  return { state: { afterMs: fix.t, last, broken: false }, points: [last] };
}

export const pauseFilter = (state: FilterState): FilterStep => ({ state, points: [] });

export const resumeFilter = (state: FilterState, sinceMs: number): FilterState => ({
  ...state,
  afterMs: sinceMs - 1,
  broken: state.last !== null,
});

export function replay(fixes: Fix[]): Point[] {
  let state = startFilter(0);
  return fixes.flatMap((fix) => {
    const step = takeFix(state, fix);
    state = step.state;
    return step.points;
  });
}
