import assert from 'node:assert/strict';
import { readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { FARM, HOUR_MS, MANY_REGIONS, NOW_HOUR, setUp, until, watchTimers } from '../test/setup';

const CYCLE_06_MS = Date.parse('2030-03-14T06:00:00Z');
const ELSEWHERE = { lat: 40, lon: -100 };
/** The temperature tells which cycle an hour came from. */
const byCycle = ({ runAtMs }) => ({ tempC: new Date(runAtMs).getUTCHours() });
const temperatures = ({ weather }) => weather.map((hour) => hour.tempC);

test('200 first requests at once cause one set of downloads, which name no place', async (t) => {
  const { conditions, filled, asked } = await setUp(t);
  const neighbours = Array.from({ length: 200 }, (_, i) => ({ lat: FARM.lat - i / 100, lon: FARM.lon - i / 100 }));
  const replies = await Promise.all(neighbours.map((place) => conditions(place)));
  assert.ok(replies.every(({ weather }) => weather[0].precipPct === 0));
  await filled();

  const urls = asked('gfs').map(({ url }) => url);
  assert.deepEqual([urls.length, new Set(urls).size, asked('primary').length], [50, 50, 1]);
  assert.ok(
    urls.includes(
      '/cgi-bin/filter_gfs_0p25.pl?dir=%2Fgfs.20300314%2F06%2Fatmos&file=gfs.t06z.pgrb2.0p25.f006' +
        '&var_TMP=on&var_UGRD=on&var_VGRD=on&var_GUST=on&var_PRATE=on&var_TCDC=on' +
        '&lev_2_m_above_ground=on&lev_10_m_above_ground=on&lev_surface=on&lev_entire_atmosphere=on' +
        '&subregion=&leftlon=-60&rightlon=-40&toplat=-10&bottomlat=-30',
    ),
  );
  assert.ok(urls.every((url) => url.endsWith('&leftlon=-60&rightlon=-40&toplat=-10&bottomlat=-30')));
});

test('answers with the first hours while the rest are still on their way', async (t) => {
  const { noaa, conditions } = await setUp(t);
  noaa.faults.gfs = ({ hour }) => hour > NOW_HOUR + 1 && 'hang';
  const { weather, filling } = await conditions();
  assert.deepEqual([weather.map((hour) => hour.precipPct), filling], [[0, null], true]);
});

test("a new region's first hours do not wait for another's filling in, even once that has used its allowance", async (t) => {
  const { filled, conditions, asked } = await setUp(t);
  await filled();
  assert.equal((await conditions(ELSEWHERE)).weather[0].precipPct, 0);
  await sleep(100);
  assert.equal(asked('gfs').length, 53);
});

test("stays under half of NOAA's rate however many regions are asked for", async (t) => {
  const { conditions, asked } = await setUp(t);
  const replies = await Promise.all(MANY_REGIONS.map((place, index) => conditions(place, `user${index}`)));
  await until(() => asked('gfs').length >= 59);
  await sleep(100);
  assert.equal(asked('gfs').length, 59);
  assert.ok(replies.every(({ kp }) => kp.length === 8));
});

test('the previous cycle serves until the new one is published, which then replaces it on disk', async (t) => {
  const { noaa, filled, conditions, asked, advance, dataDir } = await setUp(t);
  noaa.weather = byCycle;
  noaa.faults.gfs = ({ runAtMs }) => runAtMs === CYCLE_06_MS && 404;
  assert.deepEqual(temperatures(await filled(FARM, 30)).slice(0, 5), Array(5).fill(0));
  assert.ok(asked('gfs').filter(({ runAtMs }) => runAtMs === CYCLE_06_MS).length <= 4);

  noaa.faults = {};
  await until(async () => {
    advance(2000);
    return !(await conditions()).filling && temperatures(await conditions()).every((tempC) => tempC === 6);
  });
  await until(() => readdirSync(join(dataDir, 'gfs')).length === 50);
});

test('with NOMADS down for 11 hours, the hours and frames still held say when they were published', async (t) => {
  const { noaa, filled, get, advance } = await setUp(t);
  assert.ok((await filled()).weather.every(({ issuedAt }) => issuedAt === undefined));
  noaa.faults.gfs = 500;
  advance(11 * HOUR_MS);
  const hours = [...(await filled()).weather, (await get('/weather/frames', { ...FARM, hour: 0 })).json()];
  assert.deepEqual([...new Set(hours.map(({ issuedAt }) => issuedAt))], ['2030-03-14T09:35:00.000Z']);
});

for (const fault of [500, 404, 302, 'html', 'short', 'dropped']) {
  test(`gives Kp and no weather, backs off and recovers when NOMADS answers with: ${fault}`, async (t) => {
    const { noaa, filled, conditions, asked, advance, dataDir } = await setUp(t);
    noaa.faults.gfs = fault;
    const { weather, kp } = await filled();
    assert.deepEqual([weather, kp.length, readdirSync(join(dataDir, 'gfs'))], [[], 8, []]);
    assert.ok(asked('gfs').length <= (fault === 302 ? 3 : 15));
    assert.deepEqual(asked('unknown'), []);

    noaa.faults = {};
    advance(61_000);
    assert.equal((await conditions()).weather[0].windMs, 3);
  });
}

test('answers without weather when NOMADS hangs, and stops downloading on closing', async (t) => {
  const expire = watchTimers(t);
  const { noaa, conditions, close, asked } = await setUp(t);
  noaa.faults.gfs = 'hang';
  const waited = until(() => asked('gfs').length === 3).then(() => expire(4000));
  const [{ weather, kp, filling }] = await Promise.all([conditions(), waited]);
  assert.deepEqual([weather, kp.length, filling], [[], 8, true]);
  await close();
  await sleep(100);
  assert.equal(asked('gfs').length, 3);
});

test('refuses a file of another time, and one with impossible values', async (t) => {
  const { noaa, filled, advance } = await setUp(t);
  noaa.lateByHours = 24;
  assert.deepEqual((await filled()).weather, []);

  noaa.lateByHours = 0;
  noaa.weather = () => ({ gustMs: 900 });
  advance(61_000);
  assert.deepEqual((await filled()).weather, []);
});

test('one bad file is taken from the previous cycle', async (t) => {
  const { noaa, filled } = await setUp(t);
  noaa.weather = byCycle;
  noaa.faults.gfs = ({ hour, runAtMs }) => hour === NOW_HOUR + 2 && runAtMs === CYCLE_06_MS && 'short';
  assert.deepEqual(temperatures(await filled(FARM, 47)).slice(0, 4), [6, 6, 0, 6]);
});

test('an hour that no cycle has costs only that hour, and its frame is not said to be coming', async (t) => {
  const { noaa, filled, get } = await setUp(t);
  noaa.faults.gfs = ({ hour }) => hour === NOW_HOUR + 2 && 404;
  assert.ok((await filled(FARM, 40)).weather.length >= 40);
  assert.equal((await get('/weather/frames', { ...FARM, hour: 2 })).statusCode, 503);
});

test('serves from disk after a restart, and downloads a damaged file again', async (t) => {
  const { filled, restart, conditions, asked, dataDir } = await setUp(t);
  const before = await filled();
  await restart();
  assert.deepEqual(await conditions(), before);
  assert.equal(asked('gfs').length, 50);

  writeFileSync(join(dataDir, 'gfs', readdirSync(join(dataDir, 'gfs'))[5]), 'GRIB');
  await restart();
  assert.deepEqual(await filled(), before);
  assert.equal(asked('gfs').length, 51);
});

test('rides out an outage on the cache, but neither serves nor keeps a day-old cycle', async (t) => {
  const { noaa, filled, restart, advance, dataDir } = await setUp(t);
  await filled();
  noaa.faults.gfs = 500;
  advance(10 * HOUR_MS);
  assert.equal((await filled()).weather.length, 39);

  advance(8 * HOUR_MS);
  assert.deepEqual((await filled()).weather, []);
  await restart();
  await until(() => readdirSync(join(dataDir, 'gfs')).length === 0);
});

test('the cache may be deleted while the backend runs', async (t) => {
  const { filled, dataDir, logged } = await setUp(t);
  rmSync(join(dataDir, 'gfs'), { recursive: true });
  await filled();
  assert.deepEqual([readdirSync(join(dataDir, 'gfs')).length, logged], [50, []]);
});

test('the log tells why a download or the cache failed, and not for which region', async (t) => {
  const { noaa, filled, dataDir, logged } = await setUp(t);
  rmSync(join(dataDir, 'gfs'), { recursive: true });
  writeFileSync(join(dataDir, 'gfs'), '');
  noaa.faults.gfs = ({ hour, runAtMs }) => hour === NOW_HOUR && runAtMs === CYCLE_06_MS && 'dropped';
  await filled(FARM, 47);
  assert.deepEqual([...new Set(logged)].sort(), [
    'GFS cache: mkdir failed (EEXIST)',
    'GFS: its server gave no whole reply (UND_ERR_SOCKET)',
  ]);
});

test('an account that asks about 252 regions leaves another its whole forecast within the same minute', async (t) => {
  const { conditions, filled, advance } = await setUp(t);
  const replies = await Promise.all(MANY_REGIONS.map((place) => conditions(place, 'greedy')));
  assert.equal((await filled()).weather.length, 48);

  assert.equal(replies.filter(({ tooManyRegions }) => !tooManyRegions).length, 12);
  assert.ok(replies.every(({ kp }) => kp.length === 8));
  const cached = await conditions(FARM, 'greedy');
  assert.deepEqual([cached.weather.length, cached.tooManyRegions], [48, undefined]);
  advance(HOUR_MS);
  assert.equal((await conditions(MANY_REGIONS.at(-1), 'greedy')).weather[0].windMs, 3);
});

test('the account that has had least goes first', async (t) => {
  const { conditions, advance } = await setUp(t);
  await until(async () => !(await conditions(MANY_REGIONS[0], 'busy')).filling);
  await conditions(MANY_REGIONS[1], 'busy');
  await conditions(MANY_REGIONS[2], 'busy');
  assert.equal((await conditions()).weather.length, 2);

  advance(61_000);
  await until(async () => (await conditions()).weather.length === 48);
  assert.equal((await conditions(MANY_REGIONS[2], 'busy')).weather.length, 2);
});
