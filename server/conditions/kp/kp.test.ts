import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { HOUR_MS, NOW_MS, setUp, until, watchTimers } from '../test/setup';
import { parseDailyIndices, parsePlanetaryIndex } from './swpc';

const CASES = join(import.meta.dirname, '../../../../shared/cases/noaa');
const PRIMARY = { time: '2030-03-14T09:00:00.000Z', value: 2.67, source: 'primary' };
const FALLBACK = { time: '2030-03-14T09:00:00.000Z', value: 2.33, source: 'fallback' };

process.env.TZ = 'America/Sao_Paulo';

test('gives a day of Kp from the primary, in UTC, and asks once a minute at most', async (t) => {
  const { conditions, asked } = await setUp(t);
  const [{ kp }] = await Promise.all([conditions(), conditions()]);
  await conditions();
  assert.equal(kp.length, 8);
  assert.deepEqual(kp.at(-1), PRIMARY);
  assert.deepEqual([asked('primary').length, asked('fallback').length], [1, 0]);
});

for (const fault of [500, 302, 'html', 'short', 'dropped']) {
  test(`takes the fallback when the primary answers with: ${fault}`, async (t) => {
    const { noaa, conditions, asked } = await setUp(t);
    noaa.faults.primary = fault;
    const { kp, weather } = await conditions();
    assert.deepEqual(kp.at(-1), FALLBACK);
    assert.equal(weather[0].windMs, 3);
    assert.deepEqual(asked('unknown'), []);
  });
}

test('takes the fallback when the primary has not answered in 10 s', async (t) => {
  const expire = watchTimers(t);
  const { noaa, conditions, asked } = await setUp(t);
  noaa.faults.primary = 'hang';
  const reply = conditions();
  // The weather's downloads have the same timeout, so they are let through first.
  await until(() => asked('gfs').length === 50);
  assert.equal(asked('fallback').length, 0);
  await expire(10_000);
  const { kp, weather } = await reply;
  assert.deepEqual([kp.at(-1), weather[0].windMs], [FALLBACK, 3]);
});

for (const [hoursAgo, source] of [
  [5, 'primary'],
  [6, 'primary'],
  [6.01, 'fallback'],
  [7, 'fallback'],
]) {
  test(`a primary value stamped ${hoursAgo} h ago leads to the ${source}`, async (t) => {
    const { noaa, conditions } = await setUp(t);
    noaa.newestKpMs.primary = NOW_MS - hoursAgo * HOUR_MS;
    assert.equal((await conditions()).kp.at(-1).source, source);
  });
}

test('an equally old fallback does not replace the primary while NOAA has yet to publish', async (t) => {
  const { noaa, conditions } = await setUp(t);
  noaa.newestKpMs.primary = noaa.newestKpMs.fallback = Date.parse('2030-03-14T06:00:00Z');
  const { kp, kpCachedAt } = await conditions();
  assert.deepEqual([kp.at(-1).source, kpCachedAt], ['primary', undefined]);
});

test('says when Kp was last fetched for as long as both sources are down', async (t) => {
  const { noaa, conditions, advance } = await setUp(t);
  await conditions();
  noaa.faults = { primary: 500, fallback: 500 };
  advance(HOUR_MS);
  assert.equal(Date.parse((await conditions()).kpCachedAt), NOW_MS);
  noaa.faults = { primary: 500 };
  advance(60_000);
  assert.equal((await conditions()).kpCachedAt, undefined);
});

test('keeps the last good series while both fail or are older, and returns to the primary', async (t) => {
  const { noaa, conditions, advance } = await setUp(t);
  await conditions();
  noaa.faults.primary = 500;
  noaa.newestKpMs.fallback = NOW_MS - 24 * HOUR_MS;
  advance(9 * HOUR_MS);
  assert.deepEqual((await conditions()).kp.at(-1), PRIMARY);

  noaa.faults = {};
  advance(60_000);
  assert.deepEqual((await conditions()).kp.at(-1), { ...PRIMARY, time: '2030-03-14T18:00:00.000Z' });
});

test('gives no Kp, and the weather all the same, when neither source has ever answered', async (t) => {
  const { noaa, conditions } = await setUp(t);
  noaa.faults = { primary: 500, fallback: 'html' };
  const { kp, weather } = await conditions();
  assert.deepEqual([kp, weather[0].tempC], [[], 21]);
});

test('gives the weather without waiting for both sources to time out', async (t) => {
  const expire = watchTimers(t);
  const { noaa, conditions } = await setUp(t);
  noaa.faults = { primary: 'hang', fallback: 'hang' };
  await Promise.all([conditions(), expire(12_000)]);
  const { kp, weather, filling } = await conditions();
  assert.deepEqual([kp, weather[0].tempC, filling], [[], 21, true]);
});

test('does not wait out a stalled primary while the values held are current', async (t) => {
  const expire = watchTimers(t);
  const { noaa, conditions, advance, asked } = await setUp(t);
  await conditions();
  noaa.faults.primary = 'hang';
  advance(60_000);
  const [{ kp, kpCachedAt, filling }] = await Promise.all([conditions(), expire(2000)]);
  assert.deepEqual([kp.at(-1), kpCachedAt, filling, asked('fallback').length], [PRIMARY, undefined, true, 0]);
});

test('a fallback that is one interval behind does not turn a current value into the cache', async (t) => {
  const { noaa, conditions, advance } = await setUp(t);
  await conditions();
  noaa.faults.primary = 500;
  noaa.newestKpMs.fallback = Date.parse(PRIMARY.time) - 3 * HOUR_MS;
  advance(60_000);
  const { kp, kpCachedAt } = await conditions();
  assert.deepEqual([kp.at(-1), kpCachedAt], [PRIMARY, undefined]);
});

test('leaves out values dated in the future', async (t) => {
  const { noaa, conditions } = await setUp(t);
  noaa.newestKpMs.primary = Date.parse('2030-03-14T18:00:00Z');
  assert.equal((await conditions()).kp.at(-1).time, '2030-03-14T12:00:00.000Z');
});

test('refuses other shapes, impossible values and half a row', () => {
  assert.throws(() => parsePlanetaryIndex('[["time_tag","Kp"],["2030-03-14 09:00:00.000","2.00"]]'));
  assert.throws(() => parsePlanetaryIndex('[{"time_tag":"2030-03-14T09:00:00","Kp":99}]'));
  assert.throws(() => parseDailyIndices('2030 03 14     6  1 2 2 1 3 2 1 1    9  2 0 2 4 1 1 3 0     8   1.33  2.6'));
});

test('reads recorded NOAA files', { skip: !existsSync(CASES) }, () => {
  const read = (name) => readFileSync(join(CASES, name), 'utf8');
  const newest = (series) => Object.values(series.at(-1));
  assert.deepEqual(newest(parsePlanetaryIndex(read('k-index_2026-10-15T1757Z.json'))), [
    '2026-10-15T12:00:00.000Z',
    2.67,
  ]);
  assert.deepEqual(newest(parseDailyIndices(read('daily-geomagnetic-indices_2023-11-01.txt'))), [
    '2023-11-01T12:00:00.000Z',
    2.33,
  ]);
  assert.throws(() => parsePlanetaryIndex(read('k-index_old-format_2026-02.json')));
});
