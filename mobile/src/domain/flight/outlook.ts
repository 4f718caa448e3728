// Puts together the best conditions for one place from the stored snapshots.
import { FORECAST_HOURS, type Conditions, type WeatherHour } from '@field-mapping/contract/conditions';
import { distanceM } from '@/domain/geodesy/geodesic';
import type { LatLon } from '@/types/geometry';
import { FRESH_MS, hourOf, isSamePlace, SAME_PLACE_M, WEATHER_FIGURES, type Snapshot } from './snapshot';

/** The forecast's 0.25° at the equator. Cells narrow towards the poles. */
const CELL_WIDTH_M = 27_800;

/**
 * When figures were fetched and how far from the place: of several, the oldest and the furthest. A forecast that the
 * backend could not renew counts from when it was published.
 */
interface Origin {
  fetchedAtMs: number;
  awayM: number;
}

interface HeldHour extends Origin {
  weather: WeatherHour;
}

interface OutlookHour extends HeldHour {
  /** Other stored forecasts for this hour that are just as likely to be right for this place. */
  rivals: WeatherHour[];
}

/** The conditions at one place. Its `Origin` fields describe Kp and the current hour. */
export interface Outlook extends Origin, Pick<Conditions, 'kp' | 'kpCachedAt' | 's4' | 's4Origin' | 'sample'> {
  /** 48, from the current one on. */
  hours: (OutlookHour | undefined)[];
  /** Nothing is held within a forecast cell of the place, so the weather is another place's. */
  far: boolean;
}

/** Takes each figure from the first candidate that has it. */
function bestHour(candidates: HeldHour[]): OutlookHour | undefined {
  const [first] = candidates;
  if (!first) return undefined;
  const weather = { ...first.weather };
  let { fetchedAtMs, awayM } = first;
  for (const name of WEATHER_FIGURES) {
    const source = candidates.find((each) => each.weather[name] !== null) ?? first;
    weather[name] = source.weather[name];
    fetchedAtMs = Math.min(fetchedAtMs, source.fetchedAtMs);
    awayM = Math.max(awayM, source.awayM);
  }
  // A forecast fetched for this very place has a rival only in one that is clearly newer.
  const rivals = candidates.filter((each) => awayM > SAME_PLACE_M || each.fetchedAtMs > fetchedAtMs + FRESH_MS);
  return { weather, fetchedAtMs, awayM, rivals: rivals.map((each) => each.weather) };
}

export function outlookAt(snapshots: Snapshot[], place: LatLon, currentHour: number): Outlook | undefined {
  // The place's own snapshots stay newest first, and the others follow by distance.
  const ranked = snapshots
    .map((each) => ({ ...each, fetchedAtMs: Date.parse(each.fetchedAt), awayM: distanceM(each, place) }))
    .sort((a, b) => Math.max(a.awayM, SAME_PLACE_M) - Math.max(b.awayM, SAME_PLACE_M));
  const [nearest] = ranked;
  if (!nearest) return undefined;

  const cellM = Math.max(SAME_PLACE_M, CELL_WIDTH_M * Math.cos((place.lat * Math.PI) / 180));
  const far = nearest.awayM > cellM;
  const used = ranked.filter((each) => (far ? isSamePlace(each, nearest) : each.awayM <= cellM));

  const candidates = Array.from({ length: FORECAST_HOURS }, (): HeldHour[] => []);
  for (const { weather: hours, fetchedAtMs, awayM } of used) {
    for (const weather of hours) {
      const dataMs = weather.issuedAt ? Math.min(fetchedAtMs, Date.parse(weather.issuedAt)) : fetchedAtMs;
      candidates[hourOf(weather) - currentHour]?.push({ weather, fetchedAtMs: dataMs, awayM });
    }
  }
  const hours = candidates.map(bestHour);

  const { kp, kpCachedAt, fetchedAt, sample } = snapshots[0]!;
  const { s4, s4Origin } = used.reduce((highest, each) => ((each.s4 ?? -1) > (highest.s4 ?? -1) ? each : highest));
  const now = hours[0] ?? nearest;
  const fetchedAtMs = Math.min(now.fetchedAtMs, Date.parse(kpCachedAt ?? fetchedAt));
  return { hours, far, kp, kpCachedAt, s4, s4Origin, sample, fetchedAtMs, awayM: now.awayM };
}
