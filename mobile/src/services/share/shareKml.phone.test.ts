import { readPlacemarks } from '@test/kml';
import { addMeasurement, addTree } from '@test/library';
import { watchStatements } from '@test/sqlite';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { read } from '@/services/storage/database';
import { readMeasurement } from '@/services/storage/library/measurements';
import { deleteNodes } from '@/services/storage/library/operations';
import { emptyOutbox } from './shareFile';
import { shareFolder, shareMeasurement } from './shareKml';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const ANA = 'ana@farm.test';

const sharedFile = () => new File(shareAsync.mock.lastCall[0]);
const sharedPlacemarks = () => readPlacemarks(sharedFile().textSync());

async function saved(fields) {
  const id = await addMeasurement(ANA, fields);
  return read((sql) => readMeasurement(sql, ANA, id));
}

afterEach(() => {
  shareAsync.mockReset();
  watchStatements(undefined);
});

test('the share sheet is given a whole .kml file in the cache, with an ASCII name and the type of KML', async () => {
  const name = 'A & B <norte> "São João"';
  let whenOpened;
  shareAsync.mockImplementation(async () => (whenOpened = sharedPlacemarks()));
  await shareMeasurement(await saved({ name, pointCount: 4 }), 'metric');

  expect(shareAsync.mock.calls).toEqual([
    [
      expect.stringMatching(/^file:\/\/\/mock\/cache\/[\w/-]+\/A-B-norte-Sao-Joao\.kml$/),
      {
        mimeType: 'application/vnd.google-earth.kml+xml',
        UTI: 'com.google.earth.kml',
        dialogTitle: 'A-B-norte-Sao-Joao.kml',
      },
    ],
  ]);
  expect(whenOpened).toMatchObject([{ name, geometry: 'Polygon', paths: [{ length: 5 }] }]);
});

test('the file outlives the share sheet, until the next share or an erasure', async () => {
  const plot = await saved({ name: 'Plot A' });
  await shareMeasurement(plot, 'metric');
  const first = sharedFile();
  expect(first.exists).toBe(true);

  await shareMeasurement(plot, 'metric');
  expect([first.exists, sharedFile().exists]).toEqual([false, true]);
  emptyOutbox();
  expect(sharedFile().exists).toBe(false);
});

test('a folder shares what it holds at every level, and nothing deleted or outside it', async () => {
  const ids = await addTree(ANA, {
    'Clients/': {
      'Silva/': { 'Plot 10': {}, 'Plot 2': {}, Gone: {}, '2027/': { Fence: { kind: 'distance' } } },
      Other: {},
    },
  });
  await deleteNodes(ANA, [ids.Gone]);
  await shareFolder(ANA, { id: ids.Silva, name: 'Silva' }, 'metric');

  expect(sharedFile().name).toBe('Silva.kml');
  expect(sharedPlacemarks().map(({ folders, name, geometry }) => [...folders, name, geometry])).toEqual([
    ['Silva', '2027', 'Fence', 'LineString'],
    ['Silva', 'Plot 2', 'Polygon'],
    ['Silva', 'Plot 10', 'Polygon'],
  ]);
});

test("a folder with no measurements, or another account's, is refused", async () => {
  const ids = await addTree(ANA, { 'Empty/': {}, 'Private/': { Plot: {} } });
  await expect(shareFolder(ANA, { id: ids.Empty, name: 'Empty' }, 'metric')).rejects.toThrow(
    '“Empty” holds no measurements',
  );
  await expect(shareFolder('bo@farm.test', { id: ids.Private, name: 'x' }, 'metric')).rejects.toThrow(
    'no measurements',
  );
  expect(shareAsync).not.toHaveBeenCalled();
});

test('a failed read never sends half a file', async () => {
  const ids = await addTree(ANA, { 'Costa/': { One: {}, Two: {} } });
  let reads = 0;
  watchStatements((sql) => {
    if (sql.includes('FROM points') && ++reads === 2) throw new Error('disk I/O error');
  });
  await expect(shareFolder(ANA, { id: ids.Costa, name: 'Costa' }, 'metric')).rejects.toThrow('disk I/O error');
  expect(shareAsync).not.toHaveBeenCalled();
});
