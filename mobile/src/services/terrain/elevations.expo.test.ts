import { terrainTile } from '@test/terrain';

const FIELD = { lat: -22.02, lon: -47.01 };
const ELSEWHERE = { lat: -20.02, lon: -45.01 };
const BOUNDS = { north: 85, south: -85, west: -180, east: 180 };

let backend;
let revisions = 0;

/** The app's modules, loaded afresh over the same databases, with `backend` behind axios. */
function start() {
  jest.resetModules();
  const { AxiosError } = require('axios');
  const { encode } = require('fast-png');
  require('@/api/client').publicApi.defaults.adapter = async (config) => {
    backend.calls.push(config.url);
    if (backend.offline) throw new AxiosError('Network Error');
    if (config.url === '/tiles/info')
      return { data: { base: { attribution: '', revision: '' }, terrain: backend.terrain } };
    expect(config.headers['Cache-Control']).toBe('no-store');
    if (backend.status) throw new AxiosError('Refused', undefined, config, undefined, { status: backend.status });
    const png =
      backend.body ?? encode(terrainTile(config.url.replace('/tiles/terrain/', ''), () => backend.heightM, 16));
    return { data: png.slice().buffer };
  };
  return {
    ...require('./elevations'),
    ...require('./tiles'),
    ...require('./tileStore'),
    ...require('@/services/tiles/tileInfo'),
  };
}

beforeEach(async () => {
  const terrain = { minZoom: 13, maxZoom: 13, bounds: BOUNDS, attribution: '', revision: `r${revisions++}` };
  backend = { terrain, heightM: 572.25, calls: [] };
  start();
  await require('@/services/storage/preferences').writeDeviceValue('tileInfo', null);
});

test("the PNG decoder loads with the phone's TextDecoder, which knows only UTF-8", () => {
  expect(() => new TextDecoder('latin1')).toThrow();
  expect(() => start()).not.toThrow();
});

test('terrain that was read once is there offline after a restart, and the rest is a gap', async () => {
  expect(await start().elevationsAt([FIELD])).toEqual([572.25]);
  backend.offline = true;
  expect(await start().readTerrain([FIELD, ELSEWHERE])).toEqual({ heightsM: [572.25, null], gapCause: 'unreachable' });
});

test('erased tiles are gone from memory and from the device', async () => {
  const app = start();
  await app.elevationsAt([FIELD]);
  await app.eraseTerrainTiles();
  backend.offline = true;
  expect(await app.elevationsAt([FIELD])).toEqual([null]);
});

test('a tile is downloaded once, however many readers want it', async () => {
  const app = start();
  await app.fetchTileInfo();
  await Promise.all([app.elevationsAt([FIELD, FIELD]), app.elevationsAt([FIELD])]);
  await start().elevationsAt([FIELD]);
  expect(backend.calls).toEqual(['/tiles/info', '/tiles/terrain/13/3026/4609']);
});

test('new terrain on the backend replaces the tiles that were kept', async () => {
  const app = start();
  await app.elevationsAt([FIELD]);
  Object.assign(backend, { heightM: 600, terrain: { ...backend.terrain, revision: 'resurveyed' } });
  await app.fetchTileInfo();
  expect(await app.elevationsAt([FIELD])).toEqual([600]);
});

test.each([
  ['a backend without terrain', { terrain: null }, 'noTerrain'],
  ['a backend that was never reached', { offline: true }, 'unreachable'],
  ['a place off the tiles', { status: 404 }, 'notCovered'],
])('%s gives no height, and says why', async (_, state, gapCause) => {
  Object.assign(backend, state);
  expect(await start().readTerrain([FIELD])).toEqual({ heightsM: [null], gapCause });
});

test.each([
  ['a passing failure', { status: 502 }],
  ["a Wi-Fi portal's page", { body: Uint8Array.from(Buffer.from('<html>Sign in</html>')) }],
])('%s is not remembered', async (_, fault) => {
  const app = start();
  Object.assign(backend, fault);
  expect(await app.readTerrain([FIELD])).toEqual({ heightsM: [null], gapCause: 'unreachable' });
  Object.assign(backend, { status: undefined, body: undefined });
  expect(await app.elevationsAt([FIELD])).toEqual([572.25]);
});

test('a dead connection is tried a few times, not once for each tile, and kept tiles still serve', async () => {
  await start().elevationsAt([FIELD]);
  Object.assign(backend, { offline: true, calls: [] });
  const line = Array.from({ length: 200 }, (_, i) => ({ lat: 5.02, lon: i / 10 }));
  expect(await start().elevationsAt([...line, FIELD])).toEqual([...line.map(() => null), 572.25]);
  expect(backend.calls.length).toBeLessThan(10);
});

test('a full disk or a damaged stored tile costs only a download', async () => {
  const app = start();
  await app.storeTile(`${backend.terrain.revision}/13/3026/4609`, new Uint8Array(9));
  const { watchStatements } = require('@test/sqlite');
  watchStatements((sql) => {
    if (/^(INSERT|UPDATE).* terrain_tiles/.test(sql)) throw new Error('database or disk is full');
  });
  const heightsM = await app.elevationsAt([FIELD]);
  watchStatements(undefined);
  expect(heightsM).toEqual([572.25]);
});

test('the store stays within 64 MB by dropping the tile unused for longest', async () => {
  const { storeTile, readStoredTile } = start();
  const third = new Uint8Array(21 * 2 ** 20);
  for (const key of ['a', 'b', 'c']) await storeTile(key, third);
  await readStoredTile('a');
  await storeTile('d', third);
  const kept = await Promise.all(['a', 'b', 'c', 'd'].map(async (key) => !!(await readStoredTile(key))));
  expect(kept).toEqual([true, false, true, true]);
});
