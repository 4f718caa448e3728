import type { Figures } from '@/types/measurement';

export type UnitSystem = 'metric' | 'imperial';

export interface AreaUnit {
  name: string;
  sizeM2: number;
}

/** A system alone measures areas in its own unit, until the user chooses one apart from it. */
export type Units = UnitSystem | { system: UnitSystem; area: AreaUnit };

export const FOOT_M = 0.3048;
const MILE_M = 1609.344;

/** The short and the long unit of length, in metres. */
export const LENGTH_UNITS = {
  metric: { short: { name: 'm', sizeM: 1 }, long: { name: 'km', sizeM: 1000 } },
  imperial: { short: { name: 'ft', sizeM: FOOT_M }, long: { name: 'mi', sizeM: MILE_M } },
} as const;

export const AREA_UNITS = {
  metric: { name: 'ha', sizeM2: 10_000 },
  imperial: { name: 'ac', sizeM2: 4046.8564224 },
} as const;

export const systemOf = (units: Units): UnitSystem => (typeof units === 'string' ? units : units.system);

export const areaUnitOf = (units: Units): AreaUnit => (typeof units === 'string' ? AREA_UNITS[units] : units.area);

/** Whether the user named it, so that a reader of a shared file cannot know its size. */
export const isCustom = ({ name }: AreaUnit): boolean => Object.values(AREA_UNITS).every((unit) => unit.name !== name);

/** The unit of speed, and its size in m/s. */
export const SPEED_UNITS = { metric: { name: 'm/s', size: 1 }, imperial: { name: 'mph', size: 0.44704 } } as const;

/** Always with the digits 0 to 9. Hermes on iOS ignores `numberingSystem`, so there a locale with others gets English. */
function createNumberFormat(decimals: number): Intl.NumberFormat {
  const options = { numberingSystem: 'latn', minimumFractionDigits: decimals, maximumFractionDigits: decimals };
  const local = new Intl.NumberFormat(undefined, options);
  return local.format(1).includes('1') ? local : new Intl.NumberFormat('en', options);
}

/** By the number of decimals. Making a format costs far more than using one. */
const numberFormats: Intl.NumberFormat[] = [];

/** As the device's locale writes numbers: 202,600.5 in English and 202.600,5 in Brazil. For people, not for files. */
export function formatNumber(value: number, decimals = 0): string {
  const format = (numberFormats[decimals] ??= createNumberFormat(decimals));
  // Rounded here, since platforms round halves differently. Adding 0 turns -0 into 0.
  return format.format(Number(value.toFixed(decimals)) + 0);
}

/** The locale's: a point or a comma. */
export const decimalMark = (): string => formatNumber(0.5, 1).replace(/\d/g, '');

/** With only the decimals that it needs, up to `mostDecimals`: "10", "0.4" or "22.37". */
export function formatTrimmed(value: number, mostDecimals: number): string {
  const [, fraction = ''] = value.toFixed(mostDecimals).split('.');
  return formatNumber(value, fraction.replace(/0+$/, '').length);
}

export const formatCount = (count: number, noun: string): string =>
  `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;

/** "412.6 m" or "1.32 km". */
export function formatLength(lengthM: number, units: Units): string {
  const { short, long } = LENGTH_UNITS[systemOf(units)];
  return lengthM < long.sizeM - 0.05 * short.sizeM
    ? `${formatNumber(lengthM / short.sizeM, 1)} ${short.name}`
    : `${formatNumber(lengthM / long.sizeM, 2)} ${long.name}`;
}

/** A height or an accuracy, in whole metres or feet unless `decimals` says otherwise. */
export function formatShortLength(lengthM: number, units: Units, decimals = 0): string {
  const { short } = LENGTH_UNITS[systemOf(units)];
  return `${formatNumber(lengthM / short.sizeM, decimals)} ${short.name}`;
}

/** Four for a plot that two would blur. */
const areaDecimals = (value: number) => (value > 0 && value < 0.095 ? 4 : 2);

/** "12.40 ha" or "30.64 ac". */
export function formatArea(areaM2: number, units: Units): string {
  const { name, sizeM2 } = areaUnitOf(units);
  return `${formatNumber(areaM2 / sizeM2, areaDecimals(areaM2 / sizeM2))} ${name}`;
}

/** "1 alqueire = 24,200 m²". */
export const formatUnitSize = ({ name, sizeM2 }: AreaUnit): string => `1 ${name} = ${formatTrimmed(sizeM2, 6)} m²`;

/** The difference of two areas after rounding each, so that gross, cut out and net add up as they are shown. */
export function formatAreaDifference(largerM2: number, smallerM2: number, units: Units): string {
  const { name, sizeM2 } = areaUnitOf(units);
  const decimals = areaDecimals((largerM2 - smallerM2) / sizeM2);
  const shown = (areaM2: number) => Number((areaM2 / sizeM2).toFixed(decimals));
  return `${formatNumber(shown(largerM2) - shown(smallerM2), decimals)} ${name}`;
}

/** "± 0.18 ha", with the decimals of its area, and never 0. Nothing if it is not known. */
export function formatUncertainty({ areaM2, areaUncertaintyM2 }: Figures, units: Units): string {
  if (!areaM2 || !areaUncertaintyM2) return '';
  const { name, sizeM2 } = areaUnitOf(units);
  const decimals = areaDecimals(areaM2 / sizeM2);
  return `± ${formatNumber(Math.max(areaUncertaintyM2 / sizeM2, 10 ** -decimals), decimals)} ${name}`;
}

/** "124,000 m²" or "1,334,725 ft²". */
export const formatSmallArea = (areaM2: number, units: Units): string =>
  systemOf(units) === 'metric' ? `${formatNumber(areaM2)} m²` : `${formatNumber(areaM2 / FOOT_M ** 2)} ft²`;

/** The one figure that stands for a measurement wherever it is shown. */
export const formatSize = ({ areaM2, lengthM }: Pick<Figures, 'areaM2' | 'lengthM'>, units: Units): string =>
  areaM2 === null ? formatLength(lengthM, units) : formatArea(areaM2, units);

/** The size with a walked area's uncertainty: "12.40 ha ± 0.18 ha". */
export const formatHeadline = (figures: Figures, units: Units): string =>
  `${formatSize(figures, units)} ${formatUncertainty(figures, units)}`.trimEnd();

/** What goes beside an area's size: "± 0.18 ha · 124,000 m²". Nothing for a distance. */
export const formatAreaDetail = (figures: Figures, units: Units): string =>
  figures.areaM2 === null
    ? ''
    : [formatUncertainty(figures, units), formatSmallArea(figures.areaM2, units)].filter(Boolean).join(' · ');

export const formatTemperature = (tempC: number, units: Units): string =>
  systemOf(units) === 'metric' ? `${formatNumber(tempC)} °C` : `${formatNumber(tempC * 1.8 + 32)} °F`;

/** "18:42" or "1:18:42". */
export function formatDuration(durationMs: number): string {
  const clock = new Date(durationMs).toISOString().slice(14, 19);
  const hours = Math.floor(durationMs / 3_600_000);
  return hours > 0 ? `${hours}:${clock}` : clock;
}
