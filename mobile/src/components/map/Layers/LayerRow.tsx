import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Control } from '@/components/shared/Control';
import { Icon } from '@/components/shared/Icon';
import { Slider } from '@/components/shared/Slider';
import { Text } from '@/components/shared/Text';
import type { LabelledLayer } from '@/domain/georeference/layerLabels';
import { nameLines } from '@/domain/georeference/pages';
import { formatPath } from '@/domain/library/wording';
import { colors, space, touchTarget } from '@/theme';
import { formatDate } from '@/utils/formatDate';

interface Props {
  layer: LabelledLayer;
  onChange(change: { visible: boolean } | { opacity: number }): Promise<void>;
}

export function LayerRow({ layer, onChange }: Props) {
  // The stored value trails the finger, and would pull the thumb back if the slider followed it.
  const [unstored, setUnstored] = useState<number | null>(null);
  const percent = unstored ?? Math.round(layer.opacity * 100);

  async function fade(value: number) {
    setUnstored(value);
    await onChange({ opacity: value / 100 });
    setUnstored((latest) => (latest === value ? null : latest));
  }

  return (
    <View style={styles.layer}>
      <Control
        role="switch"
        aria-label={layer.label}
        aria-checked={layer.visible}
        onPress={() => onChange({ visible: !layer.visible })}
        style={styles.row}
      >
        <Icon name={layer.visible ? 'check-box' : 'check-box-outline-blank'} />
        <View style={styles.grows}>
          <Text bold numberOfLines={nameLines(layer.label)}>
            {layer.label}
          </Text>
          <Text size="detail" color="inkMuted" numberOfLines={1}>
            {formatDate(layer.createdAt)} · {formatPath(layer.path.slice(-2))}
          </Text>
          {layer.missing && <Text size="detail">Its files are not on this phone. Import it again in the Library.</Text>}
          {layer.inHiddenFolder && <Text size="detail">Not shown while its folder is hidden</Text>}
        </View>
      </Control>
      <View style={styles.row}>
        <Text size="detail">Opacity</Text>
        <Slider
          label={`Opacity of ${layer.label}`}
          value={percent}
          valueText={`${percent} %`}
          max={100}
          step={5}
          onChange={fade}
        />
        <Text size="detail" style={styles.percent}>
          {percent} %
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { borderBottomWidth: 1, borderColor: colors.rule },
  row: { minHeight: touchTarget, flexDirection: 'row', alignItems: 'center', gap: space.s },
  grows: { flex: 1 },
  percent: { minWidth: touchTarget, textAlign: 'right' },
});
