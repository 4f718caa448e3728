import type { Thresholds } from '@/types/settings';
import { formatTrimmed, SPEED_UNITS, type UnitSystem } from './units';

export type ThresholdName = keyof Thresholds;

/** What the user has typed, in the units shown. A field that was left alone is absent. */
export type TypedThresholds = Partial<Record<ThresholdName, string>>;

interface Scale {
  unit: string;
  /** Stored units in one unit shown. */
  factor: number;
  /** In the units shown. */
  most: number;
}

const SPEED: Record<UnitSystem, Scale> = {
  metric: { unit: SPEED_UNITS.metric.name, factor: SPEED_UNITS.metric.size, most: 50 },
  imperial: { unit: SPEED_UNITS.imperial.name, factor: SPEED_UNITS.imperial.size, most: 112 },
};
const inAnyUnits = (most: number, unit = '') => ({
  metric: { unit, factor: 1, most },
  imperial: { unit, factor: 1, most },
});

const THRESHOLDS: Record<ThresholdName, { title: string; scales: Record<UnitSystem, Scale> }> = {
  maxWindMs: { title: 'Max wind', scales: SPEED },
  maxGustMs: { title: 'Max gust', scales: SPEED },
  maxPrecipPct: { title: 'Max rain chance', scales: inAnyUnits(100, '%') },
  kpCaution: { title: 'Kp caution', scales: inAnyUnits(9) },
  kpNoGo: { title: 'Kp no-go', scales: inAnyUnits(9) },
  s4Caution: { title: 'S4 caution', scales: inAnyUnits(1.5) },
  s4NoGo: { title: 'S4 no-go', scales: inAnyUnits(1.5) },
};

const LEVELS = [
  ['kpCaution', 'kpNoGo'],
  ['s4Caution', 's4NoGo'],
] as const;

export function thresholdLabel(name: ThresholdName, units: UnitSystem): string {
  const { title, scales } = THRESHOLDS[name];
  return scales[units].unit ? `${title} (${scales[units].unit})` : title;
}

export const thresholdText = (name: ThresholdName, value: number, units: UnitSystem): string =>
  formatTrimmed(value / THRESHOLDS[name].scales[units].factor, 2);

/** The value in stored units. No threshold reaches a thousand, so a comma can only be the decimal mark. */
function parse(text: string, { unit, factor, most }: Scale): number | null {
  const [, digits, typedUnit] = /^(\d+(?:[.,]\d*)?|[.,]\d+)\s*(.*)$/.exec(text.trim().toLowerCase()) ?? [];
  if (!digits || (typedUnit && typedUnit !== unit)) return null;
  const value = Number(digits.replace(',', '.'));
  return value <= most ? Number(value.toFixed(2)) * factor : null;
}

/** The thresholds after the typed changes, or why they are refused. Untouched ones keep their exact value. */
export function applyTyped(
  stored: Thresholds,
  typed: TypedThresholds,
  units: UnitSystem,
): { thresholds: Thresholds | null; problems: TypedThresholds } {
  const thresholds = {} as Thresholds;
  const problems: TypedThresholds = {};
  for (const name of Object.keys(THRESHOLDS) as ThresholdName[]) {
    const [text, scale] = [typed[name], THRESHOLDS[name].scales[units]];
    const untouched = text === undefined || text === thresholdText(name, stored[name], units);
    const value = untouched ? stored[name] : parse(text, scale);
    if (value === null) problems[name] = `Enter a number from 0 to ${formatTrimmed(scale.most, 2)}`;
    thresholds[name] = value ?? NaN;
  }
  for (const [caution, noGo] of LEVELS) {
    if (thresholds[caution] > thresholds[noGo]) problems[caution] = 'Caution cannot be above no-go';
  }
  return { thresholds: Object.keys(problems).length > 0 ? null : thresholds, problems };
}
