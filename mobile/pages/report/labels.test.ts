import { boundsOf } from '@/domain/geodesy/bounds';
import { framesOverlap } from '@/domain/map/labels';
import { centreOf, toScreen } from '@/domain/map/viewport';
import { createLabeller, DETAIL } from './labels';
import { viewOf } from './mapPlan';

const LETTERING = { widthOf: (text, { size }) => text.length * size * 0.6, wrap: (text) => [text] };

function figure(number, line, kind = 'area') {
  const points = line.map(([east, north]) => ({ lat: north / 1e5, lon: east / 1e5 }));
  const words = { number: String(number), name: `Field ${number}`, size: '1.00 ha' };
  return { ...words, bounds: boundsOf(points), ground: kind === 'area' ? [points] : [], solid: [points], dashed: [] };
}
const square = (number, west, south, side) =>
  figure(
    number,
    [0, 1, 1, 0, 0].map((east, index) => [west + east * side, south + [0, 0, 1, 1, 0][index] * side]),
  );

function labellerFor(figures) {
  const view = viewOf(figures, { width: 520, height: 400 });
  return { view, ...createLabeller(view, LETTERING) };
}
const firstLines = (labels) => labels.map(({ lines }) => lines[0][0]);

const SPECKS = Array.from({ length: 12 }, (_, index) =>
  square(index + 2, 1200 + 40 * (index % 4), 400 + 40 * Math.floor(index / 4), 20),
);
const FARM = [square(1, 0, 0, 1000), ...SPECKS];

test('every small field of a cluster has its number, and none is hidden by one', () => {
  const { view, labels, addFigures } = labellerFor(FARM);
  addFigures(FARM);
  expect(firstLines(labels)).toEqual(['Field 1', ...SPECKS.map(({ number }) => number)]);
  const specks = SPECKS.map(({ bounds }) => ({ ...toScreen(view, centreOf(bounds)), width: 6, height: 6 }));
  expect(labels.filter((label) => specks.some((speck) => framesOverlap(speck, label)))).toEqual([]);
});

test('an overview names the fields that are large enough', () => {
  const { labels, addInside } = labellerFor(FARM);
  expect(addInside(FARM)).toEqual(SPECKS);
  expect(firstLines(labels)).toEqual(['Field 1']);
});

test('a lone line’s total is not put among the lengths of its sides', () => {
  const line = figure(
    1,
    [0, 500].map((north) => [0, north]),
    'distance',
  );
  const [walked, drawn] = [labellerFor([line]), labellerFor([line])];
  drawn.at(['500.0 m', DETAIL], { x: 260, y: 200 });
  for (const labeller of [walked, drawn]) labeller.addOnlyFigure(line);
  expect([walked, drawn].map(({ labels }) => firstLines(labels))).toEqual([['Field 1'], ['500.0 m']]);
});
