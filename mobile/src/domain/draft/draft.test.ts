import fc from 'fast-check';
import { lap, noisyTrack, START_MS, straight } from '@test/tracks';
import { measure } from '../geodesy/measure';
import { onePart } from '../geodesy/parts';
import { edited, EMPTY_SKETCH } from './sketch';
import { MAX_POINTS, paused, resumed, startWalk, withFixes } from './walk';

test('Undo steps back through any series of edits', () => {
  const edit = fc.record({
    type: fc.constantFrom('add', 'insert', 'move', 'remove', 'clear'),
    index: fc.nat(),
    place: fc.record({ lat: fc.integer({ min: -80, max: 80 }), lon: fc.integer({ min: -180, max: 179 }) }),
  });
  fc.assert(
    fc.property(fc.array(edit, { size: 'medium' }), (edits) => {
      const before = [];
      let sketch = EMPTY_SKETCH;
      for (const each of edits) {
        const next = edited(sketch, { ...each, index: each.index % (sketch.points.length || 1) });
        if (next !== sketch) before.push(sketch);
        sketch = next;
      }
      for (const earlier of before.reverse()) expect((sketch = edited(sketch, { type: 'undo' }))).toEqual(earlier);
    }),
    { seed: 1 },
  );
});

test('a walk pauses at the most points that it can hold, and does not resume', () => {
  const fixes = noisyTrack(straight(100), { seed: 1, receiver: 'perfect', startMs: 1000 });
  const { walk, points } = withFixes({ ...startWalk(1000), pointCount: MAX_POINTS - 5 }, fixes, 2000);
  expect(points).toHaveLength(5);
  expect(walk).toMatchObject({ state: 'full', pointCount: 100_000 });
  expect(resumed(walk, 3000)).toMatchObject({ walk: { state: 'full' }, points: [] });
});

describe.each([10_000, 3_600_000])('a clock set back by %d ms in mid-walk', (backMs) => {
  const clockAt = (t, from) => (t < START_MS + from * 1000 ? t : t - backMs);

  test.each([
    ['stamps the fixes', (t) => clockAt(t, 70)],
    ['stamps the fixes, one of them on its way just then', (t) => clockAt(t, 71)],
    ['does not stamp the fixes', (t) => t],
  ])('that %s costs no corner', (_, stamp) => {
    let walk = startWalk(START_MS);
    const points = noisyTrack(lap(100), { receiver: 'perfect' }).flatMap((fix) => {
      const step = withFixes(walk, [{ ...fix, t: stamp(fix.t) }], clockAt(fix.t, 70));
      walk = step.walk;
      return step.points;
    });
    const { areaM2, bridgedM } = measure('area', onePart(points.concat(paused(walk, 0).points))).figures;
    expect(Math.abs(areaM2 - 10_000)).toBeLessThan(5);
    expect(bridgedM).toBeLessThan(6);
  });
});
