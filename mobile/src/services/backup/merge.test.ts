import { addGeoPdf, backUp, everythingOf, newAccount, restore } from '@test/backups';
import { addMeasurement, addTree, editMeasurement } from '@test/library';
import { removeStoredMap } from '@test/memoryMaps';
import { MAX_LEVELS } from '@/domain/library/folderTree';
import { read } from '@/services/storage/database';
import { saveNotes } from '@/services/storage/library/measurements';
import { createFolder } from '@/services/storage/library/nodes';
import { deleteNodes, moveNodes, renameNode } from '@/services/storage/library/operations';
import { readUndoOffers, undoOperation } from '@/services/storage/library/undo';
import { readSettings, writeSettings } from '@/services/storage/settings';

jest.mock('@/services/geopdf/files', () => require('@test/memoryMaps'));
jest.mock('./mapFiles', () => require('@test/memoryMaps'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

/** Each row as its path and its area. */
async function listed(account) {
  const lines = (rows, path) =>
    rows.flatMap((row) => [`${path}${row.name} ${row.area_m2}`, ...lines(row.contents, `${path}${row.name}/`)]);
  return lines((await everythingOf(account)).library, '').sort();
}

const idOf = async (account, name) =>
  (await read((sql) => sql.first('SELECT id FROM nodes WHERE account = ? AND name = ?', [account, name]))).id;
const deletions = (account) =>
  read((sql) => sql.all("SELECT id FROM operations WHERE account = ? AND kind = 'delete'", [account]));
async function undoAll(account) {
  for (const { id } of await read((sql) => readUndoOffers(sql, account))) await undoOperation(account, id);
}
const later = () => new Promise((resolve) => setTimeout(resolve, 3));

let phone, tablet, ids, file;
beforeEach(async () => {
  [phone, tablet] = [newAccount(), newAccount()];
  ids = await addTree(phone, { 'Silva/': { '2027/': { North: { areaM2: 100 } }, South: { areaM2: 20 } } });
  file = await backUp(phone);
  await later();
});

test('folders of the same name merge at every level, and are still known after a rename', async () => {
  const own = await addTree(tablet, { 'SILVA/': { '2027/': { North: { areaM2: 3 } } } });
  expect(await restore(tablet, file)).toEqual(['Added 2 measurements']);
  expect(await listed(tablet)).toEqual([
    'SILVA 123',
    'SILVA/2027 103',
    'SILVA/2027/North 100',
    'SILVA/2027/North 3',
    'SILVA/South 20',
  ]);
  await renameNode(tablet, own.SILVA, 'Silva and sons');
  expect(await restore(tablet, file)).toEqual(['No new records to add', 'Already here, and not changed: 2 items.']);
});

test('what was edited, renamed or moved since the backup stays as it is', async () => {
  await editMeasurement(phone, ids.North, { areaM2: 90 });
  await saveNotes(phone, ids.South, 'Limed');
  await renameNode(phone, ids.Silva, 'Souza');
  await moveNodes(phone, [ids.South, ids[2027]], null);
  const before = await everythingOf(phone);
  await restore(phone, file);
  expect(await everythingOf(phone)).toEqual(before);
});

test('edits travel to and fro between two devices, and each keeps its own filing', async () => {
  await restore(tablet, file);
  await moveNodes(tablet, [await idOf(tablet, 'North')], await idOf(tablet, 'Silva'));
  await editMeasurement(phone, ids.North, { areaM2: 90 });
  expect(await restore(tablet, await backUp(phone))).toContain('Updated “North” from a later version in the backup.');
  expect(await listed(tablet)).toEqual(['Silva 110', 'Silva/2027 0', 'Silva/North 90', 'Silva/South 20']);
  await later();
  await renameNode(tablet, await idOf(tablet, 'North'), 'Top');
  await restore(phone, await backUp(tablet));
  await restore(phone, file);
  expect(await listed(phone)).toEqual(['Silva 110', 'Silva/2027 90', 'Silva/2027/Top 90', 'Silva/South 20']);
  expect(await read((sql) => sql.all('SELECT * FROM points WHERE shape_id NOT IN (SELECT id FROM shapes)'))).toEqual(
    [],
  );
});

test('an edit made here survives a later one made elsewhere, and the report names it', async () => {
  await restore(tablet, file);
  await editMeasurement(phone, ids.North, { areaM2: 90 });
  await later();
  await saveNotes(tablet, await idOf(tablet, 'North'), 'Limed');
  const before = await everythingOf(phone);
  expect((await restore(phone, await backUp(tablet))).at(-1)).toMatch(/^Edited both here and in the backup: “North”/);
  expect(await everythingOf(phone)).toEqual(before);
});

test('what was just deleted comes back once, and its Undo is no longer offered', async () => {
  const before = await everythingOf(phone);
  await deleteNodes(phone, [ids.Silva]);
  await restore(phone, file);
  expect([await everythingOf(phone), await deletions(phone)]).toEqual([before, []]);
});

test('the Undo of a move does not give a twin to what was then deleted and restored', async () => {
  const before = await everythingOf(phone);
  await moveNodes(phone, [ids.North], ids.Silva);
  await deleteNodes(phone, [ids.Silva]);
  expect(await restore(phone, file)).toEqual(['Added 2 folders, 2 measurements']);
  await undoAll(phone);
  expect(await everythingOf(phone)).toEqual(before);
});

test('a new plot that was deleted before its client returns to the restored client', async () => {
  await deleteNodes(phone, [await addMeasurement(phone, { name: 'New', areaM2: 3, folderId: ids.Silva })]);
  await deleteNodes(phone, [ids.Silva]);
  await restore(phone, file);
  await undoAll(phone);
  expect((await listed(phone)).filter((line) => !line.includes('/'))).toEqual(['Silva 123']);
});

test('a later version from the backup ends the offers to undo an edit or a rename of that row', async () => {
  await editMeasurement(phone, ids.North, { areaM2: 90 });
  await renameNode(phone, ids.North, 'Top');
  await restore(tablet, await backUp(phone));
  await later();
  await editMeasurement(tablet, await idOf(tablet, 'Top'), { areaM2: 80 });
  await restore(phone, await backUp(tablet));
  await undoAll(phone);
  expect(await everythingOf(phone)).toEqual(await everythingOf(tablet));
});

test('an Undo that holds more than the backup stays, and the twins that it makes are all backed up', async () => {
  await editMeasurement(phone, ids.North, { areaM2: 90 });
  await deleteNodes(phone, [ids.North]);
  await restore(phone, file);
  await undoOperation(phone, (await deletions(phone))[0].id);
  const both = await backUp(phone);
  for (const account of [tablet, tablet, phone]) {
    await restore(account, both);
    expect(await listed(account)).toEqual([
      'Silva 210',
      'Silva/2027 190',
      'Silva/2027/North 100',
      'Silva/2027/North 90',
      'Silva/South 20',
    ]);
  }
});

test('folders that would lie too deep give their contents to the deepest that fits', async () => {
  await restore(tablet, file);
  let deepest = null;
  for (let level = 2; level < MAX_LEVELS; level++) deepest = await createFolder(tablet, deepest, 'x');
  await moveNodes(tablet, [await idOf(tablet, 'Silva')], deepest);
  await addMeasurement(phone, { name: 'Low', areaM2: 5, folderId: await createFolder(phone, ids[2027], 'Spring') });
  await restore(tablet, await backUp(phone));
  expect(await listed(tablet)).toContain(`${'x/'.repeat(MAX_LEVELS - 2)}Silva/2027/Low 5`);
});

test('a GeoPDF whose files did not come along gets them back, and takes a later name', async () => {
  const id = await addGeoPdf(phone);
  await restore(tablet, await backUp(phone));
  await removeStoredMap(await idOf(tablet, 'Soil'));
  await later();
  await renameNode(phone, id, 'Clay');
  expect(await restore(tablet, await backUp(phone))).toContain('Brought back the files of 1 GeoPDF.');
  expect(await everythingOf(tablet)).toEqual(await everythingOf(phone));
});

test('settings chosen here stay, even where they are the defaults', async () => {
  await writeSettings(phone, { units: 'imperial', maxWindMs: 7 });
  await writeSettings(tablet, { units: 'metric' });
  await restore(tablet, await backUp(phone));
  expect(await readSettings(tablet)).toMatchObject({ units: 'metric', maxWindMs: 7 });
});
