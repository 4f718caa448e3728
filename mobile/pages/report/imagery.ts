import { fromBase64 } from '@exodus/bytes/base64.js';
import { worldX, worldY } from '@field-mapping/contract/mercator';
import { worldPx } from '@/domain/map/viewport';
import { colors } from '@/theme';
import type { Size, Viewport } from '@/types/map';
import type { ImageryTile } from '@/types/report';
import { createCanvas, freeCanvas } from '../canvas';

/** 180 dots an inch. */
const PIXELS_PER_POINT = 2.5;
const JPEG_QUALITY = 0.75;
/** Each try at a smaller file has this share of the last one's width. */
const SHRINK = 0.8;

const canvasFor = ({ width, height }: Size, scale: number) =>
  createCanvas(Math.round(width * scale), Math.round(height * scale));

/** Lays tiles over each other to make one picture of exactly the ground that `view` shows. */
export function createMosaic(view: Viewport) {
  let mosaic: CanvasRenderingContext2D | undefined;

  function begin(): CanvasRenderingContext2D {
    const blank = canvasFor(view, PIXELS_PER_POINT);
    blank.fillStyle = colors.surface;
    blank.fillRect(0, 0, blank.canvas.width, blank.canvas.height);
    return blank;
  }

  async function add({ z, x, y, base64, opacity }: ImageryTile): Promise<void> {
    // A damaged tile leaves a gap, as it does on the screen.
    const picture = await createImageBitmap(new Blob([fromBase64(base64)])).catch(() => null);
    if (!picture) return;
    mosaic ??= begin();
    const { width, height } = mosaic.canvas;
    const side = 1 / 2 ** z;
    // On whole pixels, or a seam would show between neighbours.
    const edges = (start: number, pixels: number, points: number) =>
      [start, start + side].map((world) => Math.round(pixels * (0.5 + (world * worldPx(view.zoom)) / points)));
    const [top, bottom] = edges(y * side - worldY(view.lat), height, view.height) as [number, number];
    mosaic.globalAlpha = opacity;
    // The tile may lie across the antimeridian from the middle.
    for (const turn of [-1, 0, 1]) {
      const [left, right] = edges(x * side + turn - worldX(view.lon), width, view.width) as [number, number];
      if (right > 0 && left < width) mosaic.drawImage(picture, left, top, right - left, bottom - top);
    }
    picture.close();
  }

  /** The mosaic, shrunk until its file is small enough. `null` if there was no tile. */
  function toJpeg(mostBytes: number): Uint8Array | null {
    if (!mosaic) return null;
    for (let scale = PIXELS_PER_POINT; ; scale *= SHRINK) {
      const copy = canvasFor(view, scale);
      copy.imageSmoothingQuality = 'high';
      copy.drawImage(mosaic.canvas, 0, 0, copy.canvas.width, copy.canvas.height);
      const jpeg = fromBase64(copy.canvas.toDataURL('image/jpeg', JPEG_QUALITY).split(',')[1]!);
      freeCanvas(copy);
      if (jpeg.length > mostBytes) continue;
      freeCanvas(mosaic);
      return jpeg;
    }
  }

  return { add, toJpeg };
}
