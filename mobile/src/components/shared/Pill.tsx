import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/theme';
import { Text } from './Text';

interface Props {
  label: string;
  value: string;
  warn?: boolean;
  /** The label beside the value, in less than half the height. */
  inline?: boolean;
}

/** One labelled figure in a row of them, for light surfaces. */
export function Pill({ label, value, warn, inline }: Props) {
  const group = { accessible: true, role: 'group', 'aria-label': `${label} ${value}` } as const;
  const look = { color: warn ? 'warning' : 'onDark', bold: warn, tight: true, style: styles.centred } as const;
  if (inline) {
    return (
      <View {...group} style={[styles.pill, styles.box, styles.flat]}>
        <Text size="caption" numberOfLines={1} {...look}>{`${label} ${value}`}</Text>
      </View>
    );
  }
  return (
    <View {...group} style={styles.pill}>
      <Text size="caption" color="inkMuted" numberOfLines={1} tight style={styles.centred}>
        {label}
      </Text>
      <View style={styles.box}>
        <Text size="detail" {...look}>
          {value}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { flexGrow: 1, flexShrink: 1 },
  box: { padding: space.xs, borderRadius: radius, backgroundColor: colors.ink },
  flat: { paddingVertical: 1 },
  centred: { textAlign: 'center' },
});
