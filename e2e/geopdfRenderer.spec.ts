// The renderer page as a phone has it: opened from a file, with no network, behind react-native-webview's bridge.
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Page } from '@playwright/test';
import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from './support/fixtures';
import { buildPdf, utmSheet } from './support/geoPdf';

const PAGE = pathToFileURL(resolve('mobile/generated/geopdf.html')).href;
const PLACE_PICTURE = 'q 500 0 0 400 40 110 cm /Im0 Do Q';

/** Plays the app's part. Android dispatches its messages on the document, and iOS on the window. */
async function render(page: Page, file: Buffer, target: 'document' | 'window' = 'document') {
  await page.addInitScript('window.ReactNativeWebView = { postMessage: (text) => (window.said ??= []).push(text) }');
  await page.goto(PAGE);
  return page.evaluate(`(async () => {
    const [file, tiles] = [atob('${file.toString('base64')}'), []];
    const send = (message) => ${target}.dispatchEvent(new MessageEvent('message', { data: JSON.stringify(message) }));
    if (said[0] !== 'ready') throw new Error('The page is not ready');
    return new Promise((end) => {
      ReactNativeWebView.postMessage = (text) => setTimeout(() => {
        const message = JSON.parse(text);
        if (message.type === 'read') send({ type: 'bytes', base64: btoa(file.substr(message.start, message.length)) });
        else if (message.type === 'tiles') tiles.push(...message.tiles), send({ type: 'stored' });
        else end({ ...message, tiles });
      });
      send({ type: 'start', sizeBytes: file.length });
    });
  })()`) as Promise<any>;
}

/** The colours of the opaque pixels, over all tiles of one zoom. */
async function coloursAt({ tiles }, zoom: number) {
  const colours = [];
  for (const { base64 } of tiles.filter(({ z }) => z === zoom)) {
    const data = await sharp(Buffer.from(base64, 'base64')).ensureAlpha().raw().toBuffer();
    for (let i = 0; i < data.length; i += 4) if (data[i + 3] === 255) colours.push([...data.subarray(i, i + 3)]);
  }
  return colours;
}

const green = (width = 50, height = 40) => sharp({ create: { width, height, channels: 3, background: '#00c000' } });
const isGreen = ([red, greenness, blue]) => red < 8 && Math.abs(greenness - 192) < 8 && blue < 8;

const pictureSheet = (picture, entries = utmSheet({ turnDeg: 40 }).iso) =>
  buildPdf({ entries, content: PLACE_PICTURE, pictures: [{ width: 50, height: 40, ...picture }] });

test('text is drawn in the bundled fonts', async ({ freshPhone: { page } }) => {
  const result = await render(
    page,
    buildPdf({ entries: utmSheet().ogc, content: 'BT /F 200 Tf 60 200 Td (Well)Tj ET' }),
    'window',
  );
  const colours = await coloursAt(result, 14);
  expect(colours.filter(([red]) => red < 50).length / colours.length).toBeGreaterThan(0.05);
});

test('a photograph that spans several pieces has no seams, at any zoom', async ({ freshPhone: { page } }) => {
  const data = await green(3750, 3000).jpeg().toBuffer();
  const result = await render(page, pictureSheet({ width: 3750, height: 3000, data, filter: 'DCTDecode' }));
  expect(new Set(result.tiles.map(({ z }) => z)).size).toBe(result.sheet.maxZoom - 1);
  const colours = await coloursAt(result, 15);
  // The sheet is 3,000 × 2,400 m, and a pixel 3.26 m.
  expect(colours.filter(isGreen).length / ((3000 * 2400) / 3.26 ** 2)).toBeCloseTo(1, 1);
  expect(colours.filter((colour) => !isGreen(colour))).toEqual([]);
});

test('JPEG 2000 is decoded by the bundled WebAssembly', async ({ freshPhone: { page } }) => {
  // The same green, 50 × 40.
  const data = Buffer.from(
    '/0//UQAvAAIAAAAyAAAAKAAAAAAAAAAAAAAAMgAAACgAAAAAAAAAAAADBwEBBwEBBwEB/1IADAAAAAEBAwQEAAH/XAANQEBISFBISFBISFD/ZAAEAAH/kAAKAAAAAAAvAAH/k8fUChFQVHt/34AoEVBUJb/fgCgRUFQlv4CAgICAgICAgP/Z',
    'base64',
  );
  const colours = await coloursAt(await render(page, pictureSheet({ data, filter: 'JPXDecode' })), 13);
  expect(colours.filter(isGreen).length).toBeGreaterThan(30_000);
});

test('a picture that cannot be decoded is refused, not left blank', async ({ freshPhone: { page } }) => {
  const result = await render(page, pictureSheet({ data: Buffer.from('no picture'), filter: 'DCTDecode' }));
  expect(result).toMatchObject({ type: 'refused', message: expect.stringContaining('A picture in this PDF') });
});

test('a corrupted file gives a map or a refusal, never a hang or a crash', async ({ freshPhone: { page } }) => {
  const file = pictureSheet({ data: await green().jpeg().toBuffer(), filter: 'DCTDecode' }, utmSheet().iso);
  const change = fc.tuple(fc.nat(file.length - 1), fc.nat(255));
  for (const changes of fc.sample(fc.array(change, { minLength: 3 }), { seed: 6, numRuns: 10, unbiased: true })) {
    const corrupted = Buffer.from(file);
    for (const [at, value] of changes) corrupted[at] = value;
    expect(['done', 'refused']).toContain((await render(page, corrupted)).type);
  }
});
