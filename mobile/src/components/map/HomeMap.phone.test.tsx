// The editor over a native map, with the real draft and database. Touches arrive as each library's native side sends them.
import { addMeasurement } from '@test/library';
import { box, pointsAt, VIEW } from '@test/mapScenes';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { DeviceEventEmitter, Platform, View } from 'react-native';
import { PointerType, State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { DraftProvider, useDraft } from '@/contexts/DraftContext';
import { MapAimProvider, useMapAim } from '@/contexts/MapAimContext';
import { MapToolProvider, useMapTool, useToolShape } from '@/contexts/MapToolContext';
import { QueryProvider } from '@/contexts/QueryProvider';
import { onePart } from '@/domain/geodesy/parts';
import { LIFT_PX } from '@/domain/map/carry';
import { toScreen } from '@/domain/map/viewport';
import { useFinish } from '@/hooks/map/useFinish';
import { editShape } from '@/services/measuring/drafts';
import { read } from '@/services/storage/database';
import { colors } from '@/theme';
import { tick } from '@/utils/tick';
import { HomeMap } from './HomeMap';

let mockAccount;
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'NativeMap',
  UrlTile: 'UrlTile',
  Polygon: 'Polygon',
  Polyline: 'Polyline',
}));
jest.mock('expo-task-manager', () => ({}));
jest.mock('@/utils/tick');
jest.mock('@react-navigation/native', () => ({
  useIsFocused: () => true,
  useNavigation: () => ({}),
  useRoute: () => ({}),
}));
jest.mock('@/contexts/AccountContext', () => ({ useAccount: () => mockAccount }));
jest.mock('@/contexts/SettingsContext', () => ({ useSettings: () => ({ settings: { units: 'metric' } }) }));
jest.mock('@/hooks/useMapCentre', () => ({
  useMapCentre: () => require('@test/mapScenes').VIEW,
  useRememberCamera: () => () => {},
}));
jest.mock('@/hooks/useLocationAccess', () => ({ useLocationAccess: () => ({ access: 'denied' }) }));
jest.mock('@/hooks/useTileInfo', () => ({ useTileInfo: () => null }));
jest.mock('@/services/tiles/baseTiles', () => ({ baseTilesOf: () => ({ url: '', revision: '' }) }));
jest.mock('@/services/terrain/elevations', () => ({ elevationsAt: async () => [] }));
jest.mock('@/hooks/geopdf/useLayers', () => ({ useOverlays() {} }));
jest.mock('@/components/shared/Icon', () => ({ Icon: () => null }));
jest.mock('./Notices/Notices', () => ({ Notices: () => null }));
jest.mock('./Rail/Rail', () => ({ Rail: () => null }));

const SQUARE = box(100, 100, 300, 400);
/** The map's top edge on the screen. */
const TOP = 120;

const app: Record<string, any> = {};
function Probe() {
  const seen = { draft: useDraft(), tool: useMapTool(), shown: useToolShape(), aim: useMapAim(), finish: useFinish() };
  useEffect(() => void Object.assign(app, seen));
  return null;
}

const settle = (action = () => {}) =>
  act(async () => void (await action(), await new Promise((done) => setTimeout(done))));
const nativeMap = () => screen.UNSAFE_getByType('NativeMap');
const corners = () => app.tool.sketch.parts[0].outline;
const pixelOf = (place) => Object.values(toScreen(VIEW, place)).map(Math.round);
const pixels = () => corners().map(pixelOf);

/** A touch event, which bubbles through every view around the map. */
function touch(name, [x, y], fingers, timestamp = 0) {
  const pageOf = ([pageX, mapY]) => ({ pageX, pageY: mapY + TOP });
  const touches = (Array.isArray(fingers) ? fingers : Array(fingers).fill([x, y])).map(pageOf);
  const event = { nativeEvent: { ...pageOf([x, y]), touches, timestamp } };
  const views = [];
  for (let view = nativeMap(); view; view = view.parent) if (typeof view.type === 'string') views.push(view);
  for (const prop of [`${name}Capture`, name]) views.forEach(({ props }) => props[prop]?.(event));
}
const tapMap = (...places) =>
  settle(() => places.forEach((at) => [touch('onTouchStart', at, 1), touch('onTouchEnd', at, 0)]));

