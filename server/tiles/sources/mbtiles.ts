import { worldX, worldY } from '@field-mapping/contract/mercator';
import { createClient, type Client, type Value } from '@libsql/client/sqlite3';
import { access, constants, stat } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';
import { inspectTile } from '../picture';
import { WHOLE_WORLD, type TileSource } from './source';

type Bounds = TileSource['bounds'];
/** Turns a row counted from the north into the file's own. */
type RowOrder = (zoom: number, y: number) => number;

const FROM_SOUTH: RowOrder = (zoom, y) => 2 ** zoom - 1 - y;
const FROM_NORTH: RowOrder = (_, y) => y;

/** Some writers store a picture as text, and libsql aborts the process on text that is not UTF-8. */
const PICTURE = 'CAST(tile_data AS BLOB)';

/** From "west,south,east,north". */
function parseBounds(text = ''): Bounds | undefined {
  const [west = NaN, south = NaN, east = NaN, north = NaN] = text.split(',').map(parseFloat);
  const sound = south < north && Math.abs(south) <= 90 && Math.abs(east - west) > 0;
  return sound ? { north, south, west, east: east < west ? east + 360 : east } : undefined;
}

const tileFrom = (blob: Value | undefined) =>
  blob instanceof ArrayBuffer && blob.byteLength > 0 ? inspectTile(Buffer.from(blob)) : null;

/** The table is optional in practice. Its text is read as bytes, since it may be in any encoding. */
async function readMetadata(db: Client): Promise<Map<string, string>> {
  const table = await db.execute('SELECT CAST(name AS BLOB), CAST(value AS BLOB) FROM metadata').catch(() => null);
  const text = (blob?: Value) => (blob instanceof ArrayBuffer ? new TextDecoder().decode(blob) : '');
  return new Map(table?.rows.map((row) => [text(row[0]), text(row[1])]));
}

async function hasTileWithin(db: Client, zoom: number, bounds: Bounds, rowOf: RowOrder): Promise<boolean> {
  const index = (world: number) => Math.floor(world * 2 ** zoom);
  const columns = bounds.east > 180 ? [0, 2 ** zoom] : [bounds.west, bounds.east].map((lon) => index(worldX(lon)));
  const rows = [bounds.north, bounds.south].map((lat) => rowOf(zoom, index(worldY(lat)))).sort((a, b) => a - b);
  const found = await db.execute(
    'SELECT 1 FROM tiles WHERE zoom_level = ? AND tile_column BETWEEN ? AND ? AND tile_row BETWEEN ? AND ? LIMIT 1',
    [zoom, ...columns, ...rows],
  );
  return found.rows.length > 0;
}

/**
 * The format counts rows from the south, but some writers count from the north, and `scheme` is not reliable.
 * So the order is the one that puts tiles within the file's bounds. Bounds that hold no tile either way are ignored.
 */
async function findLayout(db: Client, zoom: number, metadata: Map<string, string>) {
  const bounds = parseBounds(metadata.get('bounds'));
  for (const rowOf of [FROM_SOUTH, FROM_NORTH]) {
    if (bounds && (await hasTileWithin(db, zoom, bounds, rowOf))) return { bounds, rowOf };
  }
  return { bounds: WHOLE_WORLD, rowOf: FROM_SOUTH };
}

export async function openMbtiles(path: string): Promise<TileSource> {
  // SQLite would create a file that is not there.
  await access(path, constants.R_OK).catch(({ code }: NodeJS.ErrnoException) => {
    throw new Error(code === 'EACCES' ? `this user may not read ${path}` : `there is no file ${path}`);
  });
  const file = await stat(path);
  if (!file.isFile()) throw new Error(`${path} is a folder; give an MBTiles file or an XYZ template`);

  const db = createClient({ url: pathToFileURL(path).href, concurrency: 1 });
  // The zooms come from the tiles themselves, since the metadata's are optional and often stale.
  const [first, last] = await db
    .batch([
      'SELECT zoom_level FROM tiles ORDER BY zoom_level LIMIT 1',
      `SELECT zoom_level, ${PICTURE} FROM tiles ORDER BY zoom_level DESC LIMIT 1`,
    ])
    .catch(({ message }: Error) => Promise.reject(new Error(`${path} cannot be read as MBTiles (${message})`)));
  const [shallowest, deepest] = [first?.rows[0], last?.rows[0]];
  if (!shallowest || !deepest) throw new Error(`${path} holds no tiles`);
  const maxZoom = Number(deepest.zoom_level);
  const metadata = await readMetadata(db);
  const { bounds, rowOf } = await findLayout(db, maxZoom, metadata);

  return {
    remote: false,
    minZoom: Number(shallowest.zoom_level),
    maxZoom,
    bounds,
    attribution: metadata.get('attribution') ?? '',
    identity: `${file.size} ${file.mtimeMs}`,
    sample: (await tileFrom(deepest[1])) ?? undefined,
    async read({ z, x, y }) {
      const { rows } = await db.execute(
        `SELECT ${PICTURE} FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?`,
        [z, x, rowOf(z, y)].map(BigInt),
      );
      return tileFrom(rows[0]?.[0]);
    },
    close: () => db.close(),
  };
}
