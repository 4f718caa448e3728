import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/shared/Text';
import { useSettings } from '@/contexts/SettingsContext';
import { LENGTH_LABEL, type LengthLabel } from '@/domain/map/edges';
import { formatLength } from '@/domain/units';
import { colors, space } from '@/theme';
import { centredAt } from '../Surface/centredAt';

/** An edge's length. The `next` edge is not yet part of the shape, and is told apart by a plus sign. */
export const Length = memo(function Length({ x, y, lengthM, next }: LengthLabel & { next?: boolean }) {
  const { units } = useSettings().settings;
  return (
    <View style={centredAt({ x, y }, 2 * LENGTH_LABEL.width, LENGTH_LABEL.height)}>
      <Text
        size="caption"
        maxFontSizeMultiplier={1}
        testID={next ? 'next-length' : 'edge-length'}
        style={[styles.length, next && styles.next]}
      >
        {`${next ? '+' : ''}${formatLength(lengthM, units)}`}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  length: { paddingHorizontal: space.xs, borderRadius: space.xs, backgroundColor: colors.surface },
  next: { backgroundColor: colors.active },
});
