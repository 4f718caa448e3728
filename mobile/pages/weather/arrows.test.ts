import { arrowLines } from './arrows';

test.each([
  ['north', 0, [-1, 0]],
  ['east', 90, [0, -1]],
  ['south-west', 225, [1, 1]],
])('an arrow points away from a %s wind', (_, fromDeg, northAndEast) => {
  const [[tail, tip], head] = arrowLines([60, 10, fromDeg]);
  expect([0, 1].map((axis) => Math.sign(Math.round((tip[axis] - tail[axis]) * 100) || 0))).toEqual(northAndEast);
  expect(head[1]).toEqual(tip);
});
