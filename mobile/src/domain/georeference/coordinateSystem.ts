import { RADIANS } from '@field-mapping/contract/mercator';
import proj4 from 'proj4';
import { axesOf, type Datum } from './datum';
import type { Pair } from '@/domain/plane';

/** The two spheres in use: as wide as the equator, and as large as the Earth's surface. */
export const EQUATORIAL = 1;
export const EQUAL_AREA = 6371007.181 / 6378137;

/** Web Mercator lays WGS84's latitudes on a sphere, which most definitions tell only by their name. */
export const WEB_MERCATOR = /Auxiliary.Sphere|(Pseudo|Web).Mercator|\+b=6378137\b/i;

/** A map's grid, and the datum that it stands on. */
export interface CoordinateSystem {
  datum: Datum;
  /** Whether the grid is plain longitude and latitude. */
  geographic: boolean;
  /** One unit of the grid: metres if it is projected, degrees if not. */
  unit: number;
  /** From the system's own longitude and latitude, which may be in grads from Paris, to degrees from Greenwich. */
  toDegrees(lonLat: Pair): Pair;
  /** From degrees from Greenwich on the map's own datum. NaN outside the projection. */
  project(lonLat: Pair): Pair;
  unproject(grid: Pair): Pair;
}

interface Angles {
  unitDeg: number;
  primeMeridianDeg: number;
}

const GREENWICH_DEGREES: Angles = { unitDeg: 1, primeMeridianDeg: 0 };

export function geographicSystem(datum: Datum, { unitDeg, primeMeridianDeg } = GREENWICH_DEGREES): CoordinateSystem {
  // An import calls this and `unproject` for every point, and without a JIT, destructuring an array is slow.
  const toDegrees = (lonLat: Pair): Pair => [lonLat[0] * unitDeg + primeMeridianDeg, lonLat[1] * unitDeg];
  return {
    datum,
    geographic: true,
    unit: unitDeg,
    toDegrees,
    project: ([lon, lat]) => [(lon - primeMeridianDeg) / unitDeg, lat / unitDeg],
    unproject: toDegrees,
  };
}

/** A projection in proj's terms, such as `{ proj: 'tmerc', lon_0: -51 }`. Angles are degrees and lengths metres. */
export interface Terms {
  proj: string;
  /** Where its formulas take the Earth for a sphere: that sphere's radius, as a share of the equator's. */
  sphere?: number;
  [term: string]: string | number | boolean | undefined;
}

/** Polar stereographic, around the pole nearer to the latitude of true scale. */
export const polarTerms = (trueScaleDeg: number, others: Partial<Terms>): Terms => ({
  ...others,
  proj: 'stere',
  lat_0: 90 * Math.sign(trueScaleDeg),
  lat_ts: Math.abs(trueScaleDeg) < 90 ? trueScaleDeg : undefined,
});

interface Grid {
  unitM: number;
  angles?: Angles;
}

/** Outside their domain proj4's methods return `null`, or a number, or nothing. */
const scaled = (point: { x?: number; y?: number } | null, factor: number): Pair => [
  (point?.x ?? NaN) * factor,
  (point?.y ?? NaN) * factor,
];

export function projectedSystem(
  { sphere, ...terms }: Terms,
  datum: Datum,
  { unitM, angles = GREENWICH_DEGREES }: Grid,
): CoordinateSystem {
  const { a, b } = axesOf(datum);
  const given = Object.entries({ ...terms, ...(sphere ? { a: a * sphere, b: a * sphere } : { a, b }) }).filter(
    ([, value]) => value !== undefined,
  );
  // Only its forward and inverse are used, which know of no unit, prime meridian or datum shift.
  const projection = new proj4.Proj(given.map(([key, value]) => `+${key}=${value}`).join(' '));
  return {
    datum,
    geographic: false,
    unit: unitM,
    toDegrees: geographicSystem(datum, angles).toDegrees,
    project: ([lon, lat]) =>
      scaled(projection.forward({ x: (lon - angles.primeMeridianDeg) * RADIANS, y: lat * RADIANS }), 1 / unitM),
    unproject(grid) {
      const lonLat = scaled(projection.inverse({ x: grid[0] * unitM, y: grid[1] * unitM }), 1 / RADIANS);
      lonLat[0] += angles.primeMeridianDeg;
      return lonLat;
    },
  };
}
