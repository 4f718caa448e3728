import { StyleSheet } from 'react-native';
import { colors } from '@/theme';
import type { LatLon } from '@/types/geometry';
import { Pin } from '../Surface/Pin';

export const SnapRing = ({ place }: { place: LatLon }) => (
  <Pin place={place} label="Snapped to a saved shape" sizePx={36} style={styles.ring} />
);

const styles = StyleSheet.create({
  ring: { borderWidth: 3, borderColor: colors.warning, boxShadow: `0 0 0 1.5px ${colors.ink}` },
});
