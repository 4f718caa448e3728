import { readHeights } from '@/domain/terrain/heights';
import { keptSets } from '@/domain/tiles/keptAreas';
import { holdsPlace } from '@/domain/tiles/pyramid';
import { readKeptAreas } from '@/services/tiles/keptList';
import { fetchTileInfo, rememberedTileInfo } from '@/services/tiles/tileInfo';
import type { LatLon } from '@/types/geometry';
import type { TerrainReading } from '@/types/terrain';
import { once } from '@/utils/once';
import { loadKeptTile, loadTile } from './tiles';

/** After this many failed tiles, the rest come from the device alone, so that a dead connection is not waited on for each. */
const FAILURES_ALLOWED = 4;

/** Where terrain is to be had. One job, such as sharing a folder, looks that up once for all its readings. */
export function findTerrain() {
  const remembered = once(() => rememberedTileInfo().catch(() => null));
  return {
    kept: once(async () => keptSets(await readKeptAreas().catch(() => []), 'terrain')),
    remembered,
    served: once(async () => (await remembered()) ?? fetchTileInfo().catch(() => null)),
  };
}

export type TerrainSources = ReturnType<typeof findTerrain>;

/** From the backend's present terrain, or the cache of it. */
async function readServed(places: LatLon[], sources: TerrainSources): Promise<TerrainReading> {
  const info = await sources.served();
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

/**
 * Heights above sea level from the terrain tiles. Never rejects. A kept area answers for its own ground alone: its
 * coarse tiles reach farther, but would give rough heights there. Gaps in an outdated area are left to the backend.
 */
export async function readTerrain(places: LatLon[], sources = findTerrain()): Promise<TerrainReading> {
  const heightsM: (number | null)[] = places.map(() => null);
  const placesAt = (indexes: number[]) => indexes.map((index) => places[index]!);
  const note = (indexes: number[], found: (number | null)[]) =>
    indexes.forEach((index, order) => (heightsM[index] = found[order] ?? null));

  let rest = places.map((_, index) => index);
  for (const set of await sources.kept()) {
    const held = rest.filter((index) => holdsPlace(set, places[index]!));
    note(held, await readHeights(placesAt(held), set, (key) => loadKeptTile(key, set).catch(() => null)));
    // The backend would have the same gaps, if its source is still that of the set.
    const isCurrent = set.revision === (await sources.remembered())?.terrain?.revision;
    const settled = new Set(held.filter((index) => isCurrent || heightsM[index] !== null));
    rest = rest.filter((index) => !settled.has(index));
  }
  if (rest.length === places.length) return readServed(places, sources);

  const served = rest.length > 0 ? await readServed(placesAt(rest), sources) : null;
  note(rest, served?.heightsM ?? []);
  if (!heightsM.includes(null)) return { heightsM, gapCause: null };
  return { heightsM, gapCause: served?.gapCause === 'unreachable' ? 'unreachable' : 'notCovered' };
}

/** Each place's height in metres, or `null` where it is unknown. Never rejects. */
export const elevationsAt = async (places: LatLon[], sources?: TerrainSources): Promise<(number | null)[]> =>
  (await readTerrain(places, sources)).heightsM;
