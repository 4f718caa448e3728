// Offsets are the octet numbers of the WMO's GRIB2 templates, less one.
import { HOUR_MS } from '@field-mapping/contract/conditions';
import { expect, readSigned } from './bits';
import type { Grid } from './grid';
import { unpack } from './unpack';

/** The whole globe at 0.25°. */
const MAX_POINTS = 1440 * 721;
const MICRODEGREES = 1e6;
const NO_BITMAP = 255;
const ROWS_SOUTHWARDS = 0;
const ROWS_NORTHWARDS = 64;
const UNIT_HOUR = 1;

interface GribField {
  /** Discipline, category and number, as in "0.2.22". */
  parameter: string;
  /** Surface type and value, as in "103:10". */
  level: string;
  /** A value at one moment (template 4.0), not an average or a sum. */
  instant: boolean;
  validAtMs: number;
  decode(): Grid;
}

/** The fields of a GRIB2 file. Nothing is unpacked until it is asked for. Throws on a damaged or cut-off file. */
export function readGrib(file: Buffer): GribField[] {
  const fields: GribField[] = [];
  let rest = file;
  do {
    expect(rest.toString('latin1', 0, 4) === 'GRIB' && rest[7] === 2, 'this is not GRIB2');
    const length = Number(rest.readBigUInt64BE(8));
    expect(length > 20 && length <= rest.length, 'the file is cut short');
    expect(rest.toString('latin1', length - 4, length) === '7777', 'a message has no end mark');
    readMessage(rest.subarray(0, length - 4), fields);
    rest = rest.subarray(length);
  } while (rest.length > 0);
  return fields;
}

/** A message may hold several fields, which repeat only the sections that differ. */
function readMessage(message: Buffer, fields: GribField[]): void {
  const sections: Buffer[] = [];
  let number = 0;
  for (let offset = 16; offset < message.length;) {
    const length = message.readUInt32BE(offset);
    number = message.readUInt8(offset + 4);
    expect(number >= 1 && number <= 7 && length >= 5 && offset + length <= message.length, 'a section is damaged');
    sections[number] = message.subarray(offset, offset + length);
    if (number === 7) fields.push(readField(message.readUInt8(6), sections));
    offset += length;
  }
  expect(number === 7, 'a message has no data');
}

function readField(discipline: number, [, origin, , layout, product, packing, bitmap, data]: Buffer[]): GribField {
  expect(!!origin && !!layout && !!product && !!packing && !!bitmap && !!data, 'a section is missing');
  const runAtMs = Date.UTC(origin.readUInt16BE(12), origin.readUInt8(14) - 1, origin[15], origin[16], origin[17]);
  return {
    parameter: `${discipline}.${product[9]}.${product[10]}`,
    level: `${product[22]}:${product.readUInt32BE(24) / 10 ** readSigned(product, 23, 1)}`,
    instant: product.readUInt16BE(7) === 0,
    validAtMs: product[17] === UNIT_HOUR ? runAtMs + product.readUInt32BE(18) * HOUR_MS : NaN,
    decode() {
      expect(bitmap[5] === NO_BITMAP, 'bitmaps are not supported');
      const shape = readLayout(layout);
      return { ...shape, values: unpack(packing, data, shape.rows * shape.columns) };
    },
  };
}

function readLayout(layout: Buffer): Omit<Grid, 'values'> {
  const scanning = layout.readUInt8(71);
  expect(layout.readUInt16BE(12) === 0, 'the grid is not one of latitudes and longitudes');
  expect(scanning === ROWS_SOUTHWARDS || scanning === ROWS_NORTHWARDS, 'the scanning order is not supported');

  const degrees = (offset: number) => readSigned(layout, offset, 4) / MICRODEGREES;
  const [columns, rows] = [layout.readUInt32BE(30), layout.readUInt32BE(34)];
  const [firstLat, firstLon, lonStep] = [degrees(46), degrees(50), degrees(63)];
  const latStep = scanning === ROWS_NORTHWARDS ? degrees(67) : -degrees(67);
  const points = layout.readUInt32BE(6);
  expect(points === rows * columns && points > 0 && points <= MAX_POINTS, 'the size of the grid is wrong');

  const latMiss = firstLat + (rows - 1) * latStep - degrees(55);
  const turnsMiss = (firstLon + (columns - 1) * lonStep - degrees(59)) / 360;
  expect(
    Math.abs(latMiss) < 1e-3 && Math.abs(turnsMiss - Math.round(turnsMiss)) < 1e-5,
    'the corners of the grid do not match its steps',
  );
  return { firstLat, firstLon, latStep, lonStep, rows, columns };
}
