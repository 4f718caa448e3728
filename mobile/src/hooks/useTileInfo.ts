import { keyOf, type TileId, type TileInfo } from '@field-mapping/contract/tiles';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchTileInfo, markImageryHintRead, rememberedTileInfo, wasImageryHintRead } from '@/services/tiles/tileInfo';
import { useOnline } from './useOnline';

const FRESH_MS = 60 * 60_000;
const RETRY_MS = 10_000;
const FETCHED = ['tileInfo', 'fetched'];

const queryKey = ['imageryHintRead'];

/** Whether the user has yet to learn that the backend has no imagery. */
export function useImageryHint(): { due: boolean; dismiss(): void } {
  const queries = useQueryClient();
  const { data: read } = useQuery({ queryKey, queryFn: wasImageryHintRead, staleTime: Infinity });
  return {
    due: useTileInfo()?.base.imagery === false && read === false,
    dismiss() {
      queries.setQueryData(queryKey, true);
      // If this is not stored, the hint shows once more.
      markImageryHintRead().catch(() => undefined);
    },
  };
}

const useFetchedInfo = () =>
  useQuery({
    queryKey: FETCHED,
    queryFn: fetchTileInfo,
    // Terrain that is missing is asked for again by each screen that needs it, since the operator may have added it.
    staleTime: ({ state }) => (state.data?.terrain ? FRESH_MS : 0),
    refetchInterval: ({ state }) => (!state.data || state.status === 'error') && RETRY_MS,
  });

/**
 * What the backend serves, as last heard: the remembered answer stands in at first, and while offline.
 * `undefined` while that is being read, and `null` if there is none.
 */
export function useTileInfo(): TileInfo | null | undefined {
  const remembered = useQuery({
    queryKey: ['tileInfo', 'remembered'],
    queryFn: rememberedTileInfo,
    staleTime: Infinity,
  });
  const fetched = useFetchedInfo();
  return fetched.data ?? (remembered.isError ? null : remembered.data);
}

export function useRefreshTileInfo(): () => void {
  const client = useQueryClient();
  return () => void client.refetchQueries({ queryKey: FETCHED });
}

/**
 * Whether the backend has imagery, and cannot be reached for `tile`. A phone's map tells of no failed tile, so the
 * backend is asked whenever the tile or the network changes.
 */
export function useImageryOutOfReach(tile: TileId | null): boolean {
  const { refetch, errorUpdatedAt, dataUpdatedAt } = useFetchedInfo();
  const wanted = useTileInfo()?.base.imagery && tile ? keyOf(tile) : null;
  const online = useOnline();
  useEffect(() => {
    if (wanted) void refetch({ cancelRefetch: false });
  }, [wanted, online, refetch]);
  return wanted !== null && errorUpdatedAt > dataUpdatedAt;
}
