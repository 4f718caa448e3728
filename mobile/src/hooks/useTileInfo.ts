import type { TileInfo } from '@field-mapping/contract/tiles';
import { useQuery } from '@tanstack/react-query';
import { fetchTileInfo, rememberedTileInfo } from '@/services/tiles/tileInfo';

const FRESH_MS = 60 * 60_000;
const RETRY_MS = 30_000;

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
    queryKey: ['tileInfo', 'fetched'],
    queryFn: fetchTileInfo,
    staleTime: FRESH_MS,
    refetchInterval: ({ state }) => !state.data && RETRY_MS,
  });
  return fetched.data ?? (remembered.isError ? null : remembered.data);
}
