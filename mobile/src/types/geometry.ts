/** Degrees on WGS84. */
export interface LatLon {
  lat: number;
  lon: number;
}

/** Degrees. `west` is in [-180, 180); `east` is never less than `west`, so it passes 180 across the antimeridian. */
export interface Bounds {
  north: number;
  south: number;
  east: number;
  west: number;
}

/** A piece of ground. Rings do not repeat their first point. */
export interface Patch {
  outer: LatLon[];
  holes: LatLon[][];
}
