import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/theme';

export function ProgressBar({ label, percent }: { label: string; percent: number }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: space.s, borderRadius: radius, overflow: 'hidden', backgroundColor: colors.rule },
  bar: { height: '100%', backgroundColor: colors.ink },
});
