import { backendUrl } from '@/api/backendUrl';
import type { BaseTiles } from '@/types/map';
import { baseTileFolder, gridFile } from './baseTileCache';

/** `revision` names the backend's source, so that a new one is not hidden by tiles kept from the last. */
export const baseTilesOf = (revision: string): BaseTiles => ({
  url: `${backendUrl}/tiles/base/{z}/{x}/{y}?v=${encodeURIComponent(revision)}`,
  revision,
  cacheFolder: baseTileFolder(revision),
  gridFile: gridFile(),
});
