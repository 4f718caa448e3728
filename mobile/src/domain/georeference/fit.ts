import { applyAffine, boxOf, centreOf, gap, invertAffine, boxSize, type Affine, type Pair } from '@/domain/plane';
import { PdfRefusal } from './refusals';

/** A place on the page, and the same place on the map's grid. */
export interface ControlPoint {
  page: Pair;
  grid: Pair;
}

/** Between the page's default user space and the map's grid. */
export interface PageFit {
  toGrid(page: Pair): Pair;
  toPage(grid: Pair): Pair;
}

/** Misfits, as shares of the control points' diagonal: what a scanned sheet may have, and what no real sheet has. */
const CLOSE_SHARE = 0.002;
const ABSURD_SHARE = 0.05;

export function affineFit(matrix: Affine): PageFit {
  const inverse = invertAffine(matrix);
  return { toGrid: (page) => applyAffine(matrix, page), toPage: (grid) => applyAffine(inverse, grid) };
}

/** Least squares, by elimination on the normal equations. Each row ends in its right-hand side. NaN when singular. */
function solve(rows: number[][]): number[] {
  const unknowns = rows[0]!.length - 1;
  let normal = Array.from({ length: unknowns }, (_, i) =>
    rows[0]!.map((_, j) => rows.reduce((sum, row) => sum + row[i]! * row[j]!, 0)),
  );
  for (let i = 0; i < unknowns; i++) {
    const pivot = normal[i]![i]! > 1e-10 ? normal[i]![i]! : NaN;
    const unit = normal[i]!.map((value) => value / pivot);
    normal = normal.map((row, k) => (k === i ? unit : row.map((value, j) => value - row[i]! * unit[j]!)));
  }
  return normal.map((row) => row[unknowns]!);
}

/** Grid coordinates run to millions, so both sides are brought to about ±1 before they are squared. */
function normaliser(points: Pair[]): Affine {
  const box = boxOf(points);
  const [[x, y], scale] = [centreOf(box), 2 / Math.max(...boxSize(box))];
  return [scale, 0, 0, scale, -x * scale, -y * scale];
}

/** The best affine transform, or with `projective` the best four-corner one. */
function bestFit(points: ControlPoint[], projective: boolean): PageFit {
  const page = affineFit(normaliser(points.map((point) => point.page)));
  const grid = affineFit(normaliser(points.map((point) => point.grid)));
  const rows = points.flatMap((point) => {
    const [[x, y], [u, v]] = [page.toGrid(point.page), grid.toGrid(point.grid)];
    const tilt = (target: number) => (projective ? [-x * target, -y * target] : []);
    return [
      [x, y, 1, 0, 0, 0, ...tilt(u), u],
      [0, 0, 0, x, y, 1, ...tilt(v), v],
    ];
  });
  const [a = NaN, c = NaN, e = NaN, b = NaN, d = NaN, f = NaN, g = 0, h = 0] = solve(rows);
  return {
    toGrid(point) {
      const [x, y] = page.toGrid(point);
      const w = g * x + h * y + 1;
      return grid.toPage([(a * x + c * y + e) / w, (b * x + d * y + f) / w]);
    },
    toPage(point) {
      const [u, v] = grid.toGrid(point);
      const linear: Affine = [a - g * u, b - g * v, c - h * u, d - h * v, e, f];
      return page.toPage(applyAffine(invertAffine(linear), [u, v]));
    },
  };
}

/**
 * Fits three or more control points. A sheet drawn in its stated projection is affine, and least squares evens out the
 * rounding of its coordinates (`roundingGrid`). Any other sheet gets the four-corner transform.
 */
export function fitControlPoints(points: ControlPoint[], roundingGrid: number): PageFit {
  if (points.length < 3) throw new PdfRefusal('bad_coordinates');
  const diagonal = Math.hypot(...boxSize(boxOf(points.map((point) => point.grid))));
  const within = (fit: PageFit, limit: number) =>
    points.every(({ page, grid }) => gap(fit.toGrid(page), grid) <= limit);

  const affine = bestFit(points, false);
  if (within(affine, roundingGrid)) return affine;
  if (within(affine, ABSURD_SHARE * diagonal)) {
    const fit = [bestFit(points, true), affine].find((candidate) => within(candidate, CLOSE_SHARE * diagonal));
    if (fit) return fit;
  }
  throw new PdfRefusal('bad_coordinates');
}
