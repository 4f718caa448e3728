import type { Credentials } from '@field-mapping/contract/auth';
import { fetchToken, isBackendReachable, isTokenValid, isUnanswered, type Entry } from '@/api/auth';
import { setTokenHolder, statusOf } from '@/api/client';
import { Refusal } from '@/utils/refusal';
import { createSignal } from '@/utils/signal';
import { finishDeletionsOf, forgetRefusal, hideDeletions, isBeingDeleted, queueDeletion } from './deletion';
import { queueRevocation } from './revocations';
import { runSignOutTasks } from './signOutTasks';
import {
  forgetSession,
  markTokenRejected,
  readOwnedToken,
  readSignedInAccount,
  readToken,
  storeSession,
} from './storedSession';

export { isBackendReachable, type Entry };

export const tokenRejections = createSignal();

const REFUSALS: Record<number, string> = {
  401: 'Wrong e-mail or password',
  409: 'Account already exists',
  429: 'Too many attempts. Wait a few minutes and try again.',
};

function refuse(error: unknown): never {
  if (isUnanswered(error)) throw new Refusal('No connection – try again');
  const status = statusOf(error);
  if (status === undefined) throw error;
  throw new Refusal(REFUSALS[status] ?? 'The server has a problem. Try again later.');
}

function noteRejection(account: string): void {
  tokenRejections.emit();
  // A failed write is ignored, since the backend will reject the token again.
  markTokenRejected(account).catch(() => undefined);
}

function callAs(account: string | null): void {
  setTokenHolder(account ? { read: () => readToken(account), onRejected: () => noteRejection(account) } : null);
}

async function endSession(): Promise<void> {
  await forgetSession();
  callAs(null);
}

/** The account that was signed in when the app last ran. Needs no connection. */
export async function restoreSession(): Promise<string | null> {
  const account = await readSignedInAccount();
  if (account && (await isBeingDeleted(account))) {
    // The app was stopped between storing the request and signing out.
    await endSession();
    return null;
  }
  callAs(account);
  return account;
}

export async function openSession(entry: Entry, credentials: Credentials): Promise<void> {
  await finishDeletionsOf(credentials.email).catch(refuse);
  const token = await fetchToken(entry, credentials).catch(refuse);
  // The e-mail was free, so the account that a refused request was about is gone.
  if (entry === 'signup') await forgetRefusal(credentials.email);
  await hideDeletions();
  await storeSession(credentials.email, token);
  callAs(credentials.email);
}

/** Never waits for the backend: `finishDepartures` ends the token there. */
export async function closeSession(account: string): Promise<void> {
  await runSignOutTasks(account);
  const token = await readToken(account);
  if (token) await queueRevocation(token);
  await endSession();
}

/**
 * Signs out as soon as the request is stored. `finishDepartures` carries it out.
 * Refuses if the sign-in is known to have ended, since the records would go and the account would stay.
 */
export async function closeAccount(account: string, eraseRecords: boolean): Promise<void> {
  const stored = await readOwnedToken(account);
  if (!stored || !((await isTokenValid(stored.token)) ?? !stored.rejected)) {
    noteRejection(account);
    throw new Refusal('Nothing has been deleted yet, since your sign-in had ended.');
  }
  await runSignOutTasks(account);
  await queueDeletion(account, stored.token, eraseRecords);
  // The stored request keeps the account signed out, even if this write fails.
  await endSession().catch(() => callAs(null));
}
