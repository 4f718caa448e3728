import { keyOf } from '@field-mapping/contract/tiles';
import { createClient } from '@libsql/client';
import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { scratchFolder, testApp } from '../test/backend';
import { boundsText, paint, readPixels, tileAt, writeMbtiles } from '../test/tiles';
import { worldX, worldY } from '@field-mapping/contract/mercator';

const [RED, GREEN, BLUE, WHITE] = [
  [200, 0, 0],
  [0, 200, 0],
  [0, 0, 200],
  [255, 255, 255],
];
const LAND = [0xbf, 0xc9, 0xae];
const WATER = [0xa5, 0xc3, 0xd4];
const FARM = tileAt(14, -15.6, -47.7);

const near = (pixel, colour, by = 6) => colour.every((value, channel) => Math.abs(pixel[channel] - value) <= by);
const quarters = (side) => paint((x, y) => [RED, GREEN, BLUE, WHITE][(x >= side / 2) + 2 * (y >= side / 2)], side);
const below = ({ z, x, y }, levels, column, row) => ({
  z: z + levels,
  x: x * 2 ** levels + column,
  y: y * 2 ** levels + row,
});

async function appWith(t, tiles, metadata) {
  return testApp(t, { BASEMAP: await writeMbtiles(join(scratchFolder(t), 'base.mbtiles'), tiles, metadata) });
}

async function pixelsOf(app, tile) {
  const reply = await app.inject(`/tiles/base/${keyOf(tile)}`);
  assert.match(reply.headers['content-type'], /^image\/(png|jpeg)$/, reply.statusCode === 200 ? '' : reply.body);
  const pixels = await readPixels(reply.rawPayload);
  assert.equal(pixels.side, 256);
  return pixels;
}

test('draws land and water where they are, across the antimeridian and down to the pole', async (t) => {
  const app = await testApp(t);
  const places = [
    [LAND, -15.6, -47.7],
    [LAND, 67.5, -178],
    [LAND, 67.5, 178],
    [LAND, -84, 100],
    [LAND, -80, -100],
    [WATER, 0, -30],
    [WATER, 42, 51],
    [WATER, 68, 0],
    [WATER, -16.5, -20],
    [WATER, -60, 179.9],
  ];
  for (const [colour, lat, lon] of places) {
    for (const z of [3, 9, 20]) {
      const { at } = await pixelsOf(app, tileAt(z, lat, lon));
      const [x, y] = [worldX(lon), worldY(lat)].map((world) => Math.floor(world * 2 ** z * 256) % 256);
      // Two pixels, since one may lie on a grid line.
      assert.ok(near(at(x, y), colour) || near(at(x ^ 2, y ^ 2), colour), `${lat}, ${lon} at zoom ${z}`);
    }
  }
});

test('the grid at zoom 16 is 100 m on the ground, also from one tile to the next', async (t) => {
  const app = await testApp(t);
  const first = tileAt(16, 47.02, -99.15);
  const lines = [];
  for (const step of [0, 1, 2, 3]) {
    const { at } = await pixelsOf(app, { ...first, x: first.x + step });
    for (let x = 0; x < 256; x++) if (!near(at(x, 0), LAND) && !near(at(x, 7), LAND)) lines.push(step * 256 + x);
  }
  const pixelM = 1.631; // On the spheroid, at this latitude.
  lines.slice(1).forEach((x, index) => assert.ok(Math.abs((x - lines[index]) * pixelM - 100) < 2.5));
  assert.ok(lines.length >= 16);
});

test('serves a ready tile untouched, and lets devices keep it', async (t) => {
  const bytes = await quarters(256).jpeg().toBuffer();
  const app = await appWith(t, [[FARM, bytes]]);
  const load = (tile, headers) => app.inject({ url: `/tiles/base/${keyOf(tile)}?v=1`, headers });
  const reply = await load(FARM);
  assert.deepEqual(reply.rawPayload, bytes);
  assert.equal(reply.headers['cache-control'], 'public, max-age=86400');

  const held = { 'if-none-match': `W/${reply.headers.etag}` };
  const again = await load(FARM, held);
  assert.deepEqual([again.statusCode, again.body, again.headers['cache-control']], [304, '', 'public, max-age=86400']);
  assert.equal((await load(below(FARM, 1, 0, 0), held)).statusCode, 200);
});

for (const [format, side] of [
  ['png', 256],
  ['jpeg', 512],
  ['webp', 256],
  ['webp', 512],
]) {
  test(`scales and enlarges ${side} px ${format}`, async (t) => {
    const app = await appWith(t, [[FARM, await quarters(side).toFormat(format, { lossless: true }).toBuffer()]]);
    const { at } = await pixelsOf(app, FARM);
    assert.ok(near(at(60, 60), RED) && near(at(200, 60), GREEN) && near(at(60, 200), BLUE));
    assert.ok(near((await pixelsOf(app, below(FARM, 1, 1, 0))).at(128, 128), GREEN));
    assert.ok(near((await pixelsOf(app, below(FARM, 6, 0, 63))).at(0, 255), BLUE));
  });
}

