// The map frames of OGC's GeoPDF encoding, as TerraGo and GDAL write them.
import type { CoordinateSystem } from './coordinateSystem';
import { affineFit, fitControlPoints, type ControlPoint, type PageFit } from './fit';
import { roundingOf, type Frame } from './frame';
import { ogcSystem } from './ogcProjection';
import type { PdfValue } from './pdfValue';
import { boxOf, cornersOf, pairsOf, type Affine, type Pair } from '@/domain/plane';

/** Two points fix a sheet that is to scale, or one in degrees that has north at the top. */
function thirdPoint({ geographic }: CoordinateSystem, first: ControlPoint, second: ControlPoint): ControlPoint {
  const beside = ([x0, y0]: Pair, [x1, y1]: Pair): Pair => (geographic ? [x0, y1] : [x0 - (y1 - y0), y0 + (x1 - x0)]);
  return { page: beside(first.page, second.page), grid: beside(first.grid, second.grid) };
}

function fitOf(dictionary: PdfValue, system: CoordinateSystem): PageFit {
  const matrix = dictionary.at('CTM').numbers;
  if (matrix.length === 6) return affineFit(matrix as Affine);
  const points = dictionary.at('Registration').list.map(({ numbers }): ControlPoint => {
    const [x = NaN, y = NaN, gridX = NaN, gridY = NaN] = numbers;
    return { page: [x, y], grid: [gridX, gridY] };
  });
  if (points.length === 2) points.push(thirdPoint(system, points[0]!, points[1]!));
  return fitControlPoints(points, roundingOf(system));
}

/** Whether the grid coordinates of the page's origin, or of the first control point, are small enough for degrees. */
function couldBeDegrees(dictionary: PdfValue): boolean {
  const placing = [dictionary.at('CTM'), ...dictionary.at('Registration').list].find(({ list }) => list.length > 0);
  return (placing?.numbers.slice(-2) ?? []).every((value) => Math.abs(value) <= 720);
}

function frameOf(dictionary: PdfValue, page: PdfValue): Frame {
  const neatline = pairsOf(dictionary.at('Neatline').numbers);
  const points = neatline.length >= 2 ? neatline : pairsOf(page.inherited('MediaBox').numbers);
  return {
    outline: points.length === 2 ? cornersOf(boxOf(points)) : points,
    georeference() {
      const system = ogcSystem(
        dictionary.at('Projection'),
        dictionary.at('Description').text ?? '',
        couldBeDegrees(dictionary),
      );
      return { system, fit: fitOf(dictionary, system) };
    },
  };
}

export const ogcFrames = (page: PdfValue): Frame[] =>
  page
    .at('LGIDict')
    .list.filter((entry) => entry.isDictionary && entry.at('Projection').at('ProjectionType').text !== 'NONE')
    .map((entry) => frameOf(entry, page));
