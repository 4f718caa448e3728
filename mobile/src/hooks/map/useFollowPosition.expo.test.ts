import { act, renderHook } from '@testing-library/react-native';
import { toScreen } from '@/domain/map/viewport';
import { useFollowPosition } from './useFollowPosition';

jest.mock('../useLocationAccess', () => ({ useLocationAccess: () => ({ access: 'granted' }) }));

const WORLD = { lat: 22, lon: 0, zoom: 3 };
const here = { lat: 47, lon: 8 };
const there = { lat: 47.001, lon: 8 };

function follow(camera, first = {}) {
  const viewport = () => ({ ...camera, width: 390, height: 600 });
  const moveTo = (next) => void (camera = next);
  const props = { map: { viewport, moveTo }, position: null, keeping: 'loose' };
  const hook = renderHook(({ map, position, keeping }) => useFollowPosition(map, position, keeping), {
    initialProps: { ...props, ...first },
  });
  return {
    camera: () => camera,
    result: hook.result,
    give: (changed) => hook.rerender({ ...Object.assign(props, changed) }),
    pan: (place) => act(() => moveTo({ ...camera, ...place })),
  };
}

test('only the first fix leaves the world map, however far out the phone could show that', () => {
  const { camera, give, pan } = follow(WORLD);
  give({ position: here });
  expect(camera()).toEqual({ ...here, zoom: 16 });
  pan(WORLD);
  give({ position: there });
  expect(camera()).toEqual(WORLD);
});

test('a first fix that comes before the map leaves the world map too', () => {
  const { camera, give } = follow(WORLD, { map: null, position: here });
  give({ position: here });
  expect(camera()).toEqual({ ...here, zoom: 16 });
});

test('a fix does not move a map that shows some other place', () => {
  const elsewhere = { lat: -15, lon: -47, zoom: 12 };
  const { camera, give } = follow(elsewhere);
  give({ position: here, keeping: 'centred' });
  expect(camera()).toEqual(elsewhere);
});

test('the crosshair stays on the user until a pan, and again after Recentre', () => {
  const { camera, give, pan, result } = follow(WORLD);
  give({ position: here, keeping: 'centred' });
  give({ position: there });
  expect(camera().lat).toBe(there.lat);
  pan({ lon: 8.001 });
  give({ position: here });
  expect(camera().lat).toBe(there.lat);
  act(() => result.current.recentre());
  give({ position: { ...there, lon: 9 } });
  expect(camera().lon).toBe(9);
});

test('the map stays still under a finger that holds a point', () => {
  const { camera, give, result } = follow(WORLD);
  give({ position: here, keeping: 'centred' });
  result.current.hold(true);
  give({ position: there });
  expect(camera().lat).toBe(here.lat);
  result.current.hold(false);
  give({ position: { ...there } });
  expect(camera().lat).toBe(there.lat);
});

test('a walker going east never gets under the buttons', () => {
  const { camera, give } = follow(WORLD);
  for (let step = 0; step < 50; step++) {
    const position = { lat: 47, lon: 8 + step * 0.0002 };
    give({ position, keeping: 'inView' });
    expect(toScreen({ ...camera(), width: 390, height: 600 }, position).x).toBeLessThan(390 - 56 - 22);
  }
});
