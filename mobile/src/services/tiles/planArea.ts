import { randomUUID } from 'expo-crypto';
import { fetchPack } from '@/api/tiles';
import {
  diskBytes,
  expectedBytes,
  folderOf,
  noneHere,
  offerFor,
  refuseTooLarge,
  storedBytes,
  type OfferedSet,
  type TileSet,
} from '@/domain/tiles/keptAreas';
import { spreadTiles, tileCount } from '@/domain/tiles/pyramid';
import type { Bounds } from '@/types/geometry';
import { Refusal } from '@/utils/refusal';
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

/** The set with its size estimated, or a sentence if it proves empty. A source's bounds may hold empty ground. */
async function sampled(offered: OfferedSet): Promise<TileSet | string> {
  const sample = await fetchPack(offered, spreadTiles(offered, SAMPLE_TILES));
  if (sample.length === tileCount(offered) && !sample.some(Boolean)) return noneHere(offered);
  // A tile that the source lacks counts too, or a whole country with little terrain would pass for a small download.
  const tileBytes = sumOf(sample, (tile) => diskBytes(tile?.length ?? 1)) / sample.length;
  return { ...offered, id: randomUUID(), tileBytes, storedCount: 0, storedBytes: 0 };
}

/** What keeping `bounds` would download now. `replaced` are the sets of an area that is being refreshed. */
export async function planArea(bounds: Bounds, replaced: TileSet[] = []): Promise<AreaPlan> {
  const offers = offerFor(await fetchTileInfo(), bounds);
  const outcomes = await Promise.all(offers.map((offer) => (typeof offer === 'string' ? offer : sampled(offer))));
  const sets = outcomes.filter((outcome) => typeof outcome !== 'string');
  const leftOut = outcomes.filter((outcome) => typeof outcome === 'string').reverse();
  if (sets.length === 0) throw new Refusal(leftOut.join(' '));
  const overwritten = replaced.filter((old) => sets.some((set) => folderOf(set) === folderOf(old)));
  refuseTooLarge(expectedBytes(sets), (await freeBytes()) + storedBytes(overwritten));
  return { bounds, sets, leftOut };
}
