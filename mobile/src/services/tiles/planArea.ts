import { randomUUID } from 'expo-crypto';
import { fetchPack } from '@/api/tiles';
import {
  diskBytes,
  expectedBytes,
  folderOf,
  offerFor,
  refuseTooLarge,
  storedBytes,
  type OfferedSet,
  type TileSet,
} from '@/domain/tiles/keptAreas';
import { spreadTiles } from '@/domain/tiles/pyramid';
import type { Bounds } from '@/types/geometry';
import { sumOf } from '@/utils/sumOf';
import { freeBytes } from './keptFiles';
import { fetchTileInfo } from './tileInfo';

const SAMPLE_TILES = 8;

export interface AreaPlan {
  bounds: Bounds;
  sets: TileSet[];
  /** A sentence for each layer that will not be kept. */
  leftOut: string[];
}

async function sampled(offered: OfferedSet): Promise<TileSet> {
  const sample = await fetchPack(offered, spreadTiles(offered, SAMPLE_TILES));
  // A tile that the source lacks counts too, or a whole country with little terrain would pass for a small download.
  const tileBytes = sumOf(sample, (tile) => diskBytes(tile?.length ?? 1)) / sample.length;
  return { ...offered, id: randomUUID(), tileBytes, storedCount: 0, storedBytes: 0 };
}

/** What keeping `bounds` would download now. `replaced` are the sets of an area that is being refreshed. */
export async function planArea(bounds: Bounds, replaced: TileSet[] = []): Promise<AreaPlan> {
  const { sets: offered, leftOut } = offerFor(await fetchTileInfo(), bounds);
  const sets = await Promise.all(offered.map(sampled));
  const overwritten = replaced.filter((old) => sets.some((set) => folderOf(set) === folderOf(old)));
  refuseTooLarge(expectedBytes(sets), (await freeBytes()) + storedBytes(overwritten));
  return { bounds, sets, leftOut };
}
