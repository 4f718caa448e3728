import { lonNear } from '@field-mapping/contract/mercator';
import { keyOf } from '@field-mapping/contract/tiles';
import fc from 'fast-check';
import { offerFor, refuseTooLarge } from './keptAreas';
import { clipBounds, holdsTile, tileAt, tileCount, tilesFrom } from './pyramid';

const between = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
const share = between(0, 1);
const boxes = fc
  .tuple(
    between(-88, 60),
    fc.oneof(between(-180, 179), between(170, 179)),
    between(1, 30),
    fc.oneof(between(1, 30), between(300, 360)),
  )
  .map(([south, west, tall, wide]) => ({ south, west, north: south + tall, east: west + wide }));
const placeIn = ({ north, south, east, west }, up, across) => ({
  lat: south + up * (north - south),
  lon: lonNear(west + across * (east - west)),
});
const isIn = ({ north, south, east, west }, { lat, lon }, slack) =>
  lat >= south - slack &&
  lat <= north + slack &&
  Math.abs(lonNear(lon - (east + west) / 2)) <= (east - west) / 2 + slack;
const check = (...args) => fc.assert(fc.property(...args), { seed: 1, numRuns: 200 });

test('a pyramid lists each of its tiles once, in any batches, and covers its ground at every zoom', () =>
  check(
    boxes,
    fc.integer({ min: 1, max: 40 }),
    between(0.01, 0.99),
    between(0.01, 0.99),
    (bounds, batch, up, across) => {
      const extent = { bounds, minZoom: 2, maxZoom: 5 };
      const keys = [];
      for (let first = 0; first < tileCount(extent) + batch; first += batch)
        keys.push(...tilesFrom(extent, first, batch).map(keyOf));
      const held = [1, 2, 3, 4, 5].flatMap((z) =>
        Array.from({ length: 4 ** z }, (_, index) => ({ z, x: index % 2 ** z, y: index >> z })).filter((tile) =>
          holdsTile(extent, tile),
        ),
      );
      expect(keys).toHaveLength(tileCount(extent));
      expect(keys.sort()).toEqual(held.map(keyOf).sort());
      for (const z of [2, 3, 4, 5]) expect(keys).toContain(keyOf(tileAt(placeIn(bounds, up, across), z)));
    },
  ));

test('clipping keeps all ground that both boxes hold, and adds none outside the view', () =>
  check(boxes, boxes, share, share, (view, other, up, across) => {
    const limit = { ...other, south: view.south - 1 + up, north: view.north - 0.5 };
    const [clipped, place] = [clipBounds(view, limit), placeIn(view, up, across)];
    if (isIn(limit, place, -1e-6)) expect(isIn(clipped, place, 1e-6)).toBe(true);
    if (clipped) expect(isIn(view, placeIn(clipped, up, across), 1e-6)).toBe(true);
  }));

const FARM = { north: 2, south: 1, west: 1, east: 2 };
const source = { revision: 'r', attribution: '', keepable: true, minZoom: 10, maxZoom: 14, bounds: FARM };
const imagery = { ...source, imagery: true, extent: { minZoom: 10, maxZoom: 14, bounds: FARM } };

test('a layer is offered at the zooms that its source has, or else the reason is given', () => {
  expect(() => offerFor({ base: { imagery: false }, terrain: null }, FARM)).toThrow('no imagery and no terrain');
  expect(offerFor({ base: { ...imagery, keepable: false }, terrain: source }, FARM)).toMatchObject([
    { layer: 'terrain', minZoom: 10, maxZoom: 14 },
    'Your server does not allow its imagery to be kept.',
  ]);
  expect(
    offerFor({ base: imagery, terrain: { ...source, bounds: { ...FARM, west: 5, east: 6 } } }, FARM),
  ).toMatchObject(['Your server has no terrain here.', { layer: 'base', minZoom: 10, maxZoom: 14 }]);
});

test('a refusal for size gives the size and the limit, and leaves room for the records', () => {
  expect(() => refuseTooLarge(5.24e9, 1e12)).toThrow('about 5.2 GB, and the limit is 2.0 GB');
  expect(() => refuseTooLarge(300e6, 340e6)).toThrow('about 300 MB, and this device has room for 290 MB');
  expect(() => refuseTooLarge(280e6, 340e6)).not.toThrow();
});
