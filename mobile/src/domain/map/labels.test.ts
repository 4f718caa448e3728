import { box, savedAt, VIEW } from '@test/mapScenes';
import { outlinesAt } from './hitTest';
import { clearOf, labelsOf, nameParts, pieceLabelsOf } from './labels';
import { middleOf, toPlace } from './viewport';

const showing = (outlines, id) => outlines.map((saved) => ({ ...saved, shown: saved.id === id }));

test('the size is added where there is room, and a speck has no label unless it was asked for', () => {
  const outlines = [box(20, 20, 200, 200), box(300, 20, 340, 200), box(20, 400, 50, 430)].map((ring, index) =>
    savedAt(`${index}`, 'area', [ring]),
  );
  expect(labelsOf(VIEW, outlines).map(({ withSize }) => withSize)).toEqual([true, false]);
  expect(labelsOf(VIEW, showing(outlines, '2'))).toHaveLength(3);
});

test.each(['2026', '2027'])('of two seasons of one field, the label is that of %s when it was asked for', (id) => {
  const seasons = ['2026', '2027'].map((name) => savedAt(name, 'area', [box(100, 100, 300, 300)]));
  expect(labelsOf(VIEW, showing(seasons, id)).map(({ saved }) => saved.id)).toEqual([id]);
});

test('a field around a pond is labelled on its own ground', () => {
  const field = savedAt('field', 'area', [box(50, 100, 350, 500), box(100, 240, 300, 360)]);
  expect(outlinesAt(VIEW, labelsOf(VIEW, [field])[0], [field])).toEqual([field]);
});

test('a label steps aside from the crosshair and the position, to the nearer side that is free', () => {
  const label = { x: 200, y: 300, width: 100, height: 36 };
  const mark = (x, y) => ({ x, y, width: 32, height: 32 });
  expect(clearOf(label, [mark(300, 300)])).toEqual(label);
  expect(clearOf(label, [mark(200, 295)]).y).toBe(330);
  expect(clearOf(label, [mark(200, 295), mark(180, 340)]).y).toBe(260);
});

test.each([
  ['Paddock 12', ['Paddock', ' 12']],
  ['Talhão_Norte_07', ['Talhão_Norte_', '07']],
  ['Behind the farmhouse', ['Behind the farmhouse', '']],
  ['Plot 2', ['Plot 2', '']],
])('a narrow label keeps what tells %s from its neighbours', (name, parts) =>
  expect(nameParts(name, 64)).toEqual(parts),
);

test('a narrow piece’s label stays beside the crosshair rather than hide an end of the cut', () => {
  const middle = middleOf(VIEW);
  const at = (dx, dy) => toPlace(VIEW, { x: middle.x + dx, y: middle.y + dy });
  const cut = [at(45, -85), at(45, 85)];
  const piece = [{ outer: [...cut, at(90, 85), at(90, -85)], holes: [] }];
  const rowsFromMiddle = (cuts) => pieceLabelsOf(VIEW, [piece], cuts).map(({ y }) => Math.abs(y - middle.y));
  expect(rowsFromMiddle([])).toEqual([expect.closeTo(68, 0)]);
  expect(rowsFromMiddle([cut])).toEqual([expect.closeTo(42.5, 0)]);
});
