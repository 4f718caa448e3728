import { lap, noisyTrack, repeated } from '@test/tracks';
import { replay } from '@/domain/recording/fixWindow';
import { measure } from './measure';
import { onePart } from './parts';
import { planeAt } from './stereographic';

const figuresOf = (route, options) => measure('area', onePart(replay(noisyTrack(route, options)))).figures;

test('the running sums equal the sum over all pairs of points', () => {
  const points = replay(noisyTrack(lap(60).slice(0, 4), { receiver: 'perfect' })).map((point, i) => ({
    ...point,
    accuracyM: 2 + (i % 7),
  }));
  const xy = points.map(planeAt(points[0]).project);
  const levers = points.map(({ accuracyM, t }, i) => {
    const [before, after] = [xy.at(i - 1), xy[(i + 1) % xy.length]];
    const scale = accuracyM / 1.51 / 2;
    return { x: scale * (after.y - before.y), y: scale * (before.x - after.x), s: Date.parse(t) / 1000 };
  });
  const variance = levers
    .flatMap((a) => levers.map((b) => (a.x * b.x + a.y * b.y) * Math.exp(-Math.abs(a.s - b.s) / 100)))
    .reduce((sum, term) => sum + term);
  expect(measure('area', onePart(points)).figures.areaUncertaintyM2).toBeCloseTo(1.96 * Math.sqrt(variance), 1);
});

test.each(['good', 'poor', 'rtk'])('with a %s receiver it covers the true error without padding', (receiver) => {
  const shares = Array.from({ length: 40 }, (_, seed) => {
    const { areaM2, areaUncertaintyM2 } = figuresOf(lap(104), { seed, receiver });
    return Math.abs(areaM2 - 104 ** 2) / areaUncertaintyM2;
  });
  expect(shares.filter((share) => share <= 1).length).toBeGreaterThanOrEqual(35);
  expect(shares.filter((share) => share > 0.5).length).toBeGreaterThanOrEqual(5);
});

test('it covers the outward creep of several laps', () => {
  for (let seed = 0; seed < 5; seed++) {
    const { areaM2, areaUncertaintyM2 } = figuresOf(repeated(lap(400), 4), { seed, speedMs: 3 });
    expect(Math.abs(areaM2 - 160_000)).toBeLessThan(areaUncertaintyM2);
  }
});

test('it covers a corner that was cut off while the sky was blocked', () => {
  const covered = Array.from({ length: 40 }, (_, seed) => figuresOf(lap(100), { seed, blockedS: [125, 185] })).filter(
    ({ areaM2, areaUncertaintyM2 }) => Math.abs(areaM2 - 10_000) <= areaUncertaintyM2,
  );
  expect(covered.length).toBeGreaterThanOrEqual(36);
});

test.each([10, 20, 100])(
  'with a 2 cm receiver it covers the corners that points 2 m apart cut off %d m sides',
  (sideM) => {
    const { areaM2, areaUncertaintyM2 } = figuresOf(lap(sideM), { receiver: 'rtk' });
    expect(Math.abs(areaM2 - sideM ** 2)).toBeLessThan(areaUncertaintyM2);
    expect(areaUncertaintyM2).toBeLessThan(7);
  },
);
