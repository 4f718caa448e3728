import {
  HOUR_MS,
  hourAt,
  type Frame,
  type FrameRefusal,
  type Place,
  type WeatherLayer,
} from '@field-mapping/contract/conditions';
import { regionAround } from '../conditions/gfs/region';
import type { Forecast, HourGrids } from '../conditions/sources';
import { render, type Picture } from './render';

/** A picture is drawn once, and forgotten with the grids that it was drawn from. */
const drawn = new WeakMap<HourGrids, Partial<Record<WeatherLayer, Promise<Picture | undefined>>>>();

export async function frameAt(
  forecast: Forecast,
  userId: string,
  place: Place,
  layer: WeatherLayer,
  hoursAhead: number,
): Promise<Omit<Frame, 'sample'> | 'pending' | FrameRefusal> {
  const region = regionAround(place);
  const hour = hourAt(Date.now()) + hoursAhead;
  const { held, filling, tooManyRegions } = await forecast.read(userId, region, [hour], [hour]);
  const { grids, issuedAt } = held[0] ?? {};
  if (!grids) return filling ? 'pending' : tooManyRegions ? 'tooManyRegions' : 'noForecast';

  const pictures = drawn.get(grids) ?? {};
  drawn.set(grids, pictures);
  const picture = await (pictures[layer] ??= render(grids, layer, region));
  return picture ? { time: new Date(hour * HOUR_MS).toISOString(), layer, issuedAt, ...picture } : 'noForecast';
}
