import { StyleSheet, View } from 'react-native';
import { BelowSnackbars } from '@/components/undo/BelowSnackbars';
import { useMapTool } from '@/contexts/MapToolContext';
import { colors, space } from '@/theme';
import { LayersPanel } from '../Layers/LayersPanel';
import { DraftPanel } from './DraftPanel';
import { ProfilePanel } from './ProfilePanel';
import { useCompact } from './Readout';

/** The open tool's figures and buttons. Its height is constant, so that the map never shifts under a finger. */
export function Footer() {
  const { tool, layersOpen, actions } = useMapTool();
  const compact = useCompact();
  if (layersOpen) return <LayersPanel onClose={() => actions.showLayers(false)} />;
  if (!tool) return null;
  return (
    <BelowSnackbars>
      <View style={[styles.footer, compact && styles.compact]}>
        {tool === 'profile' ? <ProfilePanel /> : <DraftPanel />}
      </View>
    </BelowSnackbars>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: space.s,
    paddingHorizontal: space.s,
    paddingTop: space.xs,
    paddingBottom: space.s,
    borderTopWidth: 2,
    borderColor: colors.ink,
    backgroundColor: colors.surface,
  },
  compact: { gap: space.xs, paddingTop: 0, paddingBottom: space.xs },
});
