import type { WeatherHour } from '@field-mapping/contract/conditions';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/shared/Text';
import { useSettings } from '@/contexts/SettingsContext';
import type { Flight } from '@/domain/flight/assess';
import { hourFigures } from '@/domain/flight/hourFigures';
import { SPEED_UNITS, systemOf } from '@/domain/units';
import { colors, space } from '@/theme';
import { formatClock } from '@/utils/formatDate';
import { spoken } from './Figure';
import { FLIGHTS } from './StatusCard';

/** A day's name over the column labels, which would otherwise have scrolled out of sight. */
export function DayHeading({ day }: { day: string }) {
  const { settings } = useSettings();
  const speed = SPEED_UNITS[systemOf(settings.units)].name;
  const units = [speed, speed, '', '%', '%', systemOf(settings.units) === 'metric' ? '°C' : '°F'];
  return (
    <View style={[styles.row, styles.heading]}>
      <Text role="heading" size="detail" bold color="onDark" style={styles.when}>
        {day}
      </Text>
      {hourFigures(undefined, settings).map(({ short }, index) => (
        <Text key={short} aria-hidden size="caption" color="onDarkMuted" style={styles.label}>
          {`${short}\n${units[index]}`}
        </Text>
      ))}
    </View>
  );
}

export function HourRow({ timeMs, weather, flight }: { timeMs: number; weather?: WeatherHour; flight: Flight }) {
  const figures = hourFigures(weather, useSettings().settings);
  const { word, fill, ink } = FLIGHTS[flight];
  const time = formatClock(timeMs);
  const label = [time, word, ...figures.map((each) => spoken(each.label, each.reading))].join('. ');
  return (
    <View accessible role="group" aria-label={label} style={[styles.row, styles.ruled]}>
      <View style={[styles.row, styles.when]}>
        <Text size="caption" color="onDarkMuted" style={styles.time}>
          {time}
        </Text>
        <Text size="caption" bold color={ink} style={[styles.verdict, { backgroundColor: fill }]}>
          {word}
        </Text>
      </View>
      {figures.map(({ short, reading }) => (
        <View key={short} style={styles.cell}>
          <Text size="detail" color={reading?.broken ? 'ink' : 'onDark'} style={reading?.broken && styles.boxed}>
            {reading?.number ?? '–'}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  heading: { alignItems: 'flex-start', paddingTop: space.s, paddingBottom: space.xs },
  ruled: { paddingVertical: space.xs, borderTopWidth: 1, borderColor: colors.cardBorder },
  when: { flex: 2.3 },
  time: { flex: 2 },
  verdict: { flex: 2.7, paddingVertical: 2, borderRadius: space.xs, textAlign: 'center' },
  label: { flex: 1, textAlign: 'center' },
  cell: { flex: 1, alignItems: 'center' },
  boxed: { marginHorizontal: -2, paddingHorizontal: 2, borderRadius: space.xs, backgroundColor: colors.warning },
});
