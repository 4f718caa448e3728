import { signedAreaM2 } from '@test/kml';
import { box } from '@test/mapScenes';
import { byHand } from '@test/tracks';
import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform, View } from 'react-native';
import { onePart } from '@/domain/geodesy/parts';
import { previewOf } from '@/domain/map/previewOf';
import { shapesOf } from '@/domain/map/shapesOf';
import { boundsInView, toPlace } from '@/domain/map/viewport';
import { colors } from '@/theme';
import { Anchored } from '../Surface/Anchored';
import { LiveViewport, SettledViewport } from '../Surface/ViewportContext';
import { MapCanvas } from './MapCanvas';

const mockMap = { animateToRegion: jest.fn(), setCamera: jest.fn(), coordinateForPoint: jest.fn() };
jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = require('react');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => mockMap);
    return createElement('NativeMap', props);
  }
  return { __esModule: true, default: MapView, UrlTile: 'UrlTile', Polygon: 'Polygon', Polyline: 'Polyline' };
});

const android = Platform.OS === 'android';
const size = { width: 390, height: 600 };
const start = { lat: 47, lon: 8, zoom: 15 };
const base = { url: 'https://maps.test/{z}/{x}/{y}', revision: 'a', cacheFolder: 'file:///cache/a' };
const sheet = (id, opacity = 0.4) => ({ id, source: `file:///${id}/{z}-{x}-{y}`, maxZoom: 16, opacity });

const all = (type) => screen.UNSAFE_queryAllByType(type).map(({ props }) => props);
const emit = (event, ...payload) => act(async () => all('NativeMap')[0][event](...payload));
const near = ({ lat, lon, zoom }) => ({
  lat: expect.closeTo(lat, 7),
  lon: expect.closeTo(lon, 7),
  zoom: expect.closeTo(zoom, 5),
});

/** Puts the native map at `camera`, and returns the region as each platform reports it. */
function showNatively(camera, shown = size, marginPx = 8) {
  const view = { ...camera, ...shown };
  mockMap.coordinateForPoint.mockImplementation(async (point) => {
    const { lat, lon } = toPlace(view, point);
    return { latitude: lat, longitude: lon };
  });
  const { north, south, east, west } = boundsInView(view, android ? 0 : -marginPx);
  return {
    latitude: android ? (north + south) / 2 : camera.lat,
    longitude: camera.lon,
    latitudeDelta: north - south,
    longitudeDelta: east - west - (android && east > 180 ? 360 : 0),
  };
}

function mount(more = {}) {
  jest.clearAllMocks();
  showNatively(start);
  const props = { ref: createRef(), onTap: jest.fn(), onCamera: jest.fn(), latestCamera: () => start, size, base };
  const element = (changed) => <MapCanvas movable overlays={[]} shapes={[]} {...props} {...more} {...changed} />;
  render(element({}));
  return { ...props, update: (changed) => act(async () => screen.rerender(element(changed))) };
}

test('only our tiles show, with overlays above them', () => {
  mount({ overlays: [sheet('s')] });
  expect(all('NativeMap')[0]).toMatchObject({ mapType: android ? 'none' : 'standard', rotateEnabled: false });
  const [below, overlay] = all('UrlTile');
  expect(below).toMatchObject({ shouldReplaceMapContent: true, tileSize: 256, tileCachePath: base.cacheFolder });
  expect(overlay).toMatchObject({ urlTemplate: sheet('s').source, maximumNativeZ: 16, opacity: 0.4 });
  expect(overlay.tileCachePath).toBeUndefined();
  expect(overlay.minimumZ).toBeUndefined();
  expect(overlay.zIndex).toBeGreaterThan(below.zIndex);
});

test('the grid lies below the base map, and alone replaces the map on iOS', () => {
  mount({ base: { ...base, gridFile: 'file:///grid.png' }, overlays: [sheet('kept', 1), sheet('s')] });
  const layers = all('UrlTile');
  expect(layers.map(({ urlTemplate }) => urlTemplate[8])).toEqual(['g', 'm', 'k', 's']);
  expect(layers.map(({ zIndex }) => zIndex)).toEqual([-1001, -1000, -999, -998]);
  expect(layers.map(({ shouldReplaceMapContent }) => !!shouldReplaceMapContent)).toEqual([true, false, false, false]);
});

