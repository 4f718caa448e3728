import { truncateSync, writeFileSync } from 'node:fs';
import sharp from 'sharp';
import { TILE_PX, worldX, worldY } from '@field-mapping/contract/mercator';
import { expectAccessible } from './support/axe';
import { openStored } from './support/detail';
import { expect, test } from './support/fixtures';
import { buildPdf, FRAME, lgiDict, utmSheet, importMap, importSheet, startImport, storedMaps } from './support/geoPdf';
import { act, enterName, expectListed, row } from './support/library';
import { drawAndSave, FARM, goTo, mapView, offset } from './support/map';
import type { Phone, Place } from './support/phone';
import { tapOn } from './support/tap';

const [LEFT, BOTTOM, RIGHT, TOP] = FRAME;
const MARKS = [
  [LEFT + 3, TOP - 3],
  [RIGHT - 3, TOP - 3],
  [RIGHT - 3, BOTTOM + 3],
  [LEFT + 3, BOTTOM + 3],
  [(LEFT + RIGHT) / 2, (BOTTOM + TOP) / 2],
];

/** A red collar around a white frame, with magenta marks. */
const MARKED = [
  '1 0 0 rg 0 0 690 540 re f',
  `1 1 1 rg ${LEFT - 1} ${BOTTOM - 1} ${RIGHT - LEFT + 2} ${TOP - BOTTOM + 2} re f 1 0 1 rg`,
  ...MARKS.map(([x, y]) => `${x - 2} ${y - 2} 4 4 re f`),
].join('\n');

const BLUE_MAP = buildPdf({ entries: utmSheet().iso, content: '0 0 1 rg 0 0 690 540 re f' });
const GREEN_MAP = buildPdf({ entries: utmSheet().iso, content: '0 1 0 rg 0 0 690 540 re f' });
/** A sheet of a thousand tiles, which takes long enough to be interrupted. */
const LONG_MAP = buildPdf({ entries: `${utmSheet().iso} /UserUnit 6` });

async function pixels(phone: Phone) {
  const { data, info } = await sharp(await phone.page.screenshot())
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Array.from({ length: info.width * info.height }, (_, i) => ({
    x: (i % info.width) + 0.5,
    y: Math.floor(i / info.width) + 0.5,
    red: data[3 * i],
    green: data[3 * i + 1],
    blue: data[3 * i + 2],
  }));
}

/** Where the base map has `place`, read from the position of one of its tiles, which is laid out even offline. */
async function baseMapPixel(phone: Phone, place: Place, zoom: number) {
  const tile = mapView(phone).locator(`img[src*="/tiles/base/${zoom}/"]`).last();
  const { src, x, y, width } = await tile.evaluate((img) => ({
    ...img.getBoundingClientRect().toJSON(),
    src: img.src,
  }));
  expect(width).toBe(TILE_PX);
  const [column, line] = src.split('/').slice(-2).map(parseFloat);
  const side = 2 ** zoom;
  return { x: x + (worldX(place.lon) * side - column) * TILE_PX, y: y + (worldY(place.lat) * side - line) * TILE_PX };
}

async function expectMarkAt(phone: Phone, place: Place, zoom: number) {
  // Beside the mark, which the position dot would cover.
  await goTo(phone, offset(0, 100 * 2 ** (16 - zoom), place));
  for (let level = 15; level >= zoom; level--) {
    await mapView(phone).press('-');
    await expect(mapView(phone).locator(`img[src*="/tiles/base/${level}/"]`).first()).toBeAttached();
  }
  await expect(async () => {
    const all = await pixels(phone);
    const mark = all.filter(({ red, green, blue }) => red > 240 && blue > 240 && green < 200);
    const sum = (of) => mark.reduce((total, pixel) => total + (255 - pixel.green) * of(pixel), 0);
    const [x, y] = [sum((pixel) => pixel.x) / sum(() => 1), sum((pixel) => pixel.y) / sum(() => 1)];
    const wanted = await baseMapPixel(phone, place, zoom);
    expect(Math.hypot(x - wanted.x, y - wanted.y)).toBeLessThan(1);
    expect(all.filter(({ red, green, blue }) => red > 240 && green < 20 && blue < 20)).toHaveLength(0);
  }).toPass({ timeout: 15_000 });
}

