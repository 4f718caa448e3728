// Where a new point belongs in a shape that is already there.
import type { LatLon } from '@/types/geometry';
import type { MeasurementKind } from '@/types/measurement';
import { ringAt } from '../geodesy/parts';
import { planeAt } from '../geodesy/stereographic';
import { cross, distance, distanceToSegment } from '../plane';
import type { Vertex } from './selection';
import { isCutting, ringRefsOf, type Sketch } from './sketch';

const HERE = { x: 0, y: 0 };
const TIE_M = 1e-6;

/**
 * The point that `place` goes in front of: the end of the nearest edge. A line is extended at its nearer end instead,
 * unless an edge passes within `reachM`. While a cut-out is open, only that counts. `null` if there is no point yet.
 */
export function insertionOf(sketch: Sketch, kind: MeasurementKind, place: LatLon, reachM: number): Vertex | null {
  const { project } = planeAt(place);
  const closed = kind === 'area';
  let best = { vertex: null as Vertex | null, offM: Infinity, asideM: 0 };
  // Outside a corner, both its edges are equally near. The tie goes to the edge whose line is farther from the place.
  function consider(vertex: Vertex, offM: number, asideM: number) {
    const wins = Math.abs(offM - best.offM) < TIE_M ? asideM > best.asideM : offM < best.offM;
    if (wins) best = { vertex, offM, asideM };
  }

  for (const ring of isCutting(sketch) ? [sketch.open] : ringRefsOf(sketch.parts)) {
    const line = ringAt(sketch.parts, ring).map(project);
    const count = line.length;
    if (count === 0 || (!closed && ring.ring > 0)) continue;
    const isRing = closed && count >= 3;
    for (let index = 1; index < count + Number(isRing); index++) {
      const [from, to] = [line[index - 1]!, line[index % count]!];
      const offM = distanceToSegment(HERE, from, to);
      const asideM = Math.abs(cross(from, to, HERE)) / (distance(from, to) || Infinity);
      if (isRing || offM <= reachM) consider({ ring, index }, offM, asideM);
    }
    if (isRing) continue;
    consider({ ring, index: count }, distance(HERE, line[count - 1]!), Infinity);
    consider({ ring, index: 0 }, distance(HERE, line[0]!), Infinity);
  }
  return best.vertex;
}
