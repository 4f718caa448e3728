import { useMemo, type ReactNode } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { space } from '@/theme';
import { DragDetector } from './DragDetector';

interface Props {
  /** Tests find its gestures as "NAME-drag" and "NAME-tap". */
  name: string;
  /** `x` is in pixels from the child's left edge. */
  onTouch(x: number): void;
  children: ReactNode;
}

/** Reports a tap or a sideways drag on its child. A drag up or down is left to the list around it. */
export function SidewaysTouch({ name, onTouch, children }: Props) {
  const touch = useMemo(() => {
    const report = ({ x }: { x: number }) => onTouch(x);
    const drag = Gesture.Pan()
      .withTestId(`${name}-drag`)
      .runOnJS(true)
      .activeOffsetX([-space.s, space.s])
      .failOffsetY([-space.s, space.s]);
    const tap = Gesture.Tap().withTestId(`${name}-tap`).runOnJS(true).maxDuration(5000).maxDistance(space.s);
    return Gesture.Race(drag.onStart(report).onUpdate(report), tap.onStart(report));
  }, [name, onTouch]);
  return (
    <DragDetector gesture={touch} touchAction="pan-y">
      {children}
    </DragDetector>
  );
}
