import { useRef } from 'react';
import type { GestureResponderEvent, NativeTouchEvent, View } from 'react-native';
import type { MapPressEvent } from 'react-native-maps';
import { useBriefState } from '@/contexts/useBriefState';
import { TAP_SLOP_PX, toPlace } from '@/domain/map/viewport';
import type { MapCanvasProps } from '@/types/map';

/** Longer than either platform waits for the second half of a double tap. */
const DOUBLE_TAP_MS = 450;

/**
 * A native map reports a press only once no second tap has followed, and takes two quick taps close together for a
 * zoom. While taps place points, they are therefore read from the touches themselves, which React Native also sees.
 */
export function useNativeTaps({ placing, movable, size, latestCamera, onTap }: MapCanvasProps) {
  const frame = useRef<View>(null);
  /** Where the only finger came down, for as long as it may still be a tap. */
  const down = useRef<NativeTouchEvent>(null);
  const [recentTap, setRecentTap] = useBriefState<NativeTouchEvent>(DOUBLE_TAP_MS);

  function track({ nativeEvent: { pageX, pageY, touches } }: GestureResponderEvent, fingers: number) {
    const strayPx = down.current ? Math.hypot(pageX - down.current.pageX, pageY - down.current.pageY) : 0;
    if (strayPx > TAP_SLOP_PX || touches.length > fingers) down.current = null;
  }

  return {
    /** For a view that holds the map and nothing else. */
    frameProps: {
      ref: frame,
      onTouchStart({ nativeEvent }: GestureResponderEvent) {
        down.current = placing && nativeEvent.touches.length === 1 ? nativeEvent : null;
        // Two fingers are no double tap, and must be able to zoom.
        if (nativeEvent.touches.length > 1) setRecentTap(null);
      },
      onTouchMove: (event: GestureResponderEvent) => track(event, 1),
      onTouchEnd(event: GestureResponderEvent) {
        track(event, 0);
        const tap = down.current;
        down.current = null;
        if (!tap) return;
        setRecentTap(tap);
        // Not the touch's own location: Android counts that from whichever of the map's inner views was hit.
        frame.current?.measure((_x, _y, _width, _height, left, top) =>
          onTap(toPlace({ ...latestCamera(), ...size }, { x: tap.pageX - left, y: tap.pageY - top })),
        );
      },
    },
    mapProps: {
      zoomEnabled: movable && !recentTap,
      onPress({ nativeEvent: { action, coordinate } }: MapPressEvent) {
        // On iOS each polygon under the finger sends a press of its own, which bubbles up to here.
        if (action === 'press' && !placing) onTap({ lat: coordinate.latitude, lon: coordinate.longitude });
      },
    },
  };
}
