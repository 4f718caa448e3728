import type { Fix, Point } from '@/types/measurement';
import { breakFilter, pauseFilter, startFilter, takeFixes, type FilterState } from '../recording/fixFilter';

export const MAX_POINTS = 100_000;

/** Fixes that arrive after this long a silence from a process that has died belong to some other journey. */
const LONGEST_DOWNTIME_MS = 2 * 60_000;
/** A clock that is set back by less than this costs only a fix or two. */
const CLOCK_STEP_MS = 2000;

/** Where a GPS recording stands. It is stored with every batch of fixes. */
export interface Walk {
  /** `interrupted` and `full` are pauses that the user did not ask for. */
  state: 'recording' | 'paused' | 'interrupted' | 'full';
  filter: FilterState;
  pointCount: number;
  /** The time spent recording, up to `heardAtMs`. */
  recordedMs: number;
  /** The phone's clock at the last Start, Resume or batch of fixes. */
  heardAtMs: number;
}

/** A walk after some event, and the points that the event added. */
export interface WalkStep {
  walk: Walk;
  points: Point[];
}

export const unchanged = (walk: Walk): WalkStep => ({ walk, points: [] });

/** `sinceMs` is the same moment as `nowMs`, on the clock that stamps the fixes. */
export const startWalk = (nowMs: number, sinceMs = nowMs): Walk => ({
  state: 'recording',
  filter: startFilter(sinceMs),
  pointCount: 0,
  recordedMs: 0,
  heardAtMs: nowMs,
});

export const recordedMs = (walk: Walk, nowMs: number): number =>
  walk.recordedMs + (walk.state === 'recording' ? Math.max(0, nowMs - walk.heardAtMs) : 0);

function advanced(walk: Walk, change: Pick<Walk, 'state' | 'filter'>, offered: Point[], nowMs: number): WalkStep {
  const points = offered.slice(0, MAX_POINTS - walk.pointCount);
  const pointCount = walk.pointCount + points.length;
  const state = pointCount >= MAX_POINTS ? 'full' : change.state;
  return { walk: { ...change, state, pointCount, recordedMs: recordedMs(walk, nowMs), heardAtMs: nowMs }, points };
}

export function withFixes(walk: Walk, fixes: Fix[], nowMs: number): WalkStep {
  if (walk.state !== 'recording' || fixes.length === 0) return unchanged(walk);
  const { state: filter, points } = takeFixes(walk.filter, fixes);
  if (nowMs > walk.heardAtMs - CLOCK_STEP_MS) return advanced(walk, { state: 'recording', filter }, points, nowMs);

  // The clock was set back. Many phones stamp fixes by it, and those would all pass for repeats until it caught up.
  const broken = breakFilter(filter, Math.min(filter.seenMs + 1, nowMs));
  return advanced(walk, { state: 'recording', filter: broken.state }, points.concat(broken.points), nowMs);
}

/** Ends on the last fix, which the filter may still have been holding. */
export function paused(walk: Walk, nowMs: number): WalkStep {
  const { state: filter, points } = pauseFilter(walk.filter);
  return advanced(walk, { state: 'paused', filter }, points, nowMs);
}

export function resumed(walk: Walk, nowMs: number, sinceMs = nowMs): WalkStep {
  if (walk.state === 'recording') return unchanged(walk);
  const { state: filter, points } = breakFilter(walk.filter, sinceMs);
  return advanced(walk, { state: 'recording', filter }, points, nowMs);
}

export const interrupted = (walk: Walk): Walk =>
  walk.state === 'recording' ? { ...walk, state: 'interrupted' } : walk;

/** A walk as a new process finds it: still recording only if the old one was heard from a moment ago. */
export const afterRestart = (walk: Walk, nowMs: number): Walk =>
  Math.abs(nowMs - walk.heardAtMs) > LONGEST_DOWNTIME_MS ? interrupted(walk) : walk;
