import { createClient } from '@libsql/client';
import { latAt, lonAt, worldX, worldY } from '@field-mapping/contract/mercator';
import sharp from 'sharp';

export const tileAt = (z, lat, lon) => ({
  z,
  x: Math.floor(worldX(lon) * 2 ** z),
  y: Math.floor(worldY(lat) * 2 ** z),
});

/** MBTiles' "west,south,east,north" for the part of a tile between two fractions of its width. */
export const boundsText = ({ z, x, y }, from = 0, to = 1) =>
  [lonAt((x + from) / 2 ** z), latAt((y + 1) / 2 ** z), lonAt((x + to) / 2 ** z), latAt(y / 2 ** z)].join();

/** An image whose pixels are `colourAt(x, y)`: [r, g, b] or [r, g, b, a]. */
export function paint(colourAt, side = 256) {
  const channels = colourAt(0, 0).length;
  const pixels = Buffer.alloc(side * side * channels);
  for (let index = 0; index < side * side; index++) {
    pixels.set(colourAt(index % side, Math.floor(index / side)), index * channels);
  }
  return sharp(pixels, { raw: { width: side, height: side, channels } });
}

/** `at(x, y)` gives [r, g, b, a]. */
export async function readPixels(bytes) {
  const { data, info } = await sharp(bytes).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  const at = (x, y) => [...data.subarray((y * info.width + x) * 4, (y * info.width + x + 1) * 4)];
  return { side: info.width, data, at };
}

/** `tiles` are `[{z, x, y}, bytes]` pairs, with rows counted from the north. */
export async function writeMbtiles(file, tiles, metadata = {}) {
  const db = createClient({ url: `file:${file}` });
  await db.batch([
    'CREATE TABLE metadata (name TEXT, value TEXT)',
    `CREATE TABLE tiles (zoom_level INTEGER, tile_column INTEGER, tile_row INTEGER, tile_data BLOB,
       UNIQUE (zoom_level, tile_column, tile_row))`,
    ...Object.entries(metadata).map((entry) => ['INSERT INTO metadata VALUES (?, ?)', entry]),
    ...tiles.map(([{ z, x, y }, bytes]) => ['INSERT INTO tiles VALUES (?, ?, ?, ?)', [z, x, 2 ** z - 1 - y, bytes]]),
  ]);
  db.close();
  return file;
}
