import type { LatLon, Patch } from '@/types/geometry';
import { sumOf } from '@/utils/sumOf';
import { clustersOf } from './clusters';
import { POSITIVE } from './crossings';
import { canEnclose, differsFromNext, onGrid, type Grid, type Vertex } from './grid';
import { exactPatchesOf } from './junctions';
import { offset } from './perturbation';
import { bordersOf, patchSize } from './ring';
import { trace } from './tracer';

/** Patches that do not overlap, with outer rings anticlockwise and holes clockwise, and their area on WGS84. */
export interface Ground {
  patches: Patch[];
  areaM2: number;
}

export const NO_GROUND: Ground = { patches: [], areaM2: 0 };

/** More than rounding and perturbing can move two edges apart, in perturbations. */
export const HAIR = 3;

/**
 * The ground where the windings add up to more than zero. `ringsFor` is given a function that grows rings by a hair and
 * half of `sharedM`. Borders that all but coincide then overlap, so no crack or thread is left between them.
 */
function overlay(grid: Grid, sharedM: number, ringsFor: (grown: (rings: Vertex[][]) => Vertex[][]) => Vertex[][]) {
  const growthAt = (size: number) => HAIR * size + sharedM / 2 / grid.unitM;
  const { polygons, size } = trace(
    (perturbation) => ringsFor((rings) => rings.map((ring) => offset(ring, growthAt(perturbation)))),
    POSITIVE,
  );
  return exactPatchesOf(polygons, grid, 2 * growthAt(size) + size);
}

const reversed = (rings: Vertex[][]): Vertex[][] => rings.map((ring) => ring.reverse());

export const groundOf = (patches: Patch[]): Ground => ({
  patches,
  areaM2: sumOf(patches, (patch) => patchSize(patch).areaM2),
});

const hasPatches = ({ patches }: Ground): boolean => patches.length > 0;
const allBordersOf = (grounds: Ground[]) => grounds.flatMap(({ patches }) => patches.flatMap(bordersOf));

/** A grid is the coarser the farther it reaches, so grounds that lie apart are not put on the same one. */
const clustered = (grounds: Ground[]): Ground[][] =>
  clustersOf(grounds.filter(hasPatches), ({ patches }) => patches.map(({ outer }) => outer));

/** The ground that any of them covers. Borders within `sharedM` of each other count as one. */
export function union(grounds: Ground[], sharedM = 0): Ground {
  const merged = clustered(grounds).map((cluster) => {
    if (cluster.length === 1) return cluster[0]!;
    const grid = onGrid(allBordersOf(cluster));
    return groundOf(overlay(grid, sharedM, (grown) => grown(grid.rings.filter(canEnclose))));
  });
  return { patches: merged.flatMap(({ patches }) => patches), areaM2: sumOf(merged, ({ areaM2 }) => areaM2) };
}

/** What is left of `kept` without all of `others`. Those are reversed, so that each takes 1 from the winding. */
export function difference(kept: Ground, others: Ground[], sharedM = 0): Ground {
  if (!hasPatches(kept)) return kept;
  const removed = clustered([kept, ...others])[0]!.slice(1);
  if (removed.length === 0) return kept;
  const keptBorders = allBordersOf([kept]);
  const grid = onGrid(keptBorders.concat(allBordersOf(removed)));
  const keptRings = grid.rings.slice(0, keptBorders.length).filter(canEnclose);
  const removedRings = grid.rings.slice(keptBorders.length).filter(canEnclose);
  return groundOf(overlay(grid, sharedM, (grown) => keptRings.concat(reversed(grown(removedRings)))));
}

/** The patches that `lines` leave of the ground on `grid`. Each line is taken out as a ring that runs there and back. */
export function cutAlong(grid: Grid, lines: LatLon[][]): Patch[] {
  const slits = lines
    .map((line) => line.concat(line.slice(1, -1).reverse()).map(grid.vertexAt).filter(differsFromNext))
    .filter((slit) => slit.length >= 2);
  return overlay(grid, 0, (grown) => grid.rings.filter(canEnclose).concat(reversed(grown(slits))));
}
