// The terrain's heights under points that have none. They are no part of the draft: nothing waits for one, and a saved
// shape is given later those that it lacks.
import { mapRings } from '@/domain/geodesy/parts';
import type { Point } from '@/types/measurement';
import type { Part } from '@/types/shape';
import { elevationsAt } from '../terrain/elevations';

const found = new WeakMap<Point, number>();

/** A point's own height, or else the terrain's. Never rejects. */
export async function heightOf(point: Point): Promise<number | null> {
  if (point.elevM !== null) return point.elevM;
  const elevM = found.get(point) ?? (await elevationsAt([point]))[0] ?? null;
  if (elevM !== null) found.set(point, elevM);
  return elevM;
}

const withHeight = (point: Point): Point => (found.has(point) ? { ...point, elevM: found.get(point)! } : point);

export const withFoundHeights = (parts: Part[]): Part[] => mapRings('area', parts, (ring) => ring.map(withHeight));
