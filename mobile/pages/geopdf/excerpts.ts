// pdf.js decodes all of a page's pictures before it draws any part of it, which for an orthophoto takes gigabytes.
// So each piece of such a page is drawn from an excerpt: a copy of the file with only the pictures that the piece shows.
import { PdfArray, PdfDict, PdfName, PdfNumber, PdfStream, type PdfRef } from '@libpdf/core';
import type { PdfValue } from '@/domain/georeference/pdfValue';
import { canCrop, createCropper, pictureSize, pixelCount } from '@/domain/georeference/picture';
import {
  applyAffine,
  boxOf,
  cornersOf,
  grown,
  invertAffine,
  overlap,
  boxSize,
  type Affine,
  type Box,
  type Pair,
} from '@/domain/plane';
import type { Sheet } from '@/domain/georeference/readSheet';

/** The most that a canvas may hold on iOS. */
const LARGE_PICTURE_PIXELS = 2 ** 24;
/** 200 MB once decoded. For a page with fewer, excerpts would save no memory and take longer. */
const MANY_PIXELS = 50_000_000;
/** Room for the pixels that smoothing reads beyond a piece. */
const MARGIN_PX = 8;

// The library writes five decimals, which would move whatever a small matrix places. It has no setting for that,
// so its version is pinned to the one that this was checked against.
PdfNumber.prototype.toBytes = function (writer) {
  writer.writeAscii(Number.isInteger(this.value) ? `${this.value}` : this.value.toFixed(15));
};

const isLarge = (picture: PdfValue) => pixelCount(picture) > LARGE_PICTURE_PIXELS;

/** A large picture that cannot be cropped would be decoded again for each piece, so its page is drawn whole. */
export function needsExcerpts({ content }: Sheet): boolean {
  const large = content.pictures.filter(isLarge);
  return large.length > 0 ? large.every(canCrop) : content.picturePixels > MANY_PIXELS;
}

/** A form XObject 1 wide, which stands in for a picture. Without `content` it draws nothing. */
function form(height: number, content = '', picture?: PdfRef): PdfStream {
  const entries = {
    Subtype: PdfName.of('Form'),
    BBox: new PdfArray([0, 0, 1, height].map(PdfNumber.of)),
    Resources: PdfDict.of({ XObject: PdfDict.of(picture ? { Part: picture } : {}) }),
  };
  return PdfStream.fromDict(entries, new TextEncoder().encode(content));
}

function overwrite(stream: PdfStream, other: PdfStream): void {
  for (const [key] of [...stream]) stream.delete(key);
  stream.setData(other.data);
  for (const [key, value] of other) stream.set(key, value);
}

/** The file, with each picture that has a stand-in replaced by it. */
async function copyWith({ pdf, content }: Sheet, standIns: (PdfStream | undefined)[]): Promise<Uint8Array> {
  const streams = content.pictures.map(({ stream }) => stream!);
  const originals = streams.map((stream) => new PdfStream(stream, stream.data));
  streams.forEach((stream, index) => overwrite(stream, standIns[index] ?? originals[index]!));
  const bytes = await pdf.save({ compressStreams: false });
  streams.forEach((stream, index) => overwrite(stream, originals[index]!));
  return bytes;
}

/** A picture's mark is an empty form whose height is this plus the picture's index. No real form is so tall. */
const FIRST_MARK = 2 ** 23;

/** A copy with a mark in place of each picture, from which pdf.js can tell where they lie without decoding any. */
export const markedCopy = (sheet: Sheet): Promise<Uint8Array> =>
  copyWith(
    sheet,
    sheet.content.pictures.map((_, index) => form(FIRST_MARK + index)),
  );

export const pictureOfMark = (height: number): number => height - FIRST_MARK;

/** The pixels of a picture that lie in `region` of the page. `placings` take its unit square to the page. */
function pixelsIn(region: Box, [width, height]: Pair, placings: Affine[]): Box | null {
  const shown = placings.flatMap((placing) => {
    const inSquare = cornersOf(region).map((corner) => applyAffine(invertAffine(placing), corner));
    const pixels = boxOf(inSquare.map(([u, v]) => [u * width, (1 - v) * height]));
    const box = overlap({ minX: 0, minY: 0, maxX: width, maxY: height }, grown(pixels, MARGIN_PX));
    return box ? cornersOf(box) : [];
  });
  return shown.length > 0 ? boxOf(shown) : null;
}

/** Returns the call that makes a large picture's stand-in: a form that draws one box of it in its place. */
function createPartMaker({ pdf }: Sheet, picture: PdfValue): (box: Box) => Promise<PdfStream> {
  // The library keeps every object that is registered, so one stream for colour and one for alpha serve every part.
  const [colour, alpha] = [picture, picture.at('SMask')].map((plane) => {
    if (!plane.stream) return undefined;
    const stream = new PdfStream();
    return { crop: createCropper(plane), stream, ref: pdf.register(stream) };
  });
  const [fullWidth, fullHeight] = pictureSize(picture);
  return async (box) => {
    for (const plane of [colour, alpha]) if (plane) overwrite(plane.stream, await plane.crop(box));
    if (alpha) colour!.stream.set('SMask', alpha.ref);
    const [width, height] = boxSize(box);
    const placing = [width / fullWidth, 0, 0, height / fullHeight, box.minX / fullWidth, 1 - box.maxY / fullHeight];
    return form(1, `${placing.map((value) => value.toFixed(12)).join(' ')} cm /Part Do`, colour!.ref);
  };
}

/**
 * Returns the call that gives the excerpt for a region of the page, or `null` if the last one serves for it too.
 * `placings` are each picture's places on the page. One that has none, as in a pattern, is always kept.
 */
export function createExcerpter(sheet: Sheet, placings: Affine[][]): (region: Box) => Promise<Uint8Array | null> {
  const { pictures } = sheet.content;
  const partMakers = pictures.map((picture) => (isLarge(picture) ? createPartMaker(sheet, picture) : undefined));
  let lastContents: string;
  return async (region) => {
    const parts = pictures.map((picture, index) => {
      const box = placings[index] ? pixelsIn(region, pictureSize(picture), placings[index]) : 'whole';
      return box && !partMakers[index] ? 'whole' : box;
    });
    if (JSON.stringify(parts) === lastContents) return null;
    lastContents = JSON.stringify(parts);
    // A stream that will not inflate is left whole to pdf.js, which forgives more.
    const standIns = parts.map((part, index) =>
      part === 'whole' ? undefined : part ? partMakers[index]!(part).catch(() => undefined) : form(1),
    );
    return copyWith(sheet, await Promise.all(standIns));
  };
}
