import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { closeReport, downloadBackup, pickBackup } from './support/backup';
import { openDetail } from './support/detail';
import { expect, test as base } from './support/fixtures';
import { buildPdf, importMap, startImport, storedMaps, utmSheet } from './support/geoPdf';
import { FARM_KML, zipOf } from './support/kmlFiles';
import { act, enterName, expand, expectListed, row, undo } from './support/library';
import { expectPoints, finishAndSave } from './support/map';
import { Phone } from './support/phone';
import { loadStorage, withStorage } from './support/storage';
import { tapOn } from './support/tap';

const test = base.extend<{ newPhone: Phone }>({
  newPhone: async ({ backend }, use) => {
    const phone = await new Phone(backend.url, { width: 360, height: 640 }).launch();
    await use(phone);
    await phone.close();
    expect(phone.errors).toEqual([]);
  },
});

const BLUE_MAP = buildPdf({ entries: utmSheet().iso, content: '0 0 1 rg 0 0 690 540 re f' });

async function colourInTheMap({ page }: Phone) {
  const picture = await page.screenshot({ clip: { x: 140, y: 380, width: 1, height: 1 } });
  return [...(await sharp(picture).removeAlpha().raw().toBuffer())].map((value) => Math.round(value / 255));
}

const filesOf = async (phone: Phone) => (await storedMaps(phone)).map((names) => names.sort());

const valuesOf = (phone: Phone, account: string) =>
  withStorage(phone, (storage) => storage.storedValues(account), ['@test/storedValues']);

const square = (side: number) =>
  [
    [-1, -1],
    [-1, 1],
    [1, 1],
    [1, -1],
  ].map(([north, east]) => ({
    ...{ lat: -22.7 + (north * side) / 3, lon: -47.6 + (east * side) / 7 },
    ...{ elevM: 600 + 1 / 3, accuracyM: 0.1 + 0.2, t: '2027-01-06T12:00:00.000Z', afterGap: false },
  }));

test('a second browser restores a backup, and shows the same totals, shapes and GeoPDFs', async ({
  phone,
  email,
  newPhone,
}, info) => {
  const picture = (of: Phone, name: string) => of.page.screenshot({ path: info.outputPath(`${name}.png`) });
  await withStorage(phone, async (storage) => {
    await storage.fillLibrary(email, { measurements: 12, folders: 10 });
    await storage.addMeasurement(email, { name: 'Pond', parts: [{ outline: square(0.01), cutouts: [square(0.002)] }] });
  });
  await importMap(phone, 'Soil', BLUE_MAP);
  const rows = await phone.page.getByTestId('library-row').allTextContents();
  await phone.openTab('Settings');
  await expect(phone.text('No backup made yet')).toBeVisible();
  const file = await downloadBackup(phone);
  expect(file.name).toMatch(/^field-mapping-backup-\d{4}-\d\d-\d\d\.zip$/);
  await picture(phone, 'made');
  await closeReport(phone, 'The backup holds 10 folders, 13 measurements, 1 GeoPDF');
  await expect(phone.text(/^Last backup made \d/)).toBeVisible();

  const newEmail = await newPhone.signUp();
  await newPhone.setOffline(true);
  await newPhone.openTab('Library');
  await expect(newPhone.text('No maps or measurements yet')).toBeVisible();
  await picture(newPhone, 'empty');
  await pickBackup(newPhone, file.path);
  await closeReport(newPhone, 'Added 10 folders, 13 measurements, 1 GeoPDF');
  await expect(newPhone.page.getByTestId('library-row')).toHaveText(rows);
  expect(await filesOf(newPhone)).toEqual(await filesOf(phone));
  await act(newPhone, 'Soil', 'Show on map');
  await expect.poll(() => colourInTheMap(newPhone)).toEqual([0, 0, 1]);

  await newPhone.openTab('Library');
  await pickBackup(newPhone, file.path, 'Import');
  await expect(newPhone.text('Already here, and not changed: 14 items.')).toBeVisible();
  await picture(newPhone, 'again');
  expect(await valuesOf(newPhone, newEmail)).toEqual(await valuesOf(phone, email));
  await openDetail(newPhone, 'Pond');
});

test("two people import a client's file and change a limit each, and a restore doubles nothing and can be undone", async ({
  phone,
}) => {
  async function work(limit: string, value: string) {
    await startImport(phone, { name: 'Silva.kml', buffer: Buffer.from(FARM_KML) });
    await closeReport(phone, '2 areas, 5.91 ha');
    await phone.press('Dismiss');
    await phone.openTab('Settings');
    await phone.page.getByLabel(limit).fill(value);
    await phone.press('Save thresholds');
  }
  await work('Max wind', '7');
  const file = await downloadBackup(phone);
  await closeReport(phone, 'The backup holds');
  await phone.signOut();
  await phone.signUp();
  await work('Max gust', '9');
  await pickBackup(phone, file.path);
  await closeReport(phone, 'Restored 1 setting.');
  await expect(phone.page.getByLabel('Max wind')).toHaveValue('7');
  await expect(phone.page.getByLabel('Max gust')).toHaveValue('9');
  await phone.openTab('Library');
  await expect(row(phone, 'Silva')).toContainText('5.91 ha');
  await undo(phone, 'Restored a backup');
  await phone.openTab('Settings');
  await expect(phone.page.getByLabel('Max wind')).toHaveValue('10');
  await expect(phone.page.getByLabel('Max gust')).toHaveValue('9');
});

