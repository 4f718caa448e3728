import { Paths } from 'expo-file-system';
// Only this call deletes a folder off the JavaScript thread.
import { deleteAsync } from 'expo-file-system/legacy';

/** Where the map keeps the tiles that it has shown, for when there is no signal. */
export const baseTileFolder = (revision: string): string | undefined => Paths.join(Paths.cache, 'base-tiles', revision);

/** Kept tiles tell where someone has worked. */
export const eraseBaseTiles = (): Promise<void> =>
  deleteAsync(Paths.join(Paths.cache, 'base-tiles'), { idempotent: true });