/** Waits until the blue sheet shows with this opacity over a base map, whose red it hides. */
async function expectOpacity(phone: Phone, opacity: number, bareRed: number) {
  await expect.poll(async () => Math.abs((await redOnMap(phone)) - bareRed * (1 - opacity))).toBeLessThan(12);
}

async function redOnMap(phone: Phone) {
  const patch = (await pixels(phone)).filter(({ x, y }) => x > 20 && x < 100 && y > 300 && y < 380);
  return patch.reduce((sum, { red }) => sum + red, 0) / patch.length;
}

async function bareRedAtFarm(phone: Phone) {
  await goTo(phone);
  await expect(mapView(phone).locator('img.leaflet-tile:not(.leaflet-tile-loaded)')).toHaveCount(0);
  return redOnMap(phone);
}

const layerSwitch = (phone: Phone, name: string) => phone.page.getByRole('switch', { name, exact: true });

async function toggle(phone: Phone, name: string, on: boolean) {
  await phone.press('Layers');
  await tapOn(layerSwitch(phone, name));
  await expect(layerSwitch(phone, name)).toBeChecked({ checked: on });
  await phone.press('Close');
}

async function expectNothingKept(phone: Phone) {
  await phone.openTab('Library');
  await expect(phone.text('No maps or measurements yet')).toBeVisible();
  await expect.poll(() => storedMaps(phone)).toEqual([]);
}

const SHEETS = [
  { name: 'an upright sheet', encoding: 'iso', zoom: 16 },
  { name: 'a rotated sheet', encoding: 'ogc', turnDeg: 30, zoom: 16 },
  {
    name: 'a turned, cropped and enlarged page',
    encoding: 'iso',
    entries: '/Rotate 90 /UserUnit 1.5 /CropBox [20 90 600 530]',
    mediaBox: [-50, 30, 690, 540],
    zoom: 16,
  },
  { name: 'a 60 km sheet, at its deepest zoom', encoding: 'iso', widthM: 60_000, zoom: 12 },
];

for (const { name, encoding, zoom, entries = '', mediaBox, ...size } of SHEETS) {
  test(`acceptance check 6: marks lie within 1 px of their coordinates offline, on ${name}`, async ({ phone }) => {
    const sheet = utmSheet(size);
    await phone.setOffline(true);
    await importMap(phone, 'Soil', buildPdf({ entries: `${sheet[encoding]} ${entries}`, content: MARKED, mediaBox }));
    const [tiles] = await storedMaps(phone);
    expect(Math.min(16, Math.max(...tiles.map(parseFloat)))).toBe(zoom);

    await phone.restart();
    await toggle(phone, 'Soil', false);
    await toggle(phone, 'Soil', true);
    for (const [x, y] of MARKS) await expectMarkAt(phone, sheet.placeOf(x, y), zoom);
  });
}

test('acceptance check 7: a plain PDF has no map coordinates, and leaves no record', async ({ phone }) => {
  await startImport(phone, { name: 'Invoice.pdf', buffer: buildPdf({}) });
  await expect(phone.page.getByRole('alert')).toHaveText('This PDF has no map coordinates');
  await expectAccessible(phone.page);
  await phone.press('Close');
  await expectNothingKept(phone);
});

test('each other file that cannot be imported has its own words', async ({ phone }) => {
  const huge = test.info().outputPath('Huge.pdf');
  writeFileSync(huge, BLUE_MAP);
  truncateSync(huge, 201 * 2 ** 20);
  const projection = '/ProjectionType (GEOGRAPHIC) /Datum (XYZ)';
  const named = (buffer: Buffer) => ({ name: 'Map.pdf', buffer });
  const files = [
    [huge, 'This file is larger than 200 MB'],
    [named(Buffer.from('<html>404</html>')), 'This file is not a GeoPDF, KML, KMZ, zipped shapefile'],
    [named(Buffer.alloc(0)), 'This file is not a GeoPDF, KML, KMZ, zipped shapefile'],
    [named(BLUE_MAP.subarray(0, 600)), 'This PDF is damaged or incomplete'],
    [named(buildPdf({ entries: `/LGIDict ${lgiDict({ projection, placing: '' })}` })), 'its datum, “XYZ”'],
  ] as const;
  for (const [file, words] of files) {
    await startImport(phone, file);
    await expect(phone.page.getByRole('alert')).toContainText(words);
    await phone.press('Close');
  }
  await expectNothingKept(phone);
});

