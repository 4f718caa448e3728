import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/theme';
import { Text } from './Text';

interface Props {
  label: string;
  value: string;
  warn?: boolean;
}

/** One labelled figure in a row of them, for light surfaces. */
export function Pill({ label, value, warn }: Props) {
  return (
    <View accessible role="group" aria-label={`${label} ${value}`} style={styles.pill}>
      <Text size="caption" color="inkMuted" numberOfLines={1} tight style={styles.centred}>
        {label}
      </Text>
      <View style={styles.box}>
        <Text size="detail" color={warn ? 'warning' : 'onDark'} bold={warn} tight style={styles.centred}>
          {value}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { flexGrow: 1, flexShrink: 1 },
  box: { padding: space.xs, borderRadius: radius, backgroundColor: colors.ink },
  centred: { textAlign: 'center' },
});
