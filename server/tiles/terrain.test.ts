import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { mockServer, scratchFolder, testApp } from '../test/backend';
import { paint, readPixels, writeMbtiles } from '../test/tiles';

const TILE = { z: 13, x: 3301, y: 4277 };
const PATH = '/tiles/terrain/13/3301/4277';

/** Heights that step over a multiple of 256 m, with no data in the first column. */
const hills = (side = 256) => paint((x, y) => [128 + (y % 2), (x * 7 + y) % 256, x % 256, x === 0 ? 0 : 255], side);

async function appWith(t, image, metadata = {}) {
  const file = join(scratchFolder(t), 'terrain.mbtiles');
  return testApp(t, { TERRAIN: await writeMbtiles(file, [[TILE, await image.toBuffer()]], metadata) });
}

const FORMS = {
  'plain PNG': () => hills().png(),
  'interlaced PNG': () => hills().png({ progressive: true }),
  'PNG with a palette': () => paint((x) => [128, x % 4, 0]).png({ palette: true }),
  '512 px lossless WebP': () => hills(512).webp({ lossless: true }),
};

for (const [name, image] of Object.entries(FORMS)) {
  test(`${name} is served as 8-bit PNG with every pixel unchanged`, async (t) => {
    const { rawPayload } = await (await appWith(t, image())).inject(PATH);
    const [depth, colourType, , , interlace] = rawPayload.subarray(24, 29);
    assert.deepEqual([rawPayload.toString('latin1', 1, 4), depth, colourType & 3, interlace], ['PNG', 8, 2, 0]);
    assert.ok((await readPixels(rawPayload)).data.equals((await readPixels(await image().toBuffer())).data));
  });
}

test('says what it covers, and never makes up a tile', async (t) => {
  const app = await appWith(t, hills().png(), { bounds: '-35,-8.1,-34.8,-7.9', maxzoom: '15' });
  const { minZoom, maxZoom, bounds } = (await app.inject('/tiles/info')).json().terrain;
  assert.deepEqual([minZoom, maxZoom, bounds], [13, 13, { west: -35, south: -8.1, east: -34.8, north: -7.9 }]);
  for (const path of ['13/3302/4277', '14/6602/8554', '12/1650/2138']) {
    assert.equal((await app.inject(`/tiles/terrain/${path}`)).statusCode, 404);
  }
  assert.equal((await (await testApp(t)).inject(PATH)).statusCode, 404);
});

test('a file whose heights would be wrong stops the start', async (t) => {
  await assert.rejects(appWith(t, hills().jpeg()), { message: /^TERRAIN: .*with loss/ });
  await assert.rejects(appWith(t, hills().webp()), { message: /^TERRAIN: .*with loss/ });
  await assert.rejects(appWith(t, paint(() => [1, 150, 20]).png()), { message: /^TERRAIN: .*Terrarium/ });
});

test('comes from an XYZ server as well, under another revision', async (t) => {
  const bytes = await hills().png().toBuffer();
  const address = await mockServer(t, ({ url }, response) =>
    url === '/13/3301/4277' ? response.end(bytes) : response.writeHead(404).end(),
  );
  const app = await testApp(t, { TERRAIN: `${address}/{z}/{x}/{y}`, TERRAIN_MAX_ZOOM: '13' });
  assert.deepEqual((await app.inject(PATH)).rawPayload, bytes);
  assert.equal((await app.inject('/tiles/terrain/13/0/0')).statusCode, 404);

  const infoOf = async (each) => (await each.inject('/tiles/info')).json().terrain;
  assert.equal((await infoOf(app)).maxZoom, 13);
  assert.notEqual((await infoOf(app)).revision, (await infoOf(await appWith(t, hills().png()))).revision);
});

test('an XYZ server of Terrain-RGB is refused, tile by tile', async (t) => {
  t.mock.method(process.stderr, 'write', () => true);
  const bytes = await paint(() => [1, 150, 20])
    .png()
    .toBuffer();
  const address = await mockServer(t, (_, response) => response.end(bytes));
  const reply = await (await testApp(t, { TERRAIN: `${address}/{z}/{x}/{y}` })).inject(PATH);
  assert.deepEqual(
    [reply.statusCode, reply.json().message],
    [502, 'TERRAIN: its tiles are not in the Terrarium encoding'],
  );
});
