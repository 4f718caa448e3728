import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { emptyInbox, takeCopy } from './pickedCopy';

jest.mock('expo-file-system/legacy', () => {
  const disk = require('expo-file-system');
  return { copyAsync: async ({ from, to }) => new disk.File(from).copy(new disk.File(to)) };
});

test("the copy that a killed restore left is removed, and the user's own file on Android is not", async () => {
  const picked = new File(Paths.document, 'backup.zip');
  picked.write('every field');
  const copy = new File(await takeCopy({ uri: picked.uri }));
  expect(copy.textSync()).toBe('every field');
  await emptyInbox();
  expect([copy.exists, picked.exists]).toEqual([false, Platform.OS === 'android']);
});
