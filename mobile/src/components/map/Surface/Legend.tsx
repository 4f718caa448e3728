import { memo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Text } from '@/components/shared/Text';
import { useSettings } from '@/contexts/SettingsContext';
import { scaleBar } from '@/domain/map/viewport';
import { useCredits } from '@/hooks/map/useKeptAreas';
import { colors, space } from '@/theme';
import { useLiveViewport } from './ViewportContext';

/** A phone's map puts its maker's logo and legal link in the corner, and they must stay in sight. */
export const LEGEND_BOTTOM_PX = Platform.OS === 'web' ? space.s : 36;

function ScaleBar() {
  const { label, widthPx } = scaleBar(useLiveViewport(), useSettings().settings.units, 130);
  return (
    <View accessible role="img" aria-label={`Scale ${label}`} style={styles.scale}>
      <Text size="caption" maxFontSizeMultiplier={1}>
        {label}
      </Text>
      <View style={[styles.bar, { width: widthPx }]} />
    </View>
  );
}

/** The scale bar and the base map's credits. */
export const Legend = memo(function Legend() {
  const attribution = useCredits('base');
  return (
    <View style={styles.legend}>
      <ScaleBar />
      {!!attribution && (
        <Text size="caption" numberOfLines={2} maxFontSizeMultiplier={1} style={styles.attribution}>
          {attribution}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  legend: {
    position: 'absolute',
    left: space.s,
    right: space.s,
    bottom: LEGEND_BOTTOM_PX,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: space.s,
    pointerEvents: 'none',
  },
  scale: { paddingHorizontal: space.xs, paddingBottom: space.xs, backgroundColor: colors.surface },
  bar: { height: 6, borderWidth: 2, borderTopWidth: 0, borderColor: colors.ink },
  attribution: { flexShrink: 1, paddingHorizontal: space.xs, backgroundColor: colors.surface },
});
