import { View, type ViewProps } from 'react-native';
import { isInView, toScreen } from '@/domain/map/viewport';
import type { LatLon } from '@/types/geometry';
import { centredAt } from './centredAt';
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
  return (
    <View accessible role="img" aria-label={label} style={[centredAt(at, sizePx), { borderRadius: sizePx / 2 }, style]}>
      {children}
    </View>
  );
}
