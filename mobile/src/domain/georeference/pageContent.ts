import type { PdfStream } from '@libpdf/core';
import { sumOf } from '@/utils/sumOf';
import type { PdfValue } from './pdfValue';
import { pixelCount } from './picture';
import { PdfRefusal } from './refusals';

/** What a page is made of, which decides how finely it is drawn. */
export interface PageContent {
  pictures: PdfValue[];
  /** The pixels of them all. */
  picturePixels: number;
  /** Whether it has text or line work too. */
  drawn: boolean;
}

/**
 * A content stream that only places pictures is short. A longer one is taken to draw lines or text, and is not
 * unpacked.
 */
const LONGEST_PLACING_BYTES = 200_000;
const PAINTING_OPERATOR = /(?:^|[\s\])>])(?:[SsfFBb]\*?|T[jJ]|sh|BI)(?=\s|$)/;

const draws = (stream: PdfStream) =>
  stream.data.length > LONGEST_PLACING_BYTES ||
  PAINTING_OPERATOR.test(new TextDecoder().decode(stream.getDecodedData()));

/** Refuses a page whose content is missing from the file, which pdf.js would draw as blank paper. */
export function surveyPage(page: PdfValue): PageContent {
  const content: PageContent = { pictures: [], picturePixels: 0, drawn: false };
  const seen = new Set<PdfStream>();

  function visit(parts: PdfValue[]): void {
    for (const part of parts) {
      const { stream } = part;
      if (!stream && part.object?.type !== 'null') throw new PdfRefusal('damaged');
      if (!stream || seen.has(stream)) continue;
      seen.add(stream);
      if (part.at('Subtype').text === 'Image') {
        content.pictures.push(part);
        content.picturePixels += pixelCount(part);
      } else {
        content.drawn ||= draws(stream);
        visit(part.at('Resources').at('XObject').values);
      }
    }
  }

  if (page.at('Contents').list.length === 0) throw new PdfRefusal('damaged');
  visit([...page.at('Contents').list, ...page.inherited('Resources').at('XObject').values]);
  return content;
}

/** More than logos and swatches. */
const PHOTOGRAPH_PIXELS = 1_000_000;

export const isPhotographic = (content: PageContent): boolean => content.picturePixels >= PHOTOGRAPH_PIXELS;

const hasMask = (picture: PdfValue) => ['SMask', 'Mask', 'SMaskInData'].some((key) => picture.stream!.has(key));

/** A black-and-white scan that paints only its black. */
const isStencil = (picture: PdfValue) => picture.stream!.getBool('ImageMask')?.value;

/** Line work is made to be read on white. An orthophoto is not, and paper under its clear edge would hide its neighbour. */
export function needsPaper({ drawn, pictures }: PageContent): boolean {
  const maskedPixels = sumOf(pictures.filter(hasMask), pixelCount);
  return (drawn || pictures.some(isStencil)) && maskedPixels < PHOTOGRAPH_PIXELS;
}
