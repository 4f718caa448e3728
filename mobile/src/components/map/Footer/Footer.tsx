import { StyleSheet, View } from 'react-native';
import { BelowSnackbars } from '@/components/undo/BelowSnackbars';
import { useMapTool } from '@/contexts/MapToolContext';
import { colors, space } from '@/theme';
import { GpsPanel } from './GpsPanel';
import { ManualPanel } from './ManualPanel';
import { ProfilePanel } from './ProfilePanel';

const PANELS = { gps: GpsPanel, manual: ManualPanel, profile: ProfilePanel };

/** The open tool's figures and buttons. Its height is steady, so that the map never shifts under a finger. */
export function Footer() {
  const { tool } = useMapTool();
  if (!tool) return null;
  const Panel = PANELS[tool];
  return (
    <BelowSnackbars>
      <View style={styles.footer}>
        <Panel />
      </View>
    </BelowSnackbars>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: space.s,
    paddingHorizontal: space.m,
    paddingTop: space.xs,
    paddingBottom: space.s,
    borderTopWidth: 2,
    borderColor: colors.ink,
    backgroundColor: colors.surface,
  },
});
