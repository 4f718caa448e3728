import type { XY } from '@/domain/plane';
import { someNearPair, type BoxTree } from './boxTree';
import { searchCells } from './cellSearch';
import { crossingOf, isOnBorder, stopsAlong, type Crossing, type FillRule, type Stop } from './crossings';
import { edgesOf, edgeTree, windingRightOf, type Edge } from './edges';

/** The stretch of a ring from one border crossing to the next. */
interface Arc {
  from: Stop;
  to: Stop;
  /** How many of the ring's vertices it passes. */
  vertexCount: number;
  followed: boolean;
}

const windingAhead = ({ crossing, rise }: Stop): number => crossing.winding + rise;

/** The two arcs that leave each crossing. The `rise` of the stop that an arc starts from is its index. */
function arcsByCrossing(rings: XY[][], stopsByRing: Stop[][]): Map<Crossing, Arc[]> {
  const leaving = new Map<Crossing, Arc[]>();
  stopsByRing.forEach((stops, ring) =>
    stops.forEach((from, k) => {
      const to = stops[k + 1] ?? stops[0]!;
      const vertexCount = to.edge.index - from.edge.index + (to === stops[0] ? rings[ring]!.length : 0);
      const arcs = leaving.get(from.crossing) ?? [];
      arcs[from.rise] = { from, to, vertexCount, followed: false };
      leaving.set(from.crossing, arcs);
    }),
  );
  return leaving;
}

/** With more near pairs of edges than these, searching by cells is quicker than trying them all. */
const mostPairs = (ringCount: number, edgeCount: number): number => 1000 + 50 * ringCount + 3 * edgeCount;

/** Tries every pair of near edges, then carries the winding number along each ring. `null` if they are too many. */
function searchPairs(rings: Edge[][], tree: BoxTree<Edge>, fills: FillRule): Crossing[] | null {
  const crossings: Crossing[] = [];
  let pairsLeft = mostPairs(rings.length, tree.size);
  const tooMany = someNearPair(tree, (p, q) => {
    const crossing = crossingOf(p, q);
    if (crossing) crossings.push(crossing);
    return --pairsLeft < 0;
  });
  if (tooMany) return null;

  for (const stops of stopsAlong(rings.length, crossings)) {
    if (!stops[0]) continue;
    let onRight = windingRightOf(tree, stops[0].edge, stops[0].share / 2);
    for (const { crossing, rise } of stops) {
      crossing.winding = onRight + rise - 1;
      onRight = crossing.winding + rise;
    }
  }
  return crossings.filter((crossing) => isOnBorder(crossing, fills));
}

/** The crossings on the border of the ground. Lap upon lap has millions of others, which do not shape it. */
const borderCrossings = (rings: Edge[][], tree: BoxTree<Edge>, fills: FillRule): Crossing[] =>
  searchPairs(rings, tree, fills) ?? searchCells(rings.flat(), fills);

/**
 * The loops round the ground, each with the ground on its left, by Weiler–Atherton traversal: a loop follows a ring
 * and changes to the other edge at each crossing. `null` if round-off kept the crossings from joining up.
 */
export function traceBorders(rings: XY[][], fills: FillRule): { loops: XY[][]; crossings: Crossing[] } | null {
  const edges = rings.map(edgesOf);
  const tree = edgeTree(edges);
  const crossings = borderCrossings(edges, tree, fills);
  const stopsByRing = stopsAlong(rings.length, crossings);
  const leaving = arcsByCrossing(rings, stopsByRing);

  const loops: XY[][] = [];
  const isBorder = (onRight: number) => fills(onRight) !== fills(onRight + 1);
  const keep = (loop: XY[], onRight: number) => loops.push(fills(onRight) ? loop.reverse() : loop);

  // A ring that has no crossing on the border lies wholly on it or wholly off it.
  rings.forEach((vertices, ring) => {
    if (stopsByRing[ring]!.length > 0) return;
    const onRight = windingRightOf(tree, edges[ring]![0]!, 0.5);
    if (isBorder(onRight)) keep(vertices.slice(), onRight);
  });

  for (let arc of [...leaving.values()].flat()) {
    const onRight = windingAhead(arc.from);
    if (arc.followed || !isBorder(onRight)) continue;
    const loop: XY[] = [];
    while (!arc.followed) {
      const { from, to, vertexCount } = arc;
      const vertices = rings[from.edge.ring]!;
      loop.push(from.crossing);
      for (let k = 1; k <= vertexCount; k++) loop.push(vertices[(from.edge.index + k) % vertices.length]!);
      arc.followed = true;
      arc = leaving.get(to.crossing)![1 - to.rise]!;
      if (windingAhead(arc.from) !== onRight) return null;
    }
    keep(loop, onRight);
  }
  return { loops, crossings };
}
