import { box } from '@test/rings';
import { byHand, lap, noisyTrack, START_MS, straight } from '@test/tracks';
import { onePart } from '../geodesy/parts';
import { draftToEdit, newDraft, withEdit } from './draft';
import { choicesFor, cutoutDone, finished } from './finish';
import { crossesAsDrawn, shapeOfSketch } from './liveShape';
import { FIRST_OUTLINE, isCutting } from './sketch';
import { paused, started, withFixes } from './walk';

const BLANK = newDraft({ id: 'draft', kind: 'area', tool: 'manual', createdAt: '' });
const square = (sideM, atM = 0) =>
  byHand(
    lap(sideM)
      .slice(0, 4)
      .map(([east, north]) => [east + atM, north + atM]),
  );
const after = (draft, ...edits) => edits.flat().reduce((before, edit) => withEdit(before, edit), draft);
const taps = (places) => places.map((place) => ({ type: 'add', place }));
const cutting = (draft, places) => after(draft, { type: 'cutOut' }, taps(places));
const walking = (route) => withFixes(started(BLANK, START_MS), noisyTrack(route, { receiver: 'perfect' }), START_MS);
const resultOf = (draft, keepAs) => finished(draft, START_MS, keepAs).report;

const FIELD = after(BLANK, taps(square(100)));
const WALKED = paused(walking(lap(100)), START_MS);

test.each([
  [square(20, 10), null],
  [[], null],
  [square(20, 500), expect.stringContaining('removes nothing')],
  [square(300, -100), expect.stringContaining('removes the whole area')],
])('Done and Finish close cut-out %#, and say if it removes nothing or everything', (places, message) => {
  const { draft, report } = cutoutDone(cutting(FIELD, places), 0);
  expect([isCutting(draft.sketch), report]).toEqual([false, message]);
  expect(resultOf(cutting(FIELD, places)).cutoutWarning).toEqual(message);
});

test('a pond that is walked before the boundary has come round it is judged only at Finish', () => {
  const twoSides = { ...paused(walking(lap(100).slice(0, 3)), START_MS), tool: 'manual' };
  const pond = byHand(box(10, 70, 30, 90));
  const { draft, report } = cutoutDone(cutting(twoSides, pond), 0);
  expect([report, resultOf(draft).cutoutWarning]).toEqual([null, expect.stringContaining('removes nothing')]);
  expect(resultOf(after(draft, taps(byHand([[0, 100]])))).cutoutWarning).toBeNull();
});

test('a shape crosses itself once a drawn edge does, and not while only its closing edge does', () => {
  const [a, b, c, d] = square(300);
  const crosses = (draft) => crossesAsDrawn(draft, shapeOfSketch('area', draft.sketch));
  const unfinished = after(BLANK, taps([a, b, d, c]));
  const saved = draftToEdit('draft', { kind: 'area' }, unfinished.sketch.parts);
  expect([unfinished, after(BLANK, taps([a, c, b, d])), saved].map(crosses)).toEqual([false, true, true]);
});

test('a cut-out of two points stays open at Done and at Finish', () => {
  const draft = cutting(FIELD, square(20, 10).slice(0, 2));
  expect(cutoutDone(draft, 0)).toEqual({ draft, report: 'Need at least 3 points' });
  expect(finished(draft, 0)).toMatchObject({ draft, report: { problem: { reason: 'tooFewPoints' } } });
});

test('Finish closes an open cut-out and refuses an area with nothing left, and a distance has no cut-outs', () => {
  const draft = cutting(FIELD, square(20, 10));
  expect(resultOf(draft).figures.areaM2).toBeCloseTo(9600, 0);
  expect(resultOf(draft, 'distance')).toMatchObject({ parts: onePart(square(100)), dropsCutouts: true });
  expect(resultOf(cutting(FIELD, square(300, -100))).problem.reason).toBe('allCutOut');
});

test.each([
  ['the part that it lies in', square(20, 210), 19_600],
  ['both if it lies across them', square(140, 80), 19_200],
])('in a shape of two parts, a cut-out takes ground from %s', (_, places, areaM2) => {
  const parts = [...onePart(square(100)), ...onePart(square(100, 200))];
  const copy = draftToEdit('draft', { kind: 'area', method: 'imported' }, parts);
  const { draft, report } = cutoutDone(cutting(copy, places), 0);
  expect(report).toBeNull();
  expect(resultOf(draft)).toMatchObject({ method: 'imported', figures: { areaM2: expect.closeTo(areaM2, 0) } });
  expect(resultOf(after(draft, { type: 'undo' }, { type: 'clear' })).figures.areaM2).toBeCloseTo(20_000, 0);
});

test('a walk that makes no area goes on recording, and can be kept as a distance', () => {
  const draft = walking(straight(100));
  const refused = finished(draft, START_MS);
  expect(refused.draft).toBe(draft);
  expect(choicesFor(refused.report)).toEqual(['distance']);
  expect(finished(draft, START_MS, 'distance').draft).toMatchObject({ kind: 'distance', walk: { state: 'paused' } });
});

const corners = square(100).map((point) => ({ type: 'addCorner', point: { ...point, accuracyM: 4 } }));
const removal = { type: 'remove', ring: FIRST_OUTLINE, index: 5 };
const copyOf = (method) => draftToEdit('draft', { kind: 'area', method }, WALKED.sketch.parts);

test.each([
  ['a drawing', 'manual', FIELD],
  ['a walk', 'gps', WALKED],
  ['a field measured at its corners', 'gps', after(BLANK, corners)],
  ['a walk whose edit was undone', 'gps', after(WALKED, removal, { type: 'undo' })],
  ['a saved walk', 'gps', copyOf('gps')],
  ['a walk shortened by Undo', 'gpsEdited', after(WALKED, { type: 'undo' })],
  ['a saved walk less a point', 'gpsEdited', after(copyOf('gps'), removal)],
  ['a walk mended earlier', 'gpsEdited', copyOf('gpsEdited')],
  ['a walk cleared and drawn again', 'manual', after(WALKED, { type: 'clear' }, taps(square(100)))],
])('%s has the method %s, and a ± if it has GPS points', (_, method, draft) => {
  const result = resultOf(draft);
  expect([result.method, result.figures.areaUncertaintyM2 > 0]).toEqual([method, method !== 'manual']);
});