test('an import that is cancelled or killed leaves no record and no files', async ({ phone }) => {
  const underWay = async () => {
    await startImport(phone, { name: 'County.pdf', buffer: LONG_MAP });
    await expect.poll(async () => (await storedMaps(phone)).flat().length, { intervals: [50] }).toBeGreaterThan(0);
  };
  await underWay();
  await expect(phone.page.getByRole('progressbar', { name: 'Import progress' })).toBeVisible();
  await phone.press('Cancel');
  await expect(importSheet(phone)).toBeHidden();
  await expectNothingKept(phone);

  await underWay();
  await phone.restart();
  await expectNothingKept(phone);
});

test('Layers switches a map and sets its opacity, and both outlive a restart', async ({ phone }) => {
  const bareRed = await bareRedAtFarm(phone);
  await importMap(phone, 'Soil', BLUE_MAP);
  await phone.openTab('Map');
  await expectOpacity(phone, 1, bareRed);

  await phone.press('Layers');
  const slider = phone.page.getByRole('slider', { name: 'Opacity of Soil' });
  await tapOn(slider);
  await expect(slider).toHaveAttribute('aria-valuenow', '50');
  await expectAccessible(phone.page);
  await phone.press('Close');
  await expectOpacity(phone, 0.5, bareRed);
  await toggle(phone, 'Soil', false);

  await phone.restart();
  await goTo(phone);
  await expectOpacity(phone, 0, bareRed);
  await toggle(phone, 'Soil', true);
  await expectOpacity(phone, 0.5, bareRed);
});

test('tapping a map in the Library centres on it, and measuring works on top of it', async ({ phone }) => {
  await goTo(phone, offset(90_000, 0));
  await importMap(phone, 'Soil', BLUE_MAP);
  await tapOn(phone.text('Soil'));
  await expect(async () => {
    const sheet = (await pixels(phone)).filter(({ red, green, blue }) => red + green < 10 && blue > 245);
    const { x, y, width, height } = await mapView(phone).boundingBox();
    const mean = (of) => sheet.reduce((sum, pixel) => sum + of(pixel), 0) / sheet.length;
    expect(Math.hypot(mean((p) => p.x) - x - width / 2, mean((p) => p.y) - y - height / 2)).toBeLessThan(3);
  }).toPass({ timeout: 15_000 });

  await goTo(phone, FARM);
  await drawAndSave(phone, { name: 'Plot A' });
  await phone.openTab('Library');
  await expect(phone.button('Actions for Plot A')).toBeVisible();
});

test('a deleted map comes back with Undo, and its files go when the offer ends', async ({ phone }) => {
  const bareRed = await bareRedAtFarm(phone);
  await importMap(phone, 'Soil', BLUE_MAP);
  const remove = async () => {
    await phone.openTab('Library');
    await phone.press('Actions for Soil');
    await phone.press('Delete');
    await phone.openTab('Map');
  };
  await remove();
  await phone.press('Undo');
  await expectOpacity(phone, 1, bareRed);

  await remove();
  await expectOpacity(phone, 0, bareRed);
  await expect(phone.button('Undo')).toBeHidden({ timeout: 30_000 });
  await expectNothingKept(phone);
});

/** Waits until a patch of the screen at least 100 px square is of the one pure colour. */
async function expectToSee(phone: Phone, colour: 'green' | 'blue') {
  const isPure = (pixel) => pixel[colour] > 245 && pixel.red + pixel.green + pixel.blue < 270;
  await expect.poll(async () => (await pixels(phone)).filter(isPure).length).toBeGreaterThan(10_000);
}

test('each map page is imported into a folder, and the other pages are named', async ({ phone }) => {
  const east = { entries: utmSheet({ centre: offset(3000, 0) }).ogc, content: '0 1 0 rg 0 0 690 540 re f' };
  const unplaced = {
    entries: `/LGIDict ${lgiDict({ projection: '/ProjectionType (GEOGRAPHIC) /Datum (XYZ)', placing: '' })}`,
  };
  await startImport(phone, {
    name: 'Atlas.pdf',
    buffer: buildPdf({}, { entries: utmSheet().iso }, unplaced, east, {}),
  });
  await expect(importSheet(phone)).toContainText('2 maps imported', { timeout: 60_000 });
  await expect(importSheet(phone)).toContainText('Pages 1, 5 left out. No map coordinates.');
  await expect(importSheet(phone)).toContainText(/Page 3 left out.*“XYZ”/);
  await phone.press('Close');
  await expectListed(phone, ['Atlas', 'Atlas, page 2', 'Atlas, page 4']);
  await tapOn(row(phone, 'Atlas, page 4'));
  await expectToSee(phone, 'green');
});

