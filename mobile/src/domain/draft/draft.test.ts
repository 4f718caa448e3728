import fc from 'fast-check';
import { noisyTrack, straight } from '@test/tracks';
import { MAX_POINTS } from '../recording/fixFilter';
import { edited, EMPTY_SKETCH } from './sketch';
import { resumed, startWalk, withFixes } from './walk';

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
