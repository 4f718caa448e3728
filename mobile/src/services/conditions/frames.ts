import { hourAt, type WeatherLayer } from '@field-mapping/contract/conditions';
import { queryOptions } from '@tanstack/react-query';
import { getFrame } from '@/api/conditions';
import type { LatLon } from '@/types/geometry';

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
