import rateLimit from '@fastify/rate-limit';
import { fastify, type FastifyInstance } from 'fastify';
import { accountRoutes, requireUser } from './accounts/routes';
import { openAccounts } from './accounts/store';
import { conditionsPlugin } from './conditions/plugin';
import { usingSetting, type Config } from './config';
import { answerFailure } from './http';
import { tileRoutes } from './tiles/routes';
import { serveWebApp } from './webApp';

/** For a request's headers and body to arrive. */
const REQUEST_TIMEOUT_MS = 30_000;

/** The whole backend, ready to listen. Without `webDir` it serves the API alone. */
export async function buildApp(config: Config, webDir?: string): Promise<FastifyInstance> {
  const app = fastify({
    // Tile paths and queries are locations, so no address reaches the log.
    logger: { level: 'warn', stream: process.stderr, base: null, serializers: { req: ({ method }) => ({ method }) } },
    bodyLimit: 4096,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // Node waits for the longer of its two timeouts, and by default looks for overdue requests only every 30 s.
    http: { headersTimeout: REQUEST_TIMEOUT_MS, connectionsCheckingInterval: 1000 },
    trustProxy: config.trustedProxies,
  });
  app.decorateRequest('userId', '');
  app.setErrorHandler(answerFailure);
  app.setNotFoundHandler((_, reply) => reply.code(404).send({ message: 'Not found' }));
  await app.register(rateLimit, { global: false });

  const accounts = await usingSetting('DATA_DIR', () => openAccounts(config.dataDir));
  app.addHook('onClose', async () => accounts.close());
  app.get('/health', async () => {
    await accounts.check();
    return { status: 'ok' };
  });

  await app.register(accountRoutes, { accounts });
  await app.register(tileRoutes, config);
  await app.register(conditionsPlugin, { ...config, requireUser: requireUser(accounts) });
  if (webDir) await serveWebApp(app, webDir);
  return app;
}
