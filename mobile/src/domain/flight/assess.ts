import {
  HOUR_MS,
  hourAt,
  KP_INTERVAL_MS,
  kpAgeMs,
  S4_MAX_DELAY_MS,
  type WeatherHour,
} from '@field-mapping/contract/conditions';
import type { Settings } from '@/types/settings';
import type { Outlook } from './outlook';
import { readingOf, type Gauge } from './readings';

const KP_TOO_OLD_MS = 6 * HOUR_MS;
/** The next forecast is due after 6 h, and may be somewhat late. */
const FORECAST_TOO_OLD_MS = 9 * HOUR_MS;
const WEATHER_GAUGES = ['windMs', 'gustMs', 'precipPct'] as const;

export type Flight = 'go' | 'caution' | 'nogo';
type GnssRisk = 'low' | 'moderate' | 'high' | 'unknown';

export interface Assessment {
  flight: Flight;
  gnssRisk: GnssRisk;
  /** Every reason, the gravest first. None for Go. */
  reasons: string[];
}

interface Finding {
  verdict: 'nogo' | 'caution' | 'missing';
  reason: string;
}

const over = (limit: string) => `is over your ${limit} limit`;
const reached = (limit: string) => `has reached your limit of ${limit}`;

const WORDS: Record<Gauge, { name: string; breaks(limit: string): string }> = {
  windMs: { name: 'Wind', breaks: over },
  gustMs: { name: 'Gust', breaks: over },
  precipPct: { name: 'Rain chance', breaks: over },
  kp: { name: 'Kp', breaks: reached },
  s4: { name: 'S4', breaks: reached },
};

const missing = (reason: string): Finding[] => [{ verdict: 'missing', reason }];

function check(gauge: Gauge, value: number | null, settings: Settings): Finding[] {
  const { name, breaks } = WORDS[gauge];
  if (value === null) return missing(`${name} is missing`);
  const { text, broken } = readingOf(gauge, value, settings);
  return broken ? [{ verdict: broken.verdict, reason: `${name} ${text} ${breaks(broken.limit)}` }] : [];
}

function checkWeather({ hours, far }: Outlook, hoursAhead: number, settings: Settings, nowMs: number): Finding[] {
  const hour = hours[hoursAhead];
  if (!hour) return missing('Wind, gust and rain chance are missing');
  const findingsOf = (weather: WeatherHour) =>
    WEATHER_GAUGES.flatMap((gauge) => check(gauge, weather[gauge], settings));

  const findings = findingsOf(hour.weather);
  if (far) return [...findings, ...missing('The saved weather is from too far away')];
  if (nowMs - hour.fetchedAtMs >= FORECAST_TOO_OLD_MS) {
    return [...findings, ...missing('A current forecast is missing: the last is over 9 hours old')];
  }
  const disputed =
    findings.length === 0 && hour.rivals.flatMap(findingsOf).some(({ verdict }) => verdict !== 'missing');
  return disputed ? [{ verdict: 'caution', reason: 'Another forecast saved nearby is over your limits' }] : findings;
}

function checkSpace({ kp, s4 }: Outlook, settings: Settings, nowMs: number): Finding[] {
  const newest = kp.at(-1);
  const tooOld = newest && kpAgeMs(newest, nowMs) > KP_TOO_OLD_MS;
  return [
    ...check('kp', newest?.value ?? null, settings),
    ...(tooOld ? missing('Current Kp is missing: the last is over 6 hours old') : []),
    // Most places have no S4 station, so its absence is not a finding.
    ...(s4 === null ? [] : check('s4', s4, settings)),
  ];
}

const gravestFirst = (findings: Finding[]) =>
  (['nogo', 'caution', 'missing'] as const).flatMap((verdict) => findings.filter((each) => each.verdict === verdict));

const worstOf = (findings: Finding[]) => gravestFirst(findings)[0]?.verdict ?? 'none';

const FLIGHT_BY_WORST = { nogo: 'nogo', caution: 'caution', missing: 'caution', none: 'go' } as const;
const RISK_BY_WORST = { nogo: 'high', caution: 'moderate', missing: 'unknown', none: 'low' } as const;

/** What is missing or too old can only make the answer worse: an old storm still counts, an old calm does not. */
export function assess(outlook: Outlook, settings: Settings, nowMs: number): Assessment {
  const space = checkSpace(outlook, settings, nowMs);
  const findings = [...checkWeather(outlook, 0, settings, nowMs), ...space];
  return {
    flight: FLIGHT_BY_WORST[worstOf(findings)],
    gnssRisk: RISK_BY_WORST[worstOf(space)],
    reasons: gravestFirst(findings).map(({ reason }) => reason),
  };
}

/** The newest Kp and S4, each with the first hour in which it is too old to count. There is no forecast of either. */
export function spaceReadings({ kp, s4, s4Origin }: Outlook) {
  const newest = kp.at(-1);
  const lasting = (gauge: Gauge, value: number, time: string, forMs: number) => ({
    gauge,
    name: WORDS[gauge].name,
    value,
    endHour: Math.ceil((Date.parse(time) + forMs) / HOUR_MS),
  });
  return [
    ...(newest ? [lasting('kp', newest.value, newest.time, KP_INTERVAL_MS + KP_TOO_OLD_MS)] : []),
    ...(s4 !== null && s4Origin ? [lasting('s4', s4, s4Origin.time, S4_MAX_DELAY_MS)] : []),
  ];
}

/** A later hour is judged on its weather, and on Kp and S4 for as long as they are current. */
export function assessHour(outlook: Outlook, hoursAhead: number, settings: Settings, nowMs: number): Flight {
  const space = spaceReadings(outlook)
    .filter(({ endHour }) => hourAt(nowMs) + hoursAhead < endHour)
    .flatMap(({ gauge, value }) => check(gauge, value, settings));
  return FLIGHT_BY_WORST[worstOf([...checkWeather(outlook, hoursAhead, settings, nowMs), ...space])];
}
