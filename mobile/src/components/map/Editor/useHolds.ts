import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { useMapTool } from '@/contexts/MapToolContext';
import type { DragEdit } from '@/domain/draft/edits';
import { ringAt } from '@/domain/geodesy/parts';
import { startCarrying } from '@/domain/map/carry';
import { handleNearest, isOnDot, type Handle } from '@/domain/map/handles';
import { isNewSnap, type Snap } from '@/domain/map/snap';
import type { Snapper } from '@/domain/map/snapper';
import { toPlace } from '@/domain/map/viewport';
import type { ScreenPoint, Viewport } from '@/types/map';
import { acceptTap } from '@/utils/doubleTap';
import { tick } from '@/utils/tick';
import type { PinchWatch } from './pinchWatch';

/** One finger on a handle, from landing to lifting. */
export interface Hold {
  move(pointer: ScreenPoint): void;
  /** Keeps the point where it was last shown if the finger `lifted`. Any other end takes the drag back. */
  end(lifted: boolean): void;
  tap(): void;
}

export type TakeHold = (down: ScreenPoint, byFinger: boolean) => Hold;

export interface Surroundings {
  snapper: Snapper;
  pinch: PinchWatch;
  /** A tap that fell on a handle's target, but not on its dot. */
  onMapTap(view: Viewport, at: ScreenPoint): void;
  onHold(held: boolean): void;
}

/** Turns touches on `handles` into edits. `snapped` says whether the dragged point lies on a saved shape. */
export function useHolds(view: Viewport, handles: Handle[], surroundings: Surroundings) {
  const { sketch, actions } = useMapTool();
  const [snapped, setSnapped] = useState(false);
  const scene = { view, handles, sketch, actions, ...surroundings };
  const latest = useRef(scene);
  useLayoutEffect(() => void (latest.current = scene));

  const takeHold = useCallback<TakeHold>((down, byFinger) => {
    const { view, handles, actions, snapper, pinch, onMapTap, onHold } = latest.current;
    const handle = handleNearest(handles, down);
    const { type, ring, index } = handle;
    const carry = startCarrying(view, handle, down, byFinger);
    const pointCount = () => ringAt(latest.current.sketch.parts, ring).length;
    const countAtStart = pointCount();
    // If the other hand has pressed Undo, `index` may mean another point.
    const isCalledOff = () => pinch.pinched() || pointCount() !== countAtStart;
    let shown: DragEdit | null = null;
    let snap: Snap | null = null;
    pinch.begin();
    onHold(true);
    void snapper.ready(view, handle);

    function end(lifted: boolean) {
      const { actions } = latest.current;
      if (shown && lifted && !isCalledOff()) actions.edit(shown);
      else if (shown) actions.drag(null);
      shown = null;
      onHold(false);
    }

    return {
      end,
      move(pointer) {
        if (isCalledOff()) return end(false);
        const at = carry(pointer);
        const before = snap;
        snap = snapper.snap(view, at);
        if (isNewSnap(snap, before)) tick();
        setSnapped(snap !== null);
        shown = { type, ring, index, place: snap?.place ?? toPlace(view, at) };
        latest.current.actions.drag(shown);
      },
      tap() {
        onHold(false);
        if (pinch.pinched()) return;
        if (!isOnDot(handle, down)) return onMapTap(view, down);
        if (!acceptTap(`${handle.dot} ${handle.number}`)) return;
        tick();
        if (type === 'move') actions.tapVertex({ ring, index });
        else actions.edit({ type, ring, index, place: toPlace(view, handle) });
      },
    };
  }, []);

  return { takeHold, snapped };
}
