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

/** Compiling SQL is most of a test's time, so under Jest each text is compiled once. A bench pays what a phone does. */
const compiled = process.env.JEST_WORKER_ID ? (shared.compiled ??= new Map()) : null;

function forgetCompiled() {
  compiled?.forEach((statement) => statement.finalize());
  compiled?.clear();
}

function runCompiled(method, sql, params) {
  const statement = compiled.get(sql) ?? shared.database.prepare(sql);
  compiled.delete(sql);
  try {
    // `get` would stop after one row, and keep its table locked.
    const result = method === 'get' ? (statement.all(params)[0] ?? null) : statement[method](params);
    compiled.set(sql, statement);
    return result;
  } finally {
    if (!compiled.has(sql)) statement.finalize();
  }
}

/** Puts the database at `path` in the place of the present one, and returns it. */
function switchDatabase(path = ':memory:') {
  forgetCompiled();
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
  if (compiled && method !== 'exec' && !sql.startsWith('PRAGMA')) return runCompiled(method, sql, params);
  // A compiled statement would keep the old columns' names.
  if (/\b(ALTER|DROP)\b/.test(sql)) forgetCompiled();
  return shared.database[method](sql, params);
};

export async function openDatabaseAsync() {
  return { execAsync: call('exec'), runAsync: call('run'), getAllAsync: call('all'), getFirstAsync: call('get') };
}
