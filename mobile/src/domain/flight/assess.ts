import { HOUR_MS, kpAgeMs, type Conditions } from '@field-mapping/contract/conditions';
import type { Settings } from '@/types/settings';
import { readingOf, type Gauge } from './readings';
import { weatherAt } from './snapshot';

const KP_TOO_OLD_MS = 6 * HOUR_MS;

export type Flight = 'go' | 'caution' | 'nogo';
export type GnssRisk = 'low' | 'moderate' | 'high' | 'unknown';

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

/** What is missing or too old can only make the answer worse: an old storm still counts, an old calm does not. */
export function assess(conditions: Conditions, settings: Settings, nowMs: number): Assessment {
  function check(gauge: Gauge, value: number | null | undefined): Finding[] {
    const { name, breaks } = WORDS[gauge];
    if (value === null || value === undefined) return missing(`${name} is missing`);
    const { text, broken } = readingOf(gauge, value, settings);
    return broken ? [{ verdict: broken.verdict, reason: `${name} ${text} ${breaks(broken.limit)}` }] : [];
  }

  const hour = weatherAt(conditions, nowMs);
  const weather = hour
    ? [...check('windMs', hour.windMs), ...check('gustMs', hour.gustMs), ...check('precipPct', hour.precipPct)]
    : missing('Wind, gust and rain chance are missing');

  const kp = conditions.kp.at(-1);
  const space = [
    ...check('kp', kp?.value),
    ...(kp && kpAgeMs(kp, nowMs) > KP_TOO_OLD_MS ? missing('Current Kp is missing: the last is over 6 h old') : []),
    // Most places have no S4 station, so its absence is not a finding.
    ...(conditions.s4 === null ? [] : check('s4', conditions.s4)),
  ];

  const gravestFirst = (findings: Finding[]) =>
    (['nogo', 'caution', 'missing'] as const).flatMap((verdict) => findings.filter((each) => each.verdict === verdict));
  const findings = gravestFirst([...weather, ...space]);
  const worst = findings[0]?.verdict ?? 'none';
  const worstInSpace = gravestFirst(space)[0]?.verdict ?? 'none';
  return {
    flight: ({ nogo: 'nogo', caution: 'caution', missing: 'caution', none: 'go' } as const)[worst],
    gnssRisk: ({ nogo: 'high', caution: 'moderate', missing: 'unknown', none: 'low' } as const)[worstInSpace],
    reasons: findings.map(({ reason }) => reason),
  };
}
