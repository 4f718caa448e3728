import { isAxiosError } from 'axios';

export type Failure = 'noConnection' | 'signedOut' | 'noData';

export function failureOf(error: unknown): Failure {
  if (!isAxiosError(error)) return 'noData';
  if (!error.response) return 'noConnection';
  return error.response.status === 401 ? 'signedOut' : 'noData';
}
