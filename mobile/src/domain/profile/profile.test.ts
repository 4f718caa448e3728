import fc from 'fast-check';
import geographiclib from 'geographiclib-geodesic';
import { heightAxis, layOutChart } from './chart';
import { readProfile } from './readProfile';
import { stationsAlong } from './stations';
import { summarise } from './summary';

const { WGS84 } = geographiclib.Geodesic;
const START = { lat: -22, lon: -47 };
const apartM = (a, b) => WGS84.Inverse(a.lat, a.lon, b.lat, b.lon).s12;
const samplesOf = (heightsM) => heightsM.map((elevM, index) => ({ distM: index * 10, elevM }));

const along = (line) => stationsAlong([line]);

function go(from, bearing, lengthM) {
  const { lat2, lon2 } = WGS84.Direct(from.lat, from.lon, bearing, lengthM);
  return { lat: lat2, lon: lon2 };
}

describe('sampling', () => {
  const distancesM = (lengthM) => along([START, go(START, 70, lengthM)]).map(({ distM }) => +distM.toFixed(4));

  test('a short line is sampled every 5 m, and at its end', () => {
    expect(distancesM(17)).toEqual([0, 5, 10, 15, 17]);
    expect(distancesM(15)).toEqual([0, 5, 10, 15]);
    expect(distancesM(0.5)).toEqual([0, 0.5]);
  });

  test.each([1000, 4321, 5_000_000])('a line of %i m is sampled in 200 equal steps', (lengthM) => {
    expect(distancesM(lengthM)).toEqual(
      Array.from({ length: 201 }, (_, step) => expect.closeTo((step * lengthM) / 200, 3)),
    );
  });

  test('a line with no length has no samples', () => {
    for (const line of [[], [START], [START, START]]) expect(along(line)).toEqual([]);
  });

  test('samples follow corners and repeated points', () => {
    const corner = go(START, 90, 12);
    const stations = along([START, START, corner, corner, go(corner, 0, 9)]);
    expect(apartM(stations[2], go(START, 90, 10))).toBeLessThan(1e-4);
    expect(apartM(stations[3], go(corner, 0, 3))).toBeLessThan(1e-4);
  });

  test('on any line, the samples run from end to end, no further apart than their step', () => {
    const leg = fc.tuple(fc.integer({ min: 0, max: 359 }), fc.integer({ min: 1, max: 30_000 }));
    const start = fc.constantFrom(START, { lat: -17, lon: 179.99 }, { lat: 78, lon: 15 });
    fc.assert(
      fc.property(start, fc.array(leg, { minLength: 1, maxLength: 6 }), (first, legs) => {
        const line = legs.reduce((places, next) => [...places, go(places.at(-1), ...next)], [first]);
        const stations = along(line);
        expect(stations.length).toBeLessThanOrEqual(201);
        expect(apartM(stations[0], first) + apartM(stations.at(-1), line.at(-1))).toBeLessThan(1e-4);
        const follows = (to, from) => to.distM > from.distM && apartM(from, to) < to.distM - from.distM + 1e-4;
        expect(stations.slice(1).every((to, index) => follows(to, stations[index]))).toBe(true);
      }),
      { seed: 5, numRuns: 50 },
    );
  });
});

describe('figures', () => {
  test('the steepest slope may be downhill', () => {
    expect(summarise(samplesOf([100, 102, 103, 98, 99]))).toEqual({
      minM: 98,
      maxM: 103,
      ascentM: 4,
      descentM: 5,
      maxSlopePct: 50,
    });
  });

  test('nothing is summed across a gap', () => {
    expect(summarise(samplesOf([null, -1, 0, null, 500, 498]))).toEqual({
      minM: -1,
      maxM: 500,
      ascentM: 1,
      descentM: 2,
      maxSlopePct: 20,
    });
  });

  test('lone samples have no slope, and no samples have no figures', () => {
    expect(summarise(samplesOf([5, null, 9]))).toMatchObject({ minM: 5, maxM: 9, maxSlopePct: null });
    expect(summarise(samplesOf([null, null]))).toBeNull();
  });

  test('without gaps, ascent less descent is the change from start to end', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: -400, max: 8000 }), { minLength: 2 }), (heightsM) => {
        const { ascentM, descentM } = summarise(samplesOf(heightsM));
        expect(ascentM - descentM).toBe(heightsM.at(-1) - heightsM[0]);
      }),
      { seed: 5 },
    );
  });
});

/** Reads `heightAt(place, index)` as terrain. */
const profileOver = (heightAt, kind, ...outlines) =>
  readProfile({ kind, parts: outlines.map((outline) => ({ outline, cutouts: [] })) }, async (places) => {
    const heightsM = places.map((place, index) => heightAt(place, index) ?? null);
    return { heightsM, gapCause: heightsM.includes(null) ? 'notCovered' : null };
  });

