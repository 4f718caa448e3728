import { box, dense, pointsAt, VIEW } from '@test/mapScenes';
import { distanceM } from '../geodesy/geodesic';
import { onePart } from '../geodesy/parts';
import { lengthLabelsDuring, lengthLabelsOf } from './edges';
import { editedRings, handleHeld, handleTapped, layoutOf } from './handles';

const OUTLINE = { part: 0, ring: 0 };

function layOut([outline, ...cutouts], { kind = 'area', selection = null, view = VIEW } = {}) {
  const parts = onePart(
    pointsAt(outline),
    cutouts.map((ring) => pointsAt(ring)),
  );
  return layoutOf(view, editedRings(kind, parts), { closed: kind === 'area', open: OUTLINE, selection });
}
const numbers = ({ handles }, of = 'move') => handles.filter(({ type }) => type === of).map(({ number }) => number);

test('every ring of an area has handles, and a distance has none on cut-outs or on a closing edge', () => {
  const rings = [box(20, 20, 380, 580), box(100, 200, 300, 400)];
  expect(numbers(layOut(rings))).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
  expect(numbers(layOut(rings), 'insert')).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
  expect(numbers(layOut(rings, { kind: 'distance' }), 'insert')).toEqual([1, 2, 3]);
});

test('points 18 px apart each have a handle, and a touch takes the nearest', () => {
  const layout = layOut([Array.from({ length: 10 }, (_, index) => [100 + 18 * index, 100])]);
  expect(numbers(layout)).toHaveLength(10);
  expect(handleTapped(layout.handles, { x: 143, y: 110 }, true).number).toBe(3);
  expect(handleTapped(layout.handles, { x: 143, y: 110 }, false)).toBeUndefined();
});

test('a drag takes a corner from 15 px but not 20, and a point of a walk only on its dot or once selected', () => {
  const held = (pixels, offPx, selection?) =>
    !!handleHeld(layOut([pixels], { selection }).handles, { x: 100, y: 100 - offPx });
  const corners = box(100, 100, 300, 400);
  const walk = dense(corners, 100);
  expect([held(corners, 15), held(corners, 20)]).toEqual([true, false]);
  expect([held(walk, 5), held(walk, 15), held(walk, 20, { ring: OUTLINE, indexes: [0] })]).toEqual([true, false, true]);
});

describe.each([100, 777, 5000])('a walk with %d points to a side', (steps) => {
  const corners = [
    [50, 100],
    [350, 100],
    [350, 400],
    [200, 550],
    [50, 400],
  ];
  const walk = dense(corners, steps);

  test('has few handles, which include its very corners and its end', () => {
    const shown = numbers(layOut([walk.slice(0, Math.floor(4.5 * steps))]));
    expect(shown.length).toBeLessThan(40);
    expect(shown).toEqual(
      expect.arrayContaining([...corners.map((_, side) => side * steps + 1), Math.floor(4.5 * steps)]),
    );
  });

  test('keeps both selected points in sight, however near each other', () => {
    const { handles } = layOut([walk], { selection: { ring: OUTLINE, indexes: [41, 43] } });
    expect(handles.filter(({ dot }) => dot === 'selected').map(({ index }) => index)).toEqual([41, 43]);
  });

  test('has a midpoint on a side that was not walked', () =>
    expect(numbers(layOut([walk.toSpliced(steps + 1, steps - 1)]), 'insert')).toEqual([steps + 1]));
});

describe('lengths', () => {
  const pixels = [...box(100, 100, 300, 400), [90, 380]];
  const points = pointsAt(pixels);
  const { edges, handles } = layOut([pixels]);
  const atRest = lengthLabelsOf(VIEW, edges, handles);
  const lengths = (labels) => labels.map(({ lengthM }) => lengthM);
  const between = (from, to) => distanceM(points[from], points[to]);

  test('stand outside each edge that has room, or inside where the buttons would hide them', () => {
    expect(lengths(atRest)).toEqual([between(0, 1), between(1, 2), between(2, 3), between(4, 0)]);
    expect(lengths(atRest.filter(({ x, y }) => x > 95 && x < 300 && y > 100 && y < 400))).toEqual([between(1, 2)]);
  });

  test('follow a dragged first point on both of its sides', () => {
    const [place] = pointsAt([[60, 60]]);
    const during = lengthLabelsDuring(VIEW, atRest, { type: 'move', ring: OUTLINE, index: 0, place }, points, true);
    expect(lengths(during)).toEqual([
      between(1, 2),
      between(2, 3),
      distanceM(points[4], place),
      distanceM(place, points[1]),
    ]);
  });
});
