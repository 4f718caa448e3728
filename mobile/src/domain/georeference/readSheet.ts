import { PDF } from '@libpdf/core';
import type { Frame } from './frame';
import { isoFrames } from './isoFrames';
import { startsAsPdf } from './limits';
import { ogcFrames } from './ogcFrames';
import { surveyPage, type PageContent } from './pageContent';
import { PdfValue } from './pdfValue';
import { placeFrame, type Placement } from './placement';
import { areaOf, boxOf, overlap, pairsOf, type Box } from '@/domain/plane';
import { PdfRefusal } from './refusals';

export interface Sheet {
  pdf: PDF;
  /** From 1. */
  pageNumber: number;
  placement: Placement;
  content: PageContent;
  /** The paper that one unit of the page covers. */
  unitIn: number;
}

const END_BYTES = 65_536;

const textOf = (bytes: Uint8Array) => new TextDecoder().decode(bytes);

/** The parsers would rebuild a file that was cut off, and show the part that arrived, or an older revision. */
function checkIsWhole(bytes: Uint8Array): void {
  const tail = textOf(bytes.subarray(-END_BYTES));
  const end = Math.max(tail.lastIndexOf('%%EOF'), tail.lastIndexOf('startxref'));
  if (end < 0 || /\d\s+obj\b/.test(tail.slice(end))) throw new PdfRefusal('damaged');
}

function shownBox(page: PdfValue): Box {
  const [media, crop] = ['MediaBox', 'CropBox'].map((key) => boxOf(pairsOf(page.inherited(key).numbers)));
  return overlap(media!, crop!) ?? media!;
}

const frameArea = (frame: Frame) => areaOf(boxOf(frame.outline));
const largest = (frames: Frame[]) => frames.sort((a, b) => frameArea(b) - frameArea(a)).slice(0, 1);

/** The largest frame is the map. If both encodings describe it, ISO's is read, and OGC's where that one fails. */
function placePage(page: PdfValue): Placement | undefined {
  const frames = [...largest(isoFrames(page)), ...largest(ogcFrames(page))];
  const [first, second] = frames.filter((frame) => frames.every((other) => frameArea(frame) >= 0.9 * frameArea(other)));
  try {
    return first && placeFrame(first, shownBox(page));
  } catch (error) {
    if (!second) throw error;
    return placeFrame(second, shownBox(page));
  }
}

/** The parser tries the empty password, which opens a file that has only an owner's. */
async function open(bytes: Uint8Array): Promise<PDF> {
  const pdf = await PDF.load(bytes).catch(() => {
    // Where the catalogue itself is encrypted the parser finds none. The trailer is at one end of the file or the other.
    const ends = textOf(bytes.subarray(0, END_BYTES)) + textOf(bytes.subarray(-END_BYTES));
    throw new PdfRefusal(/\/Encrypt\b/.test(ends) ? 'password_protected' : 'damaged');
  });
  if (pdf.isEncrypted && !pdf.isAuthenticated) throw new PdfRefusal('password_protected');
  return pdf;
}

function sheetOf(pdf: PDF, page: PdfValue, pageNumber: number): Sheet {
  const placement = placePage(page);
  if (!placement) throw new PdfRefusal('no_georeference');
  // Looking at an encrypted page's pictures would decrypt them, and so copy most of the file.
  const content = pdf.isEncrypted ? { pictures: [], picturePixels: 0, drawn: true } : surveyPage(page);
  return { pdf, pageNumber, placement, content, unitIn: (page.at('UserUnit').number || 1) / 72 };
}

const asRefusal = (error: unknown) => (error instanceof PdfRefusal ? error : new PdfRefusal('damaged'));

interface Pages {
  /** At least one. */
  sheets: Sheet[];
  refused: { pageNumber: number; refusal: PdfRefusal }[];
}

function findSheets(pdf: PDF): Pages {
  const { sheets, refused }: Pages = { sheets: [], refused: [] };
  for (const { dict, index } of pdf.getPages()) {
    try {
      sheets.push(sheetOf(pdf, new PdfValue(pdf, dict), index + 1));
    } catch (error) {
      refused.push({ pageNumber: index + 1, refusal: asRefusal(error) });
    }
  }
  if (sheets.length > 0) return { sheets, refused };
  // Report why a map page could not be placed, rather than that a cover page has no georeference.
  const telling = refused.find(({ refusal }) => refusal.reason !== 'no_georeference') ?? refused[0];
  throw telling?.refusal ?? new PdfRefusal('damaged');
}

/** Finds the map on each page of a file. Every failure is a `PdfRefusal`. */
export async function readSheets(bytes: Uint8Array): Promise<Pages> {
  if (!startsAsPdf(bytes)) throw new PdfRefusal('not_pdf');
  checkIsWhole(bytes);
  try {
    return findSheets(await open(bytes));
  } catch (error) {
    throw asRefusal(error);
  }
}
