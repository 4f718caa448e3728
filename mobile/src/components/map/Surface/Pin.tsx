import { StyleSheet, View, type ViewProps } from 'react-native';
import { isInView, toScreen } from '@/domain/map/viewport';
import type { LatLon } from '@/types/geometry';
import { useLiveViewport } from './ViewportContext';

interface Props extends ViewProps {
  place: LatLon;
  label: string;
  sizePx: number;
}

/** A round mark centred on a place. Taps pass through it. */
export function Pin({ place, label, sizePx, style, children }: Props) {
  const view = useLiveViewport();
  const at = toScreen(view, place);
  if (!isInView(view, at, sizePx)) return null;
  const half = sizePx / 2;
  const frame = { left: at.x - half, top: at.y - half, width: sizePx, height: sizePx, borderRadius: half };
  return (
    <View accessible role="img" aria-label={label} style={[styles.pin, frame, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { position: 'absolute', alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
