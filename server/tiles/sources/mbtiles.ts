import { createClient, type Value } from '@libsql/client/sqlite3';
import { stat } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';
import { inspectTile } from '../picture';
import { WHOLE_WORLD, type TileSource } from './source';

/** From "west,south,east,north". A file that states none, or none that makes sense, may have tiles anywhere. */
function parseBounds(text = ''): TileSource['bounds'] {
  const [west = NaN, south = NaN, east = NaN, north = NaN] = text.split(',').map(parseFloat);
  const sound = south < north && Math.abs(south) <= 90 && Math.abs(east - west) > 0;
  return sound ? { north, south, west, east: east < west ? east + 360 : east } : WHOLE_WORLD;
}

const tileFrom = (blob: Value | undefined) =>
  blob instanceof ArrayBuffer && blob.byteLength > 0 ? inspectTile(Buffer.from(blob)) : null;

export async function openMbtiles(path: string): Promise<TileSource> {
  // SQLite would create a file that is not there.
  const file = await stat(path).catch(() => null);
  if (!file?.isFile()) throw new Error(`there is no file ${path}`);

  const db = createClient({ url: pathToFileURL(path).href, concurrency: 1 });
  // The zooms come from the tiles themselves, since the metadata's are optional and often stale.
  const [entries, first, last] = await db
    .batch([
      'SELECT name, value FROM metadata',
      'SELECT zoom_level FROM tiles ORDER BY zoom_level LIMIT 1',
      'SELECT zoom_level, tile_data FROM tiles ORDER BY zoom_level DESC LIMIT 1',
    ])
    .catch(() => Promise.reject(new Error(`${path} is not an MBTiles file`)));
  const [shallowest, deepest] = [first?.rows[0], last?.rows[0]];
  if (!shallowest || !deepest) throw new Error(`${path} holds no tiles`);
  const metadata = new Map(entries?.rows.map(({ name, value }) => [name, String(value ?? '')]));

  return {
    remote: false,
    minZoom: Number(shallowest.zoom_level),
    maxZoom: Number(deepest.zoom_level),
    bounds: parseBounds(metadata.get('bounds')),
    attribution: metadata.get('attribution') ?? '',
    identity: `${file.size} ${file.mtimeMs}`,
    sample: (await tileFrom(deepest.tile_data)) ?? undefined,
    async read({ z, x, y }) {
      const rowFromSouth = 2 ** z - 1 - y;
      const { rows } = await db.execute(
        'SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?',
        [z, x, rowFromSouth].map(BigInt),
      );
      return tileFrom(rows[0]?.tile_data);
    },
    close: () => db.close(),
  };
}
