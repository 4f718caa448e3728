import type { WeatherHour } from '@field-mapping/contract/conditions';
import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { Text } from '@/components/shared/Text';
import { useSettings } from '@/contexts/SettingsContext';
import { assess } from '@/domain/flight/assess';
import { hourFigures } from '@/domain/flight/hourFigures';
import { formatShortLength } from '@/domain/units';
import { useConditions } from '@/hooks/conditions/useConditions';
import { colors, space } from '@/theme';
import type { LatLon } from '@/types/geometry';
import { FailureNotice } from './FailureNotice';
import { Figure } from './Figure';
import { HourTable } from './HourTable';
import { ReportHeader } from './ReportHeader';
import { Section } from './Section';
import { SpaceWeather } from './SpaceWeather';
import { StatusCard } from './StatusCard';

/** A forecast is published on a whole five minutes, so the table finds it too old when the summary does. */
const TABLE_TICK_MS = 5 * 60_000;

const WIND_HEIGHT_M = 10;

function WeatherNow({ hour }: { hour?: WeatherHour }) {
  const { settings } = useSettings();
  const height = formatShortLength(WIND_HEIGHT_M, settings.units);
  const note = `Wind is forecast for ${height} above ground, and is often stronger higher up. Rain chance is an estimate.`;
  return (
    <Section title="Weather now" note={hour && note}>
      {hour ? (
        <View style={styles.figures}>
          {hourFigures(hour, settings).map(({ label, reading }) => (
            <Figure key={label} label={label} reading={reading} />
          ))}
        </View>
      ) : (
        <Text color="onDark">Unavailable</Text>
      )}
    </Section>
  );
}

/** All that is known of one place, kept fresh while `active`. */
export function Report({ place, active }: { place: LatLon; active: boolean }) {
  const navigation = useNavigation();
  const { settings, unreadable } = useSettings();
  const conditions = useConditions(place, active);
  const { outlook, failure, loading, tooManyRegions, refresh, nowMs } = conditions;
  const assessment = outlook && assess(outlook, settings, nowMs);
  return (
    <>
      <ReportHeader place={place} conditions={conditions} />
      <FailureNotice failure={tooManyRegions ? 'tooManyRegions' : failure} onRetry={refresh} />
      {unreadable && <Notice text="Your limits could not be read, so the usual ones are used." />}
      {outlook?.sample && <Notice icon="science" text="Sample data" />}

      {outlook && assessment ? (
        <>
          <StatusCard {...assessment} kpAlone={outlook.s4 === null && outlook.kp.length > 0} />
          <WeatherNow hour={outlook.hours[0]?.weather} />
          <Button
            label="Animated map"
            icon="play-circle-outline"
            look="light"
            onPress={() => navigation.navigate('WeatherAnimation', place)}
          />
          <SpaceWeather outlook={outlook} nowMs={nowMs} />
          <HourTable outlook={outlook} nowMs={nowMs - (nowMs % TABLE_TICK_MS)} flightNow={assessment.flight} />
        </>
      ) : loading ? (
        <ActivityIndicator accessible accessibilityLabel="Loading the conditions" size="large" color={colors.onDark} />
      ) : (
        <Section title="Unavailable">
          <Text color="onDark">Nothing is saved yet. The conditions will appear once the server answers.</Text>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({ figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.s } });
