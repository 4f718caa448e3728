import { addMeasurement, addTree, dumpTables, editMeasurement } from '@test/library';
import { read } from '../database';
import { readParts } from '../shapes';
import { eraseAccountRecords } from './accountRecords';
import { duplicateNodes } from './duplicate';
import { readTreeRows } from './lists';
import { readMeasurement } from './measurements';
import { setFolderHidden } from './nodes';

const ANA = 'ana@farm.test';
afterEach(() => eraseAccountRecords(ANA));

const rows = () => read((sql) => readTreeRows(sql, ANA, null, 100));
const names = async () => (await rows()).map(({ name }) => name);

const contentsOf = (id) =>
  read(async (sql) => {
    const { notes, kind, method, figures, createdAt, shapeId } = await readMeasurement(sql, ANA, id);
    return { notes, kind, method, figures, createdAt, parts: await readParts(sql, shapeId) };
  });

test('a copy has the same points, notes and date, and editing it leaves the original alone', async () => {
  const id = await addMeasurement(ANA, {
    name: 'Plot',
    notes: 'Wet',
    method: 'gps',
    createdAt: '2026-03-01T10:00:00.000Z',
  });
  const original = await contentsOf(id);
  await duplicateNodes(ANA, [id]);
  const [, copy] = await rows();
  expect(await contentsOf(copy.id)).toEqual(original);
  await editMeasurement(ANA, copy.id, { pointCount: 9 });
  expect(await contentsOf(id)).toEqual(original);
});

test('each copy gets the first free number, and a year in brackets is not one', async () => {
  const ids = await addTree(ANA, { 'PLOT 7 (3)/': {}, 'Plot 7': {}, 'Plot 7 (2)': {}, 'Soy (2026)': {} });
  await duplicateNodes(ANA, [ids['Plot 7'], ids['Plot 7 (2)'], ids['Soy (2026)']]);
  expect((await names()).slice(3)).toEqual(['Plot 7 (4)', 'Plot 7 (5)', 'Soy (2026)', 'Soy (2026) (2)']);
});

test.each(['🌱'.repeat(80), '\u200b (2)', '\u0301', '007'])(
  'the folder %j can be duplicated again and again',
  async (name) => {
    const ids = await addTree(ANA, { [`${name}/`]: {} });
    for (let count = 0; count < 11; count++) await duplicateNodes(ANA, [ids[name]]);
    expect(new Set(await names()).size).toBe(12);
  },
);

test("an account cannot duplicate another's rows", async () => {
  const id = await addMeasurement(ANA, { name: 'Plot' });
  const before = await dumpTables();
  await duplicateNodes('ben@farm.test', [id]);
  expect(await dumpTables()).toEqual(before);
});

test('the copy of a hidden folder is hidden', async () => {
  const ids = await addTree(ANA, { '2026/': { Plot: {} } });
  await setFolderHidden(ANA, ids[2026], true);
  await duplicateNodes(ANA, [ids[2026]]);
  expect((await rows()).map(({ hidden }) => hidden)).toEqual([true, true]);
});
