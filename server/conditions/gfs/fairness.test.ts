import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FARM, HOUR_MS, MANY_REGIONS, setUp, until } from '../test/setup';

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
