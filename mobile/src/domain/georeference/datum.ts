import { lonNear } from '@field-mapping/contract/mercator';
import proj4 from 'proj4';
import { geographicCodesOf } from './catalogue';
import type { Pair } from '@/domain/plane';
import { PdfRefusal } from './refusals';
import { regionalShift } from './regionalShifts';

/** All that a file says about its datum. */
export interface Datum {
  /** What it is called, the best name first. */
  names: string[];
  /** The EPSG code of its geographic system. */
  code?: number;
  semiMajorM: number;
  /** 0 for a sphere. */
  inverseFlattening: number;
  /** Three or seven Helmert parameters, in the position vector convention. */
  toWgs84?: number[];
}

/** Longitude and latitude in degrees: `forward` from the map's datum to WGS84, and `inverse` back. */
interface Shift {
  forward(lonLat: Pair): Pair;
  inverse(lonLat: Pair): Pair;
}

export const NO_SHIFT: Shift = { forward: (lonLat) => lonLat, inverse: (lonLat) => lonLat };

/** The ellipsoid's semi-axes in metres. */
export const axesOf = ({ semiMajorM, inverseFlattening }: Datum) => ({
  a: semiMajorM,
  b: inverseFlattening ? semiMajorM * (1 - 1 / inverseFlattening) : semiMajorM,
});

function listedShift(code: number, [lon, lat]: Pair): string | undefined {
  const regional = regionalShift(code, lonNear(lon), lat);
  if (regional) return `+towgs84=${regional}`;
  return [`+datum=EPSG_${code}`, `+datum=ESRI_${code}`].find(
    (terms) => 'datum_params' in new proj4.Proj(`+proj=longlat ${terms}`).datum,
  );
}

function shiftTerms(datum: Datum, near: Pair): string | undefined {
  // Some programs write zeros where they know no shift.
  if (datum.toWgs84?.some((term) => term !== 0)) return `+towgs84=${datum.toWgs84.join(',')}`;
  const codes = [datum.code ?? [], geographicCodesOf(datum.names, datum.semiMajorM)].flat();
  return codes.map((code) => listedShift(code, near)).find(Boolean);
}

/** The shift for a map at `near`. proj4 alone would silently skip one that it does not know. */
export function shiftToWgs84(datum: Datum, near: Pair): Shift {
  const terms = shiftTerms(datum, near);
  const { a, b } = axesOf(datum);
  if (terms) return proj4(`+proj=longlat +a=${a} +b=${b} ${terms}`, 'WGS84');

  // A datum on the satellite ellipsoid with no listed shift is centred on the Earth, like SIRGAS and ETRS89.
  // On a sphere, as in Web Mercator, latitudes are those of WGS84 by convention.
  const { semiMajorM, inverseFlattening } = datum;
  const isGeocentric = Math.abs(semiMajorM - 6378137) < 0.5 && Math.abs(inverseFlattening - 298.257) < 0.001;
  const isEarthSphere = inverseFlattening === 0 && Math.abs(semiMajorM - 6371000) < 10_000;
  if (isGeocentric || isEarthSphere) return NO_SHIFT;
  throw new PdfRefusal('unknown_datum', datum.names[0]);
}
