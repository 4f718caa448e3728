// What lets the browser build be put on a home screen: a manifest, icons, and the call that starts the service worker.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { colors } from '@/theme';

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

export async function makeInstallable(webDir: string): Promise<void> {
  for (const side of ICON_SIDES_PX) {
    await sharp('mobile/assets/icon.png')
      .resize(side)
      .png({ palette: true })
      .toFile(join(webDir, iconName(side)));
  }
  writeFileSync(join(webDir, 'manifest.webmanifest'), JSON.stringify(MANIFEST));
  const page = join(webDir, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', `${HEAD}</head>`));
}
