import { addGeoPdf, backUp, everythingOf, newAccount, restore } from '@test/backups';
import { addMeasurement, addTree, editMeasurement, storeRing } from '@test/library';
import { listMapFiles, removeStoredMap } from '@test/memoryMaps';
import { MAX_LEVELS } from '@/domain/library/folderTree';
import { read, write } from '@/services/storage/database';
import { replaceMeasurements } from '@/services/storage/library/changes';
import { saveNotes } from '@/services/storage/library/measurements';
import { createFolder } from '@/services/storage/library/nodes';
import { deleteNodes, moveNodes, renameNode } from '@/services/storage/library/operations';
import { readUndoOffers, undoOperation } from '@/services/storage/library/undo';
import { dropSettings, readChosenSettings, writeSettings } from '@/services/storage/settings';
import { DEFAULT_SETTINGS } from '@/types/settings';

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
const offers = (account) => read((sql) => readUndoOffers(sql, account));
async function undoAll(account) {
  for (const { id } of await offers(account)) await undoOperation(account, id);
}
const totals = async (account) => (await listed(account)).filter((line) => !line.includes('/'));

let questions;
const answering = (answer) => ({ ask: async (question) => (questions.push(question), answer) });
const [KEEP, TAKE] = [answering('keep'), answering('take')];
const HALVED = { areaM2: 50, radiusDeg: 0.0007 };

let phone, tablet, ids, file;
beforeEach(async () => {
  [phone, tablet, questions] = [newAccount(), newAccount(), []];
  const [North, South] = [{ areaM2: 100 }, { areaM2: 20, lat: -22.8 }];
  ids = await addTree(phone, { 'Silva/': { '2027/': { North }, South } });
  file = await backUp(phone);
});

test('folders of one name merge, and so do equal fields, but not two fields that only share a name', async () => {
  const own = await addTree(tablet, {
    'Silva/': { '2027/': { North: { areaM2: 3, lat: 5 } }, South: { areaM2: 20, lat: -22.8 } },
  });
  expect(await restore(tablet, file)).toEqual(['Added 1 measurement', 'Already here, and not changed: 1 item.']);
  expect(await totals(tablet)).toEqual(['Silva 123']);
  await renameNode(tablet, own.Silva, 'Silva and sons');
  await moveNodes(tablet, [own.South], null);
  await restore(tablet, file, KEEP);
  expect(await totals(tablet)).toEqual(['Silva and sons 103', 'South 20']);
});

test('an edit outlives a later rename that comes by way of a third phone', async () => {
  const third = newAccount();
  await restore(tablet, file);
  await editMeasurement(phone, ids.North, HALVED);
  await renameNode(tablet, await idOf(tablet, 'North'), 'Top');
  await restore(third, await backUp(phone));
  await restore(third, await backUp(tablet), TAKE);
  const before = await everythingOf(phone);
  expect(await restore(phone, await backUp(third), TAKE)).toEqual([
    "Took the backup's version of “North”.",
    'Put 1 other version in the hidden folder “Other versions”.',
    'Already here, and not changed: 1 item.',
  ]);
  expect(questions[1]).toMatchObject({
    title: '1 record differs from the backup',
    text: expect.stringContaining(
      '“North” in “Silva › 2027”\nThis phone: “North”, 0.0050 ha\nThe backup: “Top”, 0.0100 ha',
    ),
  });
  expect(await listed(phone)).toEqual([
    ...['Other versions 50', 'Other versions/North 50'],
    ...['Silva 120', 'Silva/2027 100', 'Silva/2027/Top 100', 'Silva/South 20'],
  ]);
  await undoOperation(phone, (await offers(phone)).at(-1).id);
  expect(await everythingOf(phone)).toEqual(before);
});

test('moves and renamed folders are asked about, and leave no other version', async () => {
  await restore(tablet, file);
  await renameNode(phone, ids.Silva, 'Souza');
  await moveNodes(phone, [ids.South, ids[2027]], null);
  const [moved, before] = [await backUp(phone), await everythingOf(tablet)];
  await restore(tablet, moved, KEEP);
  expect([questions[0].title, await everythingOf(tablet)]).toEqual(['3 records differ from the backup', before]);
  expect(questions[0].text).toContain('“South”\nThis phone: in “Silva”\nThe backup: in the Library');
  await restore(tablet, moved, TAKE);
  expect(await listed(tablet)).toEqual(await listed(phone));
});

test('folders that swapped names, or places, do so in a restore and in its Undo', async () => {
  const { Costa } = await addTree(phone, { 'Costa/': { East: { areaM2: 7, lat: 1 } } });
  await restore(tablet, await backUp(phone));
  for (const [id, name] of [
    [Costa, 'x'],
    [ids.Silva, 'Costa'],
    [Costa, 'Silva'],
  ])
    await renameNode(phone, id, name);
  await moveNodes(phone, [ids[2027]], null);
  await moveNodes(phone, [Costa], ids[2027]);
  const before = await everythingOf(tablet);
  await restore(tablet, await backUp(phone), TAKE);
  expect(await listed(tablet)).toEqual(await listed(phone));
  expect(await undoOperation(tablet, (await offers(tablet)).at(-1).id)).toEqual([]);
  expect(await everythingOf(tablet)).toEqual(before);
});

test('another answer to the same file swaps the two versions', async () => {
  await editMeasurement(phone, ids.North, HALVED);
  const edited = await backUp(phone);
  for (const [bytes, answer, aside, filed] of [
    [file, KEEP, 100, 70],
    [file, KEEP, 100, 70],
    [file, TAKE, 50, 120],
    [edited, TAKE, 100, 70],
  ]) {
    await restore(phone, bytes, answer);
    expect(await totals(phone)).toEqual([`Other versions ${aside}`, `Silva ${filed}`]);
  }
});

