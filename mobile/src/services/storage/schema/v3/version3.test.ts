import { closeCopy } from '@test/sqlite';
import { openVersion2, version2 } from '@test/version2';
import { finished } from '@/domain/draft/finish';
import { readLayers } from '@/services/geopdf/records';
import { read } from '../../database';
import { readDraft } from '../../drafts';
import { readTreeRows } from '../../library/lists';
import { readMeasurement } from '../../library/measurements';
import { readUndoOffers, undoOperation } from '../../library/undo';
import { readParts } from '../../shapes';

jest.mock('@/services/geopdf/files', () => require('@test/memoryMaps'));

const ANA = 'ana@farm.test';
const ACCOUNTS = Object.entries(version2.accounts);

let database;
beforeAll(() => void (database = openVersion2()));
afterAll(closeCopy);

test.each(ACCOUNTS)('%s finds all that version 2 showed', (account, before) =>
  read(async (sql) => {
    expect(await readTreeRows(sql, account, null, 100)).toMatchObject(before.rows);
    expect(await readLayers(sql, account)).toMatchObject(before.layers.map((layer) => ({ ...layer, missing: true })));
    expect(await readUndoOffers(sql, account)).toMatchObject(before.offers.map(({ kind, ...offer }) => offer));
    for (const { parts, ...measurement } of before.measurements) {
      expect(await readMeasurement(sql, account, measurement.id)).toMatchObject(measurement);
      expect(await readParts(sql, measurement.shapeId)).toEqual(parts);
    }
    expect(database.all('PRAGMA foreign_key_check')).toEqual([]);
  }),
);

test.each(ACCOUNTS)('the draft of %s from version 2 is whole', async (account, before) => {
  const { state, stepCount, parts, atFinish, ...head } = before.draft;
  const draft = await read((sql) => readDraft(sql, account));
  expect(draft).toMatchObject({ ...head, walk: state && { state }, sketch: { parts } });
  expect(draft.sketch.steps).toHaveLength(stepCount);
  expect(finished(draft, version2.closedAtMs).report.figures.lengthM / atFinish.figures.lengthM).toBeCloseTo(1, 1);
});

test('what was done before the upgrade can be undone', async () => {
  for (const { id, kind } of version2.accounts[ANA].offers) {
    if (kind !== 'discard') expect(await undoOperation(ANA, id)).toEqual([]);
  }
  expect(await read((sql) => readTreeRows(sql, ANA, null, 100))).toMatchObject(version2.backedUp);
});
