// How each manual edit changes a sketch.
import type { LatLon } from '@/types/geometry';
import type { MeasurementKind, Point } from '@/types/measurement';
import type { Part, RingRef } from '@/types/shape';
import { oncePer } from '@/utils/once';
import { samePlace } from '../geodesy/geodesic';
import { ringAt, sameRing } from '../geodesy/parts';
import { LEAST_POINTS } from '../recording/finishProblem';
import { lastKept } from './closure';
import { waysBeside, type WayFinder } from './following';
import { insertionOf } from './mending';
import { countIn, runsBetween, type Run, type Selection, type Vertex } from './selection';
import { nextCutout, sharerOf } from './sharedCutouts';
import {
  drawnCount,
  FIRST_OUTLINE,
  isCutting,
  openRing,
  ringRefsOf,
  spliced,
  splicesBetween,
  undone,
  vertexAt,
  withStep,
  type Sketch,
  type Splice,
  type Step,
} from './sketch';

/** What is known of the map around a point that is being placed. */
interface Surroundings {
  /** A thumb's reach on the ground. */
  reachM?: number;
  /** Lets the point's edges follow a saved outline that runs close to them. */
  findWay?: WayFinder;
}

/** An inserted point goes before `index`. */
export interface DragEdit extends Vertex, Surroundings {
  type: 'move' | 'insert';
  place: LatLon;
}

export type Edit =
  | DragEdit
  | ({ type: 'add'; place: LatLon } & Surroundings)
  /** A position from the receiver, with its accuracy and height. */
  | { type: 'addCorner'; point: Point }
  | { type: 'addAll'; places: LatLon[] }
  /** Puts corners into the edge that leads to point `index`. */
  | ({ type: 'follow'; corners: LatLon[] } & Vertex)
  | ({ type: 'remove' | 'removeAfter' } & Vertex)
  | { type: 'removeBetween'; selection: Selection }
  | { type: 'removeRing'; ring: RingRef }
  /** Swaps the whole shape for another, as one step. */
  | { type: 'reshape'; parts: Part[] }
  | { type: 'cutOut' | 'done' | 'clear' | 'undo' };

/** An edge that was not walked stays marked as a gap when a point is inserted into it. */
const fitted = ({ parts }: Sketch, { ring, index }: Vertex, point: Point): Point => ({
  ...point,
  afterGap: ringAt(parts, ring)[index]?.afterGap ?? false,
});

export const draggedPoint = (sketch: Sketch, edit: DragEdit): Point => fitted(sketch, edit, vertexAt(edit.place));

function withSplices(sketch: Sketch, all: Splice[], source: Step['source'] = 'hand', open = sketch.open): Sketch {
  const splices = all.filter(({ count, points }) => count > 0 || points.length > 0);
  return splices.length > 0 || !sameRing(open, sketch.open) ? withStep(sketch, { source, splices, open }) : sketch;
}

/** Changes one ring. A closed cut-out's copies change with it. */
function withRingEdit(sketch: Sketch, splices: Splice[], source?: Step['source']): Sketch {
  const { parts, open } = sketch;
  const { ring } = splices[0]!;
  const share = sameRing(ring, open) ? null : sharerOf(sketch, ring);
  return withSplices(sketch, share ? splicesBetween(parts, share(splices.reduce(spliced, parts))) : splices, source);
}

const emptying = ({ parts }: Sketch, ring: RingRef): Splice => ({
  ring,
  index: 0,
  count: ringAt(parts, ring).length,
  points: [],
});

function appending(sketch: Sketch, points: Point[]): Splice {
  const index = drawnCount(sketch);
  return { ring: sketch.open, index, count: openRing(sketch).length - index, points };
}

function withCorners(sketch: Sketch, { ring, index, corners }: Vertex & { corners: LatLon[] }): Sketch {
  const closes = sameRing(ring, sketch.open) && index === openRing(sketch).length;
  const points = corners.map((corner) => fitted(sketch, { ring, index }, vertexAt(corner)));
  return withRingEdit(sketch, [{ ring, index, count: 0, points }], closes ? 'closing' : 'follow');
}

/** Places one point. Each of its edges that then follows a neighbour is a step of its own, which one Undo takes back. */
function withPlaced(sketch: Sketch, kind: MeasurementKind, splice: Splice, { findWay }: Surroundings): Sketch {
  const placed = withRingEdit(sketch, [splice]);
  const ways = findWay ? waysBeside(placed, kind, splice, findWay).filter(({ isClose }) => isClose) : [];
  let shift = 0;
  return ways.reduce((before, way) => {
    const index = way.index + shift;
    shift += way.corners.length;
    return withCorners(before, { ...way, index });
  }, placed);
}

