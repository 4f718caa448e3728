// The base map's pictures, for drawing them elsewhere than on the screen.
import type { TileId } from '@field-mapping/contract/tiles';
import { fetchBaseTile } from '@/api/tiles';
import { folderOf, keptSets } from '@/domain/tiles/keptAreas';
import { holdsPlace, holdsTile } from '@/domain/tiles/pyramid';
import type { LatLon } from '@/types/geometry';
import { readCachedTile } from './baseTileCache';
import { baseTilesOf } from './baseTiles';
import { readKeptTile } from './keptFiles';
import { readKeptAreas } from './keptList';
import { rememberedTileInfo } from './tileInfo';

/** The deepest zoom with imagery of its own at a place, kept or served. `null` where there is no imagery. */
export async function deepestBaseZoom(place: LatLon): Promise<number | null> {
  const extents = [...keptSets(await readKeptAreas(), 'base'), (await rememberedTileInfo())?.base.extent];
  return extents.find((extent) => extent && holdsPlace(extent, place))?.maxZoom ?? null;
}

/** A 256 px PNG or JPEG from a kept area, the map's cache or the backend. `null` if none gives it. Never rejects. */
export async function readBaseTile(tile: TileId): Promise<Uint8Array | null> {
  try {
    const set = keptSets(await readKeptAreas(), 'base').find((each) => holdsTile(each, tile));
    const kept = set && (await readKeptTile(folderOf(set), tile));
    const base = baseTilesOf((await rememberedTileInfo())?.base.revision ?? '');
    return kept ?? (await readCachedTile(base, tile)) ?? (await fetchBaseTile(tile, base.revision));
  } catch {
    return null;
  }
}
