// Reads a GeoPDF from the app by byte ranges, and hands back its map as Web Mercator tiles.
import { fromBase64 } from '@exodus/bytes/base64.js';
import { areaOf } from '@/domain/plane';
import { isPhotographic } from '@/domain/georeference/pageContent';
import { readSheets, type Sheet } from '@/domain/georeference/readSheet';
import { PdfRefusal } from '@/domain/georeference/refusals';
import { planTiles } from '@/domain/georeference/tilePlan';
import { planPieces } from '@/domain/georeference/warp';
import type { DrawnPages, EncodedTile, FromRenderer, PlacedSheet, ToRenderer } from '@/types/geoPdf';
import { converseWithApp } from '../bridge';
import { freeCanvas } from '../canvas';
import { createPainter } from './painter';
import { createPyramid, cutTile } from './pyramid';

const RANGE_BYTES = 2 ** 20;
const TILES_PER_MESSAGE = 16;
/** The part of the progress bar that reading the file fills. */
const READING_SHARE = 0.15;

const { send, receive } = converseWithApp<ToRenderer, FromRenderer>();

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
    bytes.set(fromBase64((await receive('bytes')).base64), start);
  }
  return bytes;
}

/** Sends a batch of tiles once the app has stored the last, so that drawing runs at most one batch ahead. */
function createOutbox() {
  let stored: Promise<unknown> = Promise.resolve();
  return async (pageNumber: number, tiles: EncodedTile[], share: number) => {
    await stored;
    send({ type: 'tiles', pageNumber, tiles, progress: READING_SHARE + (1 - READING_SHARE) * share });
    stored = receive('stored');
  };
}

async function drawSheet(
  sheet: Sheet,
  takeBytes: () => Uint8Array,
  deliver: (tiles: EncodedTile[], share: number) => Promise<void>,
): Promise<PlacedSheet> {
  const plan = planTiles(sheet);
  const { paint, close } = await createPainter(takeBytes, sheet, plan);
  const addTile = createPyramid(plan, isPhotographic(sheet.content));

  const batch: EncodedTile[] = [];
  let tilesDone = 0;
  const pieces = planPieces(plan, sheet.placement.box);
  const start = (index: number) => pieces[index]?.source && paint(pieces[index].source);
  try {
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
  } finally {
    close();
  }
  await deliver(batch, 1);
  return { bounds: plan.bounds, cornerCoords: plan.cornerCoords, maxZoom: plan.maxZoom };
}

async function convert(): Promise<DrawnPages> {
  const bytes = await readFile((await receive('start')).sizeBytes);
  const { sheets, refused } = await readSheets(bytes);
  const deliver = createOutbox();
  const maps: DrawnPages['maps'] = [];
  for (const [index, sheet] of sheets.entries()) {
    const { pageNumber } = sheet;
    // pdf.js empties the bytes that it is given, so every page but the last gets a copy.
    const takeBytes = () => (sheet === sheets.at(-1) ? bytes : bytes.slice());
    try {
      const placed = await drawSheet(sheet, takeBytes, (tiles, share) =>
        deliver(pageNumber, tiles, (index + share) / sheets.length),
      );
      maps.push({ pageNumber, ...placed });
    } catch (error) {
      if (!(error instanceof PdfRefusal)) throw error;
      refused.push({ pageNumber, refusal: error });
    }
  }
  if (maps.length === 0) throw refused.at(-1)!.refusal;
  return { maps, leftOut: refused.map(({ pageNumber, refusal }) => ({ pageNumber, why: refusal.ofPage })) };
}

// A worker's errors arrive here too.
window.onerror = () => send({ type: 'failed' });
convert().then(
  (pages) => send({ type: 'done', ...pages }),
  (error) => send(error instanceof PdfRefusal ? { type: 'refused', message: error.message } : { type: 'failed' }),
);
