import fc from 'fast-check';
import { lap, noisyTrack, placeAt, START_MS, straight } from '@test/tracks';
import { meanErrorPct, moved, plainRule, repeating, rounded, spedUp, thrown, WALKS, WITH_MIDDLE } from '@test/walks';
import { distanceM } from '@/domain/geodesy/geodesic';
import { measure } from '@/domain/geodesy/measure';
import { onePart } from '@/domain/geodesy/parts';
import { fixWindowSchema, replay, settleAll, startWindow, takeFixes, unsettledPoints } from './fixWindow';

const figuresOf = (fixes, kind = 'distance') => measure(kind, onePart(replay(fixes))).figures;
const errorPct = (fixes) => Math.abs(figuresOf(fixes).lengthM / 5 - 100);
const clean = (route = straight(500), options = {}) => noisyTrack(route, { receiver: 'perfect', ...options });
const at = (route, everyMs) =>
  route.map(([x, y], i) => ({ ...placeAt(x, y), t: START_MS + i * everyMs, elevM: null, accuracyM: 5 }));

const START = startWindow(0, null);

describe.each(WALKS)('$name', (walk) => {
  // A short track varies more, so it takes more of them for a steady mean.
  const tracks = Array.from({ length: walk.track(0).length < 100 ? 20 : 3 }, (_, seed) => walk.track(seed));
  const meanPct = (change = (fixes) => fixes) => meanErrorPct(walk, tracks.map(change).map(replay));
  let asGivenPct;
  beforeAll(() => (asGivenPct = meanPct()));

  test(`is under ${walk.mostErrorPct} % off, and about as good as the plain rule or better`, () =>
    expect(asGivenPct).toBeLessThan(Math.min(walk.mostErrorPct, meanErrorPct(walk, tracks.map(plainRule)) + 1)));

  test('changes by under a point if some fixes are repeated, or all are rounded', () => {
    const sometimes = (fixes, seed) => repeating(fixes, (i) => (i * i + 7 * seed) % 47 < 3);
    const between = (fixes) => fixes.flatMap((fix, i) => (i % 3 ? [fix] : [fix, { ...fix, t: fix.t + 1 }]));
    // Of a dozen fixes round a plot, one that a repeat replaces takes a corner with it.
    const repeat = tracks[0].length > 12 ? sometimes : between;
    for (const change of [repeat, (fixes) => rounded(fixes, 6)])
      expect(Math.abs(meanPct(change) - asGivenPct)).toBeLessThan(1);
  });
});

