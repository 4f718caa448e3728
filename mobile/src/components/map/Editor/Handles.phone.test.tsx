import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { toPlace } from '@/domain/map/viewport';
import { SettledViewport } from '../Surface/ViewportContext';
import { Handles } from './Handles';
import { createPinchWatch } from './pinchWatch';

const mockTool = { kind: 'distance', sketch: null, dragging: null, selected: null, actions: null };
jest.mock('@/contexts/MapToolContext', () => ({ useMapTool: () => mockTool, useToolShape: () => mockTool }));

const view = { lat: 47, lon: 8, zoom: 16, width: 390, height: 600 };
const at = (x, y) => toPlace(view, { x, y });

const pinch = createPinchWatch();
const fingersDown = (count) => pinch.touchProps.onTouchStart({ nativeEvent: { touches: Array(count) } });
const touch = (callback, absoluteX, absoluteY) =>
  act(async () => void getByGestureTestId('move-1').handlers[callback]({ absoluteX, absoluteY }, true));

function show(points) {
  mockTool.sketch = { points };
  return (
    <SettledViewport value={view}>
      <Handles pinch={pinch} />
    </SettledViewport>
  );
}

beforeEach(() => {
  mockTool.actions = { drag: jest.fn(), edit: jest.fn(), select: jest.fn() };
  render(show([at(100, 100), at(300, 100)]));
});

test('a vertex lands under the finger though its height arrives during the drag', async () => {
  await touch('onBegin', 310, 250);
  await touch('onUpdate', 300, 270);
  await act(async () => screen.rerender(show([at(100, 100), { ...at(300, 100), elevM: 420 }])));
  await touch('onEnd', 290, 290);
  const { lat, lon } = at(280, 140);
  const place = { lat: expect.closeTo(lat, 8), lon: expect.closeTo(lon, 8) };
  expect(mockTool.actions.edit.mock.calls).toEqual([[{ type: 'move', index: 1, place }]]);
});

test.each(['before', 'after'])(
  'a pinch whose other finger lands %s the one on a vertex moves nothing',
  async (when) => {
    fingersDown(when === 'before' ? 2 : 1);
    await touch('onBegin', 310, 250);
    if (when === 'after') fingersDown(2);
    await touch('onUpdate', 300, 270);
    fingersDown(0);
    await touch('onEnd', 290, 290);
    expect(mockTool.actions.drag.mock.calls).toEqual([[null], [null]]);
    expect(mockTool.actions.edit).not.toHaveBeenCalled();

    await touch('onBegin', 310, 250);
    await touch('onEnd', 290, 290);
    expect(mockTool.actions.edit).toHaveBeenCalledTimes(1);
  },
);

test('a screen reader selects a vertex', () => {
  const vertex = screen.getByLabelText('Vertex 2');
  if (Platform.OS === 'ios') fireEvent(vertex, 'accessibilityTap');
  else
    fireEvent(vertex, 'accessibilityAction', {
      nativeEvent: { actionName: vertex.props.accessibilityActions[0].name },
    });
  expect(mockTool.actions.select.mock.calls).toEqual([[1]]);
});
