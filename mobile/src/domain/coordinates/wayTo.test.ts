import { ORIGIN, placeAt } from '@test/tracks';
import { formatWayTo } from './wayTo';

test.each([
  [30, 40, 'metric', '50.0 m north-east (37°)'],
  [-0.1, 30.48, 'imperial', '100.0 ft north (0°)'],
  [-2000, 0, 'metric', '2.00 km west (270°)'],
])('the way to a place %d m east and %d m north', (eastM, northM, units, words) => {
  expect(formatWayTo(placeAt(eastM, northM), ORIGIN, units)).toBe(words);
});