test('notes that were only added to need no other version', async () => {
  await restore(tablet, file);
  await saveNotes(phone, ids.North, 'Limed');
  await restore(phone, file, KEEP);
  await restore(tablet, await backUp(phone), TAKE);
  expect([await totals(phone), await totals(tablet)]).toEqual([['Silva 120'], ['Silva 120']]);
  await restore(phone, file, TAKE);
  expect(await totals(phone)).toEqual(['Other versions 100', 'Silva 120']);
});

test('a field and its pieces are versions of each other', async () => {
  await write(['library'], async (sql) => {
    const added = [];
    for (const lon of [-47.6005, -47.5995]) {
      const shape = await storeRing(sql, { areaM2: 50, lon, radiusDeg: 0.0005 });
      added.push({
        id: shape.id,
        name: `North ${lon}`,
        notes: '',
        folderId: ids[2027],
        createdAt: new Date().toISOString(),
        shape,
      });
    }
    await replaceMeasurements(sql, phone, { summary: 'Split', removedIds: [ids.North], added });
  });
  const pieces = await backUp(phone);
  await restore(tablet, file);
  for (const answer of [KEEP, TAKE]) {
    await restore(phone, file, answer);
    await restore(tablet, pieces, answer);
    for (const account of [phone, tablet]) expect(await totals(account)).toEqual(['Other versions 100', 'Silva 120']);
  }
});

test('the Undo of a delete takes back the restore that brought the same fields, and so leaves no twin', async () => {
  await editMeasurement(phone, ids.North, HALVED);
  await moveNodes(phone, [ids.North], null);
  const before = await everythingOf(phone);
  await deleteNodes(phone, [ids.North]);
  expect(await restore(phone, file)).toContain('Added 1 measurement');
  const deletion = (await offers(phone)).at(-2);
  expect(deletion.alsoUndoes).toEqual(['Restored a backup']);
  await undoOperation(phone, deletion.id);
  expect(await everythingOf(phone)).toEqual(before);
});

test('a new plot that was deleted before its client returns to its client', async () => {
  await deleteNodes(phone, [await addMeasurement(phone, { name: 'New', areaM2: 3, lat: 2, folderId: ids.Silva })]);
  await deleteNodes(phone, [ids.Silva]);
  await restore(phone, file);
  await undoAll(phone);
  expect(await totals(phone)).toEqual(['Silva 123']);
});

test('a folder that would lie too deep goes as far down as it can', async () => {
  await restore(tablet, file);
  let deepest = null;
  for (let level = 2; level < MAX_LEVELS; level++) deepest = await createFolder(tablet, deepest, 'x');
  await moveNodes(tablet, [await idOf(tablet, 'Silva')], deepest);
  await addMeasurement(phone, {
    name: 'Low',
    areaM2: 5,
    lat: 3,
    folderId: await createFolder(phone, ids[2027], 'Spring'),
  });
  await restore(tablet, await backUp(phone), KEEP);
  expect(await listed(tablet)).toContain(`${'x/'.repeat(MAX_LEVELS - 2)}Silva/Spring/Low 5`);
});

test('a change to the Library while the question is open stops the restore', async () => {
  await renameNode(phone, ids.North, 'Top');
  const ask = () => deleteNodes(phone, [ids.North]).then(() => 'take');
  await expect(restore(phone, file, { ask })).rejects.toThrow('The Library changed meanwhile');
  expect(await totals(phone)).toEqual(['Silva 20']);
});

test('a GeoPDF whose files did not come along gets them back', async () => {
  const id = await addGeoPdf(phone);
  await restore(tablet, await backUp(phone));
  await removeStoredMap(await idOf(tablet, 'Soil'));
  expect(await restore(newAccount(), await backUp(tablet))).toContain(
    'The backup has no files for 1 GeoPDF. Import the PDF again.',
  );
  await renameNode(phone, id, 'Clay');
  expect(await restore(tablet, await backUp(phone), TAKE)).toContain('Brought back the files of 1 GeoPDF.');
  expect((await listMapFiles(await idOf(tablet, 'Clay'))).length).toBe(2);
});

test('settings chosen here stay, and limits that were only saved along with them do not', async () => {
  const areaUnit = { name: 'alqueire', sizeM2: 24_200 };
  const { units, ...limits } = DEFAULT_SETTINGS;
  await writeSettings(phone, { ...limits, units: 'imperial', areaUnit, maxWindMs: 7, maxGustMs: 8 });
  await writeSettings(tablet, { ...limits, units, maxGustMs: 9, kpNoGo: 6 });
  expect((await restore(tablet, await backUp(phone))).slice(1)).toEqual([
    'Restored 2 settings.',
    'Kept 2 settings that you chose differently here.',
  ]);
  expect(await readChosenSettings(tablet)).toEqual({
    ...limits,
    units,
    areaUnit,
    maxWindMs: 7,
    maxGustMs: 9,
    kpNoGo: 6,
  });
});

test('Undo drops the settings that a restore brought, also if it brought nothing else, but not one changed since', async () => {
  const areaUnit = { name: 'alqueire', sizeM2: 24_200 };
  await restore(tablet, file);
  await writeSettings(phone, { areaUnit, maxWindMs: 15, maxGustMs: 18 });
  const withSettings = await backUp(phone);
  expect(await restore(phone, withSettings)).toEqual([
    'No new records to add',
    'Already here, and not changed: 2 items.',
  ]);
  await restore(tablet, withSettings);
  await writeSettings(tablet, { maxGustMs: 9 });
  await undoOperation(tablet, (await offers(tablet)).at(-1).id, dropSettings);
  expect([await readChosenSettings(tablet), await totals(tablet)]).toEqual([{ maxGustMs: 9 }, ['Silva 120']]);
});
