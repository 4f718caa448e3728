import { conditionsReply, hourAt, type Conditions, type WeatherHour } from '@field-mapping/contract/conditions';
import { lonNear } from '@field-mapping/contract/mercator';
import { z } from 'zod';
import { distanceM } from '@/domain/geodesy/geodesic';
import type { LatLon } from '@/types/geometry';

const MINUTE_MS = 60_000;
/** A fifth of a forecast cell: one snapshot serves a farm. */
const SAME_PLACE_M = 5000;
const PLACES_KEPT = 8;

/** Conditions as the phone keeps them. `fetchedAt` is by the phone's clock. */
export const snapshotSchema = conditionsReply.extend({ lat: z.number(), lon: z.number(), fetchedAt: z.iso.datetime() });
export type Snapshot = z.infer<typeof snapshotSchema>;

/** To about a kilometre, which is all that a forecast needs to know of where someone is. */
export const roughly = ({ lat, lon }: LatLon): LatLon => ({ lat: +lat.toFixed(2), lon: +lonNear(lon).toFixed(2) });

const isSamePlace = (a: LatLon, b: LatLon): boolean => distanceM(a, b) <= SAME_PLACE_M;

/** `snapshots` are newest first. */
export const snapshotOf = (snapshots: Snapshot[], place: LatLon): Snapshot | undefined =>
  snapshots.find((snapshot) => isSamePlace(snapshot, place));

/** The snapshots to keep after a reply. Kp is the same everywhere, so a newer series already held stays. */
export function withReply(snapshots: Snapshot[], reply: Conditions, place: LatLon, nowMs: number): Snapshot[] {
  const alike = snapshots.filter(({ sample }) => sample === reply.sample);
  const newest = (kp: Conditions['kp']) => kp.at(-1)?.time ?? '';
  const heldKp = alike[0]?.kp ?? [];
  const kp = newest(heldKp) > newest(reply.kp) ? heldKp : reply.kp;
  return [
    { ...reply, kp, lat: place.lat, lon: place.lon, fetchedAt: new Date(nowMs).toISOString() },
    ...alike.filter((snapshot) => !isSamePlace(snapshot, place)),
  ].slice(0, PLACES_KEPT);
}

/** The forecast for the hour that holds that moment. */
export const weatherAt = ({ weather }: Conditions, timeMs: number): WeatherHour | undefined =>
  weather.find(({ time }) => hourAt(Date.parse(time)) === hourAt(timeMs));

/** How long until a snapshot should be fetched again: 30 minutes, or much less while it lacks something. */
export function refreshInMs(snapshot: Snapshot | undefined, nowMs: number): number {
  if (!snapshot) return 0;
  const fetchedAtMs = Date.parse(snapshot.fetchedAt);
  const hour = weatherAt(snapshot, fetchedAtMs);
  const lacking = snapshot.kp.length === 0 || !hour || Object.values(hour).includes(null);
  const lifeMs = snapshot.filling ? 3000 : lacking ? MINUTE_MS : 30 * MINUTE_MS;
  // A clock that was set back makes a snapshot's age unknown.
  return fetchedAtMs > nowMs ? 0 : Math.max(0, fetchedAtMs + lifeMs - nowMs);
}
