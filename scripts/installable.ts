// What lets the browser build be put on a home screen, and start with no connection.
import { build } from 'esbuild';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import sharp from 'sharp';
import { colors } from '@/theme';
import { CONTENT_HASH } from '../server/webApp';

const ICON_SIDES_PX = [192, 512];
const iconName = (sidePx: number) => `icon-${sidePx}.png`;

const MANIFEST = {
  name: 'Field Mapping',
  short_name: 'Field Mapping',
  start_url: '/',
  display: 'standalone',
  theme_color: colors.page,
  background_color: colors.page,
  icons: ICON_SIDES_PX.map((side) => ({ src: `/${iconName(side)}`, sizes: `${side}x${side}`, type: 'image/png' })),
};

// The worker downloads the whole release, so it is registered only once the app has had time to start.
const HEAD = `<link rel="manifest" href="/manifest.webmanifest"><link rel="apple-touch-icon" href="/${iconName(192)}">
<script>addEventListener('load', () => setTimeout(() => navigator.serviceWorker?.register('/sw.js').catch(() => {}), 1500))</script>`;

export async function addManifest(webDir: string): Promise<void> {
  for (const side of ICON_SIDES_PX) {
    await sharp('mobile/assets/icon.png').resize(side).png({ palette: true }).toFile(join(webDir, iconName(side)));
  }
  writeFileSync(join(webDir, 'manifest.webmanifest'), JSON.stringify(MANIFEST));
  const page = join(webDir, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', `${HEAD}</head>`));
}

/** The worker lists every file with its hash. If the backend is upgraded while it installs, it fails and starts over. */
export async function addServiceWorker(webDir: string): Promise<void> {
  const files = readdirSync(webDir, { recursive: true, encoding: 'utf8' })
    .filter((name) => statSync(join(webDir, name)).isFile() && !/^sw\.js|\.(gz|br)$/.test(name))
    .sort()
    .map((name) => {
      const hash = createHash('sha256').update(readFileSync(join(webDir, name))).digest('base64');
      const revision = CONTENT_HASH.test(name) ? null : hash;
      return { url: `/${name.replaceAll(sep, '/')}`, revision, integrity: `sha256-${hash}` };
    });
  await build({
    entryPoints: ['mobile/pages/serviceWorker.ts'],
    outfile: join(webDir, 'sw.js'),
    bundle: true,
    minify: true,
    define: { RELEASE_FILES: JSON.stringify(files), 'process.env.NODE_ENV': '"production"' },
  });
}
