import { KP_INTERVAL_MS } from '@field-mapping/contract/conditions';
import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/shared/Text';
import { useSettings } from '@/contexts/SettingsContext';
import { readingOf } from '@/domain/flight/readings';
import type { Snapshot } from '@/domain/flight/snapshot';
import { formatAgo } from '@/utils/formatDate';
import { Figure } from './Figure';
import { KpChart } from './KpChart';
import { Section } from './Section';

export function SpaceWeather({ snapshot, nowMs }: { snapshot: Snapshot; nowMs: number }) {
  const { settings } = useSettings();
  const { kp, s4, s4Origin, sample } = snapshot;
  const newest = kp.at(-1);
  const endMs = newest ? Date.parse(newest.time) + KP_INTERVAL_MS : 0;
  return (
    <Section title="Space weather">
      {newest ? (
        <>
          <View style={styles.row}>
            <Figure label="Kp" reading={readingOf('kp', newest.value, settings)} />
            <Details
              lines={[
                `${format(newest.time, 'HH:mm')}–${format(endMs, 'HH:mm')}, ${endMs > nowMs ? 'so far' : formatAgo(endMs, nowMs)}`,
                `Source: ${sample ? 'sample' : 'NOAA'} ${newest.source}`,
              ]}
            />
          </View>
          <KpChart kp={kp} newest={newest} />
        </>
      ) : (
        <Figure label="Kp" reading={{ text: 'Unavailable' }} />
      )}
      {s4 !== null && (
        <View style={styles.row}>
          <Figure label="S4" reading={readingOf('s4', s4, settings)} />
          {s4Origin && (
            <Details lines={[`Measured ${formatAgo(Date.parse(s4Origin.time), nowMs)}`, s4Origin.station]} />
          )}
        </View>
      )}
    </Section>
  );
}

function Details({ lines }: { lines: string[] }) {
  return (
    <View style={styles.details}>
      {lines.map((line) => (
        <Text key={line} size="detail" color="onDark" style={styles.line}>
          {line}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  details: { flex: 1 },
  line: { textAlign: 'right' },
});