test('enlarging moves nothing', async (t) => {
  const edge = await paint((x, y) => [x < 37 ? 0 : 255, y < 21 ? 0 : 255, 0])
    .png()
    .toBuffer();
  const app = await appWith(t, [[FARM, edge]]);
  for (const levels of [1, 2, 4, 6]) {
    const [edgeX, edgeY] = [37 << levels, 21 << levels];
    const { at } = await pixelsOf(app, below(FARM, levels, edgeX >> 8, edgeY >> 8));
    const steps = [...Array(256).keys()];
    const found = [steps.findIndex((x) => at(x, 0)[0] >= 127), steps.findIndex((y) => at(0, y)[1] >= 127)];
    assert.ok(
      Math.abs(found[0] - (edgeX % 256)) <= 1 && Math.abs(found[1] - (edgeY % 256)) <= 1,
      `${levels}: ${found}`,
    );
  }
});

test('a set that ends at zoom 0 still reaches zoom 20', async (t) => {
  const app = await appWith(t, [[{ z: 0, x: 0, y: 0 }, await quarters(256).png().toBuffer()]]);
  assert.ok(near((await pixelsOf(app, tileAt(20, -40, -60))).at(9, 9), BLUE));
});

test('the drawn world shows through transparency, beyond the bounds and where there is no tile', async (t) => {
  const halfClear = await paint((x) => [...RED, x < 128 ? 255 : 0])
    .png()
    .toBuffer();
  const padded = await paint((x) => (x < 128 ? RED : [0, 0, 0]))
    .jpeg()
    .toBuffer();
  for (const app of [
    await appWith(t, [[FARM, halfClear]]),
    await appWith(t, [[FARM, padded]], { bounds: boundsText(FARM, 0, 0.5) }),
  ]) {
    const { at } = await pixelsOf(app, FARM);
    assert.ok(near(at(60, 60), RED) && near(at(200, 60), LAND, 60));
    assert.ok(near((await pixelsOf(app, below(FARM, 2, 3, 1))).at(100, 100), LAND, 60));
    assert.ok(near((await pixelsOf(app, { ...FARM, y: FARM.y + 5 })).at(100, 100), LAND, 60));
  }
});

test('a hole in the deepest level is filled from the level above', async (t) => {
  const app = await appWith(t, [
    [FARM, await quarters(256).png().toBuffer()],
    [below(FARM, 1, 0, 0), await quarters(256).png().toBuffer()],
  ]);
  assert.ok(near((await pixelsOf(app, below(FARM, 1, 0, 1))).at(200, 60), BLUE));
});

test('bounds may cross the antimeridian', async (t) => {
  const [west, east] = [tileAt(12, -16.8, 179.99), tileAt(12, -16.8, -179.99)];
  const bytes = await quarters(256).png().toBuffer();
  const tiles = [west, east].map((tile) => [tile, bytes]);
  const app = await appWith(t, tiles, { bounds: '179.5, -17, -179.5, -16.5' });
  for (const tile of [west, east]) assert.ok(near((await pixelsOf(app, tile)).at(60, 60), RED));
});

const AS_OTHERS_WRITE_IT = {
  'no metadata table': 'DROP TABLE metadata',
  'pictures stored as text': 'UPDATE tiles SET tile_data = CAST(tile_data AS TEXT)',
  'an attribution in Latin-1': "INSERT INTO metadata VALUES ('attribution', CAST(x'53e36f' AS TEXT))",
  'rows counted from the north': 'UPDATE tiles SET tile_row = (1 << zoom_level) - 1 - tile_row',
  'a scheme that is not true': "INSERT INTO metadata VALUES ('scheme', 'xyz')",
  'the bounds of another place': "UPDATE metadata SET value = '10,10,11,11'",
  'a view in place of the table': 'ALTER TABLE tiles RENAME TO map; CREATE VIEW tiles AS SELECT * FROM map',
};

for (const [name, change] of Object.entries(AS_OTHERS_WRITE_IT)) {
  test(`reads an MBTiles file with ${name}`, async (t) => {
    const bytes = await quarters(256).png().toBuffer();
    const file = await writeMbtiles(join(scratchFolder(t), 'a.mbtiles'), [[FARM, bytes]], { bounds: boundsText(FARM) });
    const db = createClient({ url: `file:${file}` });
    await db.executeMultiple(change);
    db.close();
    const app = await testApp(t, { BASEMAP: file });
    assert.deepEqual((await app.inject(`/tiles/base/${keyOf(FARM)}`)).rawPayload, bytes);
  });
}

test('the attribution reaches the app as plain text', async (t) => {
  const attribution = '<a href="https://maps.example">&copy; S&atilde;o Jo&#227;o</a><br>\n Survey &amp; Co';
  const app = await appWith(t, [[FARM, await quarters(256).png().toBuffer()]], { attribution });
  const { base, terrain } = (await app.inject('/tiles/info')).json();
  assert.deepEqual([base.attribution, terrain], ['© São João Survey & Co · Natural Earth', null]);
});

test('the app is told whether there is imagery', async (t) => {
  const hasImagery = async (app) => (await app.inject('/tiles/info')).json().base.imagery;
  assert.equal(await hasImagery(await testApp(t)), false);
  assert.equal(await hasImagery(await appWith(t, [[FARM, await quarters(256).png().toBuffer()]])), true);
});

test('a tile that cannot exist is not found', async (t) => {
  const app = await testApp(t);
  for (const path of ['21/0/0', '3/8/0', '3/0/8', '3/-1/0', '3/1.5/0', 'a/b/c', '99999999999999999999/0/0']) {
    assert.equal((await app.inject(`/tiles/base/${path}`)).statusCode, 404, path);
  }
});
