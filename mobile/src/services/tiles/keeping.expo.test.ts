// Keep offline on a phone's files, with a stand-in for the backend behind axios.
import { packParts, tileOf } from '@field-mapping/contract/tiles';
import { terrainTile } from '@test/terrain';
import { waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { Directory, File, Paths } from 'expo-file-system';
import { encode } from 'fast-png';
import { publicApi } from '@/api/client';
import { keptLayers, storedBytes } from '@/domain/tiles/keptAreas';
import { tileAt, tileCount } from '@/domain/tiles/pyramid';
import { readTerrain } from '@/services/terrain/elevations';
import { cancelDownload, carryOnKeeping, eraseKeptAreas, isWaiting, keepArea, refreshArea } from './keeping';
import { keptSource } from './keptFiles';
import { readKeptAreas, readKeptList } from './keptList';
import { planArea } from './planArea';
import { readBaseTile } from './readBaseTile';
import { fetchTileInfo } from './tileInfo';

jest.mock('expo-file-system/legacy', () => {
  const disk = require('expo-file-system');
  const entryAt = (uri) => [new disk.File(uri), new disk.Directory(uri)].find(({ exists }) => exists);
  return { deleteAsync: async (uri) => entryAt(uri)?.delete() };
});

const [ANA, BEN] = ['ana@farm.test', 'ben@farm.test'];
const FIELD = { lat: -22.02, lon: -47.01 };
const FARM = { north: -22.01, south: -22.03, west: -47.02, east: -47 };
const WORLD = { north: 85, south: -85, west: -180, east: 180 };
const DEEPEST = tileAt(FIELD, 17);

let backend, stop, freeBytes;
jest.spyOn(Paths, 'availableDiskSpace', 'get').mockImplementation(() => freeBytes);

publicApi.defaults.adapter = async (config) => {
  const { revision, flight, packsLeft, lacks = () => false } = backend;
  const source = { revision, attribution: '', keepable: true, minZoom: 10, bounds: WORLD };
  if (packsLeft <= 0) throw new AxiosError('Network Error');
  if (config.url === '/tiles/info') {
    const base = { ...source, imagery: true, extent: { ...source, maxZoom: 17 } };
    return { data: { base, terrain: { ...source, maxZoom: 14 } } };
  }
  if (config.params.v !== revision) throw new AxiosError('Changed', undefined, config, undefined, { status: 409 });
  backend.packsLeft--;
  const layer = config.url.split('/')[2];
  function pictureOf(key) {
    if (lacks(layer, tileOf(key))) return null;
    return layer === 'terrain' ? encode(terrainTile(key, () => 500 + flight, 4)) : Uint8Array.of(flight, tileOf(key).z);
  }
  if (!config.params.tiles) return { data: Uint8Array.from(pictureOf(config.url.split(`${layer}/`)[1])).buffer };
  return {
    data: Uint8Array.from(packParts(config.params.tiles.split(',').map(pictureOf)).flatMap((part) => [...part])).buffer,
  };
};

const root = new Directory(Paths.document, 'kept-tiles');
const fileCount = () => (root.exists ? root.list().flatMap((folder) => folder.list()).length : 0);
const until = (isDone) =>
  waitFor(
    async () => {
      const { areas, dropped } = await readKeptList();
      expect(dropped.length === 0 && isDone(areas[0])).toBe(true);
      return areas[0];
    },
    { timeout: 20_000 },
  );
const untilKept = () => until((area) => area.coming.length === 0);
const untilWaiting = () => until((area) => isWaiting(area.id));
const shown = async () => [...(await readBaseTile(DEEPEST))];

function openApp(account = ANA) {
  stop?.();
  stop = carryOnKeeping(account);
}

/** Starts to keep the farm, over a connection that lasts for so many packs. */
async function keep(packs = Infinity, account = ANA) {
  const plan = await planArea(FARM);
  backend.packsLeft = packs;
  await keepArea(account, 'Silva', plan);
}

beforeEach(() => {
  [backend, freeBytes] = [{ revision: 'a', flight: 1, packsLeft: Infinity }, 1e10];
  openApp();
});

afterEach(async () => {
  stop();
  for (const account of [ANA, BEN]) await eraseKeptAreas(account);
  expect(fileCount()).toBe(0);
});

test('a kept area is files where the map looks for them, and gives heights for its own ground alone', async () => {
  await keep();
  const area = await untilKept();
  const count = tileCount(area.kept[0]) + tileCount(area.kept[1]);
  expect([fileCount(), storedBytes(area.kept)]).toEqual([count, count * 4096]);

  backend.packsLeft = 0;
  const [{ folder, maxZoom }] = keptLayers([area]);
  const address = keptSource(folder).replace(/\{(\w)\}/g, (_, name) => DEEPEST[name]);
  expect([maxZoom, [...(await new File(address).bytes())]]).toEqual([17, [1, 17]]);
  expect(await readTerrain([{ ...FIELD, lon: -46.96 }, FIELD])).toEqual({
    heightsM: [null, 501],
    gapCause: 'unreachable',
  });
});

test('a layer of which the source has no tile here is not called kept, and replaces nothing', async () => {
  backend.lacks = (layer) => layer === 'terrain';
  const yard = { north: FIELD.lat + 1e-5, south: FIELD.lat, west: FIELD.lon, east: FIELD.lon + 1e-5 };
  expect(await planArea(yard)).toMatchObject({
    sets: [{ layer: 'base' }],
    leftOut: ['Your server has no terrain here.'],
  });
  await keep();
  const area = await untilKept();
  expect(area.kept.map(({ layer }) => layer)).toEqual(['base']);

  backend = { revision: 'b', packsLeft: Infinity, lacks: () => true };
  await expect(planArea(yard)).rejects.toThrow('Your server has no imagery here. Your server has no terrain here.');
  await refreshArea(area);
  expect(await untilKept()).toEqual({ ...area, problem: expect.stringContaining('no imagery here') });
  expect(await shown()).toEqual([1, 17]);
});

test('a gap in kept terrain is filled by a newer source, and is not waited on otherwise', async () => {
  const places = [FIELD, { ...FIELD, lon: -46.99 }];
  backend.lacks = (_, { z, x }) => x === tileAt(FIELD, z).x;
  await keepArea(ANA, 'Wider', await planArea({ ...FARM, east: -46.98 }));
  await untilKept();
  backend.packsLeft = 0;
  expect(await readTerrain(places)).toEqual({ heightsM: [null, 501], gapCause: 'notCovered' });

  backend = { revision: 'b', flight: 2, packsLeft: Infinity };
  await fetchTileInfo();
  expect((await readTerrain(places)).heightsM).toEqual([502, 501]);
});

test('a download that meets a new source starts over, so that no area mixes two', async () => {
  await keep(3);
  expect(await untilWaiting()).toMatchObject({ kept: [], keptAt: null });
  backend = { revision: 'b', flight: 2, packsLeft: Infinity };
  openApp();
  await untilKept();
  expect(
    root
      .list()
      .map(({ name }) => name)
      .sort(),
  ).toEqual(['base-b', 'terrain-b']);
});

test('what is kept serves through a refresh that breaks off or is cancelled, and then gives way', async () => {
  await keep();
  const [area, count] = [await untilKept(), fileCount()];
  backend = { revision: 'b', flight: 2, packsLeft: 5 };
  await refreshArea(area);
  await untilWaiting();
  expect([await shown(), (await readTerrain([FIELD])).heightsM]).toEqual([[1, 17], [501]]);
  expect(keptLayers(await readKeptAreas()).map(({ folder }) => folder)).toEqual(['base-b', 'base-a']);
  await cancelDownload(area.id);
  expect([await untilKept(), fileCount()]).toEqual([area, count]);

  // A tile server's pictures can change under one revision.
  for (const flight of [2, 3]) {
    backend = { revision: 'b', flight, packsLeft: Infinity };
    await refreshArea(area);
    await untilKept();
    expect([await shown(), (await readTerrain([FIELD])).heightsM, fileCount()]).toEqual([
      [flight, 17],
      [500 + flight],
      count,
    ]);
  }
});

test('a cancelled download, and one that runs short of space, leave no file', async () => {
  await keep(3);
  await cancelDownload((await untilWaiting()).id);
  await until((area) => area === undefined);
  expect(fileCount()).toBe(0);

  backend.packsLeft = Infinity;
  await keep(3);
  await untilWaiting();
  [backend.packsLeft, freeBytes] = [Infinity, 49e6];
  openApp();
  expect(await untilKept()).toMatchObject({ kept: [], problem: expect.stringMatching(/^Space ran short/) });
  expect(fileCount()).toBe(0);
});

test("erasing one account's areas leaves the tiles that another keeps", async () => {
  await keep();
  await untilKept();
  const count = fileCount();
  openApp(BEN);
  await keep(0, BEN);
  await untilKept();
  await eraseKeptAreas(ANA);
  expect([(await readKeptAreas()).map(({ account }) => account), fileCount()]).toEqual([[BEN], count]);
});

test("on a phone restored from the system's backup, an area is no longer called kept", async () => {
  await keep();
  await untilKept();
  root.delete();
  openApp();
  expect(await until((area) => area.kept.length === 0)).toMatchObject({ problem: expect.stringMatching(/Refresh it/) });
});
