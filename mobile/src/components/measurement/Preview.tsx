import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MapSurface } from '@/components/map/MapSurface';
import type { previewOf } from '@/domain/map/previewOf';
import { useOverlays } from '@/hooks/geopdf/useLayers';
import { colors, radius } from '@/theme';

interface Props {
  preview: ReturnType<typeof previewOf> | undefined;
  /** Shown until there is a shape. */
  status: ReactElement;
}

/** A still map of the shape, over the GeoPDFs that are switched on. */
export function Preview({ preview, status }: Props) {
  const overlays = useOverlays();
  return (
    <View style={[styles.frame, preview && styles.still]}>
      {preview ? <MapSurface {...preview} overlays={overlays} /> : status}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 180, overflow: 'hidden', borderRadius: radius, backgroundColor: colors.card },
  still: { pointerEvents: 'none' },
});
