// What the phone keeps of the backend's replies. A list of snapshots is always newest first.
import {
  conditionsReply,
  hourAt,
  S4_MAX_DELAY_MS,
  S4_WINDOW_MS,
  type Conditions,
  type WeatherHour,
} from '@field-mapping/contract/conditions';
import { lonNear } from '@field-mapping/contract/mercator';
import { z } from 'zod';
import { distanceM } from '@/domain/geodesy/geodesic';
import type { LatLon } from '@/types/geometry';

const MINUTE_MS = 60_000;
export const FRESH_MS = 30 * MINUTE_MS;
/** A fifth of a forecast cell: one snapshot serves a farm. */
export const SAME_PLACE_M = 5000;
const SNAPSHOTS_KEPT = 16;

export const WEATHER_FIGURES = ['tempC', 'windMs', 'gustMs', 'windDeg', 'precipPct', 'cloudPct'] as const;

/** A reply, less whatever later replies have replaced. `fetchedAt` is by the phone's clock. */
export const snapshotSchema = conditionsReply.extend({ lat: z.number(), lon: z.number(), fetchedAt: z.iso.datetime() });
export type Snapshot = z.infer<typeof snapshotSchema>;

/** To about a kilometre, which is all that a forecast needs to know of where someone is. */
export const roughly = ({ lat, lon }: LatLon): LatLon => ({ lat: +lat.toFixed(2), lon: +lonNear(lon).toFixed(2) });

export const isSamePlace = (a: LatLon, b: LatLon): boolean => distanceM(a, b) <= SAME_PLACE_M;

export const hourOf = ({ time }: WeatherHour): number => hourAt(Date.parse(time));

/** The figures of `held` that `newer` lacks, for the hours that are not over. */
function weatherLeft(held: WeatherHour[], newer: WeatherHour[], nowMs: number): WeatherHour[] {
  const newerByHour = new Map(newer.map((hour) => [hourOf(hour), hour]));
  return held.flatMap((hour) => {
    const renewed = newerByHour.get(hourOf(hour));
    const left = { ...hour };
    for (const name of WEATHER_FIGURES) if (renewed && renewed[name] !== null) left[name] = null;
    return hourOf(hour) >= hourAt(nowMs) && WEATHER_FIGURES.some((name) => left[name] !== null) ? left : [];
  });
}

/** A station's new reading holds for every place that it serves. One that is not renewed stays while it is current. */
function s4Left(held: Snapshot, newer: Snapshot, nowMs: number): Pick<Snapshot, 's4' | 's4Origin'> {
  const { s4, s4Origin, fetchedAt } = held.s4Origin && held.s4Origin.station === newer.s4Origin?.station ? newer : held;
  const replaced = newer.s4 !== null && isSamePlace(held, newer);
  const expired = nowMs - Date.parse(s4Origin?.time ?? fetchedAt) > S4_MAX_DELAY_MS + S4_WINDOW_MS;
  return replaced || expired ? { s4: null, s4Origin: null } : { s4, s4Origin };
}

function newestKp(held: Snapshot | undefined, reply: Conditions): Pick<Snapshot, 'kp' | 'kpCachedAt'> {
  const lastTime = ({ kp }: Conditions) => kp.at(-1)?.time ?? '';
  return held && lastTime(held) > lastTime(reply)
    ? { kp: held.kp, kpCachedAt: held.kpCachedAt ?? held.fetchedAt }
    : { kp: reply.kp, kpCachedAt: reply.kpCachedAt };
}

/**
 * The snapshots to keep after a reply, which replaces only the figures that it has.
 * Kp is the same everywhere, so the first snapshot holds the one series.
 */
export function withReply(snapshots: Snapshot[], reply: Conditions, { lat, lon }: LatLon, nowMs: number): Snapshot[] {
  const alike = snapshots.filter(({ sample }) => sample === reply.sample);
  const newest = { ...reply, ...newestKp(alike[0], reply), lat, lon, fetchedAt: new Date(nowMs).toISOString() };
  const older = alike
    .map((held) => ({
      ...held,
      ...s4Left(held, newest, nowMs),
      weather: weatherLeft(held.weather, isSamePlace(held, newest) ? reply.weather : [], nowMs),
      kp: [],
    }))
    .filter(({ weather, s4 }) => weather.length > 0 || s4 !== null);
  // When there are too many, the oldest goes, or first the oldest that holds no weather.
  const spare = older.findLast(({ weather }) => weather.length === 0) ?? older.at(-1);
  return [newest, ...older.filter((held) => older.length < SNAPSHOTS_KEPT || held !== spare)];
}

export const lastReplyAt = (snapshots: Snapshot[], place: LatLon): Snapshot | undefined =>
  snapshots.find((snapshot) => isSamePlace(snapshot, place));

/** How long until a place should be fetched again: 30 minutes, or much less while its last reply lacked something. */
export function refreshInMs(snapshots: Snapshot[], place: LatLon, nowMs: number): number {
  const last = lastReplyAt(snapshots, place);
  if (!last) return 0;
  const { kp, kpCachedAt } = snapshots[0]!;
  const hour = last.weather.find((each) => hourOf(each) === hourAt(nowMs));
  const lacking = kp.length === 0 || kpCachedAt || !hour || hour.issuedAt || Object.values(hour).includes(null);
  const lifeMs = last.filling ? 3000 : lacking ? MINUTE_MS : FRESH_MS;
  const fetchedAtMs = Date.parse(last.fetchedAt);
  // A clock that was set back makes a snapshot's age unknown.
  return fetchedAtMs > nowMs ? 0 : Math.max(0, fetchedAtMs + lifeMs - nowMs);
}
