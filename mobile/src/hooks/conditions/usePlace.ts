import { useState } from 'react';
import { distanceM } from '@/domain/geodesy/geodesic';
import { roughly } from '@/domain/flight/snapshot';
import { useMapCentre } from '@/hooks/useMapCentre';
import { usePosition } from '@/hooks/usePosition';
import type { LatLon } from '@/types/geometry';

const MOVED_M = 1000;
/** Further out, a phone shows half a continent, and its centre is nowhere in particular. */
const LOCAL_ZOOM = 5;

export type PlaceSource = 'centre' | 'position';

/**
 * The place to give conditions for. It holds still while a fix wanders, so that no request is dropped for that, and
 * while the tab is hidden, so that panning the map does not redraw the report.
 */
export function usePlace(source: PlaceSource, active: boolean) {
  const centre = useMapCentre();
  const fix = usePosition(active && source === 'position');
  const exact = source === 'position' ? fix : centre;
  const [place, setPlace] = useState<LatLon | null>(null);
  if (active && exact && (!place || distanceM(place, exact) > MOVED_M)) setPlace(roughly(exact));
  return { place: exact && place, fixedAtMs: fix?.t, zoomedOut: !!centre && centre.zoom < LOCAL_ZOOM };
}
