import type { Units } from '@/domain/units';

/** The limits that the flight summary and the GNSS risk are judged by. */
export interface Thresholds {
  maxWindMs: number;
  maxGustMs: number;
  maxPrecipPct: number;
  kpCaution: number;
  kpNoGo: number;
  s4Caution: number;
  s4NoGo: number;
}

export interface Settings extends Thresholds {
  units: Units;
}

export const DEFAULT_SETTINGS: Settings = {
  units: 'metric',
  maxWindMs: 10,
  maxGustMs: 12,
  maxPrecipPct: 40,
  kpCaution: 5,
  kpNoGo: 7,
  s4Caution: 0.4,
  s4NoGo: 0.7,
};