/** Puts a pointer down on a handle's target, `dx` to the right of its dot. */
async function press(name, { dx = 0, pointerType = PointerType.STYLUS } = {}) {
  const target = screen.getByLabelText(name);
  const [dot, grip] = [target, target.find(({ props }) => props.collapsable === false)].map(
    ({ props }) => props.style[0],
  );
  const [left, top] = [dot.left + grip.left, dot.top + grip.top];
  const tags = {
    drag: getByGestureTestId(`drag ${name}`).handlerTag,
    tap: getByGestureTestId(`tap ${name}`).handlerTag,
  };
  const states = { drag: State.UNDETERMINED, tap: State.UNDETERMINED };
  let at = [dot.left + 24 + dx, dot.top + 24];
  function send(gesture, state) {
    const [x, y] = at;
    const event = {
      handlerTag: tags[gesture],
      state,
      pointerType,
      x: x - left,
      y: y - top,
      absoluteX: x,
      absoluteY: y + TOP,
    };
    if (state === states[gesture]) DeviceEventEmitter.emit('onGestureHandlerEvent', event);
    else DeviceEventEmitter.emit('onGestureHandlerStateChange', { ...event, oldState: states[gesture] });
    states[gesture] = state;
  }
  await settle(() => [send('drag', State.BEGAN), send('tap', State.BEGAN)]);
  return {
    moveTo: (...places) => settle(() => places.forEach((place) => [(at = place), send('drag', State.ACTIVE)])),
    end: (state = State.END) => settle(() => send('drag', state)),
    // Android fails the drag first, and iOS ends the tap first.
    lift: () =>
      settle(() => {
        if (Platform.OS === 'android') send('drag', State.FAILED);
        [State.ACTIVE, State.END].forEach((state) => send('tap', state));
        if (Platform.OS === 'ios') send('drag', State.FAILED);
      }),
  };
}

async function open(drawn = SQUARE, neighbour = null) {
  mockAccount = `${expect.getState().currentTestName}@farm.test`;
  if (neighbour) await addMeasurement(mockAccount, { name: 'Neighbour', parts: onePart(pointsAt(neighbour)) });
  View.prototype.measure.mockImplementation((give) => give(0, 0, VIEW.width, VIEW.height, 0, TOP));
  render(
    <QueryProvider>
      <DraftProvider>
        <MapToolProvider>
          <MapAimProvider>
            <HomeMap />
            <Probe />
          </MapAimProvider>
        </MapToolProvider>
      </DraftProvider>
    </QueryProvider>,
  );
  await settle(() =>
    screen.UNSAFE_root.find(({ props }) => props.onLayout).props.onLayout({ nativeEvent: { layout: VIEW } }),
  );
  await settle(() => app.draft.actions.openTool('manual'));
  if (neighbour) await screen.findByText('Neighbour');
  await tapMap(...drawn);
}

test('quick taps close together each add a point, once, and do not zoom the map', async () => {
  const row = Array.from({ length: 10 }, (_, index) => [100 + 18 * index, 100]);
  await open([]);
  await tapMap(row[0]);
  expect(nativeMap().props.zoomEnabled).toBe(false);
  await tapMap(...row.slice(1));
  await settle(() =>
    nativeMap().props.onPress({ nativeEvent: { action: 'press', coordinate: { latitude: 47, longitude: 8 } } }),
  );
  expect(pixels()).toEqual(row);
  await settle(() => new Promise((done) => setTimeout(done, 500)));
  expect(nativeMap().props.zoomEnabled).toBe(true);
});

describe('two taps that are still reading their neighbour', () => {
  const [DRAWN, SNAPPED, FREE] = [box(100, 480, 300, 520).slice(0, 2), [200, 200], [300, 400]];
  async function tapAndThen(action) {
    await open(DRAWN, box(100, 100, 200, 200));
    let release;
    void read(() => new Promise((done) => (release = done)));
    await tapMap([203, 203], FREE);
    await settle(() => void action());
    await settle(release);
  }

  test.each([
    [{ type: 'undo' }, [...DRAWN, SNAPPED]],
    [{ type: 'clear' }, []],
    [{ type: 'addCorner', point: pointsAt([[40, 300]])[0] }, [...DRAWN, SNAPPED, FREE, [40, 300]]],
  ])('come before a later edit, case %#', async (edit, expected) => {
    await tapAndThen(() => app.tool.actions.edit(edit));
    expect(pixels()).toEqual(expected);
  });

  test('are in what Finish measures, so it does not ask for more points', async () => {
    await tapAndThen(() => app.finish.finish());
    expect(app.tool.message).toBeNull();
    expect(app.finish.result.figures.pointCount).toBe(4);
  });
});

