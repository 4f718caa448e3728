import fc from 'fast-check';
import { byHand, lap, noisyTrack, ORIGIN } from '@test/tracks';
import { ringOf } from './ring';
import { simplify } from './simplify';

test('it keeps as many points as allowed, in order, with both ends', () =>
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.nat(5), fc.nat(5)), { size: 'large' }),
      fc.integer({ min: 2, max: 40 }),
      (route, most) => {
        const points = byHand(route);
        const kept = simplify(points, most);
        expect(kept).toHaveLength(Math.min(most, points.length));
        expect(kept).toEqual(points.filter((point) => kept.includes(point)));
        expect(kept[0]).toBe(points[0]);
        expect(kept.at(-1)).toBe(points.at(-1));
      },
    ),
    { seed: 1, numRuns: 50 },
  ));

test('corners outlast the points between them', () => {
  const kept = simplify(noisyTrack(lap(200), { receiver: 'perfect', speedMs: 2 }), 5);
  expect(ringOf(kept).signedAreaM2).toBeCloseTo(40_000, 0);
});

test('the tip of an out-and-back and the ends of a bridged edge are kept', () => {
  const points = byHand(Array.from({ length: 201 }, (_, i) => [0, 100 - Math.abs(i - 100)]));
  points[31].afterGap = true;
  expect(simplify(points, 5).map((point) => points.indexOf(point))).toEqual([0, 30, 31, 100, 200]);
});

test('a zigzag of 100,000 points is simplified', () => {
  const zigzag = Array.from({ length: 100_000 }, (_, i) => ({ lat: ORIGIN.lat + i * 1e-5, lon: (i % 2) * 1e-4 }));
  expect(simplify(zigzag, 500)).toHaveLength(500);
});
