import fc from 'fast-check';
import geographiclib from 'geographiclib-geodesic';
import { boundsOf } from './bounds';
import { distanceM, edgeBetween, pointAlong } from './geodesic';
import { planeAt } from './stereographic';

const { WGS84, DISTANCE, AREA } = geographiclib.Geodesic;
const upTo = (limit) => fc.integer({ min: -1e9, max: 1e9 }).map((n) => (n * limit) / 1e9);
const place = fc.record({ lat: upTo(89.99), lon: upTo(180) });
const check = (property) => fc.assert(property, { seed: 1, numRuns: 500 });

test('a short edge agrees with geographiclib anywhere on Earth', () =>
  check(
    fc.property(place, upTo(0.002), upTo(0.002), (a, north, east) => {
      const b = { lat: a.lat + north, lon: a.lon + east };
      const { s12, S12 } = WGS84.Inverse(a.lat, a.lon, b.lat, b.lon, DISTANCE | AREA);
      const edge = edgeBetween(a, b);
      expect(Math.abs(edge.lengthM - s12)).toBeLessThan(1e-7);
      expect(Math.abs(edge.beneathM2 - S12)).toBeLessThan(0.003);
    }),
  ));

test('a quarter of a meridian has its published length', () => {
  expect(distanceM({ lat: 0, lon: 0 }, { lat: 90, lon: 0 })).toBeCloseTo(10_001_965.729, 3);
});

test('a point along an edge splits its length', () =>
  check(
    fc.property(place, place, (a, b) => {
      const third = pointAlong(a, b, distanceM(a, b) / 3);
      expect(distanceM(third, b)).toBeCloseTo((distanceM(a, b) * 2) / 3, 4);
    }),
  ));

test('the plane is true to scale near its origin, and gives places back', () =>
  check(
    fc.property(place, upTo(0.005), upTo(0.005), (origin, north, east) => {
      const near = { lat: origin.lat + north, lon: origin.lon + east };
      const plane = planeAt(origin);
      const xy = plane.project(near);
      expect(Math.hypot(xy.x, xy.y)).toBeCloseTo(distanceM(origin, near), 2);
      expect(distanceM(plane.unproject(xy), near)).toBeLessThan(1e-6);
    }),
  ));

test.each([
  [[10, 12, 11], 10, 12],
  [[179, -179], 179, 181],
  [[-179, 179], 179, 181],
  [[180], -180, -180],
])('the bounds of longitudes %j run from %d to %d', (lons, west, east) => {
  const places = lons.map((lon, lat) => ({ lat, lon }));
  expect(boundsOf(places)).toEqual({ south: 0, north: lons.length - 1, west, east });
});
