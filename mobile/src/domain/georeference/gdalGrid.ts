// Without its own /WKT key, GDAL's projection dictionary leaves out every unit but two, the prime meridian, and most
// projections, which it calls GEOGRAPHIC. But it gives EPSG's name for the system as the frame's description.
import { wktsOfName } from './catalogue';
import { PdfRefusal } from './refusals';

const SURVEY_FOOT_M = 1200 / 3937;
export const UNITS_M: Record<string, number> = { M: 1, FT: 0.3048, USSF: SURVEY_FOOT_M };

/** As in "NAD83 / Utah South", or a system that has no name. */
const GDAL_NAME = /\S \/ \S|^(unknown|unnamed)$/;
/** These exist only in survey feet, so their names do not say it. */
const OLD_STATE_PLANE = /^(NAD27|Old Hawaiian|Puerto Rico) \/ |State Plane CS of 1927$/;

interface GdalGrid {
  unitM: number;
  /** The whole system, if its name is listed. */
  wkt?: string;
}

const unitOf = (wkt: string) => Number(/([\d.]+)]]$/.exec(wkt)?.[1]);

function unitOfName(name: string, listed: string[]): number {
  if (name.endsWith('(ft)')) return UNITS_M.FT!;
  if (name.endsWith('(ftUS)')) return SURVEY_FOOT_M;
  const units = [...new Set(listed.map(unitOf))];
  const unwritable = units.filter((unitM) => unitM !== UNITS_M.M && unitM !== UNITS_M.FT);
  const [unitM, another] = unwritable.length > 0 ? unwritable : units;
  if (unitM && !another) return unitM;
  if (name.includes(' UTM ')) return 1;
  if (OLD_STATE_PLANE.test(name)) return SURVEY_FOOT_M;
  throw new PdfRefusal('unknown_unit');
}

/** `undefined` for a frame that another program wrote. `statedM` is the unit that the dictionary gives, if any. */
export function gdalGrid(name: string, statedM: number | undefined): GdalGrid | undefined {
  const listed = wktsOfName(name);
  if (listed.length === 0 && !GDAL_NAME.test(name) && !OLD_STATE_PLANE.test(name)) return undefined;
  const unitM = statedM ?? unitOfName(name, listed);
  return { unitM, wkt: listed.find((wkt) => Math.abs(unitOf(wkt) / unitM - 1) < 1e-9) };
}
