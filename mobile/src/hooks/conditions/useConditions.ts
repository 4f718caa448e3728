import { hourAt } from '@field-mapping/contract/conditions';
import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';
import { useAccount, useSession } from '@/contexts/AccountContext';
import { outlookAt } from '@/domain/flight/outlook';
import { lastReplyAt, refreshInMs, withReply } from '@/domain/flight/snapshot';
import { useOnline } from '@/hooks/useOnline';
import { failureOf, getConditions, readSnapshots, storeSnapshots, type Failure } from '@/services/conditions';
import type { LatLon } from '@/types/geometry';
import { useClock } from './useClock';

const RETRY_MS = 15_000;

export type { Failure };

/** The best that the phone holds for a place, which is kept fresh while `active`. */
export function useConditions(place: LatLon, active: boolean) {
  const account = useAccount();
  const session = useSession();
  const queries = useQueryClient();
  const online = useOnline();
  const clockMs = useClock();

  const held = queryOptions({
    queryKey: ['conditions', account],
    queryFn: () => readSnapshots(account),
    staleTime: Infinity,
    structuralSharing: false,
  });
  const { data: snapshots } = useQuery(held);
  const last = snapshots && lastReplyAt(snapshots, place);

  // Run by the timer below. As a query, it has its own state for each place and ends with the account.
  const { refetch, isFetching, error, errorUpdatedAt, dataUpdatedAt } = useQuery({
    queryKey: [...held.queryKey, place],
    enabled: false,
    // Without data, a query forgets its error during each retry.
    initialData: null,
    initialDataUpdatedAt: 0,
    async queryFn({ signal }) {
      const reply = await getConditions(place, signal);
      // Read only now, since another screen's reply may have come meanwhile.
      const kept = withReply(await queries.ensureQueryData(held), reply, place, Date.now());
      queries.setQueryData(held.queryKey, kept);
      await storeSnapshots(account, kept);
      return null;
    },
  });

  const cutOff = !online ? 'noConnection' : session.status === 'signedIn' && session.tokenRejected ? 'signedOut' : null;
  const failed = errorUpdatedAt > Math.max(dataUpdatedAt, last ? Date.parse(last.fetchedAt) : 0);
  const wasCutOff = useRef(false);
  const ready = active && !isFetching;

  // Timers stand still while a phone sleeps, so each tick of the clock sets this one anew.
  useEffect(() => {
    if (cutOff) wasCutOff.current = true;
    if (cutOff || !ready || !snapshots) return;
    const dueInMs = failed ? errorUpdatedAt + RETRY_MS - Date.now() : refreshInMs(snapshots, place, Date.now());
    const timer = setTimeout(
      () => {
        wasCutOff.current = false;
        void refetch();
      },
      wasCutOff.current ? 0 : dueInMs,
    );
    return () => clearTimeout(timer);
  }, [cutOff, ready, failed, errorUpdatedAt, snapshots, clockMs, place, refetch]);

  const failure: Failure | null = cutOff ?? (failed && error ? failureOf(error) : null);
  // A reply may have come since the last tick.
  const nowMs = Math.max(clockMs, dataUpdatedAt);
  const hour = hourAt(nowMs);
  const best = useMemo(() => snapshots && outlookAt(snapshots, place, hour), [snapshots, place, hour]);
  // A distant place's weather is a last resort, not something to show while this one's loads.
  const outlook = best?.far && !failure ? undefined : best;
  return {
    outlook,
    failure,
    nowMs,
    loading: !outlook && (!failure || !snapshots),
    filling: !failure && !!last?.filling,
    tooManyRegions: !failure && !!last?.tooManyRegions,
    refreshing: isFetching,
    refresh: () => void refetch(),
  };
}

export type PlaceConditions = ReturnType<typeof useConditions>;
