import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { toScreen } from '@/domain/map/viewport';
import { useLiveViewport, useSettledViewport } from './ViewportContext';

/** Holds views placed for the settled map, and carries them along as one during a pan. A pinch hides them, unless the layer `zooms`. */
export function Anchored({ zooms = false, children }: { zooms?: boolean; children: ReactNode }) {
  const live = useLiveViewport();
  const settled = useSettledViewport();
  const { x, y } = toScreen(live, settled);
  const moved = {
    opacity: zooms || Math.abs(live.zoom - settled.zoom) < 0.01 ? 1 : 0,
    transform: [
      { translateX: x - live.width / 2 },
      { translateY: y - live.height / 2 },
      { scale: zooms ? 2 ** (live.zoom - settled.zoom) : 1 },
    ],
  };
  // A phone would otherwise drop this view at rest, and take its children out and put them back at every pan.
  return (
    <View collapsable={false} style={[StyleSheet.absoluteFill, styles.layer, moved]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { pointerEvents: 'box-none' } });
