import { lonNear, worldX, worldY } from '@field-mapping/contract/mercator';
import type { LatLon } from '@/types/geometry';
import { groupBy } from '@/utils/groups';

interface ZoomRange {
  minZoom: number;
  maxZoom: number;
}

/** A square Terrarium tile as decoded: 8-bit RGB or RGBA, row by row from the north-west. */
export interface TerrainTile {
  width: number;
  channels: number;
  data: ArrayLike<number>;
}

/** No ground lies outside this range. Some sets mark missing data with opaque black or white, which decode beyond it. */
const LOWEST_M = -11_500;
const HIGHEST_M = 9000;

/** Metres above sea level, or `null` for a pixel with no data. */
export function pixelHeightM({ width, channels, data }: TerrainTile, column: number, row: number): number | null {
  const at = (row * width + column) * channels;
  if (channels === 4 && data[at + 3] === 0) return null;
  const heightM = data[at]! * 256 + data[at + 1]! + data[at + 2]! / 256 - 32768;
  return heightM >= LOWEST_M && heightM <= HIGHEST_M ? heightM : null;
}

/** Gives the tile with the key "z/x/y", or `null` where there is none. */
type TileReader = (key: string) => Promise<TerrainTile | null>;

/** Places that lie on more tiles than this are read from a coarser level, where the set has one. */
export const TILE_BUDGET = 64;
/** A coarser tile stands in for a missing one down to this zoom, whose pixels are 150 m wide. */
const COARSEST_SUBSTITUTE = 10;
const PARALLEL_TILES = 4;

/** A place in world coordinates, with its position among the places asked for. */
interface Spot {
  x: number;
  y: number;
  index: number;
}

/** Columns wrap round the antimeridian; rows stop at the map's top and bottom. */
const wrap = (column: number, count: number) => (column + count) % count;
const clamp = (row: number, count: number) => Math.max(0, Math.min(count - 1, row));

function groupByTile(spots: Spot[], zoom: number): Map<string, Spot[]> {
  const count = 2 ** zoom;
  return groupBy(spots, ({ x, y }) => [
    `${zoom}/${wrap(Math.floor(x * count), count)}/${clamp(Math.floor(y * count), count)}`,
  ]);
}

/** Blends the four nearest pixels, which may lie on other tiles. Pixels with no data are left out of the blend. */
async function heightAt({ x, y }: Spot, zoom: number, tilePx: number, readTile: TileReader): Promise<number | null> {
  const worldPx = tilePx * 2 ** zoom;
  const pixel = async (column: number, row: number) => {
    const [east, south] = [wrap(column, worldPx), clamp(row, worldPx)];
    const tile = await readTile(`${zoom}/${Math.floor(east / tilePx)}/${Math.floor(south / tilePx)}`);
    return tile?.width === tilePx ? pixelHeightM(tile, east % tilePx, south % tilePx) : null;
  };

  const [column, row] = [Math.floor(x * worldPx), Math.floor(y * worldPx)];
  const ownM = await pixel(column, row);
  if (ownM === null) return null;

  // From the centre of the place's own pixel, between -0.5 and 0.5.
  const [dx, dy] = [x * worldPx - column - 0.5, y * worldPx - row - 0.5];
  const [across, down] = [Math.abs(dx), Math.abs(dy)];
  const neighbours = [
    [await pixel(column + Math.sign(dx), row), across * (1 - down)],
    [await pixel(column, row + Math.sign(dy)), (1 - across) * down],
    [await pixel(column + Math.sign(dx), row + Math.sign(dy)), across * down],
  ] as const;

  let [riseM, total] = [0, (1 - across) * (1 - down)];
  for (const [heightM, weight] of neighbours) {
    if (heightM === null) continue;
    riseM += (heightM - ownM) * weight;
    total += weight;
  }
  return ownM + riseM / total;
}

/** The height of each place in metres, or `null` where the terrain has none. Works through a few tiles at a time. */
export async function readHeights(
  places: LatLon[],
  { minZoom, maxZoom }: ZoomRange,
  readTile: TileReader,
): Promise<(number | null)[]> {
  const heightsM: (number | null)[] = places.map(() => null);

  /** Returns the spots whose tile is missing. */
  async function readLevel(spots: Spot[], zoom: number): Promise<Spot[]> {
    const waiting = [...groupByTile(spots, zoom)];
    const missed: Spot[][] = [];
    async function work() {
      for (let next = waiting.shift(); next; next = waiting.shift()) {
        const [key, group] = next;
        const tile = await readTile(key);
        if (!tile) missed.push(group);
        else for (const spot of group) heightsM[spot.index] = await heightAt(spot, zoom, tile.width, readTile);
      }
    }
    await Promise.all(Array.from({ length: PARALLEL_TILES }, work));
    return missed.flat();
  }

  let spots = places.map(({ lat, lon }, index) => ({ x: worldX(lonNear(lon)), y: worldY(lat), index }));
  let zoom = maxZoom;
  while (zoom > minZoom && groupByTile(spots, zoom).size > TILE_BUDGET) zoom--;
  do spots = await readLevel(spots, zoom--);
  while (spots.length > 0 && zoom >= Math.max(minZoom, COARSEST_SUBSTITUTE));
  return heightsM;
}
