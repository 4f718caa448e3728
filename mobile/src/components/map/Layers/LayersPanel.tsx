import { useRef, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { Notice } from '@/components/shared/Notice';
import { Text } from '@/components/shared/Text';
import { BelowSnackbars } from '@/components/undo/BelowSnackbars';
import { useMapAim } from '@/contexts/MapAimContext';
import { withLabels } from '@/domain/georeference/layerLabels';
import { boundsInView } from '@/domain/map/viewport';
import { useChangeLayer, useLayers } from '@/hooks/geopdf/useLayers';
import { useOwnAreas } from '@/hooks/map/useKeptAreas';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { colors, space } from '@/theme';
import type { Bounds } from '@/types/geometry';
import { KeepSheet } from './KeepSheet';
import { KeptAreaRow } from './KeptAreaRow';
import { LayerRow } from './LayerRow';

/** The panel's largest share of the window's height, so that the map above stays large enough to judge a change by. */
const GREATEST_SHARE = 0.38;
/** Enough for a row under the heading, on a phone held sideways. */
const LEAST_HEIGHT_PX = 200;

export function LayersPanel({ onClose }: { onClose(): void }) {
  const layers = useLayers();
  const areas = useOwnAreas();
  const changeLayer = useChangeLayer();
  const map = useMapAim();
  const [unsaved, setUnsaved] = useState(false);
  const [toKeep, setToKeep] = useState<Bounds | null>(null);
  const ownSize = useRef({ width: 0, height: 0 });
  const window = useWindowDimensions();
  const unread = [layers, areas].find(({ isError }) => isError);
  useAndroidBack(onClose);

  /** Of the view that the map has once this panel, below it or beside it, is closed. */
  function askToKeep() {
    const view = map.viewport();
    if (!view) return;
    const { width, height } = ownSize.current;
    const grown = view.width + width <= window.width + 1 ? { width: window.width } : { height: view.height + height };
    setToKeep(boundsInView({ ...view, ...grown }));
  }

  return (
    <BelowSnackbars>
      <View
        role="region"
        aria-label="Layers"
        onLayout={({ nativeEvent }) => (ownSize.current = nativeEvent.layout)}
        style={[styles.panel, { maxHeight: Math.max(LEAST_HEIGHT_PX, GREATEST_SHARE * window.height) }]}
      >
        <View style={styles.top}>
          <Text role="heading" size="heading" style={styles.grows}>
            Layers
          </Text>
          <Button label="Keep offline" icon="download" look="outline" onPress={askToKeep} />
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        {unread && (
          <Notice text="The layers could not be read." action={{ label: 'Try again', onPress: unread.refetch }} />
        )}
        {unsaved && <Notice text="That change could not be saved. Try again." />}
        {layers.data && (
          <FlatList
            data={withLabels(layers.data)}
            ListHeaderComponent={
              <>
                {areas.data?.map((area) => (
                  <KeptAreaRow key={area.id} area={area} onShow={() => map.show({ bounds: area.bounds })} />
                ))}
              </>
            }
            ListEmptyComponent={
              <Text style={styles.empty}>No GeoPDFs yet. Import one in the Library to lay it on the map.</Text>
            }
            contentContainerStyle={styles.list}
            renderItem={({ item }) => (
              <LayerRow
                layer={item}
                onChange={(change) =>
                  changeLayer(item.id, change).then(
                    () => setUnsaved(false),
                    () => setUnsaved(true),
                  )
                }
              />
            )}
          />
        )}
      </View>
      {toKeep && <KeepSheet view={toKeep} onClose={() => setToKeep(null)} />}
    </BelowSnackbars>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: space.m, borderTopWidth: 2, borderColor: colors.ink, backgroundColor: colors.surface },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.s, paddingVertical: space.s },
  grows: { flex: 1 },
  list: { paddingBottom: space.s },
  empty: { paddingTop: space.xs },
});
