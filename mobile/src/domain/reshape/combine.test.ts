import fc from 'fast-check';
import { box, partsByHand, shifted } from '@test/rings';
import { byHand } from '@test/tracks';
import { measure } from '../geodesy/measure';
import { difference } from '../geodesy/overlay';
import { onePart } from '../geodesy/parts';
import { merged, overlapsM2, trimmed } from './combine';
import { netGround } from './ground';
import { mergedName, mergedNotes } from './wording';

const field = (...rings) => partsByHand([rings]);
const figuresOf = (parts) => measure('area', parts).figures;
const hectare = box(0, 0, 100, 100);

test.each([
  ['share a border', 100, 20_000, 600, 1],
  ['lie 9 mm apart', 100.009, 20_000.9, 600.02, 1],
  ['overlap by 9 mm', 99.991, 19_999.1, 599.98, 1],
  ['overlap by half', 50, 15_000, 500, 1],
  ['lie 2 cm apart', 100.02, 20_000, 800, 2],
  ['lie in different districts', 80_000, 19_999.7, 800, 2],
])('two hectares that %s merge', (_, eastM, areaM2, perimeterM, partCount) => {
  const parts = merged([field(hectare), field(shifted(hectare, eastM, 0))]);
  expect(parts).toHaveLength(partCount);
  expect(figuresOf(parts)).toMatchObject({
    areaM2: expect.closeTo(areaM2, 0),
    perimeterM: expect.closeTo(perimeterM, 1),
    selfCrossing: false,
  });
});

test('a trimmed field takes its neighbour’s very points, and keeps the data of its own', () => {
  const own = byHand(hectare).map((point, k) => ({ ...point, elevM: 10 * k, accuracyM: 3 }));
  const neighbour = byHand([
    [80, -20],
    [200, -20],
    [200, 120],
    [80, 120],
    [90, 50],
  ]);
  const [{ outline }] = trimmed(onePart(own), [onePart(neighbour)]);

  expect(outline).toHaveLength(5);
  expect(outline).toEqual(expect.arrayContaining([own[0], own[3], neighbour[4]]));
  expect(outline).toContainEqual(expect.objectContaining({ elevM: expect.closeTo(8.29, 2), accuracyM: null }));
  expect(overlapsM2(onePart(outline), [onePart(neighbour)])).toEqual([0]);
  expect(merged([onePart(outline), onePart(neighbour)])).toEqual([{ outline: expect.any(Array), cutouts: [] }]);
});

test('overlap is the ground in common, net of cut-outs, and a shared border is none', () => {
  const others = [field(box(50, 0, 200, 100), box(60, 10, 70, 20)), field(box(100, 0, 200, 100)), field(hectare)];
  expect(overlapsM2(field(hectare), others)).toEqual([expect.closeTo(4900, 1), 0, expect.closeTo(10_000, 1)]);
  expect(trimmed(field(hectare), [field(hectare)])).toEqual([]);
});

test.each([1, 3000])('a border is cropped to each neighbour with no change in the overlap, at scale %d', (scale) => {
  const coordinate = fc.integer({ min: -500, max: 500 }).map((m) => m * scale);
  const scribble = fc.array(fc.tuple(coordinate, coordinate), { minLength: 3, maxLength: 30 });
  const property = fc.property(scribble, fc.tuple(coordinate, coordinate), (route, [eastM, northM]) => {
    const [large, small] = [field(route), field(shifted(box(0, 0, 60 * scale, 40 * scale), eastM, northM))];
    const uncroppedM2 = netGround(small).areaM2 - difference(netGround(small), [netGround(large)]).areaM2;
    for (const [commonM2] of [overlapsM2(large, [small]), overlapsM2(small, [large])])
      expect(Math.abs(commonM2 - uncroppedM2) / scale ** 2).toBeLessThan(0.5);
  });
  fc.assert(property, { seed: 31, numRuns: 60 });
});

test.each([
  ['anticlockwise', hectare],
  ['clockwise', [...hectare].reverse()],
])('what is left of a bridged edge is still bridged, in a ring that runs %s', (_, route) => {
  const outline = byHand(route).map((point, k) => ({ ...point, afterGap: k === 2 }));
  expect(figuresOf(trimmed(onePart(outline), [field(box(-10, 70, 110, 110))])).bridgedM).toBeCloseTo(70, 2);
});

test.each([
  [['North-2', 'North-1'], 'North'],
  [['T-12', 'T-13'], 'T-12 + T-13'],
  [['A-1', 'B-2'], 'A-1 + B-2'],
  [['Plot', 'Plot'], 'Plot'],
])('%j merge into %j', (names, expected) => {
  expect(mergedName(names.map((name) => ({ name, notes: '' })))).toBe(expected);
});

test('a note that several areas share names them all', () => {
  const areas = Object.entries({ A: 'soy', B: 'maize', C: 'soy', D: '' }).map(([name, notes]) => ({ name, notes }));
  expect(mergedNotes(areas)).toBe('A, C: soy\nB: maize');
});
