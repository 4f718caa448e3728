import { KP_INTERVAL_MS } from '@field-mapping/contract/conditions';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/shared/Text';
import { useSettings } from '@/contexts/SettingsContext';
import type { Outlook } from '@/domain/flight/outlook';
import { readingOf } from '@/domain/flight/readings';
import { formatAgo, formatClock } from '@/utils/formatDate';
import { Figure } from './Figure';
import { KpChart } from './KpChart';
import { Section } from './Section';

export function SpaceWeather({ outlook, nowMs }: { outlook: Outlook; nowMs: number }) {
  const { settings } = useSettings();
  const { kp, kpCachedAt, s4, s4Origin, sample } = outlook;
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
                `${formatClock(newest.time)}–${formatClock(endMs)}, ${endMs > nowMs ? 'so far' : formatAgo(endMs, nowMs)}`,
                kpCachedAt
                  ? `Source: cache of ${formatAgo(kpCachedAt, nowMs)}`
                  : `Source: ${sample ? 'sample' : 'NOAA'} ${newest.source}`,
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
          {s4Origin && <Details lines={[`Measured ${formatAgo(s4Origin.time, nowMs)}`, s4Origin.station]} />}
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
