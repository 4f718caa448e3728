import { PdfNumber, PdfStream } from '@libpdf/core';
import type { PdfValue } from './pdfValue';
import { boxSize, type Box, type Pair } from '@/domain/plane';

/** The compressed bytes that are inflated in one go. */
const CHUNK_BYTES = 16_384;
const CHANNELS: Record<string, number> = {
  DeviceGray: 1,
  CalGray: 1,
  Indexed: 1,
  DeviceRGB: 3,
  CalRGB: 3,
  DeviceCMYK: 4,
};

export const pictureSize = (picture: PdfValue): Pair => [
  picture.at('Width').number ?? 0,
  picture.at('Height').number ?? 0,
];

export function pixelCount(picture: PdfValue): number {
  const [width, height] = pictureSize(picture);
  return width * height;
}

/** `undefined` unless the picture is plain deflated rows of whole bytes. */
function bytesPerPixel(picture: PdfValue): number | undefined {
  const [space, profile] = picture.at('ColorSpace').list;
  const isPlain =
    picture
      .at('Filter')
      .list.map(({ text }) => text)
      .join() === 'FlateDecode' &&
    picture.at('DecodeParms').list.every((parameters) => (parameters.at('Predictor').number ?? 1) === 1) &&
    picture.at('BitsPerComponent').number === 8 &&
    !picture.at('Mask').stream;
  return isPlain ? (CHANNELS[space?.text ?? ''] ?? profile?.at('N').number) : undefined;
}

/** Whether a part of the picture, and of its transparency, can be had without decoding the whole. */
export function canCrop(picture: PdfValue): boolean {
  const alpha = picture.at('SMask');
  const alphaFits =
    !alpha.stream || (!!bytesPerPixel(alpha) && pictureSize(alpha).join() === pictureSize(picture).join());
  return !!bytesPerPixel(picture) && alphaFits;
}

function inflate(data: Uint8Array): ReadableStreamDefaultReader<Uint8Array> {
  let start = 0;
  const chunks = new ReadableStream<BufferSource>({
    pull: (stream) =>
      start < data.length ? stream.enqueue(data.slice(start, (start += CHUNK_BYTES))) : stream.close(),
  });
  return chunks.pipeThrough(new DecompressionStream('deflate')).getReader();
}

/** Returns the call that cuts out a box of pixels. It is quickest from the top down, and keeps the last box's rows. */
export function createCropper(picture: PdfValue): (box: Box) => Promise<PdfStream> {
  const original = new PdfStream(picture.stream!, picture.stream!.data);
  const pixelBytes = bytesPerPixel(picture)!;
  const rowBytes = pictureSize(picture)[0] * pixelBytes;
  let source: ReturnType<typeof inflate>;
  let unread: Uint8Array;
  let rows: Uint8Array[] = [];
  let firstRow = Infinity;

  async function readRow(row: Uint8Array): Promise<Uint8Array> {
    for (let filled = 0; filled < rowBytes;) {
      if (unread.length === 0) unread = (await source.read()).value!;
      const part = unread.subarray(0, rowBytes - filled);
      row.set(part, filled);
      filled += part.length;
      unread = unread.subarray(part.length);
    }
    return row;
  }

  return async (box) => {
    if (box.minY < firstRow) [source, unread, rows, firstRow] = [inflate(original.data), new Uint8Array(), [], 0];
    while (firstRow + rows.length < box.maxY) {
      const spare = firstRow < box.minY ? rows.shift() : undefined;
      if (spare) firstRow++;
      rows.push(await readRow(spare ?? new Uint8Array(rowBytes)));
    }
    const [width, height] = boxSize(box);
    const data = new Uint8Array(width * height * pixelBytes);
    for (let y = 0; y < height; y++) {
      const row = rows[box.minY + y - firstRow]!;
      data.set(row.subarray(box.minX * pixelBytes, box.maxX * pixelBytes), y * width * pixelBytes);
    }
    const part = new PdfStream(original);
    part.setData(data);
    part.set('Width', PdfNumber.of(width));
    part.set('Height', PdfNumber.of(height));
    return part;
  };
}
