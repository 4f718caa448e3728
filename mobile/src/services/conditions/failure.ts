import { frameRefusal, type FrameRefusal } from '@field-mapping/contract/conditions';
import { isAxiosError } from 'axios';

/** `intercepted`: something that is not the backend answered, such as a Wi-Fi's sign-in page. */
export type Failure = 'noConnection' | 'signedOut' | 'intercepted' | 'serverFailed' | FrameRefusal;

const NETWORK_AUTHENTICATION_REQUIRED = 511;

export function failureOf(error: unknown): Failure {
  // The call succeeded, and its body was not what the backend sends.
  if (!isAxiosError(error)) return 'intercepted';
  if (!error.response) return 'noConnection';
  const { status, data } = error.response;
  if (status === 401) return 'signedOut';
  if (status === NETWORK_AUTHENTICATION_REQUIRED) return 'intercepted';
  return frameRefusal.safeParse(data).data?.reason ?? 'serverFailed';
}