/** Where a new point goes, or `null` if it would hide the point next to it, as after a second press with the map unmoved. */
function adding(sketch: Sketch, point: Point, insertion: Vertex | null): Splice | null {
  const splice = insertion
    ? { ...insertion, count: 0, points: [fitted(sketch, insertion, point)] }
    : appending(sketch, [point]);
  const points = ringAt(sketch.parts, splice.ring);
  const beside = [points[splice.index - 1], insertion ? points[splice.index % points.length] : undefined];
  return beside.some((other) => samePlace(other, point)) ? null : splice;
}

/**
 * Removes runs of points, the last run first. The edge that is left counts as not walked if one of those that it
 * replaces did, or if it `cutsAcross` a walk. A closed cut-out goes whole once it is too short to enclose ground.
 */
function without(sketch: Sketch, ring: RingRef, runs: Run[], cutsAcross = false): Sketch {
  const points = ringAt(sketch.parts, ring);
  const isClosedCutout = ring.ring > 0 && !sameRing(ring, sketch.open);
  if (isClosedCutout && points.length - countIn(runs) < LEAST_POINTS.area)
    return withRingEdit(sketch, [emptying(sketch, ring)]);

  const splices = runs.map(([from, to]): Splice => {
    const next = points[to];
    const leavesGap = points.slice(from, to).some(({ afterGap, t }) => afterGap || (cutsAcross && t !== null));
    const marked = from > 0 && next && leavesGap ? [{ ...next, afterGap: true }] : [];
    return { ring, index: from, count: to - from + marked.length, points: marked };
  });
  return withRingEdit(sketch, splices);
}

/** The parts as they will be once the open cut-out is closed. */
export const partsWhenDone = oncePer(
  (sketch: Sketch): Part[] => sharerOf(sketch, sketch.open)?.(sketch.parts) ?? sketch.parts,
);

/** Returns the same sketch if the edit changes nothing. While `mending`, a new point goes where it fits best. */
export function edited(sketch: Sketch, edit: Edit, kind: MeasurementKind = 'area', mending = false): Sketch {
  const { parts, open } = sketch;
  const insertion = (place: LatLon, reachM = 0) => (mending ? insertionOf(sketch, kind, place, reachM) : null);
  switch (edit.type) {
    case 'add': {
      const splice = adding(sketch, vertexAt(edit.place), insertion(edit.place, edit.reachM));
      return splice ? withPlaced(sketch, kind, splice, edit) : sketch;
    }
    case 'addCorner': {
      const splice = adding(sketch, edit.point, insertion(edit.point, edit.point.accuracyM ?? 0));
      return splice ? withRingEdit(sketch, [splice], 'corner') : sketch;
    }
    case 'addAll':
      return withSplices(sketch, [appending(sketch, edit.places.map(vertexAt))]);
    case 'insert':
    case 'move': {
      const { ring, index } = edit;
      const count = edit.type === 'move' ? 1 : 0;
      return withPlaced(sketch, kind, { ring, index, count, points: [draggedPoint(sketch, edit)] }, edit);
    }
    case 'follow':
      return withCorners(sketch, edit);
    case 'remove':
      return without(sketch, edit.ring, [[edit.index, edit.index + 1]]);
    case 'removeAfter': {
      const points = ringAt(parts, edit.ring);
      const last = kind === 'area' ? lastKept(points, edit.index) : edit.index;
      return without(sketch, edit.ring, [[last + 1, points.length]]);
    }
    case 'removeBetween':
      return without(sketch, edit.selection.ring, runsBetween(parts, edit.selection), true);
    case 'removeRing':
      return withRingEdit(sketch, [emptying(sketch, edit.ring)]);
    case 'reshape':
      return withSplices(sketch, splicesBetween(parts, edit.parts), 'hand', FIRST_OUTLINE);
    case 'cutOut':
      return isCutting(sketch) ? sketch : withSplices(sketch, [], 'ring', nextCutout(parts, open.part));
    case 'done':
      return withSplices(sketch, splicesBetween(parts, partsWhenDone(sketch)), 'ring', { part: open.part, ring: 0 });
    case 'clear': {
      if (isCutting(sketch)) return withSplices(sketch, [emptying(sketch, open)]);
      const everyRing = ringRefsOf(parts).map((ring) => emptying(sketch, ring));
      return withSplices(sketch, everyRing, 'clear', FIRST_OUTLINE);
    }
    case 'undo':
      return undone(sketch);
  }
}
