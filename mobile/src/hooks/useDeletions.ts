import { useEffect, useState } from 'react';
import { forgetRefusal, hideDeletions } from '@/services/auth/deletion';
import { deletionChanges, isRefusalOf, readDeletions, type DeletionRequest } from '@/services/auth/deletionRequests';

export { forgetRefusal, hideDeletions, isRefusalOf, type DeletionRequest };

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
