import { byHand, lap, noisyTrack, START_MS, straight } from '@test/tracks';
import { newDraft, withEdit } from './draft';
import { finished } from './finish';
import { createShapeFollower } from './liveShape';
import { EMPTY_SKETCH, openRing, withPoints } from './sketch';
import { interrupted, MAX_POINTS, paused, started, withFixes } from './walk';

const blank = (kind) => newDraft({ id: 'draft', kind, tool: 'gps', createdAt: '' });
const walking = (kind, fixes) => withFixes(started(blank(kind), START_MS), fixes, fixes.at(-1).t);

test('a walk pauses at the most points that it can hold, and resumes only once it has room', () => {
  const sketch = withPoints(EMPTY_SKETCH, 'walk', Array(MAX_POINTS - 5).fill(byHand([[-9, 0]])[0]));
  const fixes = noisyTrack(straight(100), { receiver: 'perfect' });
  const full = withFixes(started({ ...blank('distance'), sketch }, START_MS), fixes, START_MS);
  expect([full.walk.state, openRing(full.sketch).length]).toEqual(['paused', MAX_POINTS]);
  expect(started(full, START_MS).walk.state).toBe('paused');
  expect(started(withEdit(full, { type: 'undo' }), START_MS).walk.state).toBe('recording');
});

test('Pause and an interruption settle every fix, and only then does a walk take edits', () => {
  const draft = walking('distance', noisyTrack(straight(100), { receiver: 'perfect' }));
  expect(withEdit(draft, { type: 'add', place: { lat: 1, lon: 1 } })).toBe(draft);
  for (const stopped of [paused(draft, draft.walk.heardAtMs), interrupted(draft)]) {
    expect(createShapeFollower()(stopped).figures.lengthM).toBeCloseTo(100, -0.7);
    expect(openRing(withEdit(stopped, { type: 'undo' }).sketch)).toEqual(openRing(stopped.sketch).slice(0, -1));
  }
});

test('the live figure agrees with Finish all along a walk, through a change of kind, a pause and an edit', () => {
  const follow = createShapeFollower();
  let draft = started(blank('distance'), START_MS);
  noisyTrack(lap(300), { seed: 2 }).forEach((fix, index) => {
    draft = withFixes(draft, [fix], fix.t);
    if (index === 350) draft = { ...draft, kind: 'area' };
    if (index === 500)
      draft = started(withEdit(paused(draft, fix.t), { type: 'add', place: byHand([[300, 500]])[0] }), fix.t);
    if (index % 50 !== 49) return;
    const [live, exact] = [follow(draft).figures, finished(draft, fix.t).report.figures];
    expect(live.pointCount).toBe(exact.pointCount);
    expect(Math.abs((live.areaM2 ?? live.lengthM) / (exact.areaM2 ?? exact.lengthM) - 1)).toBeLessThan(0.01);
  });
});

test('the live line heals once a wild stretch ends, and Finish says that one was left out', () => {
  const clean = noisyTrack(straight(200), { receiver: 'perfect' });
  const wild = clean.map((fix, index) => (index >= 60 && index < 72 ? { ...fix, lat: fix.lat + 0.003 } : fix));
  const follow = createShapeFollower();
  const midway = walking('distance', wild.slice(0, 72));
  follow(midway);
  const draft = withFixes(midway, wild.slice(72), wild.at(-1).t);
  expect(follow(draft).figures.lengthM).toBeCloseTo(200, -0.7);
  expect(finished(draft, 0).report.leftOut).toBe(true);
  expect(finished(walking('distance', clean), 0).report.leftOut).toBe(false);
});

describe.each([10_000, 3_600_000])('a clock set back by %d ms in mid-walk', (backMs) => {
  const clockAt = (t, from) => (t < START_MS + from * 1000 ? t : t - backMs);

  test.each([
    ['stamps the fixes', (t) => clockAt(t, 70)],
    ['stamps the fixes, one of them on its way just then', (t) => clockAt(t, 71)],
    ['does not stamp the fixes', (t) => t],
  ])('that %s costs no corner', (_, stamp) => {
    const draft = noisyTrack(lap(100), { receiver: 'perfect' }).reduce(
      (before, fix) => withFixes(before, [{ ...fix, t: stamp(fix.t) }], clockAt(fix.t, 70)),
      started(blank('area'), START_MS),
    );
    const { areaM2, bridgedM } = finished(draft, 0).report.figures;
    expect(Math.abs(areaM2 - 10_000)).toBeLessThan(5);
    expect(bridgedM).toBeLessThan(6);
  });
});