describe('500 m without noise', () => {
  const FAR = { lat: 0, lon: 0 };
  test.each([
    ['walked', clean()],
    ['crept', clean(straight(500), { speedMs: 0.3 })],
    ['sped up', spedUp(clean(straight(500), { speedMs: 10 }))],
    ['sped up, with a wild fix', moved(spedUp(clean(straight(500), { speedMs: 10 })), [20], FAR)],
    ['as its two ends', at(straight(500), 420_000)],
    ['as its start twice and then its end', at([[0, 0], ...straight(500)], 20)],
    ['at exactly 20 m accuracy', clean().map((fix) => ({ ...fix, accuracyM: 20 }))],
    ['with a wild first fix', moved(clean(), [0], FAR)],
    [
      'with a cached first fix repeated',
      [-3, -2, -1].map((s) => ({ ...clean()[0], ...FAR, t: START_MS + s * 1000 })).concat(clean()),
    ],
    ['with one fix dated next year', moved(clean(), [150], { t: START_MS + 3e10 })],
    ['with every pair of fixes swapped', clean().map((_, i, all) => all[i > 1 && i < 384 ? i ^ 1 : i])],
    ['with five fixes to each time', clean().map((fix, i) => ({ ...fix, t: START_MS + 5000 * Math.floor(i / 5) }))],
    ['with one time on every fix', clean().map((fix) => ({ ...fix, t: START_MS }))],
    ['with accuracy that worsens at the end', clean().map((fix, i) => ({ ...fix, accuracyM: i > 370 ? 19 : 4 }))],
    ['as three fixes, the middle one wild', moved(at(WITH_MIDDLE, 200_000), [1], FAR)],
    ['with a wild second fix', moved(clean(), [1], FAR)],
    ['with a wild last fix', moved(clean(), [385], placeAt(400, 500))],
    ['with five seconds thrown 150 m off', moved(clean(), [100, 101, 102, 103, 104], placeAt(150, 130))],
    ['with a wild fix that ends a silence', moved(clean(), [200], placeAt(300, 260)).toSpliced(140, 60)],
    [
      'with a wild fix among sparse ones',
      moved(clean(straight(500), { speedMs: 50 }), [5], FAR).map((fix, i) => ({ ...fix, t: START_MS + i * 40_000 })),
    ],
  ])('%s', (_, fixes) => expect(errorPct(fixes)).toBeLessThan(0.6));

  test.each([5, 100, 1000, 80_000])('a field given as corners %d ms apart keeps them all', (everyMs) => {
    for (const route of [lap(100), lap(100).slice(0, 4), [[0, 0], ...lap(100)], lap(1000, 10), lap(10, 1000)]) {
      const { areaM2, bridgedM } = figuresOf(at(route, everyMs), 'area');
      expect([Math.round(areaM2), bridgedM]).toEqual([10_000, 0]);
    }
  });

  test('a small field given as its corners keeps them all, however slowly they come', () => {
    for (const everyMs of [1000, 30_000, 300_000])
      expect(figuresOf(at(lap(10), everyMs), 'area').areaM2).toBeCloseTo(100, -0.5);
  });

  test('points come without delay, each with its own height, accuracy and time', () => {
    const fixes = clean(straight(500), { speedMs: 5 }).slice(0, 20);
    const expected = fixes.map(({ t, lat, ...rest }) => ({
      ...rest,
      lat: expect.closeTo(lat, 9),
      t: new Date(t).toISOString(),
      afterGap: false,
    }));
    expect(unsettledPoints(takeFixes(START, fixes).window)).toEqual(expected);
  });

  test('a jump that lasts is believed', () => {
    const fixes = clean().map((fix, i) => (i < 200 ? fix : { ...fix, ...placeAt(300, 1.3 * i) }));
    expect(figuresOf(fixes)).toMatchObject({ lengthM: expect.closeTo(800, -1), bridgedM: expect.closeTo(300, -1) });
  });
});

test('no fix of a 2 cm receiver moves by more than its accuracy', () => {
  const fixes = noisyTrack(lap(50), { receiver: 'rtk', speedMs: 0.1 });
  const points = replay(fixes);
  expect(points.length).toBeGreaterThan(90);
  for (const point of points) {
    const fix = fixes[(Date.parse(point.t) - START_MS) / 1000];
    expect(distanceM(point, fix)).toBeLessThanOrEqual(fix.accuracyM + 1e-6);
  }
});

test('on a noisy walk the live line ends on the latest fix', () => {
  let window = START;
  for (const fix of noisyTrack(lap(50))) {
    ({ window } = takeFixes(window, [fix]));
    expect(fix.t - Date.parse(unsettledPoints(window).at(-1).t)).toBeLessThanOrEqual(2000);
  }
});

test.each([0, 1, 12, 500])('%d wild fixes are counted as left out, and weak ones are not', (count) => {
  const fixes = moved(thrown(noisyTrack(straight(1000)), 150, count, 3000), [50, 51], { accuracyM: 30 });
  const { window, leftOut } = takeFixes(START, fixes);
  expect(leftOut + settleAll(window).leftOut).toBe(count);
});

test('the hops of a position that is frozen while standing add no more than the way from first to last', () => {
  const hops = [
    [0, 0],
    [4, 0],
    [0, 4],
    [-3, 0],
    [0, -3],
  ];
  expect(
    figuresOf(
      at(
        hops.flatMap((place) => Array(40).fill(place)),
        1000,
      ),
    ).lengthM,
  ).toBeCloseTo(3, 1);
});

