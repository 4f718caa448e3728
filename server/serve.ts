import type { FastifyInstance } from 'fastify';
import { isIPv6, type AddressInfo } from 'node:net';
import { buildApp } from './app';
import { wrongSetting, type Config } from './config';

const GRACE_MS = 3000;
const NO_IMAGERY = 'The map has no imagery. Import a GeoPDF in the app, or set BASEMAP.';

function blameAddress({ code }: NodeJS.ErrnoException, { host, port }: Config): Error {
  if (code === 'EADDRINUSE') return wrongSetting('PORT', `${port} is in use; choose another`);
  if (code === 'EACCES') return wrongSetting('PORT', `this user may not listen on ${port}`);
  return wrongSetting('HOST', `cannot listen on ${host} (${code})`);
}

/** Lets the requests under way finish, for a while. */
async function shutDown(app: FastifyInstance): Promise<void> {
  setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
  await app.close();
  process.exit(0);
}

export async function serve(config: Config, webDir: string): Promise<void> {
  const app = await buildApp(config, webDir);
  await app.ready();
  await app.listen({ host: config.host, port: config.port }).catch((error: NodeJS.ErrnoException) => {
    throw blameAddress(error, config);
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void shutDown(app));

  const { port } = app.server.address() as AddressInfo;
  const host = ['0.0.0.0', '::'].includes(config.host) ? '127.0.0.1' : config.host;
  const address = `${isIPv6(host) ? `[${host}]` : host}:${port}`;
  console.log(`Field Mapping is running at http://${address}`);
  if (!config.basemap) console.log(NO_IMAGERY);
}
