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
 * The ground where the windings of `kept`, and of `others` times `sign`, add up to more than zero. The others are first
 * grown by a hair and half of `sharedM`, and the kept rings shrunk by a hair. Borders that coincide, or all but, are then
 * clearly inside or outside each other, so no crack or thread is left between them.
 */
function overlay(grid: Grid, kept: Vertex[][], sign: 1 | -1, others: Vertex[][], sharedM = 0): Patch[] {
  const growthAt = (size: number) => HAIR * size + sharedM / 2 / grid.unitM;
  const ringsFor = (size: number) => [
    ...kept.map((ring) => offset(ring, -HAIR * size)),
    ...others.map((ring) => offset(ring, growthAt(size))).map((ring) => (sign < 0 ? ring.reverse() : ring)),
  ];
  const { polygons, size } = trace(ringsFor, POSITIVE);
  return exactPatchesOf(polygons, grid, 2 * growthAt(size) + HAIR * size);
}

export const groundOf = (patches: Patch[]): Ground => ({
  patches,
  areaM2: sumOf(patches, (patch) => patchSize(patch).areaM2),
});

const hasPatches = ({ patches }: Ground): boolean => patches.length > 0;
const allBordersOf = (grounds: Ground[]) => grounds.flatMap(({ patches }) => patches.flatMap(bordersOf));

/** A larger grid is coarser, so areas that lie apart each get their own. */
const clustered = (grounds: Ground[]): Ground[][] =>
  clustersOf(grounds.filter(hasPatches), ({ patches }) => patches.map(({ outer }) => outer));

/** The ground that any of them covers. Borders within `sharedM` of each other count as one. */
export function union(grounds: Ground[], sharedM = 0): Ground {
  const merged = clustered(grounds).map((cluster) => {
    if (cluster.length === 1) return cluster[0]!;
    const grid = onGrid(allBordersOf(cluster));
    return groundOf(overlay(grid, [], 1, grid.rings.filter(canEnclose), sharedM));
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
  return groundOf(overlay(grid, keptRings, -1, removedRings, sharedM));
}

/** The patches that `lines` leave of the ground on `grid`. Each line is taken out as a ring that runs there and back. */
export function cutAlong(grid: Grid, lines: LatLon[][]): Patch[] {
  const slits = lines
    .map((line) => line.concat(line.slice(1, -1).reverse()).map(grid.vertexAt).filter(differsFromNext))
    .filter((slit) => slit.length >= 2);
  return overlay(grid, grid.rings.filter(canEnclose), -1, slits);
}
