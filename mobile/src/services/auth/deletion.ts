// A request carries the token of the session that made it, and is sent with no other.
// So it can only ever delete that user: never whoever signs in next, nor a newer account with the same e-mail.
// If the backend no longer knows that token, the request is kept until its owner has signed in and answered it.
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { postDeletion } from '@/api/auth';
import { statusOf } from '@/api/client';
import { emptyOutbox } from '@/services/share/shareFile';
import { eraseAccountValues } from '@/services/storage/accountValues';
import { eraseAccountRecords } from '@/services/storage/library/accountRecords';
import { eraseTerrainTiles } from '@/services/terrain/tiles';
import { eraseBaseTiles } from '@/services/tiles/baseTileCache';
import { eraseKeptAreas } from '@/services/tiles/keeping';
import { createSerial } from '@/utils/serial';
import { editDeletions, isRefusalOf, isUnfinished, readDeletions, type DeletionRequest } from './deletionRequests';
import { readSecret, writeSecret } from './vault';

const tokenKey = (id: string): string => `deletion.${id}`;

export async function queueDeletion(account: string, token: string, erasing: boolean): Promise<void> {
  const id = randomUUID();
  await writeSecret(tokenKey(id), token);
  const requestedAt = new Date().toISOString();
  await editDeletions((requests) => [
    ...requests.filter((request) => !isRefusalOf(account)(request)),
    { id, account, requestedAt, status: 'pending_offline', erasing },
  ]);
}

function record(id: string, change: Partial<DeletionRequest>): Promise<void> {
  const changed = (request: DeletionRequest): DeletionRequest => {
    const next = { ...request, ...change };
    return next.status === 'sent' && !next.erasing ? { ...next, account: '' } : next;
  };
  return editDeletions((requests) => requests.map((request) => (request.id === id ? changed(request) : request)));
}

async function erase({ id, account }: DeletionRequest): Promise<void> {
  // First, since erasing the records also empties the database's log, which holds the areas' names.
  await eraseKeptAreas(account);
  await eraseAccountRecords(account);
  await eraseAccountValues(account);
  emptyOutbox();
  await Promise.all([eraseBaseTiles(), eraseTerrainTiles()]);
  await record(id, { erasing: false });
}

async function send({ id }: DeletionRequest): Promise<void> {
  const status = await postDeletion(id, await readSecret(tokenKey(id), z.string())).then(
    () => 'sent' as const,
    (error: unknown) => (statusOf(error) === 401 ? ('refused' as const) : Promise.reject(error)),
  );
  await record(id, { status, answeredAt: new Date().toISOString() });
  await writeSecret(tokenKey(id), null);
}

// Each kind of work has its own queue, so that erasing never waits for a connection.
const erasures = createSerial();
const sendings = createSerial();

async function finish(concerns: (request: DeletionRequest) => boolean): Promise<void> {
  const each = (isDue: (request: DeletionRequest) => boolean, work: typeof send) => async () =>
    Promise.allSettled((await readDeletions()).filter(concerns).filter(isDue).map(work));
  const outcomes = await Promise.all([
    erasures(each(({ erasing }) => erasing, erase)),
    sendings(each(({ status }) => status === 'pending_offline', send)),
  ]);
  const failure = outcomes.flat().find((outcome) => outcome.status === 'rejected');
  if (failure) throw failure.reason;
}

/**
 * Tries the unfinished requests once, and rejects if one is left. That of the signed-in account waits until its
 * screens are gone, so that none of them writes after the erasure.
 */
export const finishDeletionsExcept = (signedIn: string | null): Promise<void> =>
  finish(({ account }) => account !== signedIn);

export async function isBeingDeleted(account: string): Promise<boolean> {
  return (await readDeletions()).some((request) => request.account === account && isUnfinished(request));
}

/** Rejects unless the account's requests are all finished, so that none can delete data from its next session. */
export async function finishDeletionsOf(account: string): Promise<void> {
  if (await isBeingDeleted(account)) await finish((request) => request.account === account);
}

/** Takes the requests so far off the sign-in screen, and drops those that need nothing more. */
export function hideDeletions(): Promise<void> {
  return editDeletions((requests) =>
    requests.filter(({ account }) => account !== '').map((request) => ({ ...request, signedInSince: true })),
  );
}

export function forgetRefusal(account: string): Promise<void> {
  return editDeletions((requests) => requests.filter((request) => !isRefusalOf(account)(request)));
}
