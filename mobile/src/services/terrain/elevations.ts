import { readHeights } from '@/domain/terrain/heights';
import { fetchTileInfo, rememberedTileInfo } from '@/services/tiles/tileInfo';
import type { LatLon } from '@/types/geometry';
import type { TerrainReading } from '@/types/terrain';
import { loadTile } from './tiles';

/** After this many failed tiles, the rest come from the device alone, so that a dead connection is not waited on for each. */
const FAILURES_ALLOWED = 4;

/** Heights above sea level from the terrain tiles. Never rejects. */
export async function readTerrain(places: LatLon[]): Promise<TerrainReading> {
  const info = await rememberedTileInfo()
    .then((remembered) => remembered ?? fetchTileInfo())
    .catch(() => null);
  const terrain = info?.terrain;
  if (!terrain) return { heightsM: places.map(() => null), gapCause: info ? 'noTerrain' : 'unreachable' };

  const failed = new Set<string>();
  const heightsM = await readHeights(places, terrain, async (key) => {
    if (failed.has(key)) return null;
    return loadTile(key, terrain.revision, () => failed.size < FAILURES_ALLOWED).catch(() => {
      failed.add(key);
      return null;
    });
  });
  if (!heightsM.includes(null)) return { heightsM, gapCause: null };
  return { heightsM, gapCause: failed.size > 0 ? 'unreachable' : 'notCovered' };
}

/** Each place's height in metres, or `null` where it is unknown. Never rejects. */
export const elevationsAt = async (places: LatLon[]): Promise<(number | null)[]> =>
  (await readTerrain(places)).heightsM;
