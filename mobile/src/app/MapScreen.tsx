import { StyleSheet, View } from 'react-native';
import { Footer } from '@/components/map/Footer/Footer';
import { StatusStrip } from '@/components/map/Header/StatusStrip';
import { Toolbar } from '@/components/map/Header/Toolbar';
import { HomeMap } from '@/components/map/HomeMap';
import { MapAimProvider } from '@/contexts/MapAimContext';
import { MapToolProvider, useMapTool } from '@/contexts/MapToolContext';
import { useKeeping } from '@/hooks/map/useKeptAreas';
import { useSideways } from '@/hooks/useScreenSpace';
import { colors } from '@/theme';

function FooterPlace({ sideways }: { sideways: boolean }) {
  const { tool, layersOpen } = useMapTool();
  return (
    <View style={sideways && (tool !== null || layersOpen) && styles.beside}>
      <Footer />
    </View>
  );
}

/** A phone held sideways has no height for bars above and below the map, so they share its rows. */
export function MapScreen() {
  const sideways = useSideways();
  useKeeping();
  return (
    <MapToolProvider>
      <MapAimProvider>
        <View style={sideways && styles.row}>
          <View style={sideways && styles.fill}>
            <StatusStrip />
          </View>
          <View style={sideways && styles.fill}>
            <Toolbar />
          </View>
        </View>
        <View style={[styles.fill, sideways && styles.row]}>
          <HomeMap />
          <FooterPlace sideways={sideways} />
        </View>
      </MapAimProvider>
    </MapToolProvider>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  beside: { width: 320, justifyContent: 'flex-end', backgroundColor: colors.surface },
});
