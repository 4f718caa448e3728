import type { LatLon, Patch } from '@/types/geometry';
import { borderCrossings } from './borderCrossings';
import { nested, traceBorders } from './borders';
import { meetsItself, nudged, onGrid, OUTSIDE } from './grid';
import { marksOf } from './marks';
import type { XY } from '@/domain/plane';
import { ringOf } from './ring';

/** In grid units. Only an outline that repeats the very same edges many times needs more than the first. */
const NUDGES = [1, 8, 64, 512, 4096, 32_768];
/** A walk's noise draws loops and slivers up to about this many times its accuracy wide. */
const BLUR_PER_ACCURACY = 2;
/** The corners that its points cut draw them this wide, however good the receiver. */
const LEAST_BLUR_M = 1;
const EFFORT_PER_STEP = 0.2;
const EFFORT_PER_CROSSING = 3;

/** What an outline that crosses itself encloses. */
export interface Enclosure {
  areaM2: number;
  /** The part of the area that lies in pieces no wider than the noise. */
  sliverM2: number;
  ground: Patch[];
  /** What tracing it cost, where each vertex of a plain outline costs 1. */
  effort: number;
  /** The crossings worth showing. */
  marks: LatLon[];
}

/** Round-off can misplace a crossing where edges all but coincide. The borders then fail to join: nudge harder. */
function bordersOf(closed: XY[]) {
  for (const nudge of NUDGES) {
    const ring = nudged(closed, nudge);
    const { crossings, steps } = borderCrossings(ring, OUTSIDE);
    const loops = traceBorders(ring, crossings);
    // A narrower loop than this was made by rounding and nudging.
    if (loops) return { ring, crossings, loops, steps, leastWidth: 2 * nudge };
  }
  throw new Error('The borders of an outline did not join up');
}

function sizeOf({ outer, holes }: Patch): { areaM2: number; widthM: number } {
  const rings = [outer, ...holes].map(ringOf);
  // Holes run against their outer ring, so the signed sum takes them out.
  const areaM2 = Math.abs(rings.reduce((sum, ring) => sum + ring.signedAreaM2, 0));
  return { areaM2, widthM: (2 * areaM2) / rings.reduce((sum, ring) => sum + ring.lengthM + ring.closingM, 0) };
}

/**
 * The ground that an outline winds around at least once, or `null` when the outline never meets itself.
 * `accuracyM` is 0 for points placed by hand.
 */
export function enclose(places: LatLon[], accuracyM: number): Enclosure | null {
  if (places.length < 4) return null;
  const { closed, unitM, placeOf } = onGrid(places);
  if (!meetsItself(closed)) return null;

  const blurM = accuracyM === 0 ? 0 : Math.max(BLUR_PER_ACCURACY * accuracyM, LEAST_BLUR_M);
  const { ring, crossings, loops, steps, leastWidth } = bordersOf(closed);
  const ground = nested(loops, leastWidth).map(({ outer, holes }) => ({
    outer: outer.map(placeOf),
    holes: holes.map((hole) => hole.map(placeOf)),
  }));
  const sizes = ground.map(sizeOf);
  return {
    areaM2: sizes.reduce((sum, { areaM2 }) => sum + areaM2, 0),
    sliverM2: sizes.reduce((sum, { areaM2, widthM }) => (widthM < blurM ? sum + areaM2 : sum), 0),
    ground,
    effort: ring.length + EFFORT_PER_STEP * steps + EFFORT_PER_CROSSING * crossings.length,
    marks: marksOf(ring, crossings, Math.max(blurM / unitM, leastWidth)).map(placeOf),
  };
}
