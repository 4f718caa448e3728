import { randomUUID } from 'expo-crypto';

const COUNTER_DIGITS = 8;

/** Ids for rows that are added together. They share a random start, so they fill few pages of each index. */
export function createIdSeries(): () => string {
  const start = randomUUID().slice(0, -COUNTER_DIGITS);
  let count = 0;
  return () => start + (count++).toString(16).padStart(COUNTER_DIGITS, '0');
}
