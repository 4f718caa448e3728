// Random sequences of operations, run against SQLite and against a plain model of what the user should find.
import fc from 'fast-check';

const ACCOUNT = 'ana@farm.test';
const LEVELS = 20;
const NAMES = ['Silva', 'SILVA', 'São', 'Sa\u0303o', '2026', 'Silva (2)'];

/** The modules as a new start of the app loads them. */
function startApp() {
  jest.resetModules();
  const modules = ['../database', './nodes', './operations', './undo', './lists', './accountRecords', '@test/library'];
  return Object.assign({}, ...modules.map((name) => require(name)), require('@/utils/refusal'));
}

/** Each row remembers its folder as an object, so the way up outlives a purge. */
class Model {
  rows = [];
  offers = [];

  isLive = (row) => !row.deletedBy;
  live = () => this.rows.filter(this.isLive);
  above = (row) => (row.parent ? [row.parent, ...this.above(row.parent)] : []);
  within = (row) => this.live().filter((other) => other === row || this.above(other).includes(row));
  nearest = (folder) => (folder && [folder, ...this.above(folder)].find(this.isLive)) ?? null;
  outermost = (rows) => [...new Set(rows)].filter((row) => !this.above(row).some((up) => rows.includes(up)));
  tooDeep = () => this.live().some((row) => row.isFolder && this.above(row).length >= LEVELS);

  clashes(row) {
    const same = (other) => other.name.toLowerCase() === row.name.toLowerCase();
    const sibling = (other) => other !== row && other.isFolder && other.parent === row.parent;
    return row.isFolder && this.live().some((other) => sibling(other) && same(other));
  }

  hasCycle() {
    return this.live().some((row) => {
      let steps = 0;
      for (let at = row; at; at = at.parent) if (++steps > this.rows.length) return true;
      return false;
    });
  }

  /** Makes `change`, and takes it back unless the tree is still sound. */
  attempt(change, sound = () => !this.hasCycle() && !this.tooDeep() && !this.live().some((row) => this.clashes(row))) {
    const before = this.rows.map((row) => [row, { ...row }]);
    change();
    if (sound()) return true;
    this.rows = before.map(([row, values]) => Object.assign(row, values));
    return false;
  }
}

const pick = (list, n) => list[n % list.length];
const pickFolder = (rows, n) => pick([...rows.filter((row) => row.isFolder).reverse(), null], n);
const idOf = (row) => row?.id ?? null;

async function expectOutcome(app, allowed, promise) {
  if (allowed) return promise;
  await expect(promise).rejects.toBeInstanceOf(app.Refusal);
}

/** Each acts on both sides. One that can be undone returns its steps. */
const COMMANDS = {
  async createFolder(app, model, { target, name }) {
    const row = { isFolder: true, name: name.normalize(), parent: pickFolder(model.live(), target) };
    const allowed = model.attempt(() => model.rows.push(row));
    row.id = await expectOutcome(app, allowed, app.createFolder(ACCOUNT, idOf(row.parent), name));
  },
  async save(app, model, { target, name, size }) {
    // The folder may have been deleted or purged since it was chosen.
    const chosen = pickFolder(model.rows, target);
    const figures = size % 3 ? { areaM2: size / 7 } : { lengthM: size / 7 };
    const id = await app.addMeasurement(ACCOUNT, { name, folderId: idOf(chosen), ...figures });
    model.rows.push({ id, name: name.normalize(), parent: model.nearest(chosen), ...figures });
  },
  async rename(app, model, { target, name }) {
    const row = pick(model.live(), target);
    if (!row || row.name === name.normalize()) return;
    const steps = [{ row, name: row.name }];
    const allowed = model.attempt(() => (row.name = name.normalize()));
    await expectOutcome(app, allowed, app.renameNode(ACCOUNT, row.id, name));
    return allowed && { steps };
  },
  async move(app, model, { target, chosen }) {
    const rows = chosen.flatMap((n) => pick(model.live(), n) ?? []);
    const parent = pickFolder(model.live(), target);
    const steps = model.outermost(rows).flatMap((row) => (row.parent === parent ? [] : { row, parent: row.parent }));
    const allowed = model.attempt(() => steps.forEach(({ row }) => (row.parent = parent)));
    await expectOutcome(app, allowed, app.moveNodes(ACCOUNT, rows.map(idOf), idOf(parent)));
    return allowed && steps.length > 0 && { steps };
  },
  async delete(app, model, { chosen }) {
    const rows = chosen.slice(0, 2).flatMap((n) => pick(model.live(), n) ?? []);
    const offer = { steps: model.outermost(rows).map((row) => ({ row, parent: row.parent })) };
    rows.flatMap(model.within).forEach((row) => (row.deletedBy = offer));
    await app.deleteNodes(ACCOUNT, rows.map(idOf));
    return rows.length > 0 && offer;
  },
  async undo(app, model, { target }) {
    const offer = pick(model.offers, target);
    if (!offer) return;
    const steps = offer.steps.filter(({ row }) => model.isLive(row) || row.deletedBy === offer);
    const restore = () => {
      model.rows.forEach((row) => row.deletedBy === offer && (row.deletedBy = undefined));
      const homes = steps.map(({ row, parent = row.parent }) => model.nearest(parent));
      steps.forEach(({ row, name = row.name }, index) => Object.assign(row, { name, parent: homes[index] }));
    };
    const allowed = steps.length > 0 && model.attempt(restore, () => !model.hasCycle());
    const remarks = await expectOutcome(app, allowed, app.undoOperation(ACCOUNT, offer.id));
    if (!allowed) return;
    model.offers = model.offers.filter((other) => other !== offer);

    // A folder may return higher up, or with a number after its name, and the user must be told exactly then.
    const stored = new Map((await app.dumpTables(['nodes'])).nodes.map((node) => [node.id, node]));
    const wasTooDeep = model.tooDeep();
    let differs = steps.length < offer.steps.length || steps.some((s) => s.parent && s.parent !== s.row.parent);
    for (const { row } of steps.filter(({ row }) => row.isFolder)) {
      const { name, parent_id } = stored.get(row.id);
      differs ||= name !== row.name || parent_id !== idOf(row.parent);
      if (wasTooDeep) row.parent = model.rows.find(({ id }) => id === parent_id) ?? null;
      if (name !== row.name && name.replace(/ \(\d+\)$/, '') === row.name) row.name = name;
    }
    expect(remarks.length > 0).toBe(differs);
  },
  async expire(app, model, { target }) {
    const offer = pick(model.offers, target);
    if (!offer) return;
    model.offers = model.offers.filter((other) => other !== offer);
    model.rows.forEach((row) => row.deletedBy === offer && (row.purged = true));
    await app.expireOperation(ACCOUNT, offer.id);
  },
};

