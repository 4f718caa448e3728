// The phone's side of an import, over expo-file-system's own in-memory disk. The tests play the renderer's part.
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, configure, fireEvent, render, renderHook, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { writeAsStringAsync } from 'expo-file-system/legacy';
import { Modal, Platform } from 'react-native';
import { FARM_GEOJSON, FARM_LAYER } from '@test/boundaryFiles';
import { FARM_KML, zipOf } from '@test/kmlFiles';
import { slide } from '@test/slider';
import { watchStatements } from '@test/sqlite';
import { LayersPanel } from '@/components/map/Layers/LayersPanel';
import { SheetStack } from '@/components/modals/SheetStack';
import { useOverlays } from '@/hooks/geopdf/useLayers';
import { readLayers } from '@/services/geopdf/records';
import { keepSwept } from '@/services/geopdf/sweep';
import { read, storedChanges } from '@/services/storage/database';
import { eraseAccountRecords } from '@/services/storage/library/accountRecords';
import { showOnMap } from '@/services/storage/library/showOnMap';
import { createFolder, setFolderHidden } from '@/services/storage/library/nodes';
import { deleteNodes } from '@/services/storage/library/operations';
import { expireOperation, readUndoOffers } from '@/services/storage/library/undo';
import { ImportSheet } from './ImportSheet';

let mockAccount;
const mockPage = { props: undefined, received: [] };

jest.mock('@/contexts/AccountContext', () => ({ useAccount: () => mockAccount }));
jest.mock('@/contexts/SettingsContext', () => ({ useSettings: () => ({ settings: { units: 'metric' } }) }));
jest.mock('@/contexts/MapAimContext', () => ({ useMapAim: () => ({}) }));
jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true, useNavigation: () => ({}) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///app/geopdf.html' }) }) },
}));
jest.mock('@/components/shared/Icon', () => ({ Icon: () => null }));
jest.mock('react-native-webview', () => ({
  WebView(props) {
    mockPage.props = props;
    const postMessage = (text) => mockPage.received.push(JSON.parse(text));
    require('react').useImperativeHandle(props.ref, () => ({ postMessage }));
    return null;
  },
}));
jest.mock('expo-file-system/legacy', () => {
  const disk = require('expo-file-system');
  return {
    copyAsync: async ({ from, to }) => new disk.File(from.replace('content://', 'file://')).copy(new disk.File(to)),
    readAsStringAsync: async (uri, { position, length, encoding }) =>
      Buffer.from(await new disk.File(uri).bytes()).toString(encoding, position, position + length),
    writeAsStringAsync: jest.fn(async (uri, text, options) => new disk.File(uri).write(text, options)),
    deleteAsync: async (uri) => new disk.Directory(uri).exists && new disk.Directory(uri).delete(),
  };
});

// The first render loads much of React Native.
configure({ asyncUtilTimeout: 20_000 });

const SOURCE = '%PDF-1.7 the whole file';
const SHEET = { bounds: { north: 2, south: 1, east: 4, west: 3 }, cornerCoords: [[2, 3]], maxZoom: 15 };
const DONE = { type: 'done', maps: [{ pageNumber: 1, ...SHEET }], leftOut: [] };
const TILES = { type: 'tiles', pageNumber: 1, tiles: [{ z: 15, x: 7, y: 9, base64: btoa('a tile') }], progress: 0.5 };

const queries = new QueryClient({ defaultOptions: { queries: { retry: false, networkMode: 'always' } } });
storedChanges.subscribe((topic) => queries.invalidateQueries({ queryKey: [topic] }));
const wrapper = ({ children }) => <QueryClientProvider client={queries}>{children}</QueryClientProvider>;

const maps = new Directory(Paths.document, 'geopdfs');
const storedIds = () => (maps.exists ? maps.list().map((entry) => entry.name) : []);
const records = () => read((sql) => sql.all('SELECT * FROM geopdfs JOIN nodes USING (id)'));
const say = (message) =>
  act(async () =>
    mockPage.props.onMessage({
      nativeEvent: { data: typeof message === 'string' ? message : JSON.stringify(message) },
    }),
  );
const hear = async () => {
  await waitFor(() => expect(mockPage.received).not.toEqual([]));
  return mockPage.received.shift();
};

function pick({ folderId = null, content = SOURCE, ...asset } = {}) {
  const file = new File(Paths.cache, `${randomUUID()}.pdf`);
  file.write(content);
  // The in-memory disk knows no such address, so only the call that streams it can copy it.
  const uri = Platform.OS === 'android' ? file.uri.replace('file://', 'content://') : file.uri;
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: 'Soil.PDF', size: SOURCE.length, ...asset }] });
  Object.assign(mockPage, { props: undefined, received: [] });
  const onClose = jest.fn(() => view.unmount());
  const view = render(<ImportSheet folderId={folderId} onClose={onClose} />, { wrapper });
  return { file, onClose };
}

