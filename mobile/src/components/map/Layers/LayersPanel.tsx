import { useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/components/shared/IconButton';
import { Notice } from '@/components/shared/Notice';
import { Text } from '@/components/shared/Text';
import { BelowSnackbars } from '@/components/undo/BelowSnackbars';
import { withLabels } from '@/domain/georeference/layerLabels';
import { useChangeLayer, useLayers } from '@/hooks/geopdf/useLayers';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { colors, space } from '@/theme';
import { LayerRow } from './LayerRow';

/** Of the window's height, so that the map above stays large enough to judge a change by. */
const GREATEST_SHARE = 0.38;

export function LayersPanel({ onClose }: { onClose(): void }) {
  const { data: layers, isError, refetch } = useLayers();
  const changeLayer = useChangeLayer();
  const [unsaved, setUnsaved] = useState(false);
  const maxHeight = GREATEST_SHARE * useWindowDimensions().height;
  useAndroidBack(onClose);

  return (
    <BelowSnackbars>
      <View role="region" aria-label="Layers" style={[styles.panel, { maxHeight }]}>
        <View style={styles.top}>
          <Text role="heading" size="heading">
            Layers
          </Text>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        {isError && <Notice text="The layers could not be read." action={{ label: 'Try again', onPress: refetch }} />}
        {unsaved && <Notice text="That change could not be saved. Try again." />}
        {layers && (
          <FlatList
            data={withLabels(layers)}
            ListEmptyComponent={<Text>No GeoPDFs yet. Import one in the Library to lay it on the map.</Text>}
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
    </BelowSnackbars>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: space.m, borderTopWidth: 2, borderColor: colors.ink, backgroundColor: colors.surface },
  top: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  list: { paddingBottom: space.s },
});
