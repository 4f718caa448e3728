import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/shared/IconButton';
import { Text } from '@/components/shared/Text';
import { useSettings } from '@/contexts/SettingsContext';
import { formatPlace, formatWayTo } from '@/domain/coordinates/wayTo';
import { useSnackbarsHeight } from '@/hooks/useScreenSpace';
import { colors, space } from '@/theme';
import type { LatLon } from '@/types/geometry';
import { LEGEND_BOTTOM_PX } from './Legend';
import { Pin } from './Pin';

const SCALE_BAR_PX = 32;

interface Props {
  place: LatLon;
  position: LatLon | null;
  onDismiss?(): void;
}

/**
 * A place's coordinates and the way to it from the position dot, above the scale bar and any snackbars. Taps pass
 * through its text.
 */
export function PlaceGuide({ place, position, onDismiss }: Props) {
  const { units } = useSettings().settings;
  const bottom = Math.max(LEGEND_BOTTOM_PX + SCALE_BAR_PX, useSnackbarsHeight() + space.m);
  return (
    <View testID="place-guide" style={[styles.guide, { bottom }]}>
      <View style={styles.text}>
        <Text size="detail" color="onDark" tight>
          {formatPlace(place)}
        </Text>
        <Text size="detail" color="onDark" bold={!!position} tight>
          {position ? `${formatWayTo(place, position, units)} of you` : 'Recentre shows the way to it'}
        </Text>
      </View>
      {onDismiss && <IconButton look="onDark" icon="close" label="Dismiss marked place" onPress={onDismiss} />}
    </View>
  );
}

/** A ring, so that the place itself stays in sight. */
export const PlaceMark = ({ place }: { place: LatLon }) => (
  <Pin place={place} label="Marked place" sizePx={28} style={styles.mark} />
);

const styles = StyleSheet.create({
  guide: {
    position: 'absolute',
    left: space.s,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: space.xs,
    backgroundColor: colors.ink,
    pointerEvents: 'box-none',
  },
  text: { paddingHorizontal: space.xs, pointerEvents: 'none' },
  mark: {
    borderWidth: 5,
    borderColor: colors.warning,
    boxShadow: `0 0 0 2px ${colors.ink}, inset 0 0 0 2px ${colors.ink}`,
  },
});
