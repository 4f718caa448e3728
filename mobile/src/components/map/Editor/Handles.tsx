import { useMemo } from 'react';
import { useMapTool, useToolShape } from '@/contexts/MapToolContext';
import { ringAt } from '@/domain/geodesy/parts';
import { handlesOf, type Handle } from '@/domain/map/handles';
import { pixelsBetween, toPlace } from '@/domain/map/viewport';
import type { ScreenPoint } from '@/types/map';
import { tick } from '@/utils/tick';
import { useSettledViewport } from '../Surface/ViewportContext';
import { HandleView, type HandleEvents } from './HandleView';
import type { PinchWatch } from './pinchWatch';

/** A tap farther than this from a midpoint's dot was meant for the map. */
const ON_DOT_PX = 12;

/** The vertex editor: ordinary views above the map, so that it is the same on every platform. */
export function Handles({ pinch }: { pinch: PinchWatch }) {
  const view = useSettledViewport();
  const { kind, sketch, editable, selection, actions } = useMapTool();
  const { dragging } = useToolShape();
  const ring = sketch.open;
  const points = editable ? ringAt(sketch.parts, ring) : null;
  const handles = useMemo(() => (points ? handlesOf(view, points, kind === 'area') : []), [view, points, kind]);

  const events = useMemo<HandleEvents>(() => {
    const editBy = ({ action, index }: Handle, at: ScreenPoint) => ({
      type: action,
      ring,
      index,
      place: toPlace(view, at),
    });
    return {
      onTouch: pinch.begin,
      onDrag: (handle, at) => actions.drag(at && !pinch.pinched() ? editBy(handle, at) : null),
      onDrop: (handle, at) => (pinch.pinched() ? actions.drag(null) : actions.edit(editBy(handle, at))),
      onTap(handle, at) {
        if (pinch.pinched()) return;
        tick();
        if (handle.action === 'move') actions.tapVertex({ ring, index: handle.index });
        else if (pixelsBetween(handle, at) <= ON_DOT_PX) actions.edit(editBy(handle, handle));
        else actions.edit({ type: 'add', place: toPlace(view, at) });
      },
    };
  }, [view, actions, pinch, ring]);

  return handles.map((handle) => (
    <HandleView
      key={`${handle.action}${handle.index}`}
      handle={handle}
      events={events}
      selected={handle.action === 'move' && !!selection?.indexes.includes(handle.index)}
      unseen={
        !!dragging && (handle.action === 'insert' || (dragging.type === 'move' && dragging.index === handle.index))
      }
    />
  ));
}
