import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { Refusal } from '@/utils/refusal';
import { createSerial } from '@/utils/serial';
import { createSignal } from '@/utils/signal';
import { askToKeepRecords } from './persistence';
import { blameSpace, withReserve } from './reserve';
import { migrations } from './schema/migrations';
import type { Sql } from './sql';

export type { Sql };

/** What a write can outdate, and the first part of the query keys that show it. */
type Topic = 'library' | 'settings';

type Work<T> = (sql: Sql) => Promise<T>;

export const storedChanges = createSignal<Topic>();

const LOG_LIMIT_BYTES = 2 ** 20;

let connection: SQLiteDatabase | undefined;
/** One queue serves the screens and the location task, since unrelated statements would join an open transaction. */
const enqueue = createSerial();

async function inTransaction<T>(db: SQLiteDatabase, work: () => Promise<T>): Promise<T> {
  try {
    await db.execAsync('BEGIN IMMEDIATE');
    const result = await work();
    await db.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After some failures, such as a full disk, SQLite has rolled back by itself and refuses to do it again.
    await db.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

const sqlOn = (db: SQLiteDatabase): Sql => ({
  exec: (script) => db.execAsync(script),
  run: (statement, params = []) => db.runAsync(statement, params),
  all: (statement, params = []) => db.getAllAsync(statement, params),
  first: (statement, params = []) => db.getFirstAsync(statement, params),
});

async function setUp(db: SQLiteDatabase): Promise<void> {
  await db.execAsync(
    'PRAGMA busy_timeout = 5000; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON',
  );
  // The log would otherwise keep the size of the largest write, and Android counts it against the backup's quota.
  await db.execAsync(`PRAGMA journal_size_limit = ${LOG_LIMIT_BYTES}`);
  // Up to 32 MB. With the usual 2 MB, a change to a large library writes out each page, and reads it back, many times.
  await db.execAsync('PRAGMA cache_size = -32000');
  // A browser has no WAL. It would take another file for each journal, and count room for all of them.
  const log = await db.getFirstAsync<{ journal_mode: string }>('PRAGMA journal_mode');
  if (log?.journal_mode === 'delete') await db.execAsync('PRAGMA journal_mode = TRUNCATE');
  const version = (await db.getFirstAsync<{ user_version: number }>('PRAGMA user_version'))?.user_version ?? 0;
  if (version > migrations.length) throw new Refusal('These records were saved by a newer version. Update the app.');
  for (const [index, migration] of migrations.entries()) {
    if (index < version) continue;
    await inTransaction(db, async () => {
      await migration(sqlOn(db));
      await db.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
}

async function open(): Promise<SQLiteDatabase> {
  const db = await openDatabaseAsync('field-mapping.db', { useNewConnection: true });
  await withReserve(() => setUp(db)).catch(blameSpace);
  askToKeepRecords();
  return db;
}

const opened = async () => (connection ??= await open());

/** `read`, `write` and `writeWithReserve`, for work whose turn has come. */
const turn = {
  read: async <T>(work: Work<T>): Promise<T> => work(sqlOn(await opened())),
  async write<T>(topics: Topic[], work: Work<T>): Promise<T> {
    const result = await opened()
      .then((db) => inTransaction(db, () => work(sqlOn(db))))
      .catch(blameSpace);
    topics.forEach(storedChanges.emit);
    return result;
  },
  writeWithReserve: <T>(topics: Topic[], work: Work<T>): Promise<T> => withReserve(() => turn.write(topics, work)),
};

export type Turn = typeof turn;

/** Gives `work` the connection until it ends, so that it can act on a commit before any other statement runs. */
export const takeTurn = <T>(work: (turn: Turn) => Promise<T>): Promise<T> => enqueue(() => work(turn));

/** Runs `work` alone on the connection. Calling `read` or `write` from inside it would wait for ever: pass `sql` on. */
export const read: Turn['read'] = (work) => enqueue(() => turn.read(work));

/** Runs `work` as one transaction, and announces `topics` once it has committed. */
export const write: Turn['write'] = (topics, work) => enqueue(() => turn.write(topics, work));

/** As `write`, for what must work even when the storage is full, such as a deletion. `work` may be run twice. */
export const writeWithReserve: Turn['write'] = (topics, work) => enqueue(() => turn.writeWithReserve(topics, work));

/** Empties the write-ahead log at once. Left alone, it shrinks to its limit at a later write. */
export const truncateLog = (): Promise<void> => read((sql) => sql.exec('PRAGMA wal_checkpoint(TRUNCATE)'));

/** What the database and its log take up. */
export async function readSizeBytes(sql: Sql): Promise<number> {
  const row = await sql.first<{ bytes: number }>(
    'SELECT page_count * page_size AS bytes FROM pragma_page_count, pragma_page_size',
  );
  return row!.bytes + LOG_LIMIT_BYTES;
}
