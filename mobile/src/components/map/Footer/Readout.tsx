import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pill } from '@/components/shared/Pill';
import { Text } from '@/components/shared/Text';
import { useToolShape } from '@/contexts/MapToolContext';
import { useSettings } from '@/contexts/SettingsContext';
import { formatAreaDetail, formatLength, formatNumber, formatSize } from '@/domain/units';
import { space } from '@/theme';

/** The live figures of the shape in progress. `children` are further pills. */
export function Readout({ hint, children }: { hint: string; children?: ReactNode }) {
  const { figures } = useToolShape().shape;
  const { units } = useSettings().settings;
  return (
    <>
      <View style={styles.headline}>
        <Text size="title" testID="live-size" tight>
          {formatSize(figures, units)}
        </Text>
        <Text size="detail" numberOfLines={2} tight style={styles.detail}>
          {figures.pointCount === 0 ? hint : formatAreaDetail(figures, units)}
        </Text>
      </View>
      <View style={styles.pills}>
        <Pill label="Points" value={formatNumber(figures.pointCount)} />
        <Pill
          label={figures.perimeterM === null ? 'Length' : 'Perimeter'}
          value={formatLength(figures.perimeterM ?? figures.lengthM, units)}
        />
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  headline: { minHeight: 40, flexDirection: 'row', alignItems: 'center', gap: space.s },
  detail: { flex: 1, textAlign: 'right' },
  pills: { flexDirection: 'row', gap: space.s },
});
