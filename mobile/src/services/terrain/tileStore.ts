import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

const STORE_CAP_BYTES = 64 * 1024 * 1024;

const NEXT_USE = '(SELECT coalesce(max(last_use), 0) + 1 FROM terrain_tiles)';

let connection: Promise<SQLiteDatabase> | undefined;

/** A database of its own, so that tiles never hold up a recording's writes or swell the file of the user's records. */
async function open(): Promise<SQLiteDatabase> {
  const db = await openDatabaseAsync('terrain.db', { useNewConnection: true });
  await db.execAsync(`
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = NORMAL;
    CREATE TABLE IF NOT EXISTS terrain_tiles (key TEXT PRIMARY KEY, last_use INTEGER NOT NULL, png BLOB NOT NULL);
    CREATE INDEX IF NOT EXISTS terrain_tiles_by_use ON terrain_tiles (last_use)`);
  return db;
}

const database = () =>
  (connection ??= open().catch((error: unknown) => {
    connection = undefined;
    throw error;
  }));

export async function readStoredTile(key: string): Promise<Uint8Array | null> {
  const db = await database();
  const row = await db.getFirstAsync<{ png: Uint8Array }>('SELECT png FROM terrain_tiles WHERE key = ?', [key]);
  if (!row) return null;
  // A full disk must not hide a tile that is there.
  await db.runAsync(`UPDATE terrain_tiles SET last_use = ${NEXT_USE} WHERE key = ?`, [key]).catch(() => undefined);
  return row.png;
}

/** Keeps a tile, and drops those unused for longest until the rest fit the cap. */
export async function storeTile(key: string, png: Uint8Array): Promise<void> {
  const db = await database();
  await db.runAsync(`INSERT OR REPLACE INTO terrain_tiles VALUES (?, ${NEXT_USE}, ?)`, [key, png]);
  await db.runAsync(
    `DELETE FROM terrain_tiles WHERE last_use <= (
       SELECT max(last_use)
       FROM (SELECT last_use, sum(length(png)) OVER (ORDER BY last_use DESC) AS kept_bytes FROM terrain_tiles)
       WHERE kept_bytes > ?)`,
    [STORE_CAP_BYTES],
  );
}

/** Leaves nothing in the database's free pages or its log. */
export async function emptyTileStore(): Promise<void> {
  await (await database()).execAsync('DELETE FROM terrain_tiles; VACUUM; PRAGMA wal_checkpoint(TRUNCATE)');
}
