import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useAccount, useSession } from '@/contexts/AccountContext';
import { refreshInMs, snapshotOf, type Snapshot } from '@/domain/flight/snapshot';
import { useOnline } from '@/hooks/useOnline';
import { failureOf, type Failure } from '@/services/conditions/failure';
import { readSnapshots, refreshSnapshots } from '@/services/conditions/snapshots';
import type { LatLon } from '@/types/geometry';
import { useClock } from './useClock';

const RETRY_MS = 15_000;

export type { Failure };

/** A place's last snapshot, which is kept fresh while `active`. */
export function useConditions(place: LatLon, active: boolean) {
  const account = useAccount();
  const session = useSession();
  const queries = useQueryClient();
  const online = useOnline();
  const nowMs = useClock();

  const heldKey = ['conditions', account];
  const held = useQuery({ queryKey: heldKey, queryFn: () => readSnapshots(account), staleTime: Infinity });
  const snapshot = held.data && snapshotOf(held.data, place);

  // Run by the timer below. As a query, it has its own state for each place and ends with the account.
  const { refetch, isFetching, error, errorUpdatedAt, dataUpdatedAt } = useQuery({
    queryKey: [...heldKey, place],
    enabled: false,
    async queryFn({ signal }) {
      const before = queries.getQueryData<Snapshot[]>(heldKey) ?? [];
      queries.setQueryData(heldKey, await refreshSnapshots(account, before, place, signal));
      return null;
    },
  });

  const cutOff = !online ? 'noConnection' : session.status === 'signedIn' && session.tokenRejected ? 'signedOut' : null;
  const failed = errorUpdatedAt > Math.max(dataUpdatedAt, snapshot ? Date.parse(snapshot.fetchedAt) : 0);
  const wasCutOff = useRef(false);
  const ready = active && held.isFetched && !isFetching;

  // Timers stand still while a phone sleeps, so each tick of the clock sets this one anew.
  useEffect(() => {
    if (cutOff) wasCutOff.current = true;
    if (cutOff || !ready) return;
    const dueInMs = failed ? errorUpdatedAt + RETRY_MS - Date.now() : refreshInMs(snapshot, Date.now());
    const timer = setTimeout(
      () => {
        wasCutOff.current = false;
        void refetch();
      },
      wasCutOff.current ? 0 : dueInMs,
    );
    return () => clearTimeout(timer);
  }, [cutOff, ready, failed, errorUpdatedAt, snapshot, nowMs, place, refetch]);

  const failure: Failure | null = cutOff ?? (failed && error ? failureOf(error) : null);
  return {
    snapshot,
    failure,
    /** Never earlier than the snapshot, which may have come since the last tick. */
    nowMs: Math.max(nowMs, dataUpdatedAt),
    loading: !snapshot && (!failure || !held.isFetched),
    refreshing: isFetching,
    refresh: () => void refetch(),
  };
}
