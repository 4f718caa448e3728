import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { readPlacemarks } from '@test/kml';
import { storeMeasurement } from '@test/measurements';
import { watchStatements } from '@test/sqlite';
import { byHand, lap, straight } from '@test/tracks';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { QueryProvider } from '@/contexts/QueryProvider';
import { SettingsProvider } from '@/contexts/SettingsContext';
import { deleteNodes } from '@/services/storage/library/operations';
import { MeasurementScreen } from './MeasurementScreen';
import { ProfileScreen } from './ProfileScreen';

const ANA = 'ana@farm.test';
const SQUARE = byHand(lap(100).slice(0, 4));

jest.mock('@/contexts/AccountContext', () => ({ useAccount: () => 'ana@farm.test' }));
jest.mock('@/hooks/useTileInfo', () => ({ useTileInfo: () => null, useRefreshTileInfo: jest.fn() }));
jest.mock('@/components/map/Surface/Pin', () => ({ Pin: 'Pin' }));
jest.mock('@/components/map/MapSurface', () => ({ MapSurface: 'MapSurface' }));
jest.mock('@expo/vector-icons/MaterialIcons', () => 'Icon');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
// Ground that rises by 1 m from each place asked for to the next.
jest.mock('@/services/terrain/elevations', () => ({
  findTerrain() {},
  elevationsAt: async (places) => places.map((_, index) => 500 + index),
  readTerrain: async (places) => ({ heightsM: places.map((_, index) => 500 + index), gapCause: null }),
}));

jest.useFakeTimers({ doNotFake: ['setImmediate'] });

const Conditions = jest.fn(() => null);
const Stack = createNativeStackNavigator();

function open(id) {
  render(
    <QueryProvider>
      <SettingsProvider>
        <NavigationContainer>
          <Stack.Navigator>
            <Stack.Screen name="Measurement" component={MeasurementScreen} initialParams={{ id }} />
            <Stack.Screen name="Profile" component={ProfileScreen} />
            <Stack.Screen name="FieldConditions">{Conditions}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </SettingsProvider>
    </QueryProvider>,
  );
}

const see = (text) => screen.findByText(text);
const seeLabel = (label) => screen.findByLabelText(label);
const sharedPlacemark = () => readPlacemarks(new File(shareAsync.mock.lastCall[0]).textSync())[0];

async function press(label) {
  const button = await seeLabel(label);
  await act(async () => fireEvent.press(button));
}

const failOn = (words) =>
  watchStatements((sql) => {
    if (sql.includes(words)) throw new Error('disk I/O error');
  });

afterEach(() => {
  shareAsync.mockReset();
  watchStatements(undefined);
});

test('acceptance check 11: Share KML opens the share sheet, once, with a Polygon of the right point count', async () => {
  shareAsync.mockReturnValue(new Promise(() => undefined));
  open(await storeMeasurement(ANA, 'area', SQUARE));
  const button = await seeLabel('Share KML');
  await act(async () => [fireEvent.press(button), fireEvent.press(button)]);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());

  expect(shareAsync.mock.calls).toEqual([[expect.stringMatching(/^file:.*\/Plot-A\.kml$/), expect.anything()]]);
  expect(sharedPlacemark()).toMatchObject({ name: 'Plot A', geometry: 'Polygon', paths: [{ length: 5 }] });
  expect(button).toBeDisabled();
});

test('a failed share says so, and can be tried again', async () => {
  shareAsync.mockRejectedValueOnce(new Error('No activity'));
  open(await storeMeasurement(ANA, 'area', SQUARE));
  await press('Share KML');
  await see(/^Could not share the file/);
  await press('Share KML');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(2));
  expect(screen.queryByText(/^Could not share/)).toBeNull();
});

