import type { LatLon } from '@/types/geometry';
import type { ScreenPoint, Size, Viewport } from '@/types/map';
import type { RingRef } from '@/types/shape';
import { distanceM } from '../geodesy/geodesic';
import { sameRing } from '../geodesy/parts';
import { distance, lerp } from '../plane';
import { runsClockwise } from './keyhole';
import { framesOverlap, type Frame } from './labels';
import { middleOf, toScreen } from './viewport';

/** The room that one length takes. */
export const LENGTH_LABEL: Size = { width: 60, height: 18 };
const SHORTEST_LABELLED_PX = 60;
/** Between an edge and its label, which leaves the midpoint's dot clear. */
const LABEL_GAP_PX = 8;
/** From the crosshair's middle to that of its length. */
const LEAD_LABEL_PX = 30;
const COVERED_PX = { right: 56, bottom: 32 };

/** The edge that leads to point `index` of a ring. An area's closing edge leads to the point after the last. */
export interface RingEdge {
  ring: RingRef;
  index: number;
  from: LatLon;
  to: LatLon;
  /** Whether the ring's inside lies on the right. */
  clockwise: boolean;
}

/** The vertex or the midpoint that a finger holds. */
export interface Grip {
  type: 'move' | 'insert';
  ring: RingRef;
  index: number;
}

export type Drag = Grip & { place: LatLon };

export const sameGrip = (a: Grip, b: Grip): boolean =>
  a.type === b.type && a.index === b.index && sameRing(a.ring, b.ring);

/** The ring's edges that have both their ends among `indexes`, which run in order from its first point to its last. */
export function edgesAmong(
  { ring, points }: { ring: RingRef; points: LatLon[] },
  indexes: number[],
  closed: boolean,
): RingEdge[] {
  const clockwise = runsClockwise(indexes.map((index) => points[index]!));
  return (closed && points.length >= 3 ? [...indexes, points.length] : indexes)
    .filter((index, step) => indexes[step - 1] === index - 1)
    .map((index) => ({ ring, index, from: points[index - 1]!, to: points[index % points.length]!, clockwise }));
}

/** Whether a drag takes the place of the edge that leads to point `index` of its ring of `count` points. */
export const replaces = (grip: Grip, index: number, count: number): boolean =>
  grip.type === 'insert' ? index === grip.index : index % count === grip.index || index - 1 === grip.index;

/** The one or two edges of a dragged point, as one line. */
export function rubberBand({ type, index, place }: Drag, points: LatLon[], closed: boolean): LatLon[] {
  const neighbour = (at: number) => (closed && points.length >= 3 ? points.at(at % points.length) : points[at]) ?? [];
  return [neighbour(index - 1), place, neighbour(type === 'move' ? index + 1 : index)].flat();
}

/** The part of a segment that is in view, by Liang–Barsky clipping. */
function clipped({ width, height }: Size, from: ScreenPoint, to: ScreenPoint): [ScreenPoint, ScreenPoint] | null {
  let [enters, leaves] = [0, 1];
  for (const [axis, size] of [
    ['x', width],
    ['y', height],
  ] as const) {
    const run = to[axis] - from[axis] || Number.MIN_VALUE;
    const sides = [-from[axis] / run, (size - from[axis]) / run];
    enters = Math.max(enters, Math.min(...sides));
    leaves = Math.min(leaves, Math.max(...sides));
  }
  return enters < leaves ? [lerp(from, to, enters), lerp(from, to, leaves)] : null;
}

export interface LengthLabel extends ScreenPoint {
  lengthM: number;
}

type EdgeLabel = LengthLabel & { edge: RingEdge };

const frameOf = ({ x, y }: ScreenPoint): Frame => ({ x, y, ...LENGTH_LABEL });

/** Whether a label is whole in the part of the view that the buttons and the scale bar leave free. */
function showsWhole(view: Size, { x, y, width, height }: Frame): boolean {
  const fitsAcross = x >= width / 2 && x + width / 2 <= view.width - COVERED_PX.right;
  return fitsAcross && y >= height / 2 && y + height / 2 <= view.height - COVERED_PX.bottom;
}

