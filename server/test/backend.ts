import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildApp } from '../app';
import { readConfig } from '../config';

export const ANA = { email: 'ana@farm.test', password: 'correct horse' };

/** A folder that is removed after the test. */
export function scratchFolder(t) {
  const folder = mkdtempSync(join(tmpdir(), 'field-mapping-'));
  t.after(() => rmSync(folder, { recursive: true, force: true, maxRetries: 3 }));
  return folder;
}

/** The whole backend, in this process, with the stand-ins and a database of its own. */
export async function testApp(t, env = {}, webDir?: string) {
  const app = await buildApp(readConfig({ DATA_DIR: scratchFolder(t), STAND_INS: '1', ...env }), webDir);
  t.after(() => app.close());
  return app;
}

/** A loopback server that stands in for someone else's. Resolves to its address. */
export async function mockServer(t, handler) {
  const server = createServer(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}
