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
/** In a browser the library drops the move on which a pointer leaves the view, so a held view grows out of reach. */
const HELD_PX = IN_BROWSER ? 10_000 : touchTarget;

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

function gestureFor(
  name: string,
  at: ScreenPoint,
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
    .minDistance(TAP_SLOP_PX)
    .maxPointers(1)
    .onBegin(({ x, y, absoluteX, absoluteY, pointerType }) => {
      const down = { x: at.x + x - touchTarget / 2, y: at.y + y - touchTarget / 2 };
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

interface Props extends Pick<Handle, 'x' | 'y' | 'dot' | 'number'> {
  takeHold: TakeHold;
  unseen: boolean;
}

/** A dot with a thumb-sized target around it. It stays where it is during its drag, so that its gesture is left alone. */
export const HandleView = memo(function HandleView({ x, y, dot, number, takeHold, unseen }: Props) {
  const name = dot === 'midpoint' ? `Midpoint after vertex ${number}` : `Vertex ${number}`;
  const selected = dot === 'selected';
  const [touching] = useState<Touching>({ origin: { x: 0, y: 0 } });
  const [held, setHeld] = useState(false);
  const gesture = useMemo(
    () => gestureFor(name, { x, y }, takeHold, touching, setHeld),
    [name, x, y, takeHold, touching],
  );
  // The library says nothing more of a gesture whose view has gone.
  useEffect(() => () => touching.hold?.end(false), [touching]);

  const activate = () => takeHold({ x, y }, false).tap();
  // A click goes either here or to the map, so none is lost. A new handle's gesture would be deaf for its first frame.
  function onClick({ detail: clicks, clientX, clientY, currentTarget }: MouseEvent) {
    if (clicks === 0) return activate();
    const { left, top, width, height } = currentTarget.getBoundingClientRect();
    const at = { x: x + clientX - left - width / 2, y: y + clientY - top - height / 2 };
    if (!touching.dragged) takeHold(at, false).tap();
  }
  return (
    <DragDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label={name}
        {...(IN_BROWSER ? { onClick, 'aria-pressed': selected } : { 'aria-selected': selected })}
        // VoiceOver calls the first, and TalkBack the second.
        onAccessibilityTap={activate}
        accessibilityActions={ACTIVATE}
        onAccessibilityAction={activate}
        style={[centredAt({ x, y }, held ? HELD_PX : touchTarget), styles.target]}
      >
        {!unseen && <View style={discs[dot]} />}
      </View>
    </DragDetector>
  );
});

const styles = StyleSheet.create({ target: { borderRadius: touchTarget / 2, pointerEvents: 'auto' } });
