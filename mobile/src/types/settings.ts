import type { AreaUnit, Units, UnitSystem } from '@/domain/units';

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

/** What is stored and backed up: only what the user chose. */
export type ChosenSettings = Partial<Thresholds & { units: UnitSystem; areaUnit: AreaUnit }>;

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

export function settingsOf({ areaUnit, ...chosen }: ChosenSettings): Settings {
  const system = chosen.units ?? 'metric';
  return { ...DEFAULT_SETTINGS, ...chosen, units: areaUnit ? { system, area: areaUnit } : system };
}
