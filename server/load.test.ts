import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect } from 'node:net';
import { test } from 'node:test';
import { ANA, testApp } from './test/backend';

const post = (app, url, payload) => app.inject({ method: 'POST', url, payload });

test('a tile does not wait behind a crowd of sign-ups', async (t) => {
  const app = await testApp(t);
  await app.inject('/tiles/base/3/2/3');
  let signedUp = 0;
  const crowd = Array.from({ length: 100 }, (_, index) =>
    post(app, '/auth/signup', { ...ANA, email: `user${index}@farm.test` }).then(() => signedUp++),
  );
  await Promise.race(crowd);
  const tile = await app.inject('/tiles/base/3/2/4');
  const servedFirst = signedUp;
  await Promise.all(crowd);
  assert.equal(tile.statusCode, 200);
  assert.ok(servedFirst < 50, `${servedFirst} sign-ups went first`);
});

test('simultaneous right passwords are all let in, even one guess short of the limit', async (t) => {
  const app = await testApp(t);
  await post(app, '/auth/signup', ANA);
  for (let guess = 0; guess < 9; guess++) await post(app, '/auth/login', { ...ANA, password: 'not her password' });
  const replies = await Promise.all(Array.from({ length: 15 }, () => post(app, '/auth/login', ANA)));
  assert.deepEqual(
    replies.map(({ statusCode }) => statusCode),
    Array(15).fill(200),
  );
});

// By default, Node would not notice the overdue request within this test's time.
test('a half-sent body is dropped as soon as its 30 s are over', { timeout: 20_000 }, async (t) => {
  t.after(() => socket.destroy());
  const app = await testApp(t);
  assert.equal(Math.max(app.server.requestTimeout, app.server.headersTimeout), 30_000);
  Object.assign(app.server, { requestTimeout: 300, headersTimeout: 300 });
  const socket = connect(new URL(await app.listen({ host: '127.0.0.1', port: 0 })).port, '127.0.0.1');
  socket.write('POST /auth/login HTTP/1.1\r\nHost: a\r\nContent-Type: application/json\r\nContent-Length: 99\r\n\r\n{');
  assert.match(String(await once(socket, 'data')), /^HTTP\/1.1 408/);
});
