// The whole app, from its entry module, with stand-ins only where native code would answer.
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { noisyTrack, straight } from '@test/tracks';
import { api, publicApi } from '@/api/client';

const mockSystem: Record<string, any> = {};
const mockRegister = (values) => void Object.assign(mockSystem, values);

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: (Root) => mockRegister({ Root }) }));
jest.mock('expo-task-manager', () => ({ defineTask: (_, task) => mockRegister({ task }) }));
jest.mock('expo-location', () => {
  const granted = async () => ({ status: 'granted', granted: true });
  return {
    ...jest.requireActual('expo-location'),
    hasServicesEnabledAsync: async () => true,
    getForegroundPermissionsAsync: granted,
    getBackgroundPermissionsAsync: granted,
    watchPositionAsync: async () => ({ remove() {} }),
    startLocationUpdatesAsync: async () => mockRegister({ running: true }),
    stopLocationUpdatesAsync: async () => mockRegister({ running: false }),
    hasStartedLocationUpdatesAsync: async () => !!mockSystem.running,
  };
});
jest.mock('expo-secure-store', () => ({
  getItemAsync: async () => mockSystem.secret ?? null,
  setItemAsync: async (_, secret) => mockRegister({ secret }),
  deleteItemAsync: async () => mockRegister({ secret: null }),
}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'NativeMap',
  UrlTile: 'UrlTile',
  Polygon: 'Polygon',
  Polyline: 'Polyline',
}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
configure({ asyncUtilTimeout: 15_000 });
require('../../index');

async function onlySignUp(config) {
  if (config.url !== '/auth/signup') throw new Error('No signal');
  return { status: 201, data: { token: 'token' } };
}

async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  fireEvent.press(control);
  // Long enough for a change of tab to end.
  await act(() => new Promise((resolve) => setTimeout(resolve, 100)));
}

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

/** Android's choice is a row of buttons, and that of iOS one native control. */
async function choose(label) {
  if (Platform.OS === 'android') return press(label);
  const control = screen.UNSAFE_getAllByType('RNCSegmentedControl').find(({ props }) => props.values.includes(label));
  fireEvent(control, 'change', { nativeEvent: { selectedSegmentIndex: control.props.values.indexOf(label) } });
}

/** Gives each view the size that the phone would as it mounts, until the map is there. */
async function layOut() {
  await screen.findByRole('button', { name: 'Measure manual', disabled: false });
  const layout = { x: 0, y: 0, width: 390, height: 600 };
  while (!screen.queryByRole('button', { name: 'Recentre' })) {
    for (const view of screen.root.findAll(({ type, props }) => type === 'View' && props.onLayout)) {
      await act(async () => view.props.onLayout({ nativeEvent: { layout }, persist() {} }));
    }
    await act(() => new Promise((resolve) => setTimeout(resolve, 20)));
  }
}

async function save(name) {
  await press('Finish');
  await type('Name', name);
  await press('Save');
  await screen.findByRole('button', { name: 'Measure manual', expanded: false });
}

test('a drawn area and a walk that the app was closed on are saved and listed', async () => {
  api.defaults.adapter = publicApi.defaults.adapter = onlySignUp;
  render(<mockSystem.Root />);
  await press('Create account', 'link');
  await type('E-mail', 'ana@farm.test');
  await type('Password', 'correct horse');
  await press('Create account');
  await layOut();

  await press('Measure manual');
  await screen.findByText(/^Tap the map to add points/);
  for (const [latitude, longitude] of [
    [0, 0],
    [0.000904, 0],
    [0.000904, 0.000898],
    [0, 0.000898],
  ]) {
    await press('Go to coordinates');
    await type('Coordinates', `${latitude.toFixed(6)}, ${longitude.toFixed(6)}`);
    await press('Go');
    await press('Add point');
  }
  await press('Offset');
  await choose('Inwards');
  // A keypad may have only the other decimal mark.
  await type('Distance (m)', '2,5');
  await press('Apply');
  await save('Plot A');

  await press('Measure GPS');
  await choose('Distance');
  await press('Start');
  await screen.findByRole('button', { name: 'Pause' });
  screen.unmount();
  const fixes = noisyTrack(straight(500), { seed: 3, receiver: 'good', startMs: Date.now() });
  jest.spyOn(Date, 'now').mockReturnValue(fixes.at(-1).t);
  const locations = fixes.map(({ t, lat, lon, accuracyM, speedMs }) => ({
    timestamp: t,
    coords: { latitude: lat, longitude: lon, accuracy: accuracyM, speed: speedMs, altitude: 0, altitudeAccuracy: 0 },
  }));
  await mockSystem.task({ data: { locations } });

  render(<mockSystem.Root />);
  await layOut();
  await save('Fence');
  await press('Library', 'tab');
  const [fence, plot] = await screen.findAllByTestId('library-row');
  expect(plot).toHaveTextContent(/Plot A0\.90 ha · Manual/);
  expect(fence).toHaveTextContent(/Fence(49|50)\d\.\d m · GPS/);
  expect(mockSystem.running).toBe(false);
});
