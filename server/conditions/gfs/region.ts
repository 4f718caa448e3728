import type { Place } from '@field-mapping/contract/conditions';

const SNAP_DEG = 10;
const REACH_DEG = 10;

/** A square of 20°. `west` is in [-180, 180), and `east` passes 180 across the antimeridian. */
export interface Region {
  id: string;
  north: number;
  south: number;
  east: number;
  west: number;
}

/** Every place in a square of 10° gets the same region, which reaches at least 5° past it, or to the pole. */
export function regionAround({ lat, lon }: Place): Region {
  const snap = (degrees: number) => Math.round(degrees / SNAP_DEG) * SNAP_DEG;
  const south = Math.max(-90, Math.min(90 - 2 * REACH_DEG, snap(lat) - REACH_DEG));
  const west = ((snap(lon) - REACH_DEG + 540) % 360) - 180;
  return { id: `${south},${west}`, north: south + 2 * REACH_DEG, south, east: west + 2 * REACH_DEG, west };
}
