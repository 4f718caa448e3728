import { lonNear } from '@field-mapping/contract/mercator';
import type { Bounds, LatLon } from '@/types/geometry';
import type { ScreenPoint, Viewport } from '@/types/map';
import { samePlace } from '../geodesy/geodesic';
import { distance, distanceToSegment } from '../plane';
import { clearancePx, extentPx, onScreen, type Strip } from './stripTree';

export const SNAP_PX = 12;
/** Saved corners are shown this far around the pointer. */
export const SHOWN_PX = 48;
const MOST_LOOKS = 100;
/** A line that strays less than this from straight shows no corner. */
const BEND_PX = 3;

/** A saved shape's true points. */
export interface SnapTarget {
  bounds: Bounds;
  closed: boolean;
  rings: LatLon[][];
}

export interface Snap {
  place: LatLon;
  to: 'corner' | 'edge';
  offPx: number;
}

/** Whether a moving point has just snapped to something new. Sliding along an edge does not count. */
export const isNewSnap = (snap: Snap | null, before: Snap | null): boolean =>
  snap !== null && (before === null || (snap.to === 'corner' && !samePlace(snap.place, before.place)));

/** Straight in degrees, as a GIS reads a KML edge, so that it finds the place on the neighbour's boundary. */
const placeAlong = (a: LatLon, b: LatLon, share: number): LatLon => ({
  lat: a.lat + (b.lat - a.lat) * share,
  lon: lonNear(a.lon + lonNear(b.lon - a.lon) * share),
});

/** The corners around `at`. Of those that crowd together, as a walk's do, only some are given. */
export function cornersAround(view: Viewport, at: ScreenPoint, targets: SnapTarget[]): ScreenPoint[] {
  const weightOf = (strip: Strip) => (clearancePx(strip, at) > SHOWN_PX ? 0 : (2 * extentPx(strip)) / SNAP_PX);
  const corners: ScreenPoint[] = [];
  for (const ring of targets.flatMap(({ rings }) => rings)) {
    const line = onScreen(view, ring);
    for (const corner of line.thinned(weightOf, MOST_LOOKS).map(line.at)) {
      const shows = distance(corner, at) <= SHOWN_PX && corners.every((other) => distance(other, corner) >= SNAP_PX);
      if (shows) corners.push(corner);
    }
  }
  return corners;
}

/** The points at which a line visibly bends, with its ends (Douglas-Peucker). */
function bendsOf(line: ScreenPoint[]): Set<number> {
  const bends = new Set([0, line.length - 1]);
  function split(first: number, last: number) {
    let [tip, tipPx] = [first, BEND_PX];
    for (let index = first + 1; index < last; index++) {
      const offPx = distanceToSegment(line[index]!, line[first]!, line[last]!);
      if (offPx > tipPx) [tip, tipPx] = [index, offPx];
    }
    if (tip === first) return;
    bends.add(tip);
    split(first, tip);
    split(tip, last);
  }
  split(0, line.length - 1);
  return bends;
}

/**
 * The nearest corner within reach of `at`, or else the nearest place on an edge. A walk's points crowd too closely to
 * aim at, so one of those is taken only if there is no visible corner within reach.
 */
export function snapAt(view: Viewport, at: ScreenPoint, targets: SnapTarget[]): Snap | null {
  let corner: Snap | null = null;
  let inCrowd: Snap | null = null;
  let edge: Snap | null = null;
  const beats = (best: Snap | null, offPx: number) => offPx < (best?.offPx ?? SNAP_PX);

  for (const { rings, closed } of targets) {
    for (const ring of rings) {
      const line = onScreen(view, ring);
      const near = line.near(at, SNAP_PX);
      const path = near.map(line.at);
      const bends = bendsOf(closed ? [...path, path[0]!] : path);
      for (const [step, index] of near.entries()) {
        const from = path[step]!;
        const cornerPx = distance(at, from);
        if (beats(corner, cornerPx)) {
          const { lat, lon } = ring[index]!;
          const snap: Snap = { place: { lat, lon }, to: 'corner', offPx: cornerPx };
          const isApart = (other: number) => distance(from, line.at(other % ring.length)) > SNAP_PX;
          const standsOut = bends.has(step) || isApart(index - 1) || isApart(index + 1);
          if (standsOut) corner = snap;
          else if (beats(inCrowd, cornerPx)) inCrowd = snap;
        }

        const next = (index + 1) % ring.length;
        if (corner || inCrowd || (next === 0 && !closed)) continue;
        const to = line.at(next);
        const offPx = distanceToSegment(at, from, to);
        if (!beats(edge, offPx) || distance(at, to) < SNAP_PX) continue;
        const share = Math.sqrt(cornerPx ** 2 - offPx ** 2) / distance(from, to);
        edge = { place: placeAlong(ring[index]!, ring[next]!, share), to: 'edge', offPx };
      }
    }
  }
  return corner ?? inCrowd ?? edge;
}
