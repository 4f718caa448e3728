import { tileOf } from '@field-mapping/contract/tiles';
import { decode } from 'fast-png';
import { fetchTerrainTile } from '@/api/tiles';
import type { TerrainTile } from '@/domain/terrain/heights';
import { folderOf, type TileSet } from '@/domain/tiles/keptAreas';
import { readKeptTile } from '@/services/tiles/keptFiles';
import { emptyTileStore, readStoredTile, storeTile } from './tileStore';

const TILES_IN_MEMORY = 24;

/** In order of use, the latest last. */
const recent = new Map<string, Promise<TerrainTile | null>>();

function decodeTile(png: Uint8Array): TerrainTile {
  const { width, height, depth, channels, data } = decode(png);
  if (width !== height || depth !== 8 || channels < 3) throw new Error('Not a Terrarium tile');
  return { width, channels, data };
}

/** The store only saves downloads: where it is damaged or full, the backend's tile still serves. */
async function load(key: string, revision: string, mayDownload: () => boolean): Promise<TerrainTile | null> {
  const storedKey = `${revision}/${key}`;
  const stored = await readStoredTile(storedKey)
    .then((png) => png && decodeTile(png))
    .catch(() => null);
  if (stored) return stored;

  if (!mayDownload()) throw new Error('The tile is not on this device');
  const png = await fetchTerrainTile(key, revision);
  if (!png) return null;
  const tile = decodeTile(png);
  await storeTile(storedKey, png).catch(() => undefined);
  return tile;
}

function remembered(id: string, read: () => Promise<TerrainTile | null>): Promise<TerrainTile | null> {
  const tile =
    recent.get(id) ??
    read().catch((error: unknown) => {
      recent.delete(id);
      throw error;
    });
  recent.delete(id);
  recent.set(id, tile);
  if (recent.size > TILES_IN_MEMORY) recent.delete(recent.keys().next().value!);
  return tile;
}

/** From memory, the device or the backend, in that order. `null` where the terrain has no tile; rejects when none could be had. */
export const loadTile = (key: string, revision: string, mayDownload: () => boolean): Promise<TerrainTile | null> =>
  remembered(`${revision}/${key}`, () => load(key, revision, mayDownload));

/** From a kept area alone. */
export const loadKeptTile = (key: string, set: TileSet): Promise<TerrainTile | null> =>
  remembered(`${set.id}/${key}`, () => readKeptTile(folderOf(set), tileOf(key)).then((png) => png && decodeTile(png)));

/** Which tiles are cached tells where their reader has worked. A download under way ends first, so that it is erased too. */
export async function eraseTerrainTiles(): Promise<void> {
  await Promise.allSettled(recent.values());
  recent.clear();
  await emptyTileStore();
}
