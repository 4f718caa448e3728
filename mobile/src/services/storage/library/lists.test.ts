import { addMeasurement, addTree, dumpTables, fillLibrary } from '@test/library';
import { read } from '../database';
import { countAccountRecords, eraseAccountRecords } from './accountRecords';
import { readRecentDestinations } from './destinations';
import { readFiledMeasurements, readMeasurement, saveNotes } from './measurements';
import { readOutlinesInView } from './outlines';
import { readChildIds, readPosition, readSubfolders, readTreeRows, saveSortOrder } from './lists';
import { createFolder, setFolderHidden, setFolderOpen } from './nodes';
import { deleteNodes, moveNodes, renameNode } from './operations';
import { readSaveDefaults } from './saveDefaults';
import { searchIds, searchRows } from './search';
import { showOnMap } from './showOnMap';
import { expireOperation, readUndoOffers, undoOperation } from './undo';

const ANA = 'ana@farm.test';
const BEN = 'ben@farm.test';
const WORLD = { north: 90, south: -90, west: -180, east: 180 };
afterEach(() => Promise.all([ANA, BEN].map(eraseAccountRecords)));

const names = (rows) => rows.map(({ name }) => name);
const tree = async (limit = 100, folderId = null) =>
  (await read((sql) => readTreeRows(sql, ANA, folderId, limit))).map((row) => ' '.repeat(row.level) + row.name);
const everywhere = (search) => ({ search, folderId: null });
const search = async (text) => names(await read((sql) => searchRows(sql, ANA, everywhere(text), 100)));
const onMap = async (view = WORLD) => names(await readOutlinesInView(ANA, view)).sort();

test('an open folder is followed by what it holds, and a limit cuts the same list short', async () => {
  const ids = await addTree(ANA, {
    a: {},
    'C/': { z: {} },
    'B/': { 'p 10': {}, 'p 2': {}, 'D/': { y: {} }, 'E/': {} },
  });
  for (const name of ['B', 'D', 'E']) await setFolderOpen(ANA, ids[name], true);
  const all = ['B', ' D', '  y', ' E', ' p 2', ' p 10', 'C', 'a'];
  for (let limit = 1; limit <= 9; limit++) expect(await tree(limit)).toEqual(all.slice(0, limit));
  expect(await tree(100, ids.C)).toEqual(['z']);
  await setFolderOpen(ANA, ids.B, false);
  expect(await tree()).toEqual(['B', 'C', 'a']);
});

test('folders come first in each order, in the picker too', async () => {
  await addTree(ANA, {
    'A/': { x: { areaM2: 1 } },
    'B/': { y: { areaM2: 2 } },
    long: { lengthM: 9000, createdAt: '2020-01-02T00:00:00.000Z' },
    big: { areaM2: 500, createdAt: '2020-01-01T00:00:00.000Z' },
    small: { areaM2: 50, createdAt: '2020-01-03T00:00:00.000Z' },
  });
  expect(await tree()).toEqual(['A', 'B', 'big', 'long', 'small']);
  await saveSortOrder(ANA, 'date');
  expect((await tree()).slice(2)).toEqual(['small', 'long', 'big']);
  await saveSortOrder(ANA, 'size');
  expect(await tree()).toEqual(['B', 'A', 'big', 'small', 'long']);
  expect(names(await read((sql) => readSubfolders(sql, ANA, null)))).toEqual(['B', 'A']);
});

test('a folder sums the areas and the distances of all its levels, and no perimeter', async () => {
  await addTree(ANA, { 'A/': { a: { areaM2: 100 }, 'B/': { b: { areaM2: 20 }, c: { lengthM: 7 } } } });
  const [row] = await read((sql) => readTreeRows(sql, ANA, null, 1));
  expect(row).toMatchObject({ itemCount: 3, areaM2: 120, lengthM: 7 });
});

test('search covers names, notes and folders, and takes every character as text', async () => {
  const ids = await addTree(ANA, {
    'São João/': { '2026/': { 'Plot 12': {}, 'Plot 2': { notes: 'Calcário, 50% done' } } },
    a_b: {},
    "x'); --\\": {},
    axb: {},
  });
  expect(await search('sao joao')).toEqual(['São João']);
  expect(await search('JOÃO  são')).toEqual(['São João']);
  expect(await search('calcario')).toEqual(['Plot 2']);
  expect(await search('%')).toEqual(['Plot 2']);
  expect(await search('a_b')).toEqual(['a_b']);
  expect(await search("'); --\\")).toEqual(["x'); --\\"]);
  expect(await search('plot 2')).toEqual(['Plot 2']);
  const [hit] = await read((sql) => searchRows(sql, ANA, everywhere('done'), 1));
  expect(names(hit.path)).toEqual(['São João', '2026']);

  await saveNotes(ANA, ids.axb, 'Drenagem');
  await renameNode(ANA, ids.a_b, 'Dreno');
  await deleteNodes(ANA, [ids['2026']]);
  expect([await search('dren'), await search('plot')]).toEqual([['Dreno', 'axb'], []]);
  expect(await read((sql) => searchIds(sql, ANA, everywhere('dren')))).toHaveLength(2);
});

