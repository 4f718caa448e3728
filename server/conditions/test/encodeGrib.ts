// Writes GRIB2 as the NOMADS filter does: one field a message, south to north, simple packing.
const unsigned = (value, length) => {
  const bytes = Buffer.alloc(length);
  bytes.writeUIntBE(value, 0, length);
  return bytes;
};
const signed = (value, length) => unsigned(value < 0 ? 2 ** (8 * length - 1) - value : value, length);
const angle = (degrees) => signed(Math.round(degrees * 1e6), 4);
const join = (...parts) => Buffer.concat(parts.map((part) => Buffer.from(part)));
const section = (number, ...parts) => join(unsigned(join(...parts).length + 5, 4), [number], ...parts);
const zeros = (count) => Buffer.alloc(count);
const dateOf = (date) =>
  join(unsigned(date.getUTCFullYear(), 2), [date.getUTCMonth() + 1, date.getUTCDate(), date.getUTCHours(), 0, 0]);

function pack(values, decimals) {
  const scaled = values.map((value) => Math.round(value * 10 ** decimals));
  const least = Math.min(...scaled);
  const width = Math.ceil(Math.log2(Math.max(...scaled) - least + 1));
  const data = zeros(Math.ceil((width * values.length) / 8) + 4);
  scaled.forEach((value, index) => {
    const [byte, bit] = [(index * width) >> 3, (index * width) & 7];
    data.writeInt32BE(data.readInt32BE(byte) | ((value - least) << (32 - width - bit)), byte);
  });
  const reference = zeros(4);
  reference.writeFloatBE(width ? least : values[0]);
  return [
    section(5, unsigned(values.length, 4), zeros(2), reference, zeros(2), signed(width && decimals, 2), [width, 0]),
    section(6, [255]),
    section(7, data.subarray(0, -4)),
  ];
}

export function encodeGrib({ box, stepDeg = 0.25, runAtMs, forecastHour, field, valueAt }) {
  const { north, south, east, west } = box;
  const { parameter, surface, height = 0, decimals = 2, average = false } = field;
  const [rows, columns] = [(north - south) / stepDeg + 1, (east - west) / stepDeg + 1];
  const values = [];
  for (let row = 0; row < rows; row++) {
    for (let column = 0; column < columns; column++)
      values.push(valueAt(south + row * stepDeg, west + column * stepDeg));
  }

  const corner = (lat, lon) => join(angle(lat), angle((lon + 360) % 360));
  const size = join([0], unsigned(values.length, 4), zeros(4), [6], zeros(15), unsigned(columns, 4), unsigned(rows, 4));
  const corners = join(zeros(8), corner(south, west), [48], corner(north, east));
  const step = join([2, 0, 96, 0, 0, 0, 1], unsigned(forecastHour, 4));
  const level = join([surface, 0], unsigned(height, 4), [255], zeros(5));
  const end = dateOf(new Date(runAtMs + forecastHour * 3_600_000));
  const span = average ? join(end, [1], zeros(4), [0, 2, 1], zeros(4), [255], zeros(4)) : [];
  const body = join(
    section(1, [0, 7, 0, 0, 2, 1, 1], dateOf(new Date(runAtMs)), [0, 1]),
    section(3, size, corners, angle(stepDeg), angle(stepDeg), [64]),
    section(4, zeros(3), [average ? 8 : 0], parameter, step, level, span),
    ...pack(values, decimals),
    '7777',
  );
  return join('GRIB', [0, 0, 0, 2], zeros(4), unsigned(body.length + 16, 4), body);
}
