// Offsets are the octet numbers of the WMO's GRIB2 templates, less one.
import { BitReader, expect, readSigned } from './bits';

const SIMPLE = 0;
const COMPLEX = 2;
const DIFFERENCED = 3;

/** The `count` values of a data section, by its packing section: template 5.0, 5.2 or 5.3. */
export function unpack(packing: Buffer, data: Buffer, count: number): Float32Array {
  const template = packing.readUInt16BE(9);
  expect([SIMPLE, COMPLEX, DIFFERENCED].includes(template), `packing 5.${template} is not supported`);
  expect(packing.readUInt32BE(5) === count, 'the values do not fill the grid');

  const reference = packing.readFloatBE(11);
  const binaryScale = 2 ** readSigned(packing, 15, 2);
  const decimalScale = 10 ** -readSigned(packing, 17, 2);
  const width = packing.readUInt8(19);
  const values = new Float32Array(count);

  const constant = template === SIMPLE ? width === 0 : packing.readUInt32BE(31) === 0;
  if (constant) {
    // The reference is then the value itself, unscaled.
    values.fill(reference);
  } else {
    const body = data.subarray(5);
    const packed =
      template === SIMPLE
        ? new BitReader(body).readRun(count, width)
        : (template === COMPLEX ? readGroups : readDifferences)(packing, body, count);
    for (let i = 0; i < count; i++) values[i] = (reference + packed[i]! * binaryScale) * decimalScale;
  }
  expect(values.every(Number.isFinite), 'a value is not a number');
  return values;
}

/** Values in groups, each with its own least value, width and length. */
function readGroups(packing: Buffer, body: Buffer, count: number): Float64Array {
  const groups = packing.readUInt32BE(31);
  expect(packing.readUInt8(22) === 0, 'missing values are not supported');
  expect(groups <= count, 'there are more groups than values');

  const bits = new BitReader(body);
  const leasts = bits.readRun(groups, packing.readUInt8(19));
  const widths = bits.readRun(groups, packing.readUInt8(36));
  const lengths = bits.readRun(groups, packing.readUInt8(46));
  const packed = new Float64Array(count);
  let filled = 0;
  for (let group = 0; group < groups; group++) {
    const width = packing.readUInt8(35) + widths[group]!;
    const length =
      group === groups - 1
        ? packing.readUInt32BE(42)
        : packing.readUInt32BE(37) + lengths[group]! * packing.readUInt8(41);
    expect(filled + length <= count, 'the groups overrun the grid');
    for (let i = 0; i < length; i++) packed[filled++] = leasts[group]! + bits.read(width);
  }
  expect(filled === count, 'the groups do not fill the grid');
  return packed;
}

/** Groups of first or second differences, after the starting values and the least difference. */
function readDifferences(packing: Buffer, body: Buffer, count: number): Float64Array {
  const order = packing.readUInt8(47);
  const size = packing.readUInt8(48);
  expect((order === 1 || order === 2) && size >= 1 && size <= 4, 'the differencing is not supported');

  const least = readSigned(body, order * size, size);
  const packed = readGroups(packing, body.subarray((order + 1) * size), count);
  for (let i = 0; i < count; i++) {
    if (i < order) packed[i] = readSigned(body, i * size, size);
    else packed[i]! += least + (order === 1 ? packed[i - 1]! : 2 * packed[i - 1]! - packed[i - 2]!);
  }
  return packed;
}
