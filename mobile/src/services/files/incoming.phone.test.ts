import { waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { clearSharedPayloads, getResolvedSharedPayloadsAsync, getSharedPayloads } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import { watchIncomingFiles } from './incoming';
import { titleOf, withPickedFile } from './pickedFile';

jest.mock('expo-sharing', () => ({
  getSharedPayloads: jest.fn(() => []),
  getResolvedSharedPayloadsAsync: jest.fn(),
  clearSharedPayloads: jest.fn(),
}));
jest.mock('expo-file-system/legacy', () => {
  const disk = require('expo-file-system');
  return { copyAsync: async ({ from, to }) => new disk.File(from).copy(new disk.File(to)) };
});

/** Does what the system and expo-sharing do with a file from another app, and gives the link that announces it. */
function handOver(name: string, text: string) {
  const copy = new File(Paths.cache, name);
  copy.write(text);
  if (Platform.OS === 'ios') return { copy, url: copy.uri };
  getSharedPayloads.mockReturnValue([{ value: `content://messenger/${encodeURIComponent(name)}` }]);
  getResolvedSharedPayloadsAsync.mockResolvedValue([{ contentUri: copy.uri, originalName: name }]);
  clearSharedPayloads.mockImplementation(() => {
    getSharedPayloads.mockReturnValue([]);
    copy.delete();
  });
  return { copy, url: 'org.fieldmapping.app://expo-sharing' };
}

const announce = (url) => Linking.addEventListener.mock.lastCall[1]({ url });
const textOf = (file) => withPickedFile(file, async ({ read }) => `${Buffer.from(await read(0, 100))}`);

beforeEach(() => jest.clearAllMocks());

test('the file that starts the app and a later one each arrive once, with their names, and leave no copy', async () => {
  const first = handOver('São João.geojson', 'first');
  Linking.getInitialURL.mockResolvedValue(first.url);
  const files = [];
  const watch = () => watchIncomingFiles((more) => files.push(...more));
  watch();
  await waitFor(() => expect(files).toHaveLength(1));

  // The app's screen is made anew, and a link that is no file arrives.
  watch();
  getSharedPayloads.mockReturnValue([{ value: 'https://example.com/farm.kml' }]);
  announce('https://example.com/farm.kml');
  await new Promise((resolve) => setTimeout(resolve));
  expect(getResolvedSharedPayloadsAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);

  const second = handOver('Creek.gpx', 'second');
  announce(second.url);
  await waitFor(() => expect(files).toHaveLength(2));
  expect(files.map(titleOf)).toEqual(['São João', 'Creek']);
  expect(await Promise.all(files.map(textOf))).toEqual(['first', 'second']);
  expect([first.copy, second.copy, ...files.map(({ uri }) => new File(uri))].filter(({ exists }) => exists)).toEqual(
    [],
  );
});

test('a file that is opened while the last one is still being copied arrives too', async () => {
  const files = [];
  watchIncomingFiles((more) => files.push(...more));
  announce(handOver('Orthophoto.pdf', 'large').url);
  while (Platform.OS === 'android' && !getResolvedSharedPayloadsAsync.mock.lastCall) await Promise.resolve();
  announce(handOver('Creek.gpx', 'small').url);
  await waitFor(() => expect(files.map(titleOf)).toEqual(['Orthophoto', 'Creek']));
  expect(await Promise.all(files.map(textOf))).toEqual(['large', 'small']);
});