test("a measurement's detail and its profile show the GeoPDF under it", async ({ phone, email }) => {
  await importMap(phone, 'Soil', BLUE_MAP);
  await openStored(phone, email, 'distance', [offset(-100, 0), offset(100, 0)]);
  await expectToSee(phone, 'blue');
  await phone.press('Elevation profile');
  await expect(phone.text('No terrain data')).toBeVisible();
  await expectToSee(phone, 'blue');
});

test('the map that is tapped in the Library shows, though it was faded out and covered', async ({ phone }) => {
  await importMap(phone, 'Soil', BLUE_MAP);
  await importMap(phone, 'Yield', GREEN_MAP);
  await phone.openTab('Map');
  await phone.press('Layers');
  await phone.page.getByRole('slider', { name: 'Opacity of Soil' }).press('Home');
  await phone.press('Close');
  for (const [name, colour] of [
    ['Soil', 'blue'],
    ['Yield', 'green'],
  ] as const) {
    await phone.openTab('Library');
    await tapOn(row(phone, name));
    await expectToSee(phone, colour);
  }
});

test('Layers leaves the map in sight, tells twins apart, and scrolls from a slider', async ({ phone }) => {
  for (const count of [1, 2, 3, 4]) {
    await importMap(phone, 'Soil', BLUE_MAP);
    await expect(row(phone, 'Soil')).toHaveCount(count);
  }
  await tapOn(row(phone, 'Soil').first());
  await phone.press('Layers');
  await expect.soft(layerSwitch(phone, 'Soil (4)')).toBeAttached();
  await expectToSee(phone, 'blue');

  const slider = phone.page.getByRole('slider').nth(1);
  const { x, y } = await slider.boundingBox();
  const finger = await phone.context.newCDPSession(phone.page);
  await finger.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: x + 40, y: y + 20 }] });
  for (let step = 1; step <= 20; step++) {
    await finger.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x: x + 40 + step, y: y + 20 - 5 * step }],
    });
  }
  await finger.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect.poll(async () => (await slider.boundingBox()).y).toBeLessThan(y - 30);
  await expect(slider).toHaveAttribute('aria-valuenow', '100');
});

test("an orthophoto's clear edge lets its neighbour show", async ({ phone }) => {
  const data = Buffer.alloc(3 * 50 * 40, Buffer.from([0, 255, 0]));
  const pictures = [{ width: 50, height: 40, data, alpha: Buffer.alloc(50 * 40).fill(255, 50 * 20) }];
  await importMap(phone, 'Soil', BLUE_MAP);
  await importMap(
    phone,
    'Flight',
    buildPdf({ entries: utmSheet().iso, content: '500 0 0 400 40 110 cm /Im0 Do', pictures }),
  );
  await tapOn(row(phone, 'Flight'));
  await expectToSee(phone, 'green');
  await expectToSee(phone, 'blue');
});

test('a map whose files did not come to a new phone says so, and takes them back under its own name', async ({
  phone,
}) => {
  await importMap(phone, 'Soil', BLUE_MAP);
  await act(phone, 'Soil', 'Rename');
  await enterName(phone, 'Clay', 'Save');
  await expectListed(phone, ['Clay']);
  await phone.page.evaluate(
    `caches.keys().then((names) => caches.delete(names.find((name) => name.startsWith('geopdfs/'))))`,
  );
  await phone.page.reload();
  await phone.openTab('Library');
  const notice = phone.text('The files of “Clay” are not on this phone.');
  await expect(notice).toBeVisible();

  const [picker] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.press('Import again')]);
  await picker.setFiles({ name: 'Soil.pdf', mimeType: 'application/pdf', buffer: BLUE_MAP });
  await expect(notice).toBeHidden({ timeout: 60_000 });
  await phone.press('Close');
  await expectListed(phone, ['Clay']);
  await tapOn(row(phone, 'Clay'));
  await expectToSee(phone, 'blue');
  expect(await storedMaps(phone)).toHaveLength(1);
});
