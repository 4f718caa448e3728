import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';
import released from '@test/version1/session.json';
import { watchStatements } from '@test/sqlite';
import { AxiosError } from 'axios';
import { Modal } from 'react-native';
import { api, publicApi } from '@/api/client';
import { SettingsScreen } from '@/app/SettingsScreen';
import { SignInScreen } from '@/app/SignInScreen';
import { RefusedDeletion } from '@/components/settings/DeletionSheet';
import { queueDeletion } from '@/services/auth/deletion';
import { editDeletions, readDeletions } from '@/services/auth/deletionRequests';
import { beforeSignOut } from '@/services/auth/signOutTasks';
import { write } from '@/services/storage/database';
import { countAccountRecords } from '@/services/storage/library/accountRecords';
import { insertNode } from '@/services/storage/library/nodes';
import { writeDeviceValue } from '@/services/storage/preferences';
import { readStoredTile, storeTile } from '@/services/terrain/tileStore';
import { eraseBaseTiles } from '@/services/tiles/baseTileCache';
import { AccountProvider, useSession } from './AccountContext';
import { SettingsProvider } from './SettingsContext';

const mockKeychain = { items: new Map(), locked: false };

// The library's own JavaScript runs, with its checks of keys and values, over a stand-in for its native module.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  __esModule: true,
  default: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockHere',
    async getValueWithKeyAsync(key) {
      if (mockKeychain.locked) throw new Error('User interaction is not allowed');
      return mockKeychain.items.get(key)?.value ?? null;
    },
    setValueWithKeyAsync: async (value, key, options) => mockKeychain.items.set(key, { value, ...options }),
    deleteValueWithKeyAsync: async (key) => mockKeychain.items.delete(key),
  },
}));
jest.mock('@/services/share/shareFile', () => ({ emptyOutbox: jest.fn() }));
jest.mock('@/services/tiles/baseTileCache', () => ({ eraseBaseTiles: jest.fn() }));
jest.mock('@/components/shared/Icon', () => ({ Icon: () => null }));
jest.mock('@/components/settings/BackupSection', () => ({ BackupSection: () => null }));
jest.mock('react-native-webview', () => ({}));
configure({ asyncUtilTimeout: 15_000 });

const ANA = 'ana@farm.test';
const BEN = 'ben@farm.test';

/** `refusals` maps a path to the status that it answers with. */
let backend;

async function answer(config) {
  if (backend.offline) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
  const body = JSON.parse(config.data ?? '{}');
  backend.calls.push([config.url, config.headers.Authorization]);
  const status = backend.refusals[config.url];
  if (status) throw new AxiosError('Refused', 'ERR_BAD_REQUEST', config, null, { status });
  const replies = { '/health': { status: 'ok' }, '/account/deletion': { id: body.id, status: 'sent' } };
  const empty = !backend.page && ['/auth/logout', '/auth/session'].includes(config.url);
  const response = {
    status: empty ? 204 : 200,
    data: backend.page ?? replies[config.url] ?? { token: `token-of-${body.email}` },
  };
  if (!config.validateStatus(response.status)) throw new AxiosError('Unexpected', undefined, config, null, response);
  return response;
}

function Screens() {
  const { status } = useSession();
  if (status !== 'signedIn') return status === 'signedOut' && <SignInScreen />;
  return (
    <SettingsProvider>
      <SettingsScreen />
      <RefusedDeletion />
    </SettingsProvider>
  );
}

function startApp() {
  const client = new QueryClient({ defaultOptions: { queries: { retry: false, gcTime: Infinity } } });
  render(
    <QueryClientProvider client={client}>
      <AccountProvider>
        <Screens />
      </AccountProvider>
    </QueryClientProvider>,
  );
}

function restartApp() {
  screen.unmount();
  startApp();
}

