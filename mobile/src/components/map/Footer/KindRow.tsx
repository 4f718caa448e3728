import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Choice } from '@/components/shared/Choice';
import { useMapTool } from '@/contexts/MapToolContext';
import { space } from '@/theme';

/** The choice of Area or Distance, beside the main button. */
export function KindRow({ children }: { children: ReactNode }) {
  const { kind, actions } = useMapTool();
  return (
    <View style={styles.row}>
      <View style={styles.choice}>
        <Choice options={{ area: 'Area', distance: 'Distance' }} value={kind} onChange={actions.chooseKind} />
      </View>
      <View style={styles.button}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.s },
  choice: { flex: 2 },
  button: { flex: 1 },
});
