import type { Bounds } from './geometry';

/** Where a sheet lies, and how deep its tiles go. */
export interface PlacedSheet {
  bounds: Bounds;
  /** Clockwise from the frame's top left. */
  cornerCoords: [lat: number, lon: number][];
  maxZoom: number;
}

export interface GeoPdfLayer {
  id: string;
  name: string;
  bounds: Bounds;
  maxZoom: number;
  rasterUri: string;
  /** From 0 to 1. */
  opacity: number;
  visible: boolean;
  inHiddenFolder: boolean;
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
  | { type: 'tiles'; tiles: EncodedTile[]; progress: number }
  | { type: 'done'; sheet: PlacedSheet }
  | { type: 'refused'; message: string }
  | { type: 'failed' };
