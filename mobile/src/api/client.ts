import { create, isAxiosError } from 'axios';
import { backendUrl } from './backendUrl';

/** Where signed-in calls get their token, and who hears that the backend turned it down. */
interface TokenHolder {
  read(): Promise<string | null>;
  onRejected(): void;
}

const defaults = { baseURL: backendUrl, timeout: 15_000 };
let holder: TokenHolder | null = null;

export function setTokenHolder(next: TokenHolder | null): void {
  holder = next;
}

export const bearer = (token: string | null): Record<string, string> =>
  token ? { Authorization: `Bearer ${token}` } : {};

/** The status that a failed call was answered with, or undefined when no answer came. */
export const statusOf = (error: unknown): number | undefined =>
  isAxiosError(error) ? error.response?.status : undefined;

/** For routes that take no token, or one that the caller supplies. */
export const publicApi = create(defaults);

/** Calls as the signed-in account. */
export const api = create(defaults);

api.interceptors.request.use(async (request) => {
  request.headers.set(bearer((await holder?.read()) ?? null));
  return request;
});

api.interceptors.response.use(undefined, async (error: unknown) => {
  if (isAxiosError(error) && error.response?.status === 401) {
    // A late answer to an earlier session says nothing about the present one.
    const present = bearer((await holder?.read()) ?? null);
    if (error.config?.headers.Authorization === present.Authorization) holder?.onRejected();
  }
  throw error;
});
