import { cross, distance, lerp, type XY } from '@/domain/plane';

/** The outer ring runs anticlockwise, and holes clockwise. */
export interface Polygon {
  outer: XY[];
  holes: XY[][];
}

/** A loop's signed area, by the shoelace formula, and its mean width. */
function sized(loop: XY[]) {
  let twiceArea = 0;
  let length = 0;
  loop.forEach((a, k) => {
    const b = loop[k + 1] ?? loop[0]!;
    twiceArea += cross(loop[0]!, a, b);
    length += distance(a, b);
  });
  return { loop, area: twiceArea / 2, width: Math.abs(twiceArea) / length };
}

/** How many of the ascending `values` lie below `value`, by binary search. */
function countBelow(values: number[], value: number): number {
  let low = 0;
  let high = values.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (values[middle]! < value) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Those of `points`, sorted by their `ys`, that lie inside `loop`: a ray eastwards crosses an odd number of edges. */
function inside<T extends XY>(loop: XY[], points: T[], ys: number[]): Set<T> {
  const found = new Set<T>();
  let a = loop.at(-1)!;
  let from = countBelow(ys, a.y);
  const west = loop.reduce((least, { x }) => Math.min(least, x), Infinity);
  for (const b of loop) {
    const to = countBelow(ys, b.y);
    for (let k = Math.min(from, to); k < Math.max(from, to); k++) {
      const point = points[k]!;
      const crossed = point.x > west && cross(a, b, point) * (to - from) > 0;
      if (crossed && !found.delete(point)) found.add(point);
    }
    a = b;
    from = to;
  }
  return found;
}

/** Gives each hole to the smallest outer ring round it. Loops narrower than `leastWidth` are dropped. */
export function nested(loops: XY[][], leastWidth: number): Polygon[] {
  const kept = loops.map(sized).filter(({ width }) => width > leastWidth);
  const polygons = kept
    .filter(({ area }) => area > 0)
    .sort((a, b) => b.area - a.area)
    .map(({ loop }): Polygon => ({ outer: loop, holes: [] }));
  const holes = kept
    .filter(({ area }) => area < 0)
    .map(({ loop }) => ({ ...lerp(loop[0]!, loop[1]!, 0.5), loop, owner: polygons[0] }))
    .sort((a, b) => a.y - b.y);
  const ys = holes.map(({ y }) => y);
  // A hole that no smaller ring holds lies in the largest.
  for (const polygon of polygons.slice(1)) inside(polygon.outer, holes, ys).forEach((hole) => (hole.owner = polygon));
  for (const { loop, owner } of holes) owner?.holes.push(loop);
  return polygons;
}
