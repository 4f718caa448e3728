/* eslint import/no-unresolved: ["error", { ignore: ["^(files|script):"] }] -- scripts/buildPages.ts resolves these */
import { fromBase64 } from '@exodus/bytes/base64.js';
import cMaps from 'files:pdfjs-dist/cmaps';
import fonts from 'files:pdfjs-dist/standard_fonts';
import decoders from 'files:pdfjs-dist/wasm';
import { getDocument, PDFWorker, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerSource from 'script:./worker.ts';
import { needsPaper } from '@/domain/georeference/pageContent';
import type { Sheet } from '@/domain/georeference/readSheet';
import { cornersOf, boxSize, type Affine, type Box, type Pair } from '@/domain/plane';
import { PdfRefusal } from '@/domain/georeference/refusals';
import { createCanvas } from '../canvas';

const BUNDLED = { ...cMaps, ...fonts, ...decoders };

class BundledFiles {
  async fetch({ filename }: { filename: string }) {
    return fromBase64(BUNDLED[filename]!);
  }
}

// pdf.js draws a little at each animation frame, and a hidden WebView gets no frames. A message stands in for each.
window.requestAnimationFrame = (draw) => {
  const { port1, port2 } = new MessageChannel();
  port1.onmessage = () => {
    port1.close();
    draw(performance.now());
  };
  port2.postMessage(null);
  return 0;
};

const WORKER_URL = URL.createObjectURL(new Blob([workerSource], { type: 'text/javascript' }));

const OPTIONS = {
  BinaryDataFactory: BundledFiles,
  useSystemFonts: false,
  isEvalSupported: false,
  // The browser's JPEG decoder is far quicker than pdf.js's own. Android's WebView uses it by default.
  isImageDecoderSupported: true,
  verbosity: 0,
};

interface OpenPage {
  page: PDFPageProxy;
  /** Each page has its own, since only ending a worker frees its memory at once. */
  worker: Worker;
}

/** Moves `bytes` to the worker: they are not copied, and are empty here afterwards. */
export async function openPage(bytes: Uint8Array, pageNumber: number): Promise<OpenPage> {
  const worker = new Worker(WORKER_URL);
  worker.onerror = (event) => reportError(event);
  const { promise } = getDocument({ ...OPTIONS, data: bytes, worker: PDFWorker.create({ port: worker }) });
  try {
    return { page: await (await promise).getPage(pageNumber), worker };
  } catch {
    worker.terminate();
    throw new PdfRefusal('damaged');
  }
}

/** Frees the page's pictures and fonts. No other page may be open. */
export function closePage({ page, worker }: OpenPage): void {
  worker.terminate();
  page.cleanup();
  document.fonts.clear();
}

function keepInside(context: CanvasRenderingContext2D, ring: Pair[]): void {
  context.beginPath();
  ring.forEach((point) => context.lineTo(...point));
  context.globalCompositeOperation = 'destination-in';
  context.fill();
}

/** Draws the `source` pixels of the page, transparent outside the map frame. */
export async function drawPiece(
  { page, worker }: OpenPage,
  { placement, content }: Sheet,
  toPixels: Affine,
  source: Box,
) {
  const context = createCanvas(...boxSize(source));
  // /Rotate and /UserUnit only say how to show the paper: the georeference is in the space before them.
  const viewport = page.getViewport({ scale: toPixels[0] / page.userUnit, rotation: 0 });
  const [originX, originY] = viewport.convertToViewportPoint(0, 0);
  const transform = [1, 0, 0, 1, -originX - source.minX, -originY - source.minY];
  const background = needsPaper(content) ? 'white' : 'transparent';
  await page.render({ canvas: null, canvasContext: context, viewport, transform, background }).promise;
  // The first drawing has brought over all that the page needs, so the worker and its copy of the file can go.
  worker.terminate();
  // pdf.js leaves out a picture that it cannot decode, and carries on.
  if ([...page.objs, ...page.commonObjs].some(([, object]) => object === null))
    throw new PdfRefusal('unreadable_picture');

  context.setTransform(1, 0, 0, 1, -source.minX, -source.minY);
  context.transform(...toPixels);
  keepInside(context, placement.outline);
  keepInside(context, cornersOf(placement.box));
  return context;
}
