// What fingers on the editor's handles do: one carries a point, and two zoom the map.
import { MAX_ZOOM } from '@field-mapping/contract/mercator';
import type { Camera, ScreenPoint, Size, Viewport } from '@/types/map';
import { distance, lerp } from '../plane';
import { MIN_ZOOM, toPlace } from './viewport';

/** How far above the middle of a fingertip a dragged point must be to show. */
export const LIFT_PX = 44;
/** Up to here a drag is a small correction, and the point moves exactly as the finger does. */
const SMALL_DRAG_PX = 60;

const within = (value: number, least: number, most: number): number => Math.max(least, Math.min(value, most));

/**
 * Where a point that was taken hold of at `down` is, for each later place of the pointer. It moves as the pointer does,
 * and never leaves the view. With `lifts`, a long drag also slides it out from under the finger, at half the finger's pace.
 */
export function startCarrying(view: Size, point: ScreenPoint, down: ScreenPoint, lifts: boolean) {
  let liftPx = 0;
  return (pointer: ScreenPoint): ScreenPoint => {
    if (lifts) liftPx = within((distance(down, pointer) - SMALL_DRAG_PX) / 2, liftPx, LIFT_PX);
    return {
      x: within(point.x + pointer.x - down.x, 0, view.width),
      y: within(point.y + pointer.y - down.y - liftPx, 0, view.height),
    };
  };
}

export type Fingers = [ScreenPoint, ScreenPoint];

/** The camera that keeps the ground under two fingers that have moved. */
export function pinchedCamera(view: Viewport, from: Fingers, to: Fingers): Camera {
  const zoom = within(view.zoom + Math.log2(distance(...to) / distance(...from)), MIN_ZOOM, MAX_ZOOM);
  const held = toPlace(view, lerp(...from, 0.5));
  const { x, y } = lerp(...to, 0.5);
  return { ...toPlace({ ...view, ...held, zoom }, { x: view.width - x, y: view.height - y }), zoom };
}
