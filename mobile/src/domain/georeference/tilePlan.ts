import { latAt, lonAt, lonNear, MAX_ZOOM, TILE_PX, worldX, worldY } from '@field-mapping/contract/mercator';
import { MIN_ZOOM } from '@/domain/map/viewport';
import type { PlacedSheet } from '@/types/geoPdf';
import { MAX_TILES } from './limits';
import { areaOf, centreOf, cornersOf, gap, boxSize, type Box, type Pair } from '@/domain/plane';
import type { Sheet } from './readSheet';

/** Text and lines are drawn at about this resolution or up to twice it, which makes 4 pt print legible. */
const DRAWING_DPI = 200;
/** A coarse picture is still drawn this wide, so that its edges and its place are finer than its own pixels. */
const LEAST_SIDE_PX = 2048;
/** A zoom level costs four times the one above, so one that falls short by this much (11 %) will do. */
const ZOOM_SLACK = 0.17;

/** Which tiles a sheet becomes. Tiles count on past the antimeridian, so that a range of them is one box. */
export interface TilePlan extends PlacedSheet {
  /** The tiles at `maxZoom`, with `maxX` and `maxY` just past the last. */
  tiles: Box;
  /** The pixels that a unit of the page is drawn with. */
  pagePxPerUnit: number;
  /** From pixels at `maxZoom`, counted from the world's top left. */
  toPage(worldPx: Pair): Pair;
}

function wantedPxPerUnit({ placement: { box }, content, unitIn }: Sheet): number {
  const ofPictures = Math.sqrt(content.picturePixels / areaOf(box));
  return Math.max(ofPictures, content.drawn ? DRAWING_DPI * unitIn : 0, LEAST_SIDE_PX / Math.max(...boxSize(box)));
}

/** How much of the world's width a unit of the page covers at the frame's centre, along x and along y. */
function worldPerUnit({ placement: { box, toWgs84 } }: Sheet): number[] {
  const [x, y] = centreOf(box);
  const step = Math.min(...boxSize(box)) / 100;
  const centre = toWgs84([x, y]);
  const inWorld = (page: Pair): Pair => {
    const { lat, lon } = toWgs84(page);
    return [worldX(lonNear(lon, centre.lon)), worldY(lat)];
  };
  return [inWorld([x + step, y]), inWorld([x, y + step])].map((near) => gap(near, inWorld([x, y])) / step);
}

function tilesAt({ placement: { bounds } }: Sheet, zoom: number): Box {
  const side = 2 ** zoom;
  const minX = Math.floor(worldX(bounds.west) * side);
  return {
    minX,
    minY: Math.max(0, Math.floor(worldY(bounds.north) * side)),
    maxX: Math.min(minX + side, Math.ceil(worldX(bounds.east) * side)),
    maxY: Math.min(side, Math.ceil(worldY(bounds.south) * side)),
  };
}

export function planTiles(sheet: Sheet): TilePlan {
  const { bounds, box, toPage, toWgs84 } = sheet.placement;
  const zoom0PxPerUnit = TILE_PX * Math.min(...worldPerUnit(sheet));
  const wantedZoom = Math.ceil(Math.log2(wantedPxPerUnit(sheet) / zoom0PxPerUnit) - ZOOM_SLACK);
  let maxZoom = Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, wantedZoom));
  while (areaOf(tilesAt(sheet, maxZoom)) > MAX_TILES) maxZoom--;

  const sidePx = TILE_PX * 2 ** maxZoom;
  return {
    bounds,
    cornerCoords: cornersOf(box)
      .map(toWgs84)
      .map(({ lat, lon }) => [lat, lon]),
    maxZoom,
    tiles: tilesAt(sheet, maxZoom),
    pagePxPerUnit: zoom0PxPerUnit * 2 ** maxZoom,
    toPage: ([x, y]) => toPage({ lat: latAt(y / sidePx), lon: lonAt(x / sidePx) }),
  };
}

/** How many of a tile's four children lie in the plan, and so must be drawn before it is complete. */
export function childCount({ tiles, maxZoom }: TilePlan, z: number, x: number, y: number): number {
  const span = 2 ** (maxZoom - z - 1);
  const along = (index: number, least: number, past: number) =>
    [2 * index, 2 * index + 1].filter((child) => (child + 1) * span > least && child * span < past).length;
  return along(x, tiles.minX, tiles.maxX) * along(y, tiles.minY, tiles.maxY);
}
