import { addMeasurement, addTree, dumpTables } from '@test/library';
import { read, write } from '../database';
import { eraseAccountRecords } from './accountRecords';
import { duplicateNodes } from './duplicate';
import { saveNotes } from './measurements';
import { readPath } from './tree';
import { createFolder } from './nodes';
import { deleteNodes, moveNodes, renameNode } from './operations';
import { purgeRows } from './takeBack';
import { expireOperation, purged, readUndoOffers, undoOperation } from './undo';

const ANA = 'ana@farm.test';
afterEach(() => eraseAccountRecords(ANA));

const offers = () => read((sql) => readUndoOffers(sql, ANA));
const undo = async (index) => undoOperation(ANA, (await offers()).at(index).id);
const expire = async (index) => expireOperation(ANA, (await offers()).at(index).id);

/** The path of every live row. */
async function livePaths() {
  const paths = [];
  for (const node of (await dumpTables(['nodes'])).nodes.filter((row) => !row.deleted_at)) {
    const above = await read((sql) => readPath(sql, ANA, node.parent_id));
    paths.push([...above, node].map(({ name }) => name).join('/'));
  }
  return paths.sort();
}

const nested = (levels, prefix) => (levels ? { [`${prefix}${levels}/`]: nested(levels - 1, prefix) } : {});

test('each offer says what it did', async () => {
  const ids = await addTree(ANA, { '2026/': { 'A/': { p: {}, q: {} }, 'B/': {} }, 'Old/': {}, r: {}, s: {}, t: {} });
  await renameNode(ANA, ids.r, 'Rio');
  await moveNodes(ANA, [ids.s], ids.Old);
  await moveNodes(ANA, [ids.s, ids.p, ids.t], null);
  await deleteNodes(ANA, [ids['2026'], ids.q]);
  await deleteNodes(ANA, [ids.t]);
  await deleteNodes(ANA, [ids.Old, ids.p, ids.s]);
  expect((await offers()).map(({ summary }) => summary)).toEqual([
    'Renamed “r” to “Rio”',
    'Moved “s” to “Old”',
    'Moved 3 measurements to the Library',
    'Deleted “2026”: 2 folders, 1 measurement',
    'Deleted “t”',
    'Deleted 1 folder, 2 measurements',
  ]);
});

test('a summary keeps both ends of a long name', async () => {
  const name = 'Almeida talhão norte junto à estrada velha de Piracicaba, parte de baixo, lado 2';
  await deleteNodes(ANA, [await addMeasurement(ANA, { name })]);
  expect((await offers())[0].summary).toBe('Deleted “Almeida talhão nor…baixo, lado 2”');
});

test('undoing a parent leaves its deleted child to its own Undo', async () => {
  const ids = await addTree(ANA, { 'Farm/': { p: {}, q: {} } });
  await deleteNodes(ANA, [ids.p]);
  await deleteNodes(ANA, [ids.Farm]);
  expect(await undo(1)).toEqual([]);
  expect(await livePaths()).toEqual(['Farm', 'Farm/q']);
  expect(await undo(0)).toEqual([]);
  expect(await livePaths()).toEqual(['Farm', 'Farm/p', 'Farm/q']);
});

test('a delete names the folder that it took from', async () => {
  const ids = await addTree(ANA, { 'Silva/': { '2027/': { p: {}, q: {}, r: {} } } });
  await deleteNodes(ANA, [ids.p, ids.q]);
  await deleteNodes(ANA, [ids['2027']]);
  expect((await offers()).map(({ summary }) => summary)).toEqual([
    'Deleted 2 measurements from “Silva › 2027”',
    'Deleted “2027” from “Silva”: 1 measurement',
  ]);
});

