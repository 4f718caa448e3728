import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/shared/Text';
import { labelsOf } from '@/domain/map/labels';
import { colors, space } from '@/theme';
import type { SavedOutline } from '@/types/library';
import { useSettledViewport } from './Surface/ViewportContext';

/** The names of the saved measurements that are large enough on screen to carry one. */
export const SavedLabels = memo(function SavedLabels({ outlines }: { outlines: SavedOutline[] }) {
  return labelsOf(useSettledViewport(), outlines).map(({ id, name, x, y, widthPx }) => (
    <View key={id} style={[styles.frame, { left: x - widthPx / 2, top: y - 10, width: widthPx }]}>
      <Text size="caption" color="onDark" bold numberOfLines={1} style={styles.label}>
        {name}
      </Text>
    </View>
  ));
});

const styles = StyleSheet.create({
  frame: { position: 'absolute', alignItems: 'center', pointerEvents: 'none' },
  label: { maxWidth: '100%', paddingHorizontal: space.xs, borderRadius: space.xs, backgroundColor: colors.ink },
});
