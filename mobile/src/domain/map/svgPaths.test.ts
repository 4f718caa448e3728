import { svgPathsOf } from './svgPaths';
import { toPlace } from './viewport';

const view = { lat: -17, lon: 180, zoom: 14, width: 100, height: 100 };
const places = (...pixels) => pixels.map(([x, y]) => toPlace(view, { x, y }));

test('outlines run clockwise and holes against them, across the antimeridian too', () => {
  const outer = places([10, 10], [10, 90], [90, 90]);
  const hole = places([20, 40], [50, 80], [20, 80]);
  const shapes = [
    { type: 'fill', points: outer, holes: [hole] },
    { type: 'polygon', points: [...outer].reverse() },
    { type: 'line', points: places([0, 0], [60.24, 5]) },
  ];
  expect(svgPathsOf(view, shapes)).toEqual({
    fill: 'M90 90L10 90L10 10Z' + 'M20 80L50 80L20 40Z' + 'M90 90L10 90L10 10Z',
    stroke: 'M90 90L10 90L10 10Z' + 'M0 0L60.2 5',
  });
});
