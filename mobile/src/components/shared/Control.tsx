import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface Props extends Omit<PressableProps, 'onPress' | 'style'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** Whatever can be tapped: a button unless `role` says otherwise, which fades while pressed or disabled. */
export function Control({ onPress, style, ...rest }: Props) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [style, { opacity: rest.disabled ? 0.4 : pressed ? 0.6 : 1 }]}
      {...rest}
    />
  );
}
