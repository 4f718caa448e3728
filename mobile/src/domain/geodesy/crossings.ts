import { between, spanOf, turnOf, type XY } from './plane';

const MAX_MARKS = 12;
/** Lap upon lap crosses itself without end; this many crossings hold enough to mark. */
const MAX_EXAMINED = 20_000;

/** The edges `from` to `to - 1` of a ring, and the box around them. */
interface Stretch {
  from: number;
  to: number;
  left: number;
  right: number;
  bottom: number;
  top: number;
  halves: [Stretch, Stretch] | null;
}

function stretchOf(closed: XY[], from: number, to: number): Stretch {
  if (to - from === 1) {
    const a = closed[from]!;
    const b = closed[to]!;
    const eastward = a.x < b.x;
    const northward = a.y < b.y;
    return {
      from,
      to,
      left: eastward ? a.x : b.x,
      right: eastward ? b.x : a.x,
      bottom: northward ? a.y : b.y,
      top: northward ? b.y : a.y,
      halves: null,
    };
  }
  const a = stretchOf(closed, from, (from + to) >> 1);
  const b = stretchOf(closed, a.to, to);
  return {
    from,
    to,
    left: Math.min(a.left, b.left),
    right: Math.max(a.right, b.right),
    bottom: Math.min(a.bottom, b.bottom),
    top: Math.max(a.top, b.top),
    halves: [a, b],
  };
}

/** Calls `meet` for the pairs of edges that cross or touch, neighbours aside, until it returns true. */
function searchEdges(closed: XY[], meet: (i: number, j: number, at: XY) => boolean): void {
  const count = closed.length - 1;

  function edges(i: number, j: number): boolean {
    if (j - i === 1 || j - i === count - 1) return false;
    const a = closed[i]!;
    const b = closed[i + 1]!;
    const c = closed[j]!;
    const d = closed[j + 1]!;
    const sideA = turnOf(c, d, a);
    const sideB = turnOf(c, d, b);
    if (sideA * sideB > 0 || turnOf(a, b, c) * turnOf(a, b, d) > 0) return false;
    return meet(i, j, sideA === sideB ? c : between(a, b, sideA / (sideA - sideB)));
  }

  function across(a: Stretch, b: Stretch): boolean {
    if (a.left > b.right || b.left > a.right || a.bottom > b.top || b.bottom > a.top) return false;
    if (a.halves && a.to - a.from >= b.to - b.from) return across(a.halves[0], b) || across(a.halves[1], b);
    return b.halves ? across(a, b.halves[0]) || across(a, b.halves[1]) : edges(a.from, b.from);
  }

  const within = ({ halves }: Stretch): boolean =>
    halves !== null && (across(halves[0], halves[1]) || within(halves[0]) || within(halves[1]));

  within(stretchOf(closed, 0, count));
}

/** For a crossing of edges `i` and `j`, the mean width of the narrower of the two loops that it ties off. */
function loopGauge(closed: XY[]): (i: number, j: number, at: XY) => number {
  const origin = closed[0]!;
  const lengths = [0];
  const turns = [0];
  for (let k = 1; k < closed.length; k++) {
    lengths.push(lengths[k - 1]! + spanOf(closed[k - 1]!, closed[k]!));
    turns.push(turns[k - 1]! + turnOf(origin, closed[k - 1]!, closed[k]!));
  }
  return (i, j, at) => {
    const [enter, leave] = [closed[i + 1]!, closed[j]!];
    const length = spanOf(at, enter) + lengths[j]! - lengths[i + 1]! + spanOf(leave, at);
    const turn = turnOf(origin, at, enter) + turns[j]! - turns[i + 1]! + turnOf(origin, leave, at);
    return Math.min(Math.abs(turn) / length, Math.abs(turns.at(-1)! - turn) / (lengths.at(-1)! - length));
  };
}

/**
 * Where a ring of whole-number points meets itself. `count` stops at 20,000. `marks` are a few of those
 * places, well apart, where both loops are wider than `blur`.
 */
export function findCrossings(ring: XY[], blur: number): { count: number; marks: XY[] } {
  const closed = ring.concat(ring[0]!);
  const marks: XY[] = [];
  let count = 0;
  let loopWidth: ReturnType<typeof loopGauge> | undefined;

  searchEdges(closed, (i, j, at) => {
    loopWidth ??= loopGauge(closed);
    const wanted = marks.length < MAX_MARKS && loopWidth(i, j, at) > blur;
    if (wanted && marks.every((mark) => spanOf(mark, at) > 4 * blur)) marks.push(at);
    return ++count === MAX_EXAMINED;
  });
  return { count, marks };
}
