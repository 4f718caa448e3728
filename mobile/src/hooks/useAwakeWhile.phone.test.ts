import { renderHook, waitFor } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useAwakeWhile } from './useAwakeWhile';

jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));

test('the screen is let go after work that ends before the system has answered', async () => {
  let answer;
  activateKeepAwakeAsync.mockReturnValue(new Promise((resolve) => (answer = resolve)));
  const { rerender } = renderHook(useAwakeWhile, { initialProps: false });
  expect(activateKeepAwakeAsync).not.toHaveBeenCalled();
  rerender(true);
  rerender(false);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  answer();
  await waitFor(() => expect(deactivateKeepAwake.mock.calls).toEqual(activateKeepAwakeAsync.mock.calls));
});
