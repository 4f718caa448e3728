import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import { tick } from './tick';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(() => Promise.reject(new Error('No motor'))),
  performAndroidHapticsAsync: jest.fn(() => Promise.reject(new Error('No motor'))),
}));

test("a tick is each system's own, and a missing motor is no error", () => {
  tick();
  expect([impactAsync.mock.calls, performAndroidHapticsAsync.mock.calls]).toEqual(
    Platform.OS === 'android' ? [[], [['context-click']]] : [[['light']], []],
  );
});