test('on iOS whatever a layer would rise above is mounted again, and nothing else', async () => {
  const points = [start, { lat: 47, lon: 9 }, { lat: 48, lon: 9 }];
  const { update } = mount({ shapes: [{ id: 'p', role: 'saved', type: 'polygon', points }] });
  const children = () => ['UrlTile', 'Polygon'].flatMap((type) => screen.UNSAFE_queryAllByType(type));
  async function mountedBy(overlays) {
    const before = children();
    await update({ overlays });
    return children().flatMap((child) => (before.includes(child) ? [] : (child.props.urlTemplate?.[8] ?? 'shape')));
  }
  expect(await mountedBy([sheet('a'), sheet('b')])).toEqual(android ? ['a', 'b'] : ['a', 'b', 'shape']);
  expect(await mountedBy([sheet('a'), sheet('b', 1)])).toEqual([]);
  expect(await mountedBy([sheet('a', 1), sheet('b', 1)])).toEqual(android ? [] : ['b', 'shape']);
});

test('a tap inside a polygon counts once', async () => {
  const { onTap } = mount();
  const coordinate = { latitude: 1, longitude: 2 };
  await emit('onPress', { nativeEvent: { action: 'polygon-press', coordinate } });
  await emit('onPress', { nativeEvent: { action: 'press', coordinate } });
  expect(onTap.mock.calls).toEqual([[{ lat: 1, lon: 2 }]]);
});

test.each([
  { lat: -33.9, lon: 18.4, zoom: 19.5 },
  { lat: 47, lon: 179.999, zoom: 15 },
  { lat: -17, lon: -179.999, zoom: 15 },
  { lat: 60, lon: 100, zoom: 3 },
])('the camera at rest is exact at %j, whatever margins the region leaves out', async (camera) => {
  const { onCamera } = mount();
  await emit('onMapReady');
  await emit('onRegionChangeComplete', showNatively(camera));
  expect(onCamera).toHaveBeenLastCalledWith(near(camera), true);
});

test('the map is followed while it moves, but not before it is ready', async () => {
  const { onCamera } = mount();
  await emit('onRegionChange', showNatively({ lat: 37, lon: -95, zoom: 3 }));
  expect(onCamera).not.toHaveBeenCalled();
  showNatively(start);
  await emit('onMapReady');
  expect(onCamera.mock.calls).toEqual([[near(start), true]]);
  await emit('onRegionChange', showNatively({ ...start, lon: 9 }));
  expect(onCamera).toHaveBeenLastCalledWith(near({ ...start, lon: 9 }), false);
});

test.each([0, 8])('a pan keeps its zoom when the region leaves out margins of %d px', async (marginPx) => {
  const { onCamera } = mount();
  await emit('onMapReady');
  const panned = { ...start, lat: 47.003, lon: 8.004 };
  await emit('onRegionChange', showNatively(panned, size, marginPx));
  expect(onCamera).toHaveBeenLastCalledWith(near(panned), false);

  const [settled, live] = onCamera.mock.calls.map(([camera]) => ({ ...camera, ...size }));
  render(
    <SettledViewport value={settled}>
      <LiveViewport value={live}>
        <Anchored>
          <View testID="handle" />
        </Anchored>
      </LiveViewport>
    </SettledViewport>,
  );
  expect(screen.getByTestId('handle')).toBeVisible();
});

test('a move at the same zoom sends no region, which iOS would shrink', async () => {
  const { ref, onCamera } = mount();
  await emit('onMapReady');
  ref.current.moveTo({ ...onCamera.mock.lastCall[0], lat: 47.001, lon: 8 });
  const center = { latitude: 47.001, longitude: 8 };
  // Android takes a missing zoom for 0.
  const sent = android ? { center, zoom: 15, heading: 0, pitch: 0 } : { center };
  expect(mockMap.setCamera.mock.calls).toEqual([[sent]]);
  expect(mockMap.animateToRegion).not.toHaveBeenCalled();
});

