import type { WeatherHour } from '@field-mapping/contract/conditions';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/shared/Text';
import { useSettings } from '@/contexts/SettingsContext';
import { hourFigures } from '@/domain/flight/hourFigures';
import { formatShortLength } from '@/domain/units';
import { space } from '@/theme';
import { Figure } from './Figure';
import { Section } from './Section';

const WIND_HEIGHT_M = 10;

export function WeatherNow({ hour }: { hour?: WeatherHour }) {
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

const styles = StyleSheet.create({ figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.s } });
