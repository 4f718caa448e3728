import AsyncStorage from '@react-native-async-storage/async-storage';
import { useNetInfo } from '@react-native-community/netinfo';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { conditions, FARM, northOfFarm, NOW_MS } from '@test/conditions';
import { backendAnswers, pass, show } from '@test/conditionsScreen';
import released from '@test/version1/conditions.json';
import { writeSettings } from '@/services/storage/settings';
import { formatDay } from '@/utils/formatDate';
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

async function restart(state) {
  screen.unmount();
  Object.assign(mockPhone, state);
  await show(<ConditionsScreen />);
}

const verdict = () => within(screen.getByLabelText('Flight summary')).getByRole('heading').props.children;

function expectTexts(...texts) {
  for (const text of texts) expect(screen.getByText(text)).toBeOnTheScreen();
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
  expect(verdict()).toBe('No-go');
  expectTexts('Advisory only', 'Wind 24.6 mph is over your 22.37 mph limit', '70 °F', /33 ft above/);
  expect(screen.getByLabelText('GNSS risk Moderate')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^\d\d:\d\d\. No-go\. Wind 24.6 mph, past your limit/)).toHaveLength(48);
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
  expectTexts('Updated 2 hours ago', 'No connection.', '30 °C');
  expect(verdict()).toBe('Go');

  jest.setSystemTime(NOW_MS + 360 * MINUTE_MS);
  await pass(15_000);
  expect(verdict()).toBe('Caution');
  expect(screen.getByLabelText('GNSS risk Unknown')).toBeOnTheScreen();
  expect(calls).toHaveLength(1);
});

test('a storm heard of at one place holds at another, also offline after a restart', async () => {
  backendAnswers(({ lat }) => conditions({ kp: lat === FARM.lat ? 2 : 8 }));
  await show(<ConditionsScreen />);
  await change({ centre: northOfFarm(300) });
  await change({ centre: FARM });
  expect(verdict()).toBe('No-go');
  await restart({ online: false });
  expect(verdict()).toBe('No-go');
  expect(screen.getByLabelText('GNSS risk High')).toBeOnTheScreen();
});

test('a reply without weather leaves the held forecast, with its age', async () => {
  const calls = backendAnswers(() =>
    calls.length === 1 ? conditions({ windMs: 15 }) : { ...conditions(), weather: [] },
  );
  await show(<ConditionsScreen />);
  jest.setSystemTime(NOW_MS + 20 * MINUTE_MS);
  fireEvent.press(screen.getByLabelText('Refresh'));
  await pass();
  expect([verdict(), calls.length]).toEqual(['No-go', 2]);
  await restart({ online: false });
  expectTexts('Updated 20 minutes ago', 'Wind 15.0 m/s is over your 10 m/s limit');
});

test('offline, shows the nearest snapshot with its distance, and no Go from beyond a forecast cell', async () => {
  backendAnswers(() => conditions());
  await show(<ConditionsScreen />);
  await change({ online: false, centre: northOfFarm(6) });
  expectTexts('Saved for a place 6 km away', 'Updated less than a minute ago');
  expect(verdict()).toBe('Go');

  await change({ centre: northOfFarm(30) });
  expectTexts('Saved for a place 30 km away', 'The saved weather is from too far away');
  expect([verdict(), screen.queryAllByText('Go')]).toEqual(['Caution', []]);
  expect(screen.getByLabelText('Kp 2.00')).toBeOnTheScreen();

  await change({ online: true });
  expect([verdict(), screen.queryByText(/away/)]).toEqual(['Go', null]);
});

test('a distant snapshot shows only once the backend has failed, and stays during retries', async () => {
  const hang = () => new Promise((resolve) => setTimeout(resolve, 10_000));
  const calls = backendAnswers(() => (calls.length === 1 ? conditions() : hang()));
  await show(<ConditionsScreen />);
  await change({ centre: northOfFarm(300) });
  expect(screen.getByLabelText('Loading the conditions')).toBeOnTheScreen();
  await pass(30_000);
  expect([verdict(), calls.length]).toEqual(['Caution', 3]);
});