test('a restore asks about an edit, keeps the other version out of the total, and has an Undo', async ({
  phone,
  email,
}, info) => {
  const ids = await withStorage(phone, (storage) =>
    storage.addTree(email, { 'Silva/': { North: { areaM2: 90_000 }, South: { areaM2: 10_000, lat: -22.71 } } }),
  );
  await phone.openTab('Settings');
  const file = await downloadBackup(phone);
  await withStorage(phone, async (storage) => {
    await storage.editMeasurement(email, ids.North, { areaM2: 45_000, radiusDeg: 0.0007 });
    await storage.moveNodes(email, [ids.South], null);
    await storage.write([], (sql) => sql.run('DELETE FROM operations'));
  });
  await phone.page.setViewportSize({ width: 360, height: 640 });
  for (const [answer, listed, total] of [
    ["Keep this phone's", ['Other versions', 'Silva', 'South'], '4.50 ha'],
    ["Take the backup's", ['Other versions', 'Silva'], '10.00 ha'],
  ] as const) {
    await phone.openTab('Settings');
    await pickBackup(phone, file.path);
    await expect(phone.text('2 records differ from the backup')).toBeVisible();
    await phone.page.screenshot({ path: info.outputPath('question.png') });
    await phone.press(answer);
    await expect(phone.text('Put 1 other version in the hidden folder “Other versions”.')).toBeVisible();
    await phone.page.screenshot({ path: info.outputPath('report.png') });
    await phone.press('Show on map');
    await phone.openTab('Library');
    await expectListed(phone, [...listed]);
    await expect(row(phone, 'Silva')).toContainText(total);
    await phone.press('Undo');
    await expectListed(phone, ['Silva', 'South']);
    await expect(row(phone, 'Silva')).toContainText('4.50 ha');
  }
});

/** The same backup, as some Windows programs zip it again. */
async function withBackslashes(bytes: Buffer) {
  const { openZip, bytesSource } = loadStorage(':memory:', ['@/domain/zip']);
  const files = {};
  for (const { name, read } of await openZip(bytesSource(bytes))) {
    const pieces = [];
    await read((piece) => void pieces.push(Buffer.from(piece)));
    files[`copy/${name}`.replaceAll('/', '\\')] = Buffer.concat(pieces);
  }
  return zipOf(files);
}

// Each account stands for a phone: it has its own records, and meets the others only through files.
test('an edit outlives renames that come by way of a third phone, in backups that were zipped again', async ({
  phone,
  email,
}, info) => {
  async function backUpAndLeave() {
    await phone.openTab('Settings');
    const bytes = readFileSync((await downloadBackup(phone)).path);
    await closeReport(phone, 'The backup holds');
    await phone.signOut();
    return bytes;
  }
  async function restoreOnNewPhone(bytes: Buffer) {
    await phone.signUp();
    await phone.openTab('Settings');
    await pickBackup(phone, bytes);
    await closeReport(phone, 'Added 1 folder, 1 measurement');
  }
  async function takeTheBackups(bytes: Buffer, button?: string) {
    await pickBackup(phone, bytes, button);
    await expect(phone.text('This phone: “North”, 4.50 ha')).toContainText('The backup: “Top”, 9.00 ha');
    await expect(phone.text('This phone: “Silva”')).toContainText('The backup: “Souza”');
    await phone.page.screenshot({ path: info.outputPath('question.png') });
    await phone.press("Take the backup's");
    await closeReport(phone, "Took the backup's version of 2 items.");
  }
  await phone.page.setViewportSize({ width: 360, height: 640 });
  const ids = await withStorage(phone, (storage) =>
    storage.addTree(email, { 'Silva/': { North: { areaM2: 90_000 } } }),
  );
  const original = await backUpAndLeave();
  await withStorage(phone, (storage) =>
    storage.editMeasurement(email, ids.North, { areaM2: 45_000, radiusDeg: 0.0007 }),
  );
  await phone.signIn(email);
  const edited = await backUpAndLeave();

  await restoreOnNewPhone(original);
  await phone.openTab('Library');
  await expand(phone, 'Silva');
  for (const [name, newName] of [
    ['North', 'Top'],
    ['Silva', 'Souza'],
  ]) {
    await act(phone, name, 'Rename');
    await enterName(phone, newName, 'Save');
  }
  const renamed = await backUpAndLeave();

  await restoreOnNewPhone(edited);
  await takeTheBackups(await withBackslashes(renamed));
  const third = await backUpAndLeave();

  await phone.signIn(email);
  await phone.openTab('Library');
  await takeTheBackups(zipOf({ 'Download/backup.zip': third }), 'Import');
  await expect(row(phone, 'Souza')).toContainText('9.00 ha');
  await expect(row(phone, 'Other versions')).toContainText('4.50 ha');
  await undo(phone, 'Restored a backup');
  await expect(row(phone, 'Other versions')).toBeHidden();
  await expect(row(phone, 'Silva')).toContainText('4.50 ha');
});

