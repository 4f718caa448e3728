// The app's own storage code, run in Node on the database of a browser. It fills or inspects that without the screens.
import { buildSync } from 'esbuild';
import sqlite from 'node-sqlite3-wasm';
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { removeFolder, tempFolder } from './backend';
import type { Phone } from './phone';

const LIBRARY = ['nodes', 'measurements', 'operations', 'undo', 'lists', 'search'].map((name) => `library/${name}`);
const MODULES = ['database', 'shapes', 'preferences', ...LIBRARY].map((name) => `@/services/storage/${name}`);

const bundles = new Map<string, Function>();

/** Bundles each set of modules once, as a function that runs them afresh. */
function bundleOf(moreModules: string[], standIns: Record<string, string>) {
  const key = JSON.stringify([moreModules, standIns]);
  if (bundles.has(key)) return bundles.get(key);
  const contents = [...MODULES, '@test/library', ...moreModules].map((name) => `export * from '${name}';`).join('');
  const { outputFiles } = buildSync({
    stdin: { contents, resolveDir: 'mobile' },
    alias: {
      '@': './mobile/src',
      '@test': './mobile/test',
      'expo-sqlite': './mobile/test/sqlite.ts',
      'expo-crypto': './mobile/test/crypto.ts',
      ...standIns,
    },
    define: { 'globalThis.testSqlite': 'testSqlite' },
    external: ['node-sqlite3-wasm'],
    bundle: true,
    platform: 'node',
    write: false,
  });
  return bundles.set(key, new Function('module', 'require', 'testSqlite', outputFiles[0].text)).get(key);
}

/** The exports of the storage modules and of `moreModules`, working on the SQLite file at `path`. */
export function loadStorage(path = ':memory:', moreModules: string[] = [], standIns: Record<string, string> = {}) {
  const database = new sqlite.Database(path);
  const module = { exports: {} as Record<string, any> };
  bundleOf(moreModules, standIns)(module, createRequire(import.meta.url), { database });
  return { ...module.exports, close: () => database.close() } as Record<string, any>;
}

/** Runs in the page. expo-sqlite keeps each file under a random name, behind a 4 kB header that starts with its own. */
async function exchangeDatabase(replace: boolean) {
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  for await (const handle of folder.values()) {
    const file = await handle.getFile();
    if (!(await file.slice(0, 512).text()).includes('field-mapping.db\0')) continue;
    if (!replace) return void (await fetch('database', { method: 'PUT', body: await file.slice(4096).arrayBuffer() }));
    const contents = new Blob([await file.slice(0, 4096).arrayBuffer(), await (await fetch('database')).blob()]);
    return contents.stream().pipeTo(await handle.createWritable());
  }
  throw new Error('The app has not made its database yet');
}

/** Closes the app, lets `work` read and change its database, and opens the app again. */
export async function withStorage<T>(
  { page }: Phone,
  work: (storage: Record<string, any>) => Promise<T>,
  moreModules: string[] = [],
): Promise<T> {
  const folder = tempFolder();
  const path = join(folder, 'field-mapping.db');
  await page.route('/closed/*', (route) => {
    const request = route.request();
    if (request.method() === 'PUT') writeFileSync(path, request.postDataBuffer());
    const wantsFile = request.method() === 'GET' && request.url().endsWith('database');
    return route.fulfill(wantsFile ? { body: readFileSync(path) } : { contentType: 'text/html', body: '' });
  });
  await page.goto('/closed/');
  await page.evaluate(exchangeDatabase, false);

  const storage = loadStorage(path, moreModules);
  const result = await work(storage);
  storage.close();

  await page.evaluate(exchangeDatabase, true);
  await page.unroute('/closed/*');
  removeFolder(folder);
  await page.goto('/');
  return result;
}