test('hits are ranked by where the words are, and a number counts as a whole', async () => {
  const ids = await addTree(ANA, {
    'Costa/': { 'Plot 02': {}, 'Plot 12': {}, 'Plot 2026': {}, 'Plot [a]*': {} },
    Aside: { notes: 'towards Costa, plot fenced in 2025' },
    Border: { notes: 'Next to Costa plot 2' },
    'Old Costa': {},
  });
  expect(await search('costa plot 2')).toEqual(['Plot 02', 'Border']);
  expect(await search('costa')).toEqual(['Costa', 'Old Costa', 'Aside', 'Border']);
  expect([await search('*'), await search('[a]'), await search('?')]).toEqual([['Plot [a]*'], ['Plot [a]*'], []]);
  expect(await read((sql) => searchIds(sql, ANA, { search: 'costa plot 2', folderId: ids.Costa }))).toEqual([
    ids['Plot 02'],
  ]);
});

test('a number belongs to the word before it, however the two are spaced', async () => {
  const plots = { 'Plot 1': {}, 'Plot 2': {}, 'Plot 20': {}, 'Plot 37': {}, 'Wet plot': { notes: '2 gates' } };
  await addTree(ANA, { 'Farm 1/': plots, 'Farm 2/': { 'Season 2026/': plots } });
  expect(await search('plot 2')).toEqual(['Plot 2', 'Plot 2']);
  expect(await search('farm 2')).toEqual(['Farm 2']);
  for (const typed of ['farm 2 plot 37', 'farm2 plot37', 'plot 37 2026', 'far 2 pl 037', 'farm-2, plot #37'])
    expect(await search(typed)).toEqual(['Plot 37']);

  await addTree(ANA, { Lot7: {}, 'Lot no. 7': {}, 'Lot 7 (7)': {}, 'Lot 12 block 7': {}, 'Area 1': {}, 'A-1': {} });
  expect((await search('lot 7')).sort()).toEqual(['Lot 7 (7)', 'Lot no. 7', 'Lot7']);
  expect(await search('a1')).toEqual(['A-1']);
});

test('what is still being typed matches as a prefix, after whole words', async () => {
  await addTree(ANA, { 'Big northam': {}, 'Old north': {}, 'Plot 37': {}, 'Plot 137': {}, '2026/': {} });
  expect(await search('north')).toEqual(['Old north', 'Big northam']);
  expect([await search('plot 3'), await search('202'), await search('plot 7')]).toEqual([['Plot 37'], ['2026'], []]);
});

test("a row's position counts the contents of the open folders above it", async () => {
  const ids = await addTree(ANA, { 'A/': { a: {}, b: {} }, 'B/': { c: {} }, d: {}, e: {} });
  await setFolderOpen(ANA, ids.A, true);
  expect(await read((sql) => readPosition(sql, ANA, { id: ids.d, folderId: null }))).toBe(4);
  expect(names(await read((sql) => readTreeRows(sql, ANA, null, 3, 2)))).toEqual(['b', 'B', 'd']);
});

test('words that no row holds may name the folders above it', async () => {
  const season = { '2026/': { 'Plot 1': {}, 'Plot 2': {} } };
  await addTree(ANA, { 'Silva/': season, 'Almeida/': season });
  const hits = await read((sql) => searchRows(sql, ANA, everywhere('silv plot 2'), 100));
  expect(hits.map((hit) => names([...hit.path, hit]))).toEqual([['Silva', '2026', 'Plot 2']]);
  expect(await search('almeida 2026')).toEqual(['2026']);
  expect(await search('silva maize')).toEqual([]);
});

test('the map shows what is in view and in no hidden folder, across the antimeridian too', async () => {
  const ids = await addTree(ANA, {
    'A/': { 'B/': { deep: { lat: 1, lon: 1 } } },
    'Fiji/': { west: { lat: -17, lon: 179.5 }, east: { lat: -17, lon: -179.5, radiusDeg: 0.01 } },
  });
  expect(await onMap({ north: 2, south: 0, west: 0, east: 2 })).toEqual(['deep']);
  expect(await onMap({ north: 0, south: -20, west: 179, east: 181 })).toEqual(['east', 'west']);
  expect((await readOutlinesInView(ANA, WORLD))[0].name).toBe('east');
  const fiji = await showOnMap(ANA, { id: ids.Fiji, folderId: null });
  expect([fiji.west, fiji.east]).toEqual([expect.closeTo(179.5, 1), expect.closeTo(180.5, 1)]);

  await setFolderHidden(ANA, ids.A, true);
  await deleteNodes(ANA, [ids.east]);
  expect(await onMap()).toEqual(['west']);
  expect((await showOnMap(ANA, { id: ids.deep, folderId: ids.B })).north).toBeCloseTo(1);
  expect(await onMap()).toEqual(['deep', 'west']);
});

