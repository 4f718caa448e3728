import fc from 'fast-check';
import { anyParts, anyPoint } from '@test/arbitraryShapes';
import { read, write } from './database';
import { copyPoints, readParts, readShapes, storeHeights, writeShapes } from './shapes';

const partsOf = (id) => read((sql) => readParts(sql, id));
const [a, b, c, d] = fc.sample(anyPoint, { seed: 2, numRuns: 4 });

test('shapes come back to the last bit, in the order asked for, and a copy outlives its source', () =>
  fc.assert(
    fc.asyncProperty(anyParts, anyParts, async (first, second) => {
      const shapes = [
        { id: 'z', parts: first },
        { id: 'a', parts: second },
      ];
      await write([], (sql) => writeShapes(sql, shapes));
      expect(await read((sql) => readShapes(sql, ['z', 'a']))).toEqual(shapes);
      await write([], async (sql) => {
        await sql.exec(`DELETE FROM points WHERE shape_id = 'copy'`);
        await copyPoints(sql, [['z', 'copy']]);
        await sql.exec(`DELETE FROM points WHERE shape_id IN ('z', 'a')`);
      });
      expect([await partsOf('z'), await partsOf('copy')]).toEqual([[], first]);
    }),
    { seed: 1 },
  ));

test('a height goes to its own point, and brings back no purged shape', async () => {
  await write([], (sql) => writeShapes(sql, [{ id: 'h', parts: [{ outline: [a, b], cutouts: [[c, d]] }] }]));
  const heights = [{ part: 0, ring: 1, seq: 1, elevM: 612.5 }];
  await Promise.all([storeHeights('h', heights), storeHeights('purged', heights)]);
  expect(await partsOf('h')).toEqual([{ outline: [a, b], cutouts: [[c, { ...d, elevM: 612.5 }]] }]);
  expect(await partsOf('purged')).toEqual([]);
});
