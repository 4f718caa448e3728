import { box } from '@test/rings';
import { byHand, lobed } from '@test/tracks';
import { startDrag } from './drag';
import { measure } from './measure';
import { onePart, ringAt, ringsOf, withRing } from './parts';

const FIELD = lobed(500, 5000).slice(1);
const POND = lobed(60, 800).slice(1).reverse();
const parts = onePart(byHand(FIELD), [byHand(POND)]);

test.each([
  ['area', 0, 0, false],
  ['area', 0, 2500, true],
  ['area', 0, 4999, false],
  ['area', 1, 300, false],
  ['distance', 0, 2500, false],
  ['distance', 0, 5000, true],
])('%s: a drag in ring %i at %i reads as on release, from a bounded copy', (kind, ringIndex, index, inserts) => {
  const ring = { part: 0, ring: ringIndex };
  const [x, y] = [FIELD, POND][ringIndex][index] ?? FIELD[0];
  const [point] = byHand([[1.2 * x, 1.2 * y]]);
  const released = withRing(parts, ring, ringAt(parts, ring).toSpliced(index, inserts ? 0 : 1, point));
  const { pointCount, lengthM, areaM2, grossAreaM2 } = measure(kind, released).figures;

  const moved = startDrag(kind, parts, { ring, index, inserts }, measure(kind, parts).figures)(point);
  expect(moved.figures).toMatchObject({
    pointCount,
    lengthM: expect.closeTo(lengthM, 3),
    areaM2: areaM2 && expect.closeTo(areaM2, 0),
    grossAreaM2: grossAreaM2 && expect.closeTo(grossAreaM2, 0),
  });
  expect(ringAt(moved.parts, ring)).toContain(point);
  expect(ringsOf(kind, moved.parts).flat().length).toBeLessThan(600);
});

test('a drawn cut-out in a long outline stops counting where it is dragged over the boundary', () => {
  const drawn = onePart(parts[0].outline, [byHand(box(0, 0, 100, 100))]);
  const grip = { ring: { part: 0, ring: 1 }, index: 2, inserts: false };
  const moved = startDrag('area', drawn, grip, measure('area', drawn).figures)(byHand([[900, 900]])[0]);
  const released = measure('area', onePart(parts[0].outline, moved.parts[0].cutouts));
  expect(moved.figures.areaM2 / released.figures.areaM2).toBeCloseTo(1, 3);
  expect(moved.approximate).toBe(true);
});

test('a corner of a long outline that is swung across it, with no change in the signed area, reads as on release', () => {
  const arc = Array.from({ length: 600 }, (_, k) => [300 * Math.cos(k / 191), 300 * Math.sin(k / 191)]);
  const [before, released] = [0, 600].map((eastM) => onePart(byHand([...arc, [eastM, 150]])));
  const grip = { ring: { part: 0, ring: 0 }, index: 600, inserts: false };
  const moved = startDrag('area', before, grip, measure('area', before).figures)(released[0].outline[600]);
  expect(moved.figures.areaM2 / measure('area', released).figures.areaM2).toBeCloseTo(1, 4);
});

test('a small shape is exact even when the drag makes it cross itself', () => {
  const square = onePart(
    byHand([
      [0, 0],
      [100, 0],
      [100, 100],
      [0, 100],
    ]),
  );
  const grip = { ring: { part: 0, ring: 0 }, index: 1, inserts: false };
  const moved = startDrag('area', square, grip, measure('area', square).figures)(byHand([[-100, 50]])[0]);
  expect(moved).toMatchObject({ figures: measure('area', moved.parts).figures, approximate: false });
  expect(moved.crossings).toHaveLength(1);
});
