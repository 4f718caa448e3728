import { latAt, metresPerPixel, TILE_PX } from '@field-mapping/contract/mercator';
import type { TileId } from '@field-mapping/contract/tiles';
import sharp, { type Sharp } from 'sharp';
import { ancestorAt, pixelIn } from '../grid';
import type { Path } from './atlas';
import { outlinesIn } from './outlines';

export const WORLD_CREDIT = 'Natural Earth';

/** Light enough for orange and teal shapes, and dark enough for white dashes. */
const COLOURS = { water: '#A5C3D4', land: '#BFC9AE', coast: '#7F9DAE', border: '#7C8470', grid: '#023047' };

/** From this zoom the atlas's borders would be visibly out of place, so a ground grid is drawn instead. */
const FIELD_ZOOM = 11;
/** The grid keeps one scale within each row of tiles at this zoom, so that its lines meet across tiles. */
const GRID_BAND_ZOOM = 9;
const LEAST_CELL_PX = 12;

/** SVG path data in tenths of a pixel, without the points that fall on the pixel before them. */
function trace(path: Path, { z, x, y }: TileId, close: '' | 'Z'): string {
  const points: string[] = [];
  let [lastX, lastY] = [Infinity, Infinity];
  for (let index = 0; index < path.length; index += 2) {
    const px = pixelIn(x, z, path[index]!);
    const py = pixelIn(y, z, path[index + 1]!);
    if (Math.abs(px - lastX) + Math.abs(py - lastY) < 1) continue;
    points.push(`${Math.round(px * 10)}e-1 ${Math.round(py * 10)}e-1`);
    lastX = px;
    lastY = py;
  }
  return points.length > 1 ? `M${points.join(' ')}${close}` : '';
}

/** Where lines `cellPx` apart fall in the tile of that column or row. */
function lineOffsets(index: number, cellPx: number): number[] {
  const offsets: number[] = [];
  for (let line = Math.ceil((index * TILE_PX) / cellPx); line * cellPx < (index + 1) * TILE_PX; line++) {
    offsets.push(Math.floor(line * cellPx) - index * TILE_PX + 0.5);
  }
  return offsets;
}

/** Squares of 10 m, 100 m, 1 km or 10 km on the ground, with every tenth line darker. */
function groundGrid(tile: TileId): string {
  const bandLat = latAt((ancestorAt(GRID_BAND_ZOOM, tile).y + 0.5) / 2 ** GRID_BAND_ZOOM);
  const pixelM = metresPerPixel(bandLat, tile.z);
  const cellPx = 10 ** Math.ceil(Math.log10(LEAST_CELL_PX * pixelM)) / pixelM;
  const lines = (spacingPx: number, opacity: number) => {
    const columns = lineOffsets(tile.x, spacingPx).map((offset) => `M${offset} 0v${TILE_PX}`);
    const rows = lineOffsets(tile.y, spacingPx).map((offset) => `M0 ${offset}h${TILE_PX}`);
    return `<path d="${[...columns, ...rows].join('')}" stroke="${COLOURS.grid}" stroke-opacity="${opacity}"/>`;
  };
  return lines(cellPx, 0.1) + lines(10 * cellPx, 0.2);
}

/** Reads the atlas ahead, so that the first tile need not wait for it. */
export const prepareWorld = (): void => void outlinesIn({ z: 0, x: 0, y: 0 });

/** The base map that needs no source: land, water, and borders or a ground grid. */
export function drawWorld(tile: TileId): Sharp {
  const { coasts, borders } = outlinesIn(tile);
  const data = (paths: Path[], close: '' | 'Z') => paths.map((path) => trace(path, tile, close)).join('');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${TILE_PX}" height="${TILE_PX}" stroke-linejoin="round">
    <rect width="100%" height="100%" fill="${COLOURS.water}"/>
    <path d="${data(coasts, 'Z')}" fill="${COLOURS.land}" fill-rule="evenodd" stroke="${COLOURS.coast}" stroke-width="0.6"/>
    ${tile.z < FIELD_ZOOM ? `<path d="${data(borders, '')}" fill="none" stroke="${COLOURS.border}" stroke-width="0.8"/>` : groundGrid(tile)}
  </svg>`;
  return sharp(Buffer.from(svg));
}
