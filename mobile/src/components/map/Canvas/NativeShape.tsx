import { memo } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polygon, Polyline, type LatLng } from 'react-native-maps';
import type { LatLon } from '@/types/geometry';
import type { MapShape } from '@/types/map';
import { styleOf } from './shapeStyle';

const coordinates = (points: LatLon[]): LatLng[] => points.map(({ lat, lon }) => ({ latitude: lat, longitude: lon }));

/** Never tappable: a shape that took the tap would keep it from the map on Android. */
export const NativeShape = memo(function NativeShape({ shape }: { shape: MapShape }) {
  const { stroke, width, fill, dash } = styleOf(shape);
  const common = { coordinates: coordinates(shape.points), strokeColor: stroke, strokeWidth: width, tappable: false };
  if (shape.type !== 'line')
    return <Polygon {...common} holes={(shape.holes ?? []).map(coordinates)} fillColor={fill} />;
  // Android counts dashes in device pixels, and draws them as dots under a round cap.
  const dashScale = Platform.OS === 'android' ? PixelRatio.get() : 1;
  return <Polyline {...common} lineCap="butt" lineDashPattern={dash?.map((length) => length * dashScale)} />;
});
