import { FRAME_BANDS, type WeatherLayer } from '@field-mapping/contract/conditions';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/shared/Text';
import { useSettings } from '@/contexts/SettingsContext';
import { formatTrimmed, SPEED_UNITS, systemOf } from '@/domain/units';
import { space } from '@/theme';
import { FRAME_OPACITY } from '@/types/weatherPage';

const RAIN_UNITS = { metric: { name: 'mm/h', size: 1 }, imperial: { name: 'in/h', size: 25.4 } };

/** Each colour, over the value that it starts at. */
export function Legend({ layer }: { layer: WeatherLayer }) {
  const { name, size } = (layer === 'rain' ? RAIN_UNITS : SPEED_UNITS)[systemOf(useSettings().settings.units)];
  const bands = FRAME_BANDS[layer].map(({ from, color }) => ({
    color,
    start: formatTrimmed(+(from / size).toPrecision(2), 4),
  }));
  const label = `Legend: ${layer} in ${name}, from pale at ${bands[0]?.start} to dark at ${bands.at(-1)?.start} and over`;
  return (
    <View accessible role="img" aria-label={label} style={styles.legend}>
      <Text size="caption" bold style={styles.unit}>
        {name}
      </Text>
      {bands.map(({ color, start }) => (
        <View key={color} style={styles.band}>
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <Text size="caption">{start}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'flex-end' },
  unit: { marginRight: space.s },
  band: { flex: 1 },
  swatch: { height: space.m, opacity: FRAME_OPACITY },
});
