import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mockServer, testApp } from '../test/backend';
import { paint, readPixels } from '../test/tiles';

const RED = await paint(() => [200, 0, 0])
  .png()
  .toBuffer();

/** The backend in front of a tile server whose behaviour is `answer(response, path)`. */
async function proxied(t, answer, env = {}, template = '/{z}/{x}/{y}.png?key=SECRET') {
  const asked = [];
  const address = await mockServer(t, ({ url }, response) => {
    asked.push(url);
    answer(response, url);
  });
  return { asked, app: await testApp(t, { BASEMAP: address + template, ...env }) };
}

test('asks once for a tile that many want, and for its enlargements', async (t) => {
  const env = { BASEMAP_MAX_ZOOM: '10', BASEMAP_ATTRIBUTION: '© Survey' };
  const { app, asked } = await proxied(t, (response) => response.end(RED), env);
  const paths = ['10/300/400', '10/300/400', '11/600/801', '14/4800/6400'];
  const replies = await Promise.all(paths.map((path) => app.inject(`/tiles/base/${path}`)));
  for (const { rawPayload } of replies) assert.deepEqual((await readPixels(rawPayload)).at(5, 5), [200, 0, 0, 255]);
  assert.deepEqual(asked, ['/10/300/400.png?key=SECRET']);
  assert.equal((await app.inject('/tiles/info')).json().base.attribution, '© Survey · Natural Earth');
});

test('finds where the source ends by itself, and counts rows from the south for {-y}', async (t) => {
  const answer = (response, path) => (path.startsWith('/2/') ? response.end(RED) : response.writeHead(404).end());
  const { app, asked } = await proxied(t, answer, {}, '/{z}/{x}/{-y}');
  assert.deepEqual((await readPixels((await app.inject('/tiles/base/4/4/0')).rawPayload)).at(5, 5), [200, 0, 0, 255]);
  assert.deepEqual(asked, ['/4/4/15', '/3/2/7', '/2/1/3']);
});

const FAILURES = {
  'an error': (response) => response.writeHead(500).end('key SECRET is over its quota'),
  'a page of text': (response) => response.end('<html>key SECRET is wrong</html>'),
  'a dropped connection': (response) => response.destroy(),
  'half a tile': (response) => response.end(RED.subarray(0, -40)),
  'an endless tile': (response) => response.end(Buffer.concat([RED, Buffer.alloc(9 * 2 ** 20)])),
};

for (const [name, fail] of Object.entries(FAILURES)) {
  test(`${name} is not kept, and gives away neither the key nor the place`, async (t) => {
    const log = t.mock.method(process.stderr, 'write', () => true);
    let failing = true;
    const { app } = await proxied(t, (response) => (failing ? fail(response) : response.end(RED)));
    const reply = await app.inject('/tiles/base/15/12345/23456');
    assert.deepEqual([reply.statusCode, reply.headers['cache-control']], [502, 'no-store']);

    const logged = log.mock.calls.map((call) => call.arguments[0].replace(/"time":\d+/, '')).join();
    assert.match(logged, /BASEMAP: /);
    assert.doesNotMatch(logged + reply.body + (await app.inject('/tiles/info')).body, /SECRET|12345|127\.0/);
    failing = false;
    assert.deepEqual((await app.inject('/tiles/base/15/12345/23456')).rawPayload, RED);
  });
}

test('for the map on iOS, which stores any complete answer, a failure is a broken transfer', async (t) => {
  t.mock.method(process.stderr, 'write', () => true);
  const { app } = await proxied(t, (response, path) => response.writeHead(path.startsWith('/5/') ? 500 : 200).end(RED));
  const address = await app.listen({ host: '127.0.0.1', port: 0 });
  const load = async (path) =>
    (await fetch(`${address}/tiles/base/${path}`, { headers: { 'user-agent': 'App/1 CFNetwork/1494' } })).arrayBuffer();
  await assert.rejects(load('5/1/1'));
  assert.deepEqual(Buffer.from(await load('6/1/1')), RED);
});

test('one address gets 2,000 new tiles a minute, and cached ones beyond that', async (t) => {
  const heights = await paint(() => [130, 0, 0])
    .png()
    .toBuffer();
  const app = await testApp(t, {
    TERRAIN: `${await mockServer(t, (_, response) => response.end(heights))}/{z}/{x}/{y}`,
  });
  const statusOf = async (tile) => (await app.inject(`/tiles/terrain/${tile}`)).statusCode;
  assert.equal(await statusOf('12/0/0'), 200);
  // Tiles past the source's zooms count as well, and take no time to make.
  for (let x = 1; x < 2000; x++) assert.equal(await statusOf(`16/${x}/0`), 404);
  assert.deepEqual([await statusOf('12/1/0'), await statusOf('12/0/0')], [429, 200]);
});
