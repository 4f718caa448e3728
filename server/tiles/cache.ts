import { keyOf, type TileId } from '@field-mapping/contract/tiles';
import { LRUCache } from 'lru-cache';
import type { Picture } from './picture';

export const TILE_LIFE_S = 24 * 3600;
const MAX_BYTES = 64 * 2 ** 20;
const ENTRY_BYTES = 512;

interface TileCache<T> {
  read(tile: TileId): Promise<T>;
  has(tile: TileId): boolean;
}

/** Remembers tiles and their absence, but no failure. Callers who want the same tile at once share one `make`. */
export function cacheTiles<T extends Picture | null>(make: (tile: TileId) => Promise<T>): TileCache<T> {
  const cache = new LRUCache<string, { picture: T }, TileId>({
    maxSize: MAX_BYTES,
    sizeCalculation: ({ picture }) => ENTRY_BYTES + (picture?.bytes.length ?? 0),
    ttl: TILE_LIFE_S * 1000,
    // A tile that is pushed out while it is being made must still reach those who wait for it.
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stale, { context }) => ({ picture: await make(context) }),
  });
  return {
    read: async (tile) => (await cache.forceFetch(keyOf(tile), { context: tile })).picture,
    has: (tile) => cache.has(keyOf(tile)),
  };
}
