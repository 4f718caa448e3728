import { Text as NativeText, type TextProps } from 'react-native';
import { colors, fonts, fontSizes } from '@/theme';

interface Props extends TextProps {
  size?: keyof typeof fontSizes;
  color?: keyof typeof colors;
  bold?: boolean;
}

export function Text({
  size = 'body',
  color = 'ink',
  bold = size === 'title' || size === 'heading',
  style,
  ...rest
}: Props) {
  const look = { fontFamily: bold ? fonts.bold : fonts.regular, fontSize: fontSizes[size], color: colors[color] };
  return <NativeText maxFontSizeMultiplier={1.6} style={[look, style]} {...rest} />;
}
