import { distance, type XY } from '@/domain/plane';
import { DRIFT_PER_ACCURACY } from './pointSpacing';
import {
  isSilence,
  LEAST_GAP_M,
  LEAST_INTERVAL_S,
  median,
  orderStatistic,
  silentS,
  spanS,
  type HeldFix,
} from './heldFix';

/** How briskly a walker or a farm vehicle gains speed. */
const ACCELERATION_MS2 = 1;
/** No one measures faster than this. */
const TOP_SPEED_MS = 60;
/** The pace at a step is the median speed of this many steps on each side, which three spikes cannot sway. */
const PACE_STEPS = 6;
/** When a track is replayed faster than life its clock says nothing, so a step may be this many times the usual one. */
const REPLAY_STEPS = 10;
/** Longer steps are never the usual ones, even among three fixes. */
const LONGEST_STRIDE_M = 20_000;
/** The most that a jump costs if the track travels before and after it: 90 fixes later, any jump is believed. */
const MOST_PENALTY = 90;
/** Fixes on one spot add at most this much to a chain's score, since a stuck receiver repeats itself without end. */
const MOST_STUCK_WORTH = 30;

/** The fixes from `first` to `last`, with no impossible step and no silence among them. */
interface Piece {
  first: number;
  last: number;
  /** Whether it leaves the spot where it begins. */
  travels: boolean;
  /** The fix at which the chain came to that spot. */
  arrival: number;
  /** Of the best chain that ends with this piece: its count of fixes, minus the penalties for its jumps. */
  score: number;
  /** The piece before this one in that chain. */
  previous: Piece | null;
}

export interface Screening {
  /** The indexes of the fixes to believe. */
  believed: number[];
  /** Those of them that are reached by a jump: further from the believed fix before than the user can have gone. */
  jumps: number[];
  /** Whether later fixes could still change the verdict on fixes that are already here. */
  inDoubt: boolean;
}

/** Where the track is cut into pieces, and how far it jumps between any two of them. Step `i` leads to `fixes[i]`. */
function judgeSteps(fixes: HeldFix[], places: XY[], trusted: number, intervalS: number) {
  const lengthsM = places.map((place, i) => (i === 0 ? 0 : distance(places[i - 1]!, place)));
  const moves = lengthsM.filter((lengthM) => lengthM > 0 && lengthM < LONGEST_STRIDE_M);
  // The usual step: just above the median, so that of a field given by its corners it is a long side.
  const strideM = orderStatistic(moves, Math.min(moves.length / 2 + 1, moves.length - 1));
  const isReplay = intervalS < LEAST_INTERVAL_S || strideM > TOP_SPEED_MS * intervalS;
  const usualM = isReplay ? REPLAY_STEPS * strideM : strideM;

  /** The distance between two fixes, beyond what their error explains. */
  const movedM = (from: number, to: number) =>
    distance(places[from]!, places[to]!) - Math.min(fixes[from]!.accuracyM, fixes[to]!.accuracyM);

  /** How far step `i` can have gone, at the pace around it and speeding up for as long as the receiver was silent. */
  function reachM(i: number): number {
    const from = Math.max(1, i - PACE_STEPS);
    const speedsMs = fixes
      .slice(from, i + PACE_STEPS + 1)
      .map(({ elapsedS }, k) => lengthsM[from + k]! / elapsedS || 0);
    const gainMs = (ACCELERATION_MS2 * silentS(fixes[i]!)) / 2;
    return Math.max(usualM, fixes[i]!.elapsedS * Math.min(median(speedsMs) + gainMs, TOP_SPEED_MS));
  }

  const cuts: number[] = [];
  /** How far the user may have come by each fix, going by the clock alone. */
  const wayM = [0];
  for (let i = 1; i < fixes.length; i++) {
    const strides = intervalS > 0 ? Math.max(1, spanS(fixes, i) / intervalS) : 1;
    const isPause = isSilence(fixes[i]!.elapsedS, intervalS);
    wayM.push(wayM[i - 1]! + (isPause || strideM === 0 ? reachM(i) : strides * strideM));
    const stepM = movedM(i - 1, i);
    if (i >= trusted && (isPause || (stepM > usualM && stepM > reachM(i)))) cuts.push(i);
  }

  /** How much further apart two fixes are than the user can have gone. */
  function jumpM(from: number, to: number): number {
    const possibleM = to === from + 1 ? reachM(to) : wayM[to]! - wayM[from]!;
    return Math.max(0, movedM(from, to) - possibleM);
  }
  return { cuts, strideM, jumpM };
}

/**
 * Leaves out wild fixes, from a single spike to minutes spent far off. The track is cut at impossible steps and at
 * silences, and the best chain of its pieces is kept (a longest path, by dynamic programming). A chain gains one for each
 * fix, and loses one for each stride that it jumps. So a few fixes that need a jump out and a jump back are left out.
 * The first `trusted` fixes are believed already, and the chain has to start with them.
 */
export function screenFixes(fixes: HeldFix[], places: XY[], trusted: number, intervalS: number): Screening {
  const { cuts, strideM, jumpM } = judgeSteps(fixes, places, trusted, intervalS);
  const isAway = (spot: number, i: number) =>
    distance(places[spot]!, places[i]!) > DRIFT_PER_ACCURACY * fixes[i]!.accuracyM;

  const pieces: Piece[] = [];
  [0, ...cuts].forEach((first, k) => {
    const end = cuts[k] ?? fixes.length;
    const travels = first < trusted || fixes.slice(first, end).some((_, i) => isAway(first, first + i));
    const score = k > 0 && trusted > 0 ? -Infinity : 0;
    const piece: Piece = { first, last: end - 1, travels, arrival: first, score, previous: null };
    for (let j = k - 1; j >= 0; j--) {
      const previous = pieces[j]!;
      if (previous.score <= piece.score) continue;
      const mostPenalty = travels && previous.travels ? MOST_PENALTY : Infinity;
      const linked = previous.score - Math.min(Math.ceil(jumpM(previous.last, first) / strideM) || 0, mostPenalty);
      if (linked > piece.score) Object.assign(piece, { score: linked, previous });
    }
    if (piece.previous?.travels === false && !isAway(piece.previous.arrival, first)) {
      piece.arrival = piece.previous.arrival;
      // Two fixes or more show that the user was still there, so no chain may set out from earlier in the stay.
      if (!travels && end - first > 1 && piece.score === piece.previous.score) piece.previous.score = -Infinity;
    }
    piece.score += (travels ? end : Math.max(first, Math.min(end, piece.arrival + MOST_STUCK_WORTH))) - first;
    pieces.push(piece);
  });

  const believed: number[] = [];
  const jumps: number[] = [];
  const best = pieces.reduce((best, other) => (other.score >= best.score ? other : best));
  for (let piece: Piece | null = best; piece; piece = piece.previous) {
    for (let i = piece.last; i >= piece.first; i--) believed.push(i);
    if (piece.previous && jumpM(piece.previous.last, piece.first) > LEAST_GAP_M) jumps.push(piece.first);
  }
  believed.reverse();
  const mayStartWild =
    trusted === 0 && (fixes.length <= MOST_PENALTY || !believed.some((i) => isAway(believed[0]!, i)));
  return { believed, jumps, inDoubt: mayStartWild || jumps.length > 0 || best !== pieces.at(-1) };
}
