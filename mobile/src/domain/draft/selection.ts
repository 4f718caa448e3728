import type { MeasurementKind, Point } from '@/types/measurement';
import type { Part, RingRef } from '@/types/shape';
import { ringAt, sameRing } from '../geodesy/parts';

export interface Vertex {
  ring: RingRef;
  index: number;
}

/** One point of a ring, or two with the stretch between them. */
export interface Selection {
  ring: RingRef;
  /** In the order in which they were tapped. */
  indexes: number[];
  /** The stretch runs the other way round: through an area's closing edge, or out to both ends of a line. */
  outer: boolean;
}

export const endsOf = ({ indexes }: Selection) => ({ from: Math.min(...indexes), to: Math.max(...indexes) });

/** How many points the stretch holds, leaving out the two selected. */
export function countBetween(parts: Part[], selection: Selection): number {
  const { from, to } = endsOf(selection);
  return selection.outer ? ringAt(parts, selection.ring).length - (to - from + 1) : to - from - 1;
}

/** The stretch as lines to highlight. One point has none. */
export function stretchOf(kind: MeasurementKind, parts: Part[], selection: Selection): Point[][] {
  const points = ringAt(parts, selection.ring);
  const { from, to } = endsOf(selection);
  if (from === to) return [];
  if (!selection.outer) return [points.slice(from, to + 1)];
  const [head, tail] = [points.slice(0, from + 1), points.slice(to)];
  return kind === 'area' ? [tail.concat(head)] : [head, tail].filter((line) => line.length > 1);
}

/** A tap on a selected point lets it go. A third point takes the place of the second. */
export function withTapped(
  kind: MeasurementKind,
  parts: Part[],
  before: Selection | null,
  { ring, index }: Vertex,
): Selection | null {
  const held = before && sameRing(before.ring, ring) ? before.indexes : [];
  const indexes = held.includes(index) ? held.filter((other) => other !== index) : [...held.slice(0, 1), index];
  if (indexes.length === 0) return null;
  const inner = { ring, indexes, outer: false };
  if (indexes.length === 1 || kind === 'distance') return inner;
  // Round an area, the likelier stretch is the one with fewer points, so long as it has some.
  const outer = { ...inner, outer: true };
  const outerCount = countBetween(parts, outer);
  return outerCount > 0 && outerCount < countBetween(parts, inner) ? outer : inner;
}
