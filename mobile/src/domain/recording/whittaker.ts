import type { XY } from '@/domain/plane';

/**
 * The Whittaker smoother, which is a discrete smoothing spline: the path z that minimises
 * Σ weights[i] |z[i] − places[i]|² + Σ stiffness[i] |change of velocity at z[i]|².
 * `spans[i]` is the time from place i − 1 to place i. The normal equations have five diagonals, so an LDLᵀ
 * decomposition solves them in one sweep forwards and one backwards.
 */
export function whittaker(places: XY[], spans: number[], weights: number[], stiffness: number[]): XY[] {
  const count = places.length;
  const path: XY[] = [];
  // The two diagonals of L below its main one.
  const near: number[] = [];
  const far: number[] = [];
  // What the rows so far add to this row and the next: to the matrix, and to the right-hand sides.
  let [diagonal, nextDiagonal, beside, x, y, nextX, nextY] = [0, 0, 0, 0, 0, 0, 0];

  for (let i = 0; i < count; i++) {
    // The change of velocity at i + 1 is a z[i] − (a + c) z[i + 1] + c z[i + 2].
    const inner = i + 2 < count;
    const penalty = inner ? stiffness[i + 1]! : 0;
    const a = inner ? 1 / spans[i + 1]! : 0;
    const c = inner ? 1 / spans[i + 2]! : 0;
    const b = -a - c;
    const weight = weights[i]!;
    const pivot = diagonal + weight + penalty * a * a;
    const l1 = (beside + penalty * a * b) / pivot;
    const l2 = (penalty * a * c) / pivot;
    const rightX = x + weight * places[i]!.x;
    const rightY = y + weight * places[i]!.y;
    diagonal = nextDiagonal + penalty * b * b - l1 * l1 * pivot;
    nextDiagonal = penalty * c * c - l2 * l2 * pivot;
    beside = penalty * b * c - l1 * l2 * pivot;
    x = nextX - l1 * rightX;
    y = nextY - l1 * rightY;
    nextX = -l2 * rightX;
    nextY = -l2 * rightY;
    near[i] = l1;
    far[i] = l2;
    path[i] = { x: rightX / pivot, y: rightY / pivot };
  }

  let next: XY = { x: 0, y: 0 };
  let afterNext = next;
  for (let i = count - 1; i >= 0; i--) {
    const place = path[i]!;
    place.x -= near[i]! * next.x + far[i]! * afterNext.x;
    place.y -= near[i]! * next.y + far[i]! * afterNext.y;
    afterNext = next;
    next = place;
  }
  return path;
}

/** How much the velocity changes at each place of a path; 0 at its ends. */
export function velocityChanges(path: XY[], spans: number[]): number[] {
  return path.map((place, i) => {
    if (i === 0 || i === path.length - 1) return 0;
    const before = path[i - 1]!;
    const after = path[i + 1]!;
    const x = (after.x - place.x) / spans[i + 1]! - (place.x - before.x) / spans[i]!;
    const y = (after.y - place.y) / spans[i + 1]! - (place.y - before.y) / spans[i]!;
    return Math.sqrt(x * x + y * y);
  });
}