/** Runs an import as far as its first stored tile. */
async function begin(options) {
  const picked = pick(options);
  await waitFor(() => expect(mockPage.props).toBeDefined());
  await say('ready');
  expect(await hear()).toEqual({ type: 'start', sizeBytes: SOURCE.length });
  await say(TILES);
  expect(await hear()).toEqual({ type: 'stored' });
  return picked;
}

async function finish({ onClose }) {
  await say(DONE);
  await screen.findByRole('button', { name: 'Show on map' });
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(onClose).toHaveBeenCalled();
  return (await records()).at(-1).id;
}

async function expectNothingKept() {
  await waitFor(() => expect(storedIds()).toEqual([]));
  expect(await records()).toEqual([]);
}

beforeEach(() => (mockAccount = 'ana@farm.test'));
afterEach(async () => {
  watchStatements(undefined);
  for (const account of ['ana@farm.test', 'bo@farm.test']) await act(() => eraseAccountRecords(account));
  if (maps.exists) maps.delete();
});

test('an import serves byte ranges, stores tiles, and gives the map their file template', async () => {
  const picked = await begin({ size: null });
  expect(getDocumentAsync).toHaveBeenLastCalledWith(expect.objectContaining({ copyToCacheDirectory: false }));
  expect(mockPage.props).toMatchObject({ source: { uri: 'file:///app/geopdf.html' }, allowFileAccess: true });
  expect(mockPage.props.onShouldStartLoadWithRequest({ url: 'https://example.com/' })).toBe(false);
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
  await say({ type: 'read', start: 9, length: 3, progress: 0 });
  expect(await hear()).toEqual({ type: 'bytes', base64: btoa('the') });
  const id = await finish(picked);

  const paths = { file_uri: `geopdfs/${id}/source.pdf`, raster_uri: `geopdfs/${id}/tiles` };
  expect(await records()).toMatchObject([{ name: 'Soil', north: 2, corner_coords: '[[2,3]]', ...paths }]);
  // The user's own file stays on Android; the picker's copy goes on iOS.
  expect(picked.file.exists).toBe(Platform.OS === 'android');

  const { result } = renderHook(useOverlays, { wrapper });
  await waitFor(() => expect(result.current).toMatchObject([{ id, bounds: SHEET.bounds, maxZoom: 15, opacity: 1 }]));
  const tile = result.current[0].source.replace('{z}', 15).replace('{x}', 7).replace('{y}', 9);
  expect(await new File(tile).text()).toBe('a tile');
});

test.each([
  ['a KMZ', zipOf({ 'doc.kml': FARM_KML })],
  ['a shapefile', zipOf(FARM_LAYER)],
  ['a GeoJSON', Buffer.from(FARM_GEOJSON)],
  ['a KML in Latin-1', Buffer.from(FARM_KML.replace('UTF-8', 'ISO-8859-1'), 'latin1')],
  ['a KML in UTF-16', Buffer.from(`\ufeff${FARM_KML}`, 'utf16le')],
])("%s is read with the phone's own globals, and without the renderer", async (_, bytes) => {
  pick({ content: new Uint8Array(bytes) });
  await screen.findByText(/^2 areas, [45].91 ha/);
  expect(await read((sql) => sql.all('SELECT name FROM nodes'))).toContainEqual({ name: 'Talhão 1' });
  expect(mockPage.props).toBeUndefined();
});

test('a map whose files are gone takes them back when it is imported again', async () => {
  const id = await finish(await begin());
  maps.delete();
  const layers = () => read((sql) => readLayers(sql, mockAccount));
  expect(await layers()).toMatchObject([{ id, missing: true }]);
  await finish(await begin());
  expect(await layers()).toMatchObject([{ id, missing: false }]);
  expect(await new File(maps, id, 'tiles', '15-7-9').text()).toBe('a tile');
});

test('the picker waits until the modal under it shows, and closing it closes the sheet', async () => {
  getDocumentAsync.mockClear().mockResolvedValue({ canceled: true, assets: null });
  const onClose = jest.fn();
  render(
    <SheetStack>
      <ImportSheet folderId={null} onClose={onClose} />
    </SheetStack>,
    { wrapper },
  );
  expect(getDocumentAsync).not.toHaveBeenCalled();
  fireEvent(screen.UNSAFE_getByType(Modal), 'show');
  await waitFor(() => expect(onClose).toHaveBeenCalled());
});