test('an Undo takes back the later operations that it depends on, and no others', async () => {
  const ids = await addTree(ANA, { 'Silva/': { North: {}, p: {}, q: {} }, 'Costa/': {} });
  await renameNode(ANA, ids.North, 'Nort');
  await deleteNodes(ANA, [ids.p]);
  await moveNodes(ANA, [ids.North], ids.Costa);
  await renameNode(ANA, ids.Silva, 'Sousa');
  await renameNode(ANA, ids.North, 'Norte');
  await deleteNodes(ANA, [ids.q]);
  expect((await offers()).flatMap(({ alsoUndoes }) => alsoUndoes)).toEqual(['Renamed “Nort” to “Norte”']);
  await undo(0);
  expect(await livePaths()).toEqual(['Costa', 'Costa/North', 'Sousa']);
  expect(await offers()).toHaveLength(4);
});

test('a folder whose own offer has ended comes back with a row that was deleted from it earlier', async () => {
  const ids = await addTree(ANA, { 'Silva/': { '2026/': { p: {}, q: {} } } });
  const before = await dumpTables();
  await deleteNodes(ANA, [ids.p]);
  await deleteNodes(ANA, [ids.Silva]);
  await expire(1);
  expect(await offers()).toMatchObject([{ alsoUndoes: ['Deleted “Silva”: 1 folder, 1 measurement'] }]);
  expect(await undo(0)).toEqual([]);
  expect(await dumpTables()).toEqual(before);
});

test('the purge comes when no offer needs the rows, and takes their points', async () => {
  const ids = await addTree(ANA, { 'Silva/': { 'Farm/': { '2026/': { p: {}, q: {} } } } });
  const onPurged = jest.fn();
  const stop = purged.subscribe(onPurged);
  await deleteNodes(ANA, [ids.p]);
  await deleteNodes(ANA, [ids.Farm]);
  await expire(1);
  expect(onPurged).not.toHaveBeenCalled();
  await expire(0);
  stop();
  expect(onPurged).toHaveBeenCalledTimes(1);
  expect(await dumpTables()).toMatchObject({ nodes: [{ name: 'Silva' }], shapes: [], points: [], operations: [] });

  await addMeasurement(ANA, { name: 'late', folderId: ids['2026'] });
  expect(await livePaths()).toEqual(['Silva', 'Silva/late']);
});

test('a row whose folder an older version purged returns to the nearest folder left', async () => {
  const ids = await addTree(ANA, { 'Silva/': { '2026/': { p: { areaM2: 7 } } } });
  await deleteNodes(ANA, [ids.p]);
  await deleteNodes(ANA, [ids['2026']]);
  const [, { id }] = await offers();
  await write([], (sql) => purgeRows(sql, id));
  await expire(1);
  expect(await undo(0)).toEqual(['“p” went to “Silva”: its folder is gone.']);
  expect((await dumpTables()).nodes.map((node) => node.area_m2)).toEqual([7, 7]);
});

test('undoing a duplicate keeps what was saved or noted in the copy since', async () => {
  const ids = await addTree(ANA, { '2026/': { 'East/': { p: {}, q: {} }, 'West/': { r: {} } } });
  await duplicateNodes(ANA, [ids['2026']]);
  const { nodes } = await dumpTables(['nodes']);
  const copyOf = (name) => nodes.find((node) => node.name === name && node.id !== ids[name]).id;
  await addMeasurement(ANA, { name: 'walked', folderId: copyOf('2026 (2)') });
  await saveNotes(ANA, copyOf('p'), 'Limed');
  expect(await undo(0)).toEqual(['Kept “2026 (2)”, because of what you saved or noted there since.']);
  expect((await livePaths()).filter((path) => path.includes('(2)/'))).toEqual([
    '2026 (2)/East',
    '2026 (2)/East/p',
    '2026 (2)/walked',
  ]);
});

test('undoing a rename does not make later notes look older', async () => {
  const id = await addMeasurement(ANA, { name: 'p', createdAt: '2020-01-01T00:00:00.000Z' });
  await renameNode(ANA, id, 'q');
  await saveNotes(ANA, id, 'Limed');
  const [{ updated_at }] = (await dumpTables()).nodes;
  await undo(0);
  expect((await dumpTables()).nodes).toMatchObject([{ name: 'p', updated_at }]);
});

