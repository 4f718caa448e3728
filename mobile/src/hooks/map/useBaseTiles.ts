import { useMemo } from 'react';
import { baseTilesOf } from '@/services/tiles/baseTiles';
import type { BaseTiles } from '@/types/map';
import { useTileInfo } from '../useTileInfo';

/** `null` for the moment that the remembered revision takes to read, so that no tile is fetched twice. */
export function useBaseTiles(): BaseTiles | null {
  const info = useTileInfo();
  const revision = info === undefined ? null : (info?.base.revision ?? '');
  return useMemo(() => (revision === null ? null : baseTilesOf(revision)), [revision]);
}
