import { box } from '@test/rings';
import { byHand } from '@test/tracks';
import { cutoutRemoves } from './cutouts';
import { onePart } from './parts';

test.each([
  ['inside', box(60, 60, 61, 61), 'some'],
  ['across the boundary', box(90, 40, 120, 60), 'some'],
  ['outside', box(200, 0, 300, 100), 'nothing'],
  ['outside, along the boundary', box(100, 20, 150, 80), 'nothing'],
  ['inside another cut-out', box(20, 20, 30, 30), 'nothing'],
  ['of two points', box(60, 60, 80, 80).slice(2), 'nothing'],
  ['on the very outline', box(0, 0, 100, 100), 'everything'],
  ['round the whole field', box(-5, -5, 105, 105).reverse(), 'everything'],
])('a cut-out %s', (_, cutout, effect) => {
  const parts = onePart(byHand(box(0, 0, 100, 100)), [byHand(box(10, 10, 40, 40)), byHand(cutout)]);
  expect(cutoutRemoves(parts, { part: 0, ring: 2 })).toBe(effect);
});
