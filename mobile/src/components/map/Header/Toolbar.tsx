import { useNavigation, useRoute, type NavigationProp, type RouteProp } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDraft } from '@/contexts/DraftContext';
import { useMapTool, type Tool } from '@/contexts/MapToolContext';
import { useLocationAccess } from '@/hooks/useLocationAccess';
import { colors } from '@/theme';
import type { TabRoutes } from '@/types/navigation';
import { DiscardDraft } from '../DiscardDraft';
import { ToolButton } from './ToolButton';

export function Toolbar({ layersOpen, onLayers }: { layersOpen: boolean; onLayers(open: boolean): void }) {
  const { status, draft } = useDraft();
  const { tool, actions } = useMapTool();
  const { access, request } = useLocationAccess();
  // A tool is asked for through the route, by this bar or by another screen, and waits there while a draft is in its way.
  const navigation = useNavigation<NavigationProp<TabRoutes, 'Map'>>();
  const asked = useRoute<RouteProp<TabRoutes, 'Map'>>().params?.tool;
  const blocked = !!asked && !!draft && draft.method !== asked;
  const forget = () => navigation.setParams({ tool: undefined });

  const open = useEffectEvent((next: Tool) => {
    actions.open(next);
    onLayers(false);
    forget();
    if (next === 'gps' && access !== 'granted') void request();
  });
  useEffect(() => {
    if (asked && !blocked && status === 'ready') open(asked);
  }, [asked, blocked, status]);

  const method = (own: 'gps' | 'manual') => ({
    active: tool === own,
    disabled: status !== 'ready',
    onPress: () => navigation.setParams({ tool: own }),
  });
  return (
    <View style={styles.bar}>
      <ToolButton icon="directions-walk" label="Measure GPS" {...method('gps')} />
      <ToolButton icon="touch-app" label="Measure manual" {...method('manual')} />
      <ToolButton
        icon="show-chart"
        label="Profile"
        active={tool === 'profile'}
        onPress={() => {
          actions.open('profile');
          onLayers(false);
        }}
      />
      <ToolButton icon="layers" label="Layers" active={layersOpen} onPress={() => onLayers(!layersOpen)} />
      {blocked && <DiscardDraft onKeep={forget} />}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { flexDirection: 'row', backgroundColor: colors.surface } });
