import type { Bounds } from './geometry';
import type { Outline } from './library';
import type { Figures, MeasurementKind, MeasurementMethod, Point } from './measurement';

/** An outline, and the rings cut out of it. A ring does not repeat its first point. A distance uses only the outline. */
export interface Part {
  outline: Point[];
  cutouts: Point[][];
}

/** The points of a draft or a measurement. A saved shape's places never change: an edit makes another shape. */
export interface Shape {
  id: string;
  parts: Part[];
}

/** One ring of a shape. Ring 0 is the part's outline, and ring 1 its first cut-out. */
export interface RingRef {
  part: number;
  ring: number;
}

/** What is kept beside a saved shape's points, so that lists, totals and the map need not read them. */
export interface ShapeSummary {
  id: string;
  kind: MeasurementKind;
  method: MeasurementMethod;
  figures: Figures;
  bounds: Bounds;
  outline: Outline;
}
