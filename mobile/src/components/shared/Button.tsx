import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, space, touchTarget } from '@/theme';
import { Control } from './Control';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** `light` and `outlineLight` are for navy pages. */
const LOOKS = {
  primary: { fill: colors.ink, border: colors.ink, text: 'onDark' },
  outline: { fill: 'transparent', border: colors.ink, text: 'ink' },
  danger: { fill: colors.danger, border: colors.danger, text: 'onDark' },
  light: { fill: colors.surface, border: colors.surface, text: 'ink' },
  outlineLight: { fill: 'transparent', border: colors.onDark, text: 'onDark' },
} as const;

const SMALL = { size: 'caption', maxFontSizeMultiplier: 1 } as const;

interface Props {
  label: string;
  onPress(): void;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  /** Small type, for a label of two lines in a narrow button. */
  small?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, look = 'primary', icon, small, style, ...control }: Props) {
  const { fill, border, text } = LOOKS[look];
  return (
    <Control
      aria-label={label}
      style={[styles.button, { backgroundColor: fill, borderColor: border }, style]}
      {...control}
    >
      {icon && <Icon name={icon} color={text} size={20} />}
      <Text bold tight color={text} {...(small && SMALL)} style={[styles.label, small && styles.small]}>
        {label}
      </Text>
    </Control>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    borderWidth: 2,
    borderRadius: radius,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  small: { lineHeight: 14 },
});
