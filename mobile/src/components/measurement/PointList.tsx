import { memo, useMemo, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/shared/Text';
import { useSettings } from '@/contexts/SettingsContext';
import { formatNumber, formatShortLength, type Units } from '@/domain/units';
import { useSnackbarsHeight } from '@/hooks/useScreenSpace';
import { colors, space } from '@/theme';
import type { Point } from '@/types/measurement';
import type { Part } from '@/types/shape';

interface Props {
  parts: Part[] | undefined;
  /** Scrolls with the list, above it. */
  children: ReactNode;
}

const ROW_HEIGHT = 36;

/** A point, numbered through the whole shape as the editor's handles are, or the title of a ring. */
type Row = { point: Point; index: number } | string;

function rowsOf(parts: Part[]): Row[] {
  const rings = parts.flatMap(({ outline, cutouts }, part) => [
    { title: parts.length > 1 ? `Part ${part + 1}` : 'Outline', points: outline },
    ...cutouts.map((points, cutout) => ({ title: `Cut-out ${cutout + 1}`, points })),
  ]);
  let index = 0;
  const rows = rings.flatMap(({ title, points }) => [title, ...points.map((point) => ({ point, index: index++ }))]);
  return rings.length > 1 ? rows : rows.slice(1);
}

const PointRow = memo(function PointRow({ row, units, height }: { row: Row; units: Units; height: number }) {
  if (typeof row === 'string') {
    return (
      <View style={[styles.row, { height }]}>
        <Text role="heading" size="detail" bold color="onDarkMuted">
          {row}
        </Text>
      </View>
    );
  }
  const { point, index } = row;
  const number = formatNumber(index + 1);
  const elevation = point.elevM === null ? 'Unknown' : formatShortLength(point.elevM, units, 1);
  return (
    <View
      accessible
      role="group"
      aria-label={`Point ${number}, elevation ${elevation}`}
      style={[styles.row, { height }]}
    >
      <Text size="detail" color="onDark" style={styles.number}>
        {number}
      </Text>
      <Text size="caption" color="onDarkMuted" numberOfLines={2} style={styles.fill}>
        {point.lat.toFixed(6)}, {point.lon.toFixed(6)}
      </Text>
      <Text size="detail" color="onDark">
        {elevation}
      </Text>
    </View>
  );
});

/** Each point with its elevation. Rows have one height, so that any of 100,000 is reached without measuring the rest. */
export function PointList({ parts, children }: Props) {
  const { units } = useSettings().settings;
  const screen = useWindowDimensions();
  const height = Math.ceil(ROW_HEIGHT * Math.max(1, screen.fontScale));
  const [headerHeight, setHeaderHeight] = useState(0);
  const rows = useMemo(() => rowsOf(parts ?? []), [parts]);

  return (
    <FlatList
      data={rows}
      renderItem={({ item }) => <PointRow row={item} units={units} height={height} />}
      getItemLayout={(_, index) => ({ length: height, offset: headerHeight + height * index, index })}
      windowSize={5}
      // With less than a screenful, a fling to the end leaves the last rows blank.
      maxToRenderPerBatch={Math.ceil(screen.height / height)}
      // The header holds a map, which Android must not detach.
      removeClippedSubviews={false}
      contentContainerStyle={{ paddingHorizontal: space.m, paddingBottom: useSnackbarsHeight() + space.m }}
      ListHeaderComponent={
        <View style={styles.header} onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
          {children}
          <Text role="heading" bold color="onDark" style={styles.title}>
            Points and elevations
          </Text>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.s },
  title: { paddingVertical: space.s },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s, borderTopWidth: 1, borderColor: colors.cardBorder },
  number: { minWidth: 52 },
  fill: { flex: 1 },
});
