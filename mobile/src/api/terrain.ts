import { publicApi, statusOf } from './client';

/** The PNG of tile "z/x/y", or `null` where there is none. `revision` keeps HTTP caches from serving an older set. */
export async function fetchTerrainTile(key: string, revision: string): Promise<Uint8Array | null> {
  try {
    const reply = await publicApi.get<ArrayBuffer>(`/tiles/terrain/${key}`, {
      params: { v: revision },
      responseType: 'arraybuffer',
    });
    return new Uint8Array(reply.data);
  } catch (error) {
    if (statusOf(error) === 404) return null;
    throw error;
  }
}
