import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import { checkAccess, requestAccess } from './access';
import { openSettings } from './device';
import { defineFixTask, flushFixes, isFixTaskRunning, startFixTask, stopFixTask } from './fixTask';
import { watchFixes } from './watch';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
}));

const ios = Platform.OS === 'ios';
/** EGM96 lies 17.16 m above the ellipsoid at 0° N, 0° E. */
const ABOVE_SEA_M = expect.closeTo(100 - 17.16, 1);
const settled = () => new Promise((resolve) => setTimeout(resolve));
const location = (coords = {}, timestamp = 1000.4) => ({
  timestamp,
  coords: { latitude: 0, longitude: 0, altitude: 100, accuracy: 4, altitudeAccuracy: 6, ...coords },
});

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.useRealTimers());

describe('access', () => {
  const grant = (precise) => ({
    status: 'granted',
    ...(ios
      ? { ios: { accuracy: precise ? 'full' : 'reduced' } }
      : { android: { accuracy: precise ? 'fine' : 'coarse' } }),
  });

  test.each([
    ['granted', true, grant(true)],
    ['approximate', true, grant(false)],
    ['undetermined', true, { status: 'undetermined' }],
    ['denied', true, { status: 'denied' }],
    ['off', false, ios ? { status: 'denied' } : grant(true)],
  ])('is %s', async (access, switchedOn, permission) => {
    Location.hasServicesEnabledAsync.mockResolvedValue(switchedOn);
    Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
    expect(await checkAccess()).toBe(access);
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    await requestAccess();
    expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalled();
  });

  test("Settings opens the app's page, or Android's location switch when that is off", async () => {
    const appPage = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    const intent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();
    expect([await openSettings('denied'), await openSettings('off')]).toEqual([true, true]);
    expect(appPage).toHaveBeenCalledTimes(ios ? 2 : 1);
    expect(intent.mock.calls).toEqual(ios ? [] : [['android.settings.LOCATION_SOURCE_SETTINGS']]);
  });
});

describe('the watch', () => {
  const remove = jest.fn();
  function report() {
    Location.watchPositionAsync.mock.lastCall[1](location());
    return settled();
  }
  beforeEach(() => Location.watchPositionAsync.mockResolvedValue({ remove }));

  test('is shared, gives heights above sea level to those who ask, and ends with its last listener', async () => {
    const [dot, late] = [jest.fn(), jest.fn()];
    const stopDot = watchFixes(dot);
    await report();
    const stopLate = watchFixes(late, { heights: true });
    await settled();
    const fix = { t: 1000, lat: 0, lon: 0, elevM: ios ? 100 : ABOVE_SEA_M, accuracyM: 4 };
    expect([dot.mock.calls, late.mock.calls]).toEqual([[[{ ...fix, elevM: null }]], [[fix]]]);
    expect(Location.watchPositionAsync).toHaveBeenCalledTimes(1);

    stopDot();
    await settled();
    expect(remove).not.toHaveBeenCalled();
    stopLate();
    await settled();
    expect(remove).toHaveBeenCalledTimes(1);
  });

  test.each(['refused', 'ended'])('that was %s picks up by itself when access is back', async (fate) => {
    jest.useFakeTimers();
    Location.hasServicesEnabledAsync.mockResolvedValue(true);
    Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });
    if (fate === 'refused') Location.watchPositionAsync.mockRejectedValueOnce(new Error('not authorised'));
    const listener = jest.fn();
    const stop = watchFixes(listener);
    if (fate === 'ended') Location.watchPositionAsync.mock.lastCall[2]('denied');
    await jest.advanceTimersByTimeAsync(5000);
    expect(Location.watchPositionAsync).toHaveBeenCalledTimes(1);

    Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
    await jest.advanceTimersByTimeAsync(5000);
    expect(Location.watchPositionAsync).toHaveBeenCalledTimes(2);
    for (const [, onLocation] of Location.watchPositionAsync.mock.calls) onLocation(location());
    expect(listener).toHaveBeenCalledTimes(1);
    stop();
  });
});

describe('the task', () => {
  const handler = jest.fn();
  const deliver = (...locations) => defineTask.mock.lastCall[1]({ data: { locations }, error: null });
  beforeEach(() => defineFixTask(handler));

  test('starts under the name it was defined with, set to run while the screen is locked', async () => {
    await startFixTask();
    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
      defineTask.mock.lastCall[0],
      expect.objectContaining({
        accuracy: Location.Accuracy.BestForNavigation,
        timeInterval: 1000,
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: expect.objectContaining({ killServiceOnDestroy: false }),
      }),
    );
    expect(Location.startLocationUpdatesAsync.mock.lastCall[1].deferredUpdatesInterval).toBeLessThan(-86_400_000);
  });

  test('gives heights above sea level, and null for what the phone does not know', async () => {
    const unknown = ios ? -1 : 0;
    await deliver(
      location(),
      location({ accuracy: unknown, altitude: 0, altitudeAccuracy: unknown }),
      location({ altitudeAccuracy: undefined }),
      location({ altitudeAccuracy: unknown }),
      location({ altitudeAccuracy: undefined, altitude: 0 }),
    );
    expect(handler.mock.lastCall[0]).toMatchObject([
      { elevM: ABOVE_SEA_M, accuracyM: 4 },
      { elevM: null, accuracyM: null },
      { elevM: ios ? null : ABOVE_SEA_M },
      { elevM: ios ? null : ABOVE_SEA_M },
      { elevM: null },
    ]);
  });

  test('passes over an error from the receiver', async () => {
    await defineTask.mock.lastCall[1]({ data: null, error: { code: 0, message: 'location unknown' } });
    expect(handler).not.toHaveBeenCalled();
  });

  describe('at Pause and Finish', () => {
    const times = () => handler.mock.calls.flatMap(([fixes]) => fixes.map(({ t }) => t - nowMs));
    let nowMs = Date.now();
    beforeEach(() => {
      jest.useFakeTimers({ now: (nowMs += 60_000) });
      Location.getLastKnownPositionAsync.mockResolvedValue(location({}, nowMs));
    });

    test('fixes that were still queued come first, and the wait ends with them', async () => {
      const flushed = flushFixes();
      await jest.advanceTimersByTimeAsync(100);
      await deliver(location({}, nowMs - 1000));
      await deliver(location({}, nowMs));
      await flushed;
      await flushFixes();
      expect(times()).toEqual([-1000, 0]);
    });

    test('the walk ends on the latest position if the queue is stuck', async () => {
      await Promise.all([flushFixes(), jest.advanceTimersByTimeAsync(1000)]);
      expect(handler.mock.calls).toMatchObject([[[{ t: nowMs, elevM: ios ? 100 : ABOVE_SEA_M }]]]);
    });

    test.each([
      ['is old', async () => location({}, nowMs - 30_000)],
      ['is unknown', async () => null],
      ['is refused', () => Promise.reject(new Error('not authorised'))],
      ['never comes', () => new Promise(() => {})],
    ])('nothing is added if that position %s', async (_, answer) => {
      Location.getLastKnownPositionAsync.mockImplementation(answer);
      await Promise.all([flushFixes(), jest.advanceTimersByTimeAsync(1000)]);
      expect(times()).toEqual([]);
    });
  });

  test.each([true, false])('is stopped only if it runs (%s), as the phone throws otherwise', async (running) => {
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(running);
    expect(await isFixTaskRunning()).toBe(running);
    await stopFixTask();
    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(Number(running));
  });
});
