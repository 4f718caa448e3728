import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, space } from '@/theme';

/** A translucent card for navy pages. */
export function Card({ style, ...rest }: ViewProps) {
  return <View style={[styles.card, style]} {...rest} />;
}

const styles = StyleSheet.create({
  card: {
    gap: space.s,
    padding: space.m,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radius,
    backgroundColor: colors.card,
  },
});
