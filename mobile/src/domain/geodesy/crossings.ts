import { lerp, distance, cross, type XY } from '@/domain/plane';

// A ring here is closed, its last point being its first, and nudged, so that no three of its points are in a line.

/** Where edge `j` of a ring passes from the right of edge `i` to its left. */
export interface Crossing extends XY {
  i: number;
  j: number;
  /** How often the ring winds round the corner to the right of both edges. The others have 1, 1 and 2 more. */
  winding: number;
}

/** An edge of a ring, or a part of it. */
export interface Piece {
  edge: number;
  a: XY;
  b: XY;
}

/** A point off the ring, and how often the ring winds round it. */
export interface Probe extends XY {
  winding: number;
}

/** A crossing as one of its two edges meets it. */
export interface Stop {
  crossing: Crossing;
  edge: number;
  /** The edge's index plus the share of it that lies behind. */
  position: number;
  /** The winding to the right of the way ahead, less the crossing's: 0 on its edge `i`, and 1 on `j`. */
  rise: number;
}

export const pieceOf = (ring: XY[], edge: number): Piece => ({ edge, a: ring[edge]!, b: ring[edge + 1]! });

export const piecesOf = (ring: XY[]): Piece[] => ring.slice(1).map((_, edge) => pieceOf(ring, edge));

export const isLeftOf = (ring: XY[], edge: number, p: XY): boolean => cross(ring[edge]!, ring[edge + 1]!, p) > 0;

/** Whether one of its four corners is open ground. */
export const isOnBorder = ({ winding }: Crossing): boolean => winding <= 0 && winding >= -2;

/** The crossing of two pieces, with its winding still unknown. */
export function crossingOf(ring: XY[], p: Piece, q: Piece): Crossing | null {
  const apart = Math.abs(p.edge - q.edge);
  if (apart === 1 || apart === ring.length - 2) return null;
  const before = cross(p.a, p.b, q.a);
  const after = cross(p.a, p.b, q.b);
  if (before > 0 === after > 0 || cross(q.a, q.b, p.a) > 0 === cross(q.a, q.b, p.b) > 0) return null;
  const { x, y } = lerp(q.a, q.b, before / (before - after));
  return after > 0 ? { x, y, i: p.edge, j: q.edge, winding: 0 } : { x, y, i: q.edge, j: p.edge, winding: 0 };
}

/** The winding at `to`, from the pieces passed on the straight way there. A crossing brings its `i` and `j`. */
export function windingAt(ring: XY[], pieces: Piece[], from: Probe, to: XY, i = -1, j = -1): number {
  let { winding } = from;
  const x = to.x - from.x;
  const y = to.y - from.y;
  for (let k = 0; k < pieces.length; k++) {
    const { edge, a, b } = pieces[k]!;
    if (edge === i || edge === j) {
      if (isLeftOf(ring, edge, from)) winding--;
    } else if (x * (a.y - from.y) > y * (a.x - from.x) !== x * (b.y - from.y) > y * (b.x - from.x)) {
      winding += Number(isLeftOf(ring, edge, to)) - Number(isLeftOf(ring, edge, from));
    }
  }
  return winding;
}

/** Both stops of every crossing, in the order of the ring. */
export function stopsAlong(ring: XY[], crossings: Crossing[]): Stop[] {
  const stopAt = (crossing: Crossing, edge: number, rise: number): Stop => {
    const share = distance(ring[edge]!, crossing) / distance(ring[edge]!, ring[edge + 1]!);
    return { crossing, edge, position: edge + share, rise };
  };
  return crossings
    .flatMap((crossing) => [stopAt(crossing, crossing.i, 0), stopAt(crossing, crossing.j, 1)])
    .sort((a, b) => a.position - b.position);
}
