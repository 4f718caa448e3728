import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { AppState, Platform } from 'react-native';
import { shareFile } from './shareFile';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function become(state) {
  AppState.currentState = state;
  AppState.addEventListener.mock.lastCall?.[1](state);
  await new Promise((resolve) => setTimeout(resolve));
}

test('a file that is finished behind another app is offered once the user is back', async () => {
  const offered = [];
  // A sheet that the system refuses ends as one that the user closed.
  shareAsync.mockImplementation(
    async (uri) => AppState.currentState === 'active' && offered.push(new File(uri).textSync()),
  );
  async function compose(append) {
    await become('background');
    append('every field');
  }
  const shared = shareFile({ name: 'backup.zip', mimeType: 'application/zip', uti: 'public.zip-archive', compose });
  await become('background');
  await become('background');
  if (Platform.OS === 'ios') await become('inactive');
  await become('active');
  await shared;
  expect(offered).toEqual(['every field']);
});
