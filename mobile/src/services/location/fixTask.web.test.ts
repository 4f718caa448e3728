import { defineFixTask, isFixTaskRunning, startFixTask, stopFixTask } from './fixTask.web';
import { currentFix, watchFixes } from './watch';

jest.mock('./device', () => jest.requireActual('./device.web'));
jest.mock('expo-location', () => ({}));

const settled = () => new Promise((resolve) => setTimeout(resolve));

test('in the browser, a recording starts where the user stands and gets every fix until it stops', async () => {
  const geolocation = { watchPosition: jest.fn(() => 7), clearWatch: jest.fn() };
  globalThis.navigator = { geolocation, permissions: { query: async () => ({}) } };
  const report = (latitude, timestamp) =>
    geolocation.watchPosition.mock.lastCall[0]({
      timestamp,
      coords: { latitude, longitude: 0, altitude: null, accuracy: 0, speed: null },
    });
  const fixes = [];
  defineFixTask(async (batch) => void fixes.push(...batch));
  jest.spyOn(Date, 'now').mockReturnValue(5000);

  const stopDot = watchFixes(() => {});
  await settled();
  report(1, 1000);
  await startFixTask();
  await startFixTask();
  expect(await isFixTaskRunning()).toBe(true);
  report(1.5, 4990);
  report(2, 6000);
  await stopFixTask();
  report(3, 7000);
  Date.now.mockReturnValue(600_000);
  expect(currentFix().lat).toBe(3);
  geolocation.watchPosition.mock.lastCall[1]({ code: 2, PERMISSION_DENIED: 1 });
  expect(currentFix()).toBeNull();
  stopDot();
  await settled();

  expect(await isFixTaskRunning()).toBe(false);
  expect(fixes).toMatchObject([
    { lat: 1, t: 5000, accuracyM: 0, elevM: null },
    { lat: 1.5, t: 5001 },
    { lat: 2, t: 6000 },
  ]);
  expect(geolocation.watchPosition.mock.calls).toEqual([
    [expect.any(Function), expect.any(Function), { enableHighAccuracy: true }],
  ]);
  expect(geolocation.clearWatch).toHaveBeenCalledWith(7);
});
