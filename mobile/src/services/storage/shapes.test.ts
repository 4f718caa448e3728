import fc from 'fast-check';
import { anyParts, anyPoint } from '@test/arbitraryShapes';
import { read, write } from './database';
import { storeHeights } from './heights';
import { trimRing, writePoints } from './points';
import { copyPoints, freePoints, readParts, readShapes, writeShapes } from './shapes';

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
        await freePoints(sql, ['copy']);
        await copyPoints(sql, [['z', 'copy']]);
        await freePoints(sql, ['z']);
      });
      expect([await partsOf('z'), await partsOf('copy')]).toEqual([[], first]);
    }),
    { seed: 1 },
  ));

test('a run changes only its own positions, and an emptied ring keeps the places of those after it', async () => {
  await write([], async (sql) => {
    await writeShapes(sql, [{ id: 's', parts: [{ outline: [a, b, c], cutouts: [[a], [b, c]] }] }]);
    await writePoints(sql, [
      { shapeId: 's', part: 0, ring: 0, firstSeq: 1, points: [d] },
      { shapeId: 's', part: 0, ring: 2, firstSeq: 2, points: [d] },
    ]);
    await trimRing(sql, 's', { part: 0, ring: 1 }, 0);
  });
  expect(await partsOf('s')).toEqual([{ outline: [a, d, c], cutouts: [[], [b, c, d]] }]);
});

test('a height goes to its own point, and brings back no purged shape', async () => {
  await write([], (sql) => writeShapes(sql, [{ id: 'h', parts: [{ outline: [a, b], cutouts: [[c, d]] }] }]));
  const heights = [{ part: 0, ring: 1, seq: 1, elevM: 612.5 }];
  await Promise.all([storeHeights('h', heights), storeHeights('purged', heights)]);
  expect(await partsOf('h')).toEqual([{ outline: [a, b], cutouts: [[c, { ...d, elevM: 612.5 }]] }]);
  expect(await partsOf('purged')).toEqual([]);
});