/** Beside what shows of an edge: outside its ring and at its middle, as far as there is room. */
function lengthLabelOf(
  view: Viewport,
  edge: Pick<RingEdge, 'from' | 'to' | 'clockwise'>,
  taken: Frame[],
): LengthLabel | null {
  const ends = clipped(view, toScreen(view, edge.from), toScreen(view, edge.to));
  const lengthPx = ends ? distance(...ends) : 0;
  if (!ends || lengthPx < SHORTEST_LABELLED_PX) return null;

  const [from, to] = ends;
  const left = { x: (to.y - from.y) / lengthPx, y: (from.x - to.x) / lengthPx };
  const [halfWidth, halfHeight] = [LENGTH_LABEL.width / 2, LENGTH_LABEL.height / 2];
  const outPx =
    (Math.abs(left.x) * halfWidth + Math.abs(left.y) * halfHeight + LABEL_GAP_PX) * (edge.clockwise ? 1 : -1);
  const isFree = (frame: Frame) => showsWhole(view, frame) && !taken.some((other) => framesOverlap(other, frame));
  const at = [0.5, 0.25, 0.75]
    .map((share) => lerp(from, to, share))
    .flatMap(({ x, y }) => [outPx, -outPx].map((px) => ({ x: x + left.x * px, y: y + left.y * px })))
    .find((place) => isFree(frameOf(place)));
  return at ? { ...at, lengthM: distanceM(edge.from, edge.to) } : null;
}

/** A label for each edge that has room for one, with none over another, one of `dots` or the crosshair's own. */
export function lengthLabelsOf(view: Viewport, edges: RingEdge[], dots: ScreenPoint[]): EdgeLabel[] {
  const labels: EdgeLabel[] = [];
  const taken = dots.map(({ x, y }): Frame => ({ x, y, width: LABEL_GAP_PX, height: LABEL_GAP_PX }));
  taken.push({ ...frameOf(middleOf(view)), height: 2 * LEAD_LABEL_PX + LENGTH_LABEL.height });
  for (const edge of edges) {
    const label = lengthLabelOf(view, edge, taken);
    if (!label) continue;
    labels.push({ ...label, edge });
    taken.push(frameOf(label));
  }
  return labels;
}

/** The labels while a point of the ring `points` is dragged. Its own edges come before those that they would cover. */
export function lengthLabelsDuring(
  view: Viewport,
  atRest: EdgeLabel[],
  drag: Drag,
  points: LatLon[],
  closed: boolean,
): LengthLabel[] {
  const own = atRest.filter(({ edge }) => sameRing(edge.ring, drag.ring));
  const replaced = own.filter(({ edge }) => replaces(drag, edge.index, points.length));
  const clockwise = own[0]?.edge.clockwise ?? false;
  const band = rubberBand(drag, points, closed);
  const moving = band
    .slice(1)
    .flatMap((to, index) => lengthLabelOf(view, { from: band[index]!, to, clockwise }, []) ?? []);
  const stays = (label: EdgeLabel) =>
    !replaced.includes(label) && !moving.some((other) => framesOverlap(frameOf(other), frameOf(label)));
  return [...atRest.filter(stays), ...moving];
}

/** What shows of the edge from the last point to the crosshair's place, with its length on the crosshair's free side. */
export function leadTo(view: Viewport, last: LatLon, aimed: LatLon) {
  const ends = clipped(view, toScreen(view, last), toScreen(view, aimed));
  if (!ends || distance(...ends) < 1) return null;
  const [from, to] = ends;
  const { x, y } = middleOf(view);
  return {
    from,
    to,
    label: { x, y: y + (from.y > to.y ? -LEAD_LABEL_PX : LEAD_LABEL_PX), lengthM: distanceM(last, aimed) },
  };
}
