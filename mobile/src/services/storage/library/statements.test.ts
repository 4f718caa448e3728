import { addMeasurement, dumpTables, editMeasurement, fillLibrary } from '@test/library';
import { watchStatements } from '@test/sqlite';
import { read } from '../database';
import { eraseAccountRecords } from './accountRecords';
import { duplicateNodes } from './duplicate';
import { readSubfolders, readTreeRows, saveSortOrder } from './lists';
import { saveNotes } from './measurements';
import { readOutlinesInView } from './outlines';
import { createFolder, setFolderHidden, setFolderOpen } from './nodes';
import { deleteNodes, moveNodes, renameNode } from './operations';
import { searchRows } from './search';
import { showOnMap } from './showOnMap';
import { expireOperation, readUndoOffers, undoOperation } from './undo';

const ANA = 'ana@farm.test';
const TABLES = ['nodes', 'measurements', 'shapes', 'points', 'operations', 'purged_folders', 'preferences'];

afterEach(async () => {
  watchStatements(undefined);
  await eraseAccountRecords(ANA);
});

const after = (first, then) => async (library) => {
  await first(library);
  const [{ id }] = await read((sql) => readUndoOffers(sql, ANA));
  return () => then(ANA, id);
};
const directly = (operation) => async (library) => () => operation(library);

const remove = ({ clients }) => deleteNodes(ANA, clients.slice(1));
const move = ({ clients, plots }) => moveNodes(ANA, [...clients.slice(1), ...plots], clients[0]);
const rename = ({ clients }) => renameNode(ANA, clients[0], 'Silva');
const duplicate = ({ clients }) => duplicateNodes(ANA, clients);
const edit = ({ plots }) => editMeasurement(ANA, plots[0], { lengthM: 70 });

/** Each prepares a library and returns the operation on it. */
const OPERATIONS = Object.entries({
  'create a folder': directly(({ clients }) => createFolder(ANA, clients[0], 'New')),
  save: directly(({ clients }) => addMeasurement(ANA, { name: 'New', folderId: clients[0] })),
  'edit notes': directly(({ plots }) => saveNotes(ANA, plots[0], 'Wet')),
  open: directly(({ clients }) => setFolderOpen(ANA, clients[0], true)),
  hide: directly(({ clients }) => setFolderHidden(ANA, clients[0], true)),
  sort: directly(() => saveSortOrder(ANA, 'size')),
  'show on the map': async ({ clients: [id] }) => {
    await setFolderHidden(ANA, id, true);
    return () => showOnMap(ANA, { id, folderId: null });
  },
  rename: directly(rename),
  move: directly(move),
  delete: directly(remove),
  'undo a rename': after(rename, undoOperation),
  'undo a move': after(move, undoOperation),
  'undo a delete': after(remove, undoOperation),
  duplicate: directly(duplicate),
  'undo a duplicate': after(duplicate, undoOperation),
  'undo a move with the delete that followed it': after(
    (library) => move(library).then(() => remove(library)),
    undoOperation,
  ),
  'edit a shape': directly(edit),
  'undo an edit': after(edit, undoOperation),
  'purge a replaced shape': after(edit, expireOperation),
  purge: after(remove, expireOperation),
  erase: directly(() => eraseAccountRecords(ANA)),
});

async function statementsOf(work) {
  const statements = [];
  watchStatements((statement) => statements.push(statement));
  await work();
  watchStatements(undefined);
  return statements;
}

test.each(OPERATIONS)('%s: a failure at any statement leaves the state from before', async (_, prepare) => {
  const operation = await prepare(await fillLibrary(ANA, { measurements: 15, folders: 20 }));
  const before = await dumpTables(TABLES);
  let failed;
  for (let failAt = 0; failed !== 'COMMIT'; failAt++) {
    let count = 0;
    watchStatements((statement) => {
      if (count++ !== failAt) return;
      failed = statement;
      throw new Error('disk full');
    });
    await expect(operation()).rejects.toThrow('disk full');
    watchStatements(undefined);
    expect(await dumpTables(TABLES)).toEqual(before);
  }
  const statements = await statementsOf(operation);
  expect(statements.filter((statement) => statement.startsWith('BEGIN'))).toHaveLength(1);
  expect(await dumpTables(TABLES)).not.toEqual(before);
});

test.each(OPERATIONS)('%s: the statements are the same for a library ten times as large', async (_, prepare) => {
  const small = await statementsOf(await prepare(await fillLibrary(ANA, { measurements: 15, folders: 20 })));
  await eraseAccountRecords(ANA);
  const large = await statementsOf(await prepare(await fillLibrary(ANA, { measurements: 150, folders: 200 })));
  expect(large).toEqual(small);
});

test('lists, totals, search and outlines read no points', async () => {
  const library = await fillLibrary(ANA, { measurements: 15, folders: 20 });
  const statements = await statementsOf(async () => {
    await read((sql) => readTreeRows(sql, ANA, null, 100));
    await read((sql) => readSubfolders(sql, ANA, null));
    await read((sql) => searchRows(sql, ANA, { search: 'plot', folderId: null }, 100));
    await readOutlinesInView(ANA, { north: 90, south: -90, west: -180, east: 180 });
    await move(library);
    await remove(library);
  });
  expect(statements.filter((statement) => /\bpoints\b/.test(statement))).toEqual([]);
});
