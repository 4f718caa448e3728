/** Half the normal quantile for 99 %: the median's rank is known to within this many times the root of the count. */
const RANK_MARGIN = 1.29;

const sorted = (values: number[]): Float64Array => new Float64Array(values).sort();

/** The lower median; 0 for no values. */
export const median = (values: number[]): number => sorted(values)[(values.length - 1) >> 1] ?? 0;

/** The median's confidence interval, from order statistics. With few values it runs from 0 to the largest. */
export function medianInterval(values: number[]): { least: number; most: number } {
  const ranked = sorted(values);
  const rank = Math.floor(values.length / 2 - RANK_MARGIN * Math.sqrt(values.length));
  return { least: ranked[rank] ?? 0, most: ranked[values.length - 1 - Math.max(rank, 0)] ?? 0 };
}
