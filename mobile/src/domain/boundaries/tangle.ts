import { ringsOf } from '@/domain/geodesy/parts';
import type { LatLon } from '@/types/geometry';
import type { Part } from '@/types/shape';
import { sumOf } from '@/utils/sumOf';

/** A field has about 2. Crossings, and so the time to measure, grow with the square of it. */
const MAX_EDGES_ACROSS = 1000;

/** How many edges a meridian (`lon`) or a parallel (`lat`) through the rings meets, on average. */
function edgesAcross(rings: LatLon[][], axis: keyof LatLon): number {
  let [least, most, travel] = [Infinity, -Infinity, 0];
  for (const ring of rings) {
    let before = ring.at(-1)![axis];
    for (const { [axis]: at } of ring) {
      least = Math.min(least, at);
      most = Math.max(most, at);
      travel += Math.abs(at - before);
      before = at;
    }
  }
  return travel / (most - least);
}

/** True of thousands of points joined in the wrong order, which would keep a phone measuring for hours. */
export function isTangled(polygons: Part[]): boolean {
  const rings = ringsOf('area', polygons);
  if (sumOf(rings, ({ length }) => length) <= MAX_EDGES_ACROSS) return false;
  return edgesAcross(rings, 'lon') > MAX_EDGES_ACROSS && edgesAcross(rings, 'lat') > MAX_EDGES_ACROSS;
}
