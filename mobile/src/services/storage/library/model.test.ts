// Random histories, run against SQLite and against a plain model, to hold two rules:
// 1. What is ticked is what is acted on.
// 2. An Undo leaves the Library as if the operations that it names had never happened, so undoing everything, in any
//    order, restores everything.
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { idsOf, Model, Tree, update } from '@test/libraryModel';

const ANA = 'ana@farm.test';
const NAMES = ['Silva', 'SILVA', 'São', 'Sa\u0303o', '2026', 'Silva (2)'];
const LIBRARY = [
  'nodes',
  'measurements',
  'operations',
  'duplicate',
  'changes',
  'offers',
  'undo',
  'lists',
  'selection',
  'accountRecords',
];

let app, model;

/** Loads the modules as a new start of the app does. */
function startApp() {
  jest.resetModules();
  const modules = ['../database', '@/domain/library/selection', '@/utils/refusal', '@test/library'];
  app = Object.assign({}, ...[...modules, ...LIBRARY.map((name) => `./${name}`)].map((name) => require(name)));
}

const read = (reader, ...rest) => app.read((sql) => reader(sql, ANA, ...rest));
const pick = (list, n) => list[n % list.length];
const pickFolderId = (n) => pick([...model.tree.folders().reverse(), null], n)?.id ?? null;
const pickMeasurement = (n) =>
  pick(
    model.tree.rows.filter((row) => row.size),
    n,
  );

/** Sizes are stored in sevenths, which do not add up exactly in binary. */
const sevenths = (value) => Math.round(value * 7e2) / 1e2;
const figuresOf = (size) => (size % 3 ? { areaM2: size / 7 } : { lengthM: size / 7 });
const shapeOf = (size) => ({ kind: size % 3 ? 'area' : 'distance', size });

const readNodes = () => app.read((sql) => sql.all('SELECT * FROM nodes WHERE deleted_at IS NULL ORDER BY rowid'));

function asRow({ id, parent_id, name, kind, area_m2, length_m }) {
  return { id, folderId: parent_id, name, kind, size: kind === 'folder' ? 0 : sevenths(area_m2 + length_m) };
}

/** Runs `action`, which must be refused exactly if `change` would spoil the tree. */
async function attempt(change, action) {
  if (!model.tree.after(change).isSound()) return void (await expect(action()).rejects.toBeInstanceOf(app.Refusal));
  await action();
  return change;
}

/** Taps and holds rows of the list, and checks the ticks and the selection bar against the model's own ticks. */
async function select(gestures) {
  const { tree } = model;
  const listed = await read(app.readTreeRows, null, 1000);
  let [ids, ticked, last] = [new Set(), [], undefined];
  for (const { target, hold } of listed.length > 0 ? gestures : []) {
    const row = pick(listed, target);
    if (hold && last) {
      ids = new Set([...ids, ...app.rangeOf(listed, last.id, row, [])]);
      const [top, bottom] = [listed.indexOf(last), listed.indexOf(row)].sort((a, b) => a - b);
      const covered = idsOf([...listed.slice(top, bottom), ...tree.within([listed[bottom].id])]);
      const endsInside = idsOf(tree.above(listed[bottom]));
      ticked = idsOf(tree.within([...ticked, ...covered.filter((id) => !endsInside.includes(id))]));
    } else {
      ids = await read(app.toggleTick, ids, row);
      const line = idsOf([...tree.above(row), ...tree.within([row.id])]);
      ticked = ticked.includes(row.id)
        ? ticked.filter((id) => !line.includes(id))
        : idsOf(tree.within([...ticked, row.id]));
    }
    last = row;
  }
  const selection = await read(app.readSelection, ids, { folderId: null, search: '' });
  expect([
    idsOf(listed.filter((row) => app.isTicked(selection.ids, row))),
    selection.count,
    sevenths(selection.areaM2),
  ]).toEqual([idsOf(listed.filter(({ id }) => ticked.includes(id))), ticked.length, tree.totals(ticked)[1]]);
  expect(countIn(selection.description)).toBe(ticked.length);
  return { ticked, ids: [...selection.ids] };
}

/** How many rows a text such as "Moved “2026” to “Silva”: 1 folder, 3 measurements" speaks of. */
function countIn(text) {
  const counts =
    text
      .replace(/ (to|from) “.*?”/, '')
      .replace(/“.*?”/, '1')
      .match(/\d+/g) ?? [];
  return counts.reduce((sum, count) => sum + Number(count), 0);
}

const areasOf = (tree) => tree.rows.filter((row) => row.kind === 'area');

/** Puts areas of these sizes in the place of `rows`, as Split and Merge do. */
async function replaced(rows, sizes, name, folderId) {
  const added = sizes.map((size) => ({ id: randomUUID(), folderId, name: name.normalize(), kind: 'area', size }));
  const removedIds = idsOf(rows);
  await app.write(['library'], async (sql) => {
    const stored = [];
    for (const row of added) {
      const shape = await app.storeRing(sql, { areaM2: row.size / 7 });
      stored.push({ ...row, notes: '', createdAt: new Date().toISOString(), shape });
    }
    await app.replaceMeasurements(sql, ANA, { summary: 'Reshaped', removedIds, added: stored });
  });
  return { added, removedIds };
}

