import { deletionReplySchema, sessionReplySchema, type Credentials } from '@field-mapping/contract/auth';
import { isAxiosError } from 'axios';
import { ZodError } from 'zod';
import { bearer, publicApi, statusOf } from './client';

const PROBE_TIMEOUT_MS = 3000;

export type Entry = 'login' | 'signup';

/** No answer came, or one that is not the backend's, such as a Wi-Fi network's own sign-in page. */
export const isUnanswered = (error: unknown): boolean =>
  error instanceof ZodError || (isAxiosError(error) && !error.response);

export async function fetchToken(entry: Entry, credentials: Credentials): Promise<string> {
  const { data } = await publicApi.post(`/auth/${entry}`, credentials);
  return sessionReplySchema.parse(data).token;
}

/** Only the backend answers 204. A Wi-Fi network's own page comes with a 200. */
const validateStatus = (status: number) => status === 204;

export async function revokeToken(token: string): Promise<void> {
  await publicApi.post('/auth/logout', {}, { headers: bearer(token), validateStatus });
}

/** Whether the backend still takes the token. Null when it does not say. */
export function isTokenValid(token: string): Promise<boolean | null> {
  return publicApi.get('/auth/session', { headers: bearer(token), timeout: PROBE_TIMEOUT_MS, validateStatus }).then(
    () => true,
    (error: unknown) => (statusOf(error) === 401 ? false : null),
  );
}

/** Resolves only on the backend's own receipt. */
export async function postDeletion(id: string, token: string | null): Promise<void> {
  const { data } = await publicApi.post('/account/deletion', { id }, { headers: bearer(token) });
  deletionReplySchema.parse(data);
}

/** A device can have a network and still no way to the backend. */
export function isBackendReachable(): Promise<boolean> {
  return publicApi.get<{ status?: string }>('/health', { timeout: PROBE_TIMEOUT_MS }).then(
    ({ data }) => data.status === 'ok',
    () => false,
  );
}
