// The draft's life on real SQLite, with no screen mounted.
import fc from 'fast-check';
import { anyEdit } from '@test/edits';
import { watchStatements } from '@test/sqlite';
import { byHand, lap } from '@test/tracks';

jest.mock('expo-task-manager', () => ({}));
jest.mock('../terrain/elevations', () => ({ elevationsAt: async (places) => places.map(() => 612) }));

const SQUARE = byHand(lap(100).slice(0, 4));
const DETAILS = { name: 'North', notes: 'Two gates', folderId: null };
const REMOVAL = { type: 'remove', ring: { part: 0, ring: 0 }, index: 1 };
let account;
let app;

/** A new process over the same database. */
function launch() {
  jest.resetModules();
  app = {
    ...require('./drafts'),
    ...require('./draftStore'),
    ...require('../storage/database'),
    ...require('../storage/drafts'),
    ...require('../storage/shapes'),
    ...require('../storage/library/measurements'),
    ...require('../storage/library/operations'),
    ...require('../storage/library/undo'),
  };
  return app.loadDraft(account);
}

const draft = () => app.draftState().draft;
const offers = () => app.read((sql) => app.readUndoOffers(sql, account));
const saved = (id) => app.read((sql) => app.readMeasurement(sql, account, id));
const one = (statement, params) => app.read(async (sql) => Object.values(await sql.first(statement, params))[0]);
const failAt = (start) =>
  watchStatements((sql) => {
    if (sql.startsWith(start)) throw new Error('disk full');
  });

async function draw(places = SQUARE) {
  await Promise.all([app.openTool('manual'), ...places.map((place) => app.editDraft({ type: 'add', place }))]);
}

async function save() {
  const result = await app.finishDraft();
  await app.saveDraft(result, DETAILS);
  return result.id;
}

beforeEach(async () => {
  watchStatements(undefined);
  account = `${Math.random()}@farm.test`;
  await launch();
  await draw();
});

test('after any edits, slow or in a burst, the database holds the draft on screen', async () => {
  for (const burst of fc.sample(fc.array(anyEdit, { maxLength: 4 }), { seed: 1, numRuns: 80 })) {
    await Promise.all(burst.map((editOf) => app.editDraft(editOf(draft().sketch))));
    const stored = await app.read((sql) => app.readDraft(sql, account));
    expect(stored.sketch.steps).toEqual(draft().sketch.steps);
  }
});

test('taps and Undo keep their order among swaps, slow reads and failed writes, and a kill then loses none', async () => {
  const wait = () => new Promise((resolve) => setTimeout(resolve));
  const expected = [...SQUARE];
  const work = [];
  const moves = {
    tap(turn) {
      expected.push(...byHand([[turn, 200]]));
      work.push(app.editDraft({ type: 'add', place: expected.at(-1) }));
    },
    undo: () => [expected.pop(), work.push(app.editDraft({ type: 'undo' }))],
    swap: () => work.push(app.swapDraft(async (sql, _, open) => open).catch(() => undefined)),
    slowRead: () => work.push(app.read(wait)),
    fail: () => failAt('COMMIT'),
    recover: () => watchStatements(undefined),
    wait,
  };
  const anyMove = fc.constantFrom('tap', 'tap', 'wait', ...Object.keys(moves));
  for (const [turn, move] of fc.sample(anyMove, { seed: 1, numRuns: 400 }).entries()) await moves[move](turn);
  await Promise.all(work);
  watchStatements(undefined);
  await app.storeDraft();
  await launch();
  expect(draft().sketch.parts[0].outline).toEqual(expected);
});

test('an edit near the start of a large shape, and its Undo, write no more rows than in a small one', async () => {
  async function rowsWritten() {
    const before = await one('SELECT total_changes()');
    await app.editDraft(REMOVAL);
    await app.editDraft({ type: 'undo' });
    return (await one('SELECT total_changes()')) - before;
  }
  const inSmall = await rowsWritten();
  await draw(byHand(Array.from({ length: 1000 }, (_, index) => [index, 200])));
  expect(await rowsWritten()).toBe(inSmall);
});

test('a tool that is open and unused leaves nothing stored', async () => {
  await save();
  await app.openTool('gps');
  await app.chooseKind('distance');
  await launch();
  expect(draft()).toBeNull();
});

test('on a full disk the draft opens and takes edits, which hold up a sign-out until they are stored', async () => {
  failAt('BEGIN');
  await launch();
  await app.editDraft(REMOVAL);
  expect(app.draftState().unstored).toBe(true);
  await expect(app.putDraftAway()).rejects.toThrow('could not be stored');
  watchStatements(undefined);
  await app.putDraftAway();
  await launch();
  expect(draft().sketch.parts[0].outline).toHaveLength(3);
});

