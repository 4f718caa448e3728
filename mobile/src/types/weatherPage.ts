import type { Frame } from '@field-mapping/contract/conditions';
import type { LatLon } from './geometry';

export type ToWeatherPage =
  | { type: 'open'; place: LatLon; baseTilesUrl: string }
  /** A null frame greys the whole map: nothing is known. */
  | { type: 'show'; frame: Frame | null };

/** Says which frame is now on the screen. */
export type FromWeatherPage = Pick<Frame, 'time' | 'layer'>;

/** How much of a frame shows over the base map. */
export const FRAME_OPACITY = 0.65;
