import { useEffect, useRef, type ComponentProps } from 'react';
import { GestureDetector } from 'react-native-gesture-handler';
import { TAP_SLOP_PX } from '@/domain/map/viewport';

interface Props extends ComponentProps<typeof GestureDetector> {
  /** Leaves a drag up or down to the list around it. */
  touchAction?: 'pan-y';
}

/**
 * The library's detector, which also tells the browser that it has taken a drag. Chromium otherwise ends a brisk one
 * with a fling that scrolls nothing, and the next tap only stops that fling.
 */
export function DragDetector(props: Props) {
  const wrapper = useRef<HTMLDivElement>(null);
  const onlySideways = props.touchAction === 'pan-y';

  useEffect(() => {
    const listening = new AbortController();
    const { signal } = listening;
    let down: Touch | undefined;
    function claim(event: TouchEvent) {
      const now = event.targetTouches[0];
      if (!down || !now || !event.cancelable) return;
      const [x, y] = [Math.abs(now.clientX - down.clientX), Math.abs(now.clientY - down.clientY)];
      if (Math.hypot(x, y) > TAP_SLOP_PX && (x > y || !onlySideways)) event.preventDefault();
    }
    const land = (event: TouchEvent) => void (down = event.targetTouches[0]);
    wrapper.current?.addEventListener('touchstart', land, { passive: true, signal });
    wrapper.current?.addEventListener('touchmove', claim, { passive: false, signal });
    return () => listening.abort();
  }, [onlySideways]);

  return (
    <div ref={wrapper} style={NO_BOX}>
      <GestureDetector {...props} />
    </div>
  );
}

const NO_BOX = { display: 'contents' } as const;
