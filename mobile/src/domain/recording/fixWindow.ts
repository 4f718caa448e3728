import { z } from 'zod';
import type { LatLon } from '@/types/geometry';
import type { Fix, Point } from '@/types/measurement';
import { distanceM, samePlace } from '../geodesy/geodesic';
import { isUsable } from './goodFix';
import { heldFixSchema, LEAST_INTERVAL_S, SILENCE_S, type HeldFix } from './heldFix';
import { LEAST_STEP_M } from './pointSpacing';
import { trackPoints } from './trackPoints';

/** A fix settles once this many have followed it, */
const HINDSIGHT = 20;
/** or this many while it is in doubt which fixes are wild: five minutes' worth, on a phone. */
const LONGEST_HINDSIGHT = 300;
/** Fixes settle at fixed counts, this far apart, so how they were batched never changes the result. */
const BLOCK = 10;
/** This many settled fixes are kept, as context for judging the newer ones. */
const CONTEXT = 40;
const LAST_DATE_MS = Date.UTC(9999, 0);

/** The latest raw fixes of a walk, whose points can still change. Plain JSON, stored with every batch. */
export const fixWindowSchema = z.object({
  /** The moment of Start or Resume. Older fixes are ignored. */
  sinceMs: z.number(),
  /** The time of the latest fix, usable or not. */
  seenMs: z.number(),
  /** Weak fixes since the last usable one. */
  missed: z.number(),
  fixes: z.array(heldFixSchema),
  /** How many of `fixes`, from the first, have given their points. */
  settled: z.number(),
  /** The last settled point. It has a time if it came from these fixes. */
  last: z.object({ lat: z.number(), lon: z.number(), t: z.number().optional() }).nullable(),
});

export type FixWindow = z.infer<typeof fixWindowSchema>;

export interface WindowStep {
  window: FixWindow;
  /** Newly settled: they follow the earlier ones, and never change. */
  points: Point[];
  /** How many fixes were newly left out as impossible. */
  leftOut: number;
}

const unchanged = (window: FixWindow): WindowStep => ({ window, points: [], leftOut: 0 });

/** For Start and Resume. `after` is the line's last point so far; the edge from it to the next is a bridge. */
export const startWindow = (sinceMs: number, after: LatLon | null): FixWindow => ({
  sinceMs,
  seenMs: sinceMs - 1,
  missed: 0,
  fixes: [],
  settled: 0,
  last: after && { lat: after.lat, lon: after.lon },
});

/** Receivers repeat a position while they have no new one, and some report many times a second. Both are ignored. */
const repeats = (held: Fix, fix: Fix): boolean =>
  samePlace(held, fix) || (fix.t - held.t < 1000 * LEAST_INTERVAL_S && distanceM(held, fix) < LEAST_STEP_M);

/** Ignores a fix that is delivered again or late, or that repeats the one before it. A weak one is only counted. */
function withFix(window: FixWindow, fix: Fix): FixWindow {
  const { t, lat, lon } = fix;
  if (!(Number.isFinite(t) && t >= window.sinceMs && t < LAST_DATE_MS)) return window;
  const isNew = t > window.seenMs;
  if (!isUsable(fix)) return isNew ? { ...window, seenMs: t, missed: window.missed + 1 } : window;
  let { fixes, missed } = window;
  const beforeMs = fixes.findLast((held) => held.t <= t)?.t ?? t;
  if (fixes.some((held) => held.t === beforeMs && repeats(held, fix))) {
    // A repeat of the last position does not end a silence, since the receiver may still have no signal.
    return isNew && t - window.seenMs <= 1000 * SILENCE_S ? { ...window, seenMs: t } : window;
  }

  const newest = fixes.at(-1);
  if (newest && t < newest.t) {
    // Of two fixes in the wrong order the earlier stays, so that one dated in the future cannot shut out the rest.
    fixes = fixes.slice(0, -1);
    missed += newest.missed;
    if (fixes.length < window.settled || t <= (fixes.at(-1)?.t ?? -Infinity)) return window;
  }
  const elevM = Number.isFinite(fix.elevM) ? fix.elevM : null;
  const held: HeldFix = { t, lat, lon, accuracyM: fix.accuracyM, elevM, elapsedS: (t - beforeMs) / 1000, missed };
  if (isNew && missed === 0 && window.seenMs > beforeMs) held.frozenS = (window.seenMs - beforeMs) / 1000;
  return { ...window, seenMs: t, missed: 0, fixes: fixes.concat(held) };
}

function settleOldest(window: FixWindow): WindowStep {
  const { fixes, settled, last } = window;
  const waiting = fixes.length - settled;
  if (waiting <= HINDSIGHT || waiting % BLOCK !== 0) return unchanged(window);
  const track = trackPoints(fixes, settled, last);
  if (track.inDoubt && waiting <= LONGEST_HINDSIGHT) return unchanged(window);
  if (track.inDoubt && settled === 0) {
    // The receiver may be stuck on a wrong spot for any time, so room is made by dropping fixes from within a stand.
    const stand = track.sources.find((source, i) => (track.sources[i + 1] ?? fixes.length) - source > CONTEXT);
    if (stand !== undefined)
      return unchanged({ ...window, fixes: fixes.filter((_, i) => i <= stand + BLOCK || i > stand + 2 * BLOCK) });
  }

  const due = fixes.length - (track.inDoubt ? LONGEST_HINDSIGHT : HINDSIGHT);
  const believed = track.believed.filter((i) => i < due);
  // Wild fixes stay until the good one after them settles, since their times show how far the user can have gone.
  const end = track.inDoubt ? due : (believed.at(-1) ?? -1) + 1;
  const points = track.points.filter((_, i) => track.sources[i]! < end);
  const newest = points.at(-1);
  const context = believed.slice(-CONTEXT).map((i) => fixes[i]!);
  return {
    window: {
      ...window,
      fixes: context.concat(fixes.slice(end)),
      settled: context.length,
      last: newest ? { lat: newest.lat, lon: newest.lon, t: Date.parse(newest.t!) } : last,
    },
    points,
    leftOut: end - believed.length,
  };
}

export function takeFixes(before: FixWindow, fixes: Fix[]): WindowStep {
  const total = unchanged(before);
  for (const fix of fixes) {
    const window = withFix(total.window, fix);
    const step = window.fixes === total.window.fixes ? unchanged(window) : settleOldest(window);
    total.window = step.window;
    total.points.push(...step.points);
    total.leftOut += step.leftOut;
  }
  return total;
}

/** Decides on every fix, as no more will come: for Pause, for Finish, and for a walk that was cut off. */
export function settleAll({ fixes, settled, last, seenMs }: FixWindow): WindowStep {
  const { points, believed } = trackPoints(fixes, settled, last);
  return { window: startWindow(seenMs + 1, points.at(-1) ?? last), points, leftOut: fixes.length - believed.length };
}

/** The live end of the line: the points that would follow the settled ones if the walk ended now. */
export const unsettledPoints = (window: FixWindow): Point[] => settleAll(window).points;

/** The points of a whole recording: Start, these fixes, Finish. */
export function replay(fixes: Fix[]): Point[] {
  const { window, points } = takeFixes(startWindow(0, null), fixes);
  return points.concat(unsettledPoints(window));
}
