import { renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { useAwakeWhile } from './useAwakeWhile';

/** As the native modules: the first tag switches the screen's hold on, the last one off. Android's needs an activity. */
const mockPhone = { tags: new Set(), awake: false, reachable: true };
jest.mock('expo-keep-awake', () => {
  async function answer() {
    await new Promise((resolve) => setTimeout(resolve));
    if (!mockPhone.reachable) throw new Error('The current activity is no longer available');
  }
  return {
    async activateKeepAwakeAsync(tag) {
      await answer();
      if (mockPhone.tags.size === 0) mockPhone.awake = true;
      mockPhone.tags.add(tag);
    },
    async deactivateKeepAwake(tag) {
      await answer();
      if (mockPhone.tags.delete(tag) && mockPhone.tags.size === 0) mockPhone.awake = false;
    },
  };
});

const startJob = () => renderHook(() => useAwakeWhile(true));
async function isAwake() {
  await jest.runAllTimersAsync();
  return mockPhone.awake;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the screen stays on until the last job ends, also one that ends before the system has answered', async () => {
  const download = startJob();
  startJob().unmount();
  expect(await isAwake()).toBe(true);
  download.unmount();
  startJob().unmount();
  expect(await isAwake()).toBe(false);
});

test('a download that the app was swiped away on keeps the screen on again when the app returns', async () => {
  const download = startJob();
  await isAwake();
  // A walk keeps Android's process alive, and the next activity has a new window.
  if (Platform.OS === 'android') Object.assign(mockPhone, { reachable: false, awake: false });
  download.unmount();
  await isAwake();
  mockPhone.reachable = true;

  const resumed = startJob();
  expect(await isAwake()).toBe(true);
  resumed.unmount();
  expect(await isAwake()).toBe(false);
});
