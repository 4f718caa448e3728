// Who is signed in is kept beside the records, and only the token in the secure store. So a secure store that cannot
// be read signs nobody out, and a token that outlives an iOS reinstall signs nobody in.
import { z } from 'zod';
import { readDeviceValue, writeDeviceValue } from '@/services/storage/preferences';
import { readSecret, writeSecret } from './vault';

const ACCOUNT = 'account';
const TOKEN = 'token';

/** `rejected`: the backend has turned this token down. */
const ownedTokenSchema = z.object({ account: z.string(), token: z.string(), rejected: z.boolean().optional() });
type OwnedToken = z.infer<typeof ownedTokenSchema>;

export const readSignedInAccount = (): Promise<string | null> => readDeviceValue(ACCOUNT, z.string());

/** Null also when the secure store cannot be read, which signing in again mends. */
export async function readOwnedToken(account: string): Promise<OwnedToken | null> {
  const stored = await readSecret(TOKEN, ownedTokenSchema).catch(() => null);
  return stored?.account === account ? stored : null;
}

export const readToken = async (account: string): Promise<string | null> =>
  (await readOwnedToken(account))?.token ?? null;

export async function markTokenRejected(account: string): Promise<void> {
  const stored = await readOwnedToken(account);
  if (stored && !stored.rejected) await writeSecret<OwnedToken>(TOKEN, { ...stored, rejected: true });
}

export async function storeSession(account: string, token: string): Promise<void> {
  await writeSecret(TOKEN, { account, token });
  await writeDeviceValue(ACCOUNT, account);
}

export async function forgetSession(): Promise<void> {
  await writeDeviceValue(ACCOUNT, null);
  // A token that stays behind opens nothing, and the next sign-in replaces it.
  await writeSecret(TOKEN, null).catch(() => undefined);
}
