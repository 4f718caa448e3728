import { readPlacemarks } from '@test/kml';
import { addMeasurement, addTree } from '@test/library';
import { storeMeasurement } from '@test/measurements';
import { watchStatements } from '@test/sqlite';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { eraseAccountRecords } from '@/services/storage/library/accountRecords';
import { deleteNodes } from '@/services/storage/library/operations';
import { elevationsAt } from '@/services/terrain/elevations';
import { emptyOutbox } from './shareFile';
import { shareKml } from './shareKml';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('@/services/terrain/elevations', () => ({ findTerrain() {}, elevationsAt: jest.fn() }));

const ANA = 'ana@farm.test';

const sharedFile = () => new File(shareAsync.mock.lastCall[0]);
const sharedPlacemarks = () => readPlacemarks(sharedFile().textSync());

const share = (...ids) => shareKml({ account: ANA, ids, units: 'metric' });

beforeEach(() => elevationsAt.mockReset().mockImplementation(async (places) => places.map(() => null)));
afterEach(() => {
  jest.useRealTimers();
  shareAsync.mockReset();
  watchStatements(undefined);
});

test('the share sheet is given a whole .kml file in the cache, with an ASCII name and the type of KML', async () => {
  const name = 'A & B <norte> "São João"';
  let whenOpened;
  shareAsync.mockImplementation(async () => (whenOpened = sharedPlacemarks()));
  await share(await addMeasurement(ANA, { name, pointCount: 4 }));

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
  const plot = await addMeasurement(ANA, { name: 'Plot A' });
  await share(plot);
  const first = sharedFile();
  expect(first.exists).toBe(true);

  await share(plot);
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
  await share(ids.Silva);

  expect(sharedFile().name).toBe('Silva.kml');
  expect(sharedPlacemarks().map(({ folders, name, geometry }) => [...folders, name, geometry])).toEqual([
    ['Silva', '2027', 'Fence', 'LineString'],
    ['Silva', 'Plot 2', 'Polygon'],
    ['Silva', 'Plot 10', 'Polygon'],
  ]);
});

test('a selection is named after the folder round it, and keeps the folders that tell its rows apart', async () => {
  const ids = await addTree(ANA, { 'Top/': { 'Lima/': { '2026/': { Old: {}, Left: {} }, '2027/': { New: {} } } } });
  await share(ids.Old, ids[2027], ids.New);

  expect(sharedFile().name).toBe('Lima.kml');
  expect(sharedPlacemarks().map(({ folders, name }) => [...folders, name].join('/'))).toEqual(['2026/Old', '2027/New']);
  expect(sharedFile().textSync()).toContain('<SimpleData name="folder">Top › Lima › 2026</SimpleData>');
});

test("a folder with no measurements, or another account's, is refused", async () => {
  const ids = await addTree(ANA, { 'Empty/': {}, 'Private/': { Plot: {} } });
  await expect(share(ids.Empty)).rejects.toThrow('“Empty” holds no measurements');
  await expect(shareKml({ account: 'bo@farm.test', ids: [ids.Private], units: 'metric' })).rejects.toThrow(
    'no measurements',
  );
  expect(shareAsync).not.toHaveBeenCalled();
});

describe('a vertex that was saved with no height', () => {
  const LINE = [
    { lat: 1, lon: 1, elevM: 12 },
    { lat: 1.001, lon: 1 },
  ];
  const WALK = LINE.map((point) => ({ ...point, accuracyM: 3, t: '2027-01-06T12:00:00.000Z' }));
  const sharedHeights = () => sharedPlacemarks().map(({ paths }) => paths[0].map(([, , heightM]) => heightM));

  async function folderOf(...methods) {
    const { Lines: id } = await addTree(ANA, { 'Lines/': {} });
    for (const [name, method] of methods.entries())
      await storeMeasurement(ANA, 'distance', method === 'gps' ? WALK : LINE, {
        name: `${name}`,
        method,
        folderId: id,
      });
    return id;
  }

  afterEach(() => eraseAccountRecords(ANA));

  test("is shared with the terrain's, whether it was drawn or walked", async () => {
    elevationsAt.mockResolvedValue([571.5]);
    await share(await folderOf('manual', 'gps'));
    expect(sharedHeights()).toEqual([
      [12, 571.5],
      [12, 571.5],
    ]);
  });

  test('is waited for by a cancelled share, whose end leaves the next share its file', async () => {
    const cancelling = new AbortController();
    elevationsAt.mockImplementationOnce(async () => {
      cancelling.abort();
      await share(await addMeasurement(ANA, { name: 'Next' }));
      return [null];
    });
    const request = { account: ANA, ids: [await folderOf('manual')], units: 'metric', signal: cancelling.signal };
    await expect(shareKml(request)).rejects.toThrow('called off');
    expect(sharedPlacemarks()).toMatchObject([{ name: 'Next' }]);
  });

  test('holds up a share once, for 4 s, when the connection stalls', async () => {
    const folder = await folderOf('manual', 'manual');
    jest.useFakeTimers({ advanceTimers: true, doNotFake: ['setImmediate', 'nextTick'] });
    elevationsAt.mockImplementation(() => new Promise(() => jest.advanceTimersByTime(4000)));
    await share(folder);
    expect(elevationsAt).toHaveBeenCalledTimes(1);
    expect(sharedPlacemarks()[1].description).toContain('is not known');
  });
});

test('a failed read never sends half a file', async () => {
  const ids = await addTree(ANA, { 'Costa/': { One: { pointCount: 3000 }, Two: { pointCount: 3000 } } });
  let reads = 0;
  watchStatements((sql) => {
    if (sql.includes('FROM points') && ++reads === 2) throw new Error('disk I/O error');
  });
  await expect(share(ids.Costa)).rejects.toThrow('disk I/O error');
  expect(shareAsync).not.toHaveBeenCalled();
});
