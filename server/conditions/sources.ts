// What the routes need from the outside. Each has a real version and a stand-in.
import type { KpValue, Place } from '@field-mapping/contract/conditions';
import type { Region } from './gfs/region';
import type { Grid } from './grib/grid';

export type Quantity = 'tempK' | 'eastwardMs' | 'northwardMs' | 'gustMs' | 'rainMmS' | 'cloudPct';

/** One hour of one region. */
export type HourGrids = Partial<Record<Quantity, Grid>>;

export interface HeldHour {
  grids: HourGrids;
  /** Set while a newer forecast is due. */
  issuedAt?: string;
}

/** Hours are whole hours since 1970. */
export interface Forecast {
  /**
   * Those of `hours` that are at hand, after a wait of a few seconds at most for the `awaited` ones.
   * `filling` says that more are on their way. An unchanged hour's grids stay the same object while in memory, so that
   * they can be the key of a cache.
   */
  read(
    userId: string,
    region: Region,
    hours: number[],
    awaited: number[],
  ): Promise<{ held: (HeldHour | undefined)[]; filling: boolean; tooManyRegions?: boolean }>;
}

/** Resolves to values in any order, or rejects. */
export type KpSource = () => Promise<Omit<KpValue, 'source'>[]>;

export type S4Source = (place: Place) => Promise<{ value: number; station: string; time: string } | null>;

export interface Sources {
  forecast: Forecast;
  kp: Record<KpValue['source'], KpSource>;
  s4: S4Source;
}

/** Tells the operator that a source failed. Never given a place. */
export type Warn = (source: string, error: unknown) => void;
