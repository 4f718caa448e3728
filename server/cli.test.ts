import { build } from 'esbuild';
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { describe, test } from 'node:test';
import manifest from '../package.json';
import { ANA, mockServer, scratchFolder } from './test/backend';
import { paint } from './test/tiles';

// Bundled as in a release, which also starts far quicker than through tsx. It lies where it finds the dependencies.
const CLI = 'node_modules/.cache/field-mapping-test/cli.mjs';
await build({
  entryPoints: ['server/cli.ts'],
  outfile: CLI,
  bundle: true,
  platform: 'node',
  format: 'esm',
  external: Object.keys(manifest.dependencies),
});

function launch(t, env, args = []) {
  const child = spawn(process.execPath, [CLI, ...args], {
    env: { PORT: '0', STAND_INS: '1', DATA_DIR: scratchFolder(t), ...env },
  });
  t.after(() => child.kill('SIGKILL'));
  const ended = Promise.all([once(child, 'exit'), text(child.stderr)]).then(([[code], errors]) => ({ code, errors }));
  return { child, ended };
}

/** With a tile server, the backend does not spend its first second on reading the atlas. */
const silentImagery = async (t) => ({ BASEMAP: `${await mockServer(t, () => undefined)}/{z}/{x}/{y}` });

async function start(t, env) {
  const { child, ended } = launch(t, { ...(await silentImagery(t)), ...env });
  const [url] = /http:\S+/.exec(await once(child.stdout, 'data'));
  const post = (path, body, headers = {}) =>
    fetch(url + path, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...headers },
      body: JSON.stringify(body),
    });
  return { child, ended, url, post };
}

describe('the command', { concurrency: true }, () => {
  test('answers on its health route, and shuts down cleanly even with a silent connection open', async (t) => {
    const { child, ended, url } = await start(t, {});
    assert.deepEqual(await (await fetch(`${url}/health`)).json(), { status: 'ok' });
    const silent = connect(new URL(url).port, '127.0.0.1').on('error', () => undefined);
    await once(silent, 'connect');
    child.kill('SIGTERM');
    assert.equal((await ended).code, 0);
  });

  test('says how to get imagery only when there is none', async (t) => {
    async function greeting(env) {
      const { child } = launch(t, env);
      let said = '';
      for await (const chunk of child.stdout) {
        said += chunk;
        child.kill('SIGTERM');
      }
      return said;
    }
    assert.match(await greeting({}), /no imagery\. Import a GeoPDF.*set BASEMAP/);
    assert.doesNotMatch(await greeting(await silentImagery(t)), /imagery/);
  });

  test('a request under way at shutdown is answered', async (t) => {
    const tile = await paint(() => [200, 0, 0])
      .png()
      .toBuffer();
    const source = await mockServer(t, (_, response) => {
      child.kill('SIGTERM');
      setTimeout(() => response.end(tile), 200);
    });
    const { child, ended, url } = await start(t, { BASEMAP: `${source}/{z}/{x}/{y}` });
    assert.deepEqual(Buffer.from(await (await fetch(`${url}/tiles/base/3/1/1`)).arrayBuffer()), tile);
    assert.equal((await ended).code, 0);
  });

  test('every account that was confirmed survives kill -9', async (t) => {
    const env = { DATA_DIR: scratchFolder(t) };
    const first = await start(t, env);
    const confirmed = [];
    await Promise.allSettled(
      Array.from({ length: 30 }, async (_, index) => {
        const who = { ...ANA, email: `user${index}@farm.test` };
        if ((await first.post('/auth/signup', who)).ok && confirmed.push(who) === 8) first.child.kill('SIGKILL');
      }),
    );
    await first.ended;
    const { post } = await start(t, env);
    assert.ok(confirmed.length >= 8);
    for (const who of confirmed) assert.equal((await post('/auth/login', who)).status, 200);
  });

  test('a wrong setting stops it with that name and no stack trace', async (t) => {
    const taken = new URL(await mockServer(t, () => undefined)).port;
    for (const [name, value] of [
      ['PORT', taken],
      ['HOST', '192.0.2.1'],
      ['BASEMAP', 'missing.mbtiles'],
    ]) {
      const { code, errors } = await launch(t, { [name]: value }).ended;
      assert.equal(code, 1);
      assert.match(errors, new RegExp(`^${name}: `, 'm'));
      assert.doesNotMatch(errors, /\n\s+at /);
    }
  });

  test('set-password replaces the password and ends the sessions while the backend runs', async (t) => {
    const env = { DATA_DIR: scratchFolder(t) };
    const setPassword = (email, input) => {
      const { child, ended } = launch(t, env, ['set-password', email]);
      child.stdin.end(input);
      return ended;
    };
    assert.match((await setPassword(ANA.email, '')).errors, /^DATA_DIR: /);

    const { post } = await start(t, env);
    const { token } = await (await post('/auth/signup', ANA)).json();
    assert.match((await setPassword(ANA.email, 'short\n')).errors, /at least 8/);
    assert.match((await setPassword('ben@farm.test', 'a new password\n')).errors, /no account with that e-mail/);
    assert.equal((await setPassword('Ana@Farm.test', 'a new password\r\n')).code, 0);

    assert.equal((await post('/auth/login', ANA)).status, 401);
    assert.equal((await post('/auth/login', { ...ANA, password: 'a new password' })).status, 200);
    assert.equal((await post('/account/deletion', {}, { authorization: `Bearer ${token}` })).status, 401);
  });
});
