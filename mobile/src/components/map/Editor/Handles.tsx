import { useMemo } from 'react';
import { useMapTool, useToolShape } from '@/contexts/MapToolContext';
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
  const { kind, sketch, selected, actions } = useMapTool();
  const { dragging } = useToolShape();
  const points = sketch?.points;
  const handles = useMemo(() => (points ? handlesOf(view, points, kind === 'area') : []), [view, points, kind]);

  const events = useMemo<HandleEvents>(() => {
    const editBy = ({ action, index }: Handle, at: ScreenPoint) => ({ type: action, index, place: toPlace(view, at) });
    return {
      onTouch: pinch.begin,
      onDrag: (handle, at) => actions.drag(at && !pinch.pinched() ? editBy(handle, at) : null),
      onDrop: (handle, at) => (pinch.pinched() ? actions.drag(null) : actions.edit(editBy(handle, at))),
      onTap(handle, at) {
        if (pinch.pinched()) return;
        tick();
        if (handle.action === 'move') actions.select(handle.index);
        else if (pixelsBetween(handle, at) <= ON_DOT_PX) actions.edit(editBy(handle, handle));
        else actions.edit({ type: 'add', place: toPlace(view, at) });
      },
    };
  }, [view, actions, pinch]);

  return handles.map((handle) => (
    <HandleView
      key={`${handle.action}${handle.index}`}
      handle={handle}
      events={events}
      selected={handle.action === 'move' && handle.index === selected}
      unseen={
        !!dragging && (handle.action === 'insert' || (dragging.type === 'move' && dragging.index === handle.index))
      }
    />
  ));
}
