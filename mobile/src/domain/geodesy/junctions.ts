// Tracing works on rings that were rounded, grown and perturbed. This puts its result back on the rings as they were
// given, so that pieces share their borders exactly and their areas add up.
import { cross, distance, distanceToSegment, lerp, type XY } from '@/domain/plane';
import type { LatLon, Patch } from '@/types/geometry';
import type { Crossing } from './crossings';
import { distanceM, pointAlong, samePlace } from './geodesic';
import { canEnclose, type Grid, type Vertex } from './grid';
import { nested, type Polygon } from './nesting';

/** Up to this length, a geodesic lies within 0.01 mm of the straight line in the plane. */
const STRAIGHT_M = 200;

/** A new corner, `share` of the way along a given edge. */
export interface Junction extends LatLon {
  between: [LatLon, LatLon];
  share: number;
}

type Segment = [Vertex, Vertex];

const byPosition = (a: XY, b: XY): number => a.x - b.x || a.y - b.y;

/** The two edges of a crossing as they were given, in an order that does not depend on which way they were run. */
function givenEdges({ leftward, rightward }: Crossing, grid: Grid): Segment[] {
  const [p, q] = [leftward, rightward].map(({ a, b }) =>
    [a, b].map((end: Vertex) => grid.vertexAt(end.place!)).sort(byPosition),
  ) as [Segment, Segment];
  return (leftward.ring - rightward.ring || byPosition(p[0], q[0]) || byPosition(p[1], q[1])) < 0 ? [p, q] : [q, p];
}

/** Where the given edges meet: at an end of one that lies within `tolerance` of the other, or else where they cross. */
function placeOf(crossing: Crossing, grid: Grid, tolerance: number): LatLon {
  const [p, q] = givenEdges(crossing, grid) as [Segment, Segment];
  const [before, after] = [cross(...q, p[0]), cross(...q, p[1])];
  const crosses = before * after < 0 && cross(...p, q[0]) * cross(...p, q[1]) < 0;
  const ends = [...p, ...q].map((end, k) => ({
    end,
    gap: distanceToSegment(end, ...(k < 2 ? q : p)),
    // Of two ends at almost one spot, that of the earlier ring is taken from either side.
    away: distance(end, crossing) + (k < 2 ? 0 : tolerance),
  }));
  const reach = crosses ? tolerance : Math.max(tolerance, Math.min(...ends.map(({ gap }) => gap)));
  const [nearest] = ends.filter(({ gap }) => gap <= reach).sort((a, b) => a.away - b.away);
  if (nearest) return nearest.end.place!;

  const share = before / (before - after);
  const [a, b] = [p[0].place!, p[1].place!];
  const isShort = distance(...p) * grid.unitM < STRAIGHT_M;
  const { lat, lon } = isShort ? grid.placeAt(lerp(...p, share)) : pointAlong(a, b, share * distanceM(a, b));
  const junction: Junction = { lat, lon, between: [a, b], share };
  return junction;
}

/** Splits a loop wherever it revisits a place. Stretches that only run out and back are dropped. */
function simpleLoops(loop: Vertex[]): Vertex[][] {
  const loops: Vertex[][] = [];
  const path: Vertex[] = [];
  const indexByHash = new Map<number, number>();
  loop.forEach((vertex) => {
    const place = vertex.place!;
    const hash = place.lat * Math.SQRT2 + place.lon;
    const index = indexByHash.get(hash);
    if (index !== undefined && samePlace(path[index]?.place, place)) {
      loops.push([path[index]!].concat(path.splice(index + 1)));
    } else indexByHash.set(hash, path.push(vertex) - 1);
  });
  return [path, ...loops].filter(canEnclose);
}

/** Polygons back on the globe. `tolerance`, in grid units, is how far apart two edges that were made to cross can be. */
export function exactPatchesOf(polygons: Polygon[], grid: Grid, tolerance: number): Patch[] {
  const placed = (vertex: Vertex): Vertex =>
    vertex.place ? vertex : { x: vertex.x, y: vertex.y, place: placeOf(vertex as Crossing, grid, tolerance) };
  const placesOf = (loop: Vertex[]) => loop.map(({ place }) => place!);
  return polygons
    .flatMap(({ outer, holes }) => {
      const loops = [outer, ...holes].map((loop) => simpleLoops(loop.map(placed)));
      if (loops.every(({ length }) => length === 1)) return { outer: loops[0]![0]!, holes: loops.slice(1).flat() };
      const exact = loops.flat().map((loop) => placesOf(loop).map(grid.vertexAt));
      return nested(exact, 1);
    })
    .map(({ outer, holes }) => ({ outer: placesOf(outer), holes: holes.map(placesOf) }));
}
