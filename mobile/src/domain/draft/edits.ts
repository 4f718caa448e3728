// What each thing that the user does by hand makes of a sketch.
import type { LatLon } from '@/types/geometry';
import type { Point } from '@/types/measurement';
import type { RingRef } from '@/types/shape';
import { cutoutRemoves } from '../geodesy/cutouts';
import { samePlace } from '../geodesy/geodesic';
import { ringAt, sameRing, withRing } from '../geodesy/parts';
import { LEAST_POINTS } from '../recording/finishProblem';
import { endsOf, type Selection, type Vertex } from './selection';
import {
  FIRST_OUTLINE,
  isCutting,
  openRing,
  ringRefsOf,
  undone,
  vertexAt,
  withPoints,
  withStep,
  type Sketch,
  type Splice,
  type Step,
} from './sketch';

/** An inserted point goes before `index`. */
export interface DragEdit extends Vertex {
  type: 'move' | 'insert';
  place: LatLon;
}

export type Edit =
  | DragEdit
  | { type: 'add'; place: LatLon }
  /** A position from the receiver, with its accuracy and height. */
  | { type: 'addCorner'; point: Point }
  | ({ type: 'remove' } & Vertex)
  | { type: 'removeBetween'; selection: Selection }
  | { type: 'removeRing'; ring: RingRef }
  | { type: 'cutOut' | 'done' | 'clear' | 'undo' };

/** A point that is put on an edge that was not walked leaves that edge as one not walked. */
export const draggedPoint = ({ parts }: Sketch, { ring, index, place }: DragEdit): Point => ({
  ...vertexAt(place),
  afterGap: ringAt(parts, ring)[index]?.afterGap ?? false,
});

function withSplices(sketch: Sketch, all: Splice[], source: Step['source'] = 'hand', open = sketch.open): Sketch {
  const splices = all.filter(({ count, points }) => count > 0 || points.length > 0);
  return splices.length > 0 || !sameRing(open, sketch.open) ? withStep(sketch, { source, splices, open }) : sketch;
}

const emptying = ({ parts }: Sketch, ring: RingRef): Splice => ({
  ring,
  index: 0,
  count: ringAt(parts, ring).length,
  points: [],
});

/** A second press with the map unmoved would hide one point under another. */
function withAdded(sketch: Sketch, source: Step['source'], point: Point): Sketch {
  return samePlace(openRing(sketch).at(-1), point) ? sketch : withPoints(sketch, source, [point]);
}

/** Removes runs of points, the last run first. A closed cut-out goes whole once it is too short to enclose ground. */
function without(sketch: Sketch, ring: RingRef, runs: [from: number, to: number][]): Sketch {
  const points = ringAt(sketch.parts, ring);
  const left = runs.reduce((count, [from, to]) => count - (to - from), points.length);
  const isClosedCutout = ring.ring > 0 && !sameRing(ring, sketch.open);
  if (isClosedCutout && left < LEAST_POINTS.area) return withSplices(sketch, [emptying(sketch, ring)]);

  const splices = runs.map(([from, to]): Splice => {
    const next = points[to];
    const spansGap = from > 0 && next && points.slice(from, to).some(({ afterGap }) => afterGap);
    const marked = spansGap ? [{ ...next, afterGap: true }] : [];
    return { ring, index: from, count: to - from + marked.length, points: marked };
  });
  return withSplices(sketch, splices);
}

function nextCutout({ parts }: Sketch, part: number): RingRef {
  const free = [...parts[part]!.cutouts, []].findIndex(({ length }) => length === 0);
  return { part, ring: free + 1 };
}

/** In a shape of several parts, each part that the cut-out takes ground from gets a copy of it. */
function withCutoutClosed(sketch: Sketch): Sketch {
  const { parts, open } = sketch;
  const points = openRing(sketch);
  const candidates =
    parts.length > 1 ? parts.map((_, part) => (part === open.part ? open : nextCutout(sketch, part))) : [];
  const homes = candidates.filter((ring) => cutoutRemoves(withRing(parts, ring, points), ring) !== 'nothing');
  const copies = homes.filter((ring) => ring !== open).map((ring) => ({ ring, index: 0, count: 0, points }));
  const stays = homes.length === 0 || homes.includes(open);
  const outline = { part: (homes[0] ?? open).part, ring: 0 };
  return withSplices(sketch, stays ? copies : [emptying(sketch, open), ...copies], 'ring', outline);
}

/** Returns the same sketch if the edit changes nothing. */
export function edited(sketch: Sketch, edit: Edit): Sketch {
  switch (edit.type) {
    case 'add':
      return withAdded(sketch, 'hand', vertexAt(edit.place));
    case 'addCorner':
      return withAdded(sketch, 'corner', edit.point);
    case 'insert':
    case 'move': {
      const { ring, index } = edit;
      return withSplices(sketch, [
        { ring, index, count: edit.type === 'move' ? 1 : 0, points: [draggedPoint(sketch, edit)] },
      ]);
    }
    case 'remove':
      return without(sketch, edit.ring, [[edit.index, edit.index + 1]]);
    case 'removeBetween': {
      const { ring, outer } = edit.selection;
      const { from, to } = endsOf(edit.selection);
      if (!outer) return without(sketch, ring, [[from + 1, to]]);
      return without(sketch, ring, [
        [to + 1, ringAt(sketch.parts, ring).length],
        [0, from],
      ]);
    }
    case 'removeRing':
      return withSplices(sketch, [emptying(sketch, edit.ring)]);
    case 'cutOut':
      return isCutting(sketch) ? sketch : withSplices(sketch, [], 'ring', nextCutout(sketch, sketch.open.part));
    case 'done':
      return isCutting(sketch) ? withCutoutClosed(sketch) : sketch;
    case 'clear': {
      if (isCutting(sketch)) return withSplices(sketch, [emptying(sketch, sketch.open)]);
      const everyRing = ringRefsOf(sketch.parts).map((ring) => emptying(sketch, ring));
      return withSplices(sketch, everyRing, 'clear', FIRST_OUTLINE);
    }
    case 'undo':
      return undone(sketch);
  }
}
