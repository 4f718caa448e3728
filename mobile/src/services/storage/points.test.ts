import fc from 'fast-check';
import { watchStatements } from '@test/sqlite';
import { read, write } from './database';
import { readPoints, writePoints } from './points';

const degrees = (limit) => fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((n) => n / 1e6 / 1.000000007 + 0);
const point = fc.record({
  lat: degrees(90),
  lon: degrees(180),
  elevM: fc.option(fc.integer({ min: -4000, max: 80000 }).map((n) => n / 10)),
  accuracyM: fc.option(fc.integer({ min: 1, max: 20 })),
  t: fc.option(fc.constant('2027-01-06T10:00:00.000Z')),
  afterGap: fc.boolean(),
});

test('points come back to the last bit, and a write replaces the tail', () =>
  fc.assert(
    fc.asyncProperty(fc.array(point), fc.array(point), fc.nat(), async (first, tail, cut) => {
      const seq = cut % (first.length + 1);
      await write([], (sql) => writePoints(sql, 'a', 0, first));
      await write([], (sql) => writePoints(sql, 'a', seq, tail));
      expect(await read((sql) => readPoints(sql, 'a'))).toEqual([...first.slice(0, seq), ...tail]);
    }),
    { seed: 1 },
  ));

test('a write that fails midway leaves the stored points alone', async () => {
  const stored = fc.sample(point, { seed: 2, numRuns: 3 });
  await write([], (sql) => writePoints(sql, 'b', 0, stored));
  watchStatements((sql) => {
    if (sql.includes('INSERT')) throw new Error('disk full');
  });
  await expect(write([], (sql) => writePoints(sql, 'b', 0, []))).rejects.toThrow('disk full');
  watchStatements(undefined);
  expect(await read((sql) => readPoints(sql, 'b'))).toEqual(stored);
});
