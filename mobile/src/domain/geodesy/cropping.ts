// Lets a long border be compared with many small areas, tracing for each only the stretch that lies near it.
import { boxOf, grown, type Box, type Pair, type XY } from '@/domain/plane';
import { canEnclose, GRID_REACH, onGrid, withLongEdgesSplit, type Vertex } from './grid';
import { difference, groundOf, type Ground } from './overlay';
import { bordersOf } from './ring';

/** More than a geodesic strays from the straight line between its ends, within `reachM` of the plane's origin. */
const bowM = (reachM: number): number => 1 + reachM ** 2 / 6_400_000;

/** The Cohen–Sutherland outcode: a bit for each side of the box that the point lies beyond. */
const outcode = ({ x, y }: XY, { minX, minY, maxX, maxY }: Box): number =>
  (x < minX ? 1 : x > maxX ? 2 : 0) | (y < minY ? 4 : y > maxY ? 8 : 0);

/** The ring with a shortcut for each run of vertices beyond one side of the box. Inside the box it winds as before. */
function cropped(ring: Vertex[], box: Box): Vertex[] {
  const kept: Vertex[] = [];
  let [runSides, lastSides] = [0, 0];
  for (let k = 0; k < ring.length; k++) {
    const sides = outcode(ring[k]!, box);
    if (runSides & sides) {
      kept[kept.length - 1] = ring[k]!;
      runSides &= sides;
    } else {
      kept.push(ring[k]!);
      runSides = lastSides & sides;
    }
    lastSides = sides;
  }
  return kept;
}

/** A function that gives what is left of any ground without `removed`, as `difference` does. */
export function createRemover(removed: Ground, sharedM: number): (kept: Ground) => Ground {
  if (removed.patches.length === 0) return (kept) => kept;
  const { rings, unitM, vertexAt } = onGrid(removed.patches.flatMap(bordersOf));
  const margin = bowM(GRID_REACH * unitM) / unitM;
  return (kept) => {
    const corners = kept.patches.flatMap(({ outer }) => withLongEdgesSplit(outer).map(vertexAt));
    const near = grown(boxOf(corners.map(({ x, y }): Pair => [x, y])), margin);
    const far = grown(near, margin);
    // Holes stay holes, since they keep their direction.
    const patches = rings
      .map((ring) => cropped(ring, far))
      .filter(canEnclose)
      .map((ring) => ({ outer: ring.map(({ place }) => place!), holes: [] }));
    const left = difference(kept, [{ ...removed, patches }], sharedM);
    // Shortcuts that cross each other can enclose ground of their own, but only far from `kept`.
    const real = left.patches.filter(({ outer }) => outcode(vertexAt(outer[0]!), near) === 0);
    return real.length < left.patches.length ? groundOf(real) : left;
  };
}
