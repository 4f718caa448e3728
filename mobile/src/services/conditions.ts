import { frameRefusal, hourAt, type FrameRefusal, type WeatherLayer } from '@field-mapping/contract/conditions';
import { queryOptions } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import { getConditions, getFrame } from '@/api/conditions';
import { snapshotSchema, type Snapshot } from '@/domain/flight/snapshot';
import { readAccountValue, writeAccountValue } from '@/services/storage/accountValues';
import type { LatLon } from '@/types/geometry';

export { getConditions };

const NAME = 'conditions';

/** None if the stored copy is damaged, so that the next reply replaces it. */
export async function readSnapshots(account: string): Promise<Snapshot[]> {
  return (await readAccountValue(account, NAME, snapshotSchema.array()).catch(() => null)) ?? [];
}

/** A failure is ignored: on a full disk the conditions still show, and only the offline copy is lost. */
export const storeSnapshots = (account: string, snapshots: Snapshot[]): Promise<void> =>
  writeAccountValue(account, NAME, snapshots).catch(() => undefined);

/** `intercepted`: something that is not the backend answered, such as a Wi-Fi's sign-in page. */
export type Failure = 'noConnection' | 'signedOut' | 'intercepted' | 'serverFailed' | FrameRefusal;

const NETWORK_AUTHENTICATION_REQUIRED = 511;

export function failureOf(error: unknown): Failure {
  // The call succeeded, and its body was not what the backend sends.
  if (!isAxiosError(error)) return 'intercepted';
  if (!error.response) return 'noConnection';
  const { status, data } = error.response;
  if (status === 401) return 'signedOut';
  if (status === NETWORK_AUTHENTICATION_REQUIRED) return 'intercepted';
  return frameRefusal.safeParse(data).data?.reason ?? 'serverFailed';
}

const FRESH_MS = 30 * 60_000;
const PENDING_POLL_MS = 3000;
const RETRY_MS = 15_000;

/** `hour` counts from the current one, so the clock's hour is part of the key. */
export const frameOptions = (place: LatLon, layer: WeatherLayer, hour: number, nowMs: number) =>
  queryOptions({
    queryKey: ['frames', place.lat, place.lon, layer, hourAt(nowMs), hour],
    queryFn: ({ signal }) => getFrame(place, layer, hour, signal),
    staleTime: ({ state }) => (state.data ? FRESH_MS : 0),
    refetchInterval: ({ state }) => !state.data && (state.error ? RETRY_MS : PENDING_POLL_MS),
  });
