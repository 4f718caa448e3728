import { createClient } from '@libsql/client';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { copyFileSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import released from '../../mobile/test/version1/session.json';
import { ANA, mockServer, scratchFolder, testApp } from '../test/backend';
import { paint } from '../test/tiles';
import { databaseFile, openDatabase } from './database';
import { Accounts, openAccounts } from './store';

const BEN = { email: 'ben@farm.test', password: 'another secret' };
const WRONG = { ...ANA, password: 'not her password' };

const post = (app, url, payload, { token, ...rest } = {}) =>
  app.inject({ method: 'POST', url, payload, headers: token ? { authorization: `Bearer ${token}` } : {}, ...rest });
const statusOf = async (...call) => (await post(...call)).statusCode;
const signUp = async (app, who = ANA) => (await post(app, '/auth/signup', who)).json().token;
const everythingIn = (folder) =>
  readdirSync(folder)
    .map((name) => readFileSync(join(folder, name), 'latin1'))
    .join();

test('signs up, refuses the same e-mail again, and logs in with the right password only', async (t) => {
  const app = await testApp(t);
  assert.equal(await statusOf(app, '/auth/login', ANA), 401);
  assert.equal(await statusOf(app, '/auth/signup', ANA), 201);
  assert.equal(await statusOf(app, '/auth/signup', WRONG), 409);
  assert.equal(await statusOf(app, '/auth/login', WRONG), 401);
  assert.match((await post(app, '/auth/login', ANA)).json().token, /^[\w-]{43}$/);
});

test('an e-mail and a password are the same however a keyboard spells them', async (t) => {
  const app = await testApp(t);
  await signUp(app, { email: ' João@Farm.com ', password: 'maçã verde' });
  for (const email of [
    'joão@farm.com',
    'JOÃO@FARM.COM\n',
    'joão@farm.com'.normalize('NFD'),
    '\u202ajoão@farm.com\u202c',
  ]) {
    assert.equal(await statusOf(app, '/auth/login', { email, password: 'maçã verde'.normalize('NFD') }), 200);
  }
});

test('two sign-ups at once make one account', async (t) => {
  const app = await testApp(t);
  const statuses = await Promise.all([ANA, WRONG].map((who) => statusOf(app, '/auth/signup', who)));
  assert.deepEqual(statuses.toSorted(), [201, 409]);
});

test('a bad body is refused in plain words', async (t) => {
  const app = await testApp(t);
  for (const email of ['ana', 'ana@farm', 'ana@farm,com', 'a na@farm.com', 'a@b@farm.com', 'ana@farm..com', 7]) {
    const reply = await post(app, '/auth/signup', { ...ANA, email });
    assert.deepEqual([reply.statusCode, reply.json().message.slice(0, 23)], [400, 'Enter an e-mail address']);
  }
  assert.match((await post(app, '/auth/signup', { ...ANA, password: '1234567' })).json().message, /at least 8/);
  assert.equal(await statusOf(app, '/auth/login', undefined), 400);
  assert.equal(await statusOf(app, '/auth/login', '{', { headers: { 'content-type': 'application/json' } }), 400);
  assert.equal(await statusOf(app, '/auth/login', { ...ANA, password: 'x'.repeat(5000) }), 413);
});

test('keeps neither password nor token, in a file that only its owner reads', async (t) => {
  const DATA_DIR = scratchFolder(t);
  const token = await signUp(await testApp(t, { DATA_DIR }));
  const stored = everythingIn(DATA_DIR);
  assert.ok(stored.includes('$argon2id$') && !stored.includes(ANA.password) && !stored.includes(token));
  for (const name of readdirSync(DATA_DIR)) assert.equal(statSync(join(DATA_DIR, name)).mode & 0o077, 0);
});

test('logging out ends that session and no other', async (t) => {
  const app = await testApp(t);
  const first = await signUp(app);
  const second = (await post(app, '/auth/login', ANA)).json().token;
  assert.equal(await statusOf(app, '/auth/logout', {}, { token: first }), 204);
  assert.equal(await statusOf(app, '/account/deletion', {}, { token: first }), 401);
  assert.equal(await statusOf(app, '/account/deletion', undefined, { token: second }), 200);
});

test('conditions and frames need a token that has not ended', async (t) => {
  const app = await testApp(t);
  const token = await signUp(app);
  const statuses = (given) =>
    Promise.all(
      ['/conditions', '/weather/frames'].map((path) =>
        statusOf(app, `${path}?lat=0&lon=0&hour=0`, undefined, { method: 'GET', token: given }),
      ),
    );
  assert.deepEqual([...(await statuses(token)), ...(await statuses(undefined))], [200, 200, 401, 401]);
  await post(app, '/auth/logout', {}, { token });
  assert.deepEqual(await statuses(token), [401, 401]);
});

test('ten wrong passwords stop that address, but not a colleague or the owner elsewhere', async (t) => {
  const app = await testApp(t);
  await Promise.all([signUp(app), signUp(app, BEN)]);
  for (let time = 0; time < 12; time++) assert.equal(await statusOf(app, '/auth/login', ANA), 200);
  const statuses = await Promise.all(Array.from({ length: 14 }, () => statusOf(app, '/auth/login', WRONG)));
  assert.equal(statuses.filter((status) => status === 401).length, 10);

  const refused = await post(app, '/auth/login', { ...ANA, email: ' ANA@farm.test' });
  assert.equal(refused.statusCode, 429);
  assert.ok(refused.headers['retry-after'] > 0);
  assert.equal(await statusOf(app, '/auth/login', BEN), 200);
  assert.equal(await statusOf(app, '/auth/login', ANA, { remoteAddress: '192.0.2.9' }), 200);
});

test('wrong passwords from many addresses are limited too', async (t) => {
  const app = await testApp(t);
  const from = (host) => statusOf(app, '/auth/login', WRONG, { remoteAddress: `192.0.2.${host}` });
  for (let host = 1; host <= 50; host++) assert.equal(await from(host), 401);
  assert.equal(await from(51), 429);
});

test('only a trusted proxy may name the client', async (t) => {
  const app = await testApp(t);
  const via = (remoteAddress, client) =>
    statusOf(app, '/auth/login', WRONG, { remoteAddress, headers: { 'x-forwarded-for': `192.0.2.${client}` } });
  for (let client = 1; client <= 11; client++) assert.equal(await via('127.0.0.1', client), 401);
  for (let client = 1; client <= 11; client++) assert.equal(await via('198.51.100.1', client), client > 10 ? 429 : 401);
});

test('one address gets 300 account calls a minute', async (t) => {
  const app = await testApp(t);
  for (let call = 0; call < 300; call++) assert.equal(await statusOf(app, '/auth/logout', {}), 204);
  assert.equal(await statusOf(app, '/auth/signup', ANA), 429);
  assert.equal((await app.inject('/health')).statusCode, 200);
});

test('deletion leaves only the id, the user id and the time, and spares other accounts', async (t) => {
  const DATA_DIR = scratchFolder(t);
  const app = await testApp(t, { DATA_DIR });
  const [token, id] = [await signUp(app), randomUUID()];
  await signUp(app, BEN);
  assert.deepEqual((await post(app, '/account/deletion', { id }, { token })).json(), { id, status: 'sent' });

  assert.equal(await statusOf(app, '/auth/login', ANA), 401);
  assert.ok(!everythingIn(DATA_DIR).includes(ANA.email));
  const db = createClient({ url: `file:${databaseFile(DATA_DIR)}` });
  const [requests, sessions] = await db.batch(['SELECT * FROM deletion_requests', 'SELECT * FROM sessions']);
  db.close();
  assert.deepEqual([requests.columns, requests.rows[0].id], [['id', 'user_id', 'requested_at'], id]);
  assert.equal(sessions.rows.length, 1);
  assert.equal(await statusOf(app, '/auth/login', BEN), 200);
});

test('a deletion sent again is acknowledged, and spares a newer account with that e-mail', async (t) => {
  const app = await testApp(t);
  const [token, id] = [await signUp(app), randomUUID()];
  await post(app, '/account/deletion', { id }, { token });
  await signUp(app);
  assert.equal(await statusOf(app, '/account/deletion', { id }, { token }), 200);
  assert.equal(await statusOf(app, '/account/deletion', { id: randomUUID() }, { token }), 401);
  assert.equal(await statusOf(app, '/auth/login', ANA), 200);
});

test('a token that a new password ended can only deliver a deletion, and only until its owner signs in', async (t) => {
  const DATA_DIR = scratchFolder(t);
  const app = await testApp(t, { DATA_DIR });
  const [ana, ben] = [await signUp(app), await signUp(app, BEN)];
  const operator = await openAccounts(DATA_DIR);
  for (const who of [ANA, BEN]) await operator.setPassword(who);
  operator.close();

  assert.equal(await statusOf(app, '/auth/session', undefined, { method: 'GET', token: ana }), 401);
  assert.equal(await statusOf(app, '/auth/login', BEN), 200);
  assert.equal(await statusOf(app, '/account/deletion', {}, { token: ben }), 401);
  assert.equal(await statusOf(app, '/account/deletion', {}, { token: ana }), 200);
  assert.equal(await statusOf(app, '/auth/login', ANA), 401);
});

test('a database from a newer version is left alone', async (t) => {
  const DATA_DIR = scratchFolder(t);
  const db = createClient({ url: `file:${databaseFile(DATA_DIR)}` });
  await db.execute('PRAGMA user_version = 99');
  db.close();
  await assert.rejects(testApp(t, { DATA_DIR }), { message: /^DATA_DIR: .*newer version/ });
});

test('a copy of the one file, made while the backend runs, holds every account', async (t) => {
  const [DATA_DIR, backup] = [scratchFolder(t), scratchFolder(t)];
  await signUp(await testApp(t, { DATA_DIR }));
  copyFileSync(databaseFile(DATA_DIR), databaseFile(backup));
  assert.equal(await statusOf(await testApp(t, { DATA_DIR: backup }), '/auth/login', ANA), 200);
});

test('accounts that an earlier release left in a write-ahead log are taken into the file', async (t) => {
  const [earlier, DATA_DIR] = [scratchFolder(t), scratchFolder(t)];
  const db = await openDatabase(earlier);
  await db.execute('PRAGMA journal_mode = WAL');
  const token = await new Accounts(db).signUp(ANA);
  for (const name of readdirSync(earlier)) copyFileSync(join(earlier, name), join(DATA_DIR, name));
  db.close();
  assert.ok(!readFileSync(databaseFile(DATA_DIR)).includes(ANA.email));

  const app = await testApp(t, { DATA_DIR });
  assert.equal(await statusOf(app, '/auth/login', ANA), 200);
  assert.deepEqual(readdirSync(DATA_DIR), ['accounts.db']);
  assert.equal(await statusOf(app, '/account/deletion', {}, { token }), 200);
});

test('the accounts and sessions that version 0.1.1 stored still work', async (t) => {
  const DATA_DIR = scratchFolder(t);
  copyFileSync(new URL('../test/version1/accounts.db', import.meta.url), databaseFile(DATA_DIR));
  const app = await testApp(t, { DATA_DIR });
  const { account, token } = released.token;
  const checkSession = () => statusOf(app, '/auth/session', undefined, { method: 'GET', token });
  assert.equal(await statusOf(app, '/auth/login', { email: account, password: 'correct horse battery' }), 200);
  assert.equal(await checkSession(), 204);
  await post(app, '/auth/logout', {}, { token });
  assert.equal(await checkSession(), 401);
});

test('a tile does not wait behind a crowd of sign-ups', async (t) => {
  const bytes = await paint(() => [200, 0, 0])
    .png()
    .toBuffer();
  const app = await testApp(t, { BASEMAP: `${await mockServer(t, (_, response) => response.end(bytes))}/{z}/{x}/{y}` });
  await app.inject('/tiles/base/3/2/3');
  let signedUp = 0;
  const crowd = Array.from({ length: 40 }, (_, index) =>
    post(app, '/auth/signup', { ...ANA, email: `user${index}@farm.test` }).then(() => signedUp++),
  );
  await Promise.race(crowd);
  const tile = await app.inject('/tiles/base/3/2/4');
  const servedFirst = signedUp;
  await Promise.all(crowd);
  assert.equal(tile.statusCode, 200);
  assert.ok(servedFirst < 20, `${servedFirst} sign-ups went first`);
});

test('simultaneous right passwords are all let in, even one guess short of the limit', async (t) => {
  const app = await testApp(t);
  await post(app, '/auth/signup', ANA);
  for (let guess = 0; guess < 9; guess++) await post(app, '/auth/login', WRONG);
  const replies = await Promise.all(Array.from({ length: 15 }, () => post(app, '/auth/login', ANA)));
  assert.deepEqual(
    replies.map(({ statusCode }) => statusCode),
    Array(15).fill(200),
  );
});
