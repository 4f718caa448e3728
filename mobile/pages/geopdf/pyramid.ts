import { TILE_PX } from '@field-mapping/contract/mercator';
import { MIN_ZOOM } from '@/domain/map/viewport';
import type { Box } from '@/domain/plane';
import { childCount, type TilePlan } from '@/domain/georeference/tilePlan';
import type { Cell } from '@/domain/georeference/warp';
import type { EncodedTile } from '@/types/geoPdf';
import { createCanvas } from '../canvas';

const HALF_PX = TILE_PX / 2;
const JPEG_QUALITY = 0.92;

/** Tiles that are done with, to draw on again: a browser is slow to free thousands of canvases. */
const spares: CanvasRenderingContext2D[] = [];

function blankTile(): CanvasRenderingContext2D {
  const tile = spares.pop() ?? createCanvas(TILE_PX, TILE_PX);
  tile.clearRect(0, 0, TILE_PX, TILE_PX);
  return tile;
}

/** Cuts one tile out of the piece that holds the `source` pixels of the page. */
export function cutTile(piece: HTMLCanvasElement, source: Box, cells: Cell[]): CanvasRenderingContext2D {
  const tile = blankTile();
  for (const { x, y, sizePx, toTile } of cells) {
    tile.save();
    tile.beginPath();
    tile.rect(x, y, sizePx, sizePx);
    tile.clip();
    tile.setTransform(...toTile);
    tile.drawImage(piece, source.minX, source.minY);
    tile.restore();
  }
  return tile;
}

/** `null` if nothing shows. A PNG of a photograph is six times a JPEG's size, but only a PNG has transparency. */
function encode(tile: CanvasRenderingContext2D, photographic: boolean): string | null {
  const { data } = tile.getImageData(0, 0, TILE_PX, TILE_PX);
  let [every, any] = [255, 0];
  for (let i = 3; i < data.length; i += 4) {
    every &= data[i]!;
    any |= data[i]!;
  }
  if (!any) return null;
  const url = tile.canvas.toDataURL(photographic && every === 255 ? 'image/jpeg' : 'image/png', JPEG_QUALITY);
  return url.slice(url.indexOf(',') + 1);
}

/**
 * Returns the call that takes each tile of the deepest zoom (`null` for an empty one), and gives back that tile and
 * those above it that it completes. Only the unfinished ones are held in memory.
 */
export function createPyramid(plan: TilePlan, photographic: boolean) {
  const unfinished = new Map<string, { tile: CanvasRenderingContext2D; missing: number }>();

  function add(z: number, x: number, y: number, tile: CanvasRenderingContext2D | null): EncodedTile[] {
    const base64 = tile && encode(tile, photographic);
    const finished = base64 ? [{ z, x: x % 2 ** z, y, base64 }] : [];
    if (z > MIN_ZOOM) {
      const above = [z - 1, x >> 1, y >> 1] as const;
      const key = above.join();
      const parent = unfinished.get(key) ?? {
        tile: blankTile(),
        missing: childCount(plan, ...above),
      };
      unfinished.set(key, parent);
      if (tile) parent.tile.drawImage(tile.canvas, (x % 2) * HALF_PX, (y % 2) * HALF_PX, HALF_PX, HALF_PX);
      if (--parent.missing === 0) {
        unfinished.delete(key);
        finished.push(...add(...above, parent.tile));
      }
    }
    if (tile) spares.push(tile);
    return finished;
  }
  return (x: number, y: number, tile: CanvasRenderingContext2D | null) => add(plan.maxZoom, x, y, tile);
}
