import { useEffect, useState } from 'react';
import { Platform, type GestureResponderEvent, type View } from 'react-native';
import { pinchedCamera, type Fingers } from '@/domain/map/carry';
import { TAP_SLOP_PX } from '@/domain/map/viewport';
import { distance } from '@/domain/plane';
import type { MapControl } from '@/hooks/map/useMapCamera';
import type { ScreenPoint, Viewport } from '@/types/map';

const IN_BROWSER = Platform.OS === 'web';
/** A tap may slide a little. A touch that moves farther than this and lasts longer is a nudge of the map or a point. */
const NUDGE = { px: 3, ms: 300 };

/** A phone's touch has `timestamp`, and a browser's pointer `timeStamp`. */
type Contact = { nativeEvent: { pageX: number; pageY: number; timestamp?: number; timeStamp?: number } };

const pointOf = ({ pageX, pageY }: Contact['nativeEvent']): ScreenPoint => ({ x: pageX, y: pageY });
const timeOf = ({ nativeEvent }: Contact): number => nativeEvent.timestamp ?? nativeEvent.timeStamp ?? 0;

export type Touches = ReturnType<typeof watchTouches>;

function watchTouches(onPinch: (from: Viewport | null) => void) {
  let map: MapControl | null = null;
  let frame: View | null = null;
  let origin = { x: 0, y: 0 };
  let pinch: { view: Viewport; fingers: ScreenPoint[] } | null = null;
  let fingers: ScreenPoint[] = [];
  let mostFingers = 0;
  let onHandle = false;
  let down = { x: 0, y: 0, ms: 0 };
  let slid = false;
  let nudged = false;

  const onMap = (two: ScreenPoint[]) => two.map(({ x, y }) => ({ x: x - origin.x, y: y - origin.y })) as Fingers;
  function zoomByFingers() {
    const pinches = onHandle && fingers.length === 2;
    if (IN_BROWSER || !map || (!pinches && !pinch)) return;
    if (pinches && pinch) return map.moveTo(pinchedCamera(pinch.view, onMap(pinch.fingers), onMap(fingers)));
    pinch = pinches ? { view: map.viewport(), fingers } : null;
    frame?.measure((_x, _y, _width, _height, x, y) => (origin = { x, y }));
    onPinch(pinch?.view ?? null);
  }
  function count({ nativeEvent }: GestureResponderEvent) {
    fingers = Array.from(nativeEvent.touches, pointOf);
    mostFingers = Math.max(mostFingers, fingers.length);
    if (fingers.length === 0) onHandle = false;
    zoomByFingers();
  }
  function land(event: Contact) {
    down = { ...pointOf(event.nativeEvent), ms: timeOf(event) };
    slid = nudged = false;
  }
  function follow(event: Contact) {
    const movedPx = distance(down, pointOf(event.nativeEvent));
    slid ||= movedPx > NUDGE.px;
    nudged ||= movedPx > TAP_SLOP_PX || (slid && timeOf(event) - down.ms > NUDGE.ms);
  }

  return {
    /** For a view that holds both the map and the handles. */
    frameProps: {
      ref: (view: View | null) => void (frame = view),
      collapsable: false,
      onTouchStart: count,
      onTouchMove: count,
      onTouchEnd: count,
      onTouchCancel: count,
      ...(IN_BROWSER
        ? { onPointerDown: land, onPointerUp: follow }
        : { onTouchStartCapture: land, onTouchMoveCapture: follow, onTouchEndCapture: follow }),
    },
    steer: (control: MapControl | null) => void (map = control),
    landOnHandle() {
      mostFingers = fingers.length;
      onHandle = true;
      zoomByFingers();
    },
    /** Whether a second finger has been down since one landed on a handle. */
    pinched: () => mostFingers > 1,
    /** Whether the last touch was a deliberate move, though too short to start a pan or a drag. */
    nudged: () => nudged,
    /** Whether it moved at all. A quick nudge cannot be told from a tap that slid. */
    slid: () => slid,
  };
}

/**
 * Watches all fingers on the map and its handles, since each of those sees only its own. A phone's map cannot zoom by a
 * finger that it does not see, so such a pinch is carried out here. `pinchedFrom` is the view in which it began.
 */
export function useTouches(map: MapControl | null) {
  const [pinchedFrom, setPinchedFrom] = useState<Viewport | null>(null);
  const [touches] = useState(() => watchTouches(setPinchedFrom));
  useEffect(() => touches.steer(map), [touches, map]);
  return { touches, pinchedFrom };
}