test('a move waits until the map is ready, and where the map opened does not undo it', async () => {
  const { ref, onCamera } = mount();
  const { initialCamera, initialRegion } = all('NativeMap')[0];
  expect(android ? initialCamera.center : initialRegion).toMatchObject({ latitude: 47, longitude: 8 });
  const command = android ? mockMap.setCamera : mockMap.animateToRegion;
  ref.current.moveTo({ lat: -15, lon: -47, zoom: 16 });
  await emit('onRegionChangeComplete', showNatively(start));
  expect(command).not.toHaveBeenCalled();
  await emit('onMapReady');
  expect(onCamera).not.toHaveBeenCalled();
  const center = { latitude: -15, longitude: -47 };
  const longitudeDelta = expect.closeTo((390 * 360) / 2 ** 24, 9);
  expect(command.mock.calls).toEqual([
    android
      ? [{ center, zoom: 16, heading: 0, pitch: 0 }]
      : [expect.objectContaining({ ...center, longitudeDelta }), 0],
  ]);
});

test('an answer about where the map was does not undo a later move', async () => {
  const { ref, onCamera } = mount();
  await act(async () => {
    all('NativeMap')[0].onMapReady();
    ref.current.moveTo({ lat: -15, lon: -47, zoom: 16 });
  });
  expect(onCamera).not.toHaveBeenCalled();
});

test('a resized map is read again on iOS, and keeps its centre on Android', async () => {
  const { onCamera, update } = mount();
  await emit('onMapReady');
  const shorter = { width: 390, height: 420 };
  const shifted = { ...start, lat: 47.002, zoom: 14.5 };
  showNatively(shifted, shorter);
  await update({ size: shorter });
  expect(onCamera).toHaveBeenLastCalledWith(near(android ? start : shifted), true);
});

test('a walked area is shaded, its gap and its closing edge are dashed, and no shape takes a tap', () => {
  const line = [
    { lat: 0, lon: 0 },
    { lat: 0, lon: 1 },
    { lat: 1, lon: 1, afterGap: true },
    { lat: 1, lon: 0 },
  ];
  mount({
    shapes: shapesOf({
      id: 'd',
      role: 'saved',
      kind: 'area',
      lines: [line],
      ground: [{ outer: line, holes: [] }],
      walked: true,
    }),
  });
  const ends = ({ coordinates }) => coordinates.map(({ latitude, longitude }) => `${latitude}${longitude}`).join('-');
  const lines = all('Polyline');
  expect(all('Polygon').map(ends)).toEqual(['00-01-11-10']);
  expect(new Set(lines.filter((each) => !each.lineDashPattern).map(ends))).toEqual(new Set(['00-01', '11-10']));
  expect(new Set(lines.filter((each) => each.lineDashPattern).map(ends))).toEqual(new Set(['01-11', '10-00']));
  const zIndexOf = (strokeColor) => lines.findLast((each) => each.strokeColor === strokeColor).zIndex;
  expect(zIndexOf(colors.onDark)).toBeGreaterThan(zIndexOf(colors.ink));
  expect([...lines, ...all('Polygon')].every(({ tappable }) => tappable === false)).toBe(true);
});

test('a preview shades a field less its ponds, whichever way they run, and outlines them', () => {
  const parts = onePart(byHand(box(0, 0, 100, 100)), [
    byHand(box(10, 10, 30, 30)),
    byHand(box(50, 50, 80, 80).reverse()),
  ]);
  mount({ shapes: previewOf({ kind: 'area', method: 'manual' }, parts).shapes });
  const areaM2 = (ring) =>
    Math.round(Math.abs(signedAreaM2([ring.map(({ latitude, longitude }) => [longitude, latitude])])));
  const [{ coordinates, holes = [] }] = all('Polygon');
  expect([coordinates, ...holes].map(areaM2).sort((a, b) => a - b)).toEqual(android ? [400, 900, 10_000] : [8700]);
  expect(new Set(all('Polyline').map((line) => areaM2(line.coordinates)))).toEqual(new Set([400, 900, 10_000]));
});
