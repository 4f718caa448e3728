import { cross, distance, type XY } from '@/domain/plane';
import type { Crossing } from './crossings';

const MAX_MARKS = 12;

/** A crossing divides a ring into two loops. This gives the narrower one's mean width, in constant time by prefix sums. */
function createLoopGauge(ring: XY[]): (crossing: Crossing) => number {
  const origin = ring[0]!;
  const lengths = [0];
  const twiceAreas = [0];
  ring.forEach((a, k) => {
    const b = ring[k + 1] ?? origin;
    lengths.push(lengths[k]! + distance(a, b));
    twiceAreas.push(twiceAreas[k]! + cross(origin, a, b));
  });
  return (at) => {
    const from = Math.min(at.leftward.index, at.rightward.index) + 1;
    const to = Math.max(at.leftward.index, at.rightward.index);
    const length = distance(at, ring[from]!) + lengths[to]! - lengths[from]! + distance(ring[to]!, at);
    const twiceArea =
      cross(origin, at, ring[from]!) + twiceAreas[to]! - twiceAreas[from]! + cross(origin, ring[to]!, at);
    const otherWidth = Math.abs(twiceAreas.at(-1)! - twiceArea) / (lengths.at(-1)! - length);
    return Math.min(Math.abs(twiceArea) / length, otherWidth);
  };
}

/** A few of a ring's crossings, well apart, where both loops are wider than `blur`. */
export function marksOf(ring: XY[], crossings: Crossing[], blur: number): XY[] {
  const loopWidthAt = createLoopGauge(ring);
  const marks: XY[] = [];
  for (const crossing of crossings) {
    const isWide = loopWidthAt(crossing) > blur;
    if (isWide && marks.every((mark) => distance(mark, crossing) > 4 * blur)) marks.push(crossing);
    if (marks.length === MAX_MARKS) break;
  }
  return marks;
}
