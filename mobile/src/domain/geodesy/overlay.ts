import type { Patch } from '@/types/geometry';
import { sumOf } from '@/utils/sumOf';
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

const isEmpty = ({ patches }: Ground): boolean => patches.length === 0;
const allBordersOf = (grounds: Ground[]) => grounds.flatMap(({ patches }) => patches.flatMap(bordersOf));

/** The ground that any of them covers: where their windings add up to more than zero. */
export function union(grounds: Ground[]): Ground {
  const present = grounds.filter((ground) => !isEmpty(ground));
  if (present.length <= 1) return present[0] ?? NO_GROUND;
  const grid = onGrid(allBordersOf(present));
  return groundOf(patchesOf(trace((size) => grown(grid.rings, size), POSITIVE).polygons, grid));
}

/** What is left of `kept` without all of `removed`. Those are reversed, so that each takes 1 from the winding. */
export function difference(kept: Ground, removed: Ground[]): Ground {
  if (isEmpty(kept) || removed.every(isEmpty)) return kept;
  const keptBorders = allBordersOf([kept]);
  const grid = onGrid(keptBorders.concat(allBordersOf(removed)));
  const keptRings = grid.rings.slice(0, keptBorders.length).filter(canEnclose);
  const removedRings = grid.rings.slice(keptBorders.length);
  const ringsFor = (size: number) => keptRings.concat(grown(removedRings, size).map((ring) => ring.reverse()));
  return groundOf(patchesOf(trace(ringsFor, POSITIVE).polygons, grid));
}
