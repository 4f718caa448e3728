// The geospatial viewports of ISO 32000, as ArcGIS, QGIS, MAPublisher and GDAL write them.
import { wktOfCode } from './catalogue';
import type { CoordinateSystem } from './coordinateSystem';
import { fitControlPoints } from './fit';
import { roundingOf, type Frame, type Georeference } from './frame';
import type { PdfValue } from './pdfValue';
import { boxOf, pairsOf, boxSize, type Pair } from '@/domain/plane';
import { PdfRefusal } from './refusals';
import { datumOfWkt, systemOfWkt } from './wkt';

const GRADS_IN_A_CIRCLE = 400;
const UNIT_SQUARE = [0, 0, 0, 1, 1, 1, 1, 0];

function systemOf(gcs: PdfValue): CoordinateSystem {
  const code = gcs.at('EPSG').number;
  const listed = code ? wktOfCode(code) : undefined;
  const wkt = gcs.at('WKT').text || listed;
  if (!wkt) throw new PdfRefusal('unknown_projection', code ? `EPSG:${code}` : undefined);
  const system = systemOfWkt(wkt);
  // The WKT may spell its datum in an unknown way, so the datum's names under the EPSG code are added.
  if (listed) system.datum.names.push(...datumOfWkt(listed).names);
  return system;
}

/** Twice the area that the first three points span, positive if they turn anticlockwise. */
const turn = ([a, b, c]: Pair[]) => (a && b && c ? (b[0] - a[0]) * (c[1] - a[1]) - (b[1] - a[1]) * (c[0] - a[0]) : 0);

/** /GPTS are latitude first, on the map's own datum. */
function gridPoints(system: CoordinateSystem, gpts: number[], onPage: Pair[]): Pair[] {
  const points = pairsOf(gpts).map(([lat, lon]): Pair => [lon, lat]);
  const areAngles = gpts.every((value) => Math.abs(value) <= GRADS_IN_A_CIRCLE);
  // Some programs write northings and eastings here instead.
  if (!system.geographic && !areAngles) return points;
  const places = points.map(system.toDegrees);
  if (!areAngles || places.some(([, lat]) => Math.abs(lat) > 90.001)) throw new PdfRefusal('bad_coordinates');
  if (!system.geographic) return places.map(system.project);

  // From 179° to −179° looks like most of the world, mirrored.
  const circle = 360 / system.unit;
  const crossesAntimeridian = boxSize(boxOf(points))[0] > circle / 2 && turn(points) * turn(onPage) < 0;
  return crossesAntimeridian ? points.map(([lon, lat]) => [lon < 0 ? lon + circle : lon, lat]) : points;
}

function frameOf(viewport: PdfValue, pageCorners: number[]): Frame {
  const measure = viewport.at('Measure');
  const given = (value: PdfValue, least: number, otherwise: number[]) =>
    value.numbers.length >= least ? value.numbers : otherwise;
  // The box may run from top to bottom, and the unit square then runs with it.
  const [x0 = 0, y0 = 0, x1 = 0, y1 = 0] = given(viewport.at('BBox'), 1, pageCorners);
  const onPage = (unitPoints: number[]) =>
    pairsOf(unitPoints).map(([u, v]): Pair => [x0 + u * (x1 - x0), y0 + v * (y1 - y0)]);
  const bounds = given(measure.at('Bounds'), 6, UNIT_SQUARE);

  function georeference(): Georeference {
    const system = systemOf(measure.at('GCS'));
    const page = onPage(given(measure.at('LPTS'), 1, bounds));
    const grid = gridPoints(system, measure.at('GPTS').numbers, page);
    if (grid.length !== page.length) throw new PdfRefusal('bad_coordinates');
    const points = page.map((point, i) => ({ page: point, grid: grid[i]! }));
    return { system, fit: fitControlPoints(points, roundingOf(system)) };
  }
  return { outline: onPage(bounds), georeference };
}

/** A viewport of subtype RL is a drawing's scale, not a position. */
export const isoFrames = (page: PdfValue): Frame[] =>
  page
    .at('VP')
    .list.filter((viewport) => viewport.at('Measure').at('Subtype').text === 'GEO')
    .map((viewport) => frameOf(viewport, page.inherited('MediaBox').numbers));
