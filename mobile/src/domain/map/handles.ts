import type { LatLon } from '@/types/geometry';
import type { ScreenPoint, Viewport } from '@/types/map';
import { lerp } from '@/domain/plane';
import { isInView, pixelsBetween, toScreen } from './viewport';

/** Handles closer than this would hide each other; zooming in brings out the rest. */
const LEAST_VERTEX_GAP_PX = 24;
/** A midpoint keeps this far from every vertex, so that a drag meant for one never inserts another. */
const MIDPOINT_CLEARANCE_PX = 30;

export interface Handle extends ScreenPoint {
  /** Dragging a vertex moves point `index`; dragging a midpoint inserts a point there. */
  action: 'move' | 'insert';
  index: number;
}

/** The handles in view, midpoints first so that vertices lie over them. Their number is bounded by the view's size. */
export function handlesOf(view: Viewport, points: LatLon[], closed: boolean): Handle[] {
  const onScreen = points.map((point) => toScreen(view, point));
  const vertices: Handle[] = [];
  const isClear = (at: ScreenPoint, gapPx: number) =>
    isInView(view, at) && vertices.every((vertex) => pixelsBetween(vertex, at) >= gapPx);

  // Latest first: the vertex just placed always has its handle.
  for (const [index, at] of [...onScreen.entries()].reverse()) {
    if (isClear(at, LEAST_VERTEX_GAP_PX)) vertices.push({ ...at, action: 'move', index });
  }
  const midpoints = onScreen.flatMap((from, index): Handle[] => {
    const to = onScreen[index + 1] ?? (closed && points.length >= 3 ? onScreen[0] : undefined);
    if (!to || pixelsBetween(from, to) < 2 * MIDPOINT_CLEARANCE_PX) return [];
    const at = lerp(from, to, 0.5);
    return isClear(at, MIDPOINT_CLEARANCE_PX) ? [{ ...at, action: 'insert', index: index + 1 }] : [];
  });
  return [...midpoints, ...vertices.reverse()];
}
