import CommunitySlider from '@react-native-community/slider';
import { useState, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, touchTarget } from '@/theme';
import { Adjustable } from './Adjustable';
import { SidewaysTouch } from './SidewaysTouch';

interface Props extends Pick<
  ComponentProps<typeof Adjustable>,
  'label' | 'value' | 'max' | 'step' | 'valueText' | 'onChange'
> {
  /** A finger sets it. */
  onStart?(): void;
}

/** Half of the thumb, by which its travel falls short of each end. */
const INSET_PX = 12;

/**
 * Fills the rest of its row. The library's slider only draws: it takes no keys in a browser and no VoiceOver swipes on
 * iOS, and it jumps to a finger that only means to scroll.
 */
export function Slider({ onStart, ...adjustable }: Props) {
  const { label, value, max, step, onChange } = adjustable;
  const [width, setWidth] = useState(0);

  function seek(x: number) {
    const share = Math.min(1, Math.max(0, (x - INSET_PX) / (width - 2 * INSET_PX)));
    const sought = step * Math.round((share * max) / step);
    onStart?.();
    if (sought !== value) onChange(sought);
  }

  return (
    <SidewaysTouch name={label} onTouch={seek}>
      <Adjustable
        {...adjustable}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.grows}
      >
        <View aria-hidden style={styles.untouchable}>
          <CommunitySlider
            maximumValue={max}
            step={step}
            value={value}
            minimumTrackTintColor={colors.ink}
            maximumTrackTintColor={colors.fieldBorder}
            thumbTintColor={colors.ink}
            style={styles.slider}
          />
        </View>
      </Adjustable>
    </SidewaysTouch>
  );
}

const styles = StyleSheet.create({
  grows: { flex: 1 },
  untouchable: { pointerEvents: 'none' },
  slider: { height: touchTarget },
});
