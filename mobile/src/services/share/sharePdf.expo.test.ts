// The app's side of the exchange. The page itself runs only in a browser: see e2e/report.spec.ts.
import { addTree } from '@test/library';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { tileAt } from '@/domain/tiles/pyramid';
import { uriOf } from '@/services/geopdf/files';
import { tileName, tilesFolder } from '@/services/geopdf/paths';
import { insertGeoPdfs } from '@/services/geopdf/records';
import { readBaseTile } from '@/services/tiles/readBaseTile';
import { createPageLink } from '@/utils/pageLink';
import { sharePdf } from './sharePdf';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('@/services/tiles/readBaseTile', () => ({ readBaseTile: jest.fn(), deepestBaseZoom: async () => 16 }));
jest.mock('@/services/tiles/tileInfo', () => ({
  rememberedTileInfo: async () => ({ base: { attribution: 'Survey' } }),
}));

const VIEW = { lat: -22.7, lon: -47.6, zoom: 17, width: 2, height: 2 };

afterEach(() => jest.resetAllMocks());

/** Shares a farm with a page that says these things. */
async function share(account, said) {
  const ids = await addTree(account, { 'Поле/': { A: {}, B: { kind: 'distance' } } });
  const [heard, percents] = [[], []];
  const link = createPageLink(new Error('Stopped'));
  link.handlers.onConnect((message) => heard.push(message));
  said.forEach(link.handlers.onMessage);
  const done = sharePdf(
    { account, ids: [ids['Поле']], units: 'metric' },
    { link, onProgress: (percent) => percents.push(percent) },
  );
  return { link, heard, percents, done };
}

test('the page is given the words, shapes and imagery, and the share sheet its file', async () => {
  const account = 'ana@farm.test';
  const bounds = { north: -22, south: -23, east: -47, west: -48 };
  const { z, x, y } = tileAt(VIEW, 12);
  const tile = new File(uriOf(`${tilesFolder('plan')}/${tileName(z, x, y)}`));
  tile.create({ intermediates: true });
  tile.write('sheet');
  await insertGeoPdfs(account, { folderId: null, title: 'Soil plan' }, [
    { id: 'plan', name: 'Soil plan', bounds, cornerCoords: [], maxZoom: 12 },
  ]);
  // Only a coarser tile is at hand.
  readBaseTile.mockImplementation(async ({ z }) => (z === 14 ? Uint8Array.of(255, 216, 0, 7) : null));

  const { heard, percents, done } = await share(account, [
    { type: 'nextShapes' },
    { type: 'imagery', view: VIEW },
    { type: 'progress', percent: 60 },
    ...['%PDF', '-1.7'].map((text) => ({ type: 'bytes', base64: btoa(text) })),
    { type: 'done' },
  ]);
  await done;

  expect(heard).toMatchObject([
    { type: 'start', report: { title: 'Поле', items: [{ name: 'A' }, { name: 'B' }] } },
    { type: 'shapes', shapes: [[{}], [{}]] },
    { type: 'tile', ...tileAt(VIEW, 14), base64: '/9gABw==' },
    { type: 'tile', z: 12, base64: btoa('sheet') },
    { type: 'credit', text: 'Survey · Soil plan' },
  ]);
  expect(percents).toEqual([60]);
  const [[uri, options]] = shareAsync.mock.calls;
  expect(options).toEqual({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: 'Pole.pdf' });
  expect(new File(uri).textSync()).toBe('%PDF-1.7');
});

test('nothing is sent if the page fails, or the system ends its process', async () => {
  const failed = await share('bo@farm.test', [{ type: 'bytes', base64: btoa('%PDF') }, { type: 'failed' }]);
  await expect(failed.done).rejects.toThrow('could not be made');
  const killed = await share('cy@farm.test', []);
  killed.link.handlers.onFailure();
  await expect(killed.done).rejects.toThrow('Stopped');
  expect(shareAsync).not.toHaveBeenCalled();
});
