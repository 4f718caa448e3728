// proj4 reads WKT itself, but passes over spellings that it does not know, and then places the map wrongly.
import { EQUAL_AREA, EQUATORIAL, polarTerms, type Terms } from './coordinateSystem';
import { PdfRefusal } from './refusals';

export interface WktParameter {
  name: string;
  value: number;
  /** The value converted both ways, since only the projection knows whether it is an angle or a length. */
  asDegrees: number;
  asMetres: number;
}

type Given = Record<string, number | undefined>;

const spelling = (name: string) => name.toLowerCase().replace(/[^a-z0-9]/g, '');

const PARAMETERS: [name: RegExp, term: string, reading: Exclude<keyof WktParameter, 'name'>][] = [
  [/^(falseeasting|eastingat)/, 'x_0', 'asMetres'],
  [/^(falsenorthing|northingat)/, 'y_0', 'asMetres'],
  [/^(height|projectionplaneoriginheight)$/, 'h_0', 'asMetres'],
  [/^scalefactor/, 'k_0', 'value'],
  [/^(centralmeridian|longitudeof\w*(origin|center|centre))$/, 'lon_0', 'asDegrees'],
  [/^(centralparallel|latitudeof\w*(origin|center|centre))$/, 'lat_0', 'asDegrees'],
  [/^(standardparallel1|latitudeof(1st)?standardparallel|latitudeof(1stpoint|point1))$/, 'lat_1', 'asDegrees'],
  [/^(standardparallel2|latitudeof(2ndstandardparallel|2ndpoint|point2))$/, 'lat_2', 'asDegrees'],
  [/^longitudeof(1stpoint|point1)$/, 'lon_1', 'asDegrees'],
  [/^longitudeof(2ndpoint|point2)$/, 'lon_2', 'asDegrees'],
  [/^azimuth/, 'alpha', 'asDegrees'],
  [/^(rectifiedgridangle|xyplanerotation|anglefromrectified)/, 'gamma', 'asDegrees'],
];

const plain = (proj: string) => (given: Given) => ({ ...given, proj });
const spherical =
  (proj: string, sphere = EQUATORIAL) =>
  (given: Given) => ({ ...given, proj, sphere });
const cylinder = (proj: string) => (given: Given) => ({ ...given, proj, lat_ts: given.lat_1 });
const oblique = (given: Given) => ({ ...given, proj: 'omerc', lonc: given.lon_0 });

function cone(proj: string) {
  return ({ lat_0, lat_1 = lat_0, lat_2 = lat_1, ...given }: Given) => ({ ...given, proj, lat_0, lat_1, lat_2 });
}

/** The first that matches applies. */
const METHODS: [name: RegExp, termsOf: (given: Given) => Terms][] = [
  [/^(transversemercator(complex)?|gausskruger)$/, plain('tmerc')],
  [/^transversemercatorsouthorientated$/, (given) => ({ ...given, proj: 'tmerc', k_0: -(given.k_0 ?? 1) })],
  [/^lambert(conformalconic|conicconformal)([12]sp)?$/, cone('lcc')],
  [/^albers/, cone('aea')],
  [/^equidistantconic$/, cone('eqdc')],
  [/^(popularvisualisationpseudo)?mercator([12]sp|variant[ab]|auxiliarysphere)?$/, cylinder('merc')],
  [/^equidistantcylindricalellipsoidal$/, cylinder('eqc')],
  [
    /^(equidistantcylindrical|equirectangular|platecarree)/,
    (given) => ({ ...cylinder('eqc')(given), sphere: EQUATORIAL }),
  ],
  [/^(lambert)?cylindricalequalarea/, cylinder('cea')],
  [/^behrmann$/, (given) => ({ ...given, proj: 'cea', lat_ts: 30 })],
  [
    /^(polarstereographic(variant[ab])?|stereographic(north|south)pole)$/,
    (given) => polarTerms(given.lat_1 ?? given.lat_0 ?? NaN, given),
  ],
  [/^stereographic$/, plain('stere')],
  [/^(oblique|double)stereographic$/, plain('sterea')],
  [/^(hotineobliquemercator(azimuthcenter|variantb)|rectifiedskeworthomorphiccenter|obliquemercator)$/, oblique],
  [/^hotineobliquemercatortwopointnaturalorigin$/, plain('omerc')],
  [
    /^(hotineobliquemercator(azimuthnaturalorigin|varianta)?|rectifiedskeworthomorphicnaturalorigin)$/,
    (given) => ({ ...oblique(given), no_uoff: true }),
  ],
  [/^swissobliquecylindrical$/, plain('somerc')],
  [/^labordeobliquemercator$/, (given) => ({ ...given, proj: 'labrd', azi: given.alpha })],
  [/^lambertazimuthalequalarea$/, plain('laea')],
  [/^(modified)?azimuthalequidistant$/, plain('aeqd')],
  [/^cassini(soldner)?$/, plain('cass')],
  [/^(american)?polyconic$/, plain('poly')],
  [/^krovak(northorientated)?$/, plain('krovak')],
  [/^newzealandmapgrid$/, plain('nzmg')],
  [/^(igacplanocartesiano|colombiaurban)$/, plain('col_urban')],
  [/^bonne$/, cone('bonne')],
  [/^sinusoidal$/, plain('sinu')],
  [/^equalearth$/, plain('eqearth')],
  [/^gnomonic$/, spherical('gnom')],
  [/^millercylindrical$/, spherical('mill', EQUAL_AREA)],
  [/^mollweide$/, spherical('moll')],
  [/^robinson$/, spherical('robin')],
  [/^eckertvi$/, spherical('eck6')],
  [/^vandergrinteni?$/, spherical('vandg', EQUAL_AREA)],
];

export function termsOfMethod(name: string | undefined, parameters: WktParameter[]): Terms {
  const termsOf = METHODS.find(([pattern]) => pattern.test(spelling(name ?? '')))?.[1];
  if (!termsOf) throw new PdfRefusal('unknown_projection', name);
  const given = parameters.flatMap((parameter) => {
    const [, term, reading] = PARAMETERS.find(([pattern]) => pattern.test(spelling(parameter.name))) ?? [];
    return reading ? [[term, parameter[reading]]] : [];
  });
  return termsOf(Object.fromEntries(given));
}
