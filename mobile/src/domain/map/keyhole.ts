import { lonNear } from '@field-mapping/contract/mercator';
import type { LatLon, Patch } from '@/types/geometry';

/** By the sign of the shoelace formula. */
export function runsClockwise(ring: LatLon[]): boolean {
  let sum = 0;
  ring.forEach((from, index) => {
    const to = ring[(index + 1) % ring.length]!;
    sum += lonNear(to.lon - from.lon) * (to.lat + from.lat);
  });
  return sum > 0;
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
