// KML and KMZ files, for the unit and browser tests and the bench.
import { crc32, deflateRawSync } from 'node:zlib';

const ORIGIN = { lat: 47.0204, lon: -99.1548 };
const METRES_PER_DEGREE = { north: 111_171.2, east: 76_027.1 };

/** A tuple so many metres from the farm of the browser tests. */
export const tuple = (eastM: number, northM: number, heightM = 0) =>
  `${(ORIGIN.lon + eastM / METRES_PER_DEGREE.east).toFixed(8)},${(ORIGIN.lat + northM / METRES_PER_DEGREE.north).toFixed(8)},${heightM}`;

export const squareTuples = (sideM: number, eastM = 0, northM = 0) =>
  [
    [0, 0],
    [1, 0],
    [1, 1],
    [0, 1],
    [0, 0],
  ]
    .map(([x, y]) => tuple(eastM + x * sideM, northM + y * sideM))
    .join(' ');

export const tag = (name: string, ...content: string[]) => `<${name}>${content.join('')}</${name}>`;

export const ring = (tuples: string) => tag('LinearRing', tag('coordinates', tuples));

export const polygon = (outer = squareTuples(100), ...holes: string[]) =>
  tag('Polygon', tag('outerBoundaryIs', ring(outer)), ...holes.map((hole) => tag('innerBoundaryIs', ring(hole))));

export const line = (tuples = `${tuple(0, 0)} ${tuple(0, 250)}`) => tag('LineString', tag('coordinates', tuples));

export const PIN = tag('Point', tag('coordinates', tuple(0, 0)));

export const placemark = (name: string, ...content: string[]) => tag('Placemark', tag('name', name), ...content);

export const folder = (name: string, ...content: string[]) => tag('Folder', tag('name', name), ...content);

export const kml = (...content: string[]) =>
  `<?xml version="1.0" encoding="UTF-8"?>\n<kml xmlns="http://www.opengis.net/kml/2.2"><Document><name>Export</name>${content.join('\n')}</Document></kml>`;

/** 5.91 ha in two areas, a 250 m line and two pins. */
export const FARM_KML = kml(
  folder(
    'São João',
    folder(
      '2027',
      placemark('Talhão 1', tag('description', 'Soy'), polygon(squareTuples(200), squareTuples(30, 50, 50))),
    ),
    placemark('Fence', line()),
    placemark('Well', PIN),
  ),
  placemark('Paddocks', tag('MultiGeometry', PIN, polygon(squareTuples(100, 300)), polygon(squareTuples(100, 500)))),
  placemark('Gate', PIN),
);

/** The tuples of one of many fields of 40 corners, which lie a hundred to a row. */
export const fieldTuples = (index: number) =>
  Array.from({ length: 41 }, (_, corner) => {
    const [turn, radiusM] = [(Math.PI * (corner % 40)) / 20, 100 + (((corner % 40) * 7 + index) % 20)];
    return tuple(
      300 * (index % 100) + radiusM * Math.cos(turn),
      300 * Math.floor(index / 100) + radiusM * Math.sin(turn),
    );
  }).join(' ');

/** A hundred to a folder. */
export function manyFields(count: number): string {
  const field = (index: number) => {
    const crop = '<ExtendedData><Data name="crop"><value>Soy</value></Data></ExtendedData>';
    return placemark(
      `Field ${index + 1}`,
      tag('description', 'Limed in May'),
      tag('styleUrl', '#field'),
      crop,
      polygon(fieldTuples(index)),
    );
  };
  const blocks = Array.from({ length: Math.ceil(count / 100) }, (_, block) =>
    folder(
      `Block ${block + 1}`,
      ...Array.from({ length: Math.min(100, count - 100 * block) }, (_, index) => field(100 * block + index)),
    ),
  );
  return kml(...blocks);
}

/** Written without the app's zip library. `claimedBytes` makes every entry lie about its size. */
export function zipOf(files: Record<string, string | Buffer>, claimedBytes?: number): Buffer {
  const shorts = (...values: number[]) => Buffer.from(Uint16Array.from(values).buffer);
  const longs = (...values: number[]) => Buffer.from(Uint32Array.from(values).buffer);
  const [entries, records]: Buffer[][] = [[], []];
  let offset = 0;
  for (const [path, content] of Object.entries(files)) {
    const [name, data] = [Buffer.from(path), Buffer.from(content)];
    const packed = deflateRawSync(data);
    const header = [
      shorts(20, 0x800, 8, 0, 33),
      longs(crc32(data), packed.length, claimedBytes ?? data.length),
      shorts(name.length, 0),
    ];
    records.push(longs(0x02014b50), shorts(20), ...header, shorts(0, 0, 0), longs(0, offset), name);
    entries.push(Buffer.concat([longs(0x04034b50), ...header, name, packed]));
    offset += entries.at(-1).length;
  }
  const [body, directory] = [Buffer.concat(entries), Buffer.concat(records)];
  const count = Object.keys(files).length;
  return Buffer.concat([
    body,
    directory,
    longs(0x06054b50),
    shorts(0, 0, count, count),
    longs(directory.length, body.length),
    shorts(0),
  ]);
}
