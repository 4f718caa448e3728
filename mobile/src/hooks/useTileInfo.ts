import type { TileInfo } from '@field-mapping/contract/tiles';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { fetchTileInfo, rememberedTileInfo } from '@/services/tiles/tileInfo';

const FRESH_MS = 60 * 60_000;
const RETRY_MS = 30_000;
const FETCHED = ['tileInfo', 'fetched'];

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
  const fetched = useQuery({
    queryKey: FETCHED,
    queryFn: fetchTileInfo,
    // Terrain that is missing is asked for again by each screen that needs it, since the operator may have added it.
    staleTime: ({ state }) => (state.data?.terrain ? FRESH_MS : 0),
    refetchInterval: ({ state }) => !state.data && RETRY_MS,
  });
  return fetched.data ?? (remembered.isError ? null : remembered.data);
}

export function useRefreshTileInfo(): () => void {
  const client = useQueryClient();
  return () => void client.refetchQueries({ queryKey: FETCHED });
}
