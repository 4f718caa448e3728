import { distance, cross, type XY } from '@/domain/plane';
import type { Crossing } from './crossings';

const MAX_MARKS = 12;

/** For a crossing of edge `i` and the later edge `j`, the mean width of the narrower of the two loops that it ties off. */
function loopGauge(closed: XY[]): (i: number, j: number, at: XY) => number {
  const origin = closed[0]!;
  const lengths = [0];
  const turns = [0];
  for (let k = 1; k < closed.length; k++) {
    lengths.push(lengths[k - 1]! + distance(closed[k - 1]!, closed[k]!));
    turns.push(turns[k - 1]! + cross(origin, closed[k - 1]!, closed[k]!));
  }
  return (i, j, at) => {
    const [enter, leave] = [closed[i + 1]!, closed[j]!];
    const length = distance(at, enter) + lengths[j]! - lengths[i + 1]! + distance(leave, at);
    const turn = cross(origin, at, enter) + turns[j]! - turns[i + 1]! + cross(origin, leave, at);
    return Math.min(Math.abs(turn) / length, Math.abs(turns.at(-1)! - turn) / (lengths.at(-1)! - length));
  };
}

/** A few of a ring's crossings, well apart, where both loops are wider than `blur`. */
export function marksOf(closed: XY[], crossings: Crossing[], blur: number): XY[] {
  const loopWidth = loopGauge(closed);
  const marks: XY[] = [];
  for (const crossing of crossings) {
    const { i, j } = crossing;
    const wide = loopWidth(Math.min(i, j), Math.max(i, j), crossing) > blur;
    if (wide && marks.every((mark) => distance(mark, crossing) > 4 * blur)) marks.push(crossing);
    if (marks.length === MAX_MARKS) break;
  }
  return marks;
}
