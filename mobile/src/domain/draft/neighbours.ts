// What Save says about an area that overlaps others in its folder.
import type { Part } from '@/types/shape';
import { measure } from '../geodesy/measure';
import { quoted } from '../library/wording';
import { overlapsM2, trimmed } from '../reshape/combine';
import { formatArea, formatCount, formatSmallArea, type Units } from '../units';

/** A trim that leaves less than this share of an area has met the same field, not its neighbours. */
const LEAST_KEPT = 0.2;
const MOST_NAMED = 3;
/** Below this, hectares would round most of the figure away. */
const SMALL_M2 = 1000;

/** The `others` that an area overlaps, most first, and the area trimmed to those of them that are its neighbours. */
export function checkOverlaps(parts: Part[], areaM2: number, others: { name: string; parts: Part[] }[]) {
  const shapesOf = (areas: typeof others) => areas.map((area) => area.parts);
  const overlaps = (others.length > 0 ? overlapsM2(parts, shapesOf(others)) : [])
    .map((commonM2, index) => ({ ...others[index]!, commonM2, sameField: commonM2 > (1 - LEAST_KEPT) * areaM2 }))
    .filter(({ commonM2 }) => commonM2 > 0)
    .sort((a, b) => b.commonM2 - a.commonM2);

  const neighbours = overlaps.filter(({ sameField }) => !sameField);
  const left = neighbours.length > 0 ? trimmed(parts, shapesOf(neighbours)) : [];
  const leftM2 = left.length > 0 ? measure('area', left).figures.areaM2! : 0;
  return { overlaps, trim: leftM2 > LEAST_KEPT * areaM2 ? { parts: left, areaM2: leftM2 } : null };
}

type OverlapCheck = ReturnType<typeof checkOverlaps>;

export function describeOverlaps({ overlaps, trim }: OverlapCheck, units: Units): string {
  const named = overlaps.slice(0, MOST_NAMED).map(({ name, commonM2, sameField }) => {
    const size = (commonM2 < SMALL_M2 ? formatSmallArea : formatArea)(commonM2, units);
    return `${quoted(name)} by ${size}${sameField ? ' (the same ground)' : ''}`;
  });
  if (overlaps.length > MOST_NAMED) named.push(`and ${formatCount(overlaps.length - MOST_NAMED, 'other area')}`);
  const then = trim ? `Trimmed, it is ${formatArea(trim.areaM2, units)}.` : 'The folder’s total will count that twice.';
  return `Overlaps ${named.join(', ')}. ${then}`;
}
