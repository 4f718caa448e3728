import { areaPaths, FillRule, union } from 'clipper2-ts';
import fc from 'fast-check';
import { box, partsByHand } from '@test/rings';
import { slabArea } from '@test/slabArea';
import { corner, tangledPart } from '@test/tangles';
import { byHand, lap, lobed, noisyTrack, ORIGIN, passes, repeated } from '@test/tracks';
import { measure } from './measure';
import { onePart } from './parts';
import { planeAt } from './stereographic';

const areaOf = (points) => measure('area', onePart(points)).figures.areaM2;

test('a tangle of repeated corners and overlapping edges has the right area, however often it is gone round', () => {
  fc.assert(
    fc.property(fc.array(corner, { minLength: 3, maxLength: 50, size: 'max' }), fc.nat(2), (route, extraLaps) => {
      expect(areaOf(byHand(repeated(route, 1 + extraLaps)))).toBeCloseTo(slabArea([[route]]), 1);
    }),
    { seed: 3, numRuns: 40 },
  );
});

test.each([
  ['laps', repeated(lap(30), 20), {}],
  ['laps with a 2 cm receiver', repeated(lobed(12, 8), 16), { receiver: 'rtk' }],
  [
    'figures of eight',
    repeated(
      [0, 2, 1, 3].map((corner) => lap(30)[corner]),
      20,
    ),
    {},
  ],
  ['laps and then laps in reverse', [...repeated(lap(30), 10), ...repeated(lap(30), 10).reverse()], {}],
  ['passes closer than the noise', passes(40, 60, 1), {}],
  ['standing still', [[0, 0]], { stands: { 0: 300 } }],
])('%s have the right area', (_, route, options) => {
  const fixes = noisyTrack(route, { speedMs: 8, ...options });
  const flat = fixes.map(planeAt(ORIGIN).project).map(({ x, y }) => [x, y]);
  expect(areaOf(fixes.map((fix) => ({ ...fix, t: null })))).toBeCloseTo(slabArea([[flat]]), 1);
});

test('an outline whose closing edge runs back along its first is right, where clipper2-ts is not', () => {
  const route = [
    [0, 25],
    [50, 25],
    [25, 0],
    [75, 0],
    [100, 25],
  ];
  expect(areaOf(byHand(route))).toBeCloseTo(50 * 25, 1);
  const clipped = union([route.map(([x, y]) => ({ x, y }))], FillRule.NonZero);
  expect(Math.abs(areaPaths(clipped))).toBe(625);
});

test('a receiver that flips between two places encloses nothing', () => {
  expect(areaOf(byHand(repeated(lap(30).slice(1, 3), 60)))).toBe(0);
});

test.each([
  ['in Brazil', ORIGIN, 0.1],
  ['on the antimeridian', { lat: -17, lon: 179.9996 }, 0.1],
  ['round the pole', { lat: 89.9996, lon: 20 }, 0.5],
])('any parts with any cut-outs have the right net and gross area %s', (_, origin, toleranceM2) => {
  fc.assert(
    fc.property(fc.array(tangledPart, { minLength: 1, maxLength: 4 }), (parts) => {
      const { areaM2, grossAreaM2 } = measure('area', partsByHand(parts, origin)).figures;
      expect(Math.abs(areaM2 - slabArea(parts))).toBeLessThan(toleranceM2);
      expect(Math.abs(grossAreaM2 - slabArea(parts.map(([outline]) => [outline])))).toBeLessThan(toleranceM2);
    }),
    { seed: 4, numRuns: 100 },
  );
});

test.each([
  ['neighbours that share an edge', [[box(0, 0, 50, 100)], [box(50, 0, 100, 100)]], 10_000, [0]],
  ['a cut-out along the boundary', [[box(0, 0, 100, 100), box(0, 20, 30, 40)]], 9400, [0]],
  ['cut-outs that share an edge', [[box(0, 0, 100, 100), box(20, 20, 40, 40), box(40, 20, 60, 40)]], 9200, [1]],
  ['a road right across', [[box(0, 0, 100, 100), box(40, 0, 50, 100)]], 9000, [0, 0]],
  ['an island in a pond', [[box(0, 0, 100, 100), box(20, 20, 80, 80)], [box(40, 40, 60, 60)]], 6800, [1, 0]],
  ['a cut-out of the very outline', [[box(0, 0, 100, 100), box(0, 0, 100, 100)]], 0, []],
  ['the same part 300 times', Array.from({ length: 300 }, () => [box(0, 0, 100, 100)]), 10_000, [0]],
])('%s: no crack or thread is left', (_, parts, areaM2, holesByPatch) => {
  const { figures, ground } = measure('area', partsByHand(parts));
  expect(figures.areaM2).toBeCloseTo(areaM2, 1);
  expect(ground.map(({ holes }) => holes.length)).toEqual(holesByPatch);
});

test('a cut-out on another continent does not blur one that crosses the boundary', () => {
  const [part] = partsByHand([[box(0, 0, 100, 100), box(90, 40, 120, 60)]]);
  part.cutouts.push(byHand(box(0, 0, 100, 100), { lat: 15, lon: 47 }));
  expect(measure('area', [part]).figures.areaM2).toBeCloseTo(9800, 1);
});
