import { byHand, lap, noisyTrack, straight } from '@test/tracks';
import { measure } from '@/domain/geodesy/measure';
import { onePart } from '@/domain/geodesy/parts';
import { finishProblem } from './finishProblem';
import { replay } from './fixWindow';

const problemOf = (kind, points) => finishProblem(kind, measure(kind, onePart(points)).figures);

test('an area needs three points and a distance two', () => {
  const points = byHand(lap(100));
  expect(problemOf('area', points.slice(0, 2)).message).toBe('Need at least 3 points');
  expect(problemOf('distance', points.slice(0, 1)).message).toBe('Need at least 2 points');
  expect(problemOf('area', points.slice(0, 3))).toBeNull();
  expect(problemOf('distance', points.slice(0, 2))).toBeNull();
});

test('points in one place are no distance', () => {
  expect(problemOf('distance', byHand(straight(0))).reason).toBe('noLength');
});

test('taps along a parallel are no area, though a long thin strip is', () => {
  const taps = byHand(lap(1)).map((point, i) => ({ ...point, lat: 52, lon: 5 + i * 0.004 }));
  expect(problemOf('area', taps).reason).toBe('noArea');
  expect(problemOf('area', byHand(lap(1, 5000)))).toBeNull();
});

const andBack = (route) => [...route, ...[...route].reverse()];
const reasonsOf = (route, options) =>
  Array.from({ length: 40 }, (_, seed) => problemOf('area', replay(noisyTrack(route, { seed, ...options })))?.reason);

test.each([
  ['a lap and a lap in reverse', andBack(lap(100)), {}],
  ['the same with a poor receiver', andBack(lap(50)), { receiver: 'poor' }],
  ['out and back', andBack(straight(100)), {}],
  ['a walk that never turns', straight(300), {}],
])('%s is never taken for an area', (_, route, options) => {
  expect(reasonsOf(route, options)).not.toContain(undefined);
});

// Its two laps cut the corners differently, which about one time in 200 leaves 2 or 3 m² more than the ± allows.
test('a lap and a lap in reverse with a 2 cm receiver is seldom taken for an area', () => {
  expect(reasonsOf(andBack(lap(20)), { receiver: 'rtk' }).filter(Boolean).length).toBeGreaterThanOrEqual(39);
});

test.each([
  ['a plot of 10 m by 10 m', lap(10), {}],
  ['a strip of 15 m by 200 m', lap(200, 15), {}],
  ['a field at the end of a lane', [[-150, 0], ...lap(60), [-150, 0]], { receiver: 'poor' }],
])('%s is always an area', (_, route, options) => {
  expect(reasonsOf(route, options).filter(Boolean)).toEqual([]);
});
