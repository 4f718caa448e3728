// The phone's side of a backup and a restore, over expo-file-system's own in-memory disk.
import '@test/hermesGlobals';
import { NavigationContainer } from '@react-navigation/native';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Modal, Platform } from 'react-native';
import { addGeoPdf, backUp, everythingOf, newAccount } from '@test/backups';
import { addTree } from '@test/library';
import { QueryProvider } from '@/contexts/QueryProvider';
import { SettingsProvider } from '@/contexts/SettingsContext';
import { listStoredMaps } from '@/services/geopdf/files';
import { write } from '@/services/storage/database';
import { BackupSection } from './BackupSection';

let mockAccount;
jest.mock('@/contexts/AccountContext', () => ({ useAccount: () => mockAccount }));
jest.mock('@/components/shared/Icon', () => ({ Icon: () => null }));
jest.mock('react-native-webview', () => ({}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system/legacy', () => {
  const disk = require('expo-file-system');
  return {
    copyAsync: async ({ from, to }) => new disk.File(from).copy(new disk.File(to)),
    deleteAsync: async (uri) => new disk.Directory(uri).delete(),
  };
});
configure({ asyncUtilTimeout: 20_000 });

const [ANA, MB] = [newAccount(), 2 ** 20];
const outbox = new Directory(Paths.cache, 'outbox');

/** The bytes read and not yet written are those in memory. */
let disk;
beforeAll(async () => {
  await addTree(ANA, { 'São João/': { North: {} } });
  await addGeoPdf(ANA, { files: { 'source.pdf': 'x'.repeat(8 * MB), 'tiles/15-7-9': 'a tile' } });
  const sample = new File(Paths.cache, 'sample');
  sample.create();
  const handles = Object.getPrototypeOf(sample.open());
  const { readBytes, writeBytes } = handles;
  handles.readBytes = function (length) {
    disk.mostHeld = Math.max(disk.mostHeld, (disk.read += length) - disk.written);
    return readBytes.call(this, length);
  };
  handles.writeBytes = function (bytes) {
    disk.written += bytes.length;
    if (disk.written > MB) disk.onceUnderWay?.();
    writeBytes.call(this, bytes);
  };
});
beforeEach(() => {
  disk = { read: 0, written: 0, mostHeld: 0 };
  shareAsync.mockClear();
});

const fillDisk = () => {
  throw new Error('ENOSPC');
};

async function start(account, label) {
  mockAccount = account;
  render(
    <QueryProvider>
      <SettingsProvider>
        <NavigationContainer>
          <BackupSection />
        </NavigationContainer>
      </SettingsProvider>
    </QueryProvider>,
  );
  fireEvent.press(await screen.findByRole('button', { name: label }));
  fireEvent(screen.UNSAFE_getByType(Modal), 'show');
}

async function pickBackup() {
  const file = new File(Paths.cache, 'picked.zip');
  file.write(await backUp(ANA));
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: file.uri, name: 'backup.zip' }] });
  Object.assign(disk, { read: 0, mostHeld: 0 });
}

test('Back up shares one zip, holds little of a GeoPDF at a time, and notes the date', async () => {
  await start(ANA, 'Back up');
  await screen.findByText('The backup holds 1 folder, 1 measurement, 1 GeoPDF');
  expect(shareAsync.mock.calls).toEqual([
    [
      expect.stringMatching(/^file:.*\/field-mapping-backup-[\d-]+\.zip$/),
      expect.objectContaining({ mimeType: 'application/zip' }),
    ],
  ]);
  expect(new File(shareAsync.mock.lastCall[0]).size).toBeGreaterThan(8 * MB);
  expect(disk.mostHeld).toBeLessThan(4 * MB);
  await screen.findByText(/^Last backup made/);
});

test('Restore brings the records and the files, and holds little of a GeoPDF at a time', async () => {
  await pickBackup();
  await start(newAccount(), 'Restore');
  await screen.findByText('Added 1 folder, 1 measurement, 1 GeoPDF');
  expect(disk.mostHeld).toBeLessThan(4 * MB);
  expect(await everythingOf(mockAccount)).toEqual(await everythingOf(ANA));
});

test('a backup that fills the disk says so, and leaves no file', async () => {
  disk.onceUnderWay = fillDisk;
  await start(ANA, 'Back up');
  await screen.findByText(/free space/);
  expect([outbox.list(), shareAsync.mock.calls]).toEqual([[], []]);
});

test('Cancel stops a backup, and leaves no file', async () => {
  disk.onceUnderWay = () => screen.queryAllByText('Cancel').forEach((button) => fireEvent.press(button));
  await start(ANA, 'Back up');
  await waitFor(() => expect([disk.written > MB, outbox.list()]).toEqual([true, []]));
  expect(disk.written).toBeLessThan(4 * MB);
  expect(shareAsync).not.toHaveBeenCalled();
});

test('a restore that fills the disk says so, and changes nothing', async () => {
  await pickBackup();
  const maps = await listStoredMaps();
  disk.onceUnderWay = fillDisk;
  await start(newAccount(), 'Restore');
  await screen.findByText(/free space/);
  expect([(await everythingOf(mockAccount)).library, await listStoredMaps()]).toEqual([[], maps]);
});

test("past Android's quota, Settings says that the system's backup has stopped", async () => {
  await start(ANA, 'Back up');
  await screen.findByText(/^The backup holds/);
  expect(screen.queryByText(/over 25 MB/)).toBeNull();
  await act(() => write(['library'], (sql) => sql.exec(`CREATE TABLE bulk AS SELECT zeroblob(${25 * MB})`)));
  await waitFor(() =>
    expect(screen.queryAllByText(/over 25 MB/, { includeHiddenElements: true })).toHaveLength(
      Platform.OS === 'android' ? 1 : 0,
    ),
  );
});
