import { lonNear } from '@field-mapping/contract/mercator';
import type { LatLon, Patch } from '@/types/geometry';

/** By the shoelace formula in degrees, as a GIS judges it. Round a pole, the direction of travel decides. */
export function runsClockwise(ring: LatLon[]): boolean {
  const first = ring[0]!;
  let last = ring.at(-1)!;
  let beneath = 0;
  let eastwardDeg = 0;
  ring.forEach((next) => {
    const stepDeg = lonNear(next.lon - last.lon);
    beneath += stepDeg * (last.lat + next.lat - 2 * first.lat);
    eastwardDeg += stepDeg;
    last = next;
  });
  return Math.abs(eastwardDeg) > 180 ? eastwardDeg * first.lat < 0 : beneath > 0;
}

/** A patch as one ring that fills the same ground: a slit of no width leads to each hole, which runs the other way. */
export function keyholeRing({ outer, holes }: Patch): LatLon[] {
  if (holes.length === 0) return outer;
  const clockwise = runsClockwise(outer);
  const detours = holes.flatMap((hole) => {
    const opposed = runsClockwise(hole) === clockwise ? [...hole].reverse() : hole;
    return [outer[0]!, ...opposed, opposed[0]!];
  });
  return [...outer, ...detours];
}
