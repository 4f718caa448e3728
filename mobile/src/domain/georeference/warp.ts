// The page is drawn upright in pieces, and each tile is then cut from its piece in cells that are flat enough to be affine.
import { TILE_PX } from '@field-mapping/contract/mercator';
import {
  applyAffine,
  areaOf,
  boxOf,
  centreOf,
  cornersOf,
  gap,
  grown,
  invertAffine,
  isFinitePoint,
  overlap,
  boxSize,
  type Affine,
  type Box,
  type Pair,
} from '@/domain/plane';
import { PdfRefusal } from './refusals';
import type { TilePlan } from './tilePlan';

/** A piece is 38 MB, and well inside the 16.7 million pixels that a canvas may have on iOS. */
const MAX_PIECE_PX = 3072 ** 2;
const MAX_CELL_ERROR_PX = 0.1;
const LEAST_CELL_PX = 8;
/** Room for the pixels that smoothing reads beyond a cell. */
const MARGIN_PX = 3;

/** A square of a tile, and the transform from the drawn page to the tile that holds inside it. */
export interface Cell {
  x: number;
  y: number;
  sizePx: number;
  toTile: Affine;
}

interface TileWarp {
  x: number;
  y: number;
  /** None for a tile that lies off the frame. */
  cells: Cell[];
}

interface Piece {
  /** In whole pixels of the drawn page; `null` if all its tiles lie off the frame. */
  source: Box | null;
  tiles: TileWarp[];
}

/** From the page's user space to the drawn page's pixels, whose y runs downwards. */
export const pageToPixels = ({ pagePxPerUnit }: TilePlan): Affine => [pagePxPerUnit, 0, 0, -pagePxPerUnit, 0, 0];

type SourcedCell = Cell & { source: Box };

function cellsOf(toSource: (tilePx: Pair) => Pair, frame: Box, x = 0, y = 0, sizePx = TILE_PX): SourcedCell[] {
  const square = { minX: x, minY: y, maxX: x + sizePx, maxY: y + sizePx };
  const samples = [...cornersOf(square), centreOf(square)];
  const sources = samples.map(toSource);
  const [bottomLeft, bottomRight, , topLeft] = sources as [Pair, Pair, Pair, Pair];
  const slope = (from: Pair, to: Pair): Pair => [(to[0] - from[0]) / sizePx, (to[1] - from[1]) / sizePx];
  const [[a, b], [c, d]] = [slope(bottomLeft, bottomRight), slope(topLeft, bottomLeft)];
  const toTile = invertAffine([a, b, c, d, topLeft[0] - a * x - c * y, topLeft[1] - b * x - d * y]);

  const errorPx = Math.max(...samples.map((sample, i) => gap(applyAffine(toTile, sources[i]!), sample)));
  if (!(errorPx <= MAX_CELL_ERROR_PX) && sizePx > LEAST_CELL_PX && sources.some(isFinitePoint)) {
    const half = sizePx / 2;
    return [0, 1, 2, 3].flatMap((i) => cellsOf(toSource, frame, x + (i % 2) * half, y + (i >> 1) * half, half));
  }
  // A cell that is still far from affine at the smallest size lies on the projection's edge, and is left out.
  const source = errorPx <= LEAST_CELL_PX ? overlap(grown(boxOf(sources), MARGIN_PX), frame) : null;
  return source ? [{ x, y, sizePx, toTile, source }] : [];
}

function halves(range: Box): Box[] {
  const [width, height] = boxSize(range);
  const [x, y] = centreOf(range).map(Math.floor) as Pair;
  return width >= height
    ? [
        { ...range, maxX: x },
        { ...range, minX: x },
      ]
    : [
        { ...range, maxY: y },
        { ...range, minY: y },
      ];
}

/** Every tile of the plan, once, in pieces that each need one canvas. `frameBox` is in the page's user space. */
export function planPieces(plan: TilePlan, frameBox: Box): Piece[] {
  const toPixels = pageToPixels(plan);
  const frame = grown(boxOf(cornersOf(frameBox).map((corner) => applyAffine(toPixels, corner))), MARGIN_PX);

  const all = [];
  for (let y = plan.tiles.minY; y < plan.tiles.maxY; y++) {
    for (let x = plan.tiles.minX; x < plan.tiles.maxX; x++) {
      const toSource = ([px, py]: Pair) => applyAffine(toPixels, plan.toPage([x * TILE_PX + px, y * TILE_PX + py]));
      all.push({ x, y, cells: cellsOf(toSource, frame) });
    }
  }

  function split(range: Box, among: { x: number; y: number; cells: SourcedCell[] }[]): Piece[] {
    const tiles = among.filter(({ x, y }) => x >= range.minX && x < range.maxX && y >= range.minY && y < range.maxY);
    const corners = tiles.flatMap((tile) => tile.cells.flatMap((cell) => cornersOf(cell.source)));
    const source = corners.length > 0 ? boxOf(corners) : null;
    if (!source || areaOf(source) <= MAX_PIECE_PX || tiles.length === 1) return [{ source, tiles }];
    return halves(range).flatMap((half) => split(half, tiles));
  }
  if (all.every((tile) => tile.cells.length === 0)) throw new PdfRefusal('off_the_map');
  // From the top down, as pictures are stored.
  return split(plan.tiles, all).sort((a, b) => (a.source?.minY ?? 0) - (b.source?.minY ?? 0));
}
