import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/shared/Text';
import { useSettings } from '@/contexts/SettingsContext';
import { formatPlace, formatWayTo } from '@/domain/coordinates/wayTo';
import { colors, space } from '@/theme';
import type { LatLon } from '@/types/geometry';
import { LEGEND_BOTTOM_PX } from './Legend';

const SCALE_BAR_PX = 32;

/** A place's coordinates and the way to it from the position dot, above the scale bar. Taps pass through it. */
export function PlaceGuide({ place, position }: { place: LatLon; position: LatLon | null }) {
  const { units } = useSettings().settings;
  return (
    <View testID="place-guide" style={styles.guide}>
      <Text size="detail" color="onDark" tight>
        {formatPlace(place)}
      </Text>
      <Text size="detail" color="onDark" bold={!!position} tight>
        {position ? `${formatWayTo(place, position, units)} of you` : 'Recentre shows the way to it'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: {
    position: 'absolute',
    left: space.s,
    bottom: LEGEND_BOTTOM_PX + SCALE_BAR_PX,
    paddingHorizontal: space.xs,
    borderRadius: space.xs,
    backgroundColor: colors.ink,
    pointerEvents: 'none',
  },
});
