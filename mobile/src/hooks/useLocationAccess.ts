import { useQuery, useQueryClient } from '@tanstack/react-query';
import { checkAccess, requestAccess, type Access } from '@/services/location/access';
import { checkBackgroundAccess, openSettings, requestBackgroundAccess } from '@/services/location/device';

export type { Access };

/** The location switch can be turned from the quick settings, which the app is never told of. */
const RECHECK_MS = 3000;

/** What the app may know of the user's place; `undefined` until that has been checked. */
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
