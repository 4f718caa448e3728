import { distanceM, pointAlong } from '@/domain/geodesy/geodesic';
import type { LatLon } from '@/types/geometry';
import type { MeasurementKind, Point } from '@/types/measurement';
import type { Part } from '@/types/shape';

/** A place where the profile is sampled, `distM` along the lines. */
interface Station extends LatLon {
  distM: number;
  /** The index of the line that it lies on. */
  part: number;
  /** Interpolated between the nearest points that have a height. `null` where the way between them was not walked. */
  recordedM: number | null;
}

/** A last step shorter than this is round-off, and joins the one before it. */
const ROUND_OFF_M = 0.001;

/** What a shape's profile follows: each outline, closed if it is an area's. Cut-outs are no part of it. */
export const profileLines = (kind: MeasurementKind, parts: Part[]): Point[][] =>
  parts.map(({ outline }) => (kind === 'area' ? outline.concat(outline.slice(0, 1)) : outline));

/** A point's own height. A new `stretch` starts with each line and after each pause. */
interface KnownHeight {
  distM: number;
  elevM: number;
  stretch: number;
}

function heightAt(distM: number, from?: KnownHeight, to?: KnownHeight): number | null {
  if (!from || !to || from.stretch !== to.stretch || distM < from.distM) return null;
  const share = distM === from.distM ? 0 : (distM - from.distM) / (to.distM - from.distM);
  return from.elevM + share * (to.elevM - from.elevM);
}

/** Every max(length / steps, leastStepM) along the geodesics of `lines`, laid end to end, and the last one's end. */
export function stationsAlong(lines: Point[][], steps = 200, leastStepM = 5): Station[] {
  const edges: { from: Point; to: Point; part: number; startM: number; endM: number }[] = [];
  const heights: KnownHeight[] = [];
  let [lengthM, stretch] = [0, 0];
  lines.forEach((line, part) => {
    line.forEach((to, index) => {
      const [from, startM] = [line[index - 1], lengthM];
      if (from) lengthM += distanceM(from, to);
      if (from && lengthM > startM) edges.push({ from, to, part, startM, endM: lengthM });
      if (!from || to.afterGap) stretch++;
      if (to.elevM !== null) heights.push({ distM: lengthM, elevM: to.elevM, stretch });
    });
  });
  if (lengthM <= ROUND_OFF_M) return [];

  const stepM = Math.max(lengthM / steps, leastStepM);
  const stepCount = Math.ceil((lengthM - ROUND_OFF_M) / stepM);
  let [edge, next] = [0, 1];
  return Array.from({ length: stepCount + 1 }, (_, step) => {
    const distM = step === stepCount ? lengthM : step * stepM;
    while (edges[edge]!.endM < distM) edge++;
    while (next < heights.length && heights[next]!.distM < distM) next++;
    const { from, to, part, startM } = edges[edge]!;
    const recordedM = heightAt(distM, heights[next - 1], heights[next]);
    const { lat, lon } = pointAlong(from, to, distM - startM);
    return { lat, lon, distM, part, recordedM };
  });
}
