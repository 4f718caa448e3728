import fc from 'fast-check';
import { boundsInView, cameraFor, isInView, scaleBar, toPlace, toScreen } from './viewport';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const size = { width: 390, height: 600 };
const view = fc
  .record({ lat: between(-75, 75), lon: between(-180, 180), zoom: between(5, 20) })
  .map((camera) => ({ ...camera, ...size }));

test('a pixel and its place lead back to each other, across the antimeridian too', () =>
  fc.assert(
    fc.property(view, between(0, 390), between(0, 600), (at, x, y) => {
      const back = toScreen(at, toPlace(at, { x, y }));
      expect(Math.hypot(back.x - x, back.y - y)).toBeLessThan(0.001);
    }),
    { seed: 1 },
  ));

test('the camera for some bounds shows their corners', () =>
  fc.assert(
    fc.property(view, (at) => {
      const { north, south, east, west } = boundsInView(at);
      const fitted = { ...cameraFor({ north, south, east, west }, size), ...size };
      expect(isInView(fitted, toScreen(fitted, { lat: north, lon: west }))).toBe(true);
      expect(isInView(fitted, toScreen(fitted, { lat: south, lon: east }))).toBe(true);
    }),
    { seed: 2 },
  ));

test('the scale bar is a round length in either unit', () => {
  const camera = { lat: 0, lon: 0, zoom: 16 };
  expect(scaleBar(camera, 'metric', 130)).toEqual({ label: '200 m', widthPx: expect.closeTo(83.7, 1) });
  expect(scaleBar(camera, 'imperial', 130)).toEqual({ label: '1,000 ft', widthPx: expect.closeTo(127.6, 1) });
});