test('a pan that comes back to its start, a slow nudge and a tap of two fingers add nothing', async () => {
  await open([]);
  const pan = [
    ['onTouchStart', [50, 50], 1],
    ['onTouchMove', [90, 50], 1],
    ['onTouchEnd', [50, 50], 0],
  ];
  const two = [
    ['onTouchStart', [50, 50], 1],
    ['onTouchStart', [90, 50], 2],
    ['onTouchEnd', [90, 50], 1],
    ['onTouchEnd', [50, 50], 0],
  ];
  const nudge = [
    ['onTouchStart', [50, 50], 1, 0],
    ['onTouchMove', [55, 50], 1, 200],
    ['onTouchEnd', [55, 50], 0, 400],
  ];
  await settle(() => [...pan, ...nudge, ...two].forEach((event) => touch(...event)));
  expect(pixels()).toEqual([]);
});

test('only a tap on the dot selects, and a tap beside it adds a point even then', async () => {
  await open();
  await (await press('Vertex 4', { dx: 6 })).lift();
  expect(screen.getByLabelText('Vertex 4')).toBeSelected();
  await (await press('Vertex 4', { dx: -14 })).lift();
  expect([pixels(), app.tool.selection]).toEqual([[...SQUARE, [86, 400]], null]);
});

test('in Edit shape a near miss selects, the next tap only deselects, a quick nudge adds nothing, and a new point goes into the nearest edge', async () => {
  await open([]);
  const id = await act(() => addMeasurement(mockAccount, { name: 'North', parts: onePart(pointsAt(SQUARE)) }));
  await settle(() => editShape(id));
  await tapMap([280, 90]);
  expect(screen.getByLabelText('Vertex 2')).toBeSelected();
  await tapMap([150, 200]);
  expect([pixels(), app.tool.selection]).toEqual([SQUARE, null]);
  await settle(() => [touch('onTouchStart', [200, 250], 1), touch('onTouchEnd', [206, 250], 0, 80)]);
  await tapMap([150, 70]);
  expect(pixels()).toEqual(SQUARE.toSpliced(1, 0, [150, 70]));
});

test('a screen reader selects two vertices, and the stretch between them is highlighted', async () => {
  await open([...SQUARE, [50, 250]]);
  const action = Platform.OS === 'ios' ? 'accessibilityTap' : 'accessibilityAction';
  for (const name of ['Vertex 1', 'Vertex 3']) fireEvent(screen.getByLabelText(name), action);
  const [{ props }] = screen.UNSAFE_getAllByProps({ strokeColor: colors.danger });
  expect(props.coordinates.map(({ latitude: lat, longitude: lon }) => pixelOf({ lat, lon }))).toEqual(
    SQUARE.slice(0, 3),
  );
});

test.each(['END', 'CANCELLED', 'FAILED'])(
  'after a drag ends as %s, the figure shown is that of the points kept',
  async (state) => {
    await open();
    const before = app.shown.shape.figures.areaM2;
    const pointer = await press('Vertex 3', { dx: 15 });
    await pointer.moveTo([340, 420], [365, 440]);
    const during = app.shown.shape.figures.areaM2;
    expect(during).toBeGreaterThan(before);
    await pointer.end(State[state]);
    expect([pixels()[2], app.shown.shape.figures.areaM2]).toEqual(
      state === 'END' ? [[350, 440], during] : [SQUARE[2], before],
    );
  },
);

test('a small drag follows the finger, and a nudge on a midpoint adds nothing', async () => {
  await open();
  const finger = await press('Vertex 3', { pointerType: PointerType.TOUCH });
  for (const dy of [15, 30, 50]) {
    await finger.moveTo([300, 400 + dy]);
    expect(pixelOf(app.shown.dragging.place)).toEqual([300, 400 + dy]);
  }
  await finger.end();
  const nudge = await press('Midpoint after vertex 1');
  await nudge.moveTo([200, 112]);
  await nudge.end();
  expect(pixels()).toHaveLength(4);
});

