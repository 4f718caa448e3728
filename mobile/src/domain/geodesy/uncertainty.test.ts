import { byHand, lap, noisyTrack, repeated } from '@test/tracks';
import { replay } from '@/domain/recording/fixWindow';
import { cornerOf } from '@/domain/recording/goodFix';
import { measure } from './measure';
import { onePart } from './parts';
import { planeAt } from './stereographic';
import { createAreaError } from './uncertainty';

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
    .flatMap((a) =>
      levers.map((b) => (a.x * b.x + a.y * b.y) * (a === b ? 1 : 0.98 * Math.exp(-Math.abs(a.s - b.s) / 100))),
    )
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

describe('it covers about 95 % of errors', () => {
  const CORNERS = lap(60).slice(0, 4);
  const walked = (route, options) => replay(noisyTrack(route, options));
  const added = (seed, apartS) =>
    noisyTrack(CORNERS, { seed, speedMs: 60 / apartS })
      .filter((_, s) => s % apartS === 0)
      .map(cornerOf);
  const POND = lap(20).map(([x, y]) => [x + 20, y + 20]);

  test.each([
    [
      'of a walk completed by hand',
      3600,
      (seed) => onePart([...walked(CORNERS.slice(0, 3), { seed }), ...byHand([CORNERS[3]])]),
    ],
    [
      'of a walk with a stretch removed',
      3600,
      (seed) => onePart(walked(lap(60), { seed, speedMs: 3 }).toSpliced(22, 16)),
    ],
    [
      'of a walk with a point moved by hand',
      3600,
      (seed) => onePart(walked(lap(60), { seed, speedMs: 3 }).with(20, byHand([CORNERS[1]])[0])),
    ],
    ['of positions added four minutes apart', 3600, (seed) => onePart(added(seed, 240))],
    ['of positions added a minute apart', 3600, (seed) => onePart(added(seed, 60))],
    ['of a small plot, driven', 256, (seed) => onePart(walked(lap(16), { seed, speedMs: 5 }))],
    [
      'of a field with a walked pond',
      3200,
      (seed) => onePart(walked(lap(60), { seed, speedMs: 3 }), [walked(POND, { seed: seed + 500 })]),
    ],
  ])('%s', (_, trueM2, partsOf) => {
    const shares = Array.from({ length: 100 }, (__, seed) => {
      const { areaM2, areaUncertaintyM2 } = measure('area', partsOf(seed)).figures;
      return Math.abs(areaM2 - trueM2) / areaUncertaintyM2;
    });
    expect(shares.filter((share) => share <= 1).length).toBeGreaterThanOrEqual(90);
    expect(shares.filter((share) => share > 0.5).length).toBeGreaterThanOrEqual(12);
  });
});

test('a shape placed wholly by hand has none', () => {
  expect(measure('area', onePart(byHand(lap(60)))).figures.areaUncertaintyM2).toBeNull();
});

test('points added to a copy leave the original as it was', () => {
  const points = replay(noisyTrack(lap(30)));
  const [whole, half] = [createAreaError(), createAreaError()];
  points.forEach(whole.add);
  points.slice(0, 20).forEach(half.add);
  const [beforeM2, copy] = [half.sigmaM2(), half.copy()];
  points.slice(20).forEach(copy.add);
  expect([half.sigmaM2(), copy.sigmaM2()]).toEqual([beforeM2, whole.sigmaM2()]);
});
