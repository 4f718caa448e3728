import type { TileInfo } from '@field-mapping/contract/tiles';
import { useQuery } from '@tanstack/react-query';
import { fetchTileInfo, rememberedTileInfo } from '@/services/tiles/tileInfo';

const FRESH_MS = 60 * 60_000;
const RETRY_MS = 30_000;

/** What the backend serves, as last heard: the remembered answer stands in at once, and while offline. */
export function useTileInfo(): TileInfo | null {
  const remembered = useQuery({ queryKey: ['tileInfo', 'remembered'], queryFn: rememberedTileInfo });
  const fetched = useQuery({
    queryKey: ['tileInfo', 'fetched'],
    queryFn: fetchTileInfo,
    staleTime: FRESH_MS,
    refetchInterval: ({ state }) => !state.data && RETRY_MS,
  });
  return fetched.data ?? remembered.data ?? null;
}