test('a file over 200 MB is refused before it is copied or the page is started', async () => {
  const { file } = pick({ size: 200 * 2 ** 20 + 1 });
  await screen.findByText('This file is larger than 200 MB');
  expect([maps.exists, mockPage.props, file.exists]).toEqual([false, undefined, Platform.OS === 'android']);
});

test.each([
  ['a refusal', () => say({ type: 'refused', message: 'This PDF has no map coordinates' }), /no map coordinates/],
  [
    "the WebView's process being killed",
    () =>
      act(async () => mockPage.props[Platform.OS === 'ios' ? 'onContentProcessDidTerminate' : 'onRenderProcessGone']()),
    /could not be drawn/,
  ],
  ['the page starting again', () => say('ready'), /could not be drawn/],
  ['a page that cannot start', () => say('broken'), /could not be drawn/],
  [
    'a full disk',
    () => {
      writeAsStringAsync.mockRejectedValueOnce(new Error('ENOSPC'));
      return say(TILES);
    },
    /free space/,
  ],
  [
    'a failed write of the record',
    () => {
      watchStatements((sql) => {
        if (sql.includes('INSERT INTO geopdfs')) throw new Error('disk I/O error');
      });
      return say(DONE);
    },
    /free space/,
  ],
])('%s is shown, and leaves no record and no files', async (_, happen, words) => {
  await begin();
  await happen();
  await screen.findByText(words);
  await expectNothingKept();
});

test.each([
  ['Cancel', () => fireEvent.press(screen.getByRole('button', { name: 'Cancel' }))],
  ["Android's back button", () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose')],
])('%s leaves no record and no files, even if the page then finishes', async (_, cancel) => {
  await begin();
  cancel();
  await say(DONE);
  await expectNothingKept();
});

test("the sweep takes leftovers and purged maps, and spares an import in progress, Undo and others' maps", async () => {
  mockAccount = 'bo@farm.test';
  const others = await finish(await begin());
  mockAccount = 'ana@farm.test';
  const deleted = await finish(await begin());
  await deleteNodes(mockAccount, [deleted]);
  const inProgress = await begin();
  new Directory(maps, 'leftover').create();

  const stop = keepSwept();
  await waitFor(() => expect(storedIds()).not.toContain('leftover'));
  const kept = await finish(inProgress);
  expect(storedIds().sort()).toEqual([others, deleted, kept].sort());

  for (const { id } of await read((sql) => readUndoOffers(sql, mockAccount))) await expireOperation(mockAccount, id);
  await waitFor(() => expect(storedIds().sort()).toEqual([others, kept].sort()));
  await eraseAccountRecords(mockAccount);
  await waitFor(() => expect(storedIds()).toEqual([others]));
  stop();
});

test("Layers sets what the map draws, which leaves out hidden folders and other accounts' maps", async () => {
  mockAccount = 'bo@farm.test';
  await finish(await begin({ name: 'Not mine.pdf' }));
  mockAccount = 'ana@farm.test';
  const folderId = await createFolder(mockAccount, null, 'Silva');
  await finish(await begin({ folderId }));
  const { result } = renderHook(useOverlays, { wrapper });
  const expectOpacities = (wanted) =>
    waitFor(() => expect(result.current.map(({ opacity }) => opacity)).toEqual(wanted));
  render(<LayersPanel onClose={jest.fn()} />, { wrapper });

  const slider = await screen.findByRole('adjustable', { name: 'Opacity of Soil' });
  await slide('Opacity of Soil', 0.4);
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  expect(slider).toHaveAccessibilityValue({ text: '35 %' });
  await expectOpacities([0.35]);
  expect(screen.queryByText('Not mine')).toBeNull();
  fireEvent.press(screen.getByRole('switch', { name: 'Soil', checked: true }));
  await expectOpacities([]);
  fireEvent.press(await screen.findByRole('switch', { name: 'Soil', checked: false }));
  await expectOpacities([0.35]);

  // Show on map brings back a folder of maps that are off or too faint, and the open panel follows.
  await slide('Opacity of Soil', 0);
  await expectOpacities([0]);
  fireEvent.press(screen.getByRole('switch', { name: 'Soil', checked: true }));
  await expectOpacities([]);
  await act(() => showOnMap(mockAccount, { id: folderId }));
  await expectOpacities([1]);
  await waitFor(() => expect(slider).toHaveAccessibilityValue({ text: '100 %' }));

  await act(() => setFolderHidden(mockAccount, folderId, true));
  await expectOpacities([]);
  await screen.findByText('Not shown while its folder is hidden');
});
