// From a shape's points to the ground that they enclose, and back.
import type { LatLon, Patch } from '@/types/geometry';
import type { Point } from '@/types/measurement';
import type { Part } from '@/types/shape';
import { sumOf } from '@/utils/sumOf';
import { blurAt } from '../geodesy/enclosure';
import type { Junction } from '../geodesy/junctions';
import { traceShape } from '../geodesy/measure';
import type { Ground } from '../geodesy/overlay';
import { ringsOf } from '../geodesy/parts';

/** Borders this close to each other are one border. */
export const SHARED_M = 0.01;

export const netGround = (parts: Part[]): Ground => traceShape('area', parts).net;

/** The width up to which a piece of this shape is only GPS noise; 0 if it has no GPS points. */
export function blurOf(parts: Part[]): number {
  const walked = parts.flatMap(({ outline }) => outline.filter(({ accuracyM }) => accuracyM !== null));
  return blurAt(walked.length && sumOf(walked, ({ accuracyM }) => accuracyM!) / walked.length);
}

type Corner = Point | Junction | LatLon;

function heightOf(corner: Corner): number | null {
  if ('elevM' in corner) return corner.elevM;
  if (!('between' in corner)) return null;
  const [from, to] = [heightOf(corner.between[0]), heightOf(corner.between[1])];
  return from === null || to === null ? null : from + (to - from) * corner.share;
}

/** The given points that a corner is, or lies between. */
const sourcesOf = (corner: Corner): LatLon[] => ('between' in corner ? corner.between.flatMap(sourcesOf) : [corner]);

/**
 * A function that turns patches made from `sources` into parts. Given points keep their data. A new corner counts as
 * placed by hand, at the height of the edge that it lies on. A bridged edge stays one, whichever way it now runs.
 */
export function createPartMaker(sources: Part[]): (patches: Patch[]) => Part[] {
  const bridgeStarts = new Map<LatLon, LatLon>();
  for (const ring of ringsOf('area', sources)) {
    ring.forEach((point, k) => point.afterGap && k > 0 && bridgeStarts.set(point, ring[k - 1]!));
  }
  function isBridged(a: Corner, b: Corner): boolean {
    const ends = [...new Set([...sourcesOf(a), ...sourcesOf(b)])] as [LatLon, LatLon];
    return ends.length === 2 && (bridgeStarts.get(ends[0]) === ends[1] || bridgeStarts.get(ends[1]) === ends[0]);
  }
  function pointsOf(ring: Corner[]): Point[] {
    const points = ring.map((corner, k) => {
      const afterGap = bridgeStarts.size > 0 && isBridged(ring.at(k - 1)!, corner);
      if ('elevM' in corner) return corner.afterGap === afterGap ? corner : { ...corner, afterGap };
      return { lat: corner.lat, lon: corner.lon, elevM: heightOf(corner), accuracyM: null, t: null, afterGap };
    });
    // The closing edge never counts as bridged, so the ring starts where another edge ends.
    const start = points.findIndex(({ afterGap }) => !afterGap);
    return start > 0 ? points.slice(start).concat(points.slice(0, start)) : points;
  }
  return (patches) => patches.map(({ outer, holes }) => ({ outline: pointsOf(outer), cutouts: holes.map(pointsOf) }));
}
