import { useMemo, useState } from 'react';
import { metresPerPixel } from '@field-mapping/contract/mercator';
import { useMapTool } from '@/contexts/MapToolContext';
import { latelyPlaced, openRing } from '@/domain/draft/sketch';
import { samePlace } from '@/domain/geodesy/geodesic';
import { editedRings, handleTapped, layoutOf, THUMB_REACH_PX } from '@/domain/map/handles';
import type { Snap } from '@/domain/map/snap';
import { createSnapper } from '@/domain/map/snapper';
import { middleOf, toPlace } from '@/domain/map/viewport';
import { read } from '@/services/storage/database';
import { readShapes } from '@/services/storage/shapes';
import type { LatLon } from '@/types/geometry';
import type { SavedOutline } from '@/types/library';
import type { ScreenPoint, Viewport } from '@/types/map';
import { acceptTap } from '@/utils/doubleTap';
import { tick } from '@/utils/tick';

const snapperOf = (outlines: SavedOutline[]) => createSnapper(outlines, (ids) => read((sql) => readShapes(sql, ids)));

export const useSnapper = (outlines: SavedOutline[]) => useMemo(() => snapperOf(outlines), [outlines]);

/** What a tap means to the shape that is being edited. `snap` is the last point, if a tap put it on a saved shape. */
export function useEditorTaps(freshOutlines: () => Promise<SavedOutline[]>, touchSlid: () => boolean) {
  const { kind, sketch, selection, mending, actions } = useMapTool();
  const [caught, setCaught] = useState<Snap | null>(null);
  const [last] = latelyPlaced(sketch);

  /** Adds `exact`, or else the place at `at`, which snaps. */
  function add(view: Viewport, at: ScreenPoint, exact?: LatLon) {
    tick();
    actions.edit(async () => {
      const snapper = snapperOf(await freshOutlines());
      await snapper.ready(view, at);
      const found = exact ? null : snapper.snap(view, at);
      // A second point on the same corner would look like a lost tap.
      const snap = samePlace(found?.place, last) ? null : found;
      setCaught(snap);
      return {
        type: 'add',
        place: exact ?? snap?.place ?? toPlace(view, at),
        reachM: THUMB_REACH_PX * metresPerPixel(view.lat, view.zoom),
        findWay: snapper.wayFinder(view, at),
      };
    });
  }

  function tap(view: Viewport, at: ScreenPoint) {
    const layout = layoutOf(view, editedRings(kind, sketch.parts), { closed: kind === 'area', ...sketch, selection });
    const handle = handleTapped(layout.handles, at, mending);
    const deselects = mending && selection && handle?.type !== 'move';
    if (!acceptTap(deselects ? 'deselect' : handle ? `${handle.dot} ${handle.number}` : 'map')) return;
    if (deselects) return actions.select(null);
    if (!handle) {
      // Before Start there is nothing to mend, and a touch that may have been a nudge must not dent a finished shape.
      if (!mending || (openRing(sketch).length > 0 && !touchSlid())) add(view, at);
      return;
    }
    tick();
    const { type, ring, index } = handle;
    if (type === 'move') actions.tapVertex({ ring, index });
    else actions.edit({ type, ring, index, place: toPlace(view, handle) });
  }

  return {
    tap,
    addAtCrosshair: (view: Viewport, place: LatLon) => add(view, middleOf(view), place),
    snap: samePlace(caught?.place, last) ? caught : null,
  };
}
