import { publicApi, statusOf } from './client';

/** The PNG of tile "z/x/y", or `null` where there is none. `revision` keeps HTTP caches from serving an older set. */
export async function fetchTerrainTile(key: string, revision: string): Promise<Uint8Array | null> {
  try {
    const reply = await publicApi.get<ArrayBuffer>(`/tiles/terrain/${key}`, {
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
