import { memo, useMemo, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Handle } from '@/domain/map/handles';
import { touchTarget } from '@/theme';
import type { ScreenPoint } from '@/types/map';
import { discs } from './discs';

/** Less movement than this is a tap. */
const SLOP_PX = 6;
const HALF = touchTarget / 2;
const ACTIVATE = Platform.select({ android: [{ name: 'activate' }] });

export interface HandleEvents {
  onTouch(): void;
  /** `at` is `null` when the drag is called off. */
  onDrag(handle: Handle, at: ScreenPoint | null): void;
  onDrop(handle: Handle, at: ScreenPoint): void;
  onTap(handle: Handle, at: ScreenPoint): void;
}

interface Touch {
  absoluteX: number;
  absoluteY: number;
}

function gestureFor(handle: Handle, events: HandleEvents, down: Touch) {
  // Measured from where the finger came down: the gesture's own translation leaves out the slop on some platforms.
  const carried = ({ absoluteX, absoluteY }: Touch) => ({
    x: handle.x + absoluteX - down.absoluteX,
    y: handle.y + absoluteY - down.absoluteY,
  });
  const drag = Gesture.Pan()
    .runOnJS(true)
    .withTestId(`${handle.action}-${handle.index}`)
    .minDistance(SLOP_PX)
    .maxPointers(1)
    .onBegin(({ absoluteX, absoluteY }) => {
      Object.assign(down, { absoluteX, absoluteY });
      events.onTouch();
    })
    .onUpdate((touch) => events.onDrag(handle, carried(touch)))
    .onEnd((touch, dropped) => (dropped ? events.onDrop(handle, carried(touch)) : events.onDrag(handle, null)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDuration(5000)
    .onStart(({ x, y }) => events.onTap(handle, { x: handle.x + x - HALF, y: handle.y + y - HALF }));
  return Gesture.Race(drag, tap);
}

interface Props {
  handle: Handle;
  events: HandleEvents;
  selected: boolean;
  unseen: boolean;
}

export const HandleView = memo(function HandleView({ handle, events, selected, unseen }: Props) {
  // It outlives the gesture, which is made anew in the middle of a drag when a vertex's height arrives.
  const [down] = useState<Touch>({ absoluteX: 0, absoluteY: 0 });
  const gesture = useMemo(() => gestureFor(handle, events, down), [handle, events, down]);
  function activate() {
    events.onTouch();
    events.onTap(handle, handle);
  }
  const isVertex = handle.action === 'move';
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label={isVertex ? `Vertex ${handle.index + 1}` : `Midpoint after vertex ${handle.index}`}
        // VoiceOver calls the first, and TalkBack the second.
        onAccessibilityTap={activate}
        accessibilityActions={ACTIVATE}
        onAccessibilityAction={activate}
        style={[styles.target, { left: handle.x - HALF, top: handle.y - HALF }]}
      >
        {!unseen && <View style={selected ? discs.selected : isVertex ? discs.vertex : discs.midpoint} />}
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: touchTarget,
    height: touchTarget,
    borderRadius: HALF,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
