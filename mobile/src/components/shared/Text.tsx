import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { colors, fonts, fontSizes, maxTextScale } from '@/theme';

interface Props extends TextProps {
  size?: keyof typeof fontSizes;
  color?: keyof typeof colors;
  bold?: boolean;
  /** Grows less with large text, for where there is no room to wrap. */
  tight?: boolean;
}

export function Text({
  size = 'body',
  color = 'ink',
  bold = size === 'title' || size === 'heading',
  tight,
  style,
  ...rest
}: Props) {
  const look = { fontFamily: bold ? fonts.bold : fonts.regular, fontSize: fontSizes[size], color: colors[color] };
  return (
    <NativeText
      maxFontSizeMultiplier={tight ? maxTextScale.bar : maxTextScale.page}
      style={[styles.text, look, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  // A phone's defaults. A browser would let one long word widen its row, and squeeze the text beside it.
  text: { minWidth: 0, flexShrink: 0 },
});
