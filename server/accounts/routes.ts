import { normalizeIP } from '@fastify/rate-limit';
import {
  credentialsSchema,
  deletionBodySchema,
  type Credentials,
  type DeletionReply,
  type SessionReply,
} from '@field-mapping/contract/auth';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import fastq from 'fastq';
import { randomUUID } from 'node:crypto';
import { HttpError, spend } from '../http';
import type { Accounts } from './store';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set by `requireUser`. */
    userId: string;
  }
}

const tokenOf = (request: FastifyRequest): string =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

const notSignedIn = () => new HttpError(401, 'Sign in again');

/** An `onRequest` hook that lets only signed-in users through. */
export const requireUser = (accounts: Accounts) => async (request: FastifyRequest) => {
  const userId = await accounts.userIdOf(tokenOf(request));
  if (!userId) throw notSignedIn();
  request.userId = userId;
};

const emailOf = (request: FastifyRequest): string => credentialsSchema.parse(request.body).email;

export async function accountRoutes(app: FastifyInstance, { accounts }: { accounts: Accounts }): Promise<void> {
  // A whole team can sit behind one address, so that limit is wide, and the narrow ones count only wrong passwords.
  app.addHook('onRequest', app.rateLimit({ max: 300, timeWindow: '1 minute' }));
  const guessLimits = [
    app.createRateLimit({
      max: 10,
      timeWindow: '5 minutes',
      keyGenerator: (request) => `${normalizeIP(request.ip)} ${emailOf(request)}`,
    }),
    app.createRateLimit({ max: 50, timeWindow: '5 minutes', keyGenerator: emailOf }),
  ];

  async function logIn({ request, reply }: { request: FastifyRequest; reply: FastifyReply }): Promise<SessionReply> {
    const credentials = credentialsSchema.parse(request.body);
    for (const limit of guessLimits) await spend(limit, request, reply);
    const token = await accounts.logIn(credentials);
    if (!token) throw new HttpError(401, 'Wrong e-mail or password');
    for (const limit of guessLimits) await limit(request, { refund: true });
    return { token };
  }

  // Password hashing shares Node's four worker threads with tiles and files, so each queue takes only one.
  // Every sign-in counts as a guess until it succeeds, so taking them in turn also keeps a crowd of right ones under the limit.
  const signUps = fastq.promise((credentials: Credentials) => accounts.signUp(credentials), 1);
  const logIns = fastq.promise(logIn, 1);

  app.post('/auth/signup', async (request, reply): Promise<SessionReply> => {
    const token = await signUps.push(credentialsSchema.parse(request.body));
    if (!token) throw new HttpError(409, 'Account already exists');
    reply.code(201);
    return { token };
  });

  app.post('/auth/login', (request, reply) => logIns.push({ request, reply }));

  app.get('/auth/session', { onRequest: requireUser(accounts) }, (_, reply) =>
    reply.header('cache-control', 'no-store').code(204).send(),
  );

  app.post('/auth/logout', async (request, reply) => {
    await accounts.logOut(tokenOf(request));
    return reply.code(204).send();
  });

  app.post('/account/deletion', async (request, reply): Promise<DeletionReply> => {
    // Cached imagery tells where the user has worked, and a page has no other way to empty the browser's cache.
    reply.header('clear-site-data', '"cache"');
    const { id = randomUUID() } = deletionBodySchema.parse(request.body ?? {});
    if (!(await accounts.erase(tokenOf(request), id))) throw notSignedIn();
    return { id, status: 'sent' };
  });
}
