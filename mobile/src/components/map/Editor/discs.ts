import { StyleSheet } from 'react-native';
import { DOT_PX } from '@/domain/map/handles';
import { colors } from '@/theme';

const disc = (sizePx: number, borderWidth: number) =>
  ({
    width: sizePx,
    height: sizePx,
    borderRadius: sizePx / 2,
    borderWidth,
    borderColor: colors.ink,
    backgroundColor: colors.field,
    // In a browser a drag is tied to the element that it began on, and a dot goes away while it is dragged.
    pointerEvents: 'none',
  }) as const;

export const discs = StyleSheet.create({
  vertex: disc(DOT_PX.vertex, 3),
  midpoint: disc(DOT_PX.midpoint, 1),
  selected: { ...disc(DOT_PX.selected, 4), backgroundColor: colors.active },
  /** Hollow, so that the ground under it shows. */
  carried: {
    ...disc(DOT_PX.vertex, 3),
    borderColor: colors.onDark,
    backgroundColor: 'transparent',
    boxShadow: `0 0 0 2px ${colors.ink}`,
  },
});
