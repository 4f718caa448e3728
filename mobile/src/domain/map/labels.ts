import type { LatLon, Patch } from '@/types/geometry';
import type { SavedOutline } from '@/types/library';
import type { MapOutline, ScreenPoint, Size, Viewport } from '@/types/map';
import { boundsOf } from '../geodesy/bounds';
import { lerp } from '../plane';
import { spansAt } from './spans';
import { centreOf, diagonalPx, isInView, middleOf, toScreen } from './viewport';

const LEAST_DIAGONAL_PX = 80;
const NARROWEST_PX = 64;
const WIDEST_PX = 140;
const LINE_PX = 18;
/** A shape with less room than this across carries its name alone. */
const ROOM_FOR_SIZE_PX = 72;
/** A wide letter of a name. */
const LETTER_PX = 8;
/** The rows tried for an area's label, as shares of its height. */
const ROWS = [0.5, 0.25, 0.75];

/** A box on screen, placed by its middle. */
export type Frame = ScreenPoint & Size;

export const framesOverlap = (a: Frame, b: Frame): boolean =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < (a.height + b.height) / 2;

interface Label extends Frame {
  saved: MapOutline;
  withSize: boolean;
}

/** The label where it is, or else moved up or down by the least that takes it clear of all `marks`. */
export function clearOf(label: Frame, marks: Frame[]): Frame {
  const rows = marks.flatMap(({ y, height }) => [-1, 1].map((side) => y + side * ((height + label.height) / 2 + 1)));
  const nearestFirst = [label.y, ...rows].sort((a, b) => Math.abs(a - label.y) - Math.abs(b - label.y));
  return nearestFirst.map((y) => ({ ...label, y })).find((moved) => !marks.some((mark) => framesOverlap(mark, moved)))!;
}

/** A name that may not fit, as a start that can be cut short and an end that is kept: "Paddock" and " 12". */
export function nameParts(name: string, widthPx: number): [start: string, end: string] {
  const end = name.length * LETTER_PX > widthPx ? (/( \S{1,4}|\d{1,4})$/.exec(name)?.[0] ?? '') : '';
  return [name.slice(0, name.length - end.length), end];
}

type Anchor = ScreenPoint & { roomPx: number };

/** On the area's own ground, which the middle of its bounds is not for an L or a field around a pond. */
function areaAnchor(view: Viewport, { bounds, outline }: SavedOutline): Anchor {
  const rowOf = (lat: number) => toScreen(view, { lat, lon: view.lon }).y;
  const [top, bottom] = [rowOf(bounds.north), rowOf(bounds.south)];
  let best = { ...toScreen(view, centreOf(bounds)), roomPx: 0 };
  for (const share of ROWS) {
    const y = top + (bottom - top) * share;
    // The label moves away from the middle only to a row that is much wider.
    const neededPx = best.roomPx * 1.6;
    for (const { left, right } of spansAt(view, y, outline)) {
      if (right - left > Math.max(neededPx, best.roomPx)) best = { x: (left + right) / 2, y, roomPx: right - left };
    }
  }
  return best;
}

function lineAnchor(view: Viewport, { bounds, outline }: SavedOutline): Anchor {
  const line = outline.lines[0]!;
  const [before, after] = [line[(line.length - 1) >> 1]!, line[line.length >> 1]!];
  return { ...lerp(toScreen(view, before), toScreen(view, after), 0.5), roomPx: diagonalPx(view, bounds) * 0.8 };
}

/** Where names go: on shapes that have room for one, and never over each other. Those asked for come first. */
export function labelsOf(view: Viewport, outlines: MapOutline[]): Label[] {
  const shown = outlines.filter((saved) => saved.shown);
  const labels: Label[] = [];
  for (const saved of new Set([...shown, ...outlines])) {
    const sizePx = diagonalPx(view, saved.bounds);
    const isSmall = sizePx < LEAST_DIAGONAL_PX;
    const standsAlone = saved.shown && shown.length === 1;
    if (isSmall && !standsAlone) continue;

    const { x, y, roomPx } = (saved.kind === 'area' ? areaAnchor : lineAnchor)(view, saved);
    const width = standsAlone ? WIDEST_PX : Math.max(NARROWEST_PX, Math.min(Math.floor(roomPx), WIDEST_PX));
    const withSize = width >= ROOM_FOR_SIZE_PX;
    const height = (withSize ? 2 : 1) * LINE_PX;
    // A label would hide a small shape, so it stands above it.
    const label = { x, y: isSmall ? y - (sizePx + height) / 2 : y, width, height, saved, withSize };
    if (isInView(view, label) && !labels.some((other) => framesOverlap(other, label))) labels.push(label);
  }
  return labels;
}

const PIECE_LABEL = { width: 96, height: 24 };
/** With the length of the next edge, which is written above or below it. */
export const CROSSHAIR = { width: 64, height: 84 };
const END_DOT = { width: 28, height: 28 };
/** The rows tried for a piece's label, as shares of the height that it has in view. A cut's handle is halfway. */
const PIECE_ROWS = [0.25, 0.75, 0.5, 0.1, 0.9];

/** Places for a label in the part of a piece that is in view, the best first. */
function* placesOn(view: Viewport, ground: Patch[]): Generator<Frame> {
  const { north, south } = boundsOf(ground.flatMap(({ outer }) => outer));
  const rowOf = (lat: number) => toScreen(view, { lat, lon: view.lon }).y;
  const [top, bottom] = [Math.max(rowOf(north), 0), Math.min(rowOf(south), view.height)];
  for (const y of top < bottom ? PIECE_ROWS.map((share) => top + (bottom - top) * share) : []) {
    const [widest] = spansAt(view, y, { lines: [], ground })
      .map(({ left, right }) => ({ left: Math.max(left, 0), right: Math.min(right, view.width) }))
      .sort((a, b) => b.right - b.left - (a.right - a.left));
    if (widest && widest.left < widest.right) yield { x: (widest.left + widest.right) / 2, y, ...PIECE_LABEL };
  }
}

/**
 * Where the pieces of a split show their areas: never over each other, and if they can be, clear of the ends of the
 * `cuts` and then of the crosshair. A label that has no room waits for a closer look.
 */
export function pieceLabelsOf(view: Viewport, pieces: Patch[][], cuts: LatLon[][]): (Frame & { index: number })[] {
  const crosshair = { ...middleOf(view), ...CROSSHAIR };
  const ends = cuts.flatMap((cut) => [cut[0]!, cut.at(-1)!]).map((end) => ({ ...toScreen(view, end), ...END_DOT }));
  const costOf = (place: Frame) =>
    (ends.some((end) => framesOverlap(end, place)) ? 2 : 0) + (framesOverlap(crosshair, place) ? 1 : 0);
  const labels: (Frame & { index: number })[] = [];
  pieces.forEach((ground, index) => {
    let best: Frame | undefined;
    for (const place of placesOn(view, ground)) {
      if (labels.some((other) => framesOverlap(other, place))) continue;
      if (!best || costOf(place) < costOf(best)) best = place;
      if (costOf(best) === 0) break;
    }
    if (best) labels.push({ ...best, index });
  });
  return labels;
}
