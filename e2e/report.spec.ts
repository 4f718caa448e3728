import { readFileSync, statSync } from 'node:fs';
import sharp from 'sharp';
import { metresPerPixel, TILE_PX, worldX, worldY } from '@field-mapping/contract/mercator';
import { expectAccessible } from './support/axe';
import { openDetail } from './support/detail';
import { expect, withBackend } from './support/fixtures';
import { importMap, storedMaps } from './support/geoPdf';
import { FARM } from './support/map';
import type { Phone, Place } from './support/phone';
import { farmOf, plot, pointsAt, run, savePdf, sharePdf, textOf, writeImagery } from './support/report';
import { withStorage } from './support/storage';

const test = withBackend(async (folder) => ({ BASEMAP: await writeImagery(folder) }));
// One worker, so that the imagery is drawn once.
test.describe.configure({ mode: 'default' });

const NAMES = ['Поле Северное', 'उत्तरी खेत', 'حقل القمح', 'นาข้าวที่หนึ่ง', '东边稻田', 'Talhão São João', '(a) \\ <b> Tj'];
const FIJI = { lat: -16.8, lon: 179.997 };

/** The area that the Library gives for a row. */
const shownArea = async (phone: Phone, row: string, unit: string) =>
  new RegExp(`[\\d.,]+ ${unit}`).exec(await phone.button(new RegExp(`^${row}`)).innerText())[0];

/** On the four sides of a plot of 600 m by 400 m, clear of its labels. */
const onOutline = (origin: Place) =>
  pointsAt(
    [
      [150, 0],
      [600, 100],
      [450, 400],
      [0, 300],
    ],
    origin,
  );

/** The outline is navy and, at GDAL's 150 dots an inch, reaches one pixel to each side. */
function expectGdalFindsOutline(pdf: string, origin: Place) {
  const redAt = ({ lat, lon }: Place) =>
    Number(run('gdallocationinfo', '-valonly', '-b', '1', '-wgs84', pdf, `${lon}`, `${lat}`));
  for (const place of onOutline(origin)) expect(redAt(place)).toBeLessThan(100);
  for (const place of pointsAt(
    [
      [150, 5],
      [150, -5],
    ],
    origin,
  ))
    expect(redAt(place)).toBeGreaterThan(150);
}

/** How far, in pixels of its deepest zoom, the only imported map has the middle of a line from `place`. */
async function importedOffsetPx(phone: Phone, place: Place, axis: 'x' | 'y') {
  const [names] = await storedMaps(phone);
  const zoom = Math.max(...names.map((name) => parseInt(name)));
  expect(metresPerPixel(place.lat, zoom)).toBeLessThan(1);
  const wanted = { x: worldX(place.lon) * TILE_PX * 2 ** zoom, y: worldY(place.lat) * TILE_PX * 2 ** zoom };
  const dark = [];
  for (let step = -8; step <= 8; step++) {
    const at = { x: Math.floor(wanted.x), y: Math.floor(wanted.y), [axis]: Math.floor(wanted[axis]) + step };
    const bytes = await phone.page.evaluate(
      async (name) => {
        const cache = await caches.open((await caches.keys()).find((key) => key.startsWith('geopdfs/')));
        const tile = (await cache.keys()).find(({ url }) => url.endsWith(`/${name}`));
        return [...new Uint8Array(await (await cache.match(tile)).arrayBuffer())];
      },
      `${zoom}-${Math.floor(at.x / TILE_PX)}-${Math.floor(at.y / TILE_PX)}`,
    );
    const pixel = { left: at.x % TILE_PX, top: at.y % TILE_PX, width: 1, height: 1 };
    const [red] = await sharp(Buffer.from(bytes)).extract(pixel).raw().toBuffer();
    if (red < 110) dark.push(at[axis] + 0.5);
  }
  return Math.abs((dark[0] + dark.at(-1)) / 2 - wanted[axis]);
}

