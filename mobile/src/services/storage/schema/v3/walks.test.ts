import { closeCopy } from '@test/sqlite';
import { openVersion2, version2 } from '@test/version2';
import { openRing } from '@/domain/draft/sketch';
import { paused, started, withFixes } from '@/domain/draft/walk';
import { distanceM } from '@/domain/geodesy/geodesic';
import { read } from '../../database';
import { readDraft } from '../../drafts';

beforeAll(() => void openVersion2());
afterAll(closeCopy);

test.each([
  ['paused', 'ana@farm.test'],
  ['recording', 'carla@farm.test'],
])('a walk that version 2 left %s carries on with all its points', async (_, account) => {
  const { laterFixes, closedAtMs, accounts } = version2;
  const before = accounts[account].draft.atFinish.parts[0].outline;
  const draft = started(await read((sql) => readDraft(sql, account)), closedAtMs);
  const endMs = laterFixes.at(-1).t;
  const points = openRing(paused(withFixes(draft, laterFixes, endMs), endMs).sketch);

  for (const point of before) expect(Math.min(...points.map((kept) => distanceM(point, kept)))).toBeLessThan(2);
  expect(points.length).toBeGreaterThan(before.length + laterFixes.length / 3);
  expect(distanceM(points.at(-1), laterFixes.at(-1))).toBeLessThan(2);
});
