import type { Sql } from '../../sql';

/** A band of latitude is 3.5 km high. */
export const BANDS_PER_DEGREE = 32;
export const LARGE = -1;

/** The band of a shape's south edge, or LARGE if the shape spans more degrees than a band does, either way. */
export const BAND = `CASE WHEN max(north - south, east - west) * ${BANDS_PER_DEGREE} <= 1
  THEN CAST((south + 90) * ${BANDS_PER_DEGREE} AS INTEGER) ELSE ${LARGE} END`;

/** Finds the areas at a place without passing the others, which SQLite's R*Tree would do if every build had it. */
export const areaBands = (sql: Sql): Promise<void> =>
  sql.exec(`CREATE INDEX areas_by_band ON shapes (${BAND}, west, east, south, north) WHERE kind = 'area'`);
