import { useState } from 'react';
import { isCentredOn } from '@/domain/map/viewport';
import type { LatLon } from '@/types/geometry';
import type { Viewport } from '@/types/map';

/** The place that Go to coordinates last went to. It is marked until dismissed. */
export function useTypedPlace() {
  const [typed, setTyped] = useState<{ place: LatLon; marked: boolean } | null>(null);
  return {
    marked: typed?.marked ? typed.place : null,
    mark: (place: LatLon) => setTyped({ place, marked: true }),
    dismiss: () => setTyped(typed && { ...typed, marked: false }),
    /** The place itself while the crosshair is on it, since the map's centre is only good to a pixel. */
    underCrosshair: (view: Viewport) => (typed && isCentredOn(view, typed.place) ? typed.place : null),
  };
}
