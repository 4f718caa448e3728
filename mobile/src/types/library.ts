import type { Bounds, LatLon, Patch } from './geometry';
import type { MeasurementKind, MeasurementMethod } from './measurement';

export type NodeKind = 'folder' | 'geopdf' | MeasurementKind;
export type SortOrder = 'name' | 'date' | 'size';

export interface NamedNode {
  id: string;
  name: string;
}

/** The folders that lead to a place, outermost first. The top level has none. */
export type FolderPath = NamedNode[];

/** A folder, a measurement or a GeoPDF as a list shows it. A folder's figures are sums over all its levels. */
export interface LibraryRow extends NamedNode {
  folderId: string | null;
  kind: NodeKind;
  method: MeasurementMethod | null;
  itemCount: number;
  areaM2: number;
  /** Of distances only: an area's perimeter does not count. */
  lengthM: number;
  createdAt: string;
  open: boolean;
  /** Whether this folder was itself hidden from the map. */
  hidden: boolean;
  /** How many listed folders it lies in. */
  level: number;
  /** Where a search found it. */
  path?: FolderPath;
  /** Read by a search, where they may be why it was found. */
  notes?: string | null;
}

/** A simplified copy of a measurement, for the map. `ground` is `null` where it is all that one line encloses. */
export interface Outline {
  /** Each part's outline, followed by its cut-outs. */
  lines: LatLon[][];
  ground: Patch[] | null;
}

export interface SavedOutline extends NamedNode {
  shapeId: string;
  folderId: string | null;
  kind: MeasurementKind;
  areaM2: number | null;
  /** Of a distance only. */
  lengthM: number;
  bounds: Bounds;
  outline: Outline;
}

/** An operation that can still be undone. */
export interface UndoOffer {
  id: number;
  kind: 'delete' | 'move' | 'rename' | 'edit';
  summary: string;
}
