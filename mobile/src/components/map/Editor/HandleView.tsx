import { memo, useEffect, useMemo, useState, type MouseEvent } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, PointerType } from 'react-native-gesture-handler';
import { DragDetector } from '@/components/shared/DragDetector';
import type { Handle } from '@/domain/map/handles';
import { TAP_SLOP_PX } from '@/domain/map/viewport';
import { touchTarget } from '@/theme';
import type { ScreenPoint } from '@/types/map';
import { centredAt } from '../Surface/centredAt';
import { discs } from './discs';
import type { Hold, TakeHold } from './useHolds';

const IN_BROWSER = Platform.OS === 'web';
const ACTIVATE = Platform.select({ android: [{ name: 'activate' }] });
/**
 * In a browser the library drops the move on which a pointer leaves the view, so a held view is made too large to
 * leave.
 */
const HELD_PX = 10_000;
const MIDDLE = { x: touchTarget / 2, y: touchTarget / 2 };

interface Touch {
  absoluteX: number;
  absoluteY: number;
}

/** The touch in progress. It outlives the gesture, which is made anew if the handle moves meanwhile. */
interface Touching {
  hold?: Hold;
  dragged?: boolean;
  /** The map's top left corner in the window. */
  origin: ScreenPoint;
}

/** `corner` is the top left of the gesture's view on the map. */
function gestureFor(
  name: string,
  corner: ScreenPoint,
  enabled: boolean,
  takeHold: TakeHold,
  touching: Touching,
  setHeld: (held: boolean) => void,
) {
  // Not the gesture's own translation, which leaves out the slop on some platforms.
  const onMap = ({ absoluteX, absoluteY }: Touch) => ({
    x: absoluteX - touching.origin.x,
    y: absoluteY - touching.origin.y,
  });
  const drag = Gesture.Pan()
    .runOnJS(true)
    .withTestId(`drag ${name}`)
    .enabled(enabled)
    .minDistance(TAP_SLOP_PX)
    .maxPointers(1)
    .onBegin(({ x, y, absoluteX, absoluteY, pointerType }) => {
      const down = { x: corner.x + x, y: corner.y + y };
      touching.origin = { x: absoluteX - down.x, y: absoluteY - down.y };
      touching.hold = takeHold(down, pointerType === PointerType.TOUCH);
      touching.dragged = false;
      setHeld(true);
    })
    .onStart((touch) => {
      touching.dragged = true;
      touching.hold?.move(onMap(touch));
    })
    .onUpdate((touch) => touching.hold?.move(onMap(touch)))
    .onFinalize((_, lifted) => {
      touching.hold?.end(lifted);
      setHeld(false);
    });
  if (IN_BROWSER) return drag;
  const tap = Gesture.Tap()
    .runOnJS(true)
    .withTestId(`tap ${name}`)
    .maxDuration(5000)
    .shouldCancelWhenOutside(false)
    .onStart(() => touching.hold?.tap());
  return Gesture.Race(drag, tap);
}

interface Props extends Pick<Handle, 'x' | 'y' | 'dot' | 'number' | 'gripPx'> {
  takeHold: TakeHold;
  activate(at: ScreenPoint): void;
  unseen: boolean;
  /** A drag that began would end the touches that React Native reports, and with them the pinch. */
  pinching: boolean;
}

/**
 * A dot with a thumb-sized target around it. Only its grip takes touches, and the rest go to the map. It stays where it
 * is during its drag, so that its gesture is left alone.
 */
export const HandleView = memo(function HandleView({ x, y, dot, number, gripPx, takeHold, pinching, ...props }: Props) {
  const name = dot === 'midpoint' ? `Midpoint after vertex ${number}` : `Vertex ${number}`;
  const selected = dot === 'selected';
  const [touching] = useState<Touching>({ origin: { x: 0, y: 0 } });
  const [held, setHeld] = useState(false);
  const gesture = useMemo(
    () => gestureFor(name, { x: x - gripPx, y: y - gripPx }, !pinching, takeHold, touching, setHeld),
    [name, x, y, gripPx, pinching, takeHold, touching],
  );
  // The library sends no end event for a gesture whose view has unmounted.
  useEffect(() => () => touching.hold?.end(false), [touching]);

  const activate = () => props.activate({ x, y });
  // A click goes either here or to the map, so none is lost. A gesture on a new handle would miss clicks during its
  // first frame.
  function onClick({ detail: clicks, clientX, clientY, currentTarget }: MouseEvent) {
    if (clicks === 0) return activate();
    const { left, top, width, height } = currentTarget.getBoundingClientRect();
    const at = { x: x + clientX - left - width / 2, y: y + clientY - top - height / 2 };
    if (!touching.dragged) takeHold(at, false).tap();
  }
  const grip = centredAt(MIDDLE, held && IN_BROWSER ? HELD_PX : 2 * gripPx);
  return (
    <View
      accessible
      role="button"
      aria-label={name}
      {...(IN_BROWSER ? { onClick, 'aria-pressed': selected } : { 'aria-selected': selected })}
      // VoiceOver calls the first, and TalkBack the second.
      onAccessibilityTap={activate}
      accessibilityActions={ACTIVATE}
      onAccessibilityAction={activate}
      style={[centredAt({ x, y }, touchTarget), styles.target]}
    >
      {!props.unseen && !pinching && <View style={discs[dot]} />}
      <DragDetector gesture={gesture}>
        <View style={[grip, styles.grip]} />
      </DragDetector>
    </View>
  );
});

const styles = StyleSheet.create({
  target: { borderRadius: touchTarget / 2, pointerEvents: 'box-none' },
  grip: { borderRadius: touchTarget / 2, pointerEvents: 'auto' },
});
