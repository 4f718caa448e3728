import { distanceM } from '@/domain/geodesy/geodesic';
import type { GoodFix } from './goodFix';

const ACCELERATION_MS2 = 2;
/** No one measures faster than this. A track that does comes from a simulator, whose clock says nothing. */
const TOP_SPEED_MS = 60;
/** Without a known pace, two fixes vouch for each other up to this speed. */
const OPENING_SPEED_MS = 15;
const REMEMBERED_STEPS = 5;
/** A step this many times its neighbours is a jump, whatever the clock says. */
const OUT_OF_SCALE = 10;
/** Reflections can throw a position off for several seconds. A jump that lasts longer than this is believed. */
const MOST_HELD = 8;
/** So many held fixes at the end of a run are strays; more are a move. */
const MOST_STRAYS = 2;

interface Step {
  lengthM: number;
  seconds: number;
}

export interface JumpState {
  trusted: GoodFix | null;
  /** The latest steps in which the position changed. */
  steps: Step[];
  /** Fixes that wait for later ones to confirm or refute them. */
  held: GoodFix[];
}

interface Verdict {
  state: JumpState;
  fixes: GoodFix[];
}

export const NO_FIXES: JumpState = { trusted: null, steps: [], held: [] };

const stepOf = (from: GoodFix, to: GoodFix): Step => ({
  lengthM: distanceM(from, to),
  seconds: (to.t - from.t) / 1000,
});
const slackM = (a: GoodFix, b: GoodFix): number => 1.5 * (a.accuracyM + b.accuracyM);

function trust({ trusted, steps }: JumpState, fixes: GoodFix[]): Verdict {
  for (const fix of fixes) {
    const step = trusted && stepOf(trusted, fix);
    if (step?.lengthM) steps = [...steps, step].slice(-REMEMBERED_STEPS);
    trusted = fix;
  }
  return { state: { trusted, steps, held: [] }, fixes };
}

function paceOf(steps: Step[]) {
  const speedMs = Math.max(...steps.map(({ lengthM, seconds }) => lengthM / seconds));
  const strideM = Math.max(...steps.map(({ lengthM }) => lengthM));
  return { speedMs, strideM, known: steps.length === REMEMBERED_STEPS && speedMs <= TOP_SPEED_MS };
}

function agree(a: GoodFix, b: GoodFix): boolean {
  const { lengthM, seconds } = stepOf(a, b);
  return lengthM <= slackM(a, b) + OPENING_SPEED_MS * Math.abs(seconds);
}

/** Among a run's first few fixes, one that lies far from all the others while they lie together. */
const strayAmong = (fixes: GoodFix[]): GoodFix | undefined =>
  fixes.find((fix) => {
    const others = fixes.filter((other) => other !== fix);
    if (others.length < 2) return false;
    const spreadM = Math.max(...others.map((other) => distanceM(others[0]!, other)));
    return others.every((other) => !agree(fix, other) && distanceM(fix, other) > OUT_OF_SCALE * spreadM);
  });

function open(state: JumpState, fix: GoodFix): Verdict {
  // A cached position may be repeated under new times, so a repeat confirms nothing.
  const previous = state.held.at(-1);
  const held = [...(previous && distanceM(previous, fix) === 0 ? state.held.slice(0, -1) : state.held), fix];
  const settled = held.length === 2 ? agree(held[0]!, fix) : held.length === 3 ? !strayAmong(held) : held.length > 3;
  return settled ? settleJumps({ ...state, held }) : { state: { ...state, held }, fixes: [] };
}

/** Passes on the fixes that the user can have reached, in order, and holds back one that lies too far away. */
export function screenJump(state: JumpState, fix: GoodFix): Verdict {
  if (!state.trusted) return open(state, fix);
  const { lengthM, seconds } = stepOf(state.trusted, fix);
  const { speedMs, strideM, known } = paceOf(state.steps);
  const drivenM = seconds * Math.min(speedMs + (ACCELERATION_MS2 * seconds) / 2, TOP_SPEED_MS);
  const reachM = slackM(state.trusted, fix) + Math.max(drivenM, strideM * (known ? 1.5 : OUT_OF_SCALE));
  if (lengthM <= reachM) return trust(state, [fix]);

  const held = [...state.held, fix];
  return held.length > (known ? MOST_HELD : 1) ? trust(state, held) : { state: { ...state, held }, fixes: [] };
}

/** Decides on the held fixes when no more will come. */
export function settleJumps(state: JumpState): Verdict {
  if (state.trusted) return trust(state, state.held.length > MOST_STRAYS ? state.held : []);
  const stray = strayAmong(state.held);
  return trust(
    state,
    state.held.filter((fix) => fix !== stray),
  );
}
