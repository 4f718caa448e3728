import { areaPaths, EndType, inflatePaths, JoinType } from 'clipper2-ts';
import fc from 'fast-check';
import { box, partsByHand } from '@test/rings';
import { byHand, lap, lobed, noisyTrack, normalsFrom, ORIGIN } from '@test/tracks';
import { measure } from '../geodesy/measure';
import { onePart } from '../geodesy/parts';
import { ringOf } from '../geodesy/ring';
import { planeAt } from '../geodesy/stereographic';
import { distanceToSegment } from '../plane';
import { offsetShape } from './offset';

const figuresOf = (parts) => measure('area', parts).figures;
const { project } = planeAt(ORIGIN);
const dumbbell = [
  0, 0, 100, 0, 100, 45, 150, 45, 150, 0, 250, 0, 250, 100, 150, 100, 150, 55, 100, 55, 100, 100, 0, 100,
].flatMap((x, k, all) => (k % 2 ? [] : [[x, all[k + 1]]]));

test.each([
  ['a square keeps its four corners', [[box(0, 0, 100, 100)]], 3, 106 ** 2, [4]],
  ['so does one that is smaller than the distance', [[box(0, 0, 5, 5)]], 20, 45 ** 2, [4]],
  ['and one drawn clockwise, inwards', [[box(0, 0, 100, 100).reverse()]], -3, 94 ** 2, [4]],
  ['a neck that closes leaves two parts', [[dumbbell]], -8, 2 * 84 ** 2, [expect.any(Number), expect.any(Number)]],
  [
    'parts that grow together become one',
    [[box(0, 0, 50, 100)], [box(54, 0, 100, 100)]],
    3,
    106 ** 2,
    [expect.any(Number)],
  ],
  ['parts that adjoin do not part', [[box(0, 0, 50, 100)], [box(50, 0, 100, 100)]], -3, 94 ** 2, [expect.any(Number)]],
  ['a cut-out across the edge goes on cutting', [[box(0, 0, 100, 100), box(90, 40, 120, 60)]], 5, 110 ** 2 - 300, [4]],
  ['too far inwards leaves nothing', [[box(0, 0, 100, 100)]], -51, 0, []],
])('%s', (_, shape, byM, areaM2, cornerCounts) => {
  const parts = offsetShape(partsByHand(shape), byM);
  expect(figuresOf(parts).areaM2).toBeCloseTo(areaM2, 0);
  expect(parts.map(({ outline }) => outline.length)).toEqual(cornerCounts);
});

test('each cut-out stays as it is, in the part where it lies', () => {
  const [field] = partsByHand([[dumbbell, box(20, 20, 40, 40), box(200, 20, 220, 50)]]);
  const cutouts = offsetShape([field], -8).map((part) => part.cutouts);
  expect(cutouts).toEqual(expect.arrayContaining([[field.cutouts[0]], [field.cutouts[1]]]));
});

test('any outline ends up between the round and the mitred offset of clipper2-ts', () => {
  const radii = fc.array(fc.integer({ min: 30, max: 100 }), { minLength: 5, maxLength: 40 });
  const property = fc.property(radii, fc.integer({ min: -25, max: 25 }), (outM, byM) => {
    const route = outM.map((r, k) => [Math.cos, Math.sin].map((f) => r * f((2 * Math.PI * k) / outM.length)));
    const inMm = [route.map(([x, y]) => ({ x: Math.round(1000 * x), y: Math.round(1000 * y) }))];
    const [round, mitred] = [JoinType.Round, JoinType.Miter].map(
      (join) => areaPaths(inflatePaths(inMm, 1000 * byM, join, EndType.Polygon, 3, 1)) / 1e6,
    );
    const { areaM2 } = figuresOf(offsetShape(onePart(byHand(route)), byM));
    expect(areaM2).toBeGreaterThan(Math.min(round, mitred) - 2);
    expect(areaM2).toBeLessThan(Math.max(round, mitred) + 2);
  });
  fc.assert(property, { seed: 24, numRuns: 60 });
});

test.each([3, -3, 15])('a walk moved by %d m has no loops or spikes, and keeps its ± figure and direction', (byM) => {
  const fixes = noisyTrack([...lap(150).reverse(), [0, 20]], { receiver: 'poor', stands: { 1: 40 } });
  const outline = fixes.map((fix) => ({ ...fix, t: new Date(fix.t).toISOString(), afterGap: false }));
  const parts = offsetShape(onePart(outline), byM);
  const [before, after] = [onePart(outline), parts].map(figuresOf);

  expect([parts.length, parts[0].cutouts, after.selfCrossing]).toEqual([1, [], false]);
  expect(after.areaUncertaintyM2 / before.areaUncertaintyM2).toBeGreaterThan(0.8);
  expect(after.areaUncertaintyM2 / before.areaUncertaintyM2).toBeLessThan(1.3);
  expect(ringOf(parts[0].outline).signedAreaM2).toBeLessThan(0);
  const walk = outline.map(project);
  const gapM = (point) => Math.min(...walk.map((a, k) => distanceToSegment(point, a, walk.at(k - 1))));
  expect(Math.max(...parts[0].outline.map(project).map(gapM))).toBeLessThan(1.25 * Math.abs(byM));
});

test('a jittery outline ends up just beyond the round offset of clipper2-ts, however far it is moved', () => {
  const distance = fc.integer({ min: -20, max: 120 }).filter((byM) => byM !== 0);
  const property = fc.property(fc.nat(), distance, (seed, byM) => {
    const normal = normalsFrom(seed);
    const route = lobed(90, 500)
      .slice(1)
      .map((corner) => corner.map((m) => m + 0.3 * normal()));
    const outline = byHand(route).map((point) => ({ ...point, accuracyM: 0.5 }));
    const inMm = [outline.map(project).map(({ x, y }) => ({ x: Math.round(1000 * x), y: Math.round(1000 * y) }))];
    // Rounding in steps of 45° reaches up to 8 % farther than a circle.
    const [near, far] = [1000, 1083].map(
      (mm) => areaPaths(inflatePaths(inMm, mm * byM, JoinType.Round, EndType.Polygon, 3, 5)) / 1e6,
    );
    const { areaM2 } = figuresOf(offsetShape(onePart(outline), byM));
    expect(areaM2).toBeGreaterThan(Math.min(near, far) - 2);
    expect(areaM2).toBeLessThan(Math.max(near, far) + 2);
  });
  fc.assert(property, { seed: 5, numRuns: 8 });
});
