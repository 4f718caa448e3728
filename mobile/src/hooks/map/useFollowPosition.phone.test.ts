import { renderHook } from '@testing-library/react-native';
import { useFollowPosition } from './useFollowPosition';

jest.mock('../useLocationAccess', () => ({ useLocationAccess: () => ({ access: 'granted' }) }));

const here = { lat: 47, lon: 8 };

function follow(camera) {
  const map = { current: { viewport: () => ({ ...camera, width: 390, height: 600 }), moveTo: jest.fn() } };
  const { rerender } = renderHook((position) => useFollowPosition(map, position, false), { initialProps: null });
  return { moveTo: map.current.moveTo, deliver: rerender };
}

test('only the first fix leaves the world map, however far out the phone could show that', () => {
  const { moveTo, deliver } = follow({ lat: 22, lon: 0, zoom: 3 });
  deliver(here);
  deliver({ ...here });
  expect(moveTo.mock.calls).toEqual([[{ ...here, zoom: 16 }]]);
});

test('a fix does not move a map that shows some other place', () => {
  const { moveTo, deliver } = follow({ lat: -15, lon: -47, zoom: 12 });
  deliver(here);
  expect(moveTo).not.toHaveBeenCalled();
});
