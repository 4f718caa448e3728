import { StyleSheet, View } from 'react-native';
import { colors } from '@/theme';
import type { LatLon } from '@/types/geometry';
import { Pin } from './Pin';

export function Dot({ place, label }: { place: LatLon; label: string }) {
  return (
    <Pin place={place} label={label} sizePx={44} style={styles.halo}>
      <View style={styles.dot} />
    </Pin>
  );
}

const styles = StyleSheet.create({
  halo: { backgroundColor: colors.halo },
  dot: {
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 3,
    borderColor: colors.onDark,
    backgroundColor: colors.active,
    boxShadow: `0 0 0 1px ${colors.ink}`,
  },
});
