import { lonNear, RADIANS } from '@field-mapping/contract/mercator';
import geographiclib from 'geographiclib-geodesic';
import type { LatLon } from '@/types/geometry';

const { WGS84, DISTANCE, AREA, LONGITUDE, LONG_UNROLL } = geographiclib.Geodesic;

const RADIUS_M = WGS84.a;
const E2 = WGS84.f * (2 - WGS84.f);
const E = Math.sqrt(E2);
/** About 220 m. Up to here the series below agree with geographiclib to 0.1 µm and 0.003 m², at a fraction of its cost. */
const SHORT_DEG = 0.002;

/** The ground between the equator and a parallel, per radian of longitude. */
const beltM2 = (sinLat: number): number =>
  ((RADIUS_M * RADIUS_M * (1 - E2)) / 2) * (sinLat / (1 - E2 * sinLat * sinLat) + Math.atanh(E * sinLat) / E);

export const EARTH_M2 = 4 * Math.PI * beltM2(1);

/** The spheroid's radii of curvature along and across the meridian. */
export function radiiAt(sinLat: number): { northM: number; eastM: number } {
  const w2 = 1 - E2 * sinLat * sinLat;
  const eastM = RADIUS_M / Math.sqrt(w2);
  return { northM: (eastM * (1 - E2)) / w2, eastM };
}

interface GeodesicSums {
  lengthM: number;
  /** Between the edge and the equator; positive for an eastward edge in the north. */
  beneathM2: number;
  eastwardDeg: number;
}

/** The geodesic from `a` to `b` on WGS84. */
export function edgeBetween(a: LatLon, b: LatLon): GeodesicSums {
  const eastwardDeg = lonNear(b.lon - a.lon);
  if (Math.abs(eastwardDeg) > SHORT_DEG || Math.abs(b.lat - a.lat) > SHORT_DEG) {
    const { s12, S12, lon1, lon2 } = WGS84.Inverse(
      a.lat,
      a.lon,
      b.lat,
      b.lon,
      DISTANCE | AREA | LONGITUDE | LONG_UNROLL,
    );
    return { lengthM: s12!, beneathM2: S12!, eastwardDeg: lon2 - lon1 };
  }
  const midLat = ((a.lat + b.lat) / 2) * RADIANS;
  const sinLat = Math.sin(midLat);
  const { northM, eastM } = radiiAt(sinLat);
  const y = northM * (b.lat - a.lat) * RADIANS;
  const x = eastM * Math.cos(midLat) * eastwardDeg * RADIANS;
  const bowM2 = sinLat * ((y * y) / 8 + (x * x) / 12);
  return {
    lengthM: Math.sqrt(x * x + y * y),
    beneathM2: (beltM2(sinLat) + bowM2) * eastwardDeg * RADIANS,
    eastwardDeg,
  };
}

export const distanceM = (a: LatLon, b: LatLon): number => edgeBetween(a, b).lengthM;

/** The direction in which the geodesic from `a` to `b` sets out, clockwise from north, from -180 to 180. */
export const bearingDeg = (a: LatLon, b: LatLon): number => WGS84.Inverse(a.lat, a.lon, b.lat, b.lon).azi1!;

/** The place `alongM` from `a` on the geodesic to `b`. */
export function pointAlong(a: LatLon, b: LatLon, alongM: number): LatLon {
  const { lat2, lon2 } = WGS84.InverseLine(a.lat, a.lon, b.lat, b.lon).Position(alongM);
  return { lat: lat2!, lon: lon2! };
}

export const samePlace = (a?: LatLon, b?: LatLon): boolean => !!a && !!b && a.lat === b.lat && a.lon === b.lon;
