import { HOUR_MS } from '@field-mapping/contract/conditions';
import { format } from 'date-fns/format';
import { memo } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/shared/Text';
import { useSettings } from '@/contexts/SettingsContext';
import { hourFigures } from '@/domain/flight/hourFigures';
import { SPEED_UNITS } from '@/domain/units';
import { weatherAt, type Snapshot } from '@/domain/flight/snapshot';
import { colors, space } from '@/theme';
import { spoken } from './Figure';
import { Section } from './Section';

const HOURS = 24;
/** At the usual text size. With larger text the table scrolls sideways. */
const MIN_WIDTH = 290;

/** Its 144 figures are not drawn again at each tick of the clock or move of the map, which go on behind other tabs. */
export const HourTable = memo(function HourTable({
  snapshot,
  currentHour,
}: {
  snapshot: Snapshot;
  currentHour: number;
}) {
  const { settings } = useSettings();
  const { fontScale } = useWindowDimensions();
  const timesMs = Array.from({ length: HOURS }, (_, index) => (currentHour + index + 1) * HOUR_MS);
  if (!timesMs.some((timeMs) => weatherAt(snapshot, timeMs))) return null;

  const speed = SPEED_UNITS[settings.units].name;
  const units = [speed, speed, '', '%', '%', settings.units === 'metric' ? '°C' : '°F'];
  return (
    <Section title="Next 24 h" note="A boxed figure is over your limit.">
      <ScrollView horizontal contentContainerStyle={styles.scrolled}>
        <View style={[styles.scrolled, { minWidth: MIN_WIDTH * fontScale }]}>
          <View aria-hidden style={styles.row}>
            <View style={styles.time} />
            {hourFigures(undefined, settings).map(({ short }, index) => (
              <Text key={short} size="caption" color="onDarkMuted" style={styles.label}>
                {`${short}\n${units[index]}`}
              </Text>
            ))}
          </View>
          {timesMs.map((timeMs) => {
            const figures = hourFigures(weatherAt(snapshot, timeMs), settings);
            const time = format(timeMs, 'HH:mm');
            const label = [time, ...figures.map((each) => spoken(each.label, each.reading))].join('. ');
            return (
              <View key={timeMs} accessible role="group" aria-label={label} style={[styles.row, styles.ruled]}>
                <Text size="detail" color="onDarkMuted" style={styles.time}>
                  {time}
                </Text>
                {figures.map(({ short, reading }) => (
                  <View key={short} style={styles.cell}>
                    <Text
                      size="detail"
                      color={reading?.broken ? 'ink' : 'onDark'}
                      style={[styles.figure, reading?.broken && styles.boxed]}
                    >
                      {reading?.number ?? '–'}
                    </Text>
                  </View>
                ))}
              </View>
            );
          })}
        </View>
      </ScrollView>
    </Section>
  );
});

const styles = StyleSheet.create({
  scrolled: { flexGrow: 1 },
  row: { flexDirection: 'row', paddingVertical: space.xs },
  ruled: { borderTopWidth: 1, borderColor: colors.cardBorder },
  time: { flex: 1 },
  label: { flex: 1, textAlign: 'center' },
  cell: { flex: 1, alignItems: 'center' },
  figure: { paddingHorizontal: 2 },
  boxed: { borderRadius: space.xs, backgroundColor: colors.warning },
});
