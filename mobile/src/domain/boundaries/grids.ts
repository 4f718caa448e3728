// Moves a file's coordinates to WGS84, through the code that places GeoPDFs.
import { wktOfCode } from '@/domain/georeference/catalogue';
import { NO_SHIFT, shiftToWgs84 } from '@/domain/georeference/datum';
import { PdfRefusal } from '@/domain/georeference/refusals';
import { systemOfWkt } from '@/domain/georeference/wkt';
import type { Point } from '@/types/measurement';
import { areDegrees, pointAt } from './points';
import { cannotPlace, unnamedGrid } from './refusals';

/** From a file's own coordinates. The height is NaN where there is none. */
export type Place = (x: number, y: number, height: number) => Point;

function refuse(error: Error): never {
  throw error;
}

/** For a file that names no system. `missing` is what would have named it. */
export const placeInDegrees =
  (missing: string): Place =>
  (x, y, height) =>
    pointAt(x, y, height) ?? refuse(unnamedGrid(missing));

/** Rewords a refusal from the GeoPDF code so that it fits a file of boundaries. */
function explained<T>(work: () => T): T {
  try {
    return work();
  } catch (error) {
    if (!(error instanceof PdfRefusal)) throw error;
    const unknown = { unknown_projection: 'projection', unknown_datum: 'datum' }[error.reason as string];
    throw cannotPlace(
      unknown ? `its ${unknown}, ${error.subject}, is not supported` : 'its .prj describes no system on the Earth',
    );
  }
}

export function placeByWkt(wkt: string): Place {
  const system = explained(() => systemOfWkt(wkt));
  // Where the grid is in feet, the heights could be in feet or in metres.
  const hasHeights = system.geographic || system.unit === 1;
  const outside = (x: number, y: number) =>
    cannotPlace(`the coordinates “${x}, ${y}” lie outside the coordinate system that it names`);
  const inGreenwichDegrees = system.geographic && system.unit === 1 && system.toDegrees([0, 0])[0] === 0;
  /** Chosen at the first point, since it may depend on the region. */
  let shift: ReturnType<typeof shiftToWgs84> | undefined;

  return (x, y, height) => {
    if (inGreenwichDegrees && shift === NO_SHIFT) return pointAt(x, y, height) ?? refuse(outside(x, y));
    const own = system.unproject([x, y]);
    if (!areDegrees(own[0], own[1])) throw outside(x, y);
    shift ??= explained(() => shiftToWgs84(system.datum, own));
    const moved = shift.forward(own);
    return pointAt(moved[0], moved[1], hasHeights ? height : NaN) ?? refuse(outside(x, y));
  };
}

/** OGC's own names for longitude and latitude on WGS84, NAD83 and NAD27. */
const OGC_CODES: Record<string, number> = { 84: 4326, 83: 4269, 27: 4267 };

/** By a name such as "EPSG:31982" or "urn:ogc:def:crs:OGC:1.3:CRS84". Of a compound name, the first system counts. */
export function placeByName(name: string): Place {
  const [, ogc = '', listed] = name.match(/CRS:?(84|83|27)|(?:EPSG|ESRI)\b.*?(\d{4,6})\b/i) ?? [];
  const wkt = wktOfCode(OGC_CODES[ogc] ?? Number(listed));
  if (!wkt) throw cannotPlace(`its coordinate system, “${name.slice(0, 80)}”, is not known`);
  return placeByWkt(wkt);
}
