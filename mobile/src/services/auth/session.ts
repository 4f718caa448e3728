import type { Credentials } from '@field-mapping/contract/auth';
import { fetchToken, revokeToken, type Entry } from '@/api/auth';
import { setTokenHolder, statusOf } from '@/api/client';
import { Refusal } from '@/utils/refusal';
import { createSignal } from '@/utils/signal';
import { runSignOutTasks } from './signOutTasks';
import { forgetSession, readSignedInAccount, readToken, storeSession } from './storedSession';

export type { Entry };

export const tokenRejections = createSignal();

const REFUSALS: Record<number, string> = {
  401: 'Wrong e-mail or password',
  409: 'Account already exists',
  429: 'Too many attempts – wait a few minutes and try again',
};

function refuse(error: unknown): never {
  const status = statusOf(error);
  if (status === undefined) throw new Refusal('No connection – try again');
  throw new Refusal(REFUSALS[status] ?? 'The server has a problem – try again later');
}

function callAs(account: string | null): void {
  setTokenHolder(account ? { read: () => readToken(account), onRejected: tokenRejections.emit } : null);
}

/** The account that was signed in when the app last ran. Needs no connection. */
export async function restoreSession(): Promise<string | null> {
  const account = await readSignedInAccount();
  callAs(account);
  return account;
}

export async function openSession(entry: Entry, credentials: Credentials): Promise<void> {
  const token = await fetchToken(entry, credentials).catch(refuse);
  await storeSession(credentials.email, token);
  callAs(credentials.email);
}

/** Never waits for the backend: offline, the token is only dropped. */
export async function closeSession(account: string): Promise<void> {
  await runSignOutTasks(account);
  const token = await readToken(account);
  await forgetSession();
  callAs(null);
  if (token) revokeToken(token).catch(() => undefined);
}
