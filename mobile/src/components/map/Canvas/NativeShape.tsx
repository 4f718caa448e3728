import { memo } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polygon, Polyline, type LatLng } from 'react-native-maps';
import type { LatLon } from '@/types/geometry';
import type { MapShape, ShapeRole } from '@/types/map';
import { styleOf } from './shapeStyle';

/** Android draws shapes of equal z-index in any order, and takes none for a polygon. */
const LINE_Z_INDEX: Record<ShapeRole, number> = { saved: 1, draft: 2, bridgeCasing: 3, bridge: 4 };

const coordinates = (points: LatLon[]): LatLng[] => points.map(({ lat, lon }) => ({ latitude: lat, longitude: lon }));

/** Never tappable: a shape that took the tap would keep it from the map on Android. */
export const NativeShape = memo(function NativeShape({ shape }: { shape: MapShape }) {
  const { stroke, width, fill, dash } = styleOf(shape);
  const common = { coordinates: coordinates(shape.points), strokeColor: stroke, strokeWidth: width, tappable: false };
  if (shape.type !== 'line')
    return <Polygon {...common} holes={(shape.holes ?? []).map(coordinates)} fillColor={fill} />;
  // Android counts dashes in device pixels, and draws them as dots under a round cap.
  const dashScale = Platform.OS === 'android' ? PixelRatio.get() : 1;
  const pattern = dash?.map((length) => length * dashScale);
  return <Polyline {...common} lineCap="butt" lineDashPattern={pattern} zIndex={LINE_Z_INDEX[shape.role]} />;
});
