import { Paths } from 'expo-file-system';
import { memo, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { UrlTile } from 'react-native-maps';
import { TILE_PX } from '@field-mapping/contract/mercator';
import { MAX_ZOOM } from '@/domain/map/viewport';
import type { BaseTiles, MapCanvasProps, TileOverlay } from '@/types/map';
import { NativeShape } from './NativeShape';
import { cameraOf, regionOf } from './region';

const TILE_MAX_AGE_S = 7 * 24 * 3600;
/** Android orders by z-index, and shapes stand at 0. */
const BASE_Z_INDEX = -1000;

/** iOS lifts a layer that mounts or changes above the rest, so what belongs over it is mounted again. */
const keyAbove = (base: BaseTiles, below: TileOverlay[]): string =>
  Platform.OS === 'ios' ? [base.revision, ...below.map(({ id, opacity }) => `${id}@${opacity}`)].join() : '';

export const MapCanvas = memo(function MapCanvas(props: MapCanvasProps) {
  const { ref, firstCamera, size, base, overlays, shapes, movable, onTap, onCamera } = props;
  const map = useRef<MapView>(null);
  const [initialRegion] = useState(() => regionOf({ ...firstCamera(), ...size }));
  // The native map ignores commands until it is ready.
  const waiting = useRef<(() => void) | 'ready'>(undefined);

  useImperativeHandle(ref, () => ({
    moveTo(camera) {
      // Without animation: iOS reports no camera during one, which would leave the handles behind.
      const move = () => map.current?.animateToRegion(regionOf({ ...camera, ...size }), 0);
      if (waiting.current === 'ready') move();
      else waiting.current = move;
    },
  }));

  const shapesKey = keyAbove(base, overlays);
  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      mapType={Platform.OS === 'android' ? 'none' : 'standard'}
      initialRegion={initialRegion}
      maxZoomLevel={MAX_ZOOM}
      scrollEnabled={movable}
      zoomEnabled={movable}
      rotateEnabled={false}
      pitchEnabled={false}
      showsCompass={false}
      toolbarEnabled={false}
      onMapReady={() => {
        if (waiting.current !== 'ready') waiting.current?.();
        waiting.current = 'ready';
      }}
      onPress={({ nativeEvent: { coordinate } }) => onTap({ lat: coordinate.latitude, lon: coordinate.longitude })}
      onRegionChange={(region) => onCamera(cameraOf(region, size.width), false)}
      onRegionChangeComplete={(region) => onCamera(cameraOf(region, size.width), true)}
    >
      <UrlTile
        key={base.revision}
        urlTemplate={base.url}
        tileSize={TILE_PX}
        maximumNativeZ={MAX_ZOOM}
        tileCachePath={Paths.join(Paths.cache, 'base-tiles', base.revision)}
        tileCacheMaxAge={TILE_MAX_AGE_S}
        shouldReplaceMapContent
        zIndex={BASE_Z_INDEX}
      />
      {overlays.map(
        ({ id, source, minZoom, maxZoom, opacity }, index) =>
          typeof source === 'string' && (
            <UrlTile
              key={`${id}/${keyAbove(base, overlays.slice(0, index))}`}
              urlTemplate={source}
              tileSize={TILE_PX}
              minimumZ={minZoom}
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
  );
});
