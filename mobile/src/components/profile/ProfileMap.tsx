import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MapSurface } from '@/components/map/MapSurface';
import { Pin } from '@/components/map/Surface/Pin';
import { Icon } from '@/components/shared/Icon';
import { previewOf } from '@/domain/map/previewOf';
import { isInView, toScreen } from '@/domain/map/viewport';
import type { Profile } from '@/domain/profile/readProfile';
import { useOverlays } from '@/hooks/geopdf/useLayers';
import type { MapControl } from '@/hooks/map/useMapCamera';
import { colors } from '@/theme';
import type { LatLon } from '@/types/geometry';
import type { ProfiledShape } from '@/types/terrain';

const PIN_PX = 28;

interface Props {
  shape: ProfiledShape;
  extremes?: Profile['extremes'];
  mark?: LatLon;
}

/** The shape with its start, its lowest and highest ground, and the place that is marked on the chart. */
export function ProfileMap({ shape, extremes, mark }: Props) {
  const map = useRef<MapControl>(null);
  const preview = useMemo(() => previewOf(shape, shape.parts), [shape]);
  // The panel grows when the terrain arrives, and the map that is left shows the whole line again.
  const [mapHeight, setMapHeight] = useState(0);
  const fit = useMemo(() => ({ ...preview.fit, mapHeight }), [preview, mapHeight]);
  const start = shape.parts[0]?.outline[0];

  useEffect(() => {
    const view = map.current?.viewport();
    if (mark && view && !isInView(view, toScreen(view, mark), -PIN_PX / 2))
      map.current?.moveTo({ ...mark, zoom: view.zoom });
  }, [mark]);

  return (
    <View style={styles.map}>
      <MapSurface
        {...preview}
        ref={map}
        movable
        fit={fit}
        overlays={useOverlays()}
        onSettle={({ height }) => setMapHeight(height)}
      >
        {start && (
          <Pin place={start} label="Start of the line" sizePx={PIN_PX} style={styles.ringed}>
            <Icon name="flag" size={18} />
          </Pin>
        )}
        {extremes && (
          <>
            <Pin place={extremes.lowest} label="Lowest ground" sizePx={PIN_PX} style={styles.ringed}>
              <Icon name="vertical-align-bottom" size={18} />
            </Pin>
            <Pin
              place={extremes.highest}
              label="Highest ground"
              sizePx={PIN_PX}
              style={[styles.ringed, styles.highest]}
            >
              <Icon name="terrain" size={18} />
            </Pin>
          </>
        )}
        {mark && (
          <Pin place={mark} label="Highlighted point" sizePx={PIN_PX}>
            <View style={styles.diamond} />
          </Pin>
        )}
      </MapSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, minHeight: 180 },
  ringed: { borderWidth: 2, borderColor: colors.ink, backgroundColor: colors.surface },
  highest: { backgroundColor: colors.warning },
  diamond: {
    width: 20,
    height: 20,
    borderWidth: 3,
    borderColor: colors.onDark,
    backgroundColor: colors.ink,
    transform: [{ rotate: '45deg' }],
  },
});
