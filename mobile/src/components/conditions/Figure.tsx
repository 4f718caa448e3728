import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';
import type { Reading } from '@/domain/flight/readings';
import { space } from '@/theme';

type Shown = Pick<Reading, 'text'> & Partial<Reading>;

/** What a screen reader says of a figure. */
export const spoken = (label: string, reading: Shown | null): string =>
  `${label} ${reading?.text ?? 'unknown'}${reading?.broken ? ', past your limit' : ''}`;

/** One large figure under its label, marked when it breaks a limit. */
export function Figure({ label, reading }: { label: string; reading: Shown | null }) {
  return (
    <View accessible role="group" aria-label={spoken(label, reading)} style={styles.figure}>
      <Text size="detail" color="onDarkMuted">
        {label}
      </Text>
      <View style={styles.value}>
        <Text size="heading" color={reading?.broken ? 'warning' : 'onDark'}>
          {reading?.text ?? '–'}
        </Text>
        {reading?.broken && <Icon name="warning" color="warning" size={16} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { minWidth: '33.3%', paddingRight: space.xs },
  value: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
