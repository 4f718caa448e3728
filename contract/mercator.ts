// Web Mercator, which every tile and overlay that the app and the backend exchange is laid out in.
// World coordinates run from 0 to 1, eastwards and southwards; multiply by 2^zoom for tiles.
export const RADIANS = Math.PI / 180;

export const TILE_PX = 256;
/** The map zooms in this far, and base tiles are served up to it however early their source ends. */
export const MAX_ZOOM = 20;
export const MAX_LAT = 85.0511287798066;

export const worldX = (lon: number): number => (lon + 180) / 360;

export function worldY(lat: number): number {
  const clamped = Math.max(-MAX_LAT, Math.min(MAX_LAT, lat));
  return 0.5 - Math.atanh(Math.sin(clamped * RADIANS)) / (2 * Math.PI);
}

export const lonAt = (x: number): number => x * 360 - 180;

export const latAt = (y: number): number => Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) / RADIANS;

/** The same meridian, written within 180° of `near`. */
export const lonNear = (lon: number, near = 0): number => lon - 360 * Math.floor((lon - near + 180) / 360);

/** The ground that one pixel covers, to 0.7 %. */
export const metresPerPixel = (lat: number, zoom: number): number =>
  (2 * Math.PI * 6378137 * Math.cos(lat * RADIANS)) / (TILE_PX * 2 ** zoom);
