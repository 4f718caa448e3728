import { Platform } from 'react-native';
import type { Region } from 'react-native-maps';
import { lonNear } from '@field-mapping/contract/mercator';
import { boundsInView, centreOf, zoomFor } from '@/domain/map/viewport';
import type { Camera, Viewport } from '@/types/map';

// Android's region is centred halfway between its edges in degrees, and iOS's on the middle of the view.

export function regionOf(view: Viewport): Region {
  const { north, south, east, west } = boundsInView(view);
  return {
    latitude: Platform.OS === 'android' ? (north + south) / 2 : view.lat,
    longitude: view.lon,
    latitudeDelta: north - south,
    longitudeDelta: Math.min(east - west, 359),
  };
}

export function cameraOf({ latitude, longitude, latitudeDelta, longitudeDelta }: Region, widthPx: number): Camera {
  const edges = { north: latitude + latitudeDelta / 2, south: latitude - latitudeDelta / 2, east: 0, west: 0 };
  return {
    lat: Platform.OS === 'android' ? centreOf(edges).lat : latitude,
    lon: lonNear(longitude),
    // Android's span is east minus west, which is negative across the antimeridian.
    zoom: zoomFor(longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360, widthPx),
  };
}
