import { lonNear } from '@field-mapping/contract/mercator';

/** Values on a regular grid of degrees, row by row, each row from west to east. */
export interface Grid {
  firstLat: number;
  firstLon: number;
  /** Negative when the rows run from north to south. */
  latStep: number;
  lonStep: number;
  rows: number;
  columns: number;
  values: Float32Array;
}

export const rowAt = (grid: Grid, lat: number): number => (lat - grid.firstLat) / grid.latStep;

export const columnAt = ({ firstLon, lonStep, columns }: Grid, lon: number): number =>
  (lonNear(lon, firstLon + (lonStep * (columns - 1)) / 2) - firstLon) / lonStep;

/** NaN off the grid. */
export const cell = ({ rows, columns, values }: Grid, row: number, column: number): number =>
  row >= 0 && row < rows && column >= 0 && column < columns ? values[row * columns + column]! : NaN;

/** Bilinear, at a fractional row and column. NaN off the grid. */
export function between(grid: Grid, row: number, column: number): number {
  const [top, left] = [Math.floor(row), Math.floor(column)];
  const [bottom, right] = [Math.ceil(row), Math.ceil(column)];
  const across = column - left;
  const upper = cell(grid, top, left) * (1 - across) + cell(grid, top, right) * across;
  const lower = cell(grid, bottom, left) * (1 - across) + cell(grid, bottom, right) * across;
  return upper + (lower - upper) * (row - top);
}

export const valueAt = (grid: Grid | undefined, lat: number, lon: number): number =>
  grid ? between(grid, rowAt(grid, lat), columnAt(grid, lon)) : NaN;
