// The PDF for a client. The app words it, and the page in mobile/pages/report lays it out and writes the file.
import type { Units } from '@/domain/units';
import type { EncodedTile } from './geoPdf';
import type { LatLon } from './geometry';
import type { Size, Viewport } from './map';
import type { Measurement } from './measurement';
import type { Part } from './shape';

export interface ReportTable {
  /** One column is `wide`: it takes the room that the others leave, and wraps. */
  columns: { heading: string; align: 'left' | 'right' | 'wide' }[];
  /** A `group` has one cell, which heads the entries after it. */
  rows: { role: 'entry' | 'group' | 'total'; cells: string[] }[];
}

export interface ReportItem extends Pick<Measurement, 'name' | 'kind' | 'method'> {
  /** What the table calls it, and the map too where the name does not fit. */
  number: string;
  size: string;
  folder: string;
}

export interface Corner extends LatLon {
  number: string;
  /** The side that leaves it. A line's last corner has none. */
  side: { length: string; middle: LatLon } | null;
}

export interface Report {
  /** In points. */
  paper: Size;
  units: Units;
  title: string;
  subtitle: string;
  headline: string;
  /** In the order of the table's entries. */
  items: ReportItem[];
  table: ReportTable;
  remarks: string[];
  /** These three are empty unless the report is of a single measurement. */
  notes: string;
  corners: Corner[];
  cornerTable: ReportTable;
}

export interface ImageryTile extends EncodedTile {
  opacity: number;
}

/**
 * The app opens with `start`, and answers each `nextShapes` with the `shapes` of some more items. It answers `imagery`
 * with a `tile` for each picture, from the bottom up, and then their `credit`.
 */
export type ToReportPage =
  | { type: 'start'; report: Report }
  | { type: 'shapes'; shapes: Part[][] }
  | ({ type: 'tile' } & ImageryTile)
  | { type: 'credit'; text: string };

/** `done` and `failed` end the exchange. */
export type FromReportPage =
  | { type: 'nextShapes' }
  | { type: 'imagery'; view: Viewport }
  | { type: 'progress'; percent: number }
  | { type: 'bytes'; base64: string }
  | { type: 'done' }
  | { type: 'failed' };
