import type { XY } from '@/domain/plane';

/** The edges `from` to `to - 1` of a ring, and the box around them. */
interface Stretch {
  from: number;
  to: number;
  left: number;
  right: number;
  bottom: number;
  top: number;
  early: Stretch | null;
  late: Stretch | null;
}

function edgeAt(closed: XY[], from: number): Stretch {
  const { x: ax, y: ay } = closed[from]!;
  const { x: bx, y: by } = closed[from + 1]!;
  return {
    from,
    to: from + 1,
    left: ax < bx ? ax : bx,
    right: ax < bx ? bx : ax,
    bottom: ay < by ? ay : by,
    top: ay < by ? by : ay,
    early: null,
    late: null,
  };
}

const joined = (early: Stretch, late: Stretch): Stretch => ({
  from: early.from,
  to: late.to,
  left: early.left < late.left ? early.left : late.left,
  right: early.right > late.right ? early.right : late.right,
  bottom: early.bottom < late.bottom ? early.bottom : late.bottom,
  top: early.top > late.top ? early.top : late.top,
  early,
  late,
});

/**
 * Calls `visit` for the pairs of edges whose boxes meet, neighbours aside, until it returns true, and says whether
 * it did. The search works from the ring's start towards its end, and `i` is the earlier edge.
 */
export function visitNearEdges(closed: XY[], visit: (i: number, j: number) => boolean): boolean {
  const count = closed.length - 1;

  function across(a: Stretch, b: Stretch): boolean {
    if (a.left > b.right || b.left > a.right || a.bottom > b.top || b.bottom > a.top) return false;
    if (a.early && a.to - a.from >= b.to - b.from) return across(a.early, b) || across(a.late!, b);
    if (b.early) return across(a, b.early) || across(a, b.late!);
    return b.from - a.from > 1 && b.from - a.from < count - 1 && visit(a.from, b.from);
  }

  /** `null` once the search is called off. */
  function search(from: number, to: number): Stretch | null {
    if (to - from === 1) return edgeAt(closed, from);
    const early = search(from, (from + to) >> 1);
    const late = early && search(early.to, to);
    return late && !across(early, late) ? joined(early, late) : null;
  }

  return search(0, count) === null;
}
