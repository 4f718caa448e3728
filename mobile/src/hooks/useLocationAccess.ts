import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDraft } from '@/contexts/DraftContext';
import { isRecording } from '@/domain/draft/draft';
import { checkAccess, requestAccess, type Access } from '@/services/location/access';
import { checkBackgroundAccess, openSettings, requestBackgroundAccess } from '@/services/location/device';

export type { Access };

/** The location switch can be turned from the quick settings, which the app is never told of. */
const RECHECK_MS = 3000;

/** The state of the location permission; `undefined` until that has been checked. */
export function useLocationAccess(watching = false) {
  const queries = useQueryClient();
  const { data } = useQuery({
    queryKey: ['locationAccess'],
    queryFn: async () => ({ access: await checkAccess(), background: await checkBackgroundAccess() }),
    refetchOnWindowFocus: true,
    refetchInterval: watching && RECHECK_MS,
  });
  const recheck = () => queries.invalidateQueries({ queryKey: ['locationAccess'] });
  // A question that the system refuses to show changes nothing, and the check that follows says so.
  const ask = (question: () => Promise<unknown>) => () => question().then(recheck, recheck);

  return {
    access: data?.access,
    background: data?.background,
    request: ask(requestAccess),
    requestBackground: ask(requestBackgroundAccess),
    /** Resolves to false where there are no settings to open. */
    openSettings: () => openSettings(data?.access),
  };
}

/** Watches location access during a walk, and interrupts the walk when that is withdrawn. */
export function useWalkAccess(): Access | undefined {
  const { draft, actions } = useDraft();
  const recording = isRecording(draft);
  const { access } = useLocationAccess(recording);
  useEffect(() => {
    if (recording && access && access !== 'granted') void actions.interrupt();
  }, [recording, access, actions]);
  return access;
}