async function press(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

async function trySignIn(email) {
  fireEvent.changeText(await screen.findByLabelText('E-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'correct horse');
  await press('Sign in');
}

async function signIn(email) {
  await trySignIn(email);
  await screen.findByText(email);
}

async function confirm(choice) {
  fireEvent.press(await screen.findByRole('switch', { name: 'I understand', checked: false }));
  await press(choice);
}

async function deleteAccount(choice) {
  await press('Request data deletion');
  await confirm(choice);
  await screen.findByLabelText('E-mail');
}

const addFolder = (account) =>
  write([], (sql) => insertNode(sql, account, { id: account, kind: 'folder', name: 'Silva', folderId: null }));
const foldersOf = async (account) => (await countAccountRecords(account)).folders;
const deletionCalls = () => backend.calls.filter(([url]) => url === '/account/deletion');

beforeEach(async () => {
  backend = { offline: false, calls: [], refusals: {} };
  api.defaults.adapter = publicApi.defaults.adapter = answer;
  Object.assign(mockKeychain, { items: new Map(), locked: false });
  watchStatements(undefined);
  await AsyncStorage.clear();
  await write([], (sql) => Promise.all(['preferences', 'nodes'].map((table) => sql.run(`DELETE FROM ${table}`))));
  startApp();
  await screen.findByLabelText('E-mail');
});

test('the token goes to the secure store, is sent with calls, and opens the app offline', async () => {
  await trySignIn(' Ana@Farm.test ');
  await screen.findByText(ANA);
  expect([...mockKeychain.items.values()]).toEqual([
    { value: expect.stringContaining(`token-of-${ANA}`), keychainAccessible: 'afterFirstUnlockHere' },
  ]);

  backend.offline = true;
  restartApp();
  await screen.findByText(ANA);
  backend.offline = false;
  await api.get('/conditions');
  expect(backend.calls.at(-1)).toEqual(['/conditions', `Bearer token-of-${ANA}`]);
});

test.each([
  [{ refusals: { '/auth/login': 429 } }, /^Too many attempts/],
  [{ refusals: { '/auth/login': 503 } }, /^The server has a problem/],
  [{ page: '<html>Hotel Wi-Fi</html>' }, 'No connection – try again'],
])('%j is told in plain words', async (behaviour, words) => {
  Object.assign(backend, behaviour);
  await trySignIn(ANA);
  expect(await screen.findByText(words)).toBeOnTheScreen();
});

test('a secure store that cannot be read signs nobody out', async () => {
  await signIn(ANA);
  mockKeychain.locked = true;
  restartApp();
  expect(await screen.findByText(ANA)).toBeOnTheScreen();
});

test('a token that outlives a reinstall signs nobody in', async () => {
  await signIn(ANA);
  await write([], (sql) => sql.run('DELETE FROM preferences'));
  restartApp();
  expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
});

test('a rejected token leaves the user in, and offers a new one', async () => {
  await signIn(ANA);
  backend.refusals['/conditions'] = 401;
  await act(() => api.get('/conditions').catch(() => undefined));
  expect(screen.getByText(ANA)).toBeOnTheScreen();
  await press('Sign in again');
  await trySignIn(ANA);
  await waitForElementToBeRemoved(() => screen.queryByText('Your sign-in has ended.'));
});

test('sign-out waits for its tasks, stays signed in when one fails, and revokes the token', async () => {
  await signIn(ANA);
  const task = jest.fn().mockRejectedValueOnce(new Error('disk full'));
  const remove = beforeSignOut(task);
  await press('Sign out');
  await screen.findByText('Could not sign out. Try again.');
  await press('Sign out');
  await screen.findByLabelText('E-mail');
  remove();
  expect(task.mock.calls).toEqual([[ANA], [ANA]]);
  await waitFor(() => expect(mockKeychain.items.size).toBe(0));
  expect(backend.calls.at(-1)).toEqual(['/auth/logout', `Bearer token-of-${ANA}`]);
});

test('a pending deletion survives a restart and goes with its own token while someone else is signed in', async () => {
  await Promise.all([addFolder(ANA), addFolder(BEN), AsyncStorage.setItem(`account:${BEN}:settings`, '{}')]);
  await AsyncStorage.setItem(`account:${ANA}:settings`, '{}');
  await signIn(ANA);
  backend.refusals['/account/deletion'] = 503;
  await deleteAccount('Delete account and records');
  await screen.findByText(/^Your deletion request is saved/);
  expect([await foldersOf(ANA), await foldersOf(BEN)]).toEqual([0, 1]);
  expect(await AsyncStorage.getAllKeys()).toEqual([`account:${BEN}:settings`]);

  await signIn(BEN);
  backend = { calls: [], refusals: {} };
  restartApp();
  await screen.findByText(BEN);
  await waitFor(() => expect([...mockKeychain.items.keys()]).toEqual(['token']));
  expect(deletionCalls()).toEqual([['/account/deletion', `Bearer token-of-${ANA}`]]);
});

test('erasing the records takes the tiles of where the user has been, and the log of the database', async () => {
  await storeTile('r/14/1/2', new Uint8Array([1]));
  await signIn(ANA);
  const statements = [];
  watchStatements((sql) => statements.push(sql));
  eraseBaseTiles.mockClear().mockRejectedValueOnce(new Error('busy'));
  await deleteAccount('Delete account and records');
  await waitFor(() => expect(eraseBaseTiles).toHaveBeenCalled());

  await signIn(ANA);
  expect(eraseBaseTiles).toHaveBeenCalledTimes(2);
  expect(await readStoredTile('r/14/1/2')).toBeNull();
  const nextAfterErasure = statements.slice(statements.indexOf('DELETE FROM preferences WHERE account = ?'));
  expect(nextAfterErasure.find((sql) => /wal_checkpoint|terrain_tiles/.test(sql))).toMatch(/wal_checkpoint\(TRUNCATE/);
});

/** Runs `check` on the sign-in screen, as it is when the app is opened some minutes later. */
async function minutesLater(check) {
  await screen.findByLabelText('E-mail');
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 3 * 60_000);
  restartApp();
  await screen.findByLabelText('E-mail');
  await act(readDeletions);
  clock.mockRestore();
  check();
}

async function haveDeletionRefused() {
  await signIn(ANA);
  backend.refusals['/account/deletion'] = 401;
  await deleteAccount('Delete account only');
  await screen.findByText(/^Your deletion request was not accepted/);
  backend.refusals = {};
}

test('a refusal that 0.3.0 stored without its e-mail is still told', async () => {
  await haveDeletionRefused();
  await act(() => editDeletions(([request]) => [{ ...request, account: '' }]));
  await minutesLater(() => expect(screen.getByText(/delet/)).toHaveTextContent(/^The deletion .* was not accepted/));
});

test('a refused deletion is told to its owner alone, who finishes it on signing in', async () => {
  await haveDeletionRefused();
  await minutesLater(() => expect(screen.getByText(/delet/)).toHaveTextContent(/^Sign in to learn what became of/));
  await signIn(BEN);
  await act(readDeletions);
  expect(screen.queryByText('Delete your data?')).toBeNull();
  await press('Sign out');
  await minutesLater(() => expect(screen.queryByText(/delet/)).toBeNull());

  await trySignIn(ANA);
  await screen.findByText(/^Your deletion request of .* was not carried out/);
  await confirm('Delete account only');
  await screen.findByText('Your account has been deleted.');
  await minutesLater(() => expect(screen.queryByText(/delet/)).toBeNull());
});

test('a refused deletion outlasts OK and a restart, and only Cancel drops it', async () => {
  await haveDeletionRefused();
  await press('OK');
  await waitForElementToBeRemoved(() => screen.queryByText(/not accepted/));
  await trySignIn(ANA);
  await screen.findByText(/was not carried out/);
  restartApp();
  await press('Cancel');
  expect(screen.queryByText(/was not carried out/)).toBeNull();
  await waitFor(async () => expect(await readDeletions()).toEqual([]));
  expect(deletionCalls()).toHaveLength(1);
});

test('the sheet cannot be closed while the deletion goes on', async () => {
  await signIn(ANA);
  let finish;
  const remove = beforeSignOut(() => new Promise((resolve) => (finish = resolve)));
  await press('Request data deletion');
  await confirm('Delete account only');
  await waitFor(() => expect(finish).toBeDefined());
  act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  expect(screen.getByText('Delete your data?')).toBeOnTheScreen();
  remove();
  finish();
  await screen.findByText('Your account has been deleted.');
});

test('a request that cannot be stored deletes nothing, and says so', async () => {
  await addFolder(ANA);
  await signIn(ANA);
  await press('Request data deletion');
  watchStatements((sql) => {
    if (sql.startsWith('INSERT')) throw new Error('disk full');
  });
  await confirm('Delete account and records');
  await screen.findByText(/nothing was deleted/);
  expect([await foldersOf(ANA), deletionCalls()]).toEqual([1, []]);
});

test('a deletion that a kill cut short is finished at the next start', async () => {
  await addFolder(ANA);
  await signIn(ANA);
  screen.unmount();
  await queueDeletion(ANA, 'her-token', true);
  startApp();
  await screen.findByText('Your account has been deleted.');
  expect([await foldersOf(ANA), deletionCalls()]).toEqual([0, [['/account/deletion', 'Bearer her-token']]]);
});

test('deletion asks for the password once the sign-in is known to have ended, also offline after a restart', async () => {
  await addFolder(ANA);
  await signIn(ANA);
  backend.refusals['/conditions'] = 401;
  await act(() => api.get('/conditions').catch(() => undefined));
  backend.offline = true;
  restartApp();
  await press('Request data deletion');
  await confirm('Delete account and records');
  await screen.findByText(/needs your password first/);
  expect(await foldersOf(ANA)).toBe(1);

  backend.offline = false;
  await trySignIn(ANA);
  await confirm('Delete account and records');
  await screen.findByText('Your account has been deleted.');
  expect(await foldersOf(ANA)).toBe(0);
});

test("a sign-out is sent until the backend itself answers, and spares the next user's token", async () => {
  await signIn(ANA);
  backend.page = '<html>Hotel Wi-Fi</html>';
  await press('Sign out');
  await press('Sign out anyway');
  await waitFor(() => expect(backend.calls.at(-1)[0]).toBe('/auth/logout'));

  backend = { calls: [], refusals: {} };
  await signIn(BEN);
  await waitFor(() => expect([...mockKeychain.items.keys()]).toEqual(['token']));
  expect(backend.calls.filter(([url]) => url === '/auth/logout')).toEqual([['/auth/logout', `Bearer token-of-${ANA}`]]);
});

test('the session and the pending deletion that version 0.1.1 stored are taken up', async () => {
  screen.unmount();
  const { account, deletionRequests, ...secrets } = released;
  await Promise.all([writeDeviceValue('account', account), writeDeviceValue('deletionRequests', deletionRequests)]);
  for (const [key, value] of Object.entries(secrets)) mockKeychain.items.set(key, { value: JSON.stringify(value) });
  startApp();
  await screen.findByText(BEN);
  await waitFor(() => expect([...mockKeychain.items.keys()]).toEqual(['token']));
  await api.get('/conditions');
  expect(backend.calls).toEqual([
    ['/account/deletion', `Bearer ${secrets[`deletion.${deletionRequests[0].id}`]}`],
    ['/conditions', `Bearer ${secrets.token.token}`],
  ]);
});
