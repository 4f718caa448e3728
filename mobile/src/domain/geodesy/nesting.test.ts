import { lap } from '@test/tracks';
import { nested } from './nesting';

const square = (inset, east = 0) => lap(100 - 2 * inset).map(([x, y]) => ({ x: x + inset + east, y: y + inset }));

test('each hole goes to the smallest outer ring round it, and a hairline loop is dropped', () => {
  const [field, island, neighbour] = [square(0), square(20), square(25, 200)];
  const [lake, pond, yard] = [square(10), square(30), square(45, 200)].map((ring) => ring.reverse());
  expect(nested([pond, neighbour, square(49.9, 400), yard, island, lake, field], 1)).toEqual([
    { outer: field, holes: [lake] },
    { outer: island, holes: [pond] },
    { outer: neighbour, holes: [yard] },
  ]);
});
