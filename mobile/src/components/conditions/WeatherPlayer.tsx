import type { WeatherLayer } from '@field-mapping/contract/conditions';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Choice } from '@/components/shared/Choice';
import { IconButton } from '@/components/shared/IconButton';
import { Notice } from '@/components/shared/Notice';
import { Text } from '@/components/shared/Text';
import { usePlayback } from '@/hooks/conditions/usePlayback';
import { useSideways } from '@/hooks/useScreenSpace';
import { useTileInfo } from '@/hooks/useTileInfo';
import { colors, space } from '@/theme';
import type { LatLon } from '@/types/geometry';
import { formatAgo } from '@/utils/formatDate';
import { FailureNotice } from './FailureNotice';
import { Legend } from './Legend';
import { Timeline } from './Timeline';
import { WeatherMap } from './WeatherMap';

const LAYERS = { rain: 'Rain', wind: 'Wind' };

interface Props {
  place: LatLon;
  fullScreen: boolean;
  onFullScreen(fullScreen: boolean): void;
}

export function WeatherPlayer({ place, fullScreen, onFullScreen }: Props) {
  const [layer, setLayer] = useState<WeatherLayer>('rain');
  const playback = usePlayback(place, layer);
  const { frame, drawn, failure } = playback;
  const attribution = useTileInfo()?.base.attribution;
  const insets = useSafeAreaInsets();
  const sideways = useSideways();
  return (
    <View style={[styles.player, sideways && styles.row]}>
      <View style={styles.player}>
        <WeatherMap place={place} frame={frame} onDrawn={playback.setDrawn} />
        <View style={[styles.notices, fullScreen && { marginTop: insets.top }]}>
          <FailureNotice failure={failure} onRetry={playback.retry} />
          {frame?.issuedAt && <Notice text={`This forecast is from ${formatAgo(frame.issuedAt, playback.nowMs)}.`} />}
          {drawn?.sample && <Notice icon="science" text="Sample data" />}
        </View>
        {!!attribution && (
          <Text size="caption" style={styles.attribution}>
            {attribution}
          </Text>
        )}
      </View>
      <View style={[styles.controls, sideways && styles.beside, fullScreen && { paddingBottom: insets.bottom }]}>
        <Choice<WeatherLayer> options={LAYERS} value={layer} onChange={setLayer} />
        <Legend layer={layer} />
        <Timeline playback={playback}>
          <IconButton
            icon={fullScreen ? 'fullscreen-exit' : 'fullscreen'}
            label={fullScreen ? 'Exit full screen' : 'Full screen'}
            onPress={() => onFullScreen(!fullScreen)}
          />
        </Timeline>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1 },
  row: { flexDirection: 'row' },
  beside: { width: 300, justifyContent: 'flex-end' },
  notices: { position: 'absolute', top: space.s, left: space.s, right: space.s, gap: space.s },
  attribution: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: space.xs,
    backgroundColor: colors.surface,
  },
  controls: { gap: space.s, paddingTop: space.s, paddingHorizontal: space.m, backgroundColor: colors.surface },
});
