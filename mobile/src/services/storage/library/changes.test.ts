import { randomUUID } from 'node:crypto';
import { addTree, dumpTables, storeRing } from '@test/library';
import { read, write } from '../database';
import { eraseAccountRecords } from './accountRecords';
import { replaceMeasurements } from './changes';
import { readTreeRows } from './lists';
import { saveNotes } from './measurements';
import { deleteNodes, renameNode } from './operations';
import { expireOperation, readUndoOffers, undoOperation } from './undo';

const ANA = 'ana@farm.test';
const offers = () => read((sql) => readUndoOffers(sql, ANA));
const topLevel = async () =>
  (await read((sql) => readTreeRows(sql, ANA, null, 9))).map(({ name, itemCount, areaM2, hidden }) => [
    ...[name, itemCount, areaM2],
    hidden,
  ]);

let ids, before;
const pieceIds = [randomUUID(), randomUUID()];

beforeEach(async () => {
  await eraseAccountRecords(ANA);
  ids = await addTree(ANA, { 'Silva/': { North: { areaM2: 100 }, South: { areaM2: 5 } } });
  before = await dumpTables();
  await write(['library'], async (sql) => {
    const added = [];
    for (const id of pieceIds) {
      const shape = await storeRing(sql, { areaM2: 50 });
      added.push({ id, name: 'Half', notes: '', folderId: ids.Silva, createdAt: new Date().toISOString(), shape });
    }
    await replaceMeasurements(sql, ANA, { summary: 'Split “North”', removedIds: [ids.North], added });
  });
});

test('pieces take the place of a field, and one Undo gives it back, after what was done to them', async () => {
  expect(await topLevel()).toEqual([['Silva', 3, 105, false]]);
  await renameNode(ANA, pieceIds[0], 'West');
  await deleteNodes(ANA, [pieceIds[1]]);
  const [split] = await offers();
  expect(split).toMatchObject({ summary: 'Split “North”', alsoUndoes: { length: 2 } });
  expect(await undoOperation(ANA, split.id)).toEqual([]);
  expect(await dumpTables()).toEqual(before);
});

test('the field is purged when the offer ends', async () => {
  await expireOperation(ANA, (await offers())[0].id);
  expect(await dumpTables()).toMatchObject({ nodes: { length: 4 }, shapes: { length: 3 }, operations: [] });
});

test('a piece with new notes outlives the Undo, outside the total', async () => {
  await saveNotes(ANA, pieceIds[0], 'Limed');
  expect((await undoOperation(ANA, (await offers())[0].id)).at(-1)).toMatch('“Half” went to “Other versions”');
  expect(await topLevel()).toEqual([
    ['Other versions', 1, 50, true],
    ['Silva', 2, 105, false],
  ]);
});
