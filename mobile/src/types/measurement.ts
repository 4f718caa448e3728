import type { LatLon } from './geometry';

export type MeasurementKind = 'area' | 'distance';
/** `gpsEdited` is a walk that was mended or completed by hand. */
export type MeasurementMethod = 'gps' | 'gpsEdited' | 'manual' | 'imported';

/** One reading of the receiver. `t` is in milliseconds since 1970; `elevM` is above sea level. */
export interface Fix extends LatLon {
  t: number;
  elevM: number | null;
  accuracyM: number | null;
}

export interface Point extends LatLon {
  /** Above sea level (EGM96); `null` when unknown. */
  elevM: number | null;
  accuracyM: number | null;
  /** ISO 8601. */
  t: string | null;
  /** The edge that leads to this point bridges a pause or lost signal. */
  afterGap: boolean;
}

/** What a shape measures. `null` marks what does not apply to its kind or method. */
export interface Figures {
  pointCount: number;
  /** Along the points, without the closing edge. */
  lengthM: number;
  perimeterM: number | null;
  /** Net: the enclosed ground less all that the cut-outs enclose. */
  areaM2: number | null;
  /** With nothing cut out. */
  grossAreaM2: number | null;
  /** Half the width of the area's 95 % interval. */
  areaUncertaintyM2: number | null;
  selfCrossing: boolean | null;
  /** The summed length of the edges that bridge pauses and lost signal. */
  bridgedM: number;
  /** The edge from the last point back to the first. */
  closingM: number | null;
}

export interface Measurement {
  id: string;
  folderId: string | null;
  name: string;
  notes: string;
  /** The kind, method and figures are this shape's. */
  shapeId: string;
  kind: MeasurementKind;
  method: MeasurementMethod;
  figures: Figures;
  createdAt: string;
  updatedAt: string;
}
