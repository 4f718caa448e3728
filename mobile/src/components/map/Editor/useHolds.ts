import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { useMapTool } from '@/contexts/MapToolContext';
import type { DragEdit } from '@/domain/draft/edits';
import { ringAt } from '@/domain/geodesy/parts';
import { startCarrying } from '@/domain/map/carry';
import { GRIP_PX, handleHeld, type Handle } from '@/domain/map/handles';
import { isNewSnap, type Snap } from '@/domain/map/snap';
import type { Snapper } from '@/domain/map/snapper';
import { toPlace, toScreen } from '@/domain/map/viewport';
import { distance } from '@/domain/plane';
import type { ScreenPoint, Viewport } from '@/types/map';
import { tick } from '@/utils/tick';
import type { Touches } from './useTouches';

/** One finger on a handle, from landing to lifting. */
export interface Hold {
  move(pointer: ScreenPoint): void;
  /** Keeps the point where it was last shown if the finger `lifted`. Any other end takes the drag back. */
  end(lifted: boolean): void;
  tap(): void;
}

export type TakeHold = (down: ScreenPoint, byFinger: boolean) => Hold;

export interface MapLinks {
  snapper: Snapper;
  touches: Touches;
  onTap(view: Viewport, at: ScreenPoint): void;
  onHold(held: boolean): void;
}

/** Turns touches on `handles` into edits. `snap` is where the dragged point lies on a saved shape. */
export function useHolds(view: Viewport, handles: Handle[], links: MapLinks) {
  const { sketch, actions } = useMapTool();
  const [shownSnap, showSnap] = useState<Snap | null>(null);
  const scene = { view, handles, sketch, actions, ...links };
  const latest = useRef(scene);
  useLayoutEffect(() => void (latest.current = scene));

  const takeHold = useCallback<TakeHold>((down, byFinger) => {
    const { view, handles, snapper, touches, onHold } = latest.current;
    const handle = handleHeld(handles, down);
    const carry = startCarrying(view, handle ?? down, down, byFinger);
    const pointCount = () => handle && ringAt(latest.current.sketch.parts, handle.ring).length;
    const countAtStart = pointCount();
    // If the other hand has pressed Undo, the handle's index may mean another point.
    const isCalledOff = () => touches.pinched() || pointCount() !== countAtStart;
    let shown: DragEdit | null = null;
    let snap: Snap | null = null;
    touches.landOnHandle();
    onHold(true);
    void snapper.ready(view, down);

    function end(lifted: boolean) {
      const { actions } = latest.current;
      if (shown && lifted && !isCalledOff())
        actions.edit({ ...shown, findWay: snapper.wayFinder(view, toScreen(view, shown.place)) });
      else if (shown) actions.drag(null);
      shown = null;
      onHold(false);
    }

    return {
      end,
      move(pointer) {
        if (!handle || isCalledOff()) return end(false);
        const { type, ring, index } = handle;
        // A nudge that happens to start on a midpoint adds nothing.
        if (type === 'insert' && !shown && distance(down, pointer) < GRIP_PX) return;
        const at = carry(pointer);
        const before = snap;
        snap = snapper.snap(view, at);
        if (isNewSnap(snap, before)) tick();
        showSnap(snap);
        shown = { type, ring, index, place: snap?.place ?? toPlace(view, at) };
        latest.current.actions.drag(shown);
      },
      tap() {
        onHold(false);
        if (!touches.pinched() && !touches.nudged()) latest.current.onTap(view, down);
      },
    };
  }, []);

  /** For a key or a screen reader. */
  const activate = useCallback((at: ScreenPoint) => latest.current.onTap(latest.current.view, at), []);

  return { takeHold, activate, snap: shownSnap };
}