test('a damaged draft is set aside, and what can be read of it is saved', async ({ phone, email }, info) => {
  await withStorage(
    phone,
    async (storage) => {
      await storage.storeDraftOf(email, 'area', square(0.002));
      await storage.write([], (sql) => sql.run(`INSERT INTO draft_steps SELECT id, 1, '{"cut off' FROM drafts`));
    },
    ['@test/drafts'],
  );
  await phone.page.setViewportSize({ width: 360, height: 640 });
  await expect(phone.text('was damaged and has been set aside')).toBeVisible();
  await expectPoints(phone, 4);
  await phone.page.screenshot({ path: info.outputPath('damaged.png') });
  await finishAndSave(phone, 'Rescued');
  await phone.openTab('Library');
  await expectListed(phone, ['Rescued']);
});

test('a backup made from the deletion sheet brings records, the open walk and settings to the next account', async ({
  phone,
  email,
}, info) => {
  await withStorage(
    phone,
    async (storage) => {
      await storage.addTree(email, { North: { areaM2: 40_468.6 } });
      await storage.storeDraftOf(email, 'area', square(0.002), 'paused');
    },
    ['@test/drafts'],
  );
  await phone.page.setViewportSize({ width: 360, height: 640 });
  await phone.openTab('Settings');
  await tapOn(phone.text('Imperial'));
  await phone.page.screenshot({ path: info.outputPath('settings.png') });
  await phone.press('Request data deletion');
  await phone.page.screenshot({ path: info.outputPath('deletion.png') });
  const file = await downloadBackup(phone, 'Back up first');
  await closeReport(phone, 'The backup holds 1 measurement and the measurement in progress');
  await tapOn(phone.page.getByRole('switch', { name: 'I understand' }));
  await phone.press('Delete account and records');

  await phone.signUp();
  await phone.openTab('Settings');
  await pickBackup(phone, file.path);
  await closeReport(phone, 'Added 2 measurements');
  await phone.openTab('Library');
  await expect(row(phone, 'North')).toContainText('10.00 ac');
  await expectListed(phone, ['North', 'Walk (unfinished)']);
});

/** Keeps the first statement with these words from SQLite, until the page's `goOn()` is called. */
const holdBefore = ({ page }: Phone, words: string) =>
  page.evaluate(`{
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message) {
      if (!message.data?.source?.includes('${words}')) return postMessage.call(this, message);
      Worker.prototype.postMessage = postMessage;
      window.goOn = () => this.postMessage(message);
    };
    window.goOn = null;
  }`);

test('a cut-off file, another kind of file, Cancel and a kill each change nothing', async ({ phone, email }) => {
  // The kill comes when all of this is staged, in the middle of publishing it.
  await withStorage(phone, (storage) =>
    storage.fillLibrary(email, { measurements: 300, folders: 10, pointCount: 300 }),
  );
  await importMap(phone, 'Soil', BLUE_MAP);
  await phone.openTab('Settings');
  const file = readFileSync((await downloadBackup(phone)).path);
  await closeReport(phone, 'The backup holds');
  await phone.signOut();
  await phone.signUp();
  await phone.openTab('Settings');

  await pickBackup(phone, file.subarray(0, -100));
  await closeReport(phone, 'This backup is cut off or damaged');
  await pickBackup(phone, BLUE_MAP);
  await closeReport(phone, 'This file is not a Field Mapping backup');

  const cancel = () => phone.press('Cancel').then(() => phone.page.evaluate('window.goOn()'));
  for (const [statement, stop] of [
    ['INSERT INTO points', cancel],
    ['added_by = ?', () => phone.restart()],
  ] as const) {
    await phone.openTab('Settings');
    await holdBefore(phone, statement);
    await pickBackup(phone, file);
    await phone.page.waitForFunction('!!window.goOn', null, { timeout: 90_000 });
    await stop();
    await phone.openTab('Library');
    await expect.poll(async () => (await storedMaps(phone)).length).toBe(1);
    await expect(phone.text('No maps or measurements yet')).toBeVisible();
  }
  await phone.openTab('Settings');
  await pickBackup(phone, file);
  await closeReport(phone, 'Added 10 folders, 300 measurements, 1 GeoPDF');
  await phone.openTab('Library');
  await expectListed(phone, ['Client 1', 'Soil']);
  const check = await withStorage(phone, (storage) => storage.read((sql) => sql.all('PRAGMA integrity_check')));
  expect(check).toEqual([{ integrity_check: 'ok' }]);
});

test('the browser is asked to keep the records', async ({ phone }) => {
  await phone.page.addInitScript('navigator.storage.persist = async () => (window.askedToKeep = true)');
  await phone.page.reload();
  await expect.poll(() => phone.page.evaluate('window.askedToKeep')).toBe(true);
});
