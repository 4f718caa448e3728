import { MapNotice } from '@/components/map/Notices/MapNotice';
import { keptSets } from '@/domain/tiles/keptAreas';
import { useKeptAreas } from '@/hooks/map/useKeptAreas';
import { useTileInfo } from '@/hooks/useTileInfo';

/** Saves the user from drawing a line that can have no profile. */
export function TerrainNotice() {
  const info = useTileInfo();
  const { data: isKept } = useKeptAreas((areas) => keptSets(areas, 'terrain').length > 0);
  if (!info || info.terrain || isKept) return null;
  return <MapNotice topic="terrain" text="No terrain is set up on the server, so a drawn line has no profile." />;
}
