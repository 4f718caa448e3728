import AsyncStorage from '@react-native-async-storage/async-storage';
import { useNetInfo } from '@react-native-community/netinfo';
import { fireEvent, screen } from '@testing-library/react-native';
import { conditions, NOW_MS } from '@test/conditions';
import { backendAnswers, pass, show } from '@test/conditionsScreen';
import { writeSettings } from '@/services/storage/settings';
import { ConditionsScreen } from './ConditionsScreen';

const MINUTE_MS = 60_000;
const mockPhone = {};

jest.mock('@/contexts/AccountContext', () => ({
  useAccount: () => 'pilot@farm.test',
  useSession: () => ({ status: 'signedIn', account: 'pilot@farm.test', tokenRejected: mockPhone.tokenRejected }),
}));
jest.mock('@/hooks/useMapCentre', () => ({ useMapCentre: () => mockPhone.centre }));
jest.mock('@/hooks/usePosition', () => ({ usePosition: () => mockPhone.fix }));
jest.mock('@/hooks/useLocationAccess', () => ({ useLocationAccess: () => ({ access: mockPhone.access }) }));

async function change(state) {
  Object.assign(mockPhone, state);
  screen.rerender(<ConditionsScreen />);
  await pass();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW_MS });
  const centre = { lat: -15.83217, lon: -47.91432 };
  Object.assign(mockPhone, { centre, fix: null, access: 'granted', online: true, tokenRejected: false });
  useNetInfo.mockImplementation(() => ({ isConnected: mockPhone.online }));
  await AsyncStorage.clear();
});

test("shows the summary and the figures in the user's units, and sends only a rough place", async () => {
  await writeSettings('pilot@farm.test', { units: 'imperial' });
  const calls = backendAnswers(() => conditions({ windMs: 11, kp: 5.33 }));
  await show(<ConditionsScreen />);

  expect(calls).toEqual([{ lat: -15.83, lon: -47.91 }]);
  for (const text of ['No-go', 'Advisory only', 'Wind 24.6 mph is over your 22.37 mph limit', '70 °F', /33 ft above/]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.getByLabelText('GNSS risk Moderate')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^\d\d:\d\d\. Wind 24.6 mph, past your limit/)).toHaveLength(24);
  expect([screen.queryByText('S4'), screen.queryByText('Sample data')]).toEqual([null, null]);
});

test('asks every few seconds while the forecast fills in, and then after 30 minutes', async () => {
  const calls = backendAnswers(() => ({ ...conditions(), filling: calls.length < 3 }));
  await show(<ConditionsScreen />);
  expect(screen.getByText(/still filling in/)).toBeOnTheScreen();
  await pass(10_000, 40);
  expect(calls).toHaveLength(3);
  await pass(29 * MINUTE_MS);
  expect(calls).toHaveLength(3);
  await pass(2 * MINUTE_MS);
  expect(calls).toHaveLength(4);
});

test('offline after a restart, shows the saved hour that matches the clock, until Kp is too old', async () => {
  const reply = conditions();
  reply.weather[2].tempC = 30;
  const calls = backendAnswers(() => reply);
  await show(<ConditionsScreen />);
  screen.unmount();

  jest.setSystemTime(NOW_MS + 120 * MINUTE_MS);
  mockPhone.online = false;
  await show(<ConditionsScreen />);
  for (const text of ['Updated 2 hours ago', 'No connection.', '30 °C', 'Go'])
    expect(screen.getByText(text)).toBeOnTheScreen();

  jest.setSystemTime(NOW_MS + 360 * MINUTE_MS);
  await pass(15_000);
  expect(screen.getByText('Caution')).toBeOnTheScreen();
  expect(screen.getByLabelText('GNSS risk Unknown')).toBeOnTheScreen();
  expect(calls).toHaveLength(1);
});

test("never shows one place's conditions for another, and refreshes when the connection returns", async () => {
  const calls = backendAnswers(() => conditions());
  await show(<ConditionsScreen />);
  const { centre } = mockPhone;
  await change({ online: false, centre: { lat: -16.5, lon: -47.9 } });
  expect(screen.getByText('Unavailable')).toBeOnTheScreen();
  expect(screen.queryByText('Go')).toBeNull();

  await change({ centre });
  expect(screen.getByText('Go')).toBeOnTheScreen();
  await change({ online: true });
  expect(calls).toHaveLength(2);
});

test.each([
  ['no answer', undefined, 'No connection.'],
  ['a failure', 500, 'The server could not give the conditions.'],
  ["a hotspot's page", '<html>', 'The server could not give the conditions.'],
])('explains %s, and tries again by itself', async (_, answer, words) => {
  const calls = backendAnswers(() => (calls.length === 1 ? answer : conditions()));
  await show(<ConditionsScreen />);
  expect(screen.getByText(words)).toBeOnTheScreen();
  expect(screen.getByText('Unavailable')).toBeOnTheScreen();
  await pass(20_000);
  expect(screen.getByText('Go')).toBeOnTheScreen();
  expect([screen.queryByText(words), calls.length]).toEqual([null, 2]);
});

test('offers to sign in again when the token is rejected, and carries on after that', async () => {
  const calls = backendAnswers(() => (calls.length === 1 ? 401 : conditions()));
  await show(<ConditionsScreen />);
  await change({ tokenRejected: true });
  await pass(MINUTE_MS);
  expect(screen.getByRole('button', { name: 'Sign in again' })).toBeOnTheScreen();
  expect(calls).toHaveLength(1);
  await change({ tokenRejected: false });
  expect(screen.getByText('Go')).toBeOnTheScreen();
});

test('a damaged saved copy is replaced', async () => {
  await AsyncStorage.setItem('account:pilot@farm.test:conditions', '[{"lat":');
  backendAnswers(() => conditions());
  await show(<ConditionsScreen />);
  expect(screen.getByText('Go')).toBeOnTheScreen();
});

test('gives conditions for the position once there is one, and says when that is old', async () => {
  const calls = backendAnswers(() => conditions());
  mockPhone.access = 'denied';
  await show(<ConditionsScreen />);
  fireEvent(screen.UNSAFE_getByProps({ selectedIndex: 0 }), 'change', { nativeEvent: { selectedSegmentIndex: 1 } });
  expect(screen.getByText(/Location is not allowed/)).toBeOnTheScreen();
  expect(screen.queryByText('Go')).toBeNull();

  await change({ access: 'granted', fix: { lat: 40.004, lon: -100, t: NOW_MS } });
  await change({ fix: { lat: 40.006, lon: -100, t: NOW_MS } });
  expect(calls.slice(1)).toEqual([{ lat: 40, lon: -100 }]);
  await pass(12 * MINUTE_MS);
  expect(screen.getByText('Your position is from 12 minutes ago.')).toBeOnTheScreen();
});

test('names the wait for a screen reader, in the props that the native spinner knows', async () => {
  backendAnswers(() => new Promise(() => undefined));
  await show(<ConditionsScreen />);
  const name = 'Loading the conditions';
  expect(screen.getByLabelText(name).props).toMatchObject({ accessible: true, accessibilityLabel: name });
});
