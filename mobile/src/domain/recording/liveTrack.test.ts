import { lap, lobed, noisyTrack, passes, repeated, straight } from '@test/tracks';
import { measure } from '@/domain/geodesy/measure';
import { replay } from './fixFilter';
import { createLiveTrack, MAX_LINE_POINTS } from './liveTrack';

const driven = (route, options?) => replay(noisyTrack(route, { speedMs: 3, ...options }));

test.each([
  ['one lap', lap(100)],
  ['three laps', repeated(lap(100), 3)],
  ['a long irregular boundary, twice', repeated(lobed(250), 2)],
  ['thirty laps of a small plot', repeated(lap(30), 30)],
  ['a sliver', straight(4000)],
  ['a hundred passes', passes(100, 60, 4)],
  ['a lap and a lap in reverse', [...lap(150), ...lap(150).reverse()]],
  ['laps with no noise', repeated(lap(150), 3), { receiver: 'perfect' }],
  ['a figure of eight', [0, 2, 1, 3].map((corner) => lap(600)[corner])],
])('all along %s, the area is within 0.1 %% and the other sums are exact', (...[, route, options]) => {
  const points = driven(route, options);
  const track = createLiveTrack('area', []);
  points.forEach((point, i) => {
    track.add(point);
    const { figures, line } = track.snapshot();
    if (i % Math.ceil(points.length / 20) > 0) return;
    expect(line.length).toBeLessThanOrEqual(MAX_LINE_POINTS);
    expect(line.at(-1)).toBe(point);
    const { areaM2, areaUncertaintyM2, selfCrossing, ...sums } = measure('area', points.slice(0, i + 1)).figures;
    expect(figures).toMatchObject(sums);
    expect(Math.abs(figures.areaM2 - areaM2)).toBeLessThanOrEqual(0.001 * areaM2);
  });
});

test('a reopened track has the exact figures, its bridged edge, and its line as the ground', () => {
  const points = driven(lobed(1000)).slice(0, -20);
  points[1500] = { ...points[1500], afterGap: true };
  const { figures, line, ground } = createLiveTrack('area', points).snapshot();
  expect(figures).toEqual(measure('area', points).figures);
  const bridgeEnd = line.findIndex(({ afterGap }) => afterGap);
  expect(line.slice(bridgeEnd - 1, bridgeEnd + 1)).toEqual(points.slice(1499, 1501));
  expect(ground).toEqual([{ outer: line, holes: [] }]);
});

test.each(['area', 'distance'])('an empty %s reads as nothing, and later points leave that snapshot alone', (kind) => {
  const track = createLiveTrack(kind, []);
  const empty = track.snapshot();
  const points = driven(lap(30));
  points.forEach(track.add);
  expect(empty).toEqual({ ...measure(kind, []), line: [] });
  expect(track.snapshot().figures).toEqual(measure(kind, points).figures);
});

test('a reopened track of many passes is within 0.1 %', () => {
  const points = driven(passes(60, 100, 2));
  const { areaM2 } = createLiveTrack('area', points).snapshot().figures;
  expect(Math.abs(areaM2 / measure('area', points).figures.areaM2 - 1)).toBeLessThan(0.001);
});
