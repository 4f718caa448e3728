import CommunitySlider from '@react-native-community/slider';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, touchTarget } from '@/theme';
import { Adjustable } from './Adjustable';

interface Props extends Pick<
  ComponentProps<typeof Adjustable>,
  'label' | 'value' | 'max' | 'step' | 'valueText' | 'onChange'
> {
  /** A finger has taken the thumb. */
  onStart?(): void;
}

/** Fills the rest of its row. The library's own slider takes no keys in a browser, and no VoiceOver swipes on iOS. */
export function Slider({ onStart, ...adjustable }: Props) {
  const { value, max, step, onChange } = adjustable;
  return (
    <Adjustable {...adjustable} style={styles.grows}>
      <View aria-hidden>
        <CommunitySlider
          maximumValue={max}
          step={step}
          tapToSeek
          value={value}
          onSlidingStart={onStart}
          onValueChange={onChange}
          onSlidingComplete={onChange}
          minimumTrackTintColor={colors.ink}
          maximumTrackTintColor={colors.fieldBorder}
          thumbTintColor={colors.ink}
          style={styles.slider}
        />
      </View>
    </Adjustable>
  );
}

const styles = StyleSheet.create({ grows: { flex: 1 }, slider: { height: touchTarget } });
