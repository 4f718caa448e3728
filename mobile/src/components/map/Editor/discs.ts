import { StyleSheet } from 'react-native';
import { colors } from '@/theme';

export const VERTEX_PX = 22;

const disc = (sizePx: number, borderWidth: number) => ({
  width: sizePx,
  height: sizePx,
  borderRadius: sizePx / 2,
  borderWidth,
  borderColor: colors.ink,
  backgroundColor: colors.field,
});

export const discs = StyleSheet.create({
  vertex: disc(VERTEX_PX, 3),
  midpoint: disc(12, 1),
  selected: { ...disc(32, 4), backgroundColor: colors.active },
});
