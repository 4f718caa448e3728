import { slide } from '@test/slider';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { FARM, NOW_MS } from '@test/conditions';
import { backendAnswers, pass, show } from '@test/conditionsScreen';
import { format } from 'date-fns/format';
import { BackHandler, Platform } from 'react-native';
import { setTokenHolder } from '@/api/client';
import { PAGE_READY } from '@/types/embeddedPage';
import { WeatherAnimationScreen } from './WeatherAnimationScreen';

const mockPage = {};

jest.mock('@/contexts/AccountContext', () => ({
  useAccount: () => 'pilot@farm.test',
  useSession: () => ({ status: 'signedIn', account: 'pilot@farm.test', tokenRejected: false }),
}));
jest.mock('@/hooks/useTileInfo', () => ({ useTileInfo: () => null }));
jest.mock('../../generated/weather.html', () => 1, { virtual: true });
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///app/weather.html' }) }) },
}));
jest.mock('@expo/vector-icons/MaterialIcons', () => 'Icon');
jest.mock('react-native-webview', () => {
  const { useEffect, useImperativeHandle } = require('react');
  return {
    WebView(props) {
      mockPage.props = props;
      useImperativeHandle(props.ref, () => ({ postMessage: (text) => mockPage.heard.push(JSON.parse(text)) }));
      useEffect(() => void mockPage.mounts++, []);
      return null;
    },
  };
});

const timeOf = (hour) => new Date(Date.parse('2030-03-14T12:00:00Z') + hour * 3_600_000).toISOString();
const frame = ({ hour, layer }) => ({
  time: timeOf(hour),
  layer,
  bounds: { north: -10, south: -30, east: -40, west: -60 },
  image: `data:image/png;base64,${hour}`,
  arrows: [],
  sample: false,
});

const pageSays = (data) => act(() => mockPage.props.onMessage({ nativeEvent: { data } }));
const lastSent = () => mockPage.heard.at(-1).frame;
const pageDraws = () => pageSays(JSON.stringify({ time: lastSent().time, layer: lastSent().layer }));
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
async function slideTo(hour) {
  await slide('Time', hour / 47);
  await pass();
}

async function open(answer = frame) {
  const calls = backendAnswers(answer);
  const Stack = createNativeStackNavigator();
  await show(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="WeatherAnimation" component={WeatherAnimationScreen} initialParams={FARM} />
    </Stack.Navigator>,
  );
  pageSays(PAGE_READY);
  return calls;
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS });
  Object.assign(mockPage, { heard: [], mounts: 0 });
  setTokenHolder({ read: async () => 'secret-token', onRejected() {} });
});

test('hands the bundled page its place and frames, and never the token', async () => {
  const calls = await open();
  expect(mockPage.props.source).toEqual({ uri: 'file:///app/weather.html' });
  expect(mockPage.heard).toEqual([
    { type: 'open', place: FARM, baseTilesUrl: expect.stringContaining('/tiles/base/{z}/{x}/{y}') },
    { type: 'show', frame: frame({ hour: 0, layer: 'rain' }) },
  ]);
  expect(calls.map(({ hour }) => hour)).toEqual([0, 1, 2, 3, 4]);
  expect(JSON.stringify([mockPage.heard, calls])).not.toContain('secret-token');
});

test('plays an hour at a time, each once the last is drawn, pauses, and starts over after 48', async () => {
  await open();
  await slideTo(46);
  press('Play');
  await pass(3000);
  expect(lastSent().time).toBe(timeOf(46));

  for (const hour of [47, 0, 1]) {
    pageDraws();
    await pass(800);
    expect(lastSent().time).toBe(timeOf(hour));
    expect(screen.getByText(format(timeOf(hour), 'EEE d MMM, HH:mm'))).toBeOnTheScreen();
  }
  pageDraws();
  press('Pause');
  await pass(3000);
  expect(lastSent().time).toBe(timeOf(1));
});

test("a screen reader's swipe moves the time by an hour", async () => {
  await open();
  fireEvent(screen.getByLabelText('Time'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  await pass();
  expect(lastSent().time).toBe(timeOf(1));
  expect(screen.getByLabelText('Time')).toHaveAccessibilityValue({ text: format(timeOf(1), 'EEE d MMM, HH:mm') });
});

test('takes the last picture away while an hour downloads, and for one that cannot be had', async () => {
  const statuses = { 20: 202, 30: { reason: 'noForecast' } };
  await open((asked) => statuses[asked.hour] ?? frame(asked));
  await slideTo(20);
  expect(screen.getByText('Loading…')).toBeOnTheScreen();
  await pass(300);
  expect(lastSent()).toBeNull();
  delete statuses[20];
  await pass(4000);
  expect(lastSent().time).toBe(timeOf(20));

  await slideTo(30);
  expect(screen.getByText('There is no forecast for this hour.')).toBeOnTheScreen();
  await pass(300);
  expect(lastSent()).toBeNull();
});

test.each([
  [502, /^The server could not/],
  [503, /^The server could not/],
  ['<html>', /Wi-Fi may be waiting/],
  [{ reason: 'tooManyRegions' }, /many distant places/],
])('gives the true reason when the answer is %j', async (answer, words) => {
  await open(() => answer);
  expect(screen.getByText(words)).toBeOnTheScreen();
});

test('on a slow link, rain is not left on show under the label of wind', async () => {
  await open((asked) => (asked.layer === 'rain' ? frame(asked) : new Promise(() => undefined)));
  fireEvent(screen.UNSAFE_getByProps({ selectedIndex: 0 }), 'change', { nativeEvent: { selectedSegmentIndex: 1 } });
  await pass(300);
  expect(lastSent()).toBeNull();
  expect(screen.getByLabelText(/^Legend: wind/)).toBeOnTheScreen();
});

test('plays on past hours that have no forecast', async () => {
  await open((asked) => ([1, 2].includes(asked.hour) ? { reason: 'noForecast' } : frame(asked)));
  press('Play');
  pageDraws();
  await pass(4000, 40);
  expect(lastSent()).toEqual(frame({ hour: 3, layer: 'rain' }));
});

test('goes full screen and back without reloading the page', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await open();
  press('Full screen');
  expect(screen.queryByText('Weather animation')).toBeNull();
  fireEvent(screen.UNSAFE_getByProps({ selectedIndex: 0 }), 'change', { nativeEvent: { selectedSegmentIndex: 1 } });
  await pass();
  expect(lastSent().layer).toBe('wind');
  if (Platform.OS === 'android') act(() => void listen.mock.calls.at(-1)[1]());
  else press('Exit full screen');
  expect(screen.getByText('Weather animation')).toBeOnTheScreen();
  expect(mockPage.mounts).toBe(1);
});

test('returns to the same hour after the system kills the page', async () => {
  await open();
  await slideTo(7);
  act(() => mockPage.props[Platform.OS === 'ios' ? 'onContentProcessDidTerminate' : 'onRenderProcessGone']());
  press('Reload');
  await pass();
  mockPage.heard = [];
  pageSays(PAGE_READY);
  expect([mockPage.heard[0].type, lastSent().time]).toEqual(['open', timeOf(7)]);
});
