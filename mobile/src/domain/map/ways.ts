// The way along a saved outline between two places that lie on it.
import { lonNear } from '@field-mapping/contract/mercator';
import type { LatLon } from '@/types/geometry';
import type { Viewport } from '@/types/map';
import type { WayFinder } from '../draft/following';
import { distance, distanceToSegment } from '../plane';
import { SNAP_PX, type SnapTarget } from './snap';
import { onScreen } from './stripTree';
import { toScreen } from './viewport';

/** About 2 cm. A place this near an outline lies on it, also after a file has rounded both. */
const ON_OUTLINE_DEG = 2e-7;
const HERE = { x: 0, y: 0 };

/** How far along a ring a place lies: 3 at its corner of that index, and 3.5 halfway to the next. */
function positionOn(view: Viewport, ring: LatLon[], closed: boolean, place: LatLon): number | null {
  const fromHere = ({ lat, lon }: LatLon) => ({ x: lonNear(lon - place.lon), y: lat - place.lat });
  let onEdge: number | null = null;
  for (const index of onScreen(view, ring).near(toScreen(view, place), SNAP_PX)) {
    const from = fromHere(ring[index]!);
    if (distance(HERE, from) < ON_OUTLINE_DEG) return index;
    if (!closed && index === ring.length - 1) continue;
    const to = fromHere(ring[(index + 1) % ring.length]!);
    if (distanceToSegment(HERE, from, to) < ON_OUTLINE_DEG)
      onEdge ??= index + distance(HERE, from) / distance(from, to);
  }
  return onEdge;
}

/** The ways along one ring: both ways round if it is closed, and none unless both places lie on it. */
function waysAlong(view: Viewport, ring: LatLon[], closed: boolean, [from, to, avoided]: Parameters<WayFinder>) {
  const positionOf = (place: LatLon) => positionOn(view, ring, closed, place);
  const [start, end] = [positionOf(from), positionOf(to)];
  if (start === null || end === null) return [];
  const line = onScreen(view, ring);
  const chord = [toScreen(view, from), toScreen(view, to)] as const;

  return (closed ? [1, -1] : [end < start ? -1 : 1]).map((direction) => {
    const wrapped = (position: number) => (position + ring.length) % ring.length;
    const ahead = (position: number) => wrapped(direction * (position - start));
    const corners: LatLon[] = [];
    let [before, lengthPx, strayPx] = [chord[0], 0, 0];
    const first = direction > 0 ? Math.floor(start) + 1 : Math.ceil(start) - 1;
    for (let index = first; direction * (index - start) < ahead(end) - 1e-9; index += direction) {
      const at = line.at(wrapped(index));
      corners.push(ring[wrapped(index)]!);
      lengthPx += distance(before, at);
      strayPx = Math.max(strayPx, distanceToSegment(at, ...chord));
      before = at;
    }
    const isBlocked = avoided.map(positionOf).some((position) => position !== null && ahead(position) < ahead(end));
    return { corners, isClose: strayPx <= SNAP_PX, isBlocked, lengthPx: lengthPx + distance(before, chord[1]) };
  });
}

/** Finds the shortest way along any of `targets`. There is none if that is the straight edge itself. */
export const wayFinderOf =
  (view: Viewport, targets: SnapTarget[]): WayFinder =>
  (...ends) => {
    const ways = targets.flatMap(({ rings, closed }) => rings.flatMap((ring) => waysAlong(view, ring, closed, ends)));
    const [shortest] = ways.sort((a, b) => a.lengthPx - b.lengthPx);
    if (!shortest || shortest.isBlocked || shortest.corners.length === 0) return null;
    return { corners: shortest.corners, isClose: shortest.isClose };
  };
