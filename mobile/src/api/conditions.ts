import {
  conditionsReply,
  FRAME_PENDING,
  frameReply,
  type Conditions,
  type Frame,
  type WeatherLayer,
} from '@field-mapping/contract/conditions';
import type { LatLon } from '@/types/geometry';
import { api } from './client';

/** The backend itself waits up to 12 s for Kp. */
const CONDITIONS_TIMEOUT_MS = 25_000;

export async function getConditions({ lat, lon }: LatLon, signal: AbortSignal): Promise<Conditions> {
  const { data } = await api.get('/conditions', { params: { lat, lon }, signal, timeout: CONDITIONS_TIMEOUT_MS });
  return conditionsReply.parse(data);
}

/** Null while the backend is still downloading that hour. */
export async function getFrame(
  { lat, lon }: LatLon,
  layer: WeatherLayer,
  hour: number,
  signal: AbortSignal,
): Promise<Frame | null> {
  const { status, data } = await api.get('/weather/frames', { params: { hour, layer, lat, lon }, signal });
  return status === FRAME_PENDING ? null : frameReply.parse(data);
}
