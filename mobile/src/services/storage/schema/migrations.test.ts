import { closeCopy, watchStatements } from '@test/sqlite';
import { openVersion1, version1 } from '@test/version1';

jest.mock('@/services/geopdf/files', () => require('@test/memoryMaps'));

const ANA = 'ana@farm.test';
const WORLD = { north: 90, south: -90, west: -180, east: 180 };
const ACCOUNTS = Object.entries(version1.accounts);
const LIBRARY = ['lists', 'measurements', 'outlines', 'undo', 'accountRecords'].map((name) => `../library/${name}`);

function startApp() {
  jest.resetModules();
  const modules = ['../database', '../shapes', '../camera', '@/services/geopdf/records', ...LIBRARY];
  return Object.assign({}, ...modules.map((name) => require(name)));
}

let database, app;
beforeEach(() => {
  database = openVersion1();
  app = startApp();
});
afterEach(() => watchStatements(undefined));
afterAll(closeCopy);

const offers = () => app.read((sql) => app.readUndoOffers(sql, ANA));

test.each(ACCOUNTS)('%s finds all that the last release showed', async (account, before) => {
  await app.read(async (sql) => {
    expect(await app.readTreeRows(sql, account, null, 100)).toMatchObject(before.rows);
    expect(await app.readLayers(sql, account)).toMatchObject(before.layers);
    expect(await app.readUndoOffers(sql, account)).toMatchObject(before.offers);
    for (const { points, figures, ...rest } of before.measurements) {
      const { shapeId, ...found } = await app.readMeasurement(sql, account, rest.id);
      expect(found).toEqual({ ...rest, figures: { ...figures, grossAreaM2: figures.areaM2 } });
      expect(await app.readParts(sql, shapeId)).toEqual([{ outline: points, cutouts: [] }]);
    }
  });
  expect(await app.readOutlinesInView(account, WORLD)).toMatchObject(
    before.outlines.map(({ outline: { line, ground }, ...rest }) => ({
      ...rest,
      outline: { lines: [line], ground },
    })),
  );
  expect(await app.readCamera(account)).toEqual(account === ANA ? version1.camera : null);
  expect(database.all('PRAGMA foreign_key_check')).toEqual([]);
});

test('a rename, a move and a delete from before the upgrade can be undone', async () => {
  for (const { id } of await offers()) expect(await app.undoOperation(ANA, id)).toEqual([]);
  const rows = await app.read((sql) => app.readTreeRows(sql, ANA, null, 100));
  const named = Object.fromEntries(rows.map((row) => [row.name, row]));
  expect(named).toMatchObject({
    Line: { kind: 'distance' },
    'Bow tie': { folderId: null },
    'São João': { itemCount: 0 },
    'Old client': { itemCount: 1, areaM2: expect.closeTo(5000, 0) },
  });
});

test('the purge frees an old shape, and erasing the accounts leaves no point', async () => {
  const pointCount = () => database.get('SELECT count(*) AS count FROM points').count;
  const open = await offers();
  const before = pointCount();
  for (const { id } of open) await app.expireOperation(ANA, id);
  expect(pointCount()).toBe(before - 4);
  for (const [account] of ACCOUNTS) await app.eraseAccountRecords(account);
  expect(pointCount()).toBe(0);
});

test('a draft that cannot be converted stops nothing, and keeps its points', async () => {
  database.exec("UPDATE drafts SET walk = '{cut off' WHERE walk NOTNULL; UPDATE draft_undo_steps SET splice = ''");
  const { draftState, loadDraft } = require('@/services/measuring/draftStore');
  for (const [account, { draft }] of ACCOUNTS) {
    await loadDraft(account);
    expect(draftState()).toMatchObject({ salvaged: true, draft: { sketch: { parts: [{ outline: draft.points }] } } });
  }
});

function everything() {
  const schema = database.all('SELECT type, name, sql FROM sqlite_schema');
  const rows = schema.filter(({ type }) => type === 'table').map(({ name }) => database.all(`SELECT * FROM ${name}`));
  return JSON.stringify([schema, rows, database.all('PRAGMA user_version'), database.all('PRAGMA integrity_check')]);
}

/** Fails the statement of that number. Those before it in the same script have run by then. */
function failAt(number) {
  let count = 0;
  watchStatements((script) => {
    const statements = script.split(/;\n(?!\s*END)/);
    const index = number - count;
    count += statements.length;
    if (!(index in statements)) return;
    database.exec(statements.slice(0, index).join(';\n'));
    throw new Error(`failed: ${statements[index]}`);
  });
}

test('a failure at any statement leaves the old database as it was, and the next try succeeds', async () => {
  const before = everything();
  let failure;
  for (let number = 0; failure?.message !== 'failed: COMMIT'; number++) {
    failAt(number);
    failure = await offers().catch((error) => error);
    expect(failure.message).toMatch(/^failed/);
    expect(everything()).toBe(before);
  }
  watchStatements(undefined);
  expect(await offers()).toHaveLength(3);
  expect(database.get('PRAGMA user_version')).toEqual({ user_version: 3 });
});

test('records from a newer version are refused and left alone', async () => {
  database.exec('PRAGMA user_version = 99');
  const before = everything();
  await expect(offers()).rejects.toThrow('Update the app');
  expect(everything()).toBe(before);
});
