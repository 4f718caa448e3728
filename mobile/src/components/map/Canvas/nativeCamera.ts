import { Platform } from 'react-native';
import type MapView from 'react-native-maps';
import type { MapViewProps, Region } from 'react-native-maps';
import { lonNear } from '@field-mapping/contract/mercator';
import { boundsInView, centreOf, zoomFor } from '@/domain/map/viewport';
import type { Camera, Size, Viewport } from '@/types/map';

/** How one platform's map is pointed somewhere, and how it says where it points. */
interface NativeCamera {
  opening(view: Viewport): Pick<MapViewProps, 'initialCamera' | 'initialRegion'>;
  /** Without animation: iOS reports no camera during one, which would leave the handles behind. */
  move(map: MapView, view: Viewport, zooms: boolean): void;
  fromRegion(region: Region, size: Size): Camera;
  /** The exact camera of a map that seems to be at `reported`. */
  exact(map: MapView, reported: Camera, size: Size): Promise<Camera>;
}

/** `spanDeg` is east minus west, which is negative across the antimeridian. */
const zoomAcross = (spanDeg: number, { width }: Size) => zoomFor(spanDeg > 0 ? spanDeg : spanDeg + 360, width);

const googleCamera = ({ lat, lon, zoom }: Camera) => ({
  center: { latitude: lat, longitude: lon },
  zoom,
  heading: 0,
  pitch: 0,
});

// Android's map uses our zoom scale. It is moved by camera, since a region set before its layout leaves it at zoom 10.
const android: NativeCamera = {
  opening: (view) => ({ initialCamera: googleCamera(view) }),
  move: (map, view) => map.setCamera(googleCamera(view)),
  // The region is exactly what shows, centred halfway between its edges in degrees.
  fromRegion: ({ latitude, longitude, latitudeDelta, longitudeDelta }, size) => ({
    ...centreOf({
      north: latitude + latitudeDelta / 2,
      south: latitude - latitudeDelta / 2,
      east: longitude,
      west: longitude,
    }),
    zoom: zoomAcross(longitudeDelta, size),
  }),
  exact: async (_, reported) => reported,
};

function appleRegion(view: Viewport): Region {
  const { north, south, east, west } = boundsInView(view);
  return { latitude: view.lat, longitude: view.lon, latitudeDelta: north - south, longitudeDelta: east - west };
}

const ios: NativeCamera = {
  opening: (view) => ({ initialRegion: appleRegion(view) }),
  // A region may be fitted inside the margins, so following the position by regions would zoom out at every fix.
  move: (map, view, zooms) =>
    zooms
      ? map.animateToRegion(appleRegion(view), 0)
      : map.setCamera({ center: { latitude: view.lat, longitude: view.lon } }),
  fromRegion: ({ latitude, longitude, longitudeDelta }, size) => ({
    lat: latitude,
    lon: lonNear(longitude),
    zoom: zoomAcross(longitudeDelta, size),
  }),
  // A region can leave out the margins and safe areas, so the map is asked what lies under its two sides.
  async exact(map, _, size) {
    const side = (x: number) => map.coordinateForPoint({ x, y: size.height / 2 });
    const [west, east] = await Promise.all([side(0), side(size.width)]);
    const spanDeg = lonNear(east.longitude - west.longitude, 180);
    return { lat: west.latitude, lon: lonNear(west.longitude + spanDeg / 2), zoom: zoomAcross(spanDeg, size) };
  },
};

export const nativeCamera = Platform.OS === 'android' ? android : ios;
