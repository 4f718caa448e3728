import { box, dense, pointsAt, savedAt, VIEW } from '@test/mapScenes';
import { edited } from '../draft/edits';
import { verticesInFocus, waysBeside } from '../draft/following';
import { shapeOfSketch } from '../draft/liveShape';
import { EMPTY_SKETCH, latelyPlaced, openRing, replaySteps } from '../draft/sketch';
import { started } from '../draft/walk';
import { measure } from '../geodesy/measure';
import { snapAt } from './snap';
import { toPlace } from './viewport';
import { wayFinderOf } from './ways';

/** A field whose east side, at x = 200, has 130 corners that swing by `swingPx`. */
function creekField(swingPx, top = 100, bottom = 400, view = VIEW) {
  const creek = Array.from({ length: 130 }, (_, k) => [
    200 + swingPx * Math.sin((5 * Math.PI * k) / 129),
    top + ((bottom - top) * k) / 129,
  ]);
  return savedAt('creek', 'area', [[...creek, [20, bottom], [20, top]]], view);
}

function editorAmong(fields, view = VIEW) {
  const targets = fields.map(({ kind, parts: [{ outline, cutouts }] }) => ({
    closed: kind === 'area',
    rings: [outline, ...cutouts],
  }));
  const findWay = wayFinderOf(view, targets);
  const tap = (sketch, [x, y]) =>
    edited(sketch, { type: 'add', place: snapAt(view, { x, y }, targets)?.place ?? toPlace(view, { x, y }), findWay });
  const offerFor = (sketch) =>
    verticesInFocus(sketch, null).flatMap((vertex) => waysBeside(sketch, 'area', vertex, findWay))[0];
  return { draw: (pixels, from = EMPTY_SKETCH) => pixels.reduce(tap, from), offerFor };
}

/** No overlap, and one piece of ground without holes. */
function expectToMeet(sketch, fields) {
  const { figures } = shapeOfSketch('area', sketch);
  const together = measure('area', [...sketch.parts, ...fields.flatMap(({ parts }) => parts)]);
  const sumM2 = fields.reduce((sum, { areaM2 }) => sum + areaM2, figures.areaM2);
  expect(Math.abs(together.figures.areaM2 - sumM2)).toBeLessThan(5);
  expect([figures.selfCrossing, together.ground.map(({ holes }) => holes.length)]).toEqual([false, [0]]);
}

const undo = (sketch) => edited(sketch, { type: 'undo' });
const EAST = box(200, 100, 380, 400);
const ORDERS = [0, 1, 2, 3].flatMap((first) => {
  const order = [...EAST.slice(first), ...EAST.slice(0, first)];
  return [[order], [order.toReversed()]];
});

describe.each(ORDERS)('four taps in the order %j', (taps) => {
  test.each([8, 180])('take a gently bent side along unasked, at longitude %d', (lon) => {
    const view = { ...VIEW, lon };
    const field = creekField(8, 100, 400, view);
    const { draw, offerFor } = editorAmong([field], view);
    const sketch = draw(taps);
    expect([openRing(sketch).length, offerFor(sketch)]).toEqual([132, undefined]);
    expectToMeet(sketch, [field]);
  });

  test('are offered a winding side, and one Undo straightens it again', () => {
    const field = creekField(30);
    const { draw, offerFor } = editorAmong([field]);
    const straight = draw(taps);
    const followed = edited(straight, { type: 'follow', ...offerFor(straight) });
    expectToMeet(followed, [field]);
    expect([openRing(straight).length, undo(followed).parts]).toEqual([4, straight.parts]);
  });
});

test('the closing edge lets its corners go when another point is added or a walk starts', () => {
  const field = creekField(8);
  const { draw } = editorAmong([field]);
  const closed = draw(EAST);
  expect(openRing(undo(closed))).toHaveLength(4);
  expect(openRing(draw([[260, 250]], replaySteps(closed.steps)))).toHaveLength(5);
  expect(openRing(started({ sketch: closed, walk: null }, 0).sketch)).toHaveLength(4);
});

test('a point that is gone is not among those lately placed', () => {
  const drawn = editorAmong([]).draw(EAST);
  expect([drawn, edited(drawn, { type: 'clear' })].map(latelyPlaced)).toEqual([openRing(drawn).toReversed(), []]);
});

test('an edge runs along several neighbours in turn, and ends in the middle of a side', () => {
  const fields = [
    creekField(8, 100, 250),
    creekField(-6, 250, 400),
    savedAt('south', 'area', [box(20, 400, 390, 500)]),
  ];
  const sketch = editorAmong(fields).draw([EAST[0], [200, 250], EAST[3], [330, 404], [330, 100]]);
  expect(openRing(sketch)).toHaveLength(5 + 2 * 128);
  expectToMeet(sketch, fields);
});

test('three taps along one side do not run back over themselves', () => {
  const { draw, offerFor } = editorAmong([creekField(8)]);
  const sketch = draw([EAST[0], [200, 220], EAST[3]]);
  expect([openRing(sketch).length, offerFor(sketch)]).toEqual([130, undefined]);
});

test('a cut-out goes round a saved pond', () => {
  const corners = box(100, 100, 200, 200);
  const pond = savedAt('pond', 'area', [dense(corners, 20).map(([x, y], k) => [x + Math.sin(k), y + Math.sin(k)])]);
  const { draw } = editorAmong([pond]);
  const field = draw(box(20, 20, 380, 380));
  const { areaM2, grossAreaM2 } = shapeOfSketch('area', draw(corners, edited(field, { type: 'cutOut' }))).figures;
  expect(grossAreaM2 - areaM2).toBeCloseTo(pond.areaM2, 0);
});

test('a saved line is followed between its ends, and never from end to end across', () => {
  const bent = box(100, 100, 300, 300);
  const [from, , , to] = pointsAt(bent);
  const wayAlong = (closed) => wayFinderOf(VIEW, [{ closed, rings: [pointsAt(bent)] }])(to, from, []);
  expect([wayAlong(false).corners, wayAlong(true)]).toEqual([pointsAt([bent[2], bent[1]]), null]);
});
