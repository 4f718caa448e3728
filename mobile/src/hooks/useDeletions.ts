import { useEffect, useState } from 'react';
import { forgetDeletions, retryDeletions } from '@/services/auth/deletion';
import { deletionChanges, isUnfinished, readDeletions, type DeletionRequest } from '@/services/auth/deletionRequests';
import { useOnline } from './useOnline';

export { forgetDeletions, type DeletionRequest };

const RETRY_MS = 10_000;

/** The deletion requests made on this device that are unfinished, or whose outcome is yet to be seen. */
export function useDeletions(): DeletionRequest[] {
  const [requests, setRequests] = useState<DeletionRequest[]>([]);
  useEffect(() => {
    // A database that cannot be read is reported by the session.
    readDeletions().then(setRequests, () => undefined);
    return deletionChanges.subscribe(setRequests);
  }, []);
  return requests;
}

/**
 * Keeps trying the unfinished requests, whoever is signed in, and at once when the network returns.
 * A new request waits until its account's screens are gone, so that none of them writes after the erasure.
 */
export function useDeletionRetries(signedIn: string | null): void {
  const online = useOnline();
  const due = useDeletions()
    .filter((request) => isUnfinished(request) && request.account !== signedIn)
    .map(({ id }) => id)
    .join();

  useEffect(() => {
    if (!due) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let stopped = false;
    async function retry() {
      await retryDeletions();
      if (!stopped) timer = setTimeout(retry, RETRY_MS);
    }
    void retry();
    return () => {
      stopped = true;
      clearTimeout(timer);
    };
  }, [due, online]);
}
