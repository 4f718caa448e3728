// Reads a GeoPDF from the app by byte ranges, and hands back its map as Web Mercator tiles.
import { areaOf } from '@/domain/plane';
import { checkIsPdf, readSheet } from '@/domain/georeference/readSheet';
import { PdfRefusal } from '@/domain/georeference/refusals';
import { planTiles } from '@/domain/georeference/tilePlan';
import { planPieces } from '@/domain/georeference/warp';
import type { EncodedTile, FromRenderer, PlacedSheet, ToRenderer } from '@/types/geoPdf';
import { decodeBase64 } from '@/utils/base64';
import { createMailbox } from '@/utils/mailbox';
import { connectToApp } from '../bridge';
import { freeCanvas } from './canvas';
import { createPainter } from './painter';
import { createPyramid, cutTile } from './pyramid';

const RANGE_BYTES = 2 ** 20;
const TILES_PER_MESSAGE = 16;
/** The part of the progress bar that reading the file fills. */
const READING_SHARE = 0.15;
/** More than logos and swatches. */
const PHOTOGRAPH_PIXELS = 1_000_000;

const mailbox = createMailbox<ToRenderer>();
const send = connectToApp<ToRenderer, FromRenderer>(mailbox.put);

const receive = async <Type extends ToRenderer['type']>(_: Type) =>
  (await mailbox.take()) as ToRenderer & { type: Type };

async function readFile(sizeBytes: number): Promise<Uint8Array> {
  const bytes = new Uint8Array(sizeBytes);
  function ask(start: number) {
    const length = Math.min(RANGE_BYTES, sizeBytes - start);
    if (length > 0) send({ type: 'read', start, length, progress: (READING_SHARE * start) / sizeBytes });
  }
  ask(0);
  for (let start = 0; start < sizeBytes; start += RANGE_BYTES) {
    // The app reads the next range while this one is decoded.
    ask(start + RANGE_BYTES);
    bytes.set(decodeBase64((await receive('bytes')).base64), start);
    if (start === 0) checkIsPdf(bytes);
  }
  return bytes;
}

/** The app stores one batch while the next is drawn, and no more are ever waiting. */
function createOutbox() {
  let stored: Promise<unknown> = Promise.resolve();
  return async (tiles: EncodedTile[], share: number) => {
    await stored;
    send({ type: 'tiles', tiles, progress: READING_SHARE + (1 - READING_SHARE) * share });
    stored = receive('stored');
  };
}

async function convert(): Promise<PlacedSheet> {
  const bytes = await readFile((await receive('start')).sizeBytes);
  const sheet = await readSheet(bytes);
  const plan = planTiles(sheet);
  const paint = await createPainter(bytes, sheet, plan);
  const addTile = createPyramid(plan, sheet.content.picturePixels >= PHOTOGRAPH_PIXELS);
  const deliver = createOutbox();

  const batch: EncodedTile[] = [];
  let tilesDone = 0;
  const pieces = planPieces(plan, sheet.placement.box);
  const start = (index: number) => pieces[index]?.source && paint(pieces[index].source);
  let next = start(0);
  for (const [index, { source, tiles }] of pieces.entries()) {
    const piece = await next;
    // The worker decodes the next piece while this one is cut.
    next = start(index + 1);
    for (const { x, y, cells } of tiles) {
      batch.push(...addTile(x, y, source && piece && cells.length > 0 ? cutTile(piece.canvas, source, cells) : null));
      tilesDone++;
      if (batch.length >= TILES_PER_MESSAGE) await deliver(batch.splice(0), tilesDone / areaOf(plan.tiles));
    }
    if (piece) freeCanvas(piece);
  }
  await deliver(batch, 1);
  return { bounds: plan.bounds, cornerCoords: plan.cornerCoords, maxZoom: plan.maxZoom };
}

// A worker's errors arrive here too.
window.onerror = () => send({ type: 'failed' });
convert().then(
  (sheet) => send({ type: 'done', sheet }),
  (error) => send(error instanceof PdfRefusal ? { type: 'refused', message: error.message } : { type: 'failed' }),
);
