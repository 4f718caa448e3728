import {
  crossingOf,
  isLeftOf,
  isOnBorder,
  pieceOf,
  piecesOf,
  stopsAlong,
  windingAt,
  type Crossing,
  type Piece,
  type Probe,
} from './crossings';
import { visitNearEdges } from './nearEdges';
import { lerp, type XY } from '@/domain/plane';

/** With more near pairs than this for each edge passed, searching by cells is quicker than trying them all. */
const PAIRS_PER_EDGE = 2;
const PAIRS_ALWAYS_TRIED = 1000;
const LEAF_PIECES = 10;
const DEEPEST_CELL = 80;
/** Where in a cell's list its sample is taken. Uneven steps do not fall on the same spot of every lap. */
const SAMPLED_AT = [0.618, 0.236, 0.854, 0.472, 0.09];
/** What choosing a cut costs, in the steps of `Found`. */
const CELL_IN_STEPS = 20;

interface Found {
  crossings: Crossing[];
  /** The work done, counted in pairs of edges tried. */
  steps: number;
}

/** Tries every pair of near edges, and counts the windings along the ring. `null` if the pairs are too many. */
function searchPairs(ring: XY[], outside: Probe): Found | null {
  const crossings: Crossing[] = [];
  let pairs = 0;
  const tooMany = visitNearEdges(ring, (i, j) => {
    const crossing = crossingOf(ring, pieceOf(ring, i), pieceOf(ring, j));
    if (crossing) crossings.push(crossing);
    return ++pairs > PAIRS_ALWAYS_TRIED + PAIRS_PER_EDGE * j;
  });
  if (tooMany) return null;

  let onRight: number | undefined;
  for (const { crossing, rise } of stopsAlong(ring, crossings)) {
    crossing.winding =
      onRight === undefined
        ? windingAt(ring, piecesOf(ring), outside, crossing, crossing.i, crossing.j)
        : onRight + rise - 1;
    onRight = crossing.winding + rise;
  }
  return { crossings: crossings.filter(isOnBorder), steps: pairs };
}

/** Whether too few pieces face the probe to bring its winding to zero anywhere in the cell. */
function isBuried(ring: XY[], pieces: Piece[], probe: Probe): boolean {
  let depth = Math.abs(probe.winding);
  for (let k = 0; k < pieces.length && depth > 0; k++) {
    if (isLeftOf(ring, pieces[k]!.edge, probe) === probe.winding > 0) depth--;
  }
  return depth > 0;
}

function split(pieces: Piece[], through: XY, { x, y }: XY): [Piece[], Piece[]] {
  const left: Piece[] = [];
  const right: Piece[] = [];
  for (let k = 0; k < pieces.length; k++) {
    const piece = pieces[k]!;
    const { edge, a, b } = piece;
    const sideA = x * (a.y - through.y) - y * (a.x - through.x);
    const sideB = x * (b.y - through.y) - y * (b.x - through.x);
    if (sideA > 0 === sideB > 0) (sideA > 0 ? left : right).push(piece);
    else {
      const cut = lerp(a, b, sideA / (sideA - sideB));
      (sideA > 0 ? left : right).push({ edge, a, b: cut });
      (sideB > 0 ? left : right).push({ edge, a: cut, b });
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

/** Halves the plane again and again. A cell that is enclosed throughout is dropped with all its crossings unseen. */
function searchCells(ring: XY[], outside: Probe): Found {
  const found: Found = { crossings: [], steps: 0 };

  function tryPairs(pieces: Piece[], probe: Probe): void {
    for (let p = 1; p < pieces.length; p++) {
      for (let q = 0; q < p; q++) {
        const crossing = crossingOf(ring, pieces[p]!, pieces[q]!);
        if (!crossing) continue;
        crossing.winding = windingAt(ring, pieces, probe, crossing, crossing.i, crossing.j);
        if (isOnBorder(crossing)) found.crossings.push(crossing);
      }
    }
  }

  function search(pieces: Piece[], known: Probe, depth: number): void {
    found.steps += CELL_IN_STEPS + pieces.length;
    if (pieces.length <= LEAF_PIECES || depth === DEEPEST_CELL) {
      if (!isBuried(ring, pieces, known)) tryPairs(pieces, known);
      return;
    }
    const { middle, heading } = bestCut(pieces);
    const probe = { x: middle.x, y: middle.y, winding: windingAt(ring, pieces, known, middle) };
    if (isBuried(ring, pieces, probe)) return;
    for (const half of split(pieces, middle, heading)) search(half, probe, depth + 1);
  }

  search(piecesOf(ring), outside, 0);
  return found;
}

/** The crossings on the border between enclosed and open ground. Lap upon lap has millions of others. */
export const borderCrossings = (ring: XY[], outside: Probe): Found =>
  searchPairs(ring, outside) ?? searchCells(ring, outside);
