import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/shared/IconButton';
import { Text } from '@/components/shared/Text';
import { useSettings } from '@/contexts/SettingsContext';
import { SAME_PLACE_M } from '@/domain/flight/snapshot';
import { formatNumber, LENGTH_UNITS, systemOf } from '@/domain/units';
import type { PlaceConditions } from '@/hooks/conditions/useConditions';
import type { LatLon } from '@/types/geometry';
import { formatAgo } from '@/utils/formatDate';

const formatPlace = ({ lat, lon }: LatLon) =>
  `${Math.abs(lat).toFixed(2)}° ${lat < 0 ? 'S' : 'N'}, ${Math.abs(lon).toFixed(2)}° ${lon < 0 ? 'W' : 'E'}`;

/** The place, and when and how far from it the figures below were fetched. */
export function ReportHeader({ place, conditions }: { place: LatLon; conditions: PlaceConditions }) {
  const { outlook, filling, refreshing, refresh, nowMs } = conditions;
  const { name, sizeM } = LENGTH_UNITS[systemOf(useSettings().settings.units)].long;
  return (
    <View style={styles.row}>
      <View style={styles.grow}>
        <Text size="detail" bold color="onDark">
          {formatPlace(place)}
        </Text>
        {outlook && (
          <Text size="detail" color="onDarkMuted">
            {`Updated ${formatAgo(outlook.fetchedAtMs, nowMs)}${filling ? ', still filling in' : ''}`}
          </Text>
        )}
        {outlook && outlook.awayM > SAME_PLACE_M && (
          <Text size="detail" bold color="warning">
            {`Saved for a place ${formatNumber(outlook.awayM / sizeM)} ${name} away`}
          </Text>
        )}
      </View>
      <IconButton icon="refresh" label="Refresh" look="onDark" onPress={refresh} disabled={refreshing && !filling} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
});
