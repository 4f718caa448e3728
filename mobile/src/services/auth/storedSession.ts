// Who is signed in is kept beside the records, and only the token in the secure store. So a secure store that cannot
// be read signs nobody out, and a token that outlives an iOS reinstall signs nobody in.
import { z } from 'zod';
import { readDeviceValue, writeDeviceValue } from '@/services/storage/deviceValues';
import { readSecret, writeSecret } from './vault';

const ACCOUNT = 'account';
const TOKEN = 'token';

const ownedTokenSchema = z.object({ account: z.string(), token: z.string() });

export const readSignedInAccount = (): Promise<string | null> => readDeviceValue(ACCOUNT, z.string());

/** Null also when the secure store cannot be read, which signing in again mends. */
export async function readToken(account: string): Promise<string | null> {
  const stored = await readSecret(TOKEN, ownedTokenSchema).catch(() => null);
  return stored?.account === account ? stored.token : null;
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
