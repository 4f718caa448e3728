import { expect } from '@playwright/test';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import sharp from 'sharp';
import { paint, writeMbtiles } from '../../server/test/tiles';
import { mapView, offset } from './map';
import type { Phone } from './phone';

const { tileCount, tilesFrom } = createRequire(import.meta.url)('../../mobile/src/domain/tiles/pyramid');

/** Writes a `BASEMAP` file for a square around the farm. `tileAt(zoom)` gives the picture of all that zoom's tiles. */
export async function writeImagery(folder: string, name: string, { sideM, minZoom, maxZoom }, tileAt) {
  const [southWest, northEast] = [-sideM / 2, sideM / 2].map((sideways) => offset(sideways, sideways));
  const bounds = { west: southWest.lon, south: southWest.lat, east: northEast.lon, north: northEast.lat };
  const extent = { bounds, minZoom, maxZoom };
  const pictures = await Promise.all(Array.from({ length: maxZoom + 1 }, (_, zoom) => zoom >= minZoom && tileAt(zoom)));
  return writeMbtiles(
    join(folder, `${name}.mbtiles`),
    tilesFrom(extent, 0, tileCount(extent)).map((tile) => [tile, pictures[tile.z]]),
    { bounds: Object.values(bounds).join(), attribution: name },
  );
}

export const plainTile = (colour: number[]) =>
  paint(() => colour)
    .png()
    .toBuffer();

/** The colour on the screen a little off the map's middle, where no marker lies. */
export async function mapColour(phone: Phone): Promise<number[]> {
  const { x, y, width, height } = await mapView(phone).boundingBox();
  const clip = { x: x + width / 2 - 40, y: y + height / 2 + 30, width: 1, height: 1 };
  return [
    ...(await sharp(await phone.page.screenshot({ clip }))
      .removeAlpha()
      .raw()
      .toBuffer()),
  ];
}

export const layers = (phone: Phone) => phone.page.getByRole('region', { name: 'Layers' });

export const expectKept = (phone: Phone, name: string, timeout = 60_000) =>
  expect(layers(phone).getByRole('group', { name })).toContainText(/Kept \d+ \w+ \d{4} · [\d.]+ MB/, { timeout });

/** How many kept tiles the browser holds. */
export const keptTileCount = (phone: Phone): Promise<number> =>
  phone.page.evaluate(`(async () => (await Promise.all((await caches.keys())
    .filter((name) => name.startsWith('kept-tiles/'))
    .map(async (name) => (await caches.open(name)).keys()))).flat().length)()`);

/** Waits until the service worker holds the release, and answers for the page. */
export const installed = (phone: Phone) =>
  phone.page.waitForFunction("navigator.serviceWorker.controller?.state === 'activated'", null, { timeout: 60_000 });
