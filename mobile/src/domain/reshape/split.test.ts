import fc from 'fast-check';
import { box, partsByHand } from '@test/rings';
import { slabArea } from '@test/slabArea';
import { corner, tangledPart } from '@test/tangles';
import { byHand, lap, lobed, noisyTrack, ORIGIN } from '@test/tracks';
import { sumOf } from '@/utils/sumOf';
import { distanceM, samePlace } from '../geodesy/geodesic';
import { measure } from '../geodesy/measure';
import { onePart } from '../geodesy/parts';
import { planeAt } from '../geodesy/stereographic';
import { merged } from './combine';
import { createPartMaker } from './ground';
import { fieldOf, livePiecesOf, piecesOf, slideOf } from './plan';
import { readSizes, sidesOf, smallerSide } from './sizes';

const saved = (field, pieces) => pieces.map(({ patches }) => createPartMaker(field.parts)(patches));
const figuresOf = (parts) => measure('area', parts).figures;
const areasOf = (pieces) => pieces.map(({ areaM2 }) => Math.round(areaM2 * 10) / 10);
const flat = (parts) =>
  parts.map(({ outline, cutouts }) =>
    [outline, ...cutouts].map((ring) => ring.map(planeAt(ORIGIN).project).map(({ x, y }) => [x, y])),
  );
/** From x0, y0, x1, y1… */
const line = (...xys) => byHand(xys.flatMap((x, k) => (k % 2 ? [] : [[x, xys[k + 1]]])));
const walked = (route, options = {}) =>
  noisyTrack(route, options).map(({ lat, lon, elevM, accuracyM, t }) => ({
    ...{ lat, lon, elevM, accuracyM },
    t: new Date(t).toISOString(),
    afterGap: false,
  }));

const withPond = fieldOf(partsByHand([[box(0, 0, 400, 300), box(100, 100, 200, 200)]]));
const horseshoe = fieldOf(onePart(line(0, 0, 300, 0, 300, 300, 200, 300, 200, 100, 100, 100, 100, 300, 0, 300)));

test('pieces of any shape never overlap, add up to it, and merge back into it', () => {
  const anywhere = fc.tuple(fc.integer({ min: -300, max: 1300 }), fc.integer({ min: -300, max: 1300 }));
  const place = fc.oneof(
    corner,
    anywhere.map(([x, y]) => [x / 10, y / 10]),
  );
  const cases = [
    fc.array(tangledPart, { minLength: 1, maxLength: 3 }),
    fc.array(place, { minLength: 2, maxLength: 5 }),
    fc.option(fc.integer({ min: 2, max: 6 }), { freq: 2 }),
  ];
  let divided = 0;
  const property = fc.property(...cases, (shape, route, count) => {
    const [wholeM2, field, cut] = [slabArea(shape), fieldOf(partsByHand(shape)), byHand(route)];
    fc.pre(wholeM2 > 10 && !samePlace(cut[0], cut[1]));
    const slide = count ? slideOf(field, cut.slice(0, 2), Array(count - 1).fill(wholeM2 / count)) : undefined;
    const pieces = saved(field, piecesOf(field, slide?.lines ?? [cut], slide));
    const areasM2 = pieces.map((parts) => figuresOf(parts).areaM2);
    if (pieces.length > 1) divided++;

    if (count) expect(areasM2).toEqual(Array(count).fill(expect.closeTo(wholeM2 / count, 0)));
    // The pieces together cover the whole, so any overlap would show in their sum.
    for (const gotM2 of [sumOf(areasM2, Number), slabArea(pieces.flatMap(flat)), figuresOf(merged(pieces)).areaM2])
      expect(Math.abs(gotM2 - wholeM2)).toBeLessThan(0.3);
  });
  fc.assert(property, { seed: 24, numRuns: 80 });
  expect(divided).toBeGreaterThan(45);
});

test.each([
  ['runs across', line(300, -10, 300, 310), [80_000, 30_000], [1, 0]],
  ['stops just short at both ends', line(300, 12, 300, 290), [80_000, 30_000], [1, 0]],
  ['ends on the boundary', line(300, 0, 300, 300), [80_000, 30_000], [1, 0]],
  ['ends in two corners', line(400, 0, 300, 150, 400, 300), [95_000, 15_000], [1, 0]],
  ['stops short while running beside the boundary', line(0, 290, 200, 290), [2000, 108_000], [0, 1]],
  ['runs through the pond', line(150, -10, 150, 310), [40_000, 70_000], [0, 0]],
  ['goes round a plot inside', line(250, 50, 350, 50, 350, 150, 260, 150, 260, 40), [9000, 101_000], [0, 2]],
  ['stops halfway', line(300, -10, 300, 150), [110_000], [1]],
  ['only reaches the pond', line(150, -10, 150, 150), [110_000], [1]],
  ['runs along the boundary', line(0, 0, 400, 0), [110_000], [1]],
  ['misses', line(500, 0, 500, 300), [110_000], [1]],
])('a line that %s', (_, cut, areasM2, cutoutCounts) => {
  const pieces = piecesOf(withPond, [cut]);
  expect(areasOf(pieces)).toEqual(areasM2.map((areaM2) => expect.closeTo(areaM2, 0)));
  expect(pieces.map(({ patches }) => patches[0].holes.length)).toEqual(cutoutCounts);
});

