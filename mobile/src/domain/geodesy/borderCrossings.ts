import { someNearPair, type BoxTree } from './boxTree';
import { searchCells } from './cellSearch';
import { crossingOf, isOnBorder, stopsAlong, type Crossing, type FillRule } from './crossings';
import { windingRightOf, type Edge } from './edges';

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
export const borderCrossings = (rings: Edge[][], tree: BoxTree<Edge>, fills: FillRule): Crossing[] =>
  searchPairs(rings, tree, fills) ?? searchCells(rings.flat(), fills);
