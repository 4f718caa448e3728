import fc from 'fast-check';
import { anyEdit } from '@test/edits';
import { box, partsByHand } from '@test/rings';
import { byHand } from '@test/tracks';
import { onePart } from '../geodesy/parts';
import { newDraft } from './draft';
import { edited } from './edits';
import { finished } from './finish';
import { countedParts, createDragFollower, createShapeFollower, shapeAtRest, shapeOfSketch } from './liveShape';
import { countBetween, stretchOf, withTapped } from './selection';
import { canUndo, EMPTY_SKETCH, FIRST_OUTLINE as ring, openRing, replaySteps, sketchOf } from './sketch';
import { started } from './walk';

const seen = ({ parts, open }) => ({ open, parts: countedParts('area', parts) });
const THREE_PARTS = partsByHand([[box(0, 0, 60, 100)], [box(70, 0, 130, 100)], [box(140, 0, 200, 100)]]);
const ACROSS = byHand(box(40, 40, 90, 60));
const SHARING = [{ type: 'cutOut' }, { type: 'addAll', places: ACROSS }, { type: 'done' }].reduce(
  (sketch, edit) => edited(sketch, edit),
  sketchOf(THREE_PARTS),
);
const anyStart = fc.constantFrom(EMPTY_SKETCH, sketchOf(THREE_PARTS), sketchOf(SHARING.parts));
const forAnyEdits = (check) =>
  fc.assert(fc.property(anyStart, fc.array(anyEdit, { size: 'medium', maxLength: 30 }), fc.boolean(), check), {
    seed: 1,
    numRuns: 60,
  });

test('Undo steps back through any series of edits, and the steps alone give the same sketch', () => {
  forAnyEdits((start, edits, mending) => {
    const before = [];
    let sketch = start;
    for (const editOf of edits) {
      const edit = editOf(sketch);
      const next = edited(sketch, edit, 'area', mending);
      if (edit.type === 'undo') expect(seen(next)).toEqual(seen(before.pop() ?? start));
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

test('whatever rings the edits leave, the footer, a drag and a resumed walk show what Finish saves', () => {
  forAnyEdits((start, edits, mending) => {
    edits.reduce((sketch, editOf) => {
      const edit = editOf(sketch);
      const next = edited(sketch, edit, 'area', mending);
      const draft = { ...newDraft({ id: 'draft', kind: 'area', tool: 'manual', createdAt: '' }), sketch: next };
      const { figures } = finished(draft, 0).report;
      expect(createShapeFollower()(draft).figures).toEqual(figures);
      expect(createShapeFollower()(started(draft, 0)).figures.areaM2).toBeCloseTo(figures.areaM2, 3);
      if (edit.type === 'move' || edit.type === 'insert')
        expect(createDragFollower('area', sketch, edit)(edit).figures.areaM2).toBeCloseTo(figures.areaM2, 3);
      return next;
    }, start);
  });
});

const areaOf = (sketch) => Math.round(shapeOfSketch('area', sketch).figures.areaM2);
const at = (eastM, northM) => byHand([[eastM, northM]])[0];

describe('a cut-out across two of three parts', () => {
  const pond = { part: 0, ring: 1 };

  test.each([
    ['drawn', SHARING],
    ['saved', sketchOf(structuredClone(SHARING.parts))],
  ])('%s, it is removed and dragged as one', (_, sketch) => {
    expect(areaOf(sketch)).toBe(18_000 - 800);
    expect(areaOf(edited(sketch, { type: 'removeRing', ring: pond }))).toBe(18_000);
    const dragged = (eastM) =>
      [40, 60].reduce(
        (before, northM, k) => edited(before, { type: 'move', ring: pond, index: 1 + k, place: at(eastM, northM) }),
        sketch,
      );
    expect([50, 160].map((eastM) => areaOf(dragged(eastM)))).toEqual([18_000 - 200, 18_000 - 2000]);
  });

  test('spares an island in it', () => {
    const sketch = sketchOf(partsByHand([[box(0, 0, 100, 100), box(20, 20, 80, 80)], [box(40, 40, 60, 60)]]));
    const moved = edited(sketch, { type: 'move', ring: pond, index: 0, place: at(10, 20) });
    expect(areaOf(moved)).toBe(10_000 - 3900 + 400);
  });
});

test('another shape takes the place of the whole in one step', () => {
  const one = partsByHand([[box(0, 0, 10, 10)]]);
  const fewer = edited(SHARING, { type: 'reshape', parts: one });
  const more = edited(sketchOf(one), { type: 'reshape', parts: SHARING.parts });
  expect([fewer, more].map(areaOf)).toEqual([100, 17_200]);
  expect([fewer, more].map((sketch) => areaOf(edited(sketch, { type: 'undo' })))).toEqual([17_200, 100]);
});

test.each([
  ['area', [50, -5], 1],
  ['area', [-5, 50], 4],
  ['area', [130, -5], 2],
  ['area', [105, -30], 1],
  ['distance', [50, -5], 1],
  ['distance', [-5, -5], 0],
  ['distance', [-5, 60], 4],
  ['distance', [30, 30], 0],
])('while mending a square %s, a point at %j takes the place %d', (kind, [eastM, northM], index) => {
  const place = at(eastM, northM);
  const sketch = sketchOf(partsByHand([[box(0, 0, 100, 100)]]));
  const added = edited(sketch, { type: 'add', place, reachM: 20 }, kind, true);
  expect(openRing(added)).toEqual(openRing(sketch).toSpliced(index, 0, place));
  expect(edited(added, { type: 'add', place, reachM: 20 }, kind, true)).toBe(added);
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

test('the edge that Remove between leaves counts as not walked in a walk, and not in a drawing', () => {
  const notWalkedM = (points) =>
    shapeOfSketch(
      'distance',
      edited(sketchOf(onePart(points)), { type: 'removeBetween', selection: tapped('distance', 2, 5) }),
    ).figures.bridgedM;
  expect(notWalkedM(TEN.map((point) => ({ ...point, t: '2027-01-06T12:00:00Z' })))).toBeCloseTo(30, 1);
  expect(notWalkedM(TEN)).toBe(0);
});

test('Undo stops at the copy of a saved shape', () => {
  const copy = sketchOf(onePart(TEN));
  const back = edited(edited(copy, { type: 'clear' }), { type: 'undo' });
  expect([openRing(back), canUndo(back)]).toEqual([TEN, false]);
  expect(edited(back, { type: 'undo' })).toBe(back);
});
