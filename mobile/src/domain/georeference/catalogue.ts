// EPSG's and Esri's coordinate systems, as Esri publishes them.

/** scripts/buildPages.ts keeps only these fields. */
interface Entry {
  wkid: number;
  latestWkid: number;
  description: string;
  deprecated: string;
  wkt: string;
}

// The app holds each list compressed (see scripts/buildPages.ts), and `require` unpacks it when it is first needed.
const geographic = (): Entry[] => require('@esri/proj-codes/pe_list_geogcs.json').GeographicCoordinateSystems;
const projected = (): Entry[] => require('@esri/proj-codes/pe_list_projcs.json').ProjectedCoordinateSystems;

export function wktOfCode(code: number): string | undefined {
  // The code that Web Mercator had before EPSG took it in.
  if (code === 900913) return wktOfCode(3857);
  const hasCode = (entry: Entry) => entry.wkid === code || entry.latestWkid === code;
  return (geographic().find(hasCode) ?? projected().find(hasCode))?.wkt;
}

export function wktOfStatePlane(year: 1927 | 1983, fipsZone: number): string | undefined {
  const name = new RegExp(`^PROJCS\\["NAD_${year}_StatePlane_\\w+_FIPS_0*${Math.round(fipsZone)}"`);
  return projected().find((entry) => name.test(entry.wkt))?.wkt;
}

const wordsOf = (name: string) =>
  name
    .toLowerCase()
    .replace(/^(d|gcs)_/, '')
    .split(/[^a-z0-9+]+/)
    .filter((word) => !['', 'of', 'ensemble'].includes(word));

/** Words that only one of Esri and EPSG has in some names. */
const OPTIONAL_WORDS = ['datum', 'geodetic', 'zone', 'adj', 'teale', 'environment'];

/** Makes "D_South_American_1969" and "South American Datum 69" alike. */
const spelling = (name: string) =>
  wordsOf(name)
    .filter((word) => !OPTIONAL_WORDS.includes(word))
    .map((word) => word.replace(/(^|\D)19(\d\d)$/, '$1$2'))
    .join('');

/** Esri shortens "Ordnance Survey of Great Britain 1936" to "OSGB_1936". */
const initials = (name: string) =>
  wordsOf(name)
    .map((word) => (/\d/.test(word) ? spelling(word) : word[0]))
    .join('');

/** For each ellipsoid, its systems' codes by every spelling of their names. A zip may ask for each of hundreds of layers. */
const indexes = new Map<number, Map<string, number[]>>();

function indexOf(semiMajorM: number): Map<string, number[]> {
  const index = new Map<string, number[]>();
  for (const { description, wkt, latestWkid } of geographic()) {
    const [, system = '', , datum = '', , , ellipsoid = ''] = wkt.split('"');
    if (!(Math.abs(Number(ellipsoid.split(',')[1]) - semiMajorM) < 1)) continue;
    for (const known of new Set([description, system, datum].map(spelling))) {
      index.set(known, [...(index.get(known) ?? []), latestWkid]);
    }
  }
  return index;
}

function codesOfSpelling(wanted: string, semiMajorM: number): number[] {
  if (!indexes.has(semiMajorM)) indexes.set(semiMajorM, indexOf(semiMajorM));
  return indexes.get(semiMajorM)!.get(wanted) ?? [];
}

/** The codes of the geographic systems on this ellipsoid that have one of these names, or whose datum has. */
export function geographicCodesOf(names: string[], semiMajorM: number): number[] {
  const shortened = names.filter((name) => wordsOf(name).length > 3).map(initials);
  // EPSG has added years to names, such as Bogota and Israel, that Esri keeps as they were.
  const undated = names.map((name) => spelling(name.replace(/19\d\d(.?\d\d)?$/, '')));
  const found = [names.map(spelling), shortened, undated].map((spellings) =>
    spellings.flatMap((wanted) => codesOfSpelling(wanted, semiMajorM)),
  );
  return found.find((codes) => codes.length > 0) ?? [];
}

/** Esri and EPSG each have their own way to add the unit to a name. */
const UNIT_SUFFIX = /\((m|ft|ftUS|Meters|(US |Intl )?Feet)\)$/i;
const FIRST_CODE_PAST_EPSG = 32768;

/** EPSG's projected systems of this name, in whatever unit. Esri words about half of them too differently to be found. */
export function wktsOfName(name: string): string[] {
  const wanted = spelling(name.replace(UNIT_SUFFIX, '').replace('Conus', 'Contiguous USA'));
  function isNamed({ description, wkt }: Entry) {
    const [, system = '', , base = ''] = wkt.split('"', 4);
    const plain = description.replace(UNIT_SUFFIX, '');
    return [plain, system, `${base} ${plain}`].some((known) => spelling(known) === wanted);
  }
  return projected()
    .filter((entry) => entry.latestWkid < FIRST_CODE_PAST_EPSG && entry.deprecated === 'no' && isNamed(entry))
    .map((entry) => entry.wkt);
}
