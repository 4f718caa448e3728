import { closeCopy } from '@test/sqlite';
import { openVersion1, version1 } from '@test/version1';
import { withEdit } from '@/domain/draft/draft';
import { finished } from '@/domain/draft/finish';
import { canUndo, openRing } from '@/domain/draft/sketch';
import { started, withFixes } from '@/domain/draft/walk';
import { read } from '../../database';
import { readDraft } from '../../drafts';

beforeAll(() => void openVersion1());
afterAll(closeCopy);

const draftsOf = async (account) => [version1.accounts[account].draft, await read((sql) => readDraft(sql, account))];

test('a drawing from version 1 keeps its points and each of its undo steps', async () => {
  let [old, draft] = await draftsOf('bruno@farm.test');
  expect(draft).toMatchObject({ id: old.id, kind: old.kind, createdAt: old.createdAt, tool: 'manual', walk: null });
  const points = [...old.points];
  for (const step of [...old.undoSteps].reverse()) {
    expect(openRing(draft.sketch)).toEqual(points);
    points.splice(step.index, step.count, ...step.points);
    draft = withEdit(draft, { type: 'undo' });
  }
  expect([openRing(draft.sketch), canUndo(draft.sketch)]).toEqual([[], false]);
});

test.each(['ana@farm.test', 'carla@farm.test'])(
  'the walk of %s from version 1 is whole, and carries on',
  async (account) => {
    const [old, draft] = await draftsOf(account);
    expect(draft).toMatchObject({ id: old.id, kind: old.kind, tool: 'gps', walk: { state: old.state } });
    const nowMs = version1.closedAtMs;
    const { parts, figures, method } = finished(draft, nowMs).report;
    expect([method, parts[0].outline.slice(0, old.points.length)]).toEqual(['gps', old.points]);
    expect(figures.lengthM).toBeCloseTo(old.figuresAtFinish.lengthM, 0);

    const last = parts[0].outline.at(-1);
    const northwards = Array.from({ length: 30 }, (_, step) => ({
      ...last,
      lat: last.lat + (step + 1) * 1e-5,
      t: nowMs + (step + 1) * 1000,
      speedMs: 1.1,
    }));
    const longer = finished(withFixes(started(draft, nowMs), northwards, nowMs), nowMs).report.figures;
    expect(longer.lengthM - figures.lengthM).toBeCloseTo(33, -0.7);
  },
);
