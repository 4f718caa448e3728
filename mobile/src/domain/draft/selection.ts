import type { MeasurementKind, Point } from '@/types/measurement';
import type { Part, RingRef } from '@/types/shape';
import { sumOf } from '@/utils/sumOf';
import { ringAt, sameRing } from '../geodesy/parts';
import { closureOf } from './closure';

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
  /** The later point is the loose end of a walk that went on past its start, and goes with the inner stretch. */
  looseEnd?: boolean;
}

/** From an index up to, but not including, another. */
export type Run = [from: number, to: number];

const endsOf = ({ indexes }: Selection) => ({ from: Math.min(...indexes), to: Math.max(...indexes) });

/** The points that Remove between takes out, as runs of indexes, the last run first. */
export function runsBetween(parts: Part[], selection: Selection): Run[] {
  const { from, to } = endsOf(selection);
  if (!selection.outer) return [[from + 1, selection.looseEnd ? to + 1 : to]];
  return [
    [to + 1, ringAt(parts, selection.ring).length],
    [0, from],
  ];
}

export const countIn = (runs: Run[]): number => sumOf(runs, ([from, to]) => to - from);

export const countBetween = (parts: Part[], selection: Selection): number => countIn(runsBetween(parts, selection));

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

  const points = ringAt(parts, ring);
  const closure = closureOf(points);
  if (closure !== null) {
    // Of a walk that closed and went on, the stretch to offer is the one that holds less of the loop.
    const { from, to } = endsOf(inner);
    return { ...inner, outer: Math.min(to, closure) - from > closure / 2, looseEnd: to === points.length - 1 };
  }
  // Otherwise it is the one with fewer points, so long as it has some.
  const outer = { ...inner, outer: true };
  const outerCount = countBetween(parts, outer);
  return outerCount > 0 && outerCount < countBetween(parts, inner) ? outer : inner;
}
