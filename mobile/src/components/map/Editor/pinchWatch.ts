import type { GestureResponderEvent } from 'react-native';

export type PinchWatch = ReturnType<typeof createPinchWatch>;

/** Tells a finger that edits from one of a pinch that fell on a handle. A handle's gesture sees only its own finger. */
export function createPinchWatch() {
  let fingers = 0;
  let most = 0;
  function count({ nativeEvent }: GestureResponderEvent) {
    fingers = nativeEvent.touches.length;
    most = Math.max(most, fingers);
  }
  return {
    /** For a view that holds both the map and the handles. */
    touchProps: { onTouchStart: count, onTouchEnd: count, onTouchCancel: count },
    begin: () => void (most = fingers),
    /** Whether a second finger has been down since `begin`. */
    pinched: () => most > 1,
  };
}