test.each([
  ['sends its cache', { kpCachedAt: new Date(NOW_MS).toISOString() }],
  ['has none', { kp: [] }],
])('with both Kp sources down, gives the age of Kp when the backend %s', async (_, outage) => {
  const calls = backendAnswers(() => ({ ...conditions(), ...(calls.length > 1 && outage) }));
  await show(<ConditionsScreen />);
  jest.setSystemTime(NOW_MS + 120 * MINUTE_MS);
  await pass(20_000);
  expect(calls).toHaveLength(2);
  expectTexts('Updated 2 hours ago', 'Source: cache of 2 hours ago');
});

test('marks each of 48 hours with its verdict, under the name of its day', async () => {
  const reply = conditions({ kp: 8 });
  reply.weather[30].gustMs = 13;
  reply.weather[47].precipPct = 60;
  reply.weather.splice(7, 1);
  backendAnswers(() => reply);
  await show(<ConditionsScreen />);

  const verdicts = screen.getAllByLabelText(/^\d\d:\d\d\. /).map(({ props }) => props['aria-label'].split('. ')[1]);
  expect(verdicts).toEqual(
    Object.assign(Array(48).fill('Go').fill('No-go', 0, 6), { 7: 'Caution', 30: 'No-go', 47: 'Caution' }),
  );
  expectTexts(/^Kp 8.00 counts until \d\d:\d\d\. Later hours are weather only/, /^From Kp alone/);
  expectTexts(...new Set(reply.weather.map(({ time }) => formatDay(time))));
});

test("an old forecast shows the data's age, calm air has no direction, and with S4 the risk is not Kp's alone", async () => {
  backendAnswers(() =>
    conditions({ issuedAt: new Date(NOW_MS - 14 * 60 * MINUTE_MS).toISOString(), windMs: 0.2, s4: 0.1 }),
  );
  await show(<ConditionsScreen />);
  expectTexts('Updated 14 hours ago');
  expect(screen.getByLabelText('Wind from Calm')).toBeOnTheScreen();
  expect([verdict(), screen.queryAllByText('Go'), screen.queryByText(/Kp alone/)]).toEqual(['Caution', [], null]);
});

test('says why a place has no weather when the account has asked about too many', async () => {
  backendAnswers(() => ({ ...conditions(), weather: [], tooManyRegions: true }));
  await show(<ConditionsScreen />);
  expectTexts(/many distant places/, 'Wind, gust and rain chance are missing');
});

test('the conditions that version 0.1.1 stored open offline', async () => {
  await AsyncStorage.setItem('account:pilot@farm.test:conditions', JSON.stringify(released));
  const { lat, lon, fetchedAt } = released.at(-1);
  jest.setSystemTime(Date.parse(fetchedAt) + 60 * MINUTE_MS);
  Object.assign(mockPhone, { online: false, centre: { lat, lon } });
  await show(<ConditionsScreen />);
  expectTexts('Updated 1 hour ago', '21 °C', 'Source: NOAA primary');
});

test.each([
  ['no answer', undefined, 'No connection.'],
  ['a failure', 500, 'The server could not give the conditions.'],
  ["a hotspot's page", '<html>', /Wi-Fi may be waiting/],
])('explains %s, and tries again by itself', async (_, answer, words) => {
  const calls = backendAnswers(() => (calls.length === 1 ? answer : conditions()));
  await show(<ConditionsScreen />);
  expect(screen.getByText(words)).toBeOnTheScreen();
  expect(screen.getByText('Unavailable')).toBeOnTheScreen();
  await pass(20_000);
  expect(verdict()).toBe('Go');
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
  expect(verdict()).toBe('Go');
});

test('a damaged saved copy is replaced', async () => {
  await AsyncStorage.setItem('account:pilot@farm.test:conditions', '[{"lat":');
  backendAnswers(() => conditions());
  await show(<ConditionsScreen />);
  expect(verdict()).toBe('Go');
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
