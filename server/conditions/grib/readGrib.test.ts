import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import fc from 'fast-check';
import { encodeGrib } from '../test/encodeGrib';
import { scratchFolder } from '../../test/backend';
import { valueAt } from './grid';
import { readGrib } from './readGrib';

const CASES = join(import.meta.dirname, '../../../../shared/cases/noaa');
const WIND = {
  box: { north: 2, south: -2, east: 3, west: -3 },
  runAtMs: Date.parse('2030-03-14T06:00:00Z'),
  forecastHour: 7,
  field: { parameter: [2, 2], surface: 103, height: 10 },
  valueAt: (lat, lon) => 4 * lat + lon * lon - 3,
};
const decodeAll = (file) => readGrib(file).map((field) => field.decode());
const near = (actual, expected, slack = 0.006) =>
  assert.ok(Math.abs(actual - expected) <= slack, `${actual} is not ${expected}`);

/** The same message with another packing and data section. */
function repacked(packing, data) {
  const message = encodeGrib({ ...WIND, box: { north: 1, south: 0, east: 2, west: 0 }, stepDeg: 1 });
  const section = (number, body) => [0, 0, 0, body.length + 5, number, ...body];
  const head = message.subarray(0, 16 + 21 + 72 + 34);
  const tail = [...section(5, packing), ...section(6, [255]), ...section(7, data), ...Buffer.from('7777')];
  const file = Buffer.concat([head, Buffer.from(tail)]);
  file.writeUInt32BE(file.length, 12);
  return file;
}
// Six values in two groups of three, with every descriptor and value one byte wide.
const groups = (template) => [
  ...[0, 0, 0, 6, 0, template, 0, 0, 0, 0, 0, 0, 0, 1, 8, 0, 1, 0, ...Array(8).fill(0)],
  ...[0, 0, 0, 2, 0, 8, 0, 0, 0, 3, 1, 0, 0, 0, 3, 8],
];
const GROUPS = [10, 4, 8, 0, 0, 0, 0, 1, 2];
const PACKED = {
  'groups (5.2)': [repacked(groups(2), GROUPS), [1, 1.1, 1.2, 0.4, 0.4, 0.4]],
  'first differences (5.3)': [repacked([...groups(3), 1, 1], [50, 0x85, ...GROUPS]), [5, 5.6, 6.3, 6.2, 6.1, 6]],
  'second differences (5.3)': [repacked([...groups(3), 2, 1], [50, 52, 0x85, ...GROUPS]), [5, 5.2, 6.1, 6.9, 7.6, 8.2]],
};

test('reads what a field is, and its values on both sides of longitude 0', () => {
  const [field] = readGrib(encodeGrib(WIND));
  assert.deepEqual([field.parameter, field.level, field.instant], ['0.2.2', '103:10', true]);
  assert.equal(field.validAtMs, Date.parse('2030-03-14T13:00:00Z'));
  const grid = field.decode();
  near(valueAt(grid, -2, -3), -2);
  near(valueAt(grid, 2, 3), 14);
  near(valueAt(grid, 0.1, 359), -1.6);
  assert.ok(Number.isNaN(valueAt(grid, 2.01, 0)));
});

test('reads a constant field, which has no bits', () => {
  const [grid] = decodeAll(encodeGrib({ ...WIND, valueAt: () => -7.5 }));
  assert.deepEqual(new Set(grid.values), new Set([-7.5]));
});

for (const [name, [file, values]] of Object.entries(PACKED)) {
  test(`unpacks ${name}`, () => assert.deepEqual(decodeAll(file)[0].values, Float32Array.from(values)));
}

test('agrees with ecCodes on the files of these tests', { skip: !!spawnSync('grib_get_data').error }, (t) => {
  const folder = scratchFolder(t);
  for (const file of [encodeGrib(WIND), ...Object.values(PACKED).map(([packed]) => packed)]) {
    writeFileSync(join(folder, 'field'), file);
    const [, ...rows] = String(execFileSync('grib_get_data', [join(folder, 'field')]))
      .trim()
      .split('\n');
    const [grid] = decodeAll(file);
    assert.equal(rows.length, grid.values.length);
    for (const [lat, lon, value] of rows.map((row) => row.trim().split(/\s+/).map(Number))) {
      near(valueAt(grid, lat, lon), value, 1e-5);
    }
  }
});

test('matches recorded NOAA files', { skip: !existsSync(CASES) }, () => {
  const [, ...rows] = readFileSync(join(CASES, 'grib-expected.csv'), 'utf8').trim().split('\n');
  assert.ok(rows.length > 0);
  for (const [file, message, , , lat, lon, value] of rows.map((row) => row.split(','))) {
    const grid = readGrib(readFileSync(join(CASES, file)))[message - 1].decode();
    near(valueAt(grid, +lat, +lon), +value, 1e-5 * Math.abs(value) + 1e-9);
  }
});

test('refuses a file cut off anywhere', () => {
  const file = encodeGrib(WIND);
  for (let length = 0; length < file.length; length++) assert.throws(() => decodeAll(file.subarray(0, length)));
});

test('refuses a grid larger than the globe before allocating it', () => {
  const file = encodeGrib({ ...WIND, valueAt: () => 0 });
  for (const offset of [37 + 30, 37 + 34]) file.writeUInt32BE(60_000, offset);
  for (const offset of [37 + 6, 143 + 5]) file.writeUInt32BE(60_000 ** 2, offset);
  assert.throws(() => decodeAll(file), /size of the grid/);
});

test('a damaged file gives an error, or a grid of the right size', () => {
  const files = [encodeGrib({ ...WIND, stepDeg: 1 }), ...Object.values(PACKED).map(([file]) => file)];
  const damage = fc.array(fc.tuple(fc.nat(), fc.oneof(fc.nat(255), fc.constant(255))), { minLength: 1, maxLength: 4 });
  let refused = 0;
  fc.assert(
    fc.property(fc.constantFrom(...files), damage, (whole, changes) => {
      const file = Buffer.from(whole);
      for (const [offset, byte] of changes) file[offset % file.length] = byte;
      let grids;
      try {
        grids = decodeAll(file);
      } catch {
        return void refused++;
      }
      assert.equal(grids[0].values.length, decodeAll(whole)[0].values.length);
      assert.ok(grids[0].values.every(Number.isFinite));
    }),
    { seed: 7, numRuns: 5000 },
  );
  assert.ok(refused > 2500);
});
