// The one engine behind every area that is more than a plain ring. docs/figures.md describes the method.
import { distance } from '@/domain/plane';
import type { LatLon, Patch } from '@/types/geometry';
import { traceBorders } from './borders';
import type { Crossing, FillRule } from './crossings';
import type { Grid, Vertex } from './grid';
import type { Junction } from './junctions';
import { nested, type Polygon } from './nesting';
import { perturbed } from './perturbation';

/** In grid units. Only rings that repeat the very same edges many times need more than the first. */
const PERTURBATIONS = [1, 8, 64, 512, 4096, 32_768];

/**
 * The polygons that rings fill. Round-off can misplace a crossing where edges all but coincide. The borders then
 * fail to join, and are traced again under a larger perturbation.
 */
export function trace(ringsFor: (perturbation: number) => Vertex[][], fills: FillRule) {
  for (const size of PERTURBATIONS) {
    const rings = perturbed(ringsFor(size), size);
    const borders = rings.length > 0 ? traceBorders(rings, fills) : { loops: [], crossings: [] };
    // A narrower loop than this was made by rounding and perturbing.
    const leastWidth = 2 * size;
    if (borders)
      return { polygons: nested(borders.loops, leastWidth), rings, crossings: borders.crossings, size, leastWidth };
  }
  throw new Error('The borders of an outline did not join up');
}

/** Polygons back on the globe. Each given place is exactly as it came, and each crossing knows an edge that it lies on. */
export function patchesOf(polygons: Polygon[], { placeAt }: Grid): Patch[] {
  function junctionAt(crossing: Crossing): Junction {
    const { a, b }: { a: Vertex; b: Vertex } = crossing.leftward;
    const { lat, lon } = placeAt(crossing);
    return { lat, lon, between: [a.place!, b.place!], share: distance(a, crossing) / distance(a, b) };
  }
  const placesOf = (loop: Vertex[]): LatLon[] =>
    loop
      .map((vertex) => vertex.place ?? junctionAt(vertex as Crossing))
      .filter((place, k, all) => place !== all[k + 1]);
  return polygons.map(({ outer, holes }) => ({ outer: placesOf(outer), holes: holes.map(placesOf) }));
}
