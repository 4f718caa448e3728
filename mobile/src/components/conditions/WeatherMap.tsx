import type { Frame } from '@field-mapping/contract/conditions';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmbeddedPage } from '@/components/shared/EmbeddedPage';
import { Notice } from '@/components/shared/Notice';
import { useBaseTiles } from '@/hooks/map/useBaseTiles';
import { space } from '@/theme';
import type { LatLon } from '@/types/geometry';
import type { FromWeatherPage, ToWeatherPage } from '@/types/weatherPage';
import page from '../../../generated/weather.html';

/** The last picture stays this long after its label has changed, so that a quick reply causes no flicker. */
const LINGER_MS = 200;

interface Props {
  place: LatLon;
  /** Without one the map is greyed. */
  frame: Frame | undefined;
  onDrawn(frame: Frame): void;
}

export function WeatherMap({ place, frame, onDrawn }: Props) {
  const baseTilesUrl = useBaseTiles()?.url;
  const [link, setLink] = useState<{ send(message: ToWeatherPage): void } | 'failed' | null>(null);

  useEffect(() => {
    if (!link || link === 'failed') return;
    if (frame) return void link.send({ type: 'show', frame });
    const timer = setTimeout(() => link.send({ type: 'show', frame: null }), LINGER_MS);
    return () => clearTimeout(timer);
  }, [link, frame]);

  if (!baseTilesUrl) return null;
  if (link === 'failed') {
    return (
      <View style={styles.failed}>
        <Notice text="The map has stopped." action={{ label: 'Reload', onPress: () => setLink(null) }} />
      </View>
    );
  }
  return (
    <EmbeddedPage<ToWeatherPage, FromWeatherPage>
      page={page}
      title="Weather map"
      onConnect={(send) => {
        send({ type: 'open', place, baseTilesUrl });
        setLink({ send });
      }}
      onMessage={({ time, layer }) => frame?.time === time && frame.layer === layer && onDrawn(frame)}
      onFailure={() => setLink('failed')}
    />
  );
}

const styles = StyleSheet.create({ failed: { flex: 1, justifyContent: 'center', padding: space.m } });
