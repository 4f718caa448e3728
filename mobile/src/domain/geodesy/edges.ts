import { cross, distanceToSegment, lerp, type XY } from '@/domain/plane';
import { joinByPlace, joinInOrder, leaf, someNearPair, type BoxTree } from './boxTree';

/** The edge that leads from vertex `index` of a ring to the next. */
export interface Edge {
  a: XY;
  b: XY;
  ring: number;
  index: number;
}

function edgeLeaf(edge: Edge): BoxTree<Edge> {
  const { x: ax, y: ay } = edge.a;
  const { x: bx, y: by } = edge.b;
  return leaf(edge, ax < bx ? ax : bx, ay < by ? ay : by, ax < bx ? bx : ax, ay < by ? by : ay);
}

export const edgesOf = (vertices: XY[], ring: number): Edge[] =>
  vertices.map((a, index) => ({ a, b: vertices[index + 1] ?? vertices[0]!, ring, index }));

export const edgeTree = (rings: Edge[][]): BoxTree<Edge> =>
  joinByPlace(rings.map((edges) => joinInOrder(edges.map(edgeLeaf))));

export const areAdjacent = (p: Edge, q: Edge): boolean => p.b === q.a || p.a === q.b;

export const isLeftOf = ({ a, b }: Edge, point: XY): boolean => cross(a, b, point) > 0;

const reachesLineOf = (p: Edge, q: Edge): boolean => cross(q.a, q.b, p.a) * cross(q.a, q.b, p.b) <= 0;

const intersect = (p: Edge, q: Edge): boolean => reachesLineOf(p, q) && reachesLineOf(q, p);

/** Rounding to the grid can part a vertex from the edge that it lay on by this much. */
const ROUNDING = Math.SQRT2;

const endsOn = ({ a, b }: Edge, q: Edge): boolean =>
  distanceToSegment(a, q.a, q.b) <= ROUNDING || distanceToSegment(b, q.a, q.b) <= ROUNDING;

/** Whether `test` holds for some pair of nearby edges, not counting consecutive ones. */
const somePair = (rings: XY[][], test: (p: Edge, q: Edge) => boolean): boolean =>
  rings.length > 0 && someNearPair(edgeTree(rings.map(edgesOf)), (p, q) => !areAdjacent(p, q) && test(p, q));

/** Whether any two edges cross or touch. */
export const edgesMeet = (rings: XY[][]): boolean => somePair(rings, intersect);

/** Whether any two edges cross or touch, or may have done so before they were rounded to the grid. */
export const edgesMayMeet = (rings: XY[][]): boolean =>
  somePair(rings, (p, q) => intersect(p, q) || endsOn(p, q) || endsOn(q, p));

/** The winding number just to the right of an edge, `share` of the way along it, by casting a ray eastwards. */
export function windingRightOf(tree: BoxTree<Edge>, edge: Edge, share: number): number {
  const from = lerp(edge.a, edge.b, share);
  function cast(node: BoxTree<Edge>): number {
    if (node.minY > from.y || node.maxY <= from.y || node.maxX < from.x) return 0;
    if (node.first) return cast(node.first) + cast(node.second);
    const passed = node.item;
    const fromLeft = passed !== edge && isLeftOf(passed, from);
    if (passed.b.y > passed.a.y) return fromLeft ? 1 : 0;
    return fromLeft ? 0 : -1;
  }
  return cast(tree);
}
