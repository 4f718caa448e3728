import type { LatLon, Patch } from '@/types/geometry';
import type { Figures, MeasurementKind, Point } from '@/types/measurement';
import { enclose, type Enclosure } from './enclosure';
import { createTally } from './tally';

export interface Measured {
  figures: Figures;
  /** The ground that the area counts, to shade. */
  ground: Patch[];
  /** The places where the outline crosses itself by more than a walk's noise and overlap. */
  crossings: LatLon[];
}

export function withGround(outline: LatLon[], figures: Figures, enclosure: Enclosure | null): Measured {
  if (!figures.areaM2) return { figures, ground: [], crossings: [] };
  return { figures, ground: enclosure?.ground ?? [{ outer: outline, holes: [] }], crossings: enclosure?.marks ?? [] };
}

/** A shape's exact figures on WGS84, with geodesic edges. An area is the ground enclosed by non-zero winding. */
export function measure(kind: MeasurementKind, points: Point[]): Measured {
  const tally = createTally(kind);
  points.forEach(tally.add);
  const enclosure = kind === 'area' ? enclose(points, tally.meanAccuracyM()) : null;
  return withGround(points, tally.figures(enclosure), enclosure);
}
