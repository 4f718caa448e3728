import type { LatLon } from '@/types/geometry';
import type { Outline } from '@/types/library';
import type { MeasurementKind } from '@/types/measurement';
import type { Part } from '@/types/shape';
import type { Measured } from '../geodesy/measure';
import { ringsOf } from '../geodesy/parts';
import { bordersOf, ringOf } from '../geodesy/ring';
import { createThinner } from '../geodesy/simplify';

const POINTS_PER_RING = 200;
const MOST_POINTS = 600;
/** GPS noise can leave thousands of slivers. The ground may have this many more rings than the shape. */
const MOST_EXTRA_RINGS = 20;

/** Thins rings to a shared size, and rounds them to a centimetre, which keeps the stored text short. */
function createShortener(rings: LatLon[][]) {
  const thin = createThinner(rings, Math.min(POINTS_PER_RING * rings.length, MOST_POINTS));
  return (ring: LatLon[]): LatLon[] =>
    thin(ring).map(({ lat, lon }) => ({ lat: Number(lat.toFixed(7)), lon: Number(lon.toFixed(7)) }));
}

function largest(rings: LatLon[][], count: number): LatLon[][] {
  if (rings.length <= count) return rings;
  const sized = rings.map((ring) => ({ ring, areaM2: Math.abs(ringOf(ring).signedAreaM2) }));
  return sized
    .sort((a, b) => b.areaM2 - a.areaM2)
    .slice(0, count)
    .map(({ ring }) => ring);
}

/** The copy of a shape that the map draws, which does not grow however long the walk was. */
export function outlineOf(kind: MeasurementKind, parts: Part[], { figures, ground }: Measured): Outline {
  const rings = ringsOf(kind, parts);
  const lines = rings.map(createShortener(rings));
  if (kind === 'distance' || (rings.length === 1 && !figures.selfCrossing)) return { lines, ground: null };

  const shown = new Set(largest(ground.flatMap(bordersOf), rings.length + MOST_EXTRA_RINGS));
  const shorten = createShortener([...shown]);
  return {
    lines,
    ground: ground
      .filter(({ outer }) => shown.has(outer))
      .map(({ outer, holes }) => ({
        outer: shorten(outer),
        holes: holes.filter((hole) => shown.has(hole)).map(shorten),
      })),
  };
}