describe('lowest and highest ground', () => {
  const cone = (top, radiusM) => (place) => Math.max(0, 42 * (1 - apartM(top, place) / radiusM));
  const square = (centre, reachM) => [45, 135, 225, 315].map((bearing) => go(centre, bearing, reachM));

  test('a peak between two samples of a line is its maximum and is charted, and the samples stay', async () => {
    const top = go(START, 70, 10_050);
    const { summary, samples, extremes } = await profileOver(cone(top, 40), 'distance', [START, go(START, 70, 20_000)]);
    expect(samples.map(({ elevM }) => elevM)).toEqual([...Array(101).fill(0), summary.maxM, ...Array(100).fill(0)]);
    expect(summary.ascentM).toBe(0);
    expect(summary.maxM).toBeGreaterThan(39.5);
    expect(apartM(extremes.highest, top)).toBeLessThan(3);
  });

  test.each([START, { lat: -17, lon: 180 }])(
    'a hill within an area at %j is found, and one beside it is not',
    async (centre) => {
      const top = go(centre, 100, 111);
      const [hill, beside] = [cone(top, 100), cone(go(centre, 0, 700), 150)];
      const { summary, inside } = await profileOver(
        (place) => hill(place) + 2 * beside(place),
        'area',

        square(centre, 700),
      );
      expect([summary.maxM, inside.lowest.elevM, inside.covered]).toEqual([0, 0, 1]);
      expect(inside.highest.elevM).toBeGreaterThan(41.4);
      expect(apartM(inside.highest, top)).toBeLessThan(2);
    },
  );

  test('the share that terrain covers is known, also where the boundary has no gap', async () => {
    const { inside, gapCause } = await profileOver(
      (place) => (apartM(START, place) < 100 ? null : 5),
      'area',

      square(START, 200),
    );
    expect([inside.covered, gapCause]).toEqual([expect.closeTo(1 - (Math.PI * 100 ** 2) / 80_000, 1), 'notCovered']);
  });
});

describe("the points' own heights", () => {
  const walk = (from, ...heightsM) => heightsM.map((elevM, index) => ({ ...go(from, 0, 10 * index), elevM }));
  async function profileWith(terrainM, ...outlines) {
    const profile = await profileOver((_, index) => terrainM[index], 'distance', ...outlines);
    return { ...profile, heightsM: profile.samples.map(({ elevM }) => elevM && Math.round(elevM)) };
  }
  const line = walk(START, 100, 104, 102);

  test('stand in for terrain', async () =>
    expect(await profileWith([], line)).toMatchObject({ fromPoints: true, heightsM: [100, 102, 104, 103, 102] }));

  test('are joined past points that have none, and do not reach beyond the first and the last', async () => {
    const { heightsM, summary } = await profileWith([], walk(START, null, 100, null, 108, null, 104, null));
    expect(heightsM.slice(3, 10)).toEqual([102, 104, 106, 108, 107, 106, 105]);
    expect([...heightsM.slice(0, 2), ...heightsM.slice(-2)]).toEqual([null, null, null, null]);
    expect(summary).toMatchObject({ minM: 100, maxM: 108 });
  });

  test('are never mixed with terrain', async () => {
    expect(await profileWith([90], line)).toMatchObject({
      fromPoints: false,
      heightsM: [90, null, null, null, null],
    });
    expect(await profileWith([], walk(START, null, null))).toMatchObject({ fromPoints: false, summary: null });
  });

  test('are not summed across a pause, or from one part to the next', async () => {
    const paused = walk(START, 100, 100, 300, 300);
    paused[2].afterGap = true;
    const { summary, samples } = await profileWith([], paused, walk(go(START, 90, 900), 700, 700));
    expect(summary).toMatchObject({ minM: 100, maxM: 700, ascentM: 0 });
    expect(samples.at(-1).distM).toBeCloseTo(40);
  });
});

describe('chart', () => {
  const chartOf = (samples, units) =>
    layOutChart(samples, summarise(samples), units, { left: 50, right: 250, top: 0, bottom: 100 });
  const labels = (ticks) => ticks.map(({ label }) => label);

  test('draws one curve for each stretch, and finds the sample under a finger', () => {
    const chart = chartOf(samplesOf([100, 140, null, 120, 110]), 'metric');
    expect(chart.curves.map((curve) => curve.map(({ x, y }) => [x, y]))).toEqual([
      [
        [50, 100],
        [100, 0],
      ],
      [
        [200, 50],
        [250, 75],
      ],
    ]);
    expect([-20, 74, 76, 150, 900].map(chart.sampleAt)).toEqual([0, 0, 1, 2, 4]);
  });

  test('labels its axes in round numbers of the chosen units', () => {
    const samples = [
      { distM: 0, elevM: 305 },
      { distM: 1900, elevM: 360 },
    ];
    expect(labels(chartOf(samples, 'metric').distanceTicks)).toEqual(['0.0 km', '0.5 km', '1.0 km', '1.5 km']);
    expect(labels(chartOf(samples, 'metric').heightTicks)).toEqual(['300 m', '320 m', '340 m', '360 m']);
    expect(labels(chartOf(samples, 'imperial').distanceTicks)).toEqual(['0.0 mi', '0.5 mi', '1.0 mi']);
    expect(labels(chartOf(samples, 'imperial').heightTicks)).toEqual([
      '1,000 ft',
      '1,050 ft',
      '1,100 ft',
      '1,150 ft',
      '1,200 ft',
    ]);
  });

  test('the height axis holds any range, level ground too, in a few ticks', () => {
    const height = fc.integer({ min: -400_000, max: 8_000_000 }).map((mm) => mm / 1000);
    fc.assert(
      fc.property(height, fc.nat(5_000_000), (lowest, riseMm) => {
        const { min, max, ticks } = heightAxis(lowest, lowest + riseMm / 1000, 8);
        expect([min <= lowest, max >= lowest + riseMm / 1000, max - min >= 8]).toEqual([true, true, true]);
        expect(ticks.length).toBeLessThanOrEqual(6);
      }),
      { seed: 5 },
    );
  });
});
