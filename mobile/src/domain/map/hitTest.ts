import type { SavedOutline } from '@/types/library';
import type { ScreenPoint, Viewport } from '@/types/map';
import { distanceToSegment } from '../plane';
import { spansAt } from './spans';
import { diagonalPx, shapesNear, toScreen } from './viewport';

const REACH_PX = 20;

/**
 * What a tap may mean: the lines under the finger and then the areas around it, smallest first. Where there are none,
 * the areas whose edge is within reach.
 */
export function outlinesAt<T extends SavedOutline>(view: Viewport, at: ScreenPoint, outlines: T[]): T[] {
  const passesNear = ({ kind, outline }: SavedOutline) =>
    outline.lines.some((places) => {
      const line = places.map((place) => toScreen(view, place));
      const closing = kind === 'area' ? line[0] : undefined;
      return line.some((from, index) => distanceToSegment(at, from, line[index + 1] ?? closing ?? from) <= REACH_PX);
    });
  const surrounds = ({ outline }: SavedOutline) =>
    spansAt(view, at.y, outline).some(({ left, right }) => left <= at.x && at.x <= right);

  const near = shapesNear(view, at, REACH_PX, outlines).sort(
    (a, b) => diagonalPx(view, a.bounds) - diagonalPx(view, b.bounds),
  );
  const areas = near.filter(({ kind }) => kind === 'area');
  const lines = near.filter(({ kind }) => kind === 'distance');
  const hits = [...lines.filter(passesNear), ...areas.filter(surrounds)];
  return hits.length > 0 ? hits : areas.filter(passesNear);
}
