// How Start, Pause and each batch of fixes change a draft.
import type { Fix } from '@/types/measurement';
import { settleAll, startWindow, takeFixes, type WindowStep } from '../recording/fixWindow';
import { isRecording, type Draft, type Walk } from './draft';
import { openRing, pointCountOf, withoutClosingBends, withPoints } from './sketch';

export const MAX_POINTS = 100_000;

/** If the app died and was silent for this long, new fixes are not added: they belong to some other journey. */
const LONGEST_DOWNTIME_MS = 2 * 60_000;
/** A clock that is set back by less than this costs only a fix or two. */
const CLOCK_STEP_MS = 2000;

/** How many more points a walk may add. */
export const roomIn = ({ sketch }: Draft): number => Math.max(0, MAX_POINTS - pointCountOf(sketch));

export const recordedMs = (walk: Walk, nowMs: number): number =>
  walk.recordedMs + (walk.state === 'recording' ? Math.max(0, nowMs - walk.heardAtMs) : 0);

function advanced(
  draft: Draft,
  walk: Walk,
  { window, points, leftOut }: WindowStep,
  nowMs: number,
  state = walk.state,
): Draft {
  return {
    ...draft,
    sketch: withPoints(draft.sketch, 'walk', points.slice(0, roomIn(draft))),
    walk: { state, window, leftOut: walk.leftOut + leftOut, recordedMs: recordedMs(walk, nowMs), heardAtMs: nowMs },
  };
}

/** For Start and Resume. `sinceMs` is the same moment as `nowMs`, on the clock that stamps the fixes. */
export function started(draft: Draft, nowMs: number, sinceMs = nowMs): Draft {
  if (isRecording(draft) || roomIn(draft) === 0) return draft;
  const sketch = withoutClosingBends(draft.sketch);
  const window = startWindow(sinceMs, openRing(sketch).at(-1) ?? null);
  const walk: Walk = { leftOut: 0, recordedMs: 0, ...draft.walk, state: 'recording', window, heardAtMs: nowMs };
  return { ...draft, tool: 'gps', sketch, walk };
}

/** Settles every fix, so that the editor sees plain points. */
export function paused(draft: Draft, nowMs: number): Draft {
  const { walk } = draft;
  return walk?.state === 'recording' ? advanced(draft, walk, settleAll(walk.window), nowMs, 'paused') : draft;
}

/** Like a pause at the last batch of fixes. */
export function interrupted(draft: Draft): Draft {
  const { walk } = draft;
  return walk?.state === 'recording'
    ? advanced(draft, walk, settleAll(walk.window), walk.heardAtMs, 'interrupted')
    : draft;
}

/** Whether the unsettled fixes would use up the room. A fix gives one point at most, so this seldom needs working out. */
function fillsUp(draft: Draft): boolean {
  const { window } = draft.walk!;
  const room = roomIn(draft);
  return window.fixes.length >= room && settleAll(window).points.length >= room;
}

export function withFixes(draft: Draft, fixes: Fix[], nowMs: number): Draft {
  const { walk } = draft;
  if (walk?.state !== 'recording' || fixes.length === 0) return draft;
  const step = takeFixes(walk.window, fixes);
  const next = advanced(draft, walk, step, nowMs);
  if (fillsUp(next)) return paused(next, nowMs);
  if (nowMs > walk.heardAtMs - CLOCK_STEP_MS) return next;
  // The clock was set back. Many phones stamp fixes by it, and those would all pass for repeats until it caught up.
  return started(paused(next, nowMs), nowMs, Math.min(step.window.seenMs + 1, nowMs));
}

/** A draft as a new process finds it: still recording only if the old one was heard from a moment ago. */
export const afterRestart = (draft: Draft, nowMs: number): Draft =>
  draft.walk && Math.abs(nowMs - draft.walk.heardAtMs) > LONGEST_DOWNTIME_MS ? interrupted(draft) : draft;
