import type { TileId } from '@field-mapping/contract/tiles';
import type { Ref } from 'react';
import type { Bounds, LatLon } from './geometry';
import type { SavedOutline } from './library';

/** The map's centre, and its zoom on the scale of 256 px Web Mercator tiles. */
export interface Camera extends LatLon {
  zoom: number;
}

/** In density-independent pixels. */
export interface Size {
  width: number;
  height: number;
}

export interface Viewport extends Camera, Size {}

export interface ScreenPoint {
  x: number;
  y: number;
}

/** `shown` is the saved shape that was asked for, a `bridge` was not walked, and a `stretch` is selected. */
export type ShapeRole = 'saved' | 'shown' | 'draft' | 'bridge' | 'stretch';

export interface MapOutline extends SavedOutline {
  /** It, or a folder that holds it, is what the map was asked to show. */
  shown: boolean;
}

export interface MapShape {
  id: string;
  role: ShapeRole;
  /** A `line` is only stroked, a `fill` only shaded, and a `polygon` is both. */
  type: 'line' | 'fill' | 'polygon';
  points: LatLon[];
  holes?: LatLon[][];
}

/** 256 px Web Mercator tiles kept on the device, drawn between the base map and the shapes. */
export interface TileOverlay {
  id: string;
  bounds: Bounds;
  maxZoom: number;
  opacity: number;
  /** A `file://…/{z}/{x}/{y}.png` template on a phone; a reader in the browser, which has no file addresses. */
  source: string | ((z: number, x: number, y: number) => Promise<Blob | undefined>);
}

export interface TileFile {
  tile: TileId;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface BaseTiles {
  /** An XYZ template on our backend. */
  url: string;
  /** Changes with the backend's source. */
  revision: string;
  /** Where a phone's map keeps the tiles that it has shown. */
  cacheFolder?: string;
  /** The picture that a phone's map repeats where it has no tile. */
  gridFile?: string;
}

export interface MapHandle {
  moveTo(camera: Camera): void;
}

export interface MapCanvasProps {
  ref?: Ref<MapHandle>;
  /** Where the map was last seen or sent, which is where it opens. */
  latestCamera(): Camera;
  size: Size;
  base: BaseTiles;
  overlays: TileOverlay[];
  shapes: MapShape[];
  /** Whether fingers pan and zoom the map. */
  movable: boolean;
  /** Whether taps place points, so that each counts at once and two quick ones do not zoom. */
  placing: boolean;
  onTap(place: LatLon): void;
  /** `settled` is false while the map is still moving. */
  onCamera(camera: Camera, settled: boolean): void;
}
