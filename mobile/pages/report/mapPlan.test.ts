import fc from 'fast-check';
import { diagonalPx, showsAll } from '@/domain/map/viewport';
import { closeUpsOf, SPECK_PT, viewOf } from './mapPlan';

const FRAME = { width: 520, height: 400 };

const field = (lat, lon, sideDeg = 0.003) => ({
  bounds: { south: lat, north: lat + sideDeg, west: lon, east: lon + sideDeg },
});
const farm = (count, lat, lon) =>
  Array.from({ length: count }, (_, index) => {
    const columns = Math.ceil(Math.sqrt(count));
    return field(lat + 0.003 * Math.floor(index / columns), lon + 0.003 * (index % columns));
  });
const plan = (shapes) => closeUpsOf(shapes, FRAME, FRAME);

test('fields on both sides of the antimeridian are neighbours', () => {
  const fields = [field(-17, 179.99), field(-17, 179.999), field(-17, -179.99)];
  expect(viewOf(fields, FRAME).zoom).toBeGreaterThan(14);
  expect(plan(fields)).toEqual([]);
});

test('a farm with a few tiny plots, or a single point, has one map', () => {
  expect(plan([field(5, 5, 0.03), field(5, 5, 0.0001), field(5.02, 5, 0.0001)])).toEqual([]);
  expect(plan([field(5, 5, 0)])).toEqual([]);
  expect(viewOf([field(5, 5, 0)], FRAME).zoom).toBe(22);
});

test('each of three distant farms has a close-up of its own', () => {
  const farms = [farm(50, -22, -47), farm(1, -22, -46), farm(7, 47, 170)];
  expect(plan(farms.flat())).toEqual(farms);
});

test('every one of 1,000 fields is large enough for its number', () => {
  for (const group of plan(farm(1000, 47, -99)))
    expect(diagonalPx(viewOf(group, FRAME), group[0].bounds)).toBeGreaterThanOrEqual(SPECK_PT);
  expect.hasAssertions();
});

test('close-ups share out all the shapes, and show them whole', () => {
  const place = fc.tuple(fc.integer({ min: -600, max: 600 }), fc.integer({ min: -1500, max: 1500 }));
  fc.assert(
    fc.property(fc.array(place, { minLength: 1, maxLength: 60, size: 'max' }), (places) => {
      const shapes = places.map(([lat, lon]) => field(lat / 10, lon / 10));
      const groups = plan(shapes);
      expect(groups.length).toBeLessThanOrEqual(26);
      if (groups.length > 0)
        expect(
          groups
            .flat()
            .map((shape) => shapes.indexOf(shape))
            .sort((a, b) => a - b),
        ).toEqual([...shapes.keys()]);
      for (const group of [shapes, ...groups]) {
        const view = viewOf(group, FRAME);
        expect(group.every(({ bounds }) => showsAll(view, bounds))).toBe(true);
      }
    }),
    { seed: 1, numRuns: 30 },
  );
});
