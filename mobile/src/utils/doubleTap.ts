// A tap often changes what lies under the finger: Pause becomes Resume, or a sheet opens. The second half of a double
// tap must not act on that new thing, which the user has not yet seen.

/** From one touch's start to the next one's. */
const DOUBLE_TAP_MS = 550;
/** How far a thumb strays between the two. */
const DOUBLE_TAP_PX = 24;
/** A tap is reported within this long of the finger's lifting. A native map is the slowest, as it waits for a second. */
const REPORTED_MS = 1000;

interface Touch {
  pageX: number;
  pageY: number;
  /** When the touch happened, which is earlier than now if the app was busy. */
  timestamp: number;
}

/** The latest touch, until a tap accounts for it. A key press or a screen reader's action has none of its own. */
let touch: Touch | null = null;
let liftedMs = Infinity;
let lastTap: (Touch & { target: string }) | null = null;

const noteLift = () => void (liftedMs = performance.now());

/** Props for the outermost view of a window, which sees every touch and takes none. */
export const watchTouches = {
  onStartShouldSetResponderCapture({ nativeEvent: { pageX, pageY, timestamp } }: { nativeEvent: Touch }): boolean {
    touch = { pageX, pageY, timestamp };
    liftedMs = Infinity;
    return false;
  },
  onTouchEnd: noteLift,
  onTouchCancel: noteLift,
  // For a browser's mouse.
  onPointerUp: noteLift,
};

/** Whether the tap that has just ended may act. `target` names what was tapped, and changes whenever its meaning does. */
export function acceptTap(target: string): boolean {
  const tap = performance.now() - liftedMs < REPORTED_MS ? touch : null;
  touch = null;
  const stray =
    tap &&
    lastTap &&
    target !== lastTap.target &&
    tap.timestamp - lastTap.timestamp < DOUBLE_TAP_MS &&
    Math.hypot(tap.pageX - lastTap.pageX, tap.pageY - lastTap.pageY) < DOUBLE_TAP_PX;
  if (!stray) lastTap = tap && { ...tap, target };
  return !stray;
}

/** Two taps with typing between them are no double tap. */
export function forgetTap(): void {
  lastTap = null;
}
