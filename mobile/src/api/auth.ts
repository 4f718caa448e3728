import { deletionReplySchema, sessionReplySchema, type Credentials } from '@field-mapping/contract/auth';
import { bearer, publicApi } from './client';

export type Entry = 'login' | 'signup';

export async function fetchToken(entry: Entry, credentials: Credentials): Promise<string> {
  const { data } = await publicApi.post(`/auth/${entry}`, credentials);
  return sessionReplySchema.parse(data).token;
}

export async function revokeToken(token: string): Promise<void> {
  await publicApi.post('/auth/logout', {}, { headers: bearer(token) });
}

/** Resolves only on the backend's own receipt, which a Wi-Fi sign-in page answering in its place cannot give. */
export async function postDeletion(id: string, token: string | null): Promise<void> {
  const { data } = await publicApi.post('/account/deletion', { id }, { headers: bearer(token) });
  deletionReplySchema.parse(data);
}
