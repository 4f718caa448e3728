// Heights from real terrain files, through the backend and the app, against answers that GDAL gives.
import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { downloadKml, openStored, pointRow, showPoints } from './support/detail';
import { expect, withBackend } from './support/fixtures';
import type { Phone, Place } from './support/phone';

const CASES = resolve('../shared/cases/tiles');

/** The heights that the app gives to hand-placed vertices, as it exports them. */
async function heightsInApp(phone: Phone, account: string, places: Place[]): Promise<number[]> {
  await openStored(phone, account, 'distance', places);
  await showPoints(phone);
  await expect(pointRow(phone, 1)).toHaveAccessibleName(/ m$/);
  return (await downloadKml(phone)).placemarks[0].paths[0].map(([, , heightM]) => heightM);
}

// A DEM of 30 m pixels in SIRGAS 2000 / UTM 22S, from below the sea to past several steps of Terrarium's red.
const DEM = { westM: 500_000, southM: 7_500_000, pixels: 200, pixelM: 30 };
const hills = (eastM: number, northM: number) => 250 + 300 * Math.sin(eastM / 900) * Math.cos(northM / 1300);
const inHole = (eastM: number, northM: number) => Math.hypot(eastM - 3000, northM - 3000) < 300;

function followRecipe(folder: string): string {
  const centres = Array.from({ length: DEM.pixels }, (_, index) => (index + 0.5) * DEM.pixelM);
  const rows = centres
    .toReversed()
    .map((northM) => centres.map((eastM) => (inHole(eastM, northM) ? -9999 : hills(eastM, northM))).join(' '));
  const header = `ncols ${DEM.pixels}\nnrows ${DEM.pixels}\nxllcorner ${DEM.westM}\nyllcorner ${DEM.southM}\ncellsize ${DEM.pixelM}`;
  writeFileSync(join(folder, 'dem.asc'), [header, 'NODATA_value -9999', ...rows].join('\n'));
  execFileSync('gdal_translate', ['-a_srs', 'EPSG:31982', 'dem.asc', 'dem.tif'], { cwd: folder });
  const [, recipe] = /```sh\n(ZOOM=[^`]+)```/.exec(readFileSync('docs/backend.md', 'utf8'));
  execFileSync('sh', ['-ec', recipe], { cwd: folder });
  return join(folder, 'terrain.mbtiles');
}

const recipe = withBackend((folder) => ({ TERRAIN: followRecipe(folder) }));

recipe.describe(() => {
  recipe.skip(!!spawnSync('ogrinfo', ['--version']).error, 'GDAL is not installed');

  recipe("the docs' recipe turns a GeoTIFF into terrain with the same heights and holes", async ({ phone, email }) => {
    const spots = Array.from({ length: 100 }, (_, index) => [100 + index * 57, 5900 - ((index * 613) % 5800)]);
    const known = spots.filter(([eastM, northM]) => Math.hypot(eastM - 3000, northM - 3000) > 400);
    const input = [...known, [3000, 3000], [-100, 3000]]
      .map(([x, y]) => `${DEM.westM + x} ${DEM.southM + y}\n`)
      .join('');
    const degrees = execFileSync('gdaltransform', ['-s_srs', 'EPSG:31982', '-t_srs', 'EPSG:4326'], {
      input,
      encoding: 'utf8',
    });
    const places = degrees
      .trim()
      .split('\n')
      .map((line) => line.split(' ').map(Number))
      .map(([lon, lat]) => ({ lat, lon }));

    const heightsM = await heightsInApp(phone, email, places);
    const errorsM = known.map(([eastM, northM], index) => Math.abs(heightsM[index] - hills(eastM, northM)));
    expect(Math.max(...errorsM)).toBeLessThan(0.2);
    expect(heightsM.slice(-2)).toEqual([0, 0]);
  });
});

const olinda = withBackend(() => ({ TERRAIN: join(CASES, 'olinda_terrarium_z13.mbtiles') }));

olinda.describe(() => {
  olinda.describe.configure({ mode: 'default' });
  olinda.skip(!existsSync(CASES), 'The Olinda tiles are not beside this checkout');

  olinda("heights in Olinda are within 0.5 m of the DEM's on average, and 2.5 m at worst", async ({ phone, email }) => {
    const lines = readFileSync(join(CASES, 'olinda_expected.csv'), 'utf8').trim().split('\n').slice(1);
    const rows = lines.map((line) => line.split(',').map(Number));
    const heightsM = await heightsInApp(
      phone,
      email,
      rows.map(([lon, lat]) => ({ lat, lon })),
    );
    const errorsM = rows.map(([, , expectedM], index) => Math.abs(heightsM[index] - expectedM));
    expect(errorsM.reduce((sum, errorM) => sum + errorM) / errorsM.length).toBeLessThan(0.5);
    expect(Math.max(...errorsM)).toBeLessThan(2.5);
  });

  olinda('a profile that runs off the Olinda tiles shows a gap', async ({ phone, email }) => {
    await openStored(phone, email, 'distance', [
      { lat: -7.99, lon: -34.86 },
      { lat: -7.99, lon: -35.02 },
    ]);
    await phone.press('Elevation profile');
    await expect(phone.text(/No terrain data for the gaps.*does not reach there/)).toBeVisible();
    const curve = await phone.page.getByTestId('terrain-curve').boundingBox();
    const chart = await phone.page.getByRole('slider').boundingBox();
    expect(curve.width).toBeGreaterThan(chart.width * 0.15);
    expect(curve.width).toBeLessThan(chart.width * 0.5);
  });
});
