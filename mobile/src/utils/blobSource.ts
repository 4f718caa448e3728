import type { ByteSource } from '@/types/files';

const READ_AHEAD_BYTES = 2 ** 17;

/** Reads ahead, since each read is a call to another of the browser's processes, and a zip asks for many small ones. */
export function blobSource(blob: Blob): ByteSource {
  const readRange = (start: number, length: number) => blob.slice(start, start + length).arrayBuffer();
  let held: { start: number; bytes: Promise<ArrayBuffer> } | undefined;
  return {
    sizeBytes: blob.size,
    async read(start, length) {
      if (length >= READ_AHEAD_BYTES) return new Uint8Array(await readRange(start, length));
      if (!held || start < held.start || start + length > held.start + READ_AHEAD_BYTES)
        held = { start, bytes: readRange(start, READ_AHEAD_BYTES) };
      const from = start - held.start;
      return new Uint8Array((await held.bytes).slice(from, from + length));
    },
  };
}
