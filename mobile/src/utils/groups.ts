/** `Map.groupBy`, which Hermes lacks. An item is in the group of each of its keys, and items keep their order. */
export function groupBy<T, Key>(items: T[], keysOf: (item: T) => Key[]): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const item of items) for (const key of keysOf(item)) if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  return groups;
}

/** Finds the items that are joined to each other, directly or through others, by union–find. */
export function createUnionFind<T>() {
  const parents = new Map<T, T>();
  function rootOf(item: T): T {
    let root = item;
    while (parents.has(root)) {
      // Path halving: each item on the way skips to its grandparent.
      const parent = parents.get(root)!;
      parents.set(root, parents.get(parent) ?? parent);
      root = parents.get(root)!;
    }
    return root;
  }
  return {
    join(a: T, b: T) {
      if (rootOf(a) !== rootOf(b)) parents.set(rootOf(a), rootOf(b));
    },
    groupsOf: (items: T[]): T[][] => [...groupBy(items, (item) => [rootOf(item)]).values()],
  };
}
