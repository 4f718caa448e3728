import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { encodeGrib } from '../test/encodeGrib';
import { scratchFolder } from '../../test/backend';
import { HOUR_MS, NOW_HOUR, NOW_MS, until } from '../test/setup';
import { Limiter } from './limiter';
import { usableCycles } from './nomads';
import { HourStore } from './store';

test('no minute holds 60 downloads', () => {
  const claims = fc.record({ userId: fc.constantFrom('ana', 'ben', 'eva'), urgent: fc.boolean() });
  const asks = fc.array(fc.tuple(claims, fc.nat(1200)), { minLength: 200, maxLength: 300 });
  fc.assert(
    fc.property(asks, (each) => {
      const limiter = new Limiter();
      const startsMs = [];
      let nowMs = 0;
      for (const [claim, gapMs] of each) {
        nowMs += gapMs;
        nowMs += limiter.waitMs(claim, nowMs);
        limiter.start(claim, nowMs);
        limiter.end(claim);
        startsMs.push(nowMs);
      }
      assert.ok(startsMs.slice(59).every((startMs, index) => startMs - startsMs[index] > 60_000));
    }),
    { seed: 7 },
  );
});

test('a cycle is tried from 3 h 35 min after its start', () => {
  const newest = (time) => new Date(usableCycles(Date.parse(time))[0] * HOUR_MS).toISOString();
  assert.equal(newest('2030-01-01T03:34Z'), '2029-12-31T18:00:00.000Z');
  assert.equal(newest('2030-01-01T03:35Z'), '2030-01-01T00:00:00.000Z');
});

test('the store drops the least used hours to stay within its disk and memory', async (t) => {
  t.mock.timers.enable({ apis: ['Date'], now: NOW_MS });
  const folder = scratchFolder(t);
  const file = encodeGrib({
    box: { north: 5, south: 0, east: 5, west: 0 },
    runAtMs: (NOW_HOUR - 6) * HOUR_MS,
    forecastHour: 6,
    field: { parameter: [2, 22], surface: 1 },
    valueAt: () => 4,
  });
  const store = new HourStore(folder, assert.fail, { diskBytes: 10 * (file.length + 4096), memoryBytes: 4000 });
  await store.write('first', NOW_HOUR, NOW_HOUR - 6, file);
  const decoded = await store.read('first', NOW_HOUR);
  for (let region = 0; region < 9; region++) await store.write(`${region}`, NOW_HOUR, NOW_HOUR - 6, file);
  const again = await store.read('first', NOW_HOUR);
  assert.notEqual(again, decoded);
  assert.deepEqual(again, decoded);

  await store.write('last', NOW_HOUR, NOW_HOUR - 6, file);
  assert.equal(await store.read('0', NOW_HOUR), undefined);
  await until(() => readdirSync(folder).length === 10);
});
