import { box, partsByHand } from '@test/rings';
import { lobed } from '@test/tracks';
import { measure } from '../geodesy/measure';
import { patchSize } from '../geodesy/ring';
import { outlineOf } from './outline';

test('the map’s copy of a long shape is short, and keeps each part, its holes and its area', () => {
  const parts = partsByHand([[lobed(500, 5000).slice(1), box(0, 0, 50, 50)], [box(900, 0, 1000, 100)]]);
  const measured = measure('area', parts);
  const { lines, ground } = outlineOf('area', parts, measured);

  expect(lines.map((line) => line.length <= 600)).toEqual([true, true, true]);
  expect(ground.map(({ holes }) => holes.length)).toEqual([1, 0]);
  expect((patchSize(ground[0]).areaM2 + patchSize(ground[1]).areaM2) / measured.figures.areaM2).toBeCloseTo(1, 3);
});
