import { cross, distance, lerp, type XY } from '@/domain/plane';
import { areAdjacent, type Edge } from './edges';

// The rings here are perturbed, so that two edges either cross cleanly or do not meet.

/** Which winding numbers count as ground. */
export type FillRule = (winding: number) => boolean;
export const NON_ZERO: FillRule = (winding) => winding !== 0;
export const POSITIVE: FillRule = (winding) => winding > 0;

/** Where the edge `leftward` passes from the right of the edge `rightward` to its left. */
export interface Crossing extends XY {
  leftward: Edge;
  rightward: Edge;
  /** The winding number of the corner to the right of both edges. The other corners have 1, 1 and 2 more. */
  winding: number;
}

/** A crossing as one of its two edges meets it. */
export interface Stop {
  crossing: Crossing;
  edge: Edge;
  /** How far along the edge the crossing lies, from 0 to 1. */
  share: number;
  /** Just past the crossing, the winding number to the right of the edge is the crossing's plus this. */
  rise: 0 | 1;
}

interface Segment {
  a: XY;
  b: XY;
}

/** Whether some of the four corners between the two edges are ground and some are not. */
export const isOnBorder = ({ winding }: Crossing, fills: FillRule): boolean =>
  fills(winding) !== fills(winding + 1) || fills(winding + 1) !== fills(winding + 2);

/** The crossing of two edges, if it lies on the given segment of each. Its winding number is still to be set. */
export function crossingOf(first: Edge, second: Edge, p: Segment = first, q: Segment = second): Crossing | null {
  if (areAdjacent(first, second)) return null;
  const before = cross(p.a, p.b, q.a);
  const after = cross(p.a, p.b, q.b);
  if (before * after >= 0 || cross(q.a, q.b, p.a) * cross(q.a, q.b, p.b) >= 0) return null;
  const { x, y } = lerp(q.a, q.b, before / (before - after));
  return after > 0
    ? { x, y, leftward: second, rightward: first, winding: 0 }
    : { x, y, leftward: first, rightward: second, winding: 0 };
}

/** For each ring, its stops in the order that it passes them. */
export function stopsAlong(ringCount: number, crossings: Crossing[]): Stop[][] {
  const rings = Array.from({ length: ringCount }, (): Stop[] => []);
  function addStop(crossing: Crossing, edge: Edge, rise: Stop['rise']): void {
    rings[edge.ring]!.push({ crossing, edge, rise, share: distance(edge.a, crossing) / distance(edge.a, edge.b) });
  }
  for (const crossing of crossings) {
    addStop(crossing, crossing.rightward, 0);
    addStop(crossing, crossing.leftward, 1);
  }
  return rings.map((stops) => stops.sort((a, b) => a.edge.index - b.edge.index || a.share - b.share));
}