test('a point slides out above the finger that drags it, stays in view, and lands where it showed', async () => {
  await open();
  const finger = await press('Vertex 3', { pointerType: PointerType.TOUCH });
  await finger.moveTo([300, 900]);
  expect(pixelOf(app.shown.dragging.place)).toEqual([300, VIEW.height]);
  await finger.moveTo([310, 450]);
  await finger.end();
  expect(pixels()[2]).toEqual([310, 450 - LIFT_PX]);
});

test.each(['before', 'after'])(
  'a pinch whose other finger lands %s the one on a vertex zooms the map, and moves no point',
  async (when) => {
    await open();
    const landBoth = () =>
      settle(() =>
        touch(
          'onTouchStart',
          [200, 400],
          [
            [300, 400],
            [200, 400],
          ],
        ),
      );
    if (when === 'before') await landBoth();
    const pointer = await press('Vertex 3');
    if (when === 'after') await landBoth();
    expect([nativeMap().props.scrollEnabled, getByGestureTestId('drag Vertex 3').config.enabled]).toEqual([
      false,
      false,
    ]);
    await pointer.moveTo([350, 400]);
    await settle(() =>
      touch(
        'onTouchMove',
        [350, 400],
        [
          [350, 400],
          [150, 400],
        ],
      ),
    );
    const view = app.aim.viewport();
    expect([view.zoom, toScreen(view, corners()[2])]).toEqual([17, { x: expect.closeTo(350), y: expect.closeTo(400) }]);
    await settle(() => touch('onTouchEnd', [350, 400], 0));
    await pointer.end();
    expect([pixels(), app.shown.dragging, nativeMap().props.scrollEnabled]).toEqual([SQUARE, null, true]);
  },
);

test.each(['Vertex 2', 'Vertex 4'])('Undo with the other hand calls off the drag of %s', async (name) => {
  await open();
  const pointer = await press(name);
  await pointer.moveTo([200, 500]);
  await settle(() => app.tool.actions.edit({ type: 'undo' }));
  await pointer.moveTo([210, 510]);
  await pointer.end();
  expect([pixels(), app.shown.dragging]).toEqual([SQUARE.slice(0, 3), null]);
});

test("a tap, a drag and the crosshair all snap to a neighbour's own points", async () => {
  const neighbour = box(205.123, 303.456, 380, 550);
  const [first, second] = pointsAt(neighbour).map(({ lat, lon }) => ({ lat, lon }));
  await open(
    [
      [376, 300],
      [100, 100],
      [50, 200],
    ],
    neighbour,
  );
  expect(pixels()).toEqual([
    [380, 303],
    [100, 100],
    [50, 200],
  ]);
  expect(corners()[0]).toMatchObject(second);
  await settle(app.aim.addPoint);
  expect(corners()[3]).toMatchObject(first);
  await settle(() => app.tool.actions.edit({ type: 'undo' }));

  const pointer = await press('Vertex 3');
  await pointer.moveTo([150, 280]);
  expect(screen.queryByLabelText(/^Snapped/)).toBeNull();
  tick.mockClear();
  await pointer.moveTo([198, 300], [201, 302]);
  expect(screen.getByLabelText('Snapped to a saved shape’s corner')).toBeVisible();
  expect(tick).toHaveBeenCalledTimes(1);
  await pointer.end();
  expect(corners()[2]).toMatchObject(first);
});

test('taps that come before a new neighbour has been read still snap to it, in their order', async () => {
  await open([]);
  let release;
  const busy = new Promise((done) => (release = done));
  const saved = addMeasurement(mockAccount, { name: 'Neighbour', parts: onePart(pointsAt(SQUARE)) });
  void read(() => busy);
  await settle(() => saved);
  await tapMap([104, 97], [20, 250], [96, 403]);
  await settle(release);
  await screen.findByLabelText('Vertex 3');
  expect(pixels()).toEqual([SQUARE[0], [20, 250], SQUARE[3]]);
});
