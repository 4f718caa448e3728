import assert from 'node:assert/strict';
import { symlinkSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { ismrRow, writeStation } from '../test/ismr';
import { scratchFolder } from '../../test/backend';
import { FARM, setUp } from '../test/setup';
import { parseIsmr } from './ismr';

const northOfFarm = (km) => ({ lat: FARM.lat + km / 111.195, lon: FARM.lon });

async function withStations(t) {
  const ismrDir = scratchFolder(t);
  const { conditions, logged } = await setUp(t, { ismrDir });
  const add = (name, place, ...rows) => writeStation(ismrDir, name, place, `${rows.map(ismrRow).join('\r\n')}\r\n`);
  return { conditions, add, ismrDir, logged };
}

test('corrects the total, and dates it in UTC', () => {
  const row = `2000,18,5,0,10,30,40,0.5,0.3,${'nan,'.repeat(15)}240`;
  assert.deepEqual(parseIsmr(row), [{ timeMs: Date.parse('2018-05-06T00:00:00Z'), value: 0.4 }]);
  assert.equal(parseIsmr(ismrRow({ total: 0.1, correction: 0.2 }))[0].value, 0);
});

test('passes over low satellites, fresh locks, blanks and half a line', () => {
  const rows = [{ elevation: 29 }, { lockS: 239 }, { total: 'nan' }, { total: '' }, { lockS: 'nan' }];
  const lines = ['WN,TOW,SVID', '', ...rows.map((row) => ismrRow({ total: 0.9, ...row }))];
  assert.deepEqual(parseIsmr([...lines, ismrRow({ total: 0.9 }).slice(0, 70)].join('\n')), []);
});

test('gives the highest of the last 15 minutes at the nearest station that is reporting', async (t) => {
  const { conditions, add } = await withStations(t);
  add('Broken', '{lat:', { total: 1 });
  add('Far', northOfFarm(300), { total: 0.9 });
  add('Silent', northOfFarm(10), { total: 0.8, minutesAgo: 121 });
  const rows = [
    { total: 0.7, minutesAgo: 16 },
    { total: 0.45, minutesAgo: 15 },
    { total: 0.2 },
    { total: 1, minutesAgo: -60 },
  ];
  add('Near', `\uFEFF${JSON.stringify(northOfFarm(100))}`, ...rows);
  const { s4, s4Origin } = await conditions();
  assert.deepEqual([s4, s4Origin], [0.45, { station: 'Near', time: '2030-03-14T12:05:00.000Z' }]);
});

for (const [km, expected] of [
  [499, 0.3],
  [501, null],
]) {
  test(`a station ${km} km away gives ${expected}`, async (t) => {
    const { conditions, add } = await withStations(t);
    add('Only', northOfFarm(km), { total: 0.3 });
    assert.equal((await conditions()).s4, expected);
  });
}

test('takes an hourly gzipped file that comes late, and names one that is half written', async (t) => {
  const { conditions, ismrDir, logged } = await withStations(t);
  const rows = Array.from({ length: 60 }, (_, row) =>
    ismrRow({ minutesAgo: 80 + row, total: { 5: 0.5, 30: 0.9 }[row] ?? 0.1 }),
  );
  writeStation(ismrDir, 'Hourly', FARM, rows.join('\n'), { gzipped: true });
  const cut = join(ismrDir, 'Hourly', 'next.ismr.gz');
  writeFileSync(cut, Buffer.from([0x1f, 0x8b, 8]));
  utimesSync(cut, new Date(), new Date());

  const { s4, s4Origin } = await conditions();
  assert.deepEqual([s4, s4Origin], [0.5, { station: 'Hourly', time: '2030-03-14T10:55:00.000Z' }]);
  assert.deepEqual(logged, ['S4 station Hourly: next.ismr.gz is not a whole gzip file of at most 64 MB']);
});

test('a late calm nearby does not hide a live disturbance further off', async (t) => {
  const { conditions, add } = await withStations(t);
  add('Late', FARM, { total: 0.1, minutesAgo: 70 });
  add('Live', northOfFarm(200), { total: 0.8 });
  assert.equal((await conditions()).s4Origin.station, 'Live');
});

test('reads the end of a long file', async (t) => {
  const { conditions, add } = await withStations(t);
  add('Busy', FARM, ...Array(15_000).fill({ total: 0.9, minutesAgo: 200 }), { total: 0.25 });
  assert.equal((await conditions()).s4, 0.25);
});

test('a missing folder costs only S4', async (t) => {
  const { conditions } = await setUp(t, { ismrDir: join(scratchFolder(t), 'absent') });
  const { s4, kp, weather } = await conditions();
  assert.deepEqual([s4, kp.length, weather[0].windMs], [null, 8, 3]);
});

test('takes a position in quotes, with decimal commas too', async (t) => {
  const { conditions, add } = await withStations(t);
  add('Typed', { lat: '-15,83', lon: ' -47.91' }, { total: 0.3 });
  assert.equal((await conditions()).s4, 0.3);
});

test('names what it cannot read, passes over stray files, and still hears the rest of a station', async (t) => {
  const { conditions, add, ismrDir, logged } = await withStations(t);
  add('Blank', { lat: '', lon: '' }, { total: 0.9 });
  add('Sound', FARM, { total: 0.6 });
  symlinkSync('moved away', join(ismrDir, 'Sound', 'gone.ismr'));
  writeFileSync(join(ismrDir, 'Sound', 'tabs.ismr'), `${ismrRow({ total: 0.9 }).replaceAll(',', '\t')}\n`.repeat(200));
  utimesSync(join(ismrDir, 'Sound', 'tabs.ismr'), new Date(), new Date());
  writeFileSync(join(ismrDir, '.DS_Store'), '');

  assert.equal((await conditions()).s4, 0.6);
  assert.deepEqual(logged.sort(), [
    'S4 station Blank: It needs a station.json in UTF-8, such as {"lat": -22.12, "lon": -51.41}',
    'S4 station Sound: stat failed (ENOENT)',
    'S4 station Sound: tabs.ismr has no usable ISMR row',
  ]);
});
