import type { Measurement } from './measurement';
import type { Part } from './shape';

export type ProfiledShape = Pick<Measurement, 'kind' | 'method'> & { parts: Part[] };

/** The backend has no terrain at all; its terrain ends; or tiles were neither on the device nor could be downloaded. */
export type GapCause = 'noTerrain' | 'notCovered' | 'unreachable';

export interface TerrainReading {
  heightsM: (number | null)[];
  /** Why some heights are `null`. */
  gapCause: GapCause | null;
}
