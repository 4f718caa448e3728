import type { LatLon, Patch } from '@/types/geometry';
import { sumOf } from '@/utils/sumOf';
import { NON_ZERO } from './crossings';
import { edgesMeet } from './edges';
import { canEnclose, onGrid } from './grid';
import { marksOf } from './marks';
import { patchSize } from './ring';
import { patchesOf, trace } from './tracer';

/** A walk's noise draws loops and slivers up to about this many times its accuracy wide. */
const BLUR_PER_ACCURACY = 2;
/** Even with an exact receiver they can be this wide, since straight edges cut the corners between its points. */
const LEAST_BLUR_M = 1;

/** The width up to which a loop or a sliver is only noise. `accuracyM` is 0 for points placed by hand. */
export const blurAt = (accuracyM: number): number =>
  accuracyM === 0 ? 0 : Math.max(BLUR_PER_ACCURACY * accuracyM, LEAST_BLUR_M);

/** What a ring that crosses itself encloses. */
export interface Enclosure {
  areaM2: number;
  /** The part of the area that lies in pieces no wider than the noise. */
  sliverM2: number;
  patches: Patch[];
  /** The crossings worth showing. */
  marks: LatLon[];
}

/**
 * The ground that a ring winds around at least once, or `null` when the ring never meets itself.
 * `accuracyM` is 0 for points placed by hand.
 */
export function enclose(places: LatLon[], accuracyM: number): Enclosure | null {
  if (places.length < 4) return null;
  const grid = onGrid([places]);
  if (!edgesMeet(grid.rings.filter(canEnclose))) return null;

  const blurM = blurAt(accuracyM);
  const { polygons, rings, crossings, leastWidth } = trace(() => grid.rings, NON_ZERO);
  const patches = patchesOf(polygons, grid);
  const sizes = patches.map(patchSize);
  return {
    areaM2: sumOf(sizes, ({ areaM2 }) => areaM2),
    sliverM2: sumOf(sizes, ({ areaM2, widthM }) => (widthM < blurM ? areaM2 : 0)),
    patches,
    marks: marksOf(rings[0]!, crossings, Math.max(blurM / grid.unitM, leastWidth)).map(grid.placeAt),
  };
}
