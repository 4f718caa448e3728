// Three phones with wrong clocks work on the same fields and restore each other's backups. Each field has ground of its
// own, so the test knows a twin, and a lost version, without the ids that the app goes by.
import fc from 'fast-check';
import { backUp, newAccount, restore } from '@test/backups';
import { kml, placemark, polygon, squareTuples } from '@test/kmlFiles';
import { addMeasurement, editMeasurement } from '@test/library';
import { sourceOf } from '@test/readBoundaries';
import { importBoundaries } from '@/services/import/importBoundaries';
import { read } from '@/services/storage/database';
import { eraseAccountRecords } from '@/services/storage/library/accountRecords';
import { saveNotes } from '@/services/storage/library/measurements';
import { createFolder } from '@/services/storage/library/nodes';
import { deleteNodes, moveNodes, renameNode } from '@/services/storage/library/operations';
import { expireOperation, readUndoOffers, undoOperation } from '@/services/storage/library/undo';
import { Refusal } from '@/utils/refusal';

jest.mock('@/services/geopdf/files', () => require('@test/memoryMaps'));
jest.mock('./mapFiles', () => require('@test/memoryMaps'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const CLOCK_ERRORS_MS = [0, 3e10, -3e10];
const NAMES = ['North', 'South', 'Silva', '2027'];

/** The live rows. An item's `ground` is its place to the nearest kilometre or so. */
async function rowsOf(account) {
  const rows = await read((sql) =>
    sql.all(
      `SELECT n.id, parent_id AS folderId, name, n.kind, area_m2 AS areaM2, hidden, notes,
         (north + south) / 2 AS lat, (east + west) / 2 AS lon
       FROM nodes n LEFT JOIN measurements m USING (id) LEFT JOIN shapes s ON s.id = m.shape_id
       WHERE account = ? AND deleted_at IS NULL ORDER BY n.rowid`,
      [account],
    ),
  );
  const pathOf = (row) => (row ? `${pathOf(rows.find(({ id }) => id === row.folderId))}/${row.name}` : '');
  return rows.map((row) => ({
    ...row,
    aside: pathOf(row).startsWith('/Other versions'),
    ground: row.kind === 'folder' ? null : `${Math.round(row.lat * 50)} ${Math.round((row.lon + 0.005) * 50)}`,
  }));
}

const itemsOf = (rows) => rows.filter(({ ground }) => ground);
const offersOf = (account) => read((sql) => readUndoOffers(sql, account));

function expectSound(rows) {
  const filed = itemsOf(rows).flatMap(({ aside, ground }) => (aside ? [] : ground));
  expect(filed).toEqual([...new Set(filed)]);
  for (const folder of rows.filter(({ ground }) => !ground)) {
    const sum = rows.reduce((total, row) => total + (row.folderId === folder.id ? row.areaM2 : 0), 0);
    expect(folder.areaM2).toBeCloseTo(sum, 2);
  }
}

const expectHolds = (rows, versions) =>
  expect(
    itemsOf(versions).filter(
      ({ ground, areaM2, notes }) =>
        !rows.some((row) => row.ground === ground && row.areaM2 === areaM2 && row.notes.includes(notes)),
    ),
  ).toEqual([]);

/** A client's file, which changes one field and gains another from one edition to the next. */
const edition = (number) =>
  kml(
    ...NAMES.slice(0, 2 + number).map((name, at) =>
      placemark(name, polygon(squareTuples(at ? 100 : 100 + number, at * 4300))),
    ),
  );

async function play(actions) {
  const phones = CLOCK_ERRORS_MS.map(newAccount);
  const backups = [];
  let count = 0;

  async function merge(account, { answer, undo }, incoming, run) {
    const [before, offered] = [await rowsOf(account), await offersOf(account)];
    await run(async () => answer);
    const after = await rowsOf(account);
    expectHolds(after, [...before, ...incoming]);
    const offer = (await offersOf(account))[offered.length];
    await run(async () => answer);
    expect((await rowsOf(account)).length).toBe(after.length);
    if (!offer) expect(after).toEqual(before);
    if (!offer || !undo) return;
    expect(await undoOperation(account, offer.id)).toEqual([]);
    expect(await rowsOf(account)).toEqual(before);
  }

  for (const action of actions) {
    const account = phones[action.phone];
    jest.setSystemTime(Date.UTC(2027, 0) + CLOCK_ERRORS_MS[action.phone] + ++count * 1000);
    const filed = (await rowsOf(account)).filter(({ aside }) => !aside);
    const pick = (list, number = action.target) => list[number % list.length];
    const [row, item] = [pick(filed), pick(itemsOf(filed))];
    const folderId = pick([null, ...filed.flatMap(({ id, ground }) => (ground ? [] : id))], action.place);
    const name = pick(NAMES, action.place);
    const offers = await offersOf(account);
    const steps = {
      save: () => addMeasurement(account, { name, folderId, lat: count / 10, lon: 10 }),
      folder: () => createFolder(account, folderId, name),
      edit: () =>
        item && editMeasurement(account, item.id, { lat: item.lat, lon: item.lon, radiusDeg: 4e-4 + count * 1e-6 }),
      note: () => item && saveNotes(account, item.id, `${action.undo ? item.notes : ''}<${count}>`),
      rename: () => row && renameNode(account, row.id, name),
      move: () => row && moveNodes(account, [row.id], folderId),
      remove: () => row && deleteNodes(account, [row.id]),
      undo: () => offers.length && undoOperation(account, pick(offers).id),
      wait: async () => {
        for (const { id } of offers) await expireOperation(account, id);
      },
      importFile: () =>
        merge(account, action, [], (ask) =>
          importBoundaries(
            { account, folderId: null, file: sourceOf(edition(action.target % 3)), onProgress() {}, ask },
            'Silva',
            'metric',
          ),
        ),
      async restore() {
        const source = phones[action.place % 3];
        backups.push({ bytes: await backUp(source), rows: await rowsOf(source) });
        const { bytes, rows } = action.target % 3 ? backups.at(-1) : pick(backups, action.place);
        await merge(account, action, rows, (ask) => restore(account, bytes, { ask }));
      },
    };
    const mayRefuse = ['folder', 'rename', 'move'].includes(action.type);
    await Promise.resolve(steps[action.type]()).catch(
      (error) => (mayRefuse && error instanceof Refusal) || Promise.reject(error),
    );
    expectSound(await rowsOf(account));
  }
  for (const account of phones) await eraseAccountRecords(account);
}

const action = fc.record({
  type: fc.constantFrom(
    ...['save', 'folder', 'edit', 'edit', 'note', 'rename', 'move', 'remove', 'undo', 'wait', 'importFile'],
    ...['restore', 'restore', 'restore'],
  ),
  phone: fc.nat(2),
  target: fc.nat(59),
  place: fc.nat(59),
  answer: fc.constantFrom('keep', 'take'),
  undo: fc.nat(3).map((number) => number === 3),
});

beforeAll(() =>
  jest.useFakeTimers({ doNotFake: ['setTimeout', 'setImmediate', 'nextTick', 'queueMicrotask', 'performance'] }),
);
afterAll(() => jest.useRealTimers());

test('no shape or note is lost, no total gains a twin, and Undo gives the library back', () =>
  fc.assert(fc.asyncProperty(fc.noBias(fc.array(action, { minLength: 40, maxLength: 40 })), play), {
    seed: 21,
    numRuns: 20,
    endOnFailure: true,
  }));
