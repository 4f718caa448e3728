import assert from 'node:assert/strict';
import { once } from 'node:events';
import { existsSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { test } from 'node:test';
import { brotliCompressSync } from 'node:zlib';
import { OperatorError, readConfig } from './config';
import { scratchFolder, testApp } from './test/backend';
import { writeMbtiles } from './test/tiles';

test('with no settings, or empty ones, it listens on loopback and names no tile host', () => {
  for (const env of [{}, { PORT: '', HOST: ' ', BASEMAP: '', STAND_INS: '' }]) {
    const { host, port, basemap, terrain, standIns } = readConfig(env);
    assert.deepEqual([host, port, basemap, terrain, standIns], ['127.0.0.1', 8080, undefined, undefined, false]);
  }
});

test('a wrong setting is named, and a secret in it is not repeated', async (t) => {
  const folder = scratchFolder(t);
  const [text, missing] = [join(folder, 'notes.txt'), join(folder, 'missing.mbtiles')];
  writeFileSync(text, 'This is no database.'.repeat(20));
  const vector = await writeMbtiles(join(folder, 'vector.mbtiles'), [[{ z: 0, x: 0, y: 0 }, Buffer.from('pbf')]]);
  const wrong = {
    PORT: ['http', '-1', '65536', '80.5'],
    DATA_DIR: [text, join(text, 'below')],
    TRUST_PROXY: ['yes', '10.0.0.0/33'],
    KEEP_XYZ: ['1', 'BASEMAP,weather'],
    BASEMAP: [
      missing,
      folder,
      text,
      vector,
      await writeMbtiles(join(folder, 'empty.mbtiles'), []),
      'http://127.0.0.1/{z}/{x}?key=SECRET',
      'http://127.0.0.1/{z}/{x}/{y}?key=SECRET&style={style}',
      'http://me:SECRET@127.0.0.1/{z}/{x}/{y}',
      '127.0.0.1/{z}/{x}/{y}?key=SECRET',
    ],
    BASEMAP_MAX_ZOOM: ['deep', '25'],
    TERRAIN: [missing],
    SWPC_URL: ['noaa', 'ftp://127.0.0.1/SECRET'],
    NOMADS_URL: ['127.0.0.1:80'],
    ISMR_DIR: [missing, text, join(text, 'below')],
    STAND_INS: ['maybe'],
  };
  for (const [name, values] of Object.entries(wrong)) {
    for (const value of values) {
      await assert.rejects(testApp(t, { [name]: value }), (error) => {
        assert.ok(error instanceof OperatorError && error.message.startsWith(`${name}: `), `${value}: ${error}`);
        return !error.message.includes('SECRET');
      });
    }
  }
  assert.ok(!existsSync(missing));
});

test('files named by their content are kept for good, and the page never', async (t) => {
  const web = scratchFolder(t);
  const script = `index-${'0a'.repeat(16)}.js`;
  for (const name of ['index.html', script]) {
    writeFileSync(join(web, name), name);
    writeFileSync(join(web, `${name}.br`), brotliCompressSync(name));
  }
  const app = await testApp(t, {}, web);
  const load = async (url) => {
    const { headers } = await app.inject({ url, headers: { 'accept-encoding': 'gzip, br' } });
    return [headers['content-type'].split(';')[0].split('/')[1], headers['content-encoding'], headers['cache-control']];
  };
  assert.deepEqual(await load('/'), ['html', 'br', 'no-cache']);
  assert.deepEqual(await load(`/${script}`), ['javascript', 'br', 'public, max-age=31536000, immutable']);
  assert.equal((await app.inject('/')).body, 'index.html');
  assert.equal((await app.inject('/missing.js')).statusCode, 404);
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
