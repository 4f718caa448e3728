import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';

/** A failure whose status and words are meant for the caller. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
  ) {
    super(message);
  }
}

type Limiter = ReturnType<FastifyRequest['server']['createRateLimit']>;

/** Counts this request, and refuses it once the limit is spent. */
export async function spend(limiter: Limiter, request: FastifyRequest, reply: FastifyReply): Promise<void> {
  const limit = await limiter(request);
  if (limit.isAllowed || !limit.isExceeded) return;
  reply.header('retry-after', limit.ttlInSeconds);
  throw new HttpError(429, 'Too many requests');
}

/** Answers every failure as `{message}`. The log names the route's pattern, since its address can be a location. */
export function answerFailure(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  reply.header('cache-control', 'no-store');
  if (error instanceof ZodError) return reply.code(400).send({ message: error.issues[0]?.message });
  const status = error.statusCode ?? 500;
  if (status >= 500) request.log.error({ route: request.routeOptions.url }, error.message);
  return reply.code(status).send({ message: status === 500 ? 'The server failed' : error.message });
}
