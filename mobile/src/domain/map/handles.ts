import type { LatLon } from '@/types/geometry';
import type { ScreenPoint, Viewport } from '@/types/map';
import type { MeasurementKind } from '@/types/measurement';
import type { Part, RingRef } from '@/types/shape';
import { isLaterCopy } from '../draft/sharedCutouts';
import { eachRing, sameRing } from '../geodesy/parts';
import { simplify } from '../geodesy/simplify';
import { distance, distanceToSegment, lerp } from '../plane';
import { edgesAmong, type RingEdge, type Grip } from './edges';
import type { Path } from './shapesOf';
import { SNAP_PX } from './snap';
import { clearancePx, extentPx, onScreen, type Strip } from './stripTree';
import { isInView, middleOf, radiusPx, toScreen } from './viewport';

/** The width of each kind of dot. */
export const DOT_PX = { vertex: 18, selected: 26, midpoint: 12 } as const;
export const THUMB_REACH_PX = 24;
/** A drag that starts this near a dot takes hold of it. Any farther off, it pans the map. */
export const GRIP_PX = 16;

/** With more points than this in view, handles keep well apart so that the line shows. Zooming in brings out the rest. */
const FEW_POINTS = 60;
const GAP_PX = { few: 16, many: 36 };
const MOST_HANDLES = 120;
/** A long ring is looked at about once in this many pixels, and one look in `LOOKS_PER_CORNER` counts as a corner. */
const LOOK_PX = 4;
const LOOKS_PER_CORNER = 24;
const MOST_LOOKS = 2000;
/** A midpoint keeps this far from every vertex, so that a drag meant for one never inserts another. */
const MIDPOINT_CLEARANCE_PX = 30;
/** A touch means a midpoint only if that is this many times nearer than any vertex. */
const MIDPOINT_HANDICAP = 2;

export interface EditedRing {
  ring: RingRef;
  points: Path;
  /** How many points the rings before it have. Vertices are numbered through the whole shape. */
  before: number;
}

/** The rings that count for this kind and have points. A cut-out that several parts share is given once. */
export function editedRings(kind: MeasurementKind, parts: Part[]): EditedRing[] {
  const rings: EditedRing[] = [];
  let before = 0;
  for (const { points, ...ring } of eachRing(parts)) {
    if (points.length === 0 || (kind === 'distance' && ring.ring > 0) || isLaterCopy(parts, ring)) continue;
    rings.push({ ring, points, before });
    before += points.length;
  }
  return rings;
}

/** Dragging a vertex moves point `index`; dragging a midpoint inserts a point there. */
export interface Handle extends Grip, ScreenPoint {
  dot: keyof typeof DOT_PX;
  /** The vertex's number, counted from 1, or that of the vertex before the midpoint. */
  number: number;
  /** How near a drag must start to take hold. */
  gripPx: number;
}

interface Options {
  closed: boolean;
  open: RingRef;
  selection: { ring: RingRef; indexes: number[] } | null;
}

/** The points that may get a handle, in order. They include both ends of every long edge in view. */
function lookedAt(view: Viewport, points: LatLon[]): number[] {
  if (points.length <= FEW_POINTS) return points.map((_, index) => index);
  const [middle, viewPx] = [middleOf(view), radiusPx(view)];
  const weightOf = (strip: Strip) => (clearancePx(strip, middle) > viewPx ? 0 : extentPx(strip) / LOOK_PX);
  return onScreen(view, points).thinned(weightOf, MOST_LOOKS);
}

/** Takes candidates in order, each unless it would crowd one already taken. */
function spacedOut(candidates: Handle[], gapPx: number): Handle[] {
  const taken: Handle[] = [];
  for (const candidate of candidates) {
    const fits = candidate.dot === 'selected' || taken.every((other) => distance(other, candidate) >= gapPx);
    if (fits) taken.push(candidate);
    if (taken.length > MOST_HANDLES) return spacedOut(candidates, 2 * gapPx);
  }
  return taken;
}

/** The sharpest turns in view near the points `looked` at, sharpest first. A wrong turn is taken out between two of them. */
function cornersOf(view: Viewport, points: Path, looked: number[]): number[] {
  const line = onScreen(view, points);
  const looks = looked
    .map((index, step) => ({ ...points[index]!, index, step }))
    .filter(({ index }) => isInView(view, line.at(index)));
  const kept = simplify(looks, Math.ceil(looks.length / LOOKS_PER_CORNER) + 2);
  const bendPx = (from: number, index: number, to: number) =>
    distanceToSegment(line.at(index), line.at(from), line.at(to));
  const corners = kept.slice(1, -1).map(({ index, step }, before) => {
    const [from, to] = [looked[step - 1]!, looked[step + 1]!];
    let tip = index;
    for (let other = from + 1; other < to; other++) if (bendPx(from, other, to) > bendPx(from, tip, to)) tip = other;
    return { tip, sharpnessPx: bendPx(kept[before]!.index, tip, kept[before + 2]!.index) };
  });
  return corners.sort((a, b) => b.sharpnessPx - a.sharpnessPx).map(({ tip }) => tip);
}

