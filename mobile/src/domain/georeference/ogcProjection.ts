import { wktOfStatePlane } from './catalogue';
import {
  EQUAL_AREA,
  EQUATORIAL,
  geographicSystem,
  polarTerms,
  projectedSystem,
  type CoordinateSystem,
  type Terms,
  WEB_MERCATOR,
} from './coordinateSystem';
import { gdalGrid, UNITS_M } from './gdalGrid';
import { ogcDatum } from './ogcDatum';
import type { PdfValue } from './pdfValue';
import { PdfRefusal } from './refusals';
import { datumOfWkt, systemOfWkt } from './wkt';

const NAD27 = 4267;

/** Reads one of the dictionary's numbers. A number that is missing, and has no `otherwise`, is refused. */
type Read = (key: string, otherwise?: number) => number;

const meridian = (read: Read) => ({ lon_0: read('CentralMeridian') });
const origin = (read: Read) => ({ ...meridian(read), lat_0: read('OriginLatitude', 0) });
const scale = (read: Read) => ({ k_0: read('ScaleFactor', 1) });

function cone(read: Read) {
  const lat_1 = read('StandardParallelOne');
  return { ...origin(read), lat_1, lat_2: read('StandardParallelTwo', lat_1) };
}

/** The encoding's projection codes. */
const PROJECTIONS: Record<string, (read: Read) => Terms> = {
  AC: (read) => ({ proj: 'aea', ...cone(read) }),
  AL: (read) => ({ proj: 'aeqd', ...origin(read) }),
  BF: (read) => ({ proj: 'bonne', ...meridian(read), lat_1: read('OriginLatitude') }),
  CP: (read) => ({ proj: 'eqc', sphere: EQUATORIAL, ...meridian(read), lat_ts: read('StandardParallel') }),
  CS: (read) => ({ proj: 'cass', ...origin(read) }),
  ED: (read) => ({ proj: 'eck6', sphere: EQUATORIAL, ...meridian(read) }),
  GN: (read) => ({ proj: 'gnom', sphere: EQUATORIAL, ...origin(read) }),
  LE: (read) => ({ proj: 'lcc', ...cone(read) }),
  LI: (read) => ({ proj: 'cea', ...meridian(read), lat_ts: read('OriginLatitude') }),
  MC: (read) => ({ proj: 'merc', ...meridian(read), ...scale(read), lat_ts: read('OriginLatitude', 0) }),
  MH: (read) => ({ proj: 'mill', sphere: EQUAL_AREA, ...meridian(read) }),
  MP: (read) => ({ proj: 'moll', sphere: EQUATORIAL, ...meridian(read) }),
  NT: () => ({ proj: 'nzmg', lat_0: -41, lon_0: 173, x_0: 2_510_000, y_0: 6_023_150 }),
  OC: (read) => ({
    proj: 'omerc',
    ...scale(read),
    lat_0: read('OriginLatitude'),
    lat_1: read('LatitudeOne'),
    lon_1: read('LongitudeOne'),
    lat_2: read('LatitudeTwo'),
    lon_2: read('LongitudeTwo'),
  }),
  OD: (read) => ({ proj: 'ortho', ...origin(read) }),
  PG: (read) => polarTerms(read('LatitudeTrueScale'), { ...scale(read), lon_0: read('LongitudeDownFromPole') }),
  PH: (read) => ({ proj: 'poly', ...origin(read) }),
  SA: (read) => ({ proj: 'sinu', ...meridian(read) }),
  SD: (read) => ({ proj: 'stere', ...origin(read), ...scale(read) }),
  TC: (read) => ({ proj: 'tmerc', ...origin(read), ...scale(read) }),
  UP: (read) => polarTerms(90 * read('Hemisphere'), { k_0: 0.994, x_0: 2_000_000, y_0: 2_000_000 }),
  UT: (read) => ({ proj: 'utm', zone: read('Zone'), south: read('Hemisphere') < 0 || undefined }),
  VA: (read) => ({ proj: 'vandg', sphere: EQUAL_AREA, ...meridian(read) }),
};

/** A hemisphere reads as its sign. */
const readerOf =
  (projection: PdfValue): Read =>
  (key, otherwise) => {
    const entry = projection.at(key);
    const value = entry.number ?? { N: 1, S: -1 }[entry.text?.[0]?.toUpperCase() ?? ''] ?? otherwise;
    if (value === undefined) throw new PdfRefusal('bad_coordinates');
    return value;
  };

/** Reads a /Projection dictionary. `systemName` is its frame's description; `inDegrees`, whether its grid could be. */
export function ogcSystem(projection: PdfValue, systemName: string, inDegrees: boolean): CoordinateSystem {
  const wkt = projection.at('WKT').text;
  if (wkt) return systemOfWkt(wkt);

  const name = projection.at('ProjectionType').text?.toUpperCase();
  if (!name) throw new PdfRefusal('bad_coordinates');
  const read = readerOf(projection);
  if (name === 'SPCS') {
    const [datum, zone] = [ogcDatum(projection.at('Datum'), systemName), read('Zone')];
    const definition = wktOfStatePlane(datum.code === NAD27 ? 1927 : 1983, zone);
    if (!definition) throw new PdfRefusal('unknown_projection', `SPCS zone ${zone}`);
    return { ...systemOfWkt(definition, 1), datum };
  }

  const units = projection.at('Units').text?.toUpperCase();
  const statedM = UNITS_M[units ?? ''];
  const geographic = name === 'GEOGRAPHIC' || name === 'GEODETIC';
  const gdal = geographic && inDegrees ? undefined : gdalGrid(systemName, statedM);
  if (gdal?.wkt && (geographic || !gdal.wkt.includes('PRIMEM["Greenwich"'))) return systemOfWkt(gdal.wkt);
  if (gdal && geographic) throw new PdfRefusal('unknown_projection', systemName);

  const datum = ogcDatum(projection.at('Datum'), systemName);
  if (gdal?.wkt) datum.names.push(...datumOfWkt(gdal.wkt).names);
  if (geographic) return geographicSystem(datum);

  const termsOf = PROJECTIONS[name];
  if (!termsOf || (units && !statedM)) throw new PdfRefusal('unknown_projection', termsOf ? `${name} in ${units}` : name);
  // TerraGo keeps the grid in metres and states the false origin in /Units. GDAL does the opposite.
  const originUnitM = gdal ? 1 : (statedM ?? 1);
  const falseOrigin = { x_0: read('FalseEasting', 0) * originUnitM, y_0: read('FalseNorthing', 0) * originUnitM };
  const terms = { sphere: WEB_MERCATOR.test(systemName) ? EQUATORIAL : undefined, ...falseOrigin, ...termsOf(read) };
  return projectedSystem(terms, datum, { unitM: gdal?.unitM ?? 1 });
}
