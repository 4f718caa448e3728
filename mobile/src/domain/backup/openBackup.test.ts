import { zipOf } from '@test/kmlFiles';
import { bytesSource } from '@/domain/zip';
import { INDEX_PATH } from './format';
import { openBackup } from './openBackup';

const emptyFiles = (folder, count) =>
  Object.fromEntries(Array.from({ length: count }, (_, x) => [`${folder}/20-${x}-0`, '']));

test('a zip of too many files is refused while it is listed', async () => {
  await expect(openBackup(bytesSource(zipOf(emptyFiles('photos', 20_001))))).rejects.toThrow('20,000 files');
});

test("a backup's tiles do not count against that limit", async () => {
  const createdAt = '2027-01-01T00:00:00Z';
  const geoPdf = {
    ...{ ids: ['a'], folder: null, name: 'Sheet', createdAt, updatedAt: createdAt, fileCount: 20_001 },
    ...{ bounds: { north: 1, south: 0, east: 1, west: 0 }, cornerCoords: [], maxZoom: 20, opacity: 1, visible: true },
  };
  const index = {
    version: 1,
    createdAt,
    settings: {},
    sortOrder: null,
    folders: [],
    measurements: [],
    geoPdfs: [geoPdf],
  };
  const zip = zipOf({ [INDEX_PATH]: JSON.stringify(index), ...emptyFiles('geopdfs/0/tiles', 20_001) });
  expect((await openBackup(bytesSource(zip))).geoPdfFiles[0]).toHaveLength(20_001);
});
