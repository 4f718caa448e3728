import { baseTilesUrl } from '@/services/tiles/baseTiles';
import type { BaseTiles } from '@/types/map';
import { useMemo } from 'react';
import { useTileInfo } from '../useTileInfo';

export function useBaseTiles(): BaseTiles {
  const revision = useTileInfo()?.base.revision ?? '';
  return useMemo(() => ({ url: baseTilesUrl(revision), revision }), [revision]);
}