/** A ring's vertices in view, by their priority for a handle: its ends, then its corners, then the newest. */
function claimsOf(
  view: Viewport,
  { ring, points, before }: EditedRing,
  looked: number[],
  selected: number[],
): Handle[] {
  const line = onScreen(view, points);
  const claims = new Set([
    ...selected,
    points.length - 1,
    0,
    ...cornersOf(view, points, looked),
    ...[...looked].reverse(),
  ]);
  // Where points crowd, as on a walk, a drag must start on the dot or on a selected point. Otherwise nobody could pan
  // there.
  const isCrowded = (index: number) =>
    [index - 1, index + 1].some((other) => points[other] && distance(line.at(other), line.at(index)) < 2 * GRIP_PX);
  return [...claims]
    .filter((index) => isInView(view, line.at(index)))
    .map((index) => ({
      ...line.at(index),
      type: 'move',
      ring,
      index,
      dot: selected.includes(index) ? 'selected' : 'vertex',
      number: before + index + 1,
      gripPx: selected.includes(index) ? THUMB_REACH_PX : isCrowded(index) ? DOT_PX.vertex / 2 : GRIP_PX,
    }));
}

/**
 * The handles in view, midpoints first so that vertices lie over them, and the edges that may have room for a length.
 * Both are bounded however many points the shape has.
 */
export function layoutOf(view: Viewport, rings: EditedRing[], { closed, open, selection }: Options) {
  const claims: Handle[][] = [];
  const edges: RingEdge[] = [];
  const midpoints: Handle[] = [];
  for (const edited of rings) {
    const { ring, points, before } = edited;
    const indexes = lookedAt(view, points);
    const own = claimsOf(view, edited, indexes, selection && sameRing(selection.ring, ring) ? selection.indexes : []);
    // The open ring comes first, so that the point just placed always has its handle.
    claims.splice(sameRing(ring, open) ? 0 : claims.length, 0, own);
    for (const edge of edgesAmong(edited, indexes, closed)) {
      const [from, to] = [toScreen(view, edge.from), toScreen(view, edge.to)];
      if (distance(from, to) < 2 * MIDPOINT_CLEARANCE_PX) continue;
      edges.push(edge);
      const { index } = edge;
      midpoints.push({
        ...lerp(from, to, 0.5),
        type: 'insert',
        ring,
        index,
        dot: 'midpoint',
        number: before + index,
        gripPx: GRIP_PX,
      });
    }
  }
  const candidates = claims.flat();
  const vertices = spacedOut(candidates, candidates.length > FEW_POINTS ? GAP_PX.many : GAP_PX.few);
  const isClear = (at: ScreenPoint) =>
    isInView(view, at) && vertices.every((vertex) => distance(vertex, at) >= MIDPOINT_CLEARANCE_PX);
  const clear = spacedOut(midpoints.filter(isClear), GAP_PX.few);
  return { handles: [...clear, ...vertices.sort((a, b) => a.number - b.number)], edges };
}

/** The nearest of the handles that reach as far as `at`. */
function handleNearest(handles: Handle[], at: ScreenPoint, reachPx: (handle: Handle) => number): Handle | undefined {
  const farPx = (handle: Handle) => distance(handle, at) * (handle.type === 'insert' ? MIDPOINT_HANDICAP : 1);
  return handles.filter((handle) => distance(handle, at) <= reachPx(handle)).sort((a, b) => farPx(a) - farPx(b))[0];
}

/** Grips overlap, so the one on top need not be the nearest. A touch's place is rounded to a pixel. */
export const handleHeld = (handles: Handle[], at: ScreenPoint) =>
  handleNearest(handles, at, ({ gripPx }) => gripPx + 1);

/** While drawing, a tap means a handle only on its dot, so that corners can be placed close together. */
export const handleTapped = (handles: Handle[], at: ScreenPoint, mending: boolean) =>
  handleNearest(handles, at, ({ dot }) => (mending ? THUMB_REACH_PX : DOT_PX[dot] / 2));

/** Add point leaves its point under the crosshair, just where the next pan starts. That one takes no drag unless selected. */
export function withCrosshairFree(view: Viewport, handles: Handle[], latest?: LatLon): Handle[] {
  const at = latest && toScreen(view, latest);
  if (!at || distance(at, middleOf(view)) > SNAP_PX) return handles;
  return handles.map((handle) =>
    handle.dot === 'vertex' && distance(handle, at) < 1 ? { ...handle, gripPx: 0 } : handle,
  );
}
