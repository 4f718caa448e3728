// The renderer page as a phone has it: opened from a file, with no network, behind react-native-webview's bridge.
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { deflateSync } from 'node:zlib';
import type { Page } from '@playwright/test';
import fc from 'fast-check';
import sharp from 'sharp';
import { TILE_PX, worldX, worldY } from '@field-mapping/contract/mercator';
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
  expect(new Set(result.tiles.map(({ z }) => z)).size).toBe(result.maps[0].maxZoom - 1);
  const colours = await coloursAt(result, 15);
  // The sheet is 3,000 × 2,400 m, and a pixel 3.26 m.
  expect(colours.filter(isGreen).length / ((3000 * 2400) / 3.26 ** 2)).toBeCloseTo(1, 1);
  expect(colours.filter((colour) => !isGreen(colour))).toEqual([]);
});

const CLEAR = [0, 0, 0, 0];

/** The red, green, blue and opacity that the deepest tiles have at a place. */
async function colourAt({ tiles, maps: [{ maxZoom }] }, { lat, lon }) {
  const [x, y] = [worldX(lon), worldY(lat)].map((world) => Math.floor(world * TILE_PX * 2 ** maxZoom));
  const tile = tiles.find(
    (at) => at.z === maxZoom && at.x === Math.floor(x / TILE_PX) && at.y === Math.floor(y / TILE_PX),
  );
  if (!tile) return CLEAR;
  const pixel = { left: x % TILE_PX, top: y % TILE_PX, width: 1, height: 1 };
  return [...(await sharp(Buffer.from(tile.base64, 'base64')).extract(pixel).ensureAlpha().raw().toBuffer())];
}

test.describe('a photograph too large to decode at once lies where the page puts it', () => {
  const [SQUARES, SQUARE_PX] = [6, 700];
  const SIDE_PX = SQUARES * SQUARE_PX;
  const squares = Array.from({ length: SQUARES ** 2 }, (_, i) => ({
    column: i % SQUARES,
    row: Math.floor(i / SQUARES),
  }));
  const colourOf = ({ column, row }) => [40 * column, 40 * row, 120, 255];
  const sheet = utmSheet({ turnDeg: 20, widthM: 3600 });

  /** `placeOf` takes squares from the photograph's top left to the page. Each is tried three pixels inside its corners. */
  async function expectSquares(result, placeOf, wanted = colourOf) {
    for (const square of squares) {
      for (const inside of [3 / SQUARE_PX, 1 - 3 / SQUARE_PX]) {
        const found = await colourAt(result, sheet.placeOf(...placeOf(square.column + inside, square.row + inside)));
        expect(found).toEqual(wanted(square).map((value) => expect.closeTo(value, -1.5)));
      }
    }
  }

  test('as many pictures', async ({ freshPhone: { page } }) => {
    const pictures = squares.map((square) => ({
      ...{ width: SQUARE_PX, height: SQUARE_PX, filter: 'FlateDecode' },
      data: deflateSync(Buffer.alloc(3 * SQUARE_PX ** 2, Buffer.from(colourOf(square).slice(0, 3)))),
    }));
    // Off the page, these take the file past 50 million pixels. Decoding one would refuse the file.
    const unseen = Array(3).fill({ width: 4000, height: 4000, data: Buffer.from('undecodable'), filter: 'DCTDecode' });
    const placed = squares.map(({ column, row }, i) => `q 1 0 0 1 ${column} ${-1 - row} cm /Im${i} Do Q`);
    const content = `80 0 0 65 50 505 cm ${placed.join(' ')} 1 0 0 1 99 0 cm /Im36 Do /Im37 Do /Im38 Do`;
    const result = await render(page, buildPdf({ entries: sheet.iso, content, pictures: [...pictures, ...unseen] }));
    await expectSquares(result, (across, down) => [50 + 80 * across, 505 - 65 * down]);
  });

  test('as one picture on its side, with transparency', async ({ freshPhone: { page } }) => {
    const enlarged = (values: number[], channels: 1 | 3) =>
      sharp(Buffer.from(values), { raw: { width: SQUARES, height: SQUARES, channels } })
        .resize(SIDE_PX, SIDE_PX, { kernel: 'nearest' })
        .toColourspace(channels === 1 ? 'b-w' : 'srgb')
        .raw()
        .toBuffer()
        .then(deflateSync);
    const isClear = ({ column, row }) => column === 4 && row === 1;
    const data = await enlarged(
      squares.flatMap((square) => colourOf(square).slice(0, 3)),
      3,
    );
    const alpha = await enlarged(
      squares.map((square) => (isClear(square) ? 0 : 255)),
      1,
    );
    const pictures = [{ width: SIDE_PX, height: SIDE_PX, filter: 'FlateDecode', data, alpha }];
    const result = await render(
      page,
      buildPdf({ entries: sheet.iso, content: '0 390 -480 0 530 115 cm /Im0 Do', pictures }),
    );
    const wanted = (square) => (isClear(square) ? CLEAR : colourOf(square));
    await expectSquares(result, (across, down) => [50 + 80 * down, 115 + 65 * across], wanted);
  });
});

