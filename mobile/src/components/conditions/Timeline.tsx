import { FORECAST_HOURS } from '@field-mapping/contract/conditions';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/shared/IconButton';
import { Slider } from '@/components/shared/Slider';
import { Text } from '@/components/shared/Text';
import type { Playback } from '@/hooks/conditions/usePlayback';
import { space } from '@/theme';
import { formatDayAndClock } from '@/utils/formatDate';

/** The local time on show, over play, the slider and one more control. */
export function Timeline({ playback, children }: { playback: Playback; children: ReactNode }) {
  const { hour, setHour, timeMs, playing, setPlaying, frame, failure } = playback;
  const time = formatDayAndClock(timeMs);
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
          label="Time"
          value={hour}
          valueText={time}
          max={FORECAST_HOURS - 1}
          step={1}
          onStart={() => setPlaying(false)}
          onChange={setHour}
        />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  labels: { flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.s },
});
