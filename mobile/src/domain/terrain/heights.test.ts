import { latAt, lonAt } from '@field-mapping/contract/mercator';
import { terrainTile } from '@test/terrain';
import fc from 'fast-check';
import { pixelHeightM, readHeights, TILE_BUDGET } from './heights';

const ZOOM = { minZoom: 12, maxZoom: 12 };
const CORNER = { lat: latAt(2300 / 4096), lon: lonAt(1500 / 4096) };
const slope = ({ lat, lon }) => 20 + 9000 * (lon - CORNER.lon) - 4000 * (lat - CORNER.lat);

function terrain(heightAt, width = 32) {
  const tiles = new Map();
  const read = async (key) => tiles.get(key) ?? tiles.set(key, terrainTile(key, heightAt, width)).get(key);
  return Object.assign(read, { keys: () => [...tiles.keys()] });
}

test('decodes Terrarium colours, with and without alpha', () => {
  expect(pixelHeightM({ width: 1, channels: 3, data: [137, 219, 68] }, 0, 0)).toBe(2523.265625);
  expect(pixelHeightM({ width: 1, channels: 4, data: [127, 255, 128, 255] }, 0, 0)).toBe(-0.5);
});

test.each([
  ['transparent', [128, 0, 0, 0]],
  ['black', [0, 0, 0, 255]],
  ['white', [255, 255, 255, 255]],
  ['Terrain-RGB', [1, 156, 248, 255]],
])('a %s pixel has no height', (_, data) => {
  expect(pixelHeightM({ width: 1, channels: 4, data }, 0, 0)).toBeNull();
});

test.each([32, 256, 512])('reads an even slope truly, across the seams of %i px tiles', async (width) => {
  const read = terrain(slope, width);
  const offset = fc.oneof(...[0.0002, 0.05].map((max) => fc.double({ min: -max, max, noNaN: true })));
  await fc.assert(
    fc.asyncProperty(offset, offset, async (north, east) => {
      const place = { lat: CORNER.lat + north, lon: CORNER.lon + east };
      const [heightM] = await readHeights([place], ZOOM, read);
      expect(Math.abs(heightM - slope(place))).toBeLessThan(0.01);
    }),
    { seed: 5 },
  );
});

test('a place with no data has no height, and does not pull its neighbour down', async () => {
  const edge = CORNER.lon + 10 * (360 / 4096 / 32);
  const read = terrain(({ lon }) => (lon < edge ? 500 : null));
  const places = [edge - 1e-6, edge + 1e-6].map((lon) => ({ lat: CORNER.lat - 0.01, lon }));
  expect(await readHeights(places, ZOOM, read)).toEqual([500, null]);
});

test('a missing tile leaves its places unknown, in the order asked', async () => {
  const level = terrain(() => 7);
  const read = async (key) => (key.startsWith('12/1500/') ? null : level(key));
  const places = [1e-7, -1e-7, 0.01, -0.01].map((east) => ({ lat: CORNER.lat, lon: CORNER.lon + east }));
  expect(await readHeights(places, ZOOM, read)).toEqual([null, 7, null, 7]);
});

test('blends across the antimeridian, and asks for no tile beyond the poles', async () => {
  const read = terrain(({ lon }) => (lon > 0 ? 100 : 200));
  const places = [180, -180, 540].map((lon) => ({ lat: -17, lon }));
  expect(await readHeights([...places, { lat: 90, lon: 9 }, { lat: -90, lon: 9 }], ZOOM, read)).toEqual([
    150, 150, 150, 100, 100,
  ]);
  for (const key of read.keys()) expect(key.split('/').every((part) => part >= 0 && part < 4096)).toBe(true);
});

test('a line across a continent is read from a coarser level, and a field from the finest', async () => {
  const line = (degrees) => Array.from({ length: 201 }, (_, i) => ({ lat: -10.03, lon: -70 + (i * degrees) / 200 }));
  const levels = { minZoom: 0, maxZoom: 15 };

  const far = terrain(() => 1);
  expect(await readHeights(line(30), levels, far)).toEqual(Array(201).fill(1));
  expect(far.keys().length).toBeLessThanOrEqual(TILE_BUDGET);

  const near = terrain(() => 1);
  await readHeights(line(0.01), levels, near);
  expect(near.keys().every((key) => key.startsWith('15/'))).toBe(true);
});

test.each([
  [12, 12],
  [10, 10],
  [9, null],
])('where the tiles end at zoom %i, the height is that of level %s', async (lastZoom, expected) => {
  const read = async (key) => (parseInt(key) > lastZoom ? null : terrainTile(key, () => parseInt(key), 8));
  expect(await readHeights([CORNER], { minZoom: 0, maxZoom: 15 }, read)).toEqual([expected]);
});
