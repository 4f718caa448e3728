// Real SQLite, in memory, behind the expo-sqlite calls that the app makes.
import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Database } from 'node-sqlite3-wasm';

/** Kept outside the module registry, so that the data outlives `jest.resetModules()` as a file outlives a restart. */
const shared = (globalThis.testSqlite ??= { database: new Database(':memory:'), onStatement: undefined });

/** Calls `listener(sql)` before each statement; a listener that throws makes that statement fail. */
export function watchStatements(listener) {
  shared.onStatement = listener;
}

/** Puts the database at `path` in the place of the present one, and returns it. */
function switchDatabase(path = ':memory:') {
  shared.database.close();
  return (shared.database = new Database(path));
}

/** Goes back to an empty database in memory. */
export function closeCopy() {
  switchDatabase();
  if (shared.folder) rmSync(shared.folder, { recursive: true, force: true });
}

/** Makes a fresh copy of a file the app's database, and returns it. Modules loaded after `jest.resetModules()` migrate it. */
export function openCopyOf(path) {
  closeCopy();
  shared.folder = mkdtempSync(join(tmpdir(), 'field-mapping-'));
  copyFileSync(path, join(shared.folder, 'copy.db'));
  return switchDatabase(join(shared.folder, 'copy.db'));
}

const call = (method) => async (sql, params) => {
  shared.onStatement?.(sql);
  return shared.database[method](sql, params);
};

export async function openDatabaseAsync() {
  return { execAsync: call('exec'), runAsync: call('run'), getAllAsync: call('all'), getFirstAsync: call('get') };
}
