import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Control } from '@/components/shared/Control';
import { Icon } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';
import { colors, space, touchTarget } from '@/theme';
import type { GeoPdfLayer } from '@/types/geoPdf';

interface Props {
  layer: GeoPdfLayer;
  onChange(change: { visible: boolean } | { opacity: number }): void;
}

export function LayerRow({ layer, onChange }: Props) {
  const percent = Math.round(layer.opacity * 100);
  // The stored value trails the finger, and would pull the thumb back if the slider followed it.
  const [firstPercent] = useState(percent);

  return (
    <View style={styles.layer}>
      <Control
        role="switch"
        aria-label={layer.name}
        aria-checked={layer.visible}
        onPress={() => onChange({ visible: !layer.visible })}
        style={styles.row}
      >
        <Icon name={layer.visible ? 'check-box' : 'check-box-outline-blank'} />
        <View style={styles.grows}>
          <Text bold numberOfLines={2}>
            {layer.name}
          </Text>
          {layer.inHiddenFolder && <Text size="detail">Not shown while its folder is hidden</Text>}
        </View>
      </Control>
      <View style={styles.row}>
        <Text size="detail">Opacity</Text>
        <Slider
          // The slider hands its props to a native view, which knows no aria-label.
          accessibilityLabel={`Opacity of ${layer.name}`}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          minimumValue={0}
          maximumValue={100}
          step={5}
          tapToSeek
          value={firstPercent}
          onValueChange={(value) => onChange({ opacity: value / 100 })}
          minimumTrackTintColor={colors.ink}
          maximumTrackTintColor={colors.fieldBorder}
          thumbTintColor={colors.ink}
          style={styles.slider}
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
  slider: { flex: 1, height: touchTarget },
  percent: { minWidth: touchTarget, textAlign: 'right' },
});
