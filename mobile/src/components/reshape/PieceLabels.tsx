import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { centredAt } from '@/components/map/Surface/centredAt';
import { useSettledViewport } from '@/components/map/Surface/ViewportContext';
import { Text } from '@/components/shared/Text';
import { useMapTool, useToolShape } from '@/contexts/MapToolContext';
import { useSettings } from '@/contexts/SettingsContext';
import { pieceLabelsOf } from '@/domain/map/labels';
import { linesOf, livePiecesOf, piecesOf } from '@/domain/reshape/plan';
import { formatArea } from '@/domain/units';
import { useSplit } from '@/hooks/useReshape';
import { colors, space } from '@/theme';

/** The area of each piece that the cut leaves, on that piece, with the number that the Save sheet gives it. */
export function PieceLabels() {
  const { field, slide } = useSplit();
  const { recording } = useMapTool();
  const { shape, dragging } = useToolShape();
  const { units } = useSettings().settings;
  const view = useSettledViewport();
  const moving = recording || !!dragging;

  const cut = useMemo(() => {
    if (!field) return null;
    const lines = linesOf(shape.parts);
    if (moving) return { lines, ...livePiecesOf(field, lines) };
    return { lines, pieces: piecesOf(field, lines, slide), approximate: false };
  }, [field, shape.parts, moving, slide]);
  const labels = useMemo(
    () =>
      cut &&
      pieceLabelsOf(
        view,
        cut.pieces.map(({ patches }) => patches),
        cut.lines,
      ),
    [view, cut],
  );

  return labels?.map((label) => (
    <View key={label.index} style={centredAt(label, 2 * label.width, label.height)}>
      <View testID="piece-label" style={styles.label}>
        {cut!.pieces.length > 1 && (
          <Text size="caption" bold tight style={styles.number}>
            {label.index + 1}
          </Text>
        )}
        <Text size="detail" color="onDark" bold tight numberOfLines={1} style={styles.size}>
          {`${cut!.approximate ? '≈ ' : ''}${formatArea(cut!.pieces[label.index]!.areaM2, units)}`}
        </Text>
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 1,
    borderRadius: space.xs,
    backgroundColor: colors.ink,
  },
  number: { paddingHorizontal: space.xs, borderRadius: space.xs, backgroundColor: colors.surface },
  size: { paddingHorizontal: space.xs },
});