test("a farm's PDF has its imagery, its names in any script and the screen's total", async ({
  phone,
  email,
}, testInfo) => {
  const tree = { 'Silva/': farmOf(50, NAMES), 'Far/': { 'Dakota/': farmOf(3), 'Fiji/': farmOf(2, [], FIJI) } };
  await withStorage(phone, (storage) => storage.addTree(email, tree));
  await phone.openTab('Library');

  const pdf = await sharePdf(phone, 'Silva', testInfo.outputPath('farm.pdf'));
  const text = textOf(pdf);
  for (const name of NAMES)
    expect(text).toMatch(new RegExp(`^ *#\\d+ +${name.replace(/[\\()]/g, '\\$&')} +[\\d.]+ ha`, 'm'));
  expect(text).toMatch(new RegExp(`Total +${await shownArea(phone, 'Silva', 'ha')}`));
  expect(text).toContain('© Aerial survey');
  expect(run('pdfinfo', pdf)).toContain('(letter)');
  expect(run('pdfimages', '-list', pdf).match(/jpeg/g)).toHaveLength(1);
  expect(statSync(pdf).size).toBeLessThan(2e6);

  expect(textOf(await sharePdf(phone, 'Far', testInfo.outputPath('far.pdf')))).toMatch(
    /Map A · Dakota[^]*Map B · Fiji/,
  );
});

test.describe('in Brazil, with no signal', () => {
  test.use({ locale: 'pt-BR', viewport: { width: 360, height: 640 } });

  test('a field’s PDF is in the user’s unit, and lies in place for GDAL and for Import', async ({
    phone,
    email,
  }, testInfo) => {
    const tree = {
      Talhão: { ...plot(0, 0, 600, 400), notes: 'Calagem em março' },
      Taveuni: plot(0, 0, 600, 400, FIJI),
    };
    await withStorage(phone, (storage) => storage.addTree(email, tree));
    await phone.setOffline(true);
    await phone.openTab('Settings');
    await phone.press('Other');
    await phone.field('Unit name').fill('alqueire');
    await phone.field('Size (m²)').fill('0');
    await phone.press('Save unit');
    await expect(phone.page.getByRole('alert')).toHaveText(/Enter a number from 0,01/);
    await expectAccessible(phone.page);
    await phone.field('Size (m²)').fill('24.200');
    await phone.press('Save unit');
    await expect(phone.text('In use: 1 alqueire = 24.200 m²')).toBeVisible();
    for (const button of ['Acres', 'Other', 'Save unit']) await phone.press(button);
    await expect(phone.text('In use: 1 alqueire = 24.200 m²')).toBeVisible();

    await openDetail(phone, 'Talhão');
    await phone.press('More');
    const pdf = await savePdf(phone, testInfo.outputPath('field.pdf'));
    await phone.press('Back');
    expect(await shownArea(phone, 'Talhão', 'alqueire')).toBe('9,94 alqueire');
    expect(textOf(pdf)).toMatch(
      /Total +9,94 alqueire +24,06 ha[^]*1 alqueire = 24\.200 m²[^]*Calagem em março[^]*1–2 +601,\d m/,
    );
    expect(run('pdfinfo', pdf)).toContain('(A4)');
    expect(run('pdfimages', '-list', pdf)).not.toContain('jpeg');
    expectGdalFindsOutline(pdf, FARM);
    const across = await sharePdf(phone, 'Taveuni', testInfo.outputPath('antimeridian.pdf'));
    expectGdalFindsOutline(across, FIJI);

    await importMap(phone, 'Sent', readFileSync(across));
    for (const [side, place] of onOutline(FIJI).entries())
      expect(await importedOffsetPx(phone, place, side % 2 ? 'x' : 'y')).toBeLessThan(1);

    const overSheet = await sharePdf(phone, 'Taveuni', testInfo.outputPath('overSheet.pdf'));
    expect(textOf(overSheet)).toContain('Sent');
    expect(run('pdfimages', '-list', overSheet)).toContain('jpeg');
  });
});

test('a PDF that waits on a stalled connection shows progress, and can be cancelled', async ({
  phone,
  email,
}, testInfo) => {
  await withStorage(phone, (storage) => storage.addTree(email, { 'Silva/': farmOf(4) }));
  await phone.openTab('Library');
  const downloads = [];
  phone.page.on('download', (download) => downloads.push(download.suggestedFilename()));
  await phone.context.route('**/tiles/base/**', () => undefined);
  await phone.press('Actions for Silva');
  await phone.press('Share');
  await phone.press('Share PDF');
  await expect(phone.page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '20');
  await phone.page.screenshot({ path: testInfo.outputPath('progress.png') });
  await phone.press('Cancel');

  await phone.context.unroute('**/tiles/base/**');
  await sharePdf(phone, 'Silva', testInfo.outputPath('farm.pdf'));
  expect(downloads).toEqual(['Silva.pdf']);
});
