import { MapNotice } from '@/components/map/Notices/MapNotice';
import { useTileInfo } from '@/hooks/useTileInfo';

/** Saves the user from drawing a line that can have no profile. */
export function TerrainNotice() {
  const info = useTileInfo();
  if (!info || info.terrain) return null;
  return <MapNotice topic="terrain" text="No terrain is set up on the server, so a drawn line has no profile." />;
}
