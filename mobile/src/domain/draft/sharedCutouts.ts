// Each part of a shape has its own cut-outs, so one that lies across several parts has a copy in each of them. To the
// user it is one ring: only its first copy has handles, and whatever is done to that is done to all.
import type { Point } from '@/types/measurement';
import type { Part, RingRef } from '@/types/shape';
import { cutoutRemoves } from '../geodesy/cutouts';
import { samePlace } from '../geodesy/geodesic';
import { onePart, ringAt, sameRing, withRing } from '../geodesy/parts';
import type { Sketch } from './sketch';

/** The ring for a part's next cut-out: the first one that is empty, or else a new one. */
export function nextCutout(parts: Part[], part: number): RingRef {
  const free = [...parts[part]!.cutouts, []].findIndex(({ length }) => length === 0);
  return { part, ring: free + 1 };
}

/** The ring number of this cut-out's copy in a part, or 0. */
const copyIn = ({ cutouts }: Part, points: Point[]): number =>
  1 + cutouts.findIndex((other) => other.length === points.length && other.every((at, k) => samePlace(at, points[k])));

export const isLaterCopy = (parts: Part[], ref: RingRef): boolean =>
  ref.ring > 0 && parts.slice(0, ref.part).some((part) => copyIn(part, ringAt(parts, ref)) > 0);

const cutsInto = (cutout: Point[], { outline }: Part): boolean =>
  cutoutRemoves(onePart(outline, [cutout]), { part: 0, ring: 1 }) !== 'nothing';

/**
 * Gives a function that takes the sketch's parts, in which the ring `ref` may have changed, and puts that ring into
 * just those parts that it cuts into. A part that it covered before without cutting, such as an island in a pond, is
 * spared. `null` if the ring is an outline or the shape has one part.
 */
export function sharerOf({ parts, open }: Sketch, ref: RingRef): ((changed: Part[]) => Part[]) | null {
  if (ref.ring === 0 || parts.length < 2) return null;
  const before = sameRing(ref, open) ? null : ringAt(parts, ref);
  const homes = parts.flatMap((each, part) => {
    const ring = part === ref.part ? ref.ring : before && copyIn(each, before);
    return !ring && before && cutsInto(before, each) ? [] : { part, ring };
  });
  return (changed) => {
    const points = ringAt(changed, ref);
    const cut = homes.filter(({ part }) => cutsInto(points, changed[part]!));
    return homes.reduce((shared, home) => {
      const { part, ring } = home;
      const holds = cut.length > 0 ? cut.includes(home) : part === ref.part;
      if (ring) return withRing(shared, { part, ring }, holds ? points : []);
      return holds ? withRing(shared, nextCutout(shared, part), points) : shared;
    }, changed);
  };
}
