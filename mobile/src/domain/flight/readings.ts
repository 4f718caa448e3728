import { formatNumber, formatTrimmed, SPEED_UNITS, systemOf } from '@/domain/units';
import type { Settings } from '@/types/settings';

const MAX_DECIMALS = 6;

export type Gauge = 'windMs' | 'gustMs' | 'precipPct' | 'kp' | 's4';

/** A value against the user's limits, as it is shown. */
export interface Reading {
  /** "10.04" */
  number: string;
  /** "10.04 m/s" */
  text: string;
  /** The highest limit that the value breaks, and what that does to a flight. */
  broken: { limit: string; verdict: 'caution' | 'nogo' } | null;
}

/** Weather breaks a limit by passing it; Kp and S4 by reaching it. */
function scaleOf(gauge: Gauge, settings: Settings) {
  const speed = { ...SPEED_UNITS[systemOf(settings.units)], decimals: 1, byReaching: false };
  const index = { name: '', size: 1, decimals: 2, byReaching: true };
  const scales = {
    windMs: { ...speed, limits: { nogo: settings.maxWindMs } },
    gustMs: { ...speed, limits: { nogo: settings.maxGustMs } },
    precipPct: { name: '%', size: 1, decimals: 0, byReaching: false, limits: { caution: settings.maxPrecipPct } },
    kp: { ...index, limits: { nogo: settings.kpNoGo, caution: settings.kpCaution } },
    s4: { ...index, limits: { nogo: settings.s4NoGo, caution: settings.s4Caution } },
  };
  return scales[gauge];
}

/** Takes as many decimals as it needs to stay on its side of each limit: 10.04 is never shown as "10.0". */
export function readingOf(gauge: Gauge, value: number, settings: Settings): Reading {
  const { name, size, decimals: usualDecimals, byReaching, limits } = scaleOf(gauge, settings);
  const ranked = Object.entries(limits) as ['caution' | 'nogo', number][];

  let decimals = usualDecimals;
  const shownValue = () => +(value / size).toFixed(decimals);
  const shownLimit = (limit: number) => +(limit / size).toFixed(Math.max(2, decimals));
  const misleads = ([, limit]: [string, number]) =>
    Math.sign(shownValue() - shownLimit(limit)) !== Math.sign(value - limit);
  while (decimals < MAX_DECIMALS && ranked.some(misleads)) decimals++;

  const withUnit = (number: string) => `${number} ${name}`.trim();
  const number = formatNumber(shownValue(), decimals);
  const broken = ranked.find(([, limit]) => value > limit || (byReaching && value === limit));
  return {
    number,
    text: withUnit(number),
    broken: broken ? { verdict: broken[0], limit: withUnit(formatTrimmed(shownLimit(broken[1]), MAX_DECIMALS)) } : null,
  };
}