const sumOf = (rows, figure) => rows.reduce((sum, row) => sum + (row[figure] ?? 0), 0);

/** Sevenths, which the sizes are made of, so that the order of a sum does not matter. */
const sevenths = (value) => Math.round(value * 7e3) / 1e3;

const exactState = async (app) =>
  JSON.stringify(await app.dumpTables(), (key, value) => (/^(area_m2|length_m)$/.test(key) ? sevenths(value) : value));

async function expectAgreement(app, model) {
  const { nodes, owners, offers } = await app.read(async (sql) => ({
    nodes: await sql.all('SELECT * FROM nodes ORDER BY rowid'),
    owners: await sql.all(
      'SELECT measurement_id FROM points LEFT JOIN shapes ON id = shape_id GROUP BY shape_id ORDER BY 1',
    ),
    offers: await app.readUndoOffers(sql, ACCOUNT),
  }));
  const kept = model.rows.filter((row) => !row.purged);
  const wanted = kept.map((row) => {
    const items = model.within(row).filter((other) => !other.isFolder);
    const totals = [items.length, sevenths(sumOf(items, 'areaM2')), sevenths(sumOf(items, 'lengthM'))];
    return `${row.id} ${row.name} in ${idOf(row.parent)}: ${row.deletedBy?.id ?? totals}`;
  });
  const found = nodes.map((node) => {
    const totals = [node.item_count, sevenths(node.area_m2), sevenths(node.length_m)];
    return `${node.id} ${node.name} in ${node.parent_id}: ${node.deleted_by ?? totals}`;
  });
  const orphans = model.live().filter((row) => row.parent?.deletedBy);
  expect({
    rows: found,
    points: owners.map((owner) => owner.measurement_id),
    offers: offers.map(idOf),
    faults: [orphans.length, model.hasCycle(), model.tooDeep(), model.live().some((row) => model.clashes(row))],
  }).toEqual({
    rows: wanted,
    points: kept.flatMap((row) => (row.isFolder ? [] : row.id)).sort(),
    offers: model.offers.map(idOf),
    faults: [0, false, false, false],
  });
}

const WEIGHTS = { createFolder: 10, save: 6, rename: 4, move: 10, delete: 7, undo: 8, expire: 4, restart: 1 };

const command = fc.record({
  type: fc.constantFrom(...Object.entries(WEIGHTS).flatMap(([type, weight]) => Array(weight).fill(type))),
  target: fc.nat(60),
  chosen: fc.array(fc.nat(60), { minLength: 1, maxLength: 3 }),
  name: fc.constantFrom(...NAMES),
  size: fc.integer({ min: 1, max: 1e7 }),
  tryUndo: fc.boolean(),
});

const chain = (levels, target) =>
  Array.from({ length: levels }, (_, level) => ({ type: 'createFolder', target: level ? 0 : target, name: 'Deep' }));

/** Most sequences start with a few folders, and some near the limit of depth. */
const opening = fc.oneof(
  {
    weight: 9,
    arbitrary: fc.array(
      command.map((c) => ({ ...c, type: 'createFolder' })),
      { minLength: 4, maxLength: 6 },
    ),
  },
  {
    weight: 1,
    arbitrary: fc.constant([
      ...chain(LEVELS - 1, 0),
      { type: 'createFolder', target: LEVELS - 1, name: 'B' },
      ...chain(3, 0),
    ]),
  },
);

test('1,000 random sequences leave no orphan, no cycle and no wrong total', async () => {
  let app = startApp();

  async function perform(model, step) {
    const offer = await COMMANDS[step.type](app, model, step);
    if (!offer) return;
    offer.id = (await app.read((sql) => app.readUndoOffers(sql, ACCOUNT))).at(-1).id;
    model.offers.push(offer);
    return offer;
  }

  const sequence = fc.array(command, { minLength: 8, maxLength: 24, size: 'max' });
  const property = fc.asyncProperty(opening, sequence, async (first, steps) => {
    await app.eraseAccountRecords(ACCOUNT);
    const model = new Model();
    for (const step of first) await perform(model, step);
    for (const step of steps) {
      if (step.type === 'restart') {
        app = startApp();
        continue;
      }
      if (step.tryUndo && ['rename', 'move', 'delete'].includes(step.type)) {
        const before = await exactState(app);
        if (await perform(model, step)) await COMMANDS.undo(app, model, { target: model.offers.length - 1 });
        expect(await exactState(app)).toBe(before);
      }
      await perform(model, step);
      await expectAgreement(app, model);
    }
  });
  await fc.assert(property, { seed: 2027, numRuns: 1000, endOnFailure: true });
}, 300_000);