/** What iOS 16.4 or Android's WebView 110 lacks. */
const FORGET_NEWER_CALLS = `
  for (const path of \`Promise.withResolvers Promise.try Math.sumPrecise Math.f16round Float16Array Iterator ImageDecoder
    Map.prototype.getOrInsert Map.prototype.getOrInsertComputed WeakMap.prototype.getOrInsertComputed Map.groupBy
    Object.groupBy Array.fromAsync Uint8Array.fromBase64 Uint8Array.prototype.toBase64 Uint8Array.prototype.toHex
    URL.parse URL.canParse AbortSignal.any RegExp.escape Set.prototype.intersection Set.prototype.union
    ArrayBuffer.prototype.transfer ArrayBuffer.prototype.transferToFixedLength Response.prototype.bytes
    Blob.prototype.bytes ReadableStream.prototype.values\`.split(/\\s+/)) {
    const names = path.split('.');
    const last = names.pop();
    delete names.reduce((holder, name) => holder[name], globalThis)[last];
  }
  delete ReadableStream.prototype[Symbol.asyncIterator];`;

test('text and pictures are drawn without the calls that an older WebView lacks', async ({ freshPhone: { page } }) => {
  // The worker's script is made from a Blob.
  await page.addInitScript(`${FORGET_NEWER_CALLS}
    Blob = class extends Blob { constructor(parts, kind) { super([${JSON.stringify(FORGET_NEWER_CALLS)}, ...parts], kind) } }`);
  const pictures = [
    { width: 50, height: 40, data: await green().jpeg().toBuffer(), filter: 'DCTDecode' },
    { width: 50, height: 40, data: deflateSync(await green().raw().toBuffer()), filter: 'FlateDecode' },
  ];
  const content = 'q 250 0 0 400 40 110 cm /Im0 Do 1 0 0 1 1 0 cm /Im1 Do Q BT /F 200 Tf 60 200 Td (Well)Tj ET';
  const colours = await coloursAt(await render(page, buildPdf({ entries: utmSheet().iso, content, pictures })), 14);
  expect(colours.filter(isGreen).length / colours.length).toBeGreaterThan(0.75);
  expect(colours.filter(([, greenness]) => greenness < 50).length / colours.length).toBeGreaterThan(0.05);
});

test('a page that cannot start says so', async ({ freshPhone: { page, errors } }) => {
  await page.addInitScript('delete window.TextDecoder');
  await expect(render(page, buildPdf({}))).rejects.toThrow('not ready');
  expect(await page.evaluate('said')).toEqual(['broken']);
  expect(errors.splice(0)).toEqual([expect.stringContaining('TextDecoder')]);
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
