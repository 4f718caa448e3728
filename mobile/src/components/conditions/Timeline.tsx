import { FORECAST_HOURS } from '@field-mapping/contract/conditions';
import Slider from '@react-native-community/slider';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/shared/IconButton';
import { Text } from '@/components/shared/Text';
import type { Playback } from '@/hooks/conditions/usePlayback';
import { colors, space, touchTarget } from '@/theme';

/** The local time on show, over play, the slider and one more control. */
export function Timeline({ playback, children }: { playback: Playback; children: ReactNode }) {
  const { hour, setHour, timeMs, playing, setPlaying, frame, failure } = playback;
  const time = format(timeMs, 'EEE d MMM, HH:mm');
  return (
    <View>
      <View style={[styles.row, styles.labels]}>
        <Text size="heading">{time}</Text>
        <Text size="detail">{!frame && !failure ? 'Loading…' : hour === 0 ? 'Now' : `In ${hour} h`}</Text>
      </View>
      <View style={styles.row}>
        <IconButton
          icon={playing ? 'pause' : 'play-arrow'}
          label={playing ? 'Pause' : 'Play'}
          onPress={() => setPlaying(!playing)}
        />
        <Slider
          // The native slider is no View, so nothing turns aria-* into these for it.
          accessibilityLabel="Time"
          accessibilityValue={{ text: time }}
          aria-valuemin={0}
          aria-valuemax={FORECAST_HOURS - 1}
          aria-valuenow={hour}
          aria-valuetext={time}
          maximumValue={FORECAST_HOURS - 1}
          step={1}
          tapToSeek
          value={hour}
          onSlidingStart={() => setPlaying(false)}
          onValueChange={setHour}
          onSlidingComplete={setHour}
          minimumTrackTintColor={colors.ink}
          maximumTrackTintColor={colors.fieldBorder}
          thumbTintColor={colors.ink}
          style={styles.slider}
        />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  labels: { flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.s },
  slider: { flex: 1, height: touchTarget },
});
