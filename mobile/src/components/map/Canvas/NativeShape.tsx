import { memo } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polygon, Polyline, type LatLng } from 'react-native-maps';
import { keyholeRing } from '@/domain/map/keyhole';
import type { LatLon } from '@/types/geometry';
import type { MapShape, ShapeRole } from '@/types/map';
import { STYLES, type Stroke } from './shapeStyle';

/** Android draws shapes of equal z-index in any order, and takes none for a polygon. A casing stands one lower. */
const LINE_Z_INDEX: Record<ShapeRole, number> = { saved: 2, shown: 4, draft: 6, bridge: 8, stretch: 10 };
const NO_STROKE: Stroke = { color: 'transparent', width: 0 };

const coordinates = (points: LatLon[]): LatLng[] => points.map(({ lat, lon }) => ({ latitude: lat, longitude: lon }));

/** Never tappable: a shape that took the tap would keep it from the map on Android. */
const stroked = ({ color, width }: Stroke) => ({ strokeColor: color, strokeWidth: width, tappable: false });

// On iOS a polygon takes up its `holes` only if they happen to be set before its coordinates, and never loses them.
const polygonRings = ({ points, holes = [] }: MapShape) =>
  Platform.OS === 'ios'
    ? { coordinates: coordinates(keyholeRing({ outer: points, holes })) }
    : { coordinates: coordinates(points), holes: holes.map(coordinates) };

export const NativeShape = memo(function NativeShape({ shape }: { shape: MapShape }) {
  const { type, role, points } = shape;
  const { stroke, casing, fill, dash } = STYLES[role];
  const polygon = (edge: Stroke) => <Polygon {...polygonRings(shape)} {...stroked(edge)} fillColor={fill} />;
  if (type === 'fill') return polygon(NO_STROKE);

  // Android counts dashes in device pixels, and draws them as dots under a round cap.
  const dashScale = Platform.OS === 'android' ? PixelRatio.get() : 1;
  const line = {
    coordinates: coordinates(type === 'polygon' ? [...points, ...points.slice(0, 1)] : points),
    lineCap: 'butt',
    lineDashPattern: dash?.map((length) => length * dashScale),
  } as const;
  const zIndex = LINE_Z_INDEX[role];
  return (
    <>
      {type === 'polygon'
        ? polygon(casing ?? NO_STROKE)
        : casing && <Polyline {...line} {...stroked(casing)} zIndex={zIndex - 1} />}
      <Polyline {...line} {...stroked(stroke)} zIndex={zIndex} />
    </>
  );
});