test.each([
  ['head', "UPDATE drafts SET head = json_remove(head, '$.kind') WHERE id = ?", 4],
  ['walk', "UPDATE drafts SET walk = '{cut off' WHERE id = ?", 4],
  ['third step', "UPDATE draft_steps SET step = '[' WHERE draft_id = ? AND seq = 2", 2],
  ['first step', "UPDATE draft_steps SET step = '[' WHERE draft_id = ? AND seq = 0", 0],
])(
  'a draft with an unreadable %s is set aside, and measuring goes on from what can be read',
  async (_, damage, count) => {
    await app.write([], (sql) => sql.run(damage, [draft().id]));
    await launch();
    expect(app.draftState()).toMatchObject({ status: 'ready', salvaged: true });
    expect(draft()?.sketch.parts[0].outline ?? []).toHaveLength(count);
    expect(await one("SELECT count(*) FROM preferences WHERE account = ? AND key LIKE 'unreadable%'", [account])).toBe(
      1,
    );
    await draw();
    await launch();
    expect([app.draftState().salvaged, draft().sketch.steps.length]).toEqual([false, count + 4]);
  },
);

test('a draft that the disk would not give is left as it is, and nothing takes its place', async () => {
  failAt('SELECT id, head');
  await launch();
  await draw();
  expect(app.draftState()).toMatchObject({ status: 'unreadable', draft: null });
});

test('a failed save keeps the draft, and saving twice files it once, with the heights found', async () => {
  const result = await app.finishDraft();
  failAt('COMMIT');
  await expect(app.saveDraft(result, DETAILS)).rejects.toThrow();
  watchStatements(undefined);
  expect([draft().id, await saved(result.id)]).toEqual([result.id, null]);
  await Promise.all([app.saveDraft(result, DETAILS), app.saveDraft(result, DETAILS), app.editDraft(REMOVAL)]);
  await launch();
  expect([draft(), await one('SELECT count(*) FROM nodes WHERE account = ?', [account])]).toEqual([null, 1]);
  const [{ outline }] = await app.read((sql) => app.readParts(sql, result.id));
  expect(outline).toEqual(SQUARE.map((point) => ({ ...point, elevM: 612 })));
});

test('figures from before the last edit are never saved', async () => {
  const result = await app.finishDraft();
  await app.editDraft(REMOVAL);
  await expect(app.saveDraft(result, DETAILS)).rejects.toThrow('The shape has changed');
  expect((await saved(await save())).figures.pointCount).toBe(3);
});

describe('Discard', () => {
  test('is undone after a kill, with the name and the undo steps', async () => {
    await app.describeDraft({ name: 'Fence' });
    const before = draft();
    await app.discardDraft();
    await launch();
    expect(draft()).toBeNull();
    const [{ id, summary }] = await offers();
    expect(summary).toBe('Discarded “Fence”');
    await Promise.all([app.undoDiscard(id), app.undoDiscard(id)]);
    expect([draft(), await offers()]).toEqual([before, []]);
  });

  test('when undone, trades places with a draft that was begun at once, and what expires leaves no rows', async () => {
    const first = draft();
    await Promise.all([app.discardDraft(), draw(SQUARE.slice(1))]);
    const second = draft();
    expect(second.sketch.parts[0].outline).toEqual(SQUARE.slice(1));
    await app.undoDiscard((await offers())[0].id);
    expect(draft()).toEqual(first);
    await app.undoDiscard((await offers())[0].id);
    expect(draft()).toEqual(second);
    await app.expireOperation(account, (await offers())[0].id);
    expect(await one('SELECT count(*) FROM draft_steps WHERE draft_id = ?', [first.id])).toBe(0);
  });
});

describe('Edit shape', () => {
  let before;
  beforeEach(async () => {
    before = await saved(await save());
    await app.editShape(before.id);
    await app.editDraft(REMOVAL);
  });

  test('leaves the measurement alone through a kill, then changes only its shape, which Undo swaps back', async () => {
    await launch();
    await app.editShape(before.id);
    expect(await saved(before.id)).toEqual(before);
    const shapeId = await save();
    const figures = expect.objectContaining({ areaM2: expect.closeTo(5000, 0) });
    expect(await saved(before.id)).toEqual({ ...before, shapeId, figures, updatedAt: expect.any(String) });
    await app.undoOperation(account, (await offers())[0].id);
    expect(await saved(before.id)).toEqual(before);
  });

  test('that is discarded for good takes none of the saved points', async () => {
    await app.discardDraft();
    await app.expireOperation(account, (await offers())[0].id);
    expect((await app.read((sql) => app.readParts(sql, before.shapeId)))[0].outline).toHaveLength(4);
  });

  test('that changes nothing leaves no offer', async () => {
    await app.editDraft({ type: 'undo' });
    await save();
    expect([draft(), await saved(before.id), await offers()]).toEqual([null, before, []]);
  });

  test('saves the shape that it shows, if Undo has swapped the saved one meanwhile', async () => {
    await save();
    await app.editShape(before.id);
    await app.undoOperation(account, (await offers())[0].id);
    await save();
    expect((await saved(before.id)).figures.pointCount).toBe(3);
  });

  test('is saved as a new measurement if its own was deleted, and that one still comes back whole', async () => {
    await app.deleteNodes(account, [before.id]);
    expect((await saved(await save())).figures.pointCount).toBe(3);
    await app.undoOperation(account, (await offers())[0].id);
    expect(await saved(before.id)).toEqual(before);
  });

  test('is refused while another draft holds work', async () => {
    await app.discardDraft();
    await draw();
    const other = draft();
    await expect(app.editShape(before.id)).rejects.toThrow('Another measurement is in progress');
    expect(draft()).toBe(other);
  });
});