/** Each returns the change that it made, if any. */
const OPERATIONS = {
  async rename({ target, name }) {
    const row = pick(model.tree.rows, target);
    if (!row || row.name === name.normalize()) return;
    return attempt({ updates: [update(row, { name: name.normalize() })] }, () => app.renameNode(ANA, row.id, name));
  },
  async edit({ target, size }) {
    const row = pickMeasurement(target);
    return (
      row && attempt({ updates: [update(row, shapeOf(size))] }, () => app.editMeasurement(ANA, row.id, figuresOf(size)))
    );
  },
  async move({ target, gestures }) {
    const { ticked, ids } = await select(gestures);
    const folderId = pickFolderId(target);
    const updates = model.tree
      .outermost(ticked)
      .flatMap((row) => (row.folderId === folderId ? [] : update(row, { folderId })));
    return updates.length > 0 && attempt({ updates, ticked }, () => app.moveNodes(ANA, ids, folderId));
  },
  async delete({ gestures }) {
    const { ticked, ids } = await select(gestures);
    return ticked.length > 0 && attempt({ removedIds: ticked, ticked }, () => app.deleteNodes(ANA, ids));
  },
  async duplicate({ gestures }) {
    const { tree } = model;
    const { ticked, ids } = await select(gestures);
    const copied = (row) => row.kind !== 'geopdf';
    const originals = tree.outermost(ticked).filter(copied);
    if (originals.length === 0 || tree.rows.length > 40) return;
    await app.duplicateNodes(ANA, ids);
    const rows = (await readNodes()).map(asRow);
    const added = rows.filter(({ id }) => !tree.get(id));
    const contents = ({ id, kind, size }) => {
      const inside = rows.filter((row) => row.folderId === id && copied(row));
      return `${kind} ${size} [${inside.map((row) => row.name + contents(row)).sort()}]`;
    };
    const describe = (some) => some.map((row) => row.folderId + contents(row)).sort();
    expect(describe(new Tree(rows).outermost(idsOf(added)))).toEqual(describe(originals));
    return { added: added.filter(copied), ticked };
  },
  split({ target, name, size }) {
    const row = pick(areasOf(model.tree), target);
    const cutOff = row && size % row.size;
    return cutOff && replaced([row], [cutOff, row.size - cutOff], name, row.folderId);
  },
  merge({ target, gestures, name }) {
    const rows = [...new Set([{ target }, ...gestures].map((each) => pick(areasOf(model.tree), each.target)))];
    const total = rows.reduce((sum, row) => sum + row?.size, 0);
    return rows.length > 1 && replaced(rows, [total], name, pickFolderId(target));
  },
  async import({ target, size }) {
    const folder = { id: randomUUID(), folderId: pickFolderId(target), name: `File ${size}`, kind: 'folder', size: 0 };
    const sheet = { id: randomUUID(), folderId: folder.id, name: 'Soils', kind: 'geopdf', size: 0 };
    const added = [folder, sheet];
    if (!model.tree.after({ added }).isSound()) return;
    await app.write([], (sql) => app.insertNodes(sql, ANA, [{ ...folder, open: true }, sheet]));
    const field = { folderId: folder.id, name: 'Field' };
    const id = await app.addMeasurement(ANA, { ...field, ...figuresOf(size), method: 'imported' });
    added.push({ id, ...field, ...shapeOf(size) });
    await app.write([], (sql) => app.offerRemoval(sql, ANA, 'Imported', [folder.id]));
    return { added };
  },
};

/** Steps that leave no offer. */
const OTHER_STEPS = {
  restart: startApp,
  async createFolder({ target, name, size }) {
    const row = { id: 'new', folderId: pickFolderId(target), name: name.normalize(), kind: 'folder', size: 0 };
    if (!(await attempt({ added: [row] }, async () => (row.id = await app.createFolder(ANA, row.folderId, name)))))
      return;
    await app.setFolderOpen(ANA, row.id, size % 4 > 0);
    model.record({ added: [row], keeps: row.id });
  },
  async save({ target, name, size }) {
    const folderId = pickFolderId(target);
    const id = await app.addMeasurement(ANA, { name, folderId, ...figuresOf(size) });
    model.record({ added: [{ id, folderId, name: name.normalize(), ...shapeOf(size) }], keeps: id });
  },
  async note({ target, name }) {
    const row = pickMeasurement(target);
    if (!row) return;
    await app.saveNotes(ANA, row.id, name);
    model.record({ keeps: row.id });
  },
  async expire({ target }) {
    const id = pick(model.offerIds, target);
    model.offerIds = model.offerIds.filter((other) => other !== id);
    if (id) await app.expireOperation(ANA, id);
  },
  async undo({ target }) {
    const id = pick(model.offerIds, target);
    if (!id) return;
    const { later } = (await read(app.readHistory)).find((operation) => operation.id === id);
    const remarks = await app.undoOperation(ANA, id);
    if (remarks.length === 0) return model.forget([id, ...idsOf(later)]);

    // Only later work that has no Undo may stand in the way. None of it is lost, and the model starts anew from here.
    const since = model.changes.slice(model.changes.findIndex((change) => change.operationId === id));
    const ownWork = since.flatMap((change) => change.keeps ?? []);
    const tree = new Tree((await readNodes()).map(asRow));
    expect(ownWork).not.toEqual([]);
    expect(ownWork.filter((kept) => model.tree.get(kept) && !tree.get(kept))).toEqual([]);
    for (const offerId of model.offerIds) await app.expireOperation(ANA, offerId);
    model = new Model(tree);
  },
};

