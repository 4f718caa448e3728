import assert from 'node:assert/strict';
import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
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
