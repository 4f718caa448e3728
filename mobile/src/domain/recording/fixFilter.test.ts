import fc from 'fast-check';
import { lap, noisyTrack, placeAt, START_MS, straight } from '@test/tracks';
import { moved, NOISY_500_M, spedUp, WITH_MIDDLE } from '@test/walks';
import { distanceM } from '@/domain/geodesy/geodesic';
import { measure } from '@/domain/geodesy/measure';
import { onePart } from '@/domain/geodesy/parts';
import { breakFilter, pauseFilter, replay, startFilter, takeFix, takeFixes } from './fixFilter';

const figuresOf = (fixes, kind = 'distance') => measure(kind, onePart(replay(fixes))).figures;
const errorPct = (fixes) => Math.abs(figuresOf(fixes).lengthM / 5 - 100);
const clean = (route = straight(500), options = {}) => noisyTrack(route, { receiver: 'perfect', ...options });
const at = (route, everyMs) =>
  route.map(([x, y], i) => ({ ...placeAt(x, y), t: START_MS + i * everyMs, elevM: null, accuracyM: 5, speedMs: null }));

test.each(NOISY_500_M)('500 m $name has a mean error under $mostErrorPct %', ({ mostErrorPct, track }) => {
  const errors = Array.from({ length: 6 }, (_, seed) => errorPct(track(seed)));
  expect(errors.reduce((sum, error) => sum + error) / errors.length).toBeLessThan(mostErrorPct);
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

  test('points come without delay, each with its own height, accuracy and time', () => {
    const fixes = clean(straight(500), { speedMs: 5 }).slice(0, 20);
    const expected = fixes.map(({ speedMs, t, ...rest }) => ({
      ...rest,
      t: new Date(t).toISOString(),
      afterGap: false,
    }));
    expect(takeFixes(startFilter(0), fixes).points).toEqual(expected);
  });

  test('a jump that lasts is believed', () => {
    const fixes = clean().map((fix, i) => (i < 200 ? fix : { ...fix, ...placeAt(300, 1.3 * i) }));
    expect(figuresOf(fixes).lengthM).toBeCloseTo(800, -1);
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

test('on a noisy walk the last point is never more than 8 s old', () => {
  let step = { state: startFilter(0) };
  let lastMs = START_MS;
  for (const fix of noisyTrack(lap(100))) {
    step = takeFix(step.state, fix);
    if (step.points.length) lastMs = Date.parse(step.points.at(-1).t);
    expect(fix.t - lastMs).toBeLessThanOrEqual(8000);
  }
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
    const before = takeFixes(startFilter(fixes[10].t), fixes.slice(0, 41));
    const paused = pauseFilter(before.state);
    const after = takeFixes(breakFilter(paused.state, fixes[60].t).state, fixes);
    expect(pauseFilter(paused.state).points).toEqual([]);
    expect(measure('distance', onePart([...before.points, ...paused.points, ...after.points])).figures).toMatchObject({
      lengthM: expect.closeTo(450, 3),
      bridgedM: expect.closeTo(100, 3),
    });
  });

  test('the first point is no bridge, even after a pause', () => {
    const { points } = takeFixes(breakFilter(startFilter(0), 0).state, clean());
    expect(points[0].afterGap).toBe(false);
  });
});

describe('for any fixes', () => {
  const odd = fc.constantFrom(NaN, Infinity, -1, 0, 25, 1e300, null);
  const damage = fc.oneof(
    fc.record({ accuracyM: odd }),
    fc.record({ lat: odd }),
    fc.record({ lon: odd }),
    fc.record({ speedMs: odd }),
    fc.record({ elevM: odd }),
    fc.record({ t: odd }),
  );
  const track = fc
    .tuple(fc.nat(), fc.constantFrom(0.3, 1.3, 8), fc.array(fc.tuple(fc.nat(119), damage), { maxLength: 10 }))
    .map(([seed, speedMs, damages]) => {
      const fixes = noisyTrack(lap(30 * speedMs), { seed, speedMs });
      for (const [i, change] of damages) fixes[i] = { ...fixes[i], ...change };
      return fixes;
    });
  const check = (predicate) => fc.assert(fc.property(track, predicate), { seed: 1, numRuns: 60 });

  test('points are real places, in order, 2 m apart and within 20 m accuracy', () =>
    check((fixes) => {
      const points = replay(fixes);
      expect(points.length).toBeGreaterThan(2);
      expect(JSON.parse(JSON.stringify(points))).toEqual(points);
      points.slice(1).forEach((point, i) => {
        expect(distanceM(points[i], point) >= 2 && point.t > points[i].t && point.accuracyM <= 20).toBe(true);
      });
    }));

  test('a restart after every fix changes nothing, and the state stays small and untouched', () =>
    check((fixes) => {
      let stored = JSON.stringify(startFilter(0));
      const points = fixes.flatMap((fix) => {
        const state = JSON.parse(stored, (_, value) => Object.freeze(value));
        const step = takeFix(state, Object.freeze(fix));
        stored = JSON.stringify(step.state);
        expect(stored.length).toBeLessThan(6000);
        return step.points;
      });
      expect([...points, ...pauseFilter(JSON.parse(stored)).points]).toEqual(replay(fixes));
    }));

  test('fixes delivered again change nothing', () =>
    check((fixes) => {
      const again = fixes.flatMap((fix, i) => [fix, fix, ...fixes.slice(Math.max(0, i - 3), i)]);
      expect(replay(again)).toEqual(replay(fixes));
    }));
});
