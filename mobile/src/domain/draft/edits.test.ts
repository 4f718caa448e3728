import fc from 'fast-check';
import { anyEdit } from '@test/edits';
import { byHand } from '@test/tracks';
import { startDrag } from '../geodesy/drag';
import { onePart } from '../geodesy/parts';
import { createLiveTrack } from '../recording/liveTrack';
import { draggedPoint, edited } from './edits';
import { countedParts, shapeAtRest } from './liveShape';
import { countBetween, stretchOf, withTapped } from './selection';
import { canUndo, EMPTY_SKETCH, FIRST_OUTLINE as ring, openRing, replaySteps, sketchOf } from './sketch';

const seen = ({ parts, open }) => ({ open, parts: countedParts('area', parts) });
const forAnyEdits = (check) =>
  fc.assert(fc.property(fc.array(anyEdit, { size: 'medium', maxLength: 40 }), check), { seed: 1 });

test('Undo steps back through any series of edits, and the steps alone give the same sketch', () => {
  forAnyEdits((edits) => {
    const before = [];
    let sketch = EMPTY_SKETCH;
    for (const editOf of edits) {
      const edit = editOf(sketch);
      const next = edited(sketch, edit);
      if (edit.type === 'undo') expect(seen(next)).toEqual(seen(before.pop()));
      else if (next !== sketch) before.push(sketch);
      sketch = next;
    }
    let replayed = replaySteps(sketch.steps);
    for (const earlier of [sketch, ...before.reverse()]) {
      expect(seen(replayed)).toEqual(seen(earlier));
      replayed = edited(replayed, { type: 'undo' });
    }
  });
});

test('whatever rings the edits leave, a drag and a resumed walk show the figures of the shape at rest', () => {
  forAnyEdits((edits) => {
    edits.reduce((sketch, editOf) => {
      const edit = editOf(sketch);
      const next = edited(sketch, edit);
      const { areaM2 } = shapeAtRest('area', next.parts).figures;
      expect(createLiveTrack('area', next.parts, next.open).snapshot().figures.areaM2).toBeCloseTo(areaM2, 3);
      if (edit.type === 'move' || edit.type === 'insert') {
        const grip = { ...edit, inserts: edit.type === 'insert' };
        const moveTo = startDrag('area', sketch.parts, grip, shapeAtRest('area', sketch.parts).figures);
        expect(moveTo(draggedPoint(sketch, edit)).figures.areaM2).toBeCloseTo(areaM2, 3);
      }
      return next;
    }, EMPTY_SKETCH);
  });
});

const TEN = byHand(Array.from({ length: 10 }, (_, index) => [10 * index, 0]));
const tapped = (kind, ...indexes) =>
  indexes.reduce((before, index) => withTapped(kind, onePart(TEN), before, { ring, index }), null);

test.each([
  ['area', [2, 5], [0, 1, 2, 5, 6, 7, 8, 9]],
  ['area', [8, 1], [1, 2, 3, 4, 5, 6, 7, 8]],
  ['area', [0, 9], [0, 9]],
  ['area', [2, 9, 5], [0, 1, 2, 5, 6, 7, 8, 9]],
  ['distance', [8, 1], [0, 1, 8, 9]],
])('in an %s, Remove between the points %j leaves %j', (kind, taps, left) => {
  const sketch = edited(sketchOf(onePart(TEN)), { type: 'removeBetween', selection: tapped(kind, ...taps) });
  expect(openRing(sketch)).toEqual(left.map((index) => TEN[index]));
});

test('either way round, the points removed are those highlighted and counted', () => {
  const ends = fc.uniqueArray(fc.nat(9), { minLength: 2, maxLength: 2 });
  fc.assert(
    fc.property(fc.constantFrom('area', 'distance'), ends, fc.boolean(), (kind, indexes, outer) => {
      const selection = { ring, indexes, outer };
      const lit = stretchOf(kind, onePart(TEN), selection).flat();
      const left = openRing(edited(sketchOf(onePart(TEN)), { type: 'removeBetween', selection }));
      expect(left).toEqual(TEN.filter((point, index) => indexes.includes(index) || !lit.includes(point)));
      expect(left).toHaveLength(10 - countBetween(onePart(TEN), selection));
    }),
    { seed: 1 },
  );
});

test('a second tap on a point lets it go', () => {
  expect(tapped('area', 3, 3)).toBeNull();
  expect(tapped('area', 3, 6, 3).indexes).toEqual([6]);
});

test('an edge that was not walked stays so when its end is moved or removed', () => {
  const sketch = sketchOf(onePart(TEN.map((point, index) => ({ ...point, afterGap: index === 4 }))));
  const notWalkedM = (edit) =>
    shapeAtRest('distance', edited(sketch, { ring, index: 4, ...edit }).parts).figures.bridgedM;
  const [place] = byHand([[35, 0]]);
  expect(notWalkedM({ type: 'move', place })).toBeCloseTo(5, 1);
  expect(notWalkedM({ type: 'insert', place })).toBeCloseTo(10, 1);
  expect(notWalkedM({ type: 'remove' })).toBeCloseTo(20, 1);
});

test('Undo stops at the copy of a saved shape', () => {
  const copy = sketchOf(onePart(TEN));
  const back = edited(edited(copy, { type: 'clear' }), { type: 'undo' });
  expect([openRing(back), canUndo(back)]).toEqual([TEN, false]);
  expect(edited(back, { type: 'undo' })).toBe(back);
});
