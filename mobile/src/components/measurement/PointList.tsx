import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/shared/Text';
import { useSettings } from '@/contexts/SettingsContext';
import { formatNumber, formatShortLength, type Units } from '@/domain/units';
import { useSnackbarsHeight } from '@/hooks/useScreenSpace';
import { colors, space } from '@/theme';
import type { Point } from '@/types/measurement';

interface Props {
  points: Point[] | undefined;
  /** Shown until there are points. */
  status: ReactElement;
  /** Scrolls with the list, above it. */
  children: ReactNode;
}

const ROW_HEIGHT = 36;

const PointRow = memo(function PointRow(props: { point: Point; index: number; units: Units; height: number }) {
  const { point, index, units, height } = props;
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
      <Text size="caption" color="onDarkMuted" numberOfLines={2} style={styles.place}>
        {point.lat.toFixed(6)}, {point.lon.toFixed(6)}
      </Text>
      <Text size="detail" color="onDark">
        {elevation}
      </Text>
    </View>
  );
});

/** Each point with its elevation. Rows have one height, so that any of 100,000 is reached without measuring the rest. */
export function PointList({ points, status, children }: Props) {
  const { units } = useSettings().settings;
  const screen = useWindowDimensions();
  const height = Math.ceil(ROW_HEIGHT * Math.max(1, screen.fontScale));
  const [headerHeight, setHeaderHeight] = useState(0);
  return (
    <FlatList
      data={points}
      renderItem={({ item, index }) => <PointRow point={item} index={index} units={units} height={height} />}
      getItemLayout={(_, index) => ({ length: height, offset: headerHeight + height * index, index })}
      windowSize={5}
      // With less than a screenful, a fling to the end leaves the last rows blank.
      maxToRenderPerBatch={Math.ceil(screen.height / height)}
      // The header holds a map, which Android must not detach.
      removeClippedSubviews={false}
      contentContainerStyle={{ paddingHorizontal: space.m, paddingBottom: useSnackbarsHeight() + space.m }}
      ListEmptyComponent={status}
      ListHeaderComponent={
        <View style={styles.header} onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
          {children}
          <Text role="heading" bold color="onDark" style={styles.heading}>
            Elevation of each point
          </Text>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.m },
  heading: { paddingVertical: space.s },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s, borderTopWidth: 1, borderColor: colors.cardBorder },
  number: { minWidth: 52 },
  place: { flex: 1 },
});
