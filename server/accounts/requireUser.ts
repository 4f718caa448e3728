import type { FastifyRequest } from 'fastify';
import { HttpError } from '../http';
import type { Accounts } from './store';

export const tokenOf = (request: FastifyRequest): string =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

export const notSignedIn = () => new HttpError(401, 'Sign in again');

/** An `onRequest` hook that lets only signed-in users through. */
export const requireUser = (accounts: Accounts) => async (request: FastifyRequest) => {
  if (!(await accounts.userIdOf(tokenOf(request)))) throw notSignedIn();
};
