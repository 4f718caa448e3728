import type { LatLon, Patch } from '@/types/geometry';
import type { Figures, MeasurementKind, Point } from '@/types/measurement';
import type { Part } from '@/types/shape';
import { oncePer } from '@/utils/once';
import { sumOf } from '@/utils/sumOf';
import { enclose, type Enclosure } from './enclosure';
import { distanceM } from './geodesic';
import { difference, NO_GROUND, union, type Ground } from './overlay';
import { mapRings, ringsOf, type PartOf } from './parts';
import { LEAST_AREA_M2, tallyOf, type RingSums, type Tally } from './tally';
import { combinedUncertaintyM2 } from './uncertainty';

export interface Measured {
  figures: Figures;
  /** The ground that the area counts, to shade. Outer rings run anticlockwise, and holes clockwise. */
  ground: Patch[];
  /** The places where a ring crosses itself by more than a walk's noise and overlap. */
  crossings: LatLon[];
}

export interface TalliedRing {
  tally: Tally;
  enclosure: Enclosure | null;
}

function traceRing(kind: MeasurementKind, points: Point[]): TalliedRing & { ground: Ground } {
  const tally = tallyOf(kind, points);
  if (kind === 'distance') return { tally, enclosure: null, ground: NO_GROUND };
  const enclosure = enclose(points, tally.meanAccuracyM());
  const { signedAreaM2 } = tally.sums();
  const outer = signedAreaM2 < 0 ? [points[0]!].concat(points.slice(1).reverse()) : points;
  const ground = enclosure ?? { patches: [{ outer, holes: [] }], areaM2: Math.abs(signedAreaM2) };
  return ground.areaM2 < LEAST_AREA_M2 ? { tally, enclosure: null, ground: NO_GROUND } : { tally, enclosure, ground };
}

/** A shorter ring is quick to trace, and its trace would take more memory than its points: an import holds thousands. */
const LEAST_REMEMBERED_POINTS = 100;

/** A ring's points never change. So an edit traces no long ring but the one that it replaces, and Finish none. */
const traceOnce = {
  area: oncePer((points: Point[]) => traceRing('area', points)),
  distance: oncePer((points: Point[]) => traceRing('distance', points)),
};

/** A part is its outline's ground less its cut-outs', and a shape is the ground that any part covers. */
export function traceShape(kind: MeasurementKind, parts: Part[]) {
  const rings = mapRings(kind, parts, (points) =>
    points.length < LEAST_REMEMBERED_POINTS ? traceRing(kind, points) : traceOnce[kind](points),
  );
  const grounds = mapRings(kind, rings, ({ ground }) => ground);
  const net = union(grounds.map(({ outline, cutouts }) => difference(outline, cutouts)));
  const gross = grounds.some(({ cutouts }) => cutouts.length > 0) ? union(grounds.map(({ outline }) => outline)) : net;
  return { rings, net, gross, crossings: ringsOf(kind, rings).flatMap(({ enclosure }) => enclosure?.marks ?? []) };
}

export function figuresOf(
  kind: MeasurementKind,
  parts: PartOf<TalliedRing>[],
  netM2: number,
  grossM2: number,
): Figures {
  const rings = ringsOf(kind, parts);
  const ofOutlines = (key: keyof RingSums) => sumOf(parts, ({ outline }) => outline.tally.sums()[key]);
  const ifArea = <T>(value: T) => (kind === 'area' ? value : null);
  const areaM2 = netM2 < LEAST_AREA_M2 ? 0 : netM2;
  return {
    pointCount: sumOf(rings, ({ tally }) => tally.sums().pointCount),
    lengthM: ofOutlines('lengthM'),
    bridgedM: ofOutlines('bridgedM'),
    closingM: ifArea(ofOutlines('closingM')),
    perimeterM: ifArea(ofOutlines('lengthM') + ofOutlines('closingM')),
    // Round-off must not read as a cut-out.
    areaM2: ifArea(grossM2 - areaM2 < LEAST_AREA_M2 ? grossM2 : areaM2),
    grossAreaM2: ifArea(grossM2),
    areaUncertaintyM2: ifArea(
      combinedUncertaintyM2(rings.map(({ tally, enclosure }) => tally.uncertaintyM2(enclosure))),
    ),
    selfCrossing: ifArea(parts.some(({ outline }) => outline.enclosure !== null)),
  };
}

/** A shape's exact figures on WGS84, with geodesic edges. A ring encloses ground by the non-zero winding rule. */
export function measure(kind: MeasurementKind, parts: Part[]): Measured {
  const { rings, net, gross, crossings } = traceShape(kind, parts);
  return { figures: figuresOf(kind, rings, net.areaM2, gross.areaM2), ground: net.patches, crossings };
}

const QUARTER_MERIDIAN_M = 10_000_000;

/**
 * Whether an area's outline leaves the hemisphere around its first point. Its figures may then mean nothing, since
 * each edge is taken the short way round, and the smaller side of a ring as its inside.
 */
export function isWorldSized(parts: Part[], { perimeterM }: Figures): boolean {
  if ((perimeterM ?? 0) < 2 * QUARTER_MERIDIAN_M) return false;
  return parts.some(({ outline }) => outline.some((point) => distanceM(outline[0]!, point) > QUARTER_MERIDIAN_M));
}
