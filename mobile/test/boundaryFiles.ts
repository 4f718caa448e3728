// Shapefiles, GeoJSON and GPX, for the unit and browser tests and the bench. Written without the app's code.
import { fieldTuples, squareTuples, tag, zipOf } from './kmlFiles';

type Position = number[];
type Properties = Record<string, unknown>;

export const positionsOf = (tuples: string): Position[] =>
  tuples.split(' ').map((tuple) => tuple.split(',', 2).map(Number));

/** Anticlockwise, as GeoJSON has an outline and a shapefile a hole. */
export const square = (sideM = 100, eastM = 0, northM = 0) => positionsOf(squareTuples(sideM, eastM, northM));
export const clockwise = (ring: Position[]) => [...ring].reverse();

export const WGS84_PRJ =
  'GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",SPHEROID["WGS_1984",6378137.0,298.257223563]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]]';

const UTM_PRJ = `PROJCS["WGS_1984_UTM_Zone_14N",${WGS84_PRJ},PROJECTION["Transverse_Mercator"],PARAMETER["False_Easting",500000.0],PARAMETER["False_Northing",0.0],PARAMETER["Central_Meridian",-99.0],PARAMETER["Scale_Factor",0.9996],PARAMETER["Latitude_Of_Origin",0.0],UNIT["Meter",1.0]]`;

const ints = (...values: number[]) => Buffer.from(Int32Array.from(values).buffer);
const bigEndian = (...values: number[]) => ints(...values).swap32();
const doubles = (values: number[]) => Buffer.from(Float64Array.from(values).buffer);

function recordOf(type: number, paths: Position[][] | null): Buffer {
  if (!paths) return ints(0);
  const points = paths.flat();
  if (type === 1) return Buffer.concat([ints(type), doubles(points[0])]);
  let next = 0;
  const firsts = paths.map(({ length }) => (next += length) - length);
  const heights = type > 10 ? [0, 0, ...points.map((point) => point[2])] : [];
  return Buffer.concat([
    ints(type),
    Buffer.alloc(32),
    ints(paths.length, points.length, ...firsts),
    doubles([...points.flatMap(([x, y]) => [x, y]), ...heights]),
  ]);
}

/** Every column is text of 40 bytes, unless its key ends in a type, such as "area:N". A row may be `deleted`. */
export function dbfOf(rows: Properties[], encode = (text: string) => Buffer.from(text)): Buffer {
  const keys = Object.keys(rows[0]).filter((key) => key !== 'deleted');
  const header = Buffer.alloc(32 * (keys.length + 1) + 1);
  header.set([3, 126, 1, 1]);
  header.writeUInt32LE(rows.length, 4);
  header.writeUInt16LE(header.length, 8);
  header.writeUInt16LE(1 + 40 * keys.length, 10);
  header[header.length - 1] = 0x0d;
  keys.forEach((key, index) => {
    const [name, type = 'C'] = key.split(':');
    header.set(encode(name).subarray(0, 10), 32 * (index + 1));
    header.write(`${type}\0\0\0\0${String.fromCharCode(40)}`, 32 * (index + 1) + 11);
  });
  const cell = (value) => Buffer.concat([encode(String(value ?? '')), Buffer.alloc(40, ' ')], 40);
  const cells = rows.flatMap((row) => [Buffer.from(row.deleted ? '*' : ' '), ...keys.map((key) => cell(row[key]))]);
  return Buffer.concat([header, ...cells]);
}

/** A layer's files by their names. `type` is the format's: 1 points, 3 lines, 5 polygons, 15 polygons with heights. */
export function layerOf(name: string, shapes: (Position[][] | null)[], rows?: Properties[], type = 5) {
  const file = (pieces: Buffer[]) => {
    const body = Buffer.concat(pieces);
    return Buffer.concat([
      bigEndian(9994, 0, 0, 0, 0, 0, 50 + body.length / 2),
      ints(1000, type),
      Buffer.alloc(64),
      body,
    ]);
  };
  const records = shapes.map((paths) => recordOf(type, paths));
  let word = 50;
  return {
    [`${name}.shp`]: file(records.flatMap((record, index) => [bigEndian(index + 1, record.length / 2), record])),
    [`${name}.shx`]: file(
      records.map(({ length }) => bigEndian((word += 4 + length / 2) - 4 - length / 2, length / 2)),
    ),
    [`${name}.prj`]: WGS84_PRJ,
    ...(rows && { [`${name}.dbf`]: dbfOf(rows) }),
  };
}

export const feature = (properties: Properties, coordinates: unknown = [square()], type = 'Polygon') => ({
  type: 'Feature',
  properties,
  geometry: { type, coordinates },
});

export const geoJson = (features: object[], others = {}) =>
  JSON.stringify({ type: 'FeatureCollection', features, ...others });

export const gpxPoints = (element: string, positions: Position[]) =>
  positions
    .map(([lon, lat, ele]) => `<${element} lat="${lat}" lon="${lon}"${ele ? `><ele>${ele}</ele></${element}>` : '/>'}`)
    .join('\n');

export const segment = (positions: Position[]) => tag('trkseg', gpxPoints('trkpt', positions));

export const gpx = (...content: string[]) => `<?xml version="1.0"?>\n<gpx version="1.1">${content.join('\n')}</gpx>`;

const fields = (count: number) =>
  Array.from({ length: count }, (_, index) => ({
    ring: positionsOf(fieldTuples(index)),
    row: { name: `Field ${index + 1}`, descriptio: 'Limed in May', crop: 'Soy' },
  }));

/** The fields of `manyFields` in the other formats, by extension. */
export const MANY_FIELDS_AS = {
  /** `inUtm` gives fields of about the same sizes in a grid. */
  zip(count: number, inUtm = false) {
    const all = fields(count);
    const moved = ([lon, lat]: Position) => (inUtm ? [500_000 + 76_000 * (lon + 99), 111_000 * lat] : [lon, lat]);
    const layer = layerOf(
      'fields',
      all.map(({ ring }) => [clockwise(ring).map(moved)]),
      all.map(({ row }) => row),
    );
    return zipOf({ ...layer, 'fields.prj': inUtm ? UTM_PRJ : WGS84_PRJ });
  },
  geojson: (count: number) => geoJson(fields(count).map(({ ring, row }) => feature(row, [ring]))),
  gpx: (count: number) =>
    gpx(
      ...fields(count).map(({ ring, row }) =>
        tag('trk', tag('name', row.name), tag('desc', row.descriptio), tag('type', row.crop), segment(ring)),
      ),
    ),
};

/** Two areas of 4 and 1 ha, the first with a pond of 0.09 ha. */
const ROWS = [
  { CLIENT: 'Hansen', FIELD: 'Talhão 1', CROP: 'Feijão' },
  { CLIENT: 'Hansen', FIELD: 'Creek', CROP: 'Soy' },
];
const RINGS = [[square(200), clockwise(square(30, 50, 50))], [square(100, 300)]];

export const FARM_LAYER = layerOf(
  'farm',
  RINGS.map((rings) => rings.map(clockwise)),
  ROWS,
);
export const FARM_GEOJSON = geoJson(ROWS.map((row, index) => feature(row, RINGS[index])));
/** Their outlines, as a track and a route. */
export const FARM_GPX = gpx(
  tag('trk', tag('name', 'Talhão 1'), segment(RINGS[0][0])),
  tag('rte', tag('name', 'Creek'), gpxPoints('rtept', RINGS[1][0])),
);
