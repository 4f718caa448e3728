import { keyOf, unpack, type TileId, type TileLayer } from '@field-mapping/contract/tiles';
import { publicApi, statusOf } from './client';

/** A pack is about half a megabyte, which takes this long on a very weak signal. */
const PACK_TIMEOUT_MS = 60_000;

/** `revision` keeps HTTP caches from serving an older set. */
async function fetchTile(layer: TileLayer, key: string, revision: string): Promise<Uint8Array | null> {
  try {
    const reply = await publicApi.get<ArrayBuffer>(`/tiles/${layer}/${key}`, {
      params: { v: revision },
      // The system's HTTP cache would keep a second copy, which no erasure reaches.
      headers: { 'Cache-Control': 'no-store' },
      responseType: 'arraybuffer',
    });
    return new Uint8Array(reply.data);
  } catch (error) {
    if (statusOf(error) === 404) return null;
    throw error;
  }
}

/** The PNG of tile "z/x/y", or `null` where there is none. */
export const fetchTerrainTile = (key: string, revision: string) => fetchTile('terrain', key, revision);

export const fetchBaseTile = (tile: TileId, revision: string) => fetchTile('base', keyOf(tile), revision);

/** Many tiles in one request, with `null` for each that the source lacks. */
export async function fetchPack(
  { layer, revision }: { layer: TileLayer; revision: string },
  tiles: TileId[],
  signal?: AbortSignal,
) {
  const reply = await publicApi.get<ArrayBuffer>(`/tiles/${layer}/pack`, {
    params: { v: revision, tiles: tiles.map(keyOf).join() },
    responseType: 'arraybuffer',
    timeout: PACK_TIMEOUT_MS,
    signal,
  });
  return unpack(reply.data, tiles.length);
}
