import { memo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { UrlTile } from 'react-native-maps';
import { MAX_ZOOM, TILE_PX } from '@field-mapping/contract/mercator';
import type { MapCanvasProps } from '@/types/map';
import { NativeShape } from './NativeShape';
import { useNativeCamera } from './useNativeCamera';
import { useNativeTaps } from './useNativeTaps';

const TILE_MAX_AGE_S = 7 * 24 * 3600;
/** Android orders by z-index, and shapes stand at 0 and above. */
const BASE_Z_INDEX = -1000;
// iOS zooms one level past the limit, and asks for deeper tiles still on a dense screen.
// No `minimumZ`: below it, Android's tile reader throws.
const TILES = { tileSize: TILE_PX, maximumZ: MAX_ZOOM + 4 };

/** iOS lifts a tile layer that mounts or changes above the rest, so what belongs over it is mounted again. */
const keyAbove = (below: string[]): string => (Platform.OS === 'ios' ? below.join() : '');

export const MapCanvas = memo(function MapCanvas(props: MapCanvasProps) {
  const { base, overlays, shapes, movable } = props;
  const { frameProps, mapProps } = useNativeTaps(props);
  const layerStates = [base.revision, ...overlays.map(({ id, opacity }) => `${id}@${opacity}`)];
  const overlayKeys = overlays.map(({ id }, index) => `${id}/${keyAbove(layerStates.slice(0, index + 1))}`);
  // When a layer only changes, iOS lifts the shapes again by itself.
  const shapesKey = keyAbove([base.revision, ...overlayKeys]);

  return (
    <View {...frameProps} collapsable={false} style={StyleSheet.absoluteFill}>
      <MapView
        {...useNativeCamera(props)}
        {...mapProps}
        style={StyleSheet.absoluteFill}
        mapType={Platform.OS === 'android' ? 'none' : 'standard'}
        maxZoomLevel={MAX_ZOOM}
        scrollEnabled={movable}
        rotateEnabled={false}
        pitchEnabled={false}
        showsCompass={false}
        toolbarEnabled={false}
      >
        {base.gridFile && (
          // An address with no {z}, {x} or {y} gives every tile the same picture.
          <UrlTile
            {...TILES}
            urlTemplate={base.gridFile}
            maximumNativeZ={TILES.maximumZ}
            shouldReplaceMapContent
            zIndex={BASE_Z_INDEX - 1}
          />
        )}
        <UrlTile
          {...TILES}
          key={base.revision}
          urlTemplate={base.url}
          maximumNativeZ={MAX_ZOOM}
          tileCachePath={base.cacheFolder}
          tileCacheMaxAge={TILE_MAX_AGE_S}
          // iOS draws nothing below a layer that replaces its map.
          shouldReplaceMapContent={!base.gridFile}
          zIndex={BASE_Z_INDEX}
        />
        {overlays.map(
          ({ id, source, maxZoom, opacity }, index) =>
            typeof source === 'string' && (
              <UrlTile
                {...TILES}
                key={overlayKeys[index]}
                urlTemplate={source}
                maximumNativeZ={maxZoom}
                opacity={opacity}
                zIndex={BASE_Z_INDEX + 1 + index}
              />
            ),
        )}
        {shapes.map((shape) => (
          <NativeShape key={`${shape.id}/${shapesKey}`} shape={shape} />
        ))}
      </MapView>
    </View>
  );
});
