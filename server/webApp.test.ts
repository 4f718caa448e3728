import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { brotliCompressSync } from 'node:zlib';
import { scratchFolder, testApp } from './test/backend';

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
