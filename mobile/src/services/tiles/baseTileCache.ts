import { keyOf, type TileId } from '@field-mapping/contract/tiles';
import { File, Paths } from 'expo-file-system';
// Only this call deletes a folder off the JavaScript thread.
import { deleteAsync } from 'expo-file-system/legacy';
import type { BaseTiles } from '@/types/map';

/** A 256 px PNG of grey squares. */
const GRID_TILE =
  'iVBORw0KGgoAAAANSUhEUgAAAQAAAAEAAQMAAABmvDolAAAABlBMVEXn5+e5wsdJOdf7AAAACXBIWXMAAAsTAAALEwEAmpwYAAAAQUlEQVRo3u3WoQ0AMAwDQY+ezVtQHJVGypmY3ACf81kqb90DAAAAALAO6AcAAAAAAPQDAAAAAAD6AQAAAACAYeACgL53n5tmk4AAAAAASUVORK5CYII=';

/** The map reads tiles only from addresses, and on Android a bundled picture has none. */
export function gridFile(): string | undefined {
  try {
    const file = new File(Paths.cache, 'grid.png');
    if (!file.exists || file.size === 0) file.write(GRID_TILE, { encoding: 'base64' });
    return file.uri;
  } catch {
    // On a full disk the map opens without its grid.
    return undefined;
  }
}

/** Where the map caches the tiles that it has shown. The system may clear it. */
export const baseTileFolder = (revision: string): string | undefined => Paths.join(Paths.cache, 'base-tiles', revision);

/** A tile that the map has shown, or `null`. */
export async function readCachedTile({ cacheFolder }: BaseTiles, tile: TileId): Promise<Uint8Array | null> {
  const file = new File(`${cacheFolder}/${keyOf(tile)}`);
  return file.exists ? file.bytes() : null;
}

/** Cached tiles tell where someone has worked. */
export const eraseBaseTiles = (): Promise<void> =>
  deleteAsync(Paths.join(Paths.cache, 'base-tiles'), { idempotent: true });
