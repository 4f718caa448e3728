import type { FastifyRequest } from 'fastify';
import { HttpError } from '../http';
import type { Accounts } from './store';

export const tokenOf = (request: FastifyRequest): string =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

export const notSignedIn = () => new HttpError(401, 'Sign in again');

declare module 'fastify' {
  interface FastifyRequest {
    /** Set by `requireUser`. */
    userId: string;
  }
}

/** An `onRequest` hook that lets only signed-in users through. */
export const requireUser = (accounts: Accounts) => async (request: FastifyRequest) => {
  const userId = await accounts.userIdOf(tokenOf(request));
  if (!userId) throw notSignedIn();
  request.userId = userId;
};
