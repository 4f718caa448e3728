// Tokens do not expire, so one that was signed out offline is kept until the backend has ended it.
import { z } from 'zod';
import { revokeToken } from '@/api/auth';
import { createSerial } from '@/utils/serial';
import { readSecret, writeSecret } from './vault';

const KEY = 'signedOutTokens';

const readTokens = async (): Promise<string[]> => (await readSecret(KEY, z.array(z.string()))) ?? [];

const oneAtATime = createSerial();

function editTokens(edit: (tokens: string[]) => string[]): Promise<void> {
  return oneAtATime(async () => {
    const tokens = edit(await readTokens());
    await writeSecret(KEY, tokens.length > 0 ? tokens : null);
  });
}

export const queueRevocation = (token: string): Promise<void> => editTokens((tokens) => [...tokens, token]);

/** Rejects at the first failure, and keeps what is left for the next try. */
export async function sendRevocations(): Promise<void> {
  for (const token of await readTokens()) {
    await revokeToken(token);
    await editTokens((tokens) => tokens.filter((each) => each !== token));
  }
}
