// An edge whose two ends lie on one saved outline can take that outline's corners along.
import type { LatLon } from '@/types/geometry';
import type { MeasurementKind } from '@/types/measurement';
import { ringAt } from '../geodesy/parts';
import type { Selection, Vertex } from './selection';
import { latelyPlaced, ringRefsOf, type Sketch } from './sketch';

/** The corners of a saved outline between two places on it. */
interface Way {
  corners: LatLon[];
  /** None of them is farther from the straight edge than the snap distance. */
  isClose: boolean;
}

/** Finds the way between two places. It passes none of `avoided`. */
export type WayFinder = (from: LatLon, to: LatLon, avoided: LatLon[]) => Way | null;

/** A way for the edge that leads to point `index`. An area's closing edge leads to the point after the last. */
export interface EdgeWay extends Way, Vertex {
  from: LatLon;
  to: LatLon;
}

/** The ways for the edges on both sides of a point, in the ring's order. */
export function waysBeside({ parts }: Sketch, kind: MeasurementKind, vertex: Vertex, find: WayFinder): EdgeWay[] {
  const { ring } = vertex;
  const points = ringAt(parts, ring);
  const isRing = kind === 'area' && points.length >= 3;
  const at = (index: number) => (isRing ? points.at(index % points.length) : points[index]);
  const edges = vertex.index === 0 ? [1, points.length] : [vertex.index, vertex.index + 1];
  return edges.flatMap((index) => {
    const [from, to] = [at(index - 1), at(index)];
    // A way over the next point on either side would run back along the ring itself.
    const avoided = [at(index - 2) ?? [], at(index + 1) ?? []].flat();
    const way = from && to && find(from, to, avoided);
    return way ? { ...way, ring, index, from, to } : [];
  });
}

/** The points whose edges may be offered a way: the one that is selected, or else the last few that were placed. */
export function verticesInFocus(sketch: Sketch, selection: Selection | null): Vertex[] {
  if (selection) return selection.indexes.length === 1 ? [{ ring: selection.ring, index: selection.indexes[0]! }] : [];
  return latelyPlaced(sketch).flatMap((point) =>
    ringRefsOf(sketch.parts)
      .map((ring) => ({ ring, index: ringAt(sketch.parts, ring).lastIndexOf(point) }))
      .filter(({ index }) => index >= 0),
  );
}
