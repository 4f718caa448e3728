import { lonNear } from '@field-mapping/contract/mercator';
import type { Bounds, LatLon } from '@/types/geometry';

/** The box around one or more places, where each step to the next goes the short way round the globe. */
export function boundsOf(places: LatLon[]): Bounds {
  let [north, south, east, west] = [-Infinity, Infinity, -Infinity, Infinity];
  let lon = 0;
  for (const place of places) {
    lon = lonNear(place.lon, lon);
    north = Math.max(north, place.lat);
    south = Math.min(south, place.lat);
    east = Math.max(east, lon);
    west = Math.min(west, lon);
  }
  const shift = lonNear(west) - west;
  return { north, south, west: west + shift, east: Math.min(east, west + 360) + shift };
}

/** The box around one or more boxes. */
export const boundsAround = (boxes: Bounds[]): Bounds =>
  boundsOf(
    [...boxes]
      .sort((a, b) => a.west - b.west)
      .flatMap(({ north, south, east, west }) => [
        { lat: south, lon: west },
        { lat: south, lon: (west + east) / 2 },
        { lat: north, lon: east },
      ]),
  );