test('an outline that the map already has is kept, under the latest name', async () => {
  const ids = await addTree(ANA, { old: {}, fresh: { radiusDeg: 0.0005 } });
  const outline = { lines: [], ground: null };
  await renameNode(ANA, ids.old, 'renamed');
  const [{ shapeId }] = await readOutlinesInView(ANA, WORLD);
  const [old, fresh] = await readOutlinesInView(ANA, WORLD, () => false, new Map([[shapeId, outline]]));
  expect(old.name).toBe('renamed');
  expect(old.outline).toBe(outline);
  expect(fresh.outline.lines[0]).toHaveLength(4);
});

test('every field in view is read, and a speck gets its box for an outline', async () => {
  await fillLibrary(ANA, { measurements: 600 });
  const outlines = await readOutlinesInView(ANA, WORLD, ({ east, west }) => east - west < 0.002);
  const pointCounts = outlines.map(({ outline }) => outline.lines[0].length);
  expect([pointCounts.length, pointCounts[0], pointCounts.at(-1)]).toEqual([600, 8, 4]);
});

test('the next save is offered the last folder, or the nearest one left, and the next free name', async () => {
  const defaults = () => read((sql) => readSaveDefaults(sql, ANA, 'area'));
  expect(await defaults()).toEqual({ folderId: null, path: [], name: 'Area 1', fellBack: false });
  const ids = await addTree(ANA, { 'Silva/': { '2026/': { 'Plot 3': {}, 'Plot 2': {} } } });
  expect(await defaults()).toMatchObject({ folderId: ids['2026'], name: 'Plot 4', fellBack: false });
  await deleteNodes(ANA, [ids['2026']]);
  await expireOperation(ANA, (await read((sql) => readUndoOffers(sql, ANA)))[0].id);
  expect(await defaults()).toMatchObject({ folderId: ids.Silva, name: 'Plot 3', fellBack: true });
});

test('the last three live folders that were moved to are remembered', async () => {
  const ids = await addTree(ANA, { 'A/': {}, 'B/': {}, 'C/': {}, 'D/': {}, p: {} });
  for (const name of ['A', 'B', 'C', 'B', 'D']) await moveNodes(ANA, [ids.p], ids[name]);
  await deleteNodes(ANA, [ids.C]);
  expect((await read((sql) => readRecentDestinations(sql, ANA))).map(names)).toEqual([['D'], ['B']]);
});

test('a folder is read for sharing with each measurement’s path', async () => {
  const ids = await addTree(ANA, { 'Top/': { 'A/': { b: {}, 'C/': { a: {} } }, outside: {} } });
  const rows = await read((sql) => readFiledMeasurements(sql, ANA, [ids.A]));
  expect(rows.map((row) => [row.name, ...names(row.path)])).toEqual([
    ['a', 'Top', 'A', 'C'],
    ['b', 'Top', 'A'],
  ]);
});

test("an account can neither see, change nor erase another's rows", async () => {
  const { clients, plots } = await fillLibrary(BEN, { measurements: 5, folders: 20 });
  await deleteNodes(BEN, [clients[1]]);
  const [offer] = await read((sql) => readUndoOffers(sql, BEN));
  const before = await dumpTables();

  expect([await tree(), await tree(9, clients[0]), await search('plot'), await onMap()]).toEqual([[], [], [], []]);
  expect(await read((sql) => readChildIds(sql, ANA, clients[0]))).toEqual([]);
  expect(await read((sql) => readMeasurement(sql, ANA, plots[0]))).toBeNull();
  await expect(renameNode(ANA, plots[0], 'Mine')).rejects.toThrow();
  await expect(createFolder(ANA, clients[0], 'Mine')).rejects.toThrow();
  await deleteNodes(ANA, plots);
  await moveNodes(ANA, plots, null);
  await undoOperation(ANA, offer.id);
  await expireOperation(ANA, offer.id);
  await createFolder(ANA, null, 'Client 1');
  await addMeasurement(ANA, { name: 'Mine', folderId: clients[0] });
  await eraseAccountRecords(ANA);
  expect(await dumpTables()).toEqual(before);
  expect(await countAccountRecords(BEN)).toEqual({ folders: 10, measurements: 5, geoPdfs: 0, drafts: 0 });
});

test('erasing the only account empties every table', async () => {
  const { clients } = await fillLibrary(ANA, { measurements: 20, folders: 30 });
  await deleteNodes(ANA, [clients[0]]);
  await deleteNodes(ANA, [clients[1]]);
  await expireOperation(ANA, (await read((sql) => readUndoOffers(sql, ANA)))[0].id);
  await eraseAccountRecords(ANA);
  const tables = await read((sql) =>
    sql.all("SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'"),
  );
  expect(Object.values(await dumpTables(names(tables))).flat()).toEqual([]);
});
