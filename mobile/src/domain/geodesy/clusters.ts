import type { LatLon } from '@/types/geometry';
import { createUnionFind } from '@/utils/groups';
import { joinByPlace, leaf, someNearPair } from './boxTree';
import { withLongEdgesSplit } from './grid';
import { planeAt, type Plane } from './stereographic';

/** Boxes are this much larger than their rings, so that rings which share an edge fall in one cluster. */
const MARGIN_M = 1;

function leafOf<T>(item: T, rings: LatLon[][], plane: Plane) {
  let [minX, minY, maxX, maxY] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const ring of rings) {
    withLongEdgesSplit(ring).forEach((place) => {
      const { x, y } = plane.project(place);
      if (x < minX) minX = x;
      if (y < minY) minY = y;
      if (x > maxX) maxX = x;
      if (y > maxY) maxY = y;
    });
  }
  return leaf(item, minX, minY, maxX + MARGIN_M, maxY + MARGIN_M);
}

/** Groups the items whose bounding boxes meet, directly or through others. They keep their order. */
export function clustersOf<T>(items: T[], ringsOf: (item: T) => LatLon[][]): T[][] {
  if (items.length <= 1) return items.map((item) => [item]);
  const plane = planeAt(ringsOf(items[0]!)[0]![0]!);
  const { join, groupsOf } = createUnionFind<T>();
  someNearPair(joinByPlace(items.map((item) => leafOf(item, ringsOf(item), plane))), (a, b) => {
    join(a, b);
    return false;
  });
  return groupsOf(items);
}
