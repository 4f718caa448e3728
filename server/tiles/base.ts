import { TILE_PX, worldX, worldY } from '@field-mapping/contract/mercator';
import type { TileId } from '@field-mapping/contract/tiles';
import sharp, { type Region, type Sharp } from 'sharp';
import { ancestorAt, pixelIn } from './grid';
import type { Picture, SourceTile } from './picture';
import type { TileSource } from './sources/source';
import { drawWorld } from './world/draw';

/** Past this many levels a tile is a fraction of one source pixel, and all its descendants look the same. */
const MAX_ENLARGED_LEVELS = 10;
/** Source pixels that are enlarged along with a tile's own, so that no seam shows between neighbours. */
const OVERLAP_PX = 3;

async function encode(image: Sharp, format: Picture['format']): Promise<Picture> {
  return format === 'png'
    ? { format, bytes: await image.removeAlpha().png().toBuffer() }
    : { format: 'jpeg', bytes: await image.jpeg({ quality: 88 }).toBuffer() };
}

/** The pixels of the tile that lie within the source's bounds. Beyond them a JPEG is padded with black. */
function coveredPart({ bounds }: TileSource, { z, x, y }: TileId): Region | undefined {
  const span = (index: number, from: number, to: number) => {
    const start = Math.max(0, Math.round(pixelIn(index, z, from)));
    return [start, Math.min(TILE_PX, Math.round(pixelIn(index, z, to))) - start] as const;
  };
  const [top, height] = span(y, worldY(bounds.north), worldY(bounds.south));
  return [0, -1, 1]
    .map((turn) => span(x, worldX(bounds.west) + turn, worldX(bounds.east) + turn))
    .map(([left, width]) => ({ left, top, width, height }))
    .find(({ width }) => width > 0 && height > 0);
}

/** The tile itself, or else its nearest ancestor that the source has. */
async function deepestTile(source: TileSource, tile: TileId): Promise<{ zoom: number; found: SourceTile } | null> {
  for (let zoom = Math.min(tile.z, source.maxZoom); zoom >= source.minZoom; zoom--) {
    const found = await source.read(ancestorAt(zoom, tile));
    if (found) return { zoom, found };
  }
  return null;
}

/** `part` of `tile`, scaled from the source's tile at `zoom`. */
function scaled({ bytes, sidePx }: SourceTile, zoom: number, tile: TileId, part: Region): Sharp {
  const { z, x, y } = ancestorAt(Math.min(tile.z, zoom + MAX_ENLARGED_LEVELS), tile);
  const tilesAcross = 2 ** (z - zoom);
  const scale = (TILE_PX * tilesAcross) / sidePx;
  const along = (index: number) => {
    const offsetPx = (index % tilesAcross) * TILE_PX;
    const from = Math.max(0, Math.floor(offsetPx / scale) - OVERLAP_PX);
    const to = Math.min(sidePx, Math.ceil((offsetPx + TILE_PX) / scale) + OVERLAP_PX);
    const start = Math.round(from * scale);
    return { from, length: to - from, scaledLength: Math.round(to * scale) - start, skip: offsetPx - start };
  };
  const [across, down] = [along(x), along(y)];
  return sharp(bytes)
    .extract({ left: across.from, top: down.from, width: across.length, height: down.length })
    .resize(across.scaledLength, down.scaledLength, { fit: 'fill' })
    .extract({ ...part, left: across.skip + part.left, top: down.skip + part.top });
}

async function isOpaque({ bytes, hasAlpha }: SourceTile): Promise<boolean> {
  return !hasAlpha || !(await sharp(bytes).extractChannel('alpha').raw().toBuffer()).some((alpha) => alpha < 255);
}

export const drawnTile = (tile: TileId): Promise<Picture> => encode(drawWorld(tile), 'png');

/** A 256 px PNG or JPEG of the source's imagery, with the drawn world in its gaps. `null` where there is none. */
export async function imageryTile(source: TileSource | undefined, tile: TileId): Promise<Picture | null> {
  const part = source && coveredPart(source, tile);
  const deepest = part && (await deepestTile(source, tile));
  if (!deepest) return null;

  const { zoom, found } = deepest;
  const imagery = () => scaled(found, zoom, tile, part);
  if (part.width === TILE_PX && part.height === TILE_PX && (await isOpaque(found))) {
    const ready = zoom === tile.z && found.sidePx === TILE_PX && found.format !== 'webp';
    return ready ? found : encode(imagery(), found.format);
  }
  const { data, info } = await imagery().raw().toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  const layer = { input: data, raw: { width, height, channels }, left: part.left, top: part.top };
  return encode(drawWorld(tile).composite([layer]), found.format);
}
