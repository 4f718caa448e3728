import { latAt, lonAt, lonNear, metresPerPixel, TILE_PX, worldX, worldY } from '@field-mapping/contract/mercator';
import type { Bounds, LatLon } from '@/types/geometry';
import type { Camera, ScreenPoint, Size, Viewport } from '@/types/map';
import { distance } from '../plane';
import { formatNumber, LENGTH_UNITS, systemOf, type Units } from '../units';

export const MIN_ZOOM = 2;
const CLOSEST_FIT_ZOOM = 19;
const FIT_SHARE = 0.8;

/** A finger that moves less than this has tapped. */
export const TAP_SLOP_PX = 8;

export const WHOLE_WORLD: Camera = { lat: 15, lon: 0, zoom: 2 };

/** Whether a map shows no place in particular. A phone's map may not zoom out as far as `WHOLE_WORLD` asks. */
export const isWholeWorld = ({ zoom }: Camera): boolean => zoom < 4;

/** The width of the whole world. */
export const worldPx = (zoom: number): number => TILE_PX * 2 ** zoom;

export function toScreen(view: Viewport, place: LatLon): ScreenPoint {
  const size = worldPx(view.zoom);
  return {
    x: view.width / 2 + (lonNear(place.lon - view.lon) / 360) * size,
    y: view.height / 2 + (worldY(place.lat) - worldY(view.lat)) * size,
  };
}

export function toPlace(view: Viewport, { x, y }: ScreenPoint): LatLon {
  const size = worldPx(view.zoom);
  return {
    lat: latAt(worldY(view.lat) + (y - view.height / 2) / size),
    lon: lonNear(lonAt(worldX(view.lon) + (x - view.width / 2) / size)),
  };
}

/** Whether `point` is in the view grown by `marginPx` on each side. */
export const isInView = (view: Viewport, { x, y }: ScreenPoint, marginPx = 0): boolean =>
  x >= -marginPx && x <= view.width + marginPx && y >= -marginPx && y <= view.height + marginPx;

export const diagonalPx = ({ zoom }: Camera, { north, south, east, west }: Bounds): number =>
  Math.hypot((east - west) / 360, worldY(south) - worldY(north)) * worldPx(zoom);

export const middleOf = ({ width, height }: Size): ScreenPoint => ({ x: width / 2, y: height / 2 });

/** A resized map shifts by a pixel or two, and a pan moves it by more. */
export const isCentredOn = (view: Viewport, place: LatLon): boolean =>
  distance(toScreen(view, place), middleOf(view)) <= 4;

/** From the middle to a corner. */
export const radiusPx = ({ width, height }: Size): number => Math.hypot(width, height) / 2;

export const showsAll = (view: Viewport, { north, south, east, west }: Bounds): boolean =>
  isInView(view, toScreen(view, { lat: north, lon: west })) &&
  isInView(view, toScreen(view, { lat: south, lon: east }));

export function boundsInView(view: Viewport, marginPx = 0): Bounds {
  const { lat: north, lon: west } = toPlace(view, { x: -marginPx, y: -marginPx });
  const { lat: south } = toPlace(view, { x: 0, y: view.height + marginPx });
  return { north, south, west, east: west + Math.min(1, (view.width + 2 * marginPx) / worldPx(view.zoom)) * 360 };
}

/** The shapes whose bounds come within `reachPx` of `at`. */
export function shapesNear<T extends { bounds: Bounds }>(
  view: Viewport,
  at: ScreenPoint,
  reachPx: number,
  shapes: T[],
): T[] {
  const { north, south, east, west } = boundsInView({ ...view, ...toPlace(view, at), width: 0, height: 0 }, reachPx);
  return shapes.filter(({ bounds }) => {
    if (bounds.south > north || bounds.north < south) return false;
    const turnDeg = lonNear(west, (bounds.west + bounds.east) / 2) - west;
    return bounds.west <= east + turnDeg && bounds.east >= west + turnDeg;
  });
}

export const centreOf = ({ north, south, east, west }: Bounds): LatLon => ({
  lat: latAt((worldY(north) + worldY(south)) / 2),
  lon: lonNear((east + west) / 2),
});

/** The zoom at which `spanDeg` of longitude fills `widthPx`. */
export const zoomFor = (spanDeg: number, widthPx: number): number => Math.log2((widthPx * 360) / (TILE_PX * spanDeg));

/** The closest camera, in half zoom levels, that shows all of `bounds` with a margin. */
export function cameraFor(bounds: Bounds, { width, height }: Size): Camera {
  const across = zoomFor(bounds.east - bounds.west, width * FIT_SHARE);
  const down = zoomFor((worldY(bounds.south) - worldY(bounds.north)) * 360, height * FIT_SHARE);
  const zoom = Math.floor(Math.min(across, down, CLOSEST_FIT_ZOOM) * 2) / 2;
  return { ...centreOf(bounds), zoom: Math.max(MIN_ZOOM, zoom) };
}

/** The longest round length that fits in `maxWidthPx` at the camera's latitude. */
export function scaleBar(camera: Camera, units: Units, maxWidthPx: number): { label: string; widthPx: number } {
  const pixelM = metresPerPixel(camera.lat, camera.zoom);
  const { short, long } = LENGTH_UNITS[systemOf(units)];
  const unit = pixelM * maxWidthPx >= long.sizeM ? long : short;
  const most = (pixelM * maxWidthPx) / unit.sizeM;
  const decade = 10 ** Math.floor(Math.log10(most));
  const round = decade * ([5, 2].find((step) => step * decade <= most) ?? 1);
  return { label: `${formatNumber(round, round < 1 ? 1 : 0)} ${unit.name}`, widthPx: (round * unit.sizeM) / pixelM };
}
