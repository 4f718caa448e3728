import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';
import type { Assessment } from '@/domain/flight/assess';
import { colors, radius, space } from '@/theme';

/** Each level has its own shape and word as well as its colour. */
const FINE = { icon: 'check-circle', fill: colors.good, ink: 'ink' } as const;
const DOUBTFUL = { icon: 'warning', fill: colors.warning, ink: 'ink' } as const;
const BAD = { icon: 'dangerous', fill: colors.danger, ink: 'onDark' } as const;

export const FLIGHTS = {
  go: { ...FINE, word: 'Go' },
  caution: { ...DOUBTFUL, word: 'Caution' },
  nogo: { ...BAD, word: 'No-go' },
} as const;

const RISKS = {
  low: { ...FINE, word: 'Low' },
  moderate: { ...DOUBTFUL, word: 'Moderate' },
  high: { ...BAD, word: 'High' },
  unknown: { icon: 'help', fill: colors.rule, ink: 'ink', word: 'Unknown' },
} as const;

/** The flight summary with its reasons, and the GNSS risk badge. */
export function StatusCard({ flight, gnssRisk, reasons, kpAlone }: Assessment & { kpAlone: boolean }) {
  const { icon, fill, ink, word } = FLIGHTS[flight];
  const risk = RISKS[gnssRisk];
  return (
    <View style={styles.card}>
      <View role="group" aria-label="Flight summary" style={[styles.flight, { backgroundColor: fill }]}>
        <View style={styles.row}>
          <Icon name={icon} color={ink} size={40} />
          <Text role="heading" size="title" color={ink} style={styles.grow}>
            {word}
          </Text>
          <Text size="detail" color={ink}>
            Advisory only
          </Text>
        </View>
        {(reasons.length > 0 ? reasons : ['All within your limits']).map((reason) => (
          <Text key={reason} bold color={ink}>
            {reason}
          </Text>
        ))}
      </View>
      <View accessible role="group" aria-label={`GNSS risk ${risk.word}`} style={[styles.row, styles.risk]}>
        <Text bold style={styles.grow}>
          GNSS risk
        </Text>
        <View style={[styles.row, styles.badge, { backgroundColor: risk.fill }]}>
          <Icon name={risk.icon} color={risk.ink} size={20} />
          <Text bold color={risk.ink}>
            {risk.word}
          </Text>
        </View>
      </View>
      {kpAlone && (
        <Text size="detail" style={styles.basis}>
          From Kp alone: local scintillation is not measured here.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius, borderWidth: 2, borderColor: colors.surface, overflow: 'hidden' },
  flight: { gap: space.xs, padding: space.m },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.s },
  grow: { flexGrow: 1 },
  risk: { paddingHorizontal: space.m, paddingVertical: space.s, backgroundColor: colors.surface },
  basis: { paddingHorizontal: space.m, paddingBottom: space.s, backgroundColor: colors.surface },
  badge: { paddingHorizontal: space.m, paddingVertical: space.xs, borderRadius: radius },
});
