import { hourAt } from '@field-mapping/contract/conditions';
import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { Notice } from '@/components/shared/Notice';
import { Text } from '@/components/shared/Text';
import { useSettings } from '@/contexts/SettingsContext';
import { assess } from '@/domain/flight/assess';
import { useConditions } from '@/hooks/conditions/useConditions';
import { colors } from '@/theme';
import type { LatLon } from '@/types/geometry';
import { formatAgo } from '@/utils/formatDate';
import { FailureNotice } from './FailureNotice';
import { HourTable } from './HourTable';
import { Section } from './Section';
import { SpaceWeather } from './SpaceWeather';
import { StatusCard } from './StatusCard';
import { WeatherNow } from './WeatherNow';

const formatPlace = ({ lat, lon }: LatLon) =>
  `${Math.abs(lat).toFixed(2)}° ${lat < 0 ? 'S' : 'N'}, ${Math.abs(lon).toFixed(2)}° ${lon < 0 ? 'W' : 'E'}`;

/** All that is known of one place, kept fresh while `active`. */
export function Report({ place, active }: { place: LatLon; active: boolean }) {
  const navigation = useNavigation();
  const { settings, unreadable } = useSettings();
  const { snapshot, failure, loading, refreshing, refresh, nowMs } = useConditions(place, active);
  const filling = snapshot?.filling && !failure;
  return (
    <>
      <View style={styles.row}>
        <View style={styles.grow}>
          <Text size="detail" bold color="onDark">
            {formatPlace(snapshot ?? place)}
          </Text>
          {snapshot && (
            <Text size="detail" color="onDarkMuted">
              {`Updated ${formatAgo(Date.parse(snapshot.fetchedAt), nowMs)}${filling ? ', still filling in' : ''}`}
            </Text>
          )}
        </View>
        <IconButton icon="refresh" label="Refresh" look="onDark" onPress={refresh} disabled={refreshing && !filling} />
      </View>
      <FailureNotice failure={failure} noData="The server could not give the conditions." onRetry={refresh} />
      {unreadable && <Notice text="Your limits could not be read, so the usual ones are used." />}
      {snapshot?.sample && <Notice icon="science" text="Sample data" />}

      {snapshot ? (
        <>
          <StatusCard {...assess(snapshot, settings, nowMs)} />
          <WeatherNow snapshot={snapshot} nowMs={nowMs} />
          <Button
            label="Animated map"
            icon="play-circle-outline"
            look="light"
            onPress={() => navigation.navigate('WeatherAnimation', place)}
          />
          <SpaceWeather snapshot={snapshot} nowMs={nowMs} />
          <HourTable snapshot={snapshot} currentHour={hourAt(nowMs)} />
        </>
      ) : loading ? (
        <ActivityIndicator accessible accessibilityLabel="Loading the conditions" size="large" color={colors.onDark} />
      ) : (
        <Section title="Unavailable">
          <Text color="onDark">
            Nothing is saved for this place. Its conditions will appear once the server answers.
          </Text>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
});