test('pieces share the very points of their new boundary, and merging them takes it away', () => {
  const [west, east] = saved(withPond, piecesOf(withPond, [line(290, -10, 310, 140, 280, 310)]));
  const shared = west[0].outline.filter((point) => east[0].outline.some((other) => samePlace(point, other)));
  expect(shared).toHaveLength(3);
  expect(figuresOf(merged([west, east])).perimeterM).toBeCloseTo(1400, 2);
});

test('a walk split by a walk gives two pieces with their heights and ± figures, and no crumbs', () => {
  for (let seed = 1; seed <= 5; seed++) {
    const field = fieldOf(onePart(walked([...lap(200), [30, 0]], { seed, stands: { 1: 60, 2: 60 } })));
    const cut = walked(
      [
        [80, 6],
        [90, 100],
        [80, 200],
      ],
      { seed: 10 + seed, stands: { 2: 60 } },
    );
    const pieces = saved(field, piecesOf(field, [cut]));
    const figures = pieces.map(figuresOf);
    expect(figures.map(({ areaUncertaintyM2 }) => areaUncertaintyM2 > 100)).toEqual([true, true]);
    expect(Math.abs(sumOf(figures, ({ areaM2 }) => areaM2) - field.ground.areaM2)).toBeLessThan(1);
    const points = pieces.flat().flatMap(({ outline }) => outline);
    expect(points.filter(({ elevM, accuracyM }) => elevM && accuracyM).length).toBeGreaterThan(0.9 * points.length);
  }
});

test('where a walk crosses itself, its pieces have the height of the walk', () => {
  const outline = walked([...lap(200), [30, 0]], { stands: { 1: 60 } }).map((point) => ({ ...point, elevM: 512 }));
  const field = fieldOf(onePart(outline));
  const points = saved(field, piecesOf(field, [line(80, -30, 80, 230)]))
    .flat()
    .flatMap((part) => part.outline.concat(...part.cutouts));
  expect(points.filter(({ t }) => t === null).length).toBeGreaterThan(4);
  expect(new Set(points.map(({ elevM }) => elevM))).toEqual(new Set([512]));
});

test('a size is net of cut-outs, and its cut runs from border to border in the direction given', () => {
  const slide = slideOf(withPond, line(10, 10, 10, 20), [40_000]);
  expect(areasOf(piecesOf(withPond, slide.lines, slide))).toEqual([40_000, 70_000]);
  expect(slide.lines[0].map((end, k) => distanceM(end, line(150, 0, 150, 300)[k]))).toEqual([
    expect.closeTo(0, 2),
    expect.closeTo(0, 2),
  ]);
});

test('a size across a horseshoe is one piece of two parts, until the cut is moved by hand', () => {
  const slide = slideOf(horseshoe, line(0, 0, 10, 0), [20_000]);
  expect(piecesOf(horseshoe, slide.lines, slide).map(({ patches }) => patches.length)).toEqual([2, 1]);
  expect(areasOf(piecesOf(horseshoe, [line(0, 250, 300, 250)], slide))).toEqual([5000, 5000, 60_000]);
});

test('equal parts of 10,000 ha in the far north are equal to a square metre', () => {
  const north = { lat: 68, lon: 25 };
  const field = fieldOf(partsByHand([[box(0, 0, 10_000, 10_000)]], north));
  const partM2 = field.ground.areaM2 / 7;
  const slide = slideOf(
    field,
    byHand(
      [
        [0, 0],
        [30, 10],
      ],
      north,
    ),
    Array(6).fill(partM2),
  );
  expect(saved(field, piecesOf(field, slide.lines, slide)).map((parts) => figuresOf(parts).areaM2)).toEqual(
    Array(7).fill(expect.closeTo(partM2, 0)),
  );
});

test('while the line moves, a long field’s pieces are marked as estimates, and are within 0.5 %', () => {
  const [field, cut] = [fieldOf(onePart(byHand(lobed(500, 3000)))), line(50, -900, 100, 900)];
  const { pieces, approximate } = livePiecesOf(field, [cut]);
  const ratios = piecesOf(field, [cut]).map(({ areaM2 }, k) => pieces[k].areaM2 / areaM2);
  expect([approximate, ...ratios]).toEqual([true, ...ratios.map(() => expect.closeTo(1, 2))]);
  expect(livePiecesOf(withPond, [cut]).approximate).toBe(false);
});

test('the sides are named by the compass, and the smaller is offered first', () => {
  expect(sidesOf(line(0, 0, 0, 10))).toEqual({ left: 'West side', right: 'East side' });
  expect([50, 350].map((x) => smallerSide(withPond, line(x, 0, x, 10)))).toEqual(['left', 'right']);
});

test.each([
  ['left', '2,5', 'metric', { sizesM2: [25_000] }],
  ['right', '10', 'metric', { sizesM2: [10_000] }],
  ['left', '1', 'imperial', { sizesM2: [expect.closeTo(4046.86, 2)] }],
  ['count', '4', 'metric', { sizesM2: [27_500, 27_500, 27_500] }],
  ['left', '11', 'metric', { problem: 'Enter less than the whole field, which is 11.00 ha' }],
  ['left', '', 'metric', { problem: 'Enter the size of the piece to cut off' }],
  ['count', '2.5', 'metric', { problem: 'Enter a whole number from 2 to 50' }],
])('asking %s for “%s” in %s units', (asked, text, units, reading) => {
  expect(readSizes(asked, text, 110_000, units)).toEqual(reading);
});
