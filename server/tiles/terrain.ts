import type { TileId } from '@field-mapping/contract/tiles';
import sharp from 'sharp';
import type { Picture, SourceTile } from './picture';
import type { TileSource } from './sources/source';

/** The range of Terrarium's red channel, from the deepest trench to the highest peak. */
const EARTHLY_RED = { least: 84, most: 162 };

/** The colours are numbers, which a colour profile must not alter. */
const decode = (bytes: Buffer) => sharp(bytes, { ignoreIcc: true });

/** 8 bits a channel, RGB or RGBA, not interlaced: what the app's decoder reads. */
function isPlainPng({ bytes, format, hasAlpha }: SourceTile): boolean {
  const [depth, colourType, , , interlace] = bytes.subarray(24, 29);
  return format === 'png' && depth === 8 && colourType === (hasAlpha ? 6 : 2) && interlace === 0;
}

function refuseLossy({ bytes, format }: SourceTile): void {
  if (format === 'jpeg' || (format === 'webp' && !bytes.includes('VP8L'))) {
    throw new Error('its tiles are compressed with loss, which ruins their heights; use PNG or lossless WebP');
  }
}

/** Refuses a tile that cannot be Terrarium, such as Terrain-RGB, which would read as 32 km below the sea. */
export async function checkTerrain(tile: SourceTile): Promise<void> {
  refuseLossy(tile);
  const pixels = await decode(tile.bytes).ensureAlpha().raw().toBuffer();
  // Pixels outside that range, less those within it.
  let unearthly = 0;
  for (let index = 0; index < pixels.length; index += 4) {
    const red = pixels[index]!;
    // Black is a common mark for no data.
    if (pixels[index + 3] === 0 || red === 0) continue;
    unearthly += red < EARTHLY_RED.least || red > EARTHLY_RED.most ? 1 : -1;
  }
  if (unearthly > 0) throw new Error('its tiles are not in the Terrarium encoding');
}

/** The source's own pixels as a plain PNG. They are never resampled, since a blend of two colours is no height. */
export async function terrainTile(source: TileSource | undefined, tile: TileId): Promise<Picture | null> {
  const found = source && tile.z <= source.maxZoom && (await source.read(tile));
  if (!found) return null;
  // A file was checked by its sample at the start.
  if (source.sample) refuseLossy(found);
  else await checkTerrain(found);
  if (isPlainPng(found)) return found;
  return { format: 'png', bytes: await decode(found.bytes).png({ adaptiveFiltering: true }).toBuffer() };
}
