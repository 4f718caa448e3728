import { lap, lobed, noisyTrack, repeated } from '@test/tracks';
import { measure } from '@/domain/geodesy/measure';
import { replay } from './fixFilter';
import { createLiveTrack, MAX_LINE_POINTS } from './liveTrack';

const driven = (route) => replay(noisyTrack(route, { speedMs: 3 }));

test.each([
  ['one lap', lap(100)],
  ['three laps', repeated(lap(100), 3)],
  ['a long irregular boundary, twice', repeated(lobed(500), 2)],
  ['a figure of eight', [0, 2, 1, 3].map((corner) => lap(1000)[corner])],
])('all along %s, the area is within 0.1 %% and the other sums are exact', (_, route) => {
  const points = driven(route);
  const track = createLiveTrack('area', []);
  let compared = 0;
  points.forEach((point, i) => {
    track.add(point);
    const { figures, line } = track.snapshot();
    expect(line.length).toBeLessThanOrEqual(MAX_LINE_POINTS);
    expect(line.at(-1)).toBe(point);
    if (i % Math.ceil(points.length / 60) > 0) return;
    const { areaM2, areaUncertaintyM2, selfCrossing, ...sums } = measure('area', points.slice(0, i + 1)).figures;
    expect(figures).toMatchObject(sums);
    if (!(areaM2 > 2 * areaUncertaintyM2)) return;
    expect(Math.abs(figures.areaM2 / areaM2 - 1)).toBeLessThan(0.001);
    compared++;
  });
  expect(compared).toBeGreaterThan(25);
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
