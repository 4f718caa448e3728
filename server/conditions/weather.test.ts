import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { lonNear } from '@field-mapping/contract/mercator';
import { regionAround } from './gfs/region';
import { FARM, NOW_HOUR, setUp } from './test/setup';

test('gives 48 hours from the current one, from the right fields, between grid points', async (t) => {
  const { noaa, filled } = await setUp(t);
  noaa.weather = ({ lat, lon, hour }) => ({
    tempC: 40 + lat + (hour - NOW_HOUR) / 10,
    gustMs: lon + 60,
    eastwardMs: -3,
    northwardMs: -4,
  });
  const { weather, sample } = await filled();
  const first = { tempC: 24.2, windMs: 5, gustMs: 12.09, windDeg: 37, precipPct: 0, cloudPct: 20 };
  assert.equal(weather.length, 48);
  assert.deepEqual(weather[0], { time: '2030-03-14T12:00:00.000Z', ...first });
  assert.deepEqual(weather[47], { time: '2030-03-16T11:00:00.000Z', ...first, tempC: 28.9 });
  assert.equal(sample, false);
});

test('the chance of rain is the wet share of 5 × 5 cells over three hours', async (t) => {
  const { noaa, filled } = await setUp(t);
  noaa.stepDeg = 0.25;
  // Two of the five columns are wet, for one hour. The rest have drizzle that does not count.
  noaa.weather = ({ lon, hour }) => ({ rainMmH: hour === NOW_HOUR + 1 && lon >= -47.75 ? 0.101 : 0.099 });
  const { weather } = await filled(FARM, 8);
  assert.deepEqual(
    weather.slice(0, 4).map((hour) => hour.precipPct),
    [13, 13, 13, 0],
  );
});

test('a field that NOAA leaves out is null, never 0', async (t) => {
  const { noaa, conditions } = await setUp(t);
  noaa.without = ['gustMs', 'rainMmH', 'northwardMs'];
  const [{ gustMs, precipPct, windMs, windDeg, tempC }] = (await conditions()).weather;
  assert.deepEqual([gustMs, precipPct, windMs, windDeg, tempC], [null, null, null, null, 21]);
});

for (const [lat, lon] of [
  [51, -0.1],
  [51, 0.1],
  [-17, 179.9],
  [-17, -179.9],
  [0, 180],
  [-17, -174],
  [90, 20],
  [-90, 0],
]) {
  test(`is right at ${lat}, ${lon}`, async (t) => {
    const { noaa, conditions } = await setUp(t);
    noaa.weather = (point) => ({ gustMs: 20 + lonNear(point.lon, lon) - lon });
    const [{ gustMs, precipPct }] = (await conditions({ lat, lon })).weather;
    assert.deepEqual([gustMs, precipPct], [20, 0]);
  });
}

test('a region is in whole tens of degrees and reaches well past its place', () => {
  const degrees = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
  fc.assert(
    fc.property(degrees(85), degrees(180), (lat, lon) => {
      const { north, south, east, west } = regionAround({ lat, lon });
      const within = lonNear(lon, west + 10);
      assert.ok([north, south, east, west].every((edge) => edge % 10 === 0));
      assert.ok(Math.min(north - lat, lat - south, east - within, within - west) > 4.99);
    }),
    { seed: 7 },
  );
});

test('refuses a place that is missing or impossible, and downloads nothing', async (t) => {
  const { get, noaa } = await setUp(t);
  for (const query of [
    {},
    { lat: '', lon: '' },
    { lat: 91, lon: 0 },
    { lat: 0, lon: 'east' },
    { lat: '1,5', lon: 2 },
  ]) {
    assert.equal((await get('/conditions', query)).statusCode, 400);
  }
  assert.deepEqual(noaa.requests, []);
});

test('the stand-ins answer in full, say so, and touch neither NOAA nor the disk', async (t) => {
  const { get, noaa, conditions, dataDir } = await setUp(t, { standIns: true });
  const { weather, kp, s4, sample, filling } = await conditions();
  assert.deepEqual([weather.length, kp.length, s4, sample, filling], [48, 8, 0.12, true, false]);
  assert.equal((await get('/weather/frames', { ...FARM, hour: 47 })).json().sample, true);
  assert.deepEqual([noaa.requests, readdirSync(dataDir)], [[], []]);
});