describe('bridged edges', () => {
  const bridgedM = (fixes) => Math.round(figuresOf(fixes).bridgedM);

  test('a silence and a weak stretch are bridged', () => {
    expect(bridgedM(clean().toSpliced(101, 99))).toBe(130);
    const weak = clean().map((fix, i) => (i > 100 && i < 200 ? { ...fix, accuracyM: 20.1 } : fix));
    expect([bridgedM(weak), bridgedM(spedUp(weak))]).toEqual([130, 130]);
  });

  test('standing, with or without fixes, and a sparse receiver are not', () => {
    const standing = noisyTrack(WITH_MIDDLE, { stands: { 1: 300 } });
    const tracks = [standing, standing.toSpliced(195, 295), clean().filter((_, i) => i % 30 === 0)];
    expect(tracks.map(bridgedM)).toEqual([0, 0, 0]);
  });

  test('a pause ends on the last fix, and what was walked before Resume is ignored', () => {
    const fixes = clean(straight(500), { speedMs: 5 });
    const before = takeFixes(startWindow(fixes[10].t, null), fixes.slice(0, 41));
    const paused = settleAll(before.window);
    const after = settleAll(takeFixes(startWindow(fixes[60].t, paused.points.at(-1)), fixes).window);
    expect(settleAll(paused.window).points).toEqual([]);
    expect(measure('distance', onePart([...before.points, ...paused.points, ...after.points])).figures).toMatchObject({
      lengthM: expect.closeTo(450, 3),
      bridgedM: expect.closeTo(100, 3),
    });
  });

  test('the first point is a bridge only if it follows another', () => {
    const firstAfter = (last) => takeFixes(startWindow(0, last), clean()).points[0];
    expect([firstAfter(null).afterGap, firstAfter(placeAt(50, 0)).afterGap]).toEqual([false, true]);
  });
});

describe('for any fixes', () => {
  const odd = fc.constantFrom(NaN, Infinity, -1, 0, 25, 1e300, null);
  const damage = fc.oneof(
    fc.record({ accuracyM: odd }),
    fc.record({ lat: odd }),
    fc.record({ lon: odd }),
    fc.record({ elevM: odd }),
    fc.record({ t: odd }),
  );
  const track = fc
    .tuple(
      fc.nat(),
      fc.constantFrom(0.3, 1.3, 8),
      fc.array(fc.tuple(fc.nat(479), damage), { maxLength: 10 }),
      fc.nat(900),
    )
    .map(([seed, speedMs, damages, wildFrom]) => {
      const fixes = thrown(noisyTrack(lap(120 * speedMs), { seed, speedMs }), wildFrom, seed % 50, 800);
      for (const [i, change] of damages) fixes[i] = { ...fixes[i], ...change };
      return fixes;
    });
  const check = (predicate) => fc.assert(fc.property(track, predicate), { seed: 1, numRuns: 15 });

  test('points are real places, in order, 2 m apart and within 20 m accuracy', () =>
    check((fixes) => {
      const points = replay(fixes);
      expect(points.length).toBeGreaterThan(2);
      expect(JSON.parse(JSON.stringify(points))).toEqual(points);
      points.slice(1).forEach((point, i) => {
        expect(distanceM(points[i], point) >= 2 && point.t > points[i].t && point.accuracyM <= 20).toBe(true);
      });
    }));

  test('batch size and restarts change nothing, and the window stays small and untouched', () =>
    check((fixes) => {
      let stored = JSON.stringify(START);
      const points = [];
      for (let first = 0, size = 1; first < fixes.length; first += size, size = 1 + ((first * 7) % 23)) {
        const window = JSON.parse(stored, (_, value) => Object.freeze(value));
        const step = takeFixes(window, fixes.slice(first, first + size));
        points.push(...step.points);
        stored = JSON.stringify(step.window);
        expect(step.window.fixes.length).toBeLessThanOrEqual(350);
      }
      expect([...points, ...unsettledPoints(fixWindowSchema.parse(JSON.parse(stored)))]).toEqual(replay(fixes));
    }));

  test('fixes delivered again change nothing', () =>
    check((fixes) => {
      const again = fixes.flatMap((fix, i) => [fix, fix, ...fixes.slice(Math.max(0, i - 3), i)]);
      expect(replay(again)).toEqual(replay(fixes));
    }));
});
