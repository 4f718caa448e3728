import { StyleSheet, View } from 'react-native';
import { useDraft } from '@/contexts/DraftContext';
import { useMapTool, type Tool } from '@/contexts/MapToolContext';
import { useLocationAccess } from '@/hooks/useLocationAccess';
import { colors } from '@/theme';
import { ToolButton } from './ToolButton';

export function Toolbar() {
  const {
    status,
    actions: { openTool },
  } = useDraft();
  const { tool, layersOpen, actions } = useMapTool();
  const { access, request } = useLocationAccess();

  function open(next: Tool) {
    if (next === 'profile') return actions.showProfile(true);
    void openTool(next);
    if (next === 'gps' && access !== 'granted') void request();
  }

  const propsOf = (own: Tool) => ({
    active: tool === own && !layersOpen,
    disabled: own !== 'profile' && status !== 'ready',
    onPress: () => open(own),
  });
  return (
    <View style={styles.bar}>
      <ToolButton icon="directions-walk" label="Measure GPS" {...propsOf('gps')} />
      <ToolButton icon="touch-app" label="Measure manual" {...propsOf('manual')} />
      <ToolButton icon="show-chart" label="Profile" {...propsOf('profile')} />
      <ToolButton icon="layers" label="Layers" active={layersOpen} onPress={() => actions.showLayers(!layersOpen)} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { flexDirection: 'row', backgroundColor: colors.surface } });
