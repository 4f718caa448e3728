import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { shapesOf } from '@/domain/map/shapesOf';
import { MapCanvas } from './MapCanvas';
import { regionOf } from './region';

const mockAnimate = jest.fn();
jest.mock('expo-file-system', () => ({ Paths: { cache: 'file:///cache', join: (...parts) => parts.join('/') } }));
jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = require('react');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimate }));
    return createElement('NativeMap', props);
  }
  return { __esModule: true, default: MapView, UrlTile: 'UrlTile', Polygon: 'Polygon', Polyline: 'Polyline' };
});

const camera = { lat: 47, lon: 179.999, zoom: 15 };
const size = { width: 390, height: 600 };
const all = (type) => screen.UNSAFE_queryAllByType(type).map(({ props }) => props);

function mount(more = {}) {
  const props = { ref: createRef(), onTap: jest.fn(), onCamera: jest.fn(), overlays: [], shapes: [], ...more };
  const base = { url: 'https://maps.test/{z}/{x}/{y}', revision: 'a' };
  render(<MapCanvas firstCamera={() => camera} size={size} base={base} movable {...props} />);
  return { ...props, map: all('NativeMap')[0] };
}

test('only our tiles show, with overlays above them', () => {
  const sheet = { id: 's', source: 'file:///s/{z}-{x}-{y}', minZoom: 2, maxZoom: 16, opacity: 0.4 };
  const { map } = mount({ overlays: [sheet] });
  expect(map).toMatchObject({ mapType: Platform.OS === 'android' ? 'none' : 'standard', rotateEnabled: false });
  const [base, overlay] = all('UrlTile');
  expect(base).toMatchObject({
    shouldReplaceMapContent: true,
    tileSize: 256,
    tileCachePath: 'file:///cache/base-tiles/a',
  });
  expect(overlay).toMatchObject({ urlTemplate: sheet.source, maximumNativeZ: 16, opacity: 0.4 });
  expect(overlay.tileCachePath).toBeUndefined();
  expect(overlay.zIndex).toBeGreaterThan(base.zIndex);
});

test('taps and the camera are reported, also across the antimeridian', () => {
  const { map, onTap, onCamera } = mount();
  map.onPress({ nativeEvent: { coordinate: { latitude: 1, longitude: 2 } } });
  expect(onTap).toHaveBeenCalledWith({ lat: 1, lon: 2 });
  const { longitudeDelta } = map.initialRegion;
  map.onRegionChangeComplete({
    ...map.initialRegion,
    longitudeDelta: longitudeDelta - (Platform.OS === 'android' ? 360 : 0),
  });
  const close = (value) => expect.closeTo(value, 6);
  expect(onCamera).toHaveBeenCalledWith({ lat: close(47), lon: close(179.999), zoom: close(15) }, true);
});

test('a move waits until the map is ready', () => {
  const { map, ref } = mount();
  const target = { lat: -15, lon: -47, zoom: 16 };
  ref.current.moveTo(target);
  expect(mockAnimate).not.toHaveBeenCalled();
  act(() => map.onMapReady());
  expect(mockAnimate).toHaveBeenCalledWith(regionOf({ ...target, ...size }), 0);
});

test('a walked area is shaded, its gap and its closing edge are dashed, and no shape takes a tap', () => {
  const line = [
    { lat: 0, lon: 0 },
    { lat: 0, lon: 1 },
    { lat: 1, lon: 1, afterGap: true },
    { lat: 1, lon: 0 },
  ];
  mount({ shapes: shapesOf({ id: 'd', role: 'draft', kind: 'area', line, ground: null, walked: true }) });
  const ends = ({ coordinates }) => coordinates.map(({ latitude, longitude }) => `${latitude}${longitude}`).join('-');
  const lines = all('Polyline');
  expect(all('Polygon').map(ends)).toEqual(['00-01-11-10']);
  expect(lines.filter((each) => !each.lineDashPattern).map(ends)).toEqual(['00-01', '11-10']);
  expect(new Set(lines.filter((each) => each.lineDashPattern).map(ends))).toEqual(new Set(['01-11', '10-00']));
  expect([...lines, ...all('Polygon')].every(({ tappable }) => tappable === false)).toBe(true);
});
