import { normalizeIP } from '@fastify/rate-limit';
import {
  credentialsSchema,
  deletionBodySchema,
  type DeletionReply,
  type SessionReply,
} from '@field-mapping/contract/auth';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { randomUUID } from 'node:crypto';
import { HttpError, spend } from '../http';
import { notSignedIn, tokenOf } from './requireUser';
import type { Accounts } from './store';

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

  app.post('/auth/signup', async (request, reply): Promise<SessionReply> => {
    const token = await accounts.signUp(credentialsSchema.parse(request.body));
    if (!token) throw new HttpError(409, 'Account already exists');
    reply.code(201);
    return { token };
  });

  app.post('/auth/login', async (request, reply): Promise<SessionReply> => {
    const credentials = credentialsSchema.parse(request.body);
    // Counted first and given back on success, so that guesses sent all at once are counted too.
    for (const limit of guessLimits) await spend(limit, request, reply);
    const token = await accounts.logIn(credentials);
    if (!token) throw new HttpError(401, 'Wrong e-mail or password');
    for (const limit of guessLimits) await limit(request, { refund: true });
    return { token };
  });

  app.post('/auth/logout', async (request, reply) => {
    await accounts.logOut(tokenOf(request));
    return reply.code(204).send();
  });

  app.post('/account/deletion', async (request): Promise<DeletionReply> => {
    const { id = randomUUID() } = deletionBodySchema.parse(request.body ?? {});
    const userId = await accounts.userIdOf(tokenOf(request));
    if (userId) await accounts.erase(userId, id);
    else if (!(await accounts.wasErased(id))) throw notSignedIn();
    return { id, status: 'sent' };
  });
}
