/** Splits `items`, in order, into batches whose weights add up to at most `limit`. A heavier item goes alone. */
export function batches<T>(items: T[], limit: number, weightOf: (item: T) => number = () => 1): T[][] {
  const result: T[][] = [];
  let room = -Infinity;
  for (const item of items) {
    const weight = weightOf(item);
    if (weight > room) {
      result.push([]);
      room = limit;
    }
    result.at(-1)!.push(item);
    room -= weight;
  }
  return result;
}
