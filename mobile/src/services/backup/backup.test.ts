import fc from 'fast-check';
import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { anyParts } from '@test/arbitraryShapes';
import { addGeoPdf, backUp, everythingOf, newAccount, restore, unzip, zipOf } from '@test/backups';
import { storeDraftOf } from '@test/drafts';
import { readPlacemarks } from '@test/kml';
import { zipOf as packZip } from '@test/kmlFiles';
import { addMeasurement, addTree, dumpTables, fillLibrary } from '@test/library';
import { listStoredMaps } from '@test/memoryMaps';
import { watchStatements } from '@test/sqlite';
import { byHand, lap } from '@test/tracks';
import { version2 } from '@test/version2';
import { INDEX_PATH } from '@/domain/backup/format';
import { REFUSALS } from '@/domain/backup/openBackup';
import { read } from '@/services/storage/database';
import { readTreeRows, saveSortOrder } from '@/services/storage/library/lists';
import { createFolder, setFolderHidden } from '@/services/storage/library/nodes';
import { deleteNodes } from '@/services/storage/library/operations';
import { writeSettings } from '@/services/storage/settings';
import { writeBackup } from './writeBackup';

jest.mock('@/services/geopdf/files', () => require('@test/memoryMaps'));
jest.mock('./mapFiles', () => require('@test/memoryMaps'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const text = fc.oneof(fc.string({ unit: 'grapheme', maxLength: 12 }), fc.constantFrom('"];--', '<a>&', '1e3', 'null'));
const entry = { name: text, parent: fc.nat(), deleted: fc.nat(9).map((n) => n === 5) };
const anyLibrary = fc.record({
  folders: fc.array(fc.record({ ...entry, hidden: fc.boolean() }), { maxLength: 6 }),
  measurements: fc.array(
    fc.record({
      ...entry,
      notes: text,
      kind: fc.constantFrom('area', 'distance'),
      method: fc.constantFrom('gps', 'gpsEdited', 'manual', 'imported'),
      parts: anyParts,
      createdAt: fc.nat().map((seconds) => new Date(seconds * 777).toISOString()),
    }),
    { maxLength: 6 },
  ),
  geoPdfs: fc.array(
    fc.record({
      ...entry,
      opacity: fc.nat(100).map((percent) => percent / 100),
      visible: fc.boolean(),
      files: fc.dictionary(fc.constantFrom('source.pdf', 'tiles/3-1-2', 'tiles/15-7-9'), text),
    }),
    { maxLength: 3 },
  ),
  settings: fc.record({ units: fc.constantFrom('metric', 'imperial'), maxWindMs: fc.nat(30) }, { requiredKeys: [] }),
  order: fc.constantFrom(null, 'date', 'size'),
});

async function build({ folders, measurements, geoPdfs, settings, order }) {
  const [account, folderIds, deleted] = [newAccount(), [null], []];
  async function add(rows, store) {
    for (const [number, row] of rows.entries()) {
      const id = await store({
        ...row,
        name: `${number}${row.name}`,
        folderId: folderIds[row.parent % folderIds.length],
      });
      if (row.deleted) deleted.push(id);
    }
  }
  await add(folders, async ({ folderId, name, hidden }) => {
    folderIds.push(await createFolder(account, folderId, name));
    await setFolderHidden(account, folderIds.at(-1), hidden);
    return folderIds.at(-1);
  });
  await add(measurements, (row) => addMeasurement(account, row));
  await add(geoPdfs, (row) => addGeoPdf(account, row));
  await deleteNodes(account, deleted);
  await writeSettings(account, settings);
  if (order) await saveSortOrder(account, order);
  return account;
}

const ANA = newAccount();
let file, whole, empty;
beforeAll(async () => {
  const { Silva } = await addTree(ANA, { 'Silva/': { Pond: { notes: 'Limed' }, Fence: { kind: 'distance' } } });
  await addGeoPdf(ANA, { folderId: Silva });
  await writeSettings(ANA, { units: 'imperial' });
  [file, whole, empty] = [await backUp(ANA), await everythingOf(ANA), await everythingOf(newAccount())];
});
afterEach(() => watchStatements(undefined));

test('any library comes back equal in every stored value, and a second restore changes nothing', () =>
  fc.assert(
    fc.asyncProperty(anyLibrary, async (library) => {
      const [source, target] = [await build(library), newAccount()];
      const [before, bytes] = [await everythingOf(source), await backUp(source)];
      await restore(target, bytes);
      expect(await everythingOf(target)).toEqual(before);
      expect((await restore(target, bytes))[0]).toBe('No new records to add');
      await restore(source, await backUp(target));
      expect([await everythingOf(source), await everythingOf(target)]).toEqual([before, before]);
    }),
    { seed: 1, numRuns: 30, endOnFailure: true },
  ));

test('a library of many batches comes back whole, with progress that only rises', async () => {
  const [source, target] = [newAccount(), newAccount()];
  await fillLibrary(source, { measurements: 60, folders: 10, pointCount: 200 });
  const [out, back] = [[], []];
  const bytes = await backUp(source, (share) => out.push(share));
  expect(await restore(target, bytes, { onProgress: (share) => back.push(share) })).toEqual([
    'Added 10 folders, 60 measurements',
  ]);
  expect(await everythingOf(target)).toEqual(await everythingOf(source));
  for (const shares of [out, back]) {
    expect(shares).toEqual([...shares].sort((a, b) => a - b));
    expect([shares[0] < 0.5, shares.at(-2)]).toEqual([true, expect.closeTo(1)]);
  }
  expect(readPlacemarks((await unzip(bytes))['measurements.kml'])).toHaveLength(60);
});

test('the file holds nothing of an account, its own or another', async () => {
  await addTree(newAccount(), { 'Private/': { Secret: {} } });
  const entries = await unzip(await backUp(ANA));
  expect(Object.keys(entries)).toEqual([
    INDEX_PATH,
    'shapes/0.json',
    'measurements.kml',
    'geopdfs/0/source.pdf',
    'geopdfs/0/tiles/15-7-9',
  ]);
  expect(JSON.stringify(entries)).not.toMatch(/Private|Secret|farm\.test|token/);
});

test.each([
  [
    'a recording walk',
    'recording',
    4,
    { name: 'Walk (unfinished)', kind: 'area', area_m2: expect.closeTo(10_000, -1) },
  ],
  ['a drawing of two points', null, 2, { name: 'Drawing (unfinished)', kind: 'distance' }],
])('%s is backed up, and returns once, outside every folder', async (_, state, count, expected) => {
  const [source, target] = [newAccount(), newAccount()];
  const { Silva } = await addTree(source, { 'Silva/': { North: {} } });
  await addGeoPdf(source, { folderId: Silva, files: {} });
  await storeDraftOf(source, 'area', byHand(lap(100).slice(0, count)), state);
  expect(
    await writeBackup(
      source,
      () => {},
      () => {},
    ),
  ).toEqual([
    'The backup holds 1 folder, 1 measurement and the measurement in progress',
    `That will be restored as “${expected.name}”, outside your folders.`,
    'It lacks the files of 1 GeoPDF, since this device has none.',
  ]);
  const bytes = await backUp(source);
  expect(readPlacemarks((await unzip(bytes))['measurements.kml'])).toHaveLength(2);
  for (let time = 0; time < 2; time++) await restore(target, bytes);
  expect((await everythingOf(target)).library.filter(({ name }) => name !== 'Silva')).toMatchObject([expected]);
});

const withOgrinfo = spawnSync('ogrinfo', ['--version']).error ? test.skip : test;

withOgrinfo("GDAL opens the backup's KML straight from the zip", () => {
  const folder = mkdtempSync(join(tmpdir(), 'backup-'));
  writeFileSync(join(folder, 'backup.zip'), file);
  const report = `${execFileSync('ogrinfo', ['-ro', '-al', `/vsizip/${folder}/backup.zip/measurements.kml`])}`;
  rmSync(folder, { recursive: true });
  expect(report).toMatch(/Layer name: Silva[^]*= Fence[^]*LINESTRING[^]*= Pond[^]*POLYGON/);
});

test('a version 1 file, as the first release with backups wrote it, is still restored', async () => {
  const account = newAccount();
  await restore(account, new Uint8Array(readFileSync(require.resolve('@test/backup-version1.zip'))));
  expect(await everythingOf(account)).toMatchObject({
    settings: { units: 'imperial' },
    layers: [{ name: 'Soil' }],
    library: [{ name: 'Silva', item_count: 3, area_m2: expect.closeTo(whole.library[0].area_m2, 3) }],
  });
});

test('a backup that commit 6aadd65 wrote is restored whole', async () => {
  const account = newAccount();
  await restore(account, new Uint8Array(readFileSync(require.resolve('@test/version2/backup.zip'))));
  expect(await read((sql) => readTreeRows(sql, account, null, 100))).toMatchObject(
    version2.backedUp.map(({ id, folderId, path, ...row }) => row),
  );
  expect(await everythingOf(account)).toMatchObject({
    settings: { units: 'imperial', maxWindMs: 7 },
    layers: [{ name: 'Soil' }],
  });
});

/** Restores into an empty account, which must end up with all of Ana's library or none. Resolves to the failure. */
async function tryRestore(bytes, onProgress?) {
  const [account, maps] = [newAccount(), await listStoredMaps()];
  const failure = await restore(account, bytes, { onProgress }).then(
    () => null,
    ({ message }) => message,
  );
  watchStatements(undefined);
  expect(await everythingOf(account)).toEqual(failure === null ? whole : empty);
  if (failure !== null) expect(await listStoredMaps()).toEqual(maps);
  return failure;
}

test('a damaged file gives a named refusal or the whole library', () => {
  const place = fc.noBias(fc.nat(file.length - 1));
  const bytes = fc.array(fc.nat(255), { maxLength: 6 });
  const damage = fc.oneof(
    fc.tuple(place, bytes).map(([at, put]) => [at, put.length, put]),
    fc.tuple(place, fc.nat(40), bytes),
    fc.tuple(place, fc.constant(Infinity), fc.constant([])),
  );
  return fc.assert(
    fc.asyncProperty(damage, async ([at, removed, put]) => {
      const damaged = [...file];
      damaged.splice(at, removed, ...put);
      expect([null, ...Object.values(REFUSALS)]).toContain(await tryRestore(new Uint8Array(damaged)));
    }),
    { seed: 2, numRuns: 150 },
  );
});

const edit = (path, change) => (entries) => {
  const value = JSON.parse(entries[path]);
  change(value);
  entries[path] = JSON.stringify(value);
};

test.each([
  ['a newer version', edit(INDEX_PATH, (index) => Object.assign(index, { version: 3, folders: 'other' })), 'newer'],
  ['no index', (entries) => delete entries[INDEX_PATH], 'foreign'],
  ['no shapes', (entries) => delete entries['shapes/0.json'], 'damaged'],
  ['a tile missing', (entries) => delete entries['geopdfs/0/tiles/15-7-9'], 'damaged'],
  ['text that is not JSON', (entries) => (entries['shapes/0.json'] = '[{'), 'damaged'],
  ['a folder inside itself', edit(INDEX_PATH, ({ folders }) => (folders[0].folder = 0)), 'damaged'],
  ['an unknown folder', edit(INDEX_PATH, ({ geoPdfs }) => (geoPdfs[0].folder = 1)), 'damaged'],
  ['a shape too few', edit('shapes/0.json', (shapes) => shapes.pop()), 'damaged'],
  ['a latitude of 91°', edit('shapes/0.json', (shapes) => (shapes[1].parts[0].outline[0][0] = 91)), 'damaged'],
])('a sound zip with %s is refused', async (_, change, reason) => {
  const entries = await unzip(file);
  change(entries);
  expect(await tryRestore(await zipOf(entries))).toBe(REFUSALS[reason]);
});

test('a cut-off file is called that, and not a file of another kind', async () => {
  for (const length of [60, file.length - 30]) expect(await tryRestore(file.slice(0, length))).toBe(REFUSALS.damaged);
});

test('a backup that was unzipped and zipped again is restored, without any stray file', async () => {
  const entries = { ...(await unzip(file)), '.DS_Store': '', 'geopdfs/0/Thumbs.db': '', 'geopdfs/0/tiles/../../x': '' };
  const nested = Object.entries(entries).map(([name, contents]) => [`my backup/${name}`, contents]);
  expect(await tryRestore(await zipOf(Object.fromEntries(nested.reverse())))).toBeNull();
});

test('so is one with backslashes, and one inside another zip', async () => {
  const entries = Object.entries(await unzip(file)).map(([name, text]) => [`a/${name}`.replaceAll('/', '\\'), text]);
  expect(await tryRestore(packZip(Object.fromEntries(entries)))).toBeNull();
  expect(await tryRestore(packZip({ 'Download/read me.txt': 'x', 'Download/backup.zip': file }))).toBeNull();
  const photos = packZip({ 'gate.jpg': 'x' });
  expect(await tryRestore(packZip({ 'a.zip': photos, 'field-mapping-backup-2027-01-10.zip': file }))).toBeNull();
});

const failAt = (number) => () => {
  if (number-- === 0) throw new Error('Stopped');
};

test('a failure at any statement, or Cancel at any step, changes nothing', async () => {
  const failing = (number) => (watchStatements(failAt(number)), tryRestore(file));
  for (const attempt of [failing, (number) => tryRestore(file, failAt(number))]) {
    let number = 0;
    for (let failure; (failure = await attempt(number)) !== null; number++) expect(failure).toBe('Stopped');
    expect(number).toBeGreaterThan(5);
  }
});

test('a backup stops at any write that fails, or at Cancel, and touches no record', async () => {
  const before = await dumpTables();
  const ignore = () => {};
  for (const attempt of [(stop) => writeBackup(ANA, stop, ignore), (stop) => writeBackup(ANA, ignore, stop)]) {
    let steps = 0;
    await attempt(() => void steps++);
    for (let number = 0; number < steps; number++) await expect(attempt(failAt(number))).rejects.toThrow('Stopped');
  }
  expect(await dumpTables()).toEqual(before);
});
