import { crc32, deflateSync } from 'node:zlib';

const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
/** 8 bits a pixel, from a palette, with the standard compression and filters and no interlacing. */
const INDEXED = Buffer.from([8, 3, 0, 0, 0]);

function uint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function chunk(name: string, ...parts: Buffer[]): Buffer {
  const body = Buffer.concat([Buffer.from(name), ...parts]);
  return Buffer.concat([uint32(body.length - name.length), body, uint32(crc32(body))]);
}

/**
 * A PNG in which pixel 0 is clear, and pixel n is the nth of `colours` (#RRGGBB). sharp takes no given palette, and
 * its full-colour PNG is larger and slower to make.
 */
export function indexedPng(pixels: Uint8Array, width: number, colours: string[]): Buffer {
  const height = pixels.length / width;
  // Each row starts with its filter, which is none.
  const rows = Buffer.alloc((1 + width) * height);
  for (let y = 0; y < height; y++) rows.set(pixels.subarray(y * width, (y + 1) * width), y * (1 + width) + 1);
  return Buffer.concat([
    SIGNATURE,
    chunk('IHDR', uint32(width), uint32(height), INDEXED),
    chunk('PLTE', Buffer.from(['#000000', ...colours].join('').replaceAll('#', ''), 'hex')),
    chunk('tRNS', Buffer.from([0])),
    chunk('IDAT', deflateSync(rows)),
    chunk('IEND'),
  ]);
}
