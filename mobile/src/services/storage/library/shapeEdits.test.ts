import { addTree, dumpTables, editMeasurement } from '@test/library';
import { read } from '../database';
import { eraseAccountRecords } from './accountRecords';
import { readTreeRows } from './lists';
import { readMeasurement } from './measurements';
import { readOutlinesInView } from './outlines';
import { deleteNodes } from './operations';
import { expireOperation, readUndoOffers, undoOperation } from './undo';

const ANA = 'ana@farm.test';
const WORLD = { north: 90, south: -90, west: -180, east: 180 };
const LINE = { lengthM: 700, lat: 10, pointCount: 7, method: 'gpsEdited' };

let ids;
beforeEach(async () => {
  await eraseAccountRecords(ANA);
  ids = await addTree(ANA, {
    'Silva/': { Plot: { areaM2: 10_000, notes: 'Wet', createdAt: '2026-03-01T10:00:00.000Z' } },
  });
});

const plot = () => read((sql) => readMeasurement(sql, ANA, ids.Plot));
const offers = async () => (await read((sql) => readUndoOffers(sql, ANA))).map(({ id }) => id);
const stored = async () => Object.values(await dumpTables(['shapes', 'points'])).map((rows) => rows.length);

test('an edit changes the kind, figures, totals and map, and keeps the name, notes, folder and date', async () => {
  const { name, notes, folderId, createdAt } = await plot();
  await editMeasurement(ANA, ids.Plot, LINE);
  expect(await plot()).toMatchObject({ name, notes, folderId, createdAt, kind: 'distance', method: 'gpsEdited' });
  expect(await read((sql) => readTreeRows(sql, ANA, null, 1))).toMatchObject([{ areaM2: 0, lengthM: 700 }]);
  const onMap = await readOutlinesInView(ANA, WORLD);
  expect(onMap.map(({ bounds }) => Math.round(bounds.north))).toEqual([10]);
});

test('Undo puts every row back, the later edit first', async () => {
  const before = await dumpTables();
  await editMeasurement(ANA, ids.Plot, LINE);
  await editMeasurement(ANA, ids.Plot, { areaM2: 5 });
  await undoOperation(ANA, (await offers())[0]);
  expect(await dumpTables()).toEqual(before);
});

test('the old shape is freed when the offer ends', async () => {
  await editMeasurement(ANA, ids.Plot, LINE);
  expect(await stored()).toEqual([2, 4 + 7]);
  await expireOperation(ANA, (await offers())[0]);
  expect(await stored()).toEqual([1, 7]);
});

test('a deleted measurement takes no edit, and its purge frees both of its shapes', async () => {
  await editMeasurement(ANA, ids.Plot, LINE);
  await deleteNodes(ANA, [ids.Silva]);
  const [edit, deletion] = await offers();
  await expireOperation(ANA, deletion);
  await expireOperation(ANA, edit);
  expect(await stored()).toEqual([0, 0]);
  expect(await editMeasurement(ANA, ids.Plot, LINE)).toBe(false);
});

test('erasing the account frees a shape that an open Undo holds', async () => {
  await editMeasurement(ANA, ids.Plot, LINE);
  await eraseAccountRecords(ANA);
  expect(await stored()).toEqual([0, 0]);
});
