import type { Part } from '@/types/shape';
import { sumOf } from '@/utils/sumOf';
import type { Feature, Listener } from './feature';
import { placeByName, placeInDegrees, type Place } from './grids';
import { createFeatureCutter, parseJson } from './jsonFeatures';
import { asLine, asRing } from './points';
import { badCoordinates, damaged, MAX_SHAPE_POINTS, tooManyPoints, unknownFormat } from './refusals';
import type { TextReader } from './xml';

type JsonObject = Partial<Record<string, unknown>>;

const objectIn = (value: unknown): JsonObject => (typeof value === 'object' && value ? value : {});

function listIn(value: unknown): unknown[] {
  if (!Array.isArray(value)) throw damaged();
  return value;
}

/** Lists of positions, which are not looked at yet. */
interface Paths {
  polygons: unknown[][][];
  lines: unknown[][];
  hasPin: boolean;
}

function collect(geometry: unknown, paths: Paths): Paths {
  if (!geometry) return paths;
  const { type, coordinates, geometries } = objectIn(geometry);
  const members = () => (String(type).startsWith('Multi') ? listIn(coordinates) : [coordinates]);
  switch (type) {
    case 'Point':
    case 'MultiPoint':
      paths.hasPin = true;
      break;
    case 'LineString':
    case 'MultiLineString':
      for (const line of members()) paths.lines.push(listIn(line));
      break;
    case 'Polygon':
    case 'MultiPolygon':
      for (const rings of members()) paths.polygons.push(listIn(rings).map(listIn));
      break;
    case 'GeometryCollection':
      for (const member of listIn(geometries)) collect(member, paths);
      break;
    default:
      throw damaged();
  }
  return paths;
}

function geometryOf({ polygons, lines }: Paths, place: Place) {
  function pointOf(position: unknown) {
    const { 0: x, 1: y, 2: height } = objectIn(position);
    if (typeof x !== 'number' || typeof y !== 'number') throw badCoordinates(JSON.stringify(position));
    return place(x, y, typeof height === 'number' ? height : NaN);
  }
  function partOf(rings: unknown[][]): Part[] {
    const [outline, ...cutouts] = rings.map((ring) => asRing(ring.map(pointOf)));
    return outline ? [{ outline, cutouts: cutouts.filter((ring) => ring !== null) }] : [];
  }
  return {
    polygons: polygons.flatMap(partOf),
    lines: lines.map((line) => asLine(line.map(pointOf))).filter((line) => line !== null),
  };
}

const textOf = (value: unknown): string =>
  typeof value === 'object' ? (value ? JSON.stringify(value).replace(/^(\[\]|\{\})$/, '') : '') : String(value);

/** The `crs` member is from GeoJSON's first version, and is still what QGIS and agencies write. */
function nameOfCrs(crs: unknown): string {
  if (!crs || typeof crs === 'string') return String(crs ?? '');
  const { name, code, href } = objectIn(objectIn(crs).properties);
  return String(name ?? href ?? `EPSG:${code}`);
}

const TYPES = /^(Feature(Collection)?|(Multi)?(Point|LineString|Polygon)|GeometryCollection)$/;
const isGeoJson = (value: unknown) => TYPES.test(String(objectIn(value).type));

/** Keeps the heap safe from a text of millions of tiny lists. A position is one list, and a triangle's rings add two. */
function parseWithinLimit(text: string): unknown {
  const mostLists = 2 * MAX_SHAPE_POINTS;
  if (text.length > 2 * mostLists && text.split('[', mostLists + 1).length > mostLists) throw tooManyPoints();
  return parseJson(text);
}

/** Gives a reader for each reading of one file: a collection, a feature, a bare geometry, or a list of those. */
export function createGeoJsonReader(): (listener: Listener) => TextReader {
  /** Known once the first reading ends. */
  let fileCrs: unknown;
  const places = new Map([['', placeInDegrees('“crs” member')]]);

  function placeOf(crs: unknown): Place {
    const name = nameOfCrs(crs ?? fileCrs);
    if (!places.has(name)) places.set(name, placeByName(name));
    return places.get(name)!;
  }

  function featureOf(json: unknown): Feature {
    const feature = objectIn(json);
    const geometry = 'geometry' in feature || feature.type === 'Feature' ? feature.geometry : json;
    const paths = collect(geometry, { polygons: [], lines: [], hasPin: false });
    const { polygons, lines } = paths;
    const pointCount = sumOf(polygons.flat(), ({ length }) => length - 1) + sumOf(lines, ({ length }) => length);
    if (pointCount > MAX_SHAPE_POINTS) throw tooManyPoints();
    const properties = Object.entries(objectIn(feature.properties));
    const crs = objectIn(geometry).crs ?? feature.crs;
    return {
      attributes: new Map(properties.map(([key, value]) => [key, textOf(value)])),
      isPin: paths.hasPin,
      geometry: pointCount > 0 ? () => geometryOf(paths, placeOf(crs)) : null,
    };
  }

  return ({ onFeature }) => {
    const cutter = createFeatureCutter((text) => {
      const json = parseWithinLimit(text);
      // Esri's own JSON also has "features".
      if ('attributes' in objectIn(json) && !isGeoJson(json)) throw unknownFormat();
      onFeature(featureOf(json));
    });
    function end() {
      const text = cutter.end();
      if (!/"(features|geometry|coordinates|Feature\w*)"/.test(text)) throw unknownFormat();
      const json = parseWithinLimit(text);
      const { features, crs } = objectIn(json);
      fileCrs = crs;
      if (Array.isArray(features)) return;
      const members = [json].flat();
      if (!members.every(isGeoJson)) throw unknownFormat();
      for (const member of members) onFeature(featureOf(member));
    }
    return { write: cutter.write, end };
  };
}
