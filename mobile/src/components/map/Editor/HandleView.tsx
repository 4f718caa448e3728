import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Handle } from '@/domain/map/handles';
import { colors, touchTarget } from '@/theme';
import type { ScreenPoint } from '@/types/map';

/** Less movement than this is a tap. */
const SLOP_PX = 6;
const HALF = touchTarget / 2;

export interface HandleEvents {
  /** `at` is `null` when the drag is called off. */
  onDrag(handle: Handle, at: ScreenPoint | null): void;
  onDrop(handle: Handle, at: ScreenPoint): void;
  onTap(handle: Handle, at: ScreenPoint): void;
}

function gestureFor(handle: Handle, events: HandleEvents, show: (at: ScreenPoint | null) => void) {
  // Measured from where the finger came down: the gesture's own translation leaves out the slop on some platforms.
  let down = { absoluteX: 0, absoluteY: 0 };
  const carried = ({ absoluteX, absoluteY }: typeof down) => ({
    x: handle.x + absoluteX - down.absoluteX,
    y: handle.y + absoluteY - down.absoluteY,
  });
  const drag = Gesture.Pan()
    .runOnJS(true)
    .withTestId(`${handle.action}-${handle.index}`)
    .minDistance(SLOP_PX)
    .maxPointers(1)
    .onBegin((touch) => (down = touch))
    .onUpdate((touch) => {
      show(carried(touch));
      events.onDrag(handle, carried(touch));
    })
    .onEnd((touch, dropped) => {
      show(null);
      if (dropped) events.onDrop(handle, carried(touch));
      else events.onDrag(handle, null);
    });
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
  /** Unseen unless it is the one being dragged. */
  faded: boolean;
}

export const HandleView = memo(function HandleView({ handle, events, selected, faded }: Props) {
  const [carriedTo, setCarriedTo] = useState<ScreenPoint | null>(null);
  const gesture = useMemo(() => gestureFor(handle, events, setCarriedTo), [handle, events]);
  const { x, y } = carriedTo ?? handle;
  const isVertex = handle.action === 'move';
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label={isVertex ? `Vertex ${handle.index + 1}` : `Midpoint after vertex ${handle.index}`}
        onAccessibilityTap={() => events.onTap(handle, handle)}
        style={[styles.target, { left: x - HALF, top: y - HALF }]}
      >
        {(carriedTo || !faded) && (
          <View style={[isVertex || carriedTo ? styles.vertex : styles.midpoint, selected && styles.selected]} />
        )}
      </View>
    </GestureDetector>
  );
});

const disc = (sizePx: number, borderWidth: number) => ({
  width: sizePx,
  height: sizePx,
  borderRadius: sizePx / 2,
  borderWidth,
  borderColor: colors.ink,
  backgroundColor: colors.field,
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
  vertex: disc(22, 3),
  midpoint: disc(12, 1),
  selected: { ...disc(32, 4), backgroundColor: colors.active },
});