async function perform(step) {
  await OTHER_STEPS[step.type]?.(step);
  const change = await OPERATIONS[step.type]?.(step);
  const offers = await app.read((sql) => sql.all('SELECT id, summary FROM operations WHERE NOT ended ORDER BY id'));
  if (change) model.record({ ...change, operationId: offers.at(-1).id });
  if (change?.ticked) expect(countIn(offers.at(-1).summary)).toBe(change.ticked.length);

  const { tree, offerIds } = model;
  const line = ({ id, folderId, name, kind }, totals) => `${kind} ${id} ${name} in ${folderId}: ${totals}`;
  const stored = (await readNodes()).map((node) =>
    line(asRow(node), [node.item_count, sevenths(node.area_m2), sevenths(node.length_m)]),
  );
  expect([stored, offers.map(({ id }) => id), tree.isSound()]).toEqual([
    tree.rows.map((row) => line(row, tree.totals([row.id]))),
    offerIds,
    true,
  ]);
}

const stepOf = (weights) =>
  fc.record({
    type: fc.constantFrom(...Object.entries<number>(weights).flatMap(([type, weight]) => Array(weight).fill(type))),
    target: fc.nat(60),
    gestures: fc.array(fc.record({ target: fc.nat(60), hold: fc.boolean() }), { minLength: 1, maxLength: 3 }),
    name: fc.constantFrom(...NAMES),
    size: fc.integer({ min: 1, max: 1e7 }),
  });
const stepsOf = (weights, minLength, maxLength) =>
  fc.noBias(fc.array(stepOf(weights), { minLength, maxLength, size: 'max' }));

const chain = (levels, target, name) =>
  Array.from({ length: levels }, (_, level) => ({ type: 'createFolder', target: level ? 0 : target, name, size: 1 }));

/** Most histories start with a few folders and plots, and some near the limit of depth. */
const opening = fc.oneof(
  { weight: 9, arbitrary: stepsOf({ createFolder: 3, save: 2 }, 7, 10) },
  { weight: 1, arbitrary: fc.constant([...chain(19, 0, 'Deep'), ...chain(4, 19, 'Tall')]) },
);

const UNDOABLE = { rename: 10, edit: 8, move: 20, delete: 12, duplicate: 10, split: 8, merge: 8, import: 4, undo: 12 };

function forHistories(weights, check) {
  startApp();
  const property = fc.asyncProperty(opening, stepsOf(weights, 5, 14), async (first, steps) => {
    await app.eraseAccountRecords(ANA);
    model = new Model();
    for (const step of first) await OTHER_STEPS[step.type](step);
    await check(steps);
  });
  return fc.assert(property, { seed: 2027, numRuns: 500, endOnFailure: true });
}

test(
  '500 histories: undoing everything, in any order, restores every stored value',
  () =>
    forHistories(UNDOABLE, async (steps) => {
      const before = await app.dumpTables();
      for (const step of steps) await perform(step);
      for (const step of steps) if (model.offerIds.length > 0) await perform({ ...step, type: 'undo' });
      // A folder that an Undo removed leaves its id behind, since the Save sheet may still point at it.
      expect({ ...(await app.dumpTables()), purged_folders: [] }).toEqual(before);
    }),
  300_000,
);

test(
  '500 histories with saves, notes and ended offers: the purge leaves no shape or point without an owner',
  () =>
    forHistories(
      { ...UNDOABLE, undo: 24, createFolder: 10, save: 8, note: 4, expire: 12, restart: 1 },
      async (steps) => {
        for (const step of steps) await perform(step);
        for (const step of steps) await OTHER_STEPS.expire(step);
        const { nodes, measurements, shapes, points, operations } = await app.dumpTables();
        const shapeIds = (rows) => [...new Set(rows.map((row) => row.shape_id))].sort();
        expect([idsOf(nodes), idsOf(measurements), idsOf(shapes), shapeIds(points), operations]).toEqual([
          idsOf(model.tree.rows),
          idsOf(model.tree.rows.filter((row) => row.size)),
          shapeIds(measurements),
          shapeIds(measurements),
          [],
        ]);
      },
    ),
  300_000,
);
