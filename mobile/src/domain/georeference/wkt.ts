import { RADIANS } from '@field-mapping/contract/mercator';
import { EQUATORIAL, geographicSystem, projectedSystem, WEB_MERCATOR, type CoordinateSystem } from './coordinateSystem';
import type { Datum } from './datum';
import { PdfRefusal } from './refusals';
import { termsOfMethod, type WktParameter } from './wktMethods';

interface Element {
  name: string;
  numbers: number[];
  /** Its whole text, and what follows it. */
  text: string;
  after: string;
}

/** Every element with one of these keywords, at any depth. */
function elements(wkt: string, keywords: string): Element[] {
  const heads = wkt.matchAll(
    new RegExp(`\\b(?:${keywords})\\s*\\[\\s*(?:"([^"]*)")?((?:[\\s,]*[-+.\\d][-+.\\de]*)*)`, 'gi'),
  );
  return [...heads].map(({ 1: name = '', 2: figures = '', index: start }) => {
    const numbers = (figures.match(/[^\s,]+/g) ?? []).map(Number);
    if (!numbers.every(Number.isFinite)) throw new PdfRefusal('bad_coordinates');
    let end = wkt.indexOf('[', start) + 1;
    for (let depth = 1; depth > 0 && end < wkt.length; end++) depth += { '[': 1, ']': -1 }[wkt[end]!] ?? 0;
    return {
      name,
      numbers,
      text: wkt.slice(start, end),
      after: wkt.slice(end),
    };
  });
}

const first = (wkt: string, keywords: string): Element | undefined => elements(wkt, keywords)[0];

const UNIT = 'UNIT|LENGTHUNIT|ANGLEUNIT|SCALEUNIT';

/** In metres or radians. */
const unitIn = (wkt: string) => first(wkt, UNIT)?.numbers[0];

/** The degree is written with anything from 6 to 17 digits. */
const degreesOf = (unitRad: number) => Number((unitRad / RADIANS).toPrecision(4));

function baseOf(wkt: string): Element {
  const base = first(wkt, 'GEOGCS|(?:BASE)?GEO[GD]CRS');
  if (!base) throw new PdfRefusal(/^\s*(LOCAL_CS|ENGCRS)/i.test(wkt) ? 'no_georeference' : 'bad_coordinates');
  return base;
}

export function datumOfWkt(wkt: string): Datum {
  const base = baseOf(wkt);
  const [semiMajorM, inverseFlattening] = first(base.text, 'SPHEROID|ELLIPSOID')?.numbers ?? [];
  if (!semiMajorM || inverseFlattening === undefined) throw new PdfRefusal('bad_coordinates');
  return {
    names: [first(base.text, 'DATUM|ENSEMBLE')?.name, base.name].flatMap((name) => name || []),
    code: Number(base.text.match(/"EPSG",\s*"?(\d+)"?\s*\]\s*\]$/)?.[1]) || undefined,
    semiMajorM,
    inverseFlattening,
    toWgs84: first(base.text, 'TOWGS84')?.numbers,
  };
}

/** Reads well-known text: OGC's, in versions 1 and 2, and Esri's. `gridUnitM` replaces the unit that it states. */
export function systemOfWkt(wkt: string, gridUnitM?: number): CoordinateSystem {
  const [base, datum] = [baseOf(wkt), datumOfWkt(wkt)];
  const meridian = first(base.text, 'PRIMEM');
  const angles = {
    unitDeg: degreesOf(unitIn(meridian?.after ?? '') ?? unitIn(meridian?.text ?? '') ?? RADIANS),
    // Paris is given in degrees by some programs and in grads by others.
    primeMeridianDeg: meridian?.name === 'Paris' ? 2.33722917 : (meridian?.numbers[0] ?? 0),
  };
  const projected = first(wkt, 'PROJCS|PROJCRS|PROJECTEDCRS');
  if (!projected) return geographicSystem(datum, angles);

  const own = projected.text.replace(base.text, '');
  const unitM = first(first(own, 'CONVERSION')?.after ?? own, 'UNIT|LENGTHUNIT')?.numbers[0] ?? 1;
  const parameters = elements(own, 'PARAMETER').map(({ name, numbers: [value = NaN], text }): WktParameter => {
    const unit = unitIn(text);
    return {
      name,
      value,
      asDegrees: value * (unit ? degreesOf(unit) : angles.unitDeg),
      asMetres: value * (unit ?? unitM),
    };
  });
  const terms = termsOfMethod(first(own, 'PROJECTION|METHOD')?.name, parameters);
  const sphere = terms.proj === 'merc' && WEB_MERCATOR.test(wkt) ? EQUATORIAL : undefined;
  return projectedSystem({ sphere, ...terms }, datum, { unitM: gridUnitM ?? unitM, angles });
}
