import { useOverlays } from '@/hooks/geopdf/useLayers';
import { useImageryHint } from '@/hooks/useImageryHint';
import { MapNotice } from './MapNotice';

/** Explains a map that is only a grid, until the user dismisses it or brings a map of their own. */
export function ImageryNotice() {
  const { due, dismiss } = useImageryHint();
  if (useOverlays().length > 0 || !due) return null;
  return (
    <MapNotice
      topic="imagery"
      icon="grid-on"
      text="No imagery yet. Import a GeoPDF in the Library, or have BASEMAP set on your server."
      onDismiss={dismiss}
    />
  );
}
