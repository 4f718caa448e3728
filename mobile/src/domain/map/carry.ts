import type { ScreenPoint, Size } from '@/types/map';
import { distance } from '../plane';
import { TAP_SLOP_PX } from './viewport';

/** How far above the middle of a fingertip a dragged point must be to show. */
export const LIFT_PX = 44;

const within = (value: number, most: number): number => Math.max(0, Math.min(value, most));

/**
 * Where a point that was taken hold of at `down` is, for each later place of the pointer. It moves as the pointer does,
 * and never leaves the view. With `lifts`, it also slides out from under the finger, as fast as the finger first travels.
 */
export function startCarrying(view: Size, point: ScreenPoint, down: ScreenPoint, lifts: boolean) {
  const fullLiftPx = lifts ? LIFT_PX + point.y - down.y : 0;
  let liftPx = 0;
  return (pointer: ScreenPoint): ScreenPoint => {
    liftPx = Math.max(liftPx, within(distance(down, pointer) - TAP_SLOP_PX, fullLiftPx));
    return {
      x: within(point.x + pointer.x - down.x, view.width),
      y: within(point.y + pointer.y - down.y - liftPx, view.height),
    };
  };
}
