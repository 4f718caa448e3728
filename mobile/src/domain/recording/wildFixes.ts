import { distanceM } from '@/domain/geodesy/geodesic';
import { isSilence, type HeldFix } from './heldFix';
import { median, orderStatistic } from './statistics';

const ACCELERATION_MS2 = 2;
/** No one measures faster than this. A track that does comes from a simulator, whose clock says nothing. */
const TOP_SPEED_MS = 60;
/** A step up to this many times the usual one is possible whatever the clock says. */
const IN_SCALE = 3;
const IN_SIMULATED_SCALE = 10;
const STRIDE_QUANTILE = 0.6;
const LONGEST_STRIDE_M = 20_000;
/** The pace at a step is the median speed of this many steps on each side. */
const PACE_STEPS = 3;
/** A track that travels on for this many fixes after a jump is believed, however long the jump. */
const MOST_CHARGE = 90;
/** A piece that stays on one spot counts as at most this many fixes: a stuck receiver gives any number. */
const MOST_STUCK_WORTH = 30;

/** `fixes[first]` to `fixes[last]`, with no impossible step and no silence among them. */
interface Piece {
  first: number;
  last: number;
  travels: boolean;
  /** The best chain that ends with this piece: its fixes less its charges, and the piece before. */
  score: number;
  previous: Piece | null;
}

export interface Screening {
  /** The indexes of the fixes to believe. */
  believed: number[];
  /** Those of them that are reached by an impossible step. */
  jumps: number[];
  /** Whether later fixes could still change the verdict on fixes that are already here. */
  inDoubt: boolean;
}

/** How far apart two fixes of one spot may lie. */
const slackM = (a: HeldFix, b: HeldFix): number => 1.5 * (a.accuracyM + b.accuracyM);

const travels = (fixes: HeldFix[]): boolean => fixes.some((fix) => distanceM(fixes[0]!, fix) > slackM(fixes[0]!, fix));

/** The usual step: a little over the median, and among a few, as from corner to corner, the longest. */
function strideOf(lengthsM: number[]): number {
  const moves = lengthsM.filter((lengthM) => lengthM > 0 && lengthM < LONGEST_STRIDE_M);
  return orderStatistic(moves, Math.min(STRIDE_QUANTILE * moves.length + 1, moves.length - 1));
}

/** The steps between fixes. Step `i` leads to `fixes[i]`. */
function stepsOf(fixes: HeldFix[], intervalS: number) {
  const lengthsM = fixes.map((fix, i) => (i === 0 ? 0 : distanceM(fixes[i - 1]!, fix)));
  const strideM = strideOf(lengthsM);
  const inScaleM = strideM * (strideM > TOP_SPEED_MS * intervalS ? IN_SIMULATED_SCALE : IN_SCALE);
  const beyondSlackM = (i: number) => lengthsM[i]! - slackM(fixes[i - 1]!, fixes[i]!);

  function reachM(i: number): number {
    const from = Math.max(1, i - PACE_STEPS);
    const speeds = fixes.slice(from, i + PACE_STEPS + 1).map(({ elapsedS }, k) => lengthsM[from + k]! / elapsedS || 0);
    const { elapsedS } = fixes[i]!;
    return elapsedS * Math.min(median(speeds) + (ACCELERATION_MS2 * elapsedS) / 2, TOP_SPEED_MS);
  }
  const tooFast = (i: number) => beyondSlackM(i) > 0 && beyondSlackM(i) > reachM(i);
  const impossible = (i: number) => beyondSlackM(i) > inScaleM && tooFast(i);
  return { lengthsM, strideM, reachM, tooFast, impossible };
}

/**
 * Cuts the track at impossible steps and at silences, and keeps the chain of pieces with the most fixes (the longest
 * path, by dynamic programming). A jump between two pieces is charged the fixes that walking it would have taken.
 * The first `trusted` fixes are believed already, and the chain has to start with them.
 */
export function screenFixes(fixes: HeldFix[], trusted: number, intervalS: number): Screening {
  const { lengthsM, strideM, reachM, tooFast, impossible } = stepsOf(fixes, intervalS);
  let inDoubt = trusted === 0 && (fixes.length <= MOST_CHARGE || !travels(fixes));
  const starts = [0];
  /** How far the user may have come by each fix, were none of the fixes on the way to be believed. */
  const wayM = [0];
  for (let i = 1; i < fixes.length; i++) {
    const silent = isSilence(fixes[i]!.elapsedS, intervalS);
    const strides = intervalS > 0 ? Math.max(1, (fixes[i]!.t - fixes[i - 1]!.t) / 1000 / intervalS) : 1;
    wayM.push(wayM[i - 1]! + (silent || strideM === 0 ? reachM(i) : strides * strideM));
    if (i < trusted) continue;
    const fast = tooFast(i);
    inDoubt ||= fast;
    if (silent || (fast && impossible(i))) starts.push(i);
  }

  /** How much of the way between two fixes the user cannot have covered unseen: while fixes were frozen or skipped. */
  function jumpM(from: number, to: number): number {
    const skips = to > from + 1;
    if (!skips && !impossible(to)) return 0;
    let frozenFrom = from;
    while (frozenFrom > 0 && lengthsM[frozenFrom] === 0) frozenFrom--;
    const unseenM = wayM[skips ? to : from]! - wayM[frozenFrom]!;
    return Math.max(0, distanceM(fixes[from]!, fixes[to]!) - unseenM - (skips ? slackM(fixes[from]!, fixes[to]!) : 0));
  }

  const pieces: Piece[] = [];
  starts.forEach((first, k) => {
    const end = starts[k + 1] ?? fixes.length;
    const moving = first < trusted || travels(fixes.slice(first, end));
    // A cached position may be repeated under new times, so a repeat confirms nothing.
    const count = 1 + lengthsM.slice(first + 1, end).filter(Boolean).length;
    const score = k > 0 && trusted > 0 ? -Infinity : 0;
    const piece: Piece = { first, last: end - 1, travels: moving, score, previous: null };
    for (let j = k - 1; j >= 0; j--) {
      const previous = pieces[j]!;
      if (previous.score <= piece.score) continue;
      const mostCharge = moving && previous.travels ? MOST_CHARGE : Infinity;
      const linked = previous.score - Math.min(jumpM(previous.last, first) / strideM || 0, mostCharge);
      if (linked > piece.score) Object.assign(piece, { score: linked, previous });
    }
    piece.score += moving ? count : Math.min(count, MOST_STUCK_WORTH);
    pieces.push(piece);
  });

  const believed: number[] = [];
  const jumps: number[] = [];
  let piece: Piece | null = pieces.reduce((best, other) => (other.score >= best.score ? other : best));
  for (; piece; piece = piece.previous) {
    for (let i = piece.last; i >= piece.first; i--) believed.push(i);
    const { first, previous } = piece;
    if (previous && (previous.last === first - 1 ? impossible(first) : jumpM(previous.last, first) > 0))
      jumps.push(first);
  }
  return { believed: believed.reverse(), jumps, inDoubt };
}
