import { lonNear, RADIANS } from '@field-mapping/contract/mercator';
import type { XY } from '@/domain/plane';
import type { LatLon } from '@/types/geometry';
import { radiiAt } from './geodesic';

export interface Plane {
  project(place: LatLon): XY;
  unproject(xy: XY): LatLon;
}

/**
 * A stereographic plane in metres, true to scale at `origin`, with no seam at the antimeridian or the poles.
 * It settles what crosses what and what lies near what; reported lengths and areas come from the spheroid.
 */
export function planeAt(origin: LatLon): Plane {
  const sin0 = Math.sin(origin.lat * RADIANS);
  const cos0 = Math.cos(origin.lat * RADIANS);
  const { northM, eastM } = radiiAt(sin0);

  return {
    project({ lat, lon }) {
      const turn = (lon - origin.lon) * RADIANS;
      const sinLat = Math.sin(lat * RADIANS);
      const cosLat = Math.cos(lat * RADIANS);
      const ahead = cosLat * Math.cos(turn);
      // The floor keeps the origin's antipode finite.
      const scale = 2 / Math.max(1 + sin0 * sinLat + cos0 * ahead, 1e-9);
      return { x: eastM * scale * cosLat * Math.sin(turn), y: northM * scale * (cos0 * sinLat - sin0 * ahead) };
    },

    unproject({ x, y }) {
      const east = x / eastM;
      const north = y / northM;
      const up = 1 - (east * east + north * north) / 4;
      const ahead = up * cos0 - north * sin0;
      return {
        lat: Math.atan2(up * sin0 + north * cos0, Math.sqrt(ahead * ahead + east * east)) / RADIANS,
        lon: lonNear(origin.lon + Math.atan2(east, ahead) / RADIANS),
      };
    },
  };
}

/** The plane at `origin`, turned so that the way from `from` to `to` runs up the y axis. */
export function planeAlong(origin: LatLon, from: LatLon, to: LatLon): Plane {
  const { project, unproject } = planeAt(origin);
  const [a, b] = [project(from), project(to)];
  const turn = Math.atan2(b.x - a.x, b.y - a.y);
  const [sin, cos] = [Math.sin(turn), Math.cos(turn)];
  return {
    project(place) {
      const { x, y } = project(place);
      return { x: x * cos - y * sin, y: x * sin + y * cos };
    },
    unproject: ({ x, y }) => unproject({ x: x * cos + y * sin, y: y * cos - x * sin }),
  };
}
