/** Half the normal quantile for 99 %: the median's rank is known to within this many times the root of the count. */
const RANK_MARGIN = 1.29;

/** The value that `rank` others lie below; 0 if there is none. */
export const orderStatistic = (values: number[], rank: number): number =>
  new Float64Array(values).sort()[Math.floor(rank)] ?? 0;

/** The lower median; 0 for no values. */
export const median = (values: number[]): number => orderStatistic(values, (values.length - 1) / 2);

/** The lower end of the median's confidence interval; 0 if the values are too few to give one. */
export const medianLowerBound = (values: number[]): number =>
  orderStatistic(values, values.length / 2 - RANK_MARGIN * Math.sqrt(values.length));
