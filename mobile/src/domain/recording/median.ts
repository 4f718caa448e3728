/** The lower median; `undefined` for no values. */
export const median = (values: number[]): number | undefined =>
  [...values].sort((a, b) => a - b)[(values.length - 1) >> 1];
