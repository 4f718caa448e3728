// Builds dist/: the backend as one file, and the browser app beside it. With --if-stale, only after a source changed.
import { build } from 'esbuild';
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import manifest from '../package.json';
import { buildPages } from './buildPages';

// An install inside mobile/ runs this too. It lacks the libraries of the backend and the browser app, and needs neither.
if (['ci', 'install'].includes(process.env.npm_command ?? '') && !existsSync('node_modules/fastify')) process.exit();
const { buildServiceWorker } = await import('./buildServiceWorker');
const { makeInstallable } = await import('./installable');

const STAMP = 'dist/.sources';

const filesUnder = (path: string): string[] =>
  statSync(path).isDirectory() ? readdirSync(path).flatMap((name) => filesUnder(join(path, name))) : [path];

function sourcesHash(): string {
  const mobile = readdirSync('mobile').filter((name) => !/^(\.|node_modules|generated|ios|android|test)/.test(name));
  const sources = [
    'package.json',
    'package-lock.json',
    'contract',
    'server',
    'scripts',
    ...mobile.map((name) => join('mobile', name)),
  ];
  const hash = createHash('sha256');
  for (const file of sources.flatMap(filesUnder)) {
    if (!file.includes('.test.')) hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

async function buildWeb(): Promise<void> {
  const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
  execFileSync(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', '../dist/web'], {
    cwd: 'mobile',
    // Standard output stays free for `npm pack`, which prints the package's name there.
    stdio: ['ignore', 2, 2],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  await makeInstallable('dist/web');
  await buildServiceWorker('dist/web');
  for (const file of filesUnder('dist/web').filter((name) => /\.(js|css|html|wasm|ttf)$/.test(name))) {
    const bytes = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(bytes));
    writeFileSync(`${file}.br`, brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } }));
  }
}

const hash = sourcesHash();
if (!(process.argv.includes('--if-stale') && existsSync(STAMP) && readFileSync(STAMP, 'utf8') === hash)) {
  rmSync('dist', { recursive: true, force: true });
  await buildPages();
  await build({
    entryPoints: ['server/cli.ts'],
    outfile: manifest.bin['field-mapping'],
    bundle: true,
    platform: 'node',
    format: 'esm',
    external: Object.keys(manifest.dependencies),
  });
  await buildWeb();
  writeFileSync(STAMP, hash);
}
