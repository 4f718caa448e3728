import { keyOf, unpack } from '@field-mapping/contract/tiles';
import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { until } from '../conditions/test/setup';
import { mockServer, scratchFolder, testApp } from '../test/backend';
import { paint, tileAt, writeMbtiles } from '../test/tiles';

const FARM = tileAt(15, -15.6, -47.7);
const east = (columns) => ({ ...FARM, x: FARM.x + columns });
const [RED, HEIGHTS, LARGE] = await Promise.all(
  [paint(() => [200, 0, 0]), paint(() => [130, 0, 0]), paint(() => [0, 0, 0], 512)].map((each) =>
    each.png().toBuffer(),
  ),
);

const infoOf = async (app) => (await app.inject('/tiles/info')).json();
const fileOf = (t, tiles) => writeMbtiles(join(scratchFolder(t), 'tiles.mbtiles'), tiles);

async function askPack(app, layer, tiles, revision?) {
  const v = revision ?? (await infoOf(app))[layer]?.revision ?? '';
  return app.inject({ url: `/tiles/${layer}/pack`, query: { v, tiles: tiles.map(keyOf).join() } });
}

const tilesIn = ({ rawPayload }, count) =>
  unpack(Uint8Array.from(rawPayload).buffer, count).map((tile) => tile && Buffer.from(tile));

test("a file's tiles come in packs, and a missing one is marked, not replaced by the drawn world", async (t) => {
  const env = { BASEMAP: await fileOf(t, [[FARM, RED]]), TERRAIN: await fileOf(t, [[FARM, HEIGHTS]]) };
  const app = await testApp(t, env);
  assert.deepEqual(tilesIn(await askPack(app, 'base', [FARM, east(1)]), 2), [RED, null]);
  assert.deepEqual(tilesIn(await askPack(app, 'terrain', [east(1), FARM]), 2), [null, HEIGHTS]);

  assert.equal((await askPack(app, 'base', [FARM], 'older')).statusCode, 409);
  assert.equal((await askPack(app, 'base', Array(33).fill(FARM))).statusCode, 400);
  assert.equal((await askPack(app, 'base', [{ z: 3, x: 8, y: 0 }])).statusCode, 404);
});

test('a reply that is cut short, too long or a page of text is no pack', async (t) => {
  const { rawPayload } = await askPack(await testApp(t, { BASEMAP: await fileOf(t, [[FARM, RED]]) }), 'base', [FARM]);
  for (const bytes of [rawPayload.subarray(0, -1), Buffer.concat([rawPayload, RED]), Buffer.from('<html>'), []]) {
    assert.throws(() => tilesIn({ rawPayload: bytes }, 1), RangeError);
  }
});

test('imagery in 512 px tiles reaches one zoom deeper', async (t) => {
  const { base } = await infoOf(await testApp(t, { BASEMAP: await fileOf(t, [[FARM, LARGE]]) }));
  assert.deepEqual([base.extent.minZoom, base.extent.maxZoom], [15, 16]);
});

test('of a tile server, only the layers that KEEP_XYZ names come in packs', async (t) => {
  let asked = 0;
  const template = `${await mockServer(t, (_, response) => (asked++, response.end(HEIGHTS)))}/{z}/{x}/{y}`;
  async function outcomes(env) {
    const app = await testApp(t, env);
    const info = await infoOf(app);
    const outcome = async (layer) => [info[layer]?.keepable, (await askPack(app, layer, [FARM])).statusCode];
    return [...(await outcome('base')), ...(await outcome('terrain'))];
  }
  const both = { BASEMAP: template, TERRAIN: template };
  assert.deepEqual(await outcomes(both), [false, 403, false, 403]);
  assert.equal(asked, 0);
  assert.deepEqual(await outcomes({ ...both, KEEP_XYZ: 'terrain' }), [false, 403, true, 200]);
  assert.deepEqual(await outcomes({ ...both, KEEP_XYZ: 'BASEMAP, TERRAIN' }), [true, 200, true, 200]);
  assert.deepEqual(await outcomes({ KEEP_XYZ: 'BASEMAP,TERRAIN' }), [false, 403, undefined, 403]);
});

test("a map's tile does not wait behind packs, which ask a tile server for four at a time", async (t) => {
  const held = [];
  let holding = true;
  const address = await mockServer(t, ({ url }, response) => {
    if (!holding || url === `/${keyOf(east(-1))}`) response.end(RED);
    else held.push(response);
  });
  const app = await testApp(t, { BASEMAP: `${address}/{z}/{x}/{y}`, KEEP_XYZ: 'BASEMAP' });
  const packs = [0, 1].map((pack) =>
    askPack(
      app,
      'base',
      [0, 1, 2, 3, 4, 5].map((x) => east(6 * pack + x)),
    ),
  );
  await until(() => held.length >= 4);
  assert.deepEqual((await app.inject(`/tiles/base/${keyOf(east(-1))}`)).rawPayload, RED);
  assert.equal(held.length, 4);
  holding = false;
  for (const response of held) response.end(RED);
  for (const pack of packs) assert.deepEqual(tilesIn(await pack, 6), Array(6).fill(RED));
});
