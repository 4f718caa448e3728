import { useId } from 'react';
// eslint-disable-next-line no-restricted-imports -- this is the guarded one
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { acceptTap } from '@/utils/doubleTap';

interface Props extends Omit<PressableProps, 'onPress' | 'style'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  /** For a control with nothing of its own to fade. */
  pressedStyle?: StyleProp<ViewStyle>;
}

/**
 * Whatever can be tapped: a button unless `role` says otherwise, which fades while pressed or disabled. It ignores the
 * second half of a double tap, unless the first was on it too and its name and state are still the same.
 */
export function Control({ onPress, style, pressedStyle, ...rest }: Props) {
  const meaning = [useId(), ...Object.entries(rest).filter(([prop]) => prop.startsWith('aria-'))];
  return (
    <Pressable
      role="button"
      onPress={() => acceptTap(meaning.join()) && onPress()}
      style={({ pressed }) => [style, pressed && pressedStyle, { opacity: rest.disabled ? 0.4 : pressed ? 0.6 : 1 }]}
      {...rest}
    />
  );
}
