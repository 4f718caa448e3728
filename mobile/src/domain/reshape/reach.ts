import { cross, distance, distanceToSegment, lerp, type XY } from '@/domain/plane';
import type { LatLon } from '@/types/geometry';
import type { Grid, Vertex } from '../geodesy/grid';
import { SHARED_M } from './ground';

/** An end that stops this share of the line's length short of the border was meant to reach it. */
const REACH_SHARE = 0.1;

type Segment = [Vertex, Vertex];

function nearestOn([a, b]: Segment, point: XY): XY {
  const along = ((point.x - a.x) * (b.x - a.x) + (point.y - a.y) * (b.y - a.y)) / distance(a, b) ** 2;
  return lerp(a, b, Math.min(1, Math.max(0, along)));
}

/** The edges within `reach` of a point. None if it lies off the ground by more than `margin`. */
function edgesAround(point: XY, rings: Vertex[][], reach: number, margin: number): Segment[] {
  const near: Segment[] = [];
  const [low, high] = [point.y - reach, point.y + reach];
  let isInside = false;
  for (const ring of rings) {
    for (let k = 0, a = ring.at(-1)!; k < ring.length; a = ring[k++]!) {
      const b = ring[k]!;
      if ((a.y < low && b.y < low) || (a.y > high && b.y > high)) continue;
      if (a.y > point.y !== b.y > point.y && cross(a, b, point) > 0 === b.y > a.y) isInside = !isInside;
      if (distanceToSegment(point, a, b) <= reach) near.push([a, b]);
    }
  }
  return isInside || near.some((edge) => distanceToSegment(point, ...edge) < margin) ? near : [];
}

/** The line with its last point taken to the border: straight on if that is within reach, or else the shortest way. */
function withEndOnBorder(line: Vertex[], grid: Grid, reach: number): Vertex[] {
  const [before, end] = line.slice(-2) as Segment;
  const margin = SHARED_M / grid.unitM;
  const near = edgesAround(end, grid.rings, reach, margin);
  if (near.length === 0) return line;
  const corner = near.flat().find((vertex) => distance(vertex, end) < margin);
  if (corner) return [...line.slice(0, -1), corner];

  const goingTo = (target: XY) => grid.vertexAt(grid.placeAt(target));
  const ahead = (length: number) => lerp(before, end, 1 + length / distance(before, end));
  const far = ahead(reach);
  const isOnBorder = near.some((edge) => distanceToSegment(end, ...edge) < margin);
  const toBorder = near.reduce(
    (least, [a, b]) => {
      const [here, there] = [cross(a, b, end), cross(a, b, far)];
      const meets = here * there <= 0 && here !== there && cross(end, far, a) * cross(end, far, b) <= 0;
      return meets ? Math.min(least, (reach * here) / (here - there)) : least;
    },
    isOnBorder ? margin : Infinity,
  );
  if (toBorder <= reach) {
    // A walked point is kept for its accuracy. A tapped one would only be a needless corner.
    const isWalked = 'accuracyM' in end.place! && end.place.accuracyM !== null;
    return [...(isWalked ? line : line.slice(0, -1)), goingTo(ahead(toBorder + margin))];
  }
  const feet = near.map((edge) => nearestOn(edge, end));
  return [...line, goingTo(feet.reduce((best, foot) => (distance(foot, end) < distance(best, end) ? foot : best)))];
}

/** The line, with each end that stops just short of the border of the ground on `grid` taken on to it. */
export function reachingBorder(places: LatLon[], grid: Grid): LatLon[] {
  const line = places.map(grid.vertexAt).filter((vertex, k, all) => k === 0 || distance(all[k - 1]!, vertex) > 0);
  if (line.length < 2) return places;
  const reach = REACH_SHARE * line.reduce((sum, vertex, k) => sum + distance(line[k - 1] ?? vertex, vertex), 0);
  const backwards = withEndOnBorder(line, grid, reach).reverse();
  return withEndOnBorder(backwards, grid, reach)
    .reverse()
    .map(({ place }) => place!);
}
