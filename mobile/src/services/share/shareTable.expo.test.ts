import { addTree } from '@test/library';
import { box, partsByHand } from '@test/rings';
import { watchStatements } from '@test/sqlite';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { shareKml } from './shareKml';
import { shareTable } from './shareTable';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('@/services/terrain/elevations', () => ({ findTerrain() {}, elevationsAt: async () => [] }));

async function twoSeasonsOf(account) {
  const plot = (westM) => ({ parts: partsByHand([[box(westM, 0, westM + 100, 100)]]) });
  const ids = await addTree(account, { 'Поле/': { '2026/': { Old: plot(0) }, '2027/': { New: plot(50) } } });
  return { account, ids: [ids['Поле']], units: 'metric' };
}

afterEach(() => {
  shareAsync.mockReset();
  watchStatements(undefined);
});

test('the share sheet is given a .csv file with the total and the ground covered', async () => {
  await shareTable(await twoSeasonsOf('ana@farm.test'));

  const [[uri, options]] = shareAsync.mock.calls;
  expect(options).toEqual({ mimeType: 'text/csv', UTI: 'public.comma-separated-values-text', dialogTitle: 'Pole.csv' });
  const rows = new File(uri).textSync().trim().split('\r\n').slice(1);
  expect(rows.map((row) => row.split(',', 4).join())).toEqual([
    'Поле › 2026,Old,Area,1.0000',
    'Поле › 2027,New,Area,1.0000',
    'Total,,,2.0000',
    'Ground covered,,,1.5000',
  ]);
});

test.each([shareTable, shareKml])('%p sends nothing once it is called off', async (share) => {
  const request = await twoSeasonsOf(`${share.name}@farm.test`);
  const running = new AbortController();
  watchStatements((sql) => sql.includes('FROM points') && running.abort());
  await expect(share({ ...request, signal: running.signal })).rejects.toThrow('called off');
  expect(shareAsync).not.toHaveBeenCalled();
});
