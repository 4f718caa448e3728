import { useMapTool } from '@/contexts/MapToolContext';
import { keptSets } from '@/domain/tiles/keptAreas';
import { holdsPlace, tileAt } from '@/domain/tiles/pyramid';
import { useOverlays } from '@/hooks/geopdf/useLayers';
import { useKeptAreas } from '@/hooks/map/useKeptAreas';
import { useImageryHint, useImageryOutOfReach } from '@/hooks/useTileInfo';
import { useSettledViewport } from '../Surface/ViewportContext';
import { MapNotice } from './MapNotice';

/** Explains a map that is only a grid, unless the user has brought a map of their own. */
export function ImageryNotice() {
  const { tool } = useMapTool();
  const { due, dismiss } = useImageryHint();
  const view = useSettledViewport();
  const overlays = useOverlays();
  const { data: kept = [] } = useKeptAreas((areas) => keptSets(areas, 'base'));
  const covered = [...kept, ...overlays].some((each) => holdsPlace({ ...each, minZoom: 0 }, view));
  const { data: partlyKept } = useKeptAreas((areas) =>
    areas.some(({ coming }) => coming.some((set) => set.layer === 'base' && holdsPlace(set, view))),
  );
  const outOfReach = useImageryOutOfReach(covered ? null : tileAt(view, Math.round(view.zoom)));

  if (outOfReach) {
    const text = partlyKept ? 'Offline, and this area is not fully kept yet.' : 'Offline, and no imagery is kept here.';
    return <MapNotice topic="imagery" icon="cloud-off" dismissAs="no imagery" text={text} />;
  }
  if (!due || tool || covered || overlays.length > 0) return null;
  return (
    <MapNotice
      topic="imagery"
      icon="grid-on"
      text="No imagery yet. Import a GeoPDF in the Library, or have BASEMAP set on your server."
      onDismiss={dismiss}
    />
  );
}
