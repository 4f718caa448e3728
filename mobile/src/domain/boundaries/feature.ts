// What every format's reader gives, so that one path names, measures and reports them all.
import type { Point } from '@/types/measurement';
import type { Part } from '@/types/shape';

/** A KML Folder or a zip's layer. Its name may follow its contents, so it is final only when the file ends. */
export interface FileFolder {
  /** Its place in its layer, the same in each reading. */
  index: number;
  name: string;
  hidden: boolean;
  parent: FileFolder | null;
}

/** On WGS84, without rings and lines of too few points. */
export interface Geometry {
  polygons: Part[];
  lines: Point[][];
}

export interface Feature {
  folder?: FileFolder | null;
  name?: string;
  /** Plain text or HTML. */
  description?: string;
  attributes: Map<string, string>;
  /** Switched off by the sender. */
  hidden?: boolean;
  isPin: boolean;
  /**
   * `null` if it has no polygon or line. It is called only after the first reading: moving points to WGS84 takes
   * time, and a GeoJSON may name its system last.
   */
  geometry: (() => Geometry) | null;
}

export interface Listener {
  onFeature(feature: Feature): void;
  onPicture(): void;
  /** A KML NetworkLink. */
  onLink(address: string): void;
  /** Called often, so that the screen gets its turn. `share` is how much of the layer was read since the last call. */
  onPiece(share: number): Promise<void>;
}

/** One KML, GPX or GeoJSON, or the files of one shapefile. It may be read more than once. */
export type ReadLayer = (listener: Listener) => Promise<void>;
