// A deletion is asked for offline, and things happen before it is sent: the app's services against the real routes.
import rateLimit from '@fastify/rate-limit';
import { AxiosError } from 'axios';
import { fastify } from 'fastify';
import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { publicApi } from '@/api/client';
import { write } from '@/services/storage/database';
import { databaseFile, openDatabase } from '../../../../server/accounts/database';
import { accountRoutes } from '../../../../server/accounts/routes';
import { Accounts } from '../../../../server/accounts/store';
import { finishDeletionsExcept } from './deletion';
import { isRefusalOf, readDeletions } from './deletionRequests';
import { closeAccount, closeSession, openSession } from './session';
import { readToken } from './storedSession';
import { writeSecret } from './vault';

jest.mock('./vault', () => require('./vault.web'));
// No test here erases the records.
jest.mock('@/services/share/shareFile', () => ({}));
jest.mock('@/services/storage/accountValues', () => ({}));
jest.mock('@/services/terrain/tiles', () => ({}));
jest.mock('@/services/tiles/baseTileCache', () => ({}));
jest.mock('@/services/tiles/keeping', () => ({}));

const ANA = { email: 'ana@farm.test', password: 'correct horse' };
const BEN = { email: 'ben@farm.test', password: 'another secret' };

let dataDir, db, accounts, app, offline, token, otherPhonesToken;

async function startBackend() {
  db = await openDatabase(dataDir);
  await db.execute('PRAGMA synchronous = OFF');
  accounts = new Accounts(db);
  app = fastify().register(rateLimit, { global: false }).register(accountRoutes, { accounts });
}

/** Stops the backend, changes its file and starts it again. */
async function whileStopped(change) {
  db.close();
  change(databaseFile(dataDir));
  await startBackend();
}

publicApi.defaults.adapter = async (config) => {
  if (offline) throw new AxiosError('Network Error');
  const { method, url, data: payload } = config;
  const reply = await app.inject({ method, url, payload, headers: config.headers.toJSON() });
  const response = { status: reply.statusCode, data: reply.body };
  if (!config.validateStatus(response.status)) throw new AxiosError('Refused', undefined, config, null, response);
  return response;
};

const EVENTS = {
  'new password': () => accounts.setPassword(ANA),
  'sign-in elsewhere': async () => (otherPhonesToken = await accounts.logIn(ANA)),
  'sign-out elsewhere': () => accounts.logOut(otherPhonesToken),
  'its own sign-out': () => accounts.logOut(token),
  'deletion elsewhere': () => accounts.erase(otherPhonesToken, 'another request'),
  'sign-up elsewhere': () => accounts.signUp(ANA),
  'lost reply': async () => accounts.erase(token, (await readDeletions())[0].id),
  // The system's backup takes the database to a new phone, but not the secure store.
  'new phone': async () => writeSecret(`deletion.${(await readDeletions())[0].id}`, null),
  rebuild: () => whileStopped(rmSync),
  backup: () => copyFileSync(databaseFile(dataDir), join(dataDir, 'backup')),
  restore: () => whileStopped((file) => copyFileSync(join(dataDir, 'backup'), file)),
  'restore that ends all sign-ins': () => EVENTS.restore().then(() => db.execute('DELETE FROM sessions')),
};

/** The events, what the request then comes to, and whether an account with that e-mail is left. */
const ORDERS = [
  [[], 'sent', false],
  [['sign-in elsewhere', 'sign-out elsewhere'], 'sent', false],
  [['its own sign-out'], 'refused', true],
  [['new phone'], 'refused', true],
  [['new password'], 'sent', false],
  [['sign-in elsewhere', 'new password'], 'sent', false],
  [['new password', 'sign-in elsewhere'], 'refused', true],
  [['new password', 'sign-in elsewhere', 'sign-out elsewhere', 'new password'], 'refused', true],
  [['sign-in elsewhere', 'deletion elsewhere'], 'refused', false],
  [['sign-in elsewhere', 'deletion elsewhere', 'sign-up elsewhere'], 'refused', true],
  [['lost reply'], 'sent', false],
  [['lost reply', 'sign-up elsewhere'], 'sent', true],
  [['lost reply', 'rebuild'], 'refused', false],
  [['rebuild'], 'refused', false],
  [['rebuild', 'sign-up elsewhere'], 'refused', true],
  // Without `backup`, the copy is from before this phone signed in.
  [['restore'], 'refused', true],
  [['lost reply', 'restore'], 'refused', true],
  [['backup', 'restore'], 'sent', false],
  [['backup', 'lost reply', 'restore'], 'sent', false],
  [['backup', 'new password', 'sign-in elsewhere', 'restore that ends all sign-ins'], 'refused', true],
];

const isLeft = async () => (await db.execute('SELECT 1 FROM users WHERE email = ?', [ANA.email])).rows.length > 0;
const isOffered = async ({ email }) => (await readDeletions()).some(isRefusalOf(email));

beforeEach(async () => {
  await write([], (sql) => sql.run('DELETE FROM preferences'));
  dataDir = mkdtempSync(join(tmpdir(), 'field-mapping-'));
  await startBackend();
  await accounts.signUp(ANA);
  EVENTS.backup();
  await openSession('login', ANA);
  token = await readToken(ANA.email);
  offline = true;
  await closeAccount(ANA.email, false);
  await expect(openSession('login', ANA)).rejects.toThrow('No connection – try again');
  offline = false;
});

afterEach(() => {
  db.close();
  rmSync(dataDir, { recursive: true });
});

/** Signs in as Ana, and finishes the deletion if it is offered. Where her account is gone, she makes a new one. */
async function expectAtHerReturn(status, left) {
  if (left) await openSession('login', ANA);
  else {
    await expect(openSession('login', ANA)).rejects.toThrow('Wrong e-mail or password');
    await openSession('signup', ANA);
  }
  const offered = left && status === 'refused';
  expect(await isOffered(ANA)).toBe(offered);
  if (offered) await closeAccount(ANA.email, false);
  await finishDeletionsExcept(null);
  expect(await isLeft()).toBe(!offered);
  expect(JSON.stringify(await readDeletions())).not.toContain(ANA.email);
}

describe.each(ORDERS)('after %j it is %s', (events, status, left) => {
  beforeEach(async () => {
    for (const event of events) await EVENTS[event]();
  });

  test('when it is sent while the next user is signed in', async () => {
    await openSession('signup', BEN);
    await finishDeletionsExcept(BEN.email);
    expect(await readDeletions()).toMatchObject([{ status, signedInSince: true }]);
    expect([await isLeft(), await isOffered(BEN)]).toEqual([left, false]);
    await closeSession(BEN.email);
    await expectAtHerReturn(status, left);
  });

  test("when its owner's next sign-in sends it", () => expectAtHerReturn(status, left));
});
