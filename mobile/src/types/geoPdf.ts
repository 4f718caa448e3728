import type { Bounds } from './geometry';
import type { FolderPath } from './library';

/** Where a sheet lies, and how deep its tiles go. */
export interface PlacedSheet {
  bounds: Bounds;
  /** Clockwise from the frame's top left. */
  cornerCoords: [lat: number, lon: number][];
  maxZoom: number;
}

/** Every page of a file is in one list or the other. Pages count from 1. */
export interface DrawnPages {
  maps: (PlacedSheet & { pageNumber: number })[];
  leftOut: { pageNumber: number; why: string }[];
}

export interface GeoPdfLayer {
  id: string;
  name: string;
  path: FolderPath;
  createdAt: string;
  bounds: Bounds;
  maxZoom: number;
  rasterUri: string;
  /** From 0 to 1. */
  opacity: number;
  visible: boolean;
  inHiddenFolder: boolean;
  /** Its files are not on this device. */
  missing: boolean;
}

export interface EncodedTile {
  z: number;
  x: number;
  y: number;
  /** A PNG or a JPEG. */
  base64: string;
}

/** The app opens with `start`, then answers each `read` with `bytes` and each `tiles` with `stored`. */
export type ToRenderer = { type: 'start'; sizeBytes: number } | { type: 'bytes'; base64: string } | { type: 'stored' };

/** `progress` runs from 0 to 1. `done`, `refused` and `failed` end the exchange. */
export type FromRenderer =
  | { type: 'read'; start: number; length: number; progress: number }
  | { type: 'tiles'; pageNumber: number; tiles: EncodedTile[]; progress: number }
  | ({ type: 'done' } & DrawnPages)
  | { type: 'refused'; message: string }
  | { type: 'failed' };
