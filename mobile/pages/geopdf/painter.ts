import { AnnotationMode, OPS, Util, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { applyAffine, boxOf, cornersOf, invertAffine, type Affine, type Box } from '@/domain/plane';
import type { Sheet } from '@/domain/georeference/readSheet';
import type { TilePlan } from '@/domain/georeference/tilePlan';
import { pageToPixels } from '@/domain/georeference/warp';
import { createExcerpter, markedCopy, needsExcerpts, pictureOfMark } from './excerpts';
import { closePage, drawPiece, openPage } from './pdfPage';

/** For each picture of a `markedCopy`, the matrices that place it on the page. */
async function readPlacings(page: PDFPageProxy): Promise<Affine[][]> {
  const { fnArray, argsArray } = await page.getOperatorList({ annotationMode: AnnotationMode.DISABLE });
  const placings: Affine[][] = [];
  const saved: Affine[] = [];
  let matrix: Affine = [1, 0, 0, 1, 0, 0];
  fnArray.forEach((operator, index) => {
    const operands = argsArray[index];
    if (operator === OPS.save || operator === OPS.paintFormXObjectBegin) saved.push(matrix);
    if (operator === OPS.restore || operator === OPS.paintFormXObjectEnd) matrix = saved.pop() ?? matrix;
    if (operator === OPS.transform) matrix = Util.transform(matrix, operands) as Affine;
    if (operator !== OPS.paintFormXObjectBegin) return;
    const [formMatrix, box] = operands;
    if (formMatrix) matrix = Util.transform(matrix, formMatrix) as Affine;
    const picture = box ? pictureOfMark(box[3]) : -1;
    if (picture >= 0) (placings[picture] ??= []).push(matrix);
  });
  return placings;
}

/** `paint` draws the `source` pixels of the sheet's page, for one piece at a time. `takeBytes` gives the file. */
export async function createPainter(takeBytes: () => Uint8Array, sheet: Sheet, plan: TilePlan) {
  const { pageNumber } = sheet;
  const toPixels = pageToPixels(plan);
  if (!needsExcerpts(sheet)) {
    const whole = await openPage(takeBytes(), pageNumber);
    return { paint: (source: Box) => drawPiece(whole, sheet, toPixels, source), close: () => closePage(whole) };
  }

  let open = await openPage(await markedCopy(sheet), pageNumber);
  const excerptFor = createExcerpter(sheet, await readPlacings(open.page));
  async function paint(source: Box) {
    const excerpt = await excerptFor(boxOf(cornersOf(source).map((at) => applyAffine(invertAffine(toPixels), at))));
    if (excerpt) {
      closePage(open);
      open = await openPage(excerpt, pageNumber);
    }
    return drawPiece(open, sheet, toPixels, source);
  }
  return { paint, close: () => closePage(open) };
}
