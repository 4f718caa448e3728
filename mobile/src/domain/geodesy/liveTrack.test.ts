import { box, shifted } from '@test/rings';
import { byHand, lap, lobed, noisyTrack, passes, repeated } from '@test/tracks';
import { measure } from './measure';
import { onePart, ringAt, withRing } from './parts';
import { createLiveTrack, MAX_LINE_POINTS } from './liveTrack';

const OUTLINE = { part: 0, ring: 0 };
const TAIL = 30;
/** Half of 0.01 ha. Along the first side, the whole area is noise of about this size. */
const UNSEEN_M2 = 50;

const driven = (route, options?) =>
  noisyTrack(route, { speedMs: 3, ...options }).map((fix) => ({
    ...fix,
    t: new Date(fix.t).toISOString(),
    afterGap: false,
  }));

/** Walks `points` onto a ring, the last few always unsettled, and holds the live figures beside Finish's. */
function expectLiveFigures(parts, open, points, tolerance) {
  const track = createLiveTrack('area', parts, open);
  for (let count = 1; count <= points.length; count++) {
    if (count > TAIL) track.add(points[count - TAIL - 1]);
    const live = track.snapshot(points.slice(Math.max(0, count - TAIL), count));
    if (count % Math.ceil(points.length / 25) > 0) continue;

    expect(ringAt(live.parts, open).length).toBeLessThanOrEqual(MAX_LINE_POINTS + TAIL);
    expect(ringAt(live.parts, open).at(-1)).toBe(points[count - 1]);
    const exact = measure('area', withRing(parts, open, ringAt(parts, open).concat(points.slice(0, count)))).figures;
    const { areaM2, grossAreaM2, areaUncertaintyM2, selfCrossing, ...sums } = exact;
    expect(live.figures).toMatchObject(sums);
    expect(Math.abs(live.figures.areaM2 - areaM2)).toBeLessThanOrEqual(Math.max(tolerance * areaM2, UNSEEN_M2));
    expect(Math.abs(live.figures.grossAreaM2 - grossAreaM2)).toBeLessThanOrEqual(
      Math.max(tolerance * grossAreaM2, UNSEEN_M2),
    );
  }
}

test.each([
  ['one lap', lap(100)],
  ['one lap of 100 ha', lap(1000)],
  ['two laps', repeated(lap(100), 2)],
  [
    'two laps of 40 ha, from the middle of a side',
    repeated([[0, 0], ...box(-400, 0, 400, 500).slice(1), [-400, 0], [0, 0]], 2),
  ],
  ['a long irregular boundary, twice', repeated(lobed(250), 2)],
  ['a lap and a lap in reverse', [...lap(150), ...lap(150).reverse().slice(0, 3)]],
  ['laps with no noise', repeated(lap(150), 2), { receiver: 'perfect' }],
  ['a figure of eight', [0, 2, 1, 3].map((corner) => lap(600)[corner])],
])('all along %s, the area is within 1 %% and the other sums are exact', (...[, route, options]) =>
  expectLiveFigures(onePart([]), OUTLINE, driven(route, options), 0.01),
);

test.each([
  ['thirty laps of a small plot', repeated(lap(30), 30)],
  ['forty passes', passes(40, 60, 4)],
])('all along %s, the area is within 5 %%', (_, route) => expectLiveFigures(onePart([]), OUTLINE, driven(route), 0.05));

test.each([
  ['inside the field', lobed(100)],
  ['across the boundary', shifted(lap(300), 400, 0)],
])('a cut-out walked %s is taken off as it grows', (_, route) =>
  expectLiveFigures(onePart(driven(lobed(600))), { part: 0, ring: 1 }, driven(route), 0.001),
);

test('a walk carries on the outline of a shape that has a cut-out', () => {
  const points = driven(lobed(400));
  const parts = onePart(points.slice(0, 1000), [byHand(box(-50, -50, 50, 50))]);
  expectLiveFigures(parts, OUTLINE, points.slice(1000), 0.01);
});

test('a reopened track has the exact figures, its bridged edge, and its line as the ground', () => {
  const points = driven(lobed(1000)).slice(0, -20);
  points[1500] = { ...points[1500], afterGap: true };
  const { figures, parts, ground, approximate } = createLiveTrack('area', onePart(points), OUTLINE).snapshot();
  const line = parts[0].outline;
  const exact = measure('area', onePart(points)).figures;
  const areaM2 = expect.closeTo(exact.areaM2, 3);
  expect(figures).toEqual({ ...exact, areaM2, grossAreaM2: areaM2 });
  const bridgeEnd = line.findIndex(({ afterGap }) => afterGap);
  expect(line.slice(bridgeEnd - 1, bridgeEnd + 1)).toEqual(points.slice(1499, 1501));
  expect([ground, approximate]).toEqual([[{ outer: line, holes: [] }], false]);
});

test('a long tangled walk is marked as an estimate', () => {
  const track = createLiveTrack('area', onePart(driven(repeated(lap(500), 2))), OUTLINE);
  expect(track.snapshot().approximate).toBe(true);
});

test.each(['area', 'distance'])('%s: a tail is not kept, and later points leave a snapshot alone', (kind) => {
  const track = createLiveTrack(kind, onePart([]), OUTLINE);
  const empty = track.snapshot();
  const points = driven(lap(30));
  points.forEach(track.add);
  track.snapshot(byHand([[500, 500]]));
  expect(empty).toEqual({ ...measure(kind, onePart([])), parts: onePart([]), approximate: false });
  expect(track.snapshot().figures).toEqual(measure(kind, onePart(points)).figures);
});
