import type { Fix } from '@/types/measurement';

export const WORST_ACCURACY_M = 20;

export interface GoodFix extends Fix {
  accuracyM: number;
}

/** Whether a fix is a real place, with an accuracy that is known and good enough to record. */
export const isUsable = (fix: Fix): fix is GoodFix =>
  fix.accuracyM !== null &&
  fix.accuracyM >= 0 &&
  fix.accuracyM <= WORST_ACCURACY_M &&
  Math.abs(fix.lat) <= 90 &&
  Math.abs(fix.lon) <= 180;
