import type { Patch } from '@/types/geometry';
import { sumOf } from '@/utils/sumOf';
import { clustersOf } from './clusters';
import { POSITIVE } from './crossings';
import { canEnclose, onGrid, type Vertex } from './grid';
import { offset } from './perturbation';
import { bordersOf, sizeOf } from './ring';
import { patchesOf, trace } from './tracer';

/** Patches that do not overlap, with outer rings anticlockwise and holes clockwise, and their area on WGS84. */
export interface Ground {
  patches: Patch[];
  areaM2: number;
}

export const NO_GROUND: Ground = { patches: [], areaM2: 0 };

/** More than rounding and perturbing can move two edges apart, in perturbations. */
export const HAIR = 3;

/** Snapped rings share edges. Growing them by a hair makes those overlap, so no crack or thread is left between. */
const grown = (rings: Vertex[][], perturbation: number): Vertex[][] =>
  rings.filter(canEnclose).map((ring) => offset(ring, HAIR * perturbation));

const groundOf = (patches: Patch[]): Ground => ({ patches, areaM2: sumOf(patches, (patch) => sizeOf(patch).areaM2) });

const hasPatches = ({ patches }: Ground): boolean => patches.length > 0;
const allBordersOf = (grounds: Ground[]) => grounds.flatMap(({ patches }) => patches.flatMap(bordersOf));

/** A grid is the coarser the farther it reaches, so grounds that lie apart are not put on the same one. */
const clustered = (grounds: Ground[]): Ground[][] =>
  clustersOf(grounds.filter(hasPatches), ({ patches }) => patches.map(({ outer }) => outer));

/** The ground that any of them covers: where their windings add up to more than zero. */
export function union(grounds: Ground[]): Ground {
  const merged = clustered(grounds).map((cluster) => {
    if (cluster.length === 1) return cluster[0]!;
    const grid = onGrid(allBordersOf(cluster));
    return groundOf(patchesOf(trace((size) => grown(grid.rings, size), POSITIVE).polygons, grid));
  });
  return { patches: merged.flatMap(({ patches }) => patches), areaM2: sumOf(merged, ({ areaM2 }) => areaM2) };
}

/** What is left of `kept` without all of `others`. Those are reversed, so that each takes 1 from the winding. */
export function difference(kept: Ground, others: Ground[]): Ground {
  if (!hasPatches(kept)) return kept;
  const removed = clustered([kept, ...others])[0]!.slice(1);
  if (removed.length === 0) return kept;
  const keptBorders = allBordersOf([kept]);
  const grid = onGrid(keptBorders.concat(allBordersOf(removed)));
  const keptRings = grid.rings.slice(0, keptBorders.length).filter(canEnclose);
  const removedRings = grid.rings.slice(keptBorders.length);
  const ringsFor = (size: number) => keptRings.concat(grown(removedRings, size).map((ring) => ring.reverse()));
  return groundOf(patchesOf(trace(ringsFor, POSITIVE).polygons, grid));
}
