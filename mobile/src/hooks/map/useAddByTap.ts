import { useState } from 'react';
import { useMapTool } from '@/contexts/MapToolContext';
import { ringAt } from '@/domain/geodesy/parts';
import { samePlace } from '@/domain/geodesy/geodesic';
import { toPlace } from '@/domain/map/viewport';
import type { LatLon } from '@/types/geometry';
import type { SavedOutline } from '@/types/library';
import type { ScreenPoint, Viewport } from '@/types/map';
import { createSerial } from '@/utils/serial';
import { tick } from '@/utils/tick';
import { snapperOf } from './useSnapper';

/** Adds a point for each tap, on a saved shape if one is near. `snapped` is the last point, if it was put on one. */
export function useAddByTap(freshOutlines: () => Promise<SavedOutline[]>) {
  const { sketch, actions } = useMapTool();
  // A tap may have to wait for a neighbour's points to be read, and the next must not overtake it.
  const [inTurn] = useState(createSerial);
  const [caught, setCaught] = useState<LatLon>();
  const last = ringAt(sketch.parts, sketch.open).at(-1);

  function addAt(view: Viewport, at: ScreenPoint) {
    tick();
    void inTurn(async () => {
      const snapper = snapperOf(await freshOutlines());
      await snapper.ready(view, at);
      const found = snapper.snap(view, at)?.place;
      // A second point on the same corner would look like a lost tap.
      const place = samePlace(found, last) ? undefined : found;
      setCaught(place);
      actions.edit({ type: 'add', place: place ?? toPlace(view, at) });
    });
  }
  return { addAt, snapped: samePlace(caught, last) ? caught : undefined };
}