test('a folder whose name was taken returns with a number, and nothing is merged', async () => {
  const ids = await addTree(ANA, { 'Silva/': { p: {} }, 'Silva (2)/': {} });
  await deleteNodes(ANA, [ids.Silva]);
  await createFolder(ANA, null, 'SILVA');
  expect(await undo(0)).toEqual(['“Silva” is now “Silva (3)”: its name was taken.']);
  expect(await livePaths()).toEqual(['SILVA', 'Silva (2)', 'Silva (3)', 'Silva (3)/p']);
});

test('one Undo sends 50 items home to 5 folders', async () => {
  const plots = (farm) => Object.fromEntries(Array.from({ length: 10 }, (_, n) => [`p${farm}${n}`, { areaM2: n }]));
  const ids = await addTree(ANA, Object.fromEntries([0, 1, 2, 3, 4].map((farm) => [`F${farm}/`, plots(farm)])));
  const target = await createFolder(ANA, null, 'All');
  const before = await dumpTables();
  const plotIds = Object.keys(ids).flatMap((name) => (name.startsWith('p') ? ids[name] : []));
  await moveNodes(ANA, plotIds, target);
  expect((await livePaths()).filter((path) => path.startsWith('All/'))).toHaveLength(50);
  await undo(0);
  expect(await dumpTables()).toEqual(before);
});

test('folders that were moved inside each other both go back', async () => {
  const ids = await addTree(ANA, { 'A/': { 'B/': {} } });
  await moveNodes(ANA, [ids.B], null);
  await moveNodes(ANA, [ids.A], ids.B);
  expect(await undo(0)).toEqual([]);
  expect(await livePaths()).toEqual(['A', 'A/B']);
});

test('a folder that new subfolders made too tall returns as far down as it can', async () => {
  const ids = await addTree(ANA, nested(20, 'a'));
  await moveNodes(ANA, [ids.a1], null);
  const inner = await createFolder(ANA, ids.a1, 'New');
  expect(await undo(0)).toEqual(['“a1” went to “a4 › a3”: folders nest at most 20 levels deep.']);
  expect(await read((sql) => readPath(sql, ANA, inner))).toHaveLength(20);
});

test('refusals name their reason and change nothing', async () => {
  const ids = await addTree(ANA, { ...nested(20, 'a'), 'São/': { 'X/': {} }, 'Rio/': { 'x/': {} }, 'Gone/': {} });
  await deleteNodes(ANA, [ids.Gone]);
  const before = await dumpTables();
  const refusals = [
    [() => createFolder(ANA, null, ' SA\u0303O '), 'There is already a folder named “São” here'],
    [() => renameNode(ANA, ids.Rio, 'são'), 'There is already a folder named “São” here'],
    [() => moveNodes(ANA, [ids.x], ids.São), 'There is already a folder named “x” here'],
    [() => moveNodes(ANA, [ids.x, ids.X], null), 'Two of these folders are named “X”. Rename one first'],
    [() => moveNodes(ANA, [ids.São], ids.São), '“São” cannot be moved into itself'],
    [() => moveNodes(ANA, [ids.a20], ids.a3), '“a20” cannot be moved into itself'],
    [() => createFolder(ANA, ids.a1, 'One more'), 'Folders nest at most 20 levels deep'],
    [() => moveNodes(ANA, [ids.São], ids.a2), 'Folders nest at most 20 levels deep'],
    [() => moveNodes(ANA, [ids.São], ids.Gone), 'That folder has been deleted'],
    [() => renameNode(ANA, ids.Rio, ' '), 'Enter a name'],
  ];
  for (const [operation, reason] of refusals) await expect(operation()).rejects.toThrow(reason);
  expect(await dumpTables()).toEqual(before);
});

test('a folder can change its own letter case', async () => {
  const ids = await addTree(ANA, { 'silva/': {} });
  await renameNode(ANA, ids.silva, 'Silva');
  expect(await livePaths()).toEqual(['Silva']);
});
