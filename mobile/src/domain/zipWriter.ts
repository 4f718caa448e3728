import { ZipWriter } from '@zip.js/zip.js/lib/zip-core-native.js';
import type { ByteSource } from '@/types/files';
import { readerOf } from './zip';

/** Add one entry at a time: a second one that overlaps it would be held in memory. */
export interface ZipOutput {
  /** Stored as it is, which suits PDFs and pictures. */
  addFile(name: string, source: ByteSource): Promise<unknown>;
  /** Compressed as `compose` writes it. `write` resolves once there is room for more. */
  addText(name: string, compose: (write: (text: string) => Promise<void>) => Promise<void>): Promise<unknown>;
}

/** Hands `output` the archive piece by piece, while `fill` adds its entries. */
export async function writeZip(output: (bytes: Uint8Array) => void, fill: (zip: ZipOutput) => Promise<void>) {
  // A phone compresses in JavaScript, so the fastest level is used.
  const zip = new ZipWriter(new WritableStream({ write: output }), { useWebWorkers: false, level: 1 });
  await fill({
    addFile: (name, source) => zip.add(name, readerOf(source), { level: 0 }),
    addText(name, compose) {
      const { readable, writable } = new TransformStream<Uint8Array, Uint8Array>();
      const writer = writable.getWriter();
      const composed = compose((text) => writer.write(new TextEncoder().encode(text))).then(
        () => writer.close(),
        (error) => writer.abort(error),
      );
      return Promise.all([zip.add(name, readable), composed]);
    },
  });
  await zip.close();
}