test('hand-placed points without a height get one for good, and the others keep theirs', async () => {
  open(await storeMeasurement(ANA, 'distance', SQUARE.with(1, { ...SQUARE[1], elevM: 7 })));
  await seeLabel('Point 4, elevation 502.0 m');
  await press('Share KML');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(sharedPlacemark().paths[0].map(([, , heightM]) => heightM)).toEqual([500, 7, 501, 502]);
});

test("a walk's unknown heights come from terrain", async () => {
  const walk = SQUARE.map((point, second) => ({ ...point, t: new Date(1000 * second).toISOString() }));
  open(await storeMeasurement(ANA, 'distance', walk, { method: 'gps' }));
  await seeLabel('Point 1, elevation 500.0 m');
  await press('Share KML');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(sharedPlacemark().paths[0].map(([, , heightM]) => heightM)).toEqual([500, 501, 502, 503]);
});

test('a measurement that is deleted while it is open says so', async () => {
  const id = await storeMeasurement(ANA, 'area', SQUARE);
  open(id);
  await see('1.00 ha');
  await act(() => deleteNodes(ANA, [id]));
  await see('This measurement has been deleted.');
  expect(screen.queryByLabelText('Share KML')).toBeNull();
});

test.each([
  ['this measurement', 'JOIN measurements', 0],
  ['the points', 'FROM points', 1],
])('a failure to read %s is an error, and Try again mends it', async (subject, statement, figuresShown) => {
  const id = await storeMeasurement(ANA, 'area', SQUARE);
  failOn(statement);
  open(id);
  await see(`Could not read ${subject}.`);
  expect(screen.queryAllByText('1.00 ha')).toHaveLength(figuresShown);
  watchStatements(undefined);
  await press('Try again');
  await seeLabel(/^Point 4, /);
});

test('Conditions are those in the middle of the field, also across the 180th meridian', async () => {
  open(
    await storeMeasurement(ANA, 'distance', [
      { lat: -16, lon: 179.9 },
      { lat: -17, lon: -179.7 },
    ]),
  );
  await press('More');
  await waitFor(() => expect(screen.getByLabelText('Conditions')).toBeEnabled());
  await press('Conditions');
  expect(Conditions.mock.lastCall[0].route.params).toEqual({
    name: 'Plot A',
    place: { lat: -16.5, lon: expect.closeTo(-179.9) },
  });
});

test('a failed delete says so and leaves the measurement', async () => {
  open(await storeMeasurement(ANA, 'area', SQUARE));
  await see('1.00 ha');
  failOn('INSERT INTO operations');
  await press('Delete');
  await see('Could not delete. Try again.');
  expect(screen.getByText('1.00 ha')).toBeOnTheScreen();
});

test("a tap, a drag and a screen reader's swipe on the profile each mark a place on the map", async () => {
  const line = byHand(straight(100));
  open(await storeMeasurement(ANA, 'distance', line));
  await press('Elevation profile');
  const chart = await seeLabel('Elevation chart');
  expect(screen.getByLabelText('Maximum slope 20.0 %')).toBeOnTheScreen();
  // The curve then runs from x = 64 to x = 264.
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 292 } } });
  await new Promise(setImmediate);
  const marks = () => screen.UNSAFE_getAllByProps({ label: 'Highlighted point' }).map(({ props }) => props.place);

  act(() => fireGestureHandler(getByGestureTestId('chart-tap'), [{ x: 164 }, { x: 164 }, { x: 164 }]));
  await see('At 50.0 m: elevation 510.0 m');
  expect(marks()).toMatchObject([{ lat: expect.closeTo((line[0].lat + line[1].lat) / 2, 7) }]);

  act(() => fireGestureHandler(getByGestureTestId('chart-drag'), [{ x: 100 }, { x: 200 }, { x: 290 }, { x: 290 }]));
  await see('At 100.0 m: elevation 520.0 m');
  expect(marks()).toMatchObject([{ lat: expect.closeTo(line[1].lat, 7) }]);

  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  expect(chart).toHaveAccessibilityValue({ text: 'At 95.0 m: elevation 519.0 m' });
});
