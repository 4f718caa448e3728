import { distanceM, pointAlong } from '@/domain/geodesy/geodesic';
import type { LatLon } from '@/types/geometry';
import type { MeasurementKind, Point } from '@/types/measurement';
import type { Part } from '@/types/shape';

/** A place where the profile is sampled, `distM` along the lines. */
export interface Station extends LatLon {
  distM: number;
  /** The index of the line that it lies on. */
  part: number;
  /** Between the heights of the points on either side. `null` if one has none, or the way between was not walked. */
  recordedM: number | null;
}

/** A last step shorter than this is round-off, and joins the one before it. */
const ROUND_OFF_M = 0.001;

/** What a shape's profile follows: each outline, closed if it is an area's. Cut-outs are no part of it. */
export const profileLines = (kind: MeasurementKind, parts: Part[]): Point[][] =>
  parts.map(({ outline }) => (kind === 'area' ? outline.concat(outline.slice(0, 1)) : outline));

const heightBetween = (from: Point, to: Point, share: number) =>
  from.elevM === null || to.elevM === null || to.afterGap ? null : from.elevM + share * (to.elevM - from.elevM);

/** Every max(length / steps, leastStepM) along the geodesics of `lines`, laid end to end, and the last one's end. */
export function stationsAlong(lines: Point[][], steps = 200, leastStepM = 5): Station[] {
  const edges: { from: Point; to: Point; part: number; startM: number; endM: number }[] = [];
  let lengthM = 0;
  lines.forEach((line, part) => {
    for (let i = 1; i < line.length; i++) {
      const [from, to, startM] = [line[i - 1]!, line[i]!, lengthM];
      lengthM += distanceM(from, to);
      if (lengthM > startM) edges.push({ from, to, part, startM, endM: lengthM });
    }
  });
  if (lengthM <= ROUND_OFF_M) return [];

  const stepM = Math.max(lengthM / steps, leastStepM);
  const stepCount = Math.ceil((lengthM - ROUND_OFF_M) / stepM);
  let edge = 0;
  return Array.from({ length: stepCount + 1 }, (_, step) => {
    const distM = step === stepCount ? lengthM : step * stepM;
    while (edges[edge]!.endM < distM) edge++;
    const { from, to, part, startM, endM } = edges[edge]!;
    const recordedM = heightBetween(from, to, (distM - startM) / (endM - startM));
    const { lat, lon } = pointAlong(from, to, distM - startM);
    return { lat, lon, distM, part, recordedM };
  });
}
