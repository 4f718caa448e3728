import { box, savedAt, VIEW } from '@test/mapScenes';
import { outlinesAt } from './hitTest';

describe.each([8, 180])('at longitude %d', (lon) => {
  const view = { ...VIEW, lon };
  const outlines = [
    savedAt('farm', 'area', [box(50, 100, 350, 500), box(240, 270, 340, 370)], view),
    savedAt('plot', 'area', [box(150, 150, 250, 250)], view),
    savedAt('fence', 'distance', [box(100, 400, 300, 0).slice(0, 2)], view),
  ];

  test.each([
    ['two areas', 200, 200, ['plot', 'farm']],
    ['one area', 100, 300, ['farm']],
    ['one area, beside another', 140, 200, ['farm']],
    ['a line over an area', 200, 415, ['fence', 'farm']],
    ['the outside of an edge', 200, 85, ['farm']],
    ['the outside of the closing edge', 35, 300, ['farm']],
    ['a cut-out', 290, 320, []],
    ['open ground', 200, 525, []],
  ])('a tap on %s', (_, x, y, names) =>
    expect(outlinesAt(view, { x, y }, outlines).map(({ name }) => name)).toEqual(names),
  );
});
