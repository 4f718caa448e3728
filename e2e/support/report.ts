// Farms, imagery and readers for trying the shared PDF.
import sqlite from 'node-sqlite3-wasm';
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import sharp from 'sharp';
import { TILE_PX, worldX, worldY } from '@field-mapping/contract/mercator';
import { FARM } from './map';
import type { Phone } from './phone';

const METRES_PER_DEGREE = 111_200;

/** Points from metres east and north of `origin`. */
export const pointsAt = (metres: number[][], origin = FARM) =>
  metres.map(([eastM, northM]) => ({
    lat: origin.lat + northM / METRES_PER_DEGREE,
    lon: ((origin.lon + eastM / METRES_PER_DEGREE / Math.cos((origin.lat * Math.PI) / 180) + 540) % 360) - 180,
    ...{ elevM: null, accuracyM: null, t: null, afterGap: false },
  }));

export const plot = (west: number, south: number, width: number, height: number, origin = FARM) => ({
  parts: [
    {
      outline: pointsAt(
        [
          [west, south],
          [west + width, south],
          [west + width, south + height],
          [west, south + height],
        ],
        origin,
      ),
      cutouts: [],
    },
  ],
});

/** For `addTree`: fields of mixed sizes in rows. The first take `names`. */
export function farmOf(count: number, names: string[] = [], origin = FARM) {
  const columns = Math.ceil(Math.sqrt(count));
  const fieldOf = (index: number) => {
    const [west, south] = [(index % columns) * 300, Math.floor(index / columns) * 220];
    const size = index % 9 === 8 ? 0.12 : 1 - ((index * 37) % 30) / 100;
    return [names[index] ?? `Field ${index + 1}`, plot(west, south, 290 * size, 210 * size, origin)];
  };
  return Object.fromEntries(Array.from({ length: count }, (_, index) => fieldOf(index)));
}

/** Writes a `BASEMAP` over the first 3 km of such a farm, with more grain than a photograph, and returns its path. */
export async function writeImagery(folder: string): Promise<string> {
  const path = join(folder, 'imagery.mbtiles');
  const [southWest, northEast] = pointsAt([
    [-600, -600],
    [3000, 2400],
  ]);
  const noise = { type: 'gaussian', mean: 128, sigma: 40 } as const;
  const tile = await sharp({ create: { width: TILE_PX, height: TILE_PX, channels: 3, background: 'black', noise } })
    .linear([0.6, 0.7, 0.5], [10, 20, 0])
    .jpeg()
    .toBuffer();
  const db = new sqlite.Database(path);
  db.exec(`CREATE TABLE metadata (name, value); CREATE TABLE tiles (zoom_level, tile_column, tile_row, tile_data);
    INSERT INTO metadata VALUES ('format', 'jpg'), ('attribution', '© Aerial survey'); BEGIN`);
  db.run(
    "INSERT INTO metadata VALUES ('bounds', ?)",
    [southWest.lon, southWest.lat, northEast.lon, northEast.lat].join(),
  );
  for (let z = 10; z <= 17; z++) {
    const cell = (world: number) => Math.floor(world * 2 ** z);
    for (let x = cell(worldX(southWest.lon)); x <= cell(worldX(northEast.lon)); x++)
      for (let y = cell(worldY(northEast.lat)); y <= cell(worldY(southWest.lat)); y++)
        db.run('INSERT INTO tiles VALUES (?, ?, ?, ?)', [z, x, 2 ** z - 1 - y, tile]);
  }
  db.exec('COMMIT');
  db.close();
  return path;
}

/** Shares a row of the Library as a PDF, and saves that at `path`. */
export async function sharePdf(phone: Phone, row: string, path: string): Promise<string> {
  await phone.press(`Actions for ${row}`);
  return savePdf(phone, path);
}

/** The same from a menu that is open. */
export async function savePdf(phone: Phone, path: string): Promise<string> {
  await phone.press('Share');
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.press('Share PDF')]);
  await download.saveAs(path);
  return path;
}

export const run = (program: string, ...args: string[]): string => execFileSync(program, args, { encoding: 'utf8' });

/** Without the marks of direction that poppler adds. */
export const textOf = (pdf: string): string => run('pdftotext', '-layout', pdf, '-').replace(/[\u202a-\u202e]/g, '');
