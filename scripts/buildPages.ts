// Bundles each mobile/pages/NAME/main.ts into one self-contained mobile/generated/NAME.html, for <EmbeddedPage>.
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build, type Plugin } from 'esbuild';
import { PAGE_BROKEN } from '@/types/embeddedPage';

const SCRIPT = fileURLToPath(import.meta.url);
const MOBILE = join(dirname(SCRIPT), '..', 'mobile');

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

/** Esri's lists of coordinate systems are 15 MB, of which domain/georeference/catalogue.ts reads a third. */
const trimmedCatalogue: Plugin = {
  name: 'trimmed catalogue',
  setup(bundler) {
    const kept = [
      'GeographicCoordinateSystems',
      'ProjectedCoordinateSystems',
      'wkid',
      'latestWkid',
      'description',
      'deprecated',
      'wkt',
    ];
    bundler.onLoad({ filter: /pe_list_\w+\.json$/ }, async ({ path }) => ({
      loader: 'json',
      contents: JSON.stringify(JSON.parse(await readFile(path, 'utf8')), kept),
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
    plugins: [inlined, trimmedCatalogue],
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

/** A script of its own, since an outdated WebView may not even parse the page's. The app would wait for ever. */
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

export async function buildPages(): Promise<void> {
  await mkdir(join(MOBILE, 'generated'), { recursive: true });
  for (const name of await readdir(join(MOBILE, 'pages'))) {
    const entry = join(MOBILE, 'pages', name, 'main.ts');
    if (!existsSync(entry)) continue;
    // Renamed into place, so that a test or a bundler running alongside never reads half a page.
    const page = join(MOBILE, 'generated', `${name}.html`);
    await writeFile(`${page}.${process.pid}`, html(name, await bundle(entry)));
    await rename(`${page}.${process.pid}`, page);
  }
}

if (process.argv[1] === SCRIPT) void buildPages();
