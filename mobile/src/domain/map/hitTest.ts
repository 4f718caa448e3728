import type { SavedOutline } from '@/types/library';
import type { ScreenPoint, Viewport } from '@/types/map';
import { distanceToSegment, cross } from '@/domain/plane';
import { toPlace, toScreen } from './viewport';

const REACH_PX = 20;

function windsAround(ring: ScreenPoint[], at: ScreenPoint): boolean {
  let winding = 0;
  ring.forEach((from, index) => {
    const to = ring[(index + 1) % ring.length] ?? from;
    if (from.y <= at.y && to.y > at.y && cross(from, to, at) > 0) winding++;
    if (from.y > at.y && to.y <= at.y && cross(from, to, at) < 0) winding--;
  });
  return winding !== 0;
}

const extent = ({ bounds: { north, south, east, west } }: SavedOutline): number => north - south + east - west;

/** What a tap means: a line under the finger, else the smallest area around it, else an area's edge within reach. */
export function outlineAt(view: Viewport, at: ScreenPoint, outlines: SavedOutline[]): SavedOutline | undefined {
  const latitudeAt = (y: number) => toPlace(view, { x: at.x, y }).lat;
  const [above, below] = [latitudeAt(at.y - REACH_PX), latitudeAt(at.y + REACH_PX)];
  const level = outlines.filter(({ bounds }) => bounds.south <= above && bounds.north >= below);
  const hits = level.flatMap((saved) => {
    const line = saved.outline.lines[0]!.map((place) => toScreen(view, place));
    if (saved.kind === 'area' && windsAround(line, at)) return { saved, rank: 1 };
    const closing = saved.kind === 'area' ? line[0] : undefined;
    const near = line.some(
      (from, index) => distanceToSegment(at, from, line[index + 1] ?? closing ?? from) <= REACH_PX,
    );
    return near ? { saved, rank: saved.kind === 'area' ? 2 : 0 } : [];
  });
  return hits.sort((a, b) => a.rank - b.rank || extent(a.saved) - extent(b.saved))[0]?.saved;
}
