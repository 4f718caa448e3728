import type { Box } from '@/domain/plane';

/** A bounding volume hierarchy: a binary tree in which each node's box holds all the items below it. */
export type BoxTree<T> = Box & { size: number } & (
    { item: T; first: null; second: null } | { item: null; first: BoxTree<T>; second: BoxTree<T> }
  );

export const leaf = <T>(item: T, minX: number, minY: number, maxX: number, maxY: number): BoxTree<T> => ({
  minX,
  minY,
  maxX,
  maxY,
  size: 1,
  item,
  first: null,
  second: null,
});

// Without a JIT, as on a phone, a comparison is several times quicker than Math.min.
const branch = <T>(first: BoxTree<T>, second: BoxTree<T>): BoxTree<T> => ({
  minX: first.minX < second.minX ? first.minX : second.minX,
  minY: first.minY < second.minY ? first.minY : second.minY,
  maxX: first.maxX > second.maxX ? first.maxX : second.maxX,
  maxY: first.maxY > second.maxY ? first.maxY : second.maxY,
  size: first.size + second.size,
  item: null,
  first,
  second,
});

/** Joins one or more trees whose neighbours in the list lie near each other, as a ring's edges do. */
export function joinInOrder<T>(trees: BoxTree<T>[], from = 0, to = trees.length): BoxTree<T> {
  if (to - from === 1) return trees[from]!;
  const middle = (from + to) >> 1;
  return branch(joinInOrder(trees, from, middle), joinInOrder(trees, middle, to));
}

/** Joins one or more trees in any order, by splitting them at the median of x and of y in turn. */
export function joinByPlace<T>(trees: BoxTree<T>[], byX = true): BoxTree<T> {
  if (trees.length <= 2) return joinInOrder(trees);
  const sorted = [...trees].sort(byX ? (a, b) => a.minX - b.minX : (a, b) => a.minY - b.minY);
  const middle = sorted.length >> 1;
  return branch(joinByPlace(sorted.slice(0, middle), !byX), joinByPlace(sorted.slice(middle), !byX));
}

/** Whether `test` holds for a pair of items whose boxes meet. Like `Array.some`, it stops at the first. */
export function someNearPair<T>(tree: BoxTree<T>, test: (a: T, b: T) => boolean): boolean {
  function across(a: BoxTree<T>, b: BoxTree<T>): boolean {
    if (a.minX > b.maxX || b.minX > a.maxX || a.minY > b.maxY || b.minY > a.maxY) return false;
    if (a.first && a.size >= b.size) return across(a.first, b) || across(a.second, b);
    if (b.first) return across(a, b.first) || across(a, b.second);
    return test(a.item!, b.item);
  }
  function within({ first, second }: BoxTree<T>): boolean {
    return first !== null && (within(first) || within(second) || across(first, second));
  }
  return within(tree);
}
