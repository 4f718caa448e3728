// What is particular to GFS on NOMADS: when it is published, where, and which fields we take.
// A cycle is named by the hour that it starts from, in whole hours since 1970.
import { HOUR_MS, hourAt } from '@field-mapping/contract/conditions';
import { readGrib } from '../grib/readGrib';
import type { HourGrids, Quantity } from '../sources';
import type { Region } from './region';

const CYCLE_HOURS = 6;
const PUBLISHED_AFTER_MS = (3 * 60 + 35) * 60_000;

/** The three cycles that may serve, newest first. The oldest started less than 22 h ago. */
export function usableCycles(nowMs: number): [number, number, number] {
  const newest = Math.floor(hourAt(nowMs - PUBLISHED_AFTER_MS) / CYCLE_HOURS) * CYCLE_HOURS;
  return [newest, newest - CYCLE_HOURS, newest - 2 * CYCLE_HOURS];
}

/** When a cycle was published, if a newer one is due by now. */
export const issuedAtIfOld = (cycle: number | undefined, nowMs: number): string | undefined =>
  cycle !== undefined && cycle < usableCycles(nowMs)[0]
    ? new Date(cycle * HOUR_MS + PUBLISHED_AFTER_MS).toISOString()
    : undefined;

const FILTER = [
  ...['TMP', 'UGRD', 'VGRD', 'GUST', 'PRATE', 'TCDC'].map((name) => `var_${name}=on`),
  ...['2_m_above_ground', '10_m_above_ground', 'surface', 'entire_atmosphere'].map((name) => `lev_${name}=on`),
].join('&');

export function filterUrl(nomadsUrl: string, { north, south, east, west }: Region, cycle: number, hour: number) {
  const start = new Date(cycle * HOUR_MS).toISOString();
  const [day, run] = [start.slice(0, 10).replaceAll('-', ''), start.slice(11, 13)];
  const file = `gfs.t${run}z.pgrb2.0p25.f${String(hour - cycle).padStart(3, '0')}`;
  return (
    `${nomadsUrl}/cgi-bin/filter_gfs_0p25.pl?dir=%2Fgfs.${day}%2F${run}%2Fatmos&file=${file}&${FILTER}` +
    `&subregion=&leftlon=${west}&rightlon=${east}&toplat=${north}&bottomlat=${south}`
  );
}

/** GRIB has no checksum, so an impossible value is the only sign of damage to the numbers. */
const WANTED: { quantity: Quantity; parameter: string; levels: string[]; min: number; max: number }[] = [
  { quantity: 'tempK', parameter: '0.0.0', levels: ['103:2'], min: 170, max: 345 },
  { quantity: 'eastwardMs', parameter: '0.2.2', levels: ['103:10'], min: -150, max: 150 },
  { quantity: 'northwardMs', parameter: '0.2.3', levels: ['103:10'], min: -150, max: 150 },
  { quantity: 'gustMs', parameter: '0.2.22', levels: ['1:0'], min: -0.1, max: 200 },
  { quantity: 'rainMmS', parameter: '0.1.7', levels: ['1:0'], min: -1e-6, max: 1 },
  { quantity: 'cloudPct', parameter: '0.6.1', levels: ['10:0', '200:0'], min: -1, max: 101 },
];

/** Throws unless the file is whole and holds that hour. */
export function readHour(file: Buffer, hour: number): HourGrids {
  const fields = readGrib(file).filter(({ instant, validAtMs }) => instant && validAtMs === hour * HOUR_MS);
  const grids: HourGrids = {};
  for (const { quantity, parameter, levels, min, max } of WANTED) {
    const grid = fields.find((field) => field.parameter === parameter && levels.includes(field.level))?.decode();
    if (!grid) continue;
    if (grid.values.some((value) => value < min || value > max)) throw new Error(`${quantity} is out of range`);
    grids[quantity] = grid;
  }
  if (Object.keys(grids).length === 0) throw new Error('The file has no field for the hour asked for');
  return grids;
}
