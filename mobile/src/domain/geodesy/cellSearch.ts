import { lerp, type XY } from '@/domain/plane';
import { crossingOf, isOnBorder, type Crossing, type FillRule } from './crossings';
import { isLeftOf, type Edge } from './edges';
import { OFF_GRID } from './grid';

const LEAF_PIECES = 10;
const DEEPEST_CELL = 80;
/** Which pieces of a cell choose its cut, as shares of its list. Even steps could pick the same spot on every lap. */
const SAMPLED_AT = [0.618, 0.236, 0.854, 0.472, 0.09];

/** The part of an edge that lies in one cell. */
interface Piece {
  edge: Edge;
  a: XY;
  b: XY;
}

/** A point whose winding number is known. */
interface Probe extends XY {
  winding: number;
}

/**
 * The winding number at `to`, from the pieces that are crossed on the straight way there. If `to` is where two edges
 * cross, they are given, and the result is for the corner to the right of both.
 */
function windingAt(pieces: Piece[], from: Probe, to: XY, leftward?: Edge, rightward?: Edge): number {
  let { winding } = from;
  const x = to.x - from.x;
  const y = to.y - from.y;
  for (let k = 0; k < pieces.length; k++) {
    const { edge, a, b } = pieces[k]!;
    if (edge === leftward || edge === rightward) {
      if (isLeftOf(edge, from)) winding--;
      continue;
    }
    const startsLeft = x * (a.y - from.y) > y * (a.x - from.x);
    const endsLeft = x * (b.y - from.y) > y * (b.x - from.x);
    if (startsLeft !== endsLeft) winding += Number(isLeftOf(edge, to)) - Number(isLeftOf(edge, from));
  }
  return winding;
}

/**
 * Whether the whole cell is ground, so that no border runs through it. On a straight way out from the probe, a piece is
 * crossed at most once, and moves the winding number one step towards zero only if the probe lies on its inner side. With
 * fewer such pieces than the winding number, zero cannot be reached.
 */
function holdsNoBorder(pieces: Piece[], probe: Probe): boolean {
  const positive = probe.winding > 0;
  let depth = Math.abs(probe.winding);
  for (let k = 0; k < pieces.length && depth > 0; k++) {
    if (isLeftOf(pieces[k]!.edge, probe) === positive) depth--;
  }
  return depth > 0;
}

/** The pieces to the left and to the right of a line. Those that it crosses are cut in two. */
function split(pieces: Piece[], through: XY, { x, y }: XY): [Piece[], Piece[]] {
  const left: Piece[] = [];
  const right: Piece[] = [];
  for (let k = 0; k < pieces.length; k++) {
    const piece = pieces[k]!;
    const { edge, a, b } = piece;
    const crossA = x * (a.y - through.y) - y * (a.x - through.x);
    const crossB = x * (b.y - through.y) - y * (b.x - through.x);
    const sideA = crossA > 0 ? left : right;
    const sideB = crossB > 0 ? left : right;
    if (sideA === sideB) sideA.push(piece);
    else {
      const cut = lerp(a, b, crossA / (crossA - crossB));
      sideA.push({ edge, a, b: cut });
      sideB.push({ edge, a: cut, b });
    }
  }
  return [left, right];
}

/** A line through the middle of the pieces, along them or across them, whichever parts them better. */
function bestCut(pieces: Piece[]): { middle: XY; heading: XY } {
  const sample = SAMPLED_AT.map((share) => pieces[Math.floor(share * pieces.length)]!);
  const middle = { x: 0, y: 0 };
  for (const { a, b } of sample) {
    middle.x += (a.x + b.x) / (2 * sample.length);
    middle.y += (a.y + b.y) / (2 * sample.length);
  }
  const { a, b } = sample[0]!;
  const along = { x: b.x - a.x, y: b.y - a.y };
  const across = { x: along.y, y: -along.x };
  const costOf = (heading: XY) => split(sample, middle, heading).reduce((sum, half) => sum + half.length ** 2, 0);
  return { middle, heading: costOf(along) < costOf(across) ? along : across };
}

/** Finds the border's crossings by binary space partitioning. A cell that is all ground is not searched. */
export function searchCells(edges: Edge[], fills: FillRule): Crossing[] {
  const found: Crossing[] = [];

  function tryPairs(pieces: Piece[], probe: Probe): void {
    for (let i = 1; i < pieces.length; i++) {
      const p = pieces[i]!;
      for (let j = 0; j < i; j++) {
        const q = pieces[j]!;
        const crossing = crossingOf(p.edge, q.edge, p, q);
        if (!crossing) continue;
        crossing.winding = windingAt(pieces, probe, crossing, crossing.leftward, crossing.rightward);
        if (isOnBorder(crossing, fills)) found.push(crossing);
      }
    }
  }

  function search(pieces: Piece[], known: Probe, depth: number): void {
    if (pieces.length <= LEAF_PIECES || depth === DEEPEST_CELL) {
      if (!holdsNoBorder(pieces, known)) tryPairs(pieces, known);
      return;
    }
    const { middle, heading } = bestCut(pieces);
    const probe = { x: middle.x, y: middle.y, winding: windingAt(pieces, known, middle) };
    if (holdsNoBorder(pieces, probe)) return;
    for (const half of split(pieces, middle, heading)) search(half, probe, depth + 1);
  }

  const whole = edges.map((edge) => ({ edge, a: edge.a, b: edge.b }));
  search(whole, { ...OFF_GRID, winding: 0 }, 0);
  return found;
}
