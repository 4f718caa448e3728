import { boundsOf } from '../geodesy/bounds';
import { outlineAt } from './hitTest';
import { toPlace } from './viewport';

describe.each([8, 180])('at longitude %d', (lon) => {
  const view = { lat: -17, lon, zoom: 16, width: 400, height: 600 };
  function saved(name, kind, ...corners) {
    const line = corners.map(([x, y]) => toPlace(view, { x, y }));
    return { id: name, name, kind, bounds: boundsOf(line), outline: { lines: [line], ground: null } };
  }
  const outlines = [
    saved('farm', 'area', [50, 100], [350, 100], [350, 500], [50, 500]),
    saved('plot', 'area', [150, 150], [250, 150], [250, 250], [150, 250]),
    saved('fence', 'distance', [100, 400], [300, 400]),
  ];

  test.each([
    [200, 200, 'plot'],
    [100, 300, 'farm'],
    [200, 415, 'fence'],
    [200, 385, 'fence'],
    [200, 85, 'farm'],
    [35, 300, 'farm'],
    [200, 525, undefined],
  ])('a tap at %d, %d means %s', (x, y, name) => expect(outlineAt(view, { x, y }, outlines)?.name).toBe(name));
});
