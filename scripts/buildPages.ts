// Bundles each mobile/pages/NAME/main.ts into one self-contained mobile/generated/NAME.html, for <EmbeddedPage>,
// and packs the catalogue of coordinate systems beside them.
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { deflateSync } from 'node:zlib';
import { build, type Plugin } from 'esbuild';
import { PAGE_BROKEN } from '@/types/embeddedPage';

const SCRIPT = fileURLToPath(import.meta.url);
const MOBILE = join(dirname(SCRIPT), '..', 'mobile');
const GENERATED = join(MOBILE, 'generated');

/** The two kinds of import that mobile/pages/inlined.d.ts declares. */
const inlined: Plugin = {
  name: 'inlined',
  setup(bundler) {
    bundler.onResolve({ filter: /^script:/ }, ({ path, resolveDir }) => ({
      namespace: 'script',
      path: join(resolveDir, path.slice('script:'.length)),
    }));
    bundler.onLoad({ filter: /./, namespace: 'script' }, async ({ path }) => ({
      loader: 'text',
      contents: (await bundle(path)).js,
    }));

    bundler.onResolve({ filter: /^files:/ }, ({ path, importer }) => {
      const [library, ...folder] = path.slice('files:'.length).split('/');
      const root = dirname(createRequire(importer).resolve(`${library}/package.json`));
      return { namespace: 'files', path: join(root, ...folder) };
    });
    bundler.onLoad({ filter: /./, namespace: 'files' }, async ({ path }) => {
      const names = (await readdir(path)).filter((name) => !name.endsWith('.js'));
      const files = await Promise.all(names.map(async (name) => [name, await readFile(join(path, name), 'base64')]));
      return { loader: 'json', contents: JSON.stringify(Object.fromEntries(files)) };
    });
  },
};

const CATALOGUE_LISTS = { pe_list_geogcs: 'GeographicCoordinateSystems', pe_list_projcs: 'ProjectedCoordinateSystems' };
/** What domain/georeference/catalogue.ts reads. */
const CATALOGUE_FIELDS = ['wkid', 'latestWkid', 'description', 'deprecated', 'wkt'];

/** Esri's lists of coordinate systems are 15 MB. This writes them as modules of 0.4 MB that inflate when first used. */
async function packCatalogue(): Promise<void> {
  for (const [name, list] of Object.entries(CATALOGUE_LISTS)) {
    const entries = createRequire(SCRIPT)(`@esri/proj-codes/${name}.json`);
    const packed = deflateSync(JSON.stringify(entries, [list, ...CATALOGUE_FIELDS]), { level: 9 }).toString('base64');
    const bytes = `require('@exodus/bytes/base64.js').fromBase64('${packed}')`;
    const text = `require('@exodus/bytes/utf8.js').utf8toString(require('pako').inflate(${bytes}))`;
    await generate(`${name}.js`, `module.exports = JSON.parse(${text});\n`);
  }
}

/** Gives the pages those modules in place of Esri's lists, as mobile/metro.config.js does for the app. */
const packedCatalogue: Plugin = {
  name: 'packed catalogue',
  setup(bundler) {
    bundler.onResolve({ filter: /^@esri\/proj-codes\// }, ({ path }) => ({
      path: join(GENERATED, `${basename(path, '.json')}.js`),
    }));
  },
};

async function bundle(entry: string): Promise<{ js: string; css: string }> {
  const { outputFiles } = await build({
    entryPoints: [entry],
    outdir: 'page',
    write: false,
    bundle: true,
    minify: true,
    format: 'iife',
    target: ['safari16.4', 'chrome110'],
    tsconfig: join(MOBILE, 'tsconfig.json'),
    loader: { '.png': 'dataurl' },
    plugins: [inlined, packedCatalogue],
    logLevel: 'error',
  });
  const text = (extension: string) => outputFiles.find((file) => file.path.endsWith(extension))?.text ?? '';
  return { js: text('.js'), css: text('.css') };
}

/** A page may show pictures, such as the backend's tiles, and can reach the network in no other way. */
const POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline' 'wasm-unsafe-eval'",
  'worker-src blob:',
  "style-src 'unsafe-inline'",
  'img-src http: https: data: blob:',
  'font-src data:',
].join('; ');

/** Tells the app that the page could not start. It is a script of its own, since an outdated WebView may not parse the page's. */
const ALARM = `onerror = function () { (window.ReactNativeWebView || parent).postMessage('${PAGE_BROKEN}') }`;

// esbuild escapes "</script" but not "<!--", which also changes where a browser ends the element.
const html = (name: string, { js, css }: { js: string; css: string }) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${name}</title>
<style>html,body{height:100%;margin:0}${css}</style>
<body><script>${ALARM}</script><script>${js.replaceAll('<!--', '\\x3C!--')}</script></body>
</html>`;

/** Renamed into place, so that a test or a bundler running alongside never reads half a file. */
async function generate(name: string, content: string): Promise<void> {
  const path = join(GENERATED, name);
  await writeFile(`${path}.${process.pid}`, content);
  await rename(`${path}.${process.pid}`, path);
}

export async function buildPages(): Promise<void> {
  await mkdir(GENERATED, { recursive: true });
  await packCatalogue();
  for (const name of await readdir(join(MOBILE, 'pages'))) {
    const entry = join(MOBILE, 'pages', name, 'main.ts');
    if (existsSync(entry)) await generate(`${name}.html`, html(name, await bundle(entry)));
  }
}

if (process.argv[1] === SCRIPT) void buildPages();
