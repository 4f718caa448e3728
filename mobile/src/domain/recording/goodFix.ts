import type { Fix, Point } from '@/types/measurement';

export const WORST_ACCURACY_M = 20;

interface GoodFix extends Fix {
  accuracyM: number;
}

const within = (value: number | null, least: number, most: number): boolean =>
  value !== null && value >= least && value <= most;

/** Whether a fix is a real place, with an accuracy that is known and good enough to record. */
export const isUsable = (fix: Fix): fix is GoodFix =>
  within(fix.accuracyM, 0, WORST_ACCURACY_M) && within(fix.lat, -90, 90) && within(fix.lon, -180, 180);

/**
 * The corner that "Add my position" adds. It has no time, which sets it apart from a walk's points in the error
 * estimate.
 */
export const cornerOf = ({ lat, lon, elevM, accuracyM }: Fix): Point => ({
  lat,
  lon,
  elevM,
  accuracyM,
  t: null,
  afterGap: false,
});
