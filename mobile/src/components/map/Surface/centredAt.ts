import type { ViewStyle } from 'react-native';
import type { ScreenPoint } from '@/types/map';

/** The style of a box over the map with its middle, and its content, at a point. Taps pass through it. */
export const centredAt = ({ x, y }: ScreenPoint, width: number, height = width): ViewStyle => ({
  position: 'absolute',
  left: x - width / 2,
  top: y - height / 2,
  width,
  height,
  alignItems: 'center',
  justifyContent: 'center',
  pointerEvents: 'none',
});
