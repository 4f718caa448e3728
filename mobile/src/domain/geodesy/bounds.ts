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

/** The narrowest box around one or more boxes. It leaves out the widest stretch of longitude that none of them covers. */
export function boundsAround(boxes: Bounds[]): Bounds {
  const most = (edgeOf: (box: Bounds) => number) => boxes.reduce((far, box) => Math.max(far, edgeOf(box)), -Infinity);
  let [west, east] = [-most((box) => -box.west), most((box) => box.east)];
  let reached = east - 360;
  for (const box of [...boxes].sort((a, b) => a.west - b.west)) {
    // Try a result that starts at this box and wraps round the globe to the eastern end of the earlier boxes.
    if (box.west > west && reached + 360 - box.west < east - west) [west, east] = [box.west, reached + 360];
    reached = Math.max(reached, box.east);
  }
  return { north: most((box) => box.north), south: -most((box) => -box.south), west, east: Math.min(east, west + 360) };
}
