import { byHand, lap, noisyTrack, straight } from '@test/tracks';
import { measure } from '@/domain/geodesy/measure';
import { finishProblem } from './finishProblem';
import { replay } from './fixFilter';

const problemOf = (kind, points) => finishProblem(kind, measure(kind, points).figures);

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

test.each([100, 600])('a lap of %d m sides and then a lap in reverse is less than its uncertainty', (sideM) => {
  const walk = (route) => replay(noisyTrack(route, { seed: sideM }));
  expect(problemOf('area', walk([...lap(sideM), ...lap(sideM).reverse()])).reason).toBe('uncertain');
  expect(problemOf('area', walk(lap(sideM)))).toBeNull();
});
