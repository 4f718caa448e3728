import type { Bounds, LatLon, Patch } from './geometry';
import type { MeasurementKind, MeasurementMethod } from './measurement';
import type { ChosenSettings } from './settings';

export type NodeKind = 'folder' | 'geopdf' | MeasurementKind;
export type SortOrder = 'name' | 'date' | 'size';

export interface NamedNode {
  id: string;
  name: string;
}

/** The folders that lead to a place, outermost first. The top level has none. */
export type FolderPath = NamedNode[];

export interface PathStep extends NamedNode {
  open: boolean;
  hidden: boolean;
}

/** What the Library lists: a folder's contents or, with a search key, the hits in it. */
export interface Listing {
  folderId: string | null;
  search: string;
}

/** The ticked rows. A ticked folder counts with all that it holds. */
export interface Selection {
  /** Without the rows that lie in a ticked folder. */
  ids: ReadonlySet<string>;
  /** The folders that those rows are in. */
  folderIds: (string | null)[];
  /** Those folders, and all above them. */
  holderIds: ReadonlySet<string>;
  description: string;
  count: number;
  /** How many of them the list does not show, by themselves or as part of a ticked folder. */
  outOfSight: number;
  /** Two or more areas, and nothing else. */
  mergeable: boolean;
  areaM2: number;
}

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
  path: PathStep[];
  /** The part of its notes in which a search found a word. */
  excerpt?: [before: string, found: string, after: string];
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

/** A row that an operation acted on, with the values that it replaced. */
export interface Step {
  id: string;
  folderId?: string | null;
  name?: string;
  updatedAt?: string;
  /** The shape that an edit made. */
  newShapeId?: string;
  /** It was added in the place of another row. */
  standsIn?: boolean;
  /** What a restore took from the backup. Such a step is about no row. */
  settings?: ChosenSettings;
}

export interface Operation {
  id: number;
  /**
   * `add` is a duplication, `edit` changes a shape, and `discard` sets a draft aside. `change` may do several things, as
   * an import or a split does. `staging` holds the rows of a change that is being prepared, and has no Undo.
   */
  kind: 'delete' | 'move' | 'rename' | 'edit' | 'add' | 'discard' | 'change' | 'staging';
  summary: string;
  steps: Step[];
  /** Its own offer is over. It is kept for an earlier operation's Undo. */
  ended: boolean;
}

/** An operation that can still be undone. */
export interface UndoOffer extends Pick<Operation, 'id' | 'kind' | 'summary'> {
  /** The summaries of the later operations that its Undo takes back too, newest first. */
  alsoUndoes: string[];
}
