import { noisyTrack, placeAt } from '@test/tracks';
import stored from '@test/version1/filters.json';
import { measure } from '@/domain/geodesy/measure';
import { onePart } from '@/domain/geodesy/parts';
import { takeFixes, unsettledPoints } from '@/domain/recording/fixWindow';
import { convertWalk } from './walk';

const windowFromVersion1 = (filter) => convertWalk(JSON.stringify({ state: 'recording', filter })).window;

// Version 0.1.1 wrote each of the stored filters part of the way along this walk, with the length of its points so far.
const FIXES = noisyTrack(
  [0, 50, 100].map((y) => [0, y]),
  { stands: { 1: 40 } },
);
Object.assign(FIXES[100], placeAt(300, 0));

test.each(Object.entries(stored))('a walk left %s carries on to its full length', (_, { filter, lengthM }) => {
  const { window, points } = takeFixes(windowFromVersion1(filter), FIXES);
  const rest = [filter.spacing.last ?? [], points, unsettledPoints(window)].flat();
  const { figures } = measure('distance', onePart(rest));
  expect(Math.abs(lengthM + figures.lengthM - 100)).toBeLessThan(5);
  expect(figures.bridgedM).toBe(0);
});

test('the fixes that were still held back become points', () => {
  const { filter } = stored['on the move'];
  expect(Date.parse(filter.spacing.last.t)).toBeLessThan(filter.seenMs);
  expect(Date.parse(unsettledPoints(windowFromVersion1(filter)).at(-1).t)).toBe(filter.seenMs);
});
