import { lerp, distance, cross, type XY } from '@/domain/plane';
import { countBelow } from './sorted';
import { stopsAlong, type Crossing } from './crossings';

/** Outer rings run anticlockwise, and holes clockwise. */
export interface Plot {
  outer: XY[];
  holes: XY[][];
}

/**
 * The loops between enclosed and open ground, each with the enclosed side on its left. A loop follows the ring and
 * changes edge at each crossing. `null` if the crossings do not join up.
 */
export function traceBorders(closed: XY[], crossings: Crossing[]): XY[][] | null {
  const count = closed.length - 1;
  if (crossings.length === 0) return [sized(closed).area > 0 ? closed.slice(1) : closed.slice(1).reverse()];
  const stops = stopsAlong(closed, crossings);
  const seen = new Map<Crossing, number>();
  const twins = stops.map(() => 0);
  stops.forEach(({ crossing }, k) => {
    const twin = seen.get(crossing);
    if (twin === undefined) return seen.set(crossing, k);
    twins[k] = twin;
    twins[twin] = k;
  });

  const rightOf = (k: number): number => stops[k]!.crossing.winding + stops[k]!.rise;
  const traced = new Uint8Array(stops.length);
  const loops: XY[][] = [];
  for (let first = 0; first < stops.length; first++) {
    const winding = rightOf(first);
    if (traced[first] || (winding !== 0 && winding !== -1)) continue;
    const loop: XY[] = [];
    for (let k = first; !traced[k]; k = twins[(k + 1) % stops.length]!) {
      traced[k] = 1;
      if (rightOf(twins[(k + 1) % stops.length]!) !== winding) return null;
      const lastEdge = stops[k + 1]?.edge ?? stops[0]!.edge + count;
      loop.push(stops[k]!.crossing);
      for (let edge = stops[k]!.edge + 1; edge <= lastEdge; edge++) loop.push(closed[edge % count]!);
    }
    loops.push(winding === 0 ? loop : loop.reverse());
  }
  return loops;
}

function sized(loop: XY[]) {
  let turn = 0;
  let length = 0;
  loop.forEach((b, k) => {
    const a = loop[k - 1] ?? loop[loop.length - 1]!;
    turn += cross(loop[0]!, a, b);
    length += distance(a, b);
  });
  return { loop, area: turn / 2, width: Math.abs(turn) / length };
}

/** Those of `points`, sorted by their `ys`, that lie inside `loop`. */
function inside<T extends XY>(loop: XY[], points: T[], ys: number[]): Set<T> {
  const found = new Set<T>();
  let a = loop.at(-1)!;
  let from = countBelow(ys, a.y);
  const west = loop.reduce((least, { x }) => Math.min(least, x), Infinity);
  for (const b of loop) {
    const to = countBelow(ys, b.y);
    for (let k = Math.min(from, to); k < Math.max(from, to); k++) {
      const point = points[k]!;
      if (point.x > west && cross(a, b, point) > 0 === to > from && !found.delete(point)) found.add(point);
    }
    a = b;
    from = to;
  }
  return found;
}

/** Gives each hole to the smallest outer ring round it. Loops narrower than `leastWidth` are dropped. */
export function nested(loops: XY[][], leastWidth: number): Plot[] {
  const kept = loops.map(sized).filter(({ width }) => width > leastWidth);
  const plots = kept
    .filter(({ area }) => area > 0)
    .sort((a, b) => b.area - a.area)
    .map(({ loop }): Plot => ({ outer: loop, holes: [] }));
  const holes = kept
    .filter(({ area }) => area < 0)
    .map(({ loop }) => ({ ...lerp(loop[0]!, loop[1]!, 0.5), loop, owner: plots[0] }))
    .sort((a, b) => a.y - b.y);
  const ys = holes.map(({ y }) => y);
  // A hole that no smaller ring holds lies in the largest.
  for (const plot of plots.slice(1)) inside(plot.outer, holes, ys).forEach((hole) => (hole.owner = plot));
  for (const { loop, owner } of holes) owner?.holes.push(loop);
  return plots;
}
