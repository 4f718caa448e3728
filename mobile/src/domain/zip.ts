// This build needs only web streams, which Expo gives Hermes: no WebAssembly, workers or Blob.
import { Reader, ZipReader, type FileEntry } from '@zip.js/zip.js/lib/zip-core-native.js';
import type { ByteSource } from '@/types/files';
import { Refusal } from '@/utils/refusal';
import { formatNumber } from './units';

/** Listing a file takes a kilobyte of memory, however small the file is. */
export const MAX_FILES = 20_000;

export class TooManyFiles extends Refusal {
  constructor() {
    super(`This zip holds more than ${formatNumber(MAX_FILES)} files. Split it and import each piece.`);
  }
}

/** The archive is cut off, fails a checksum, or is packed in a way that cannot be read. */
export class DamagedZip extends Error {}

export interface ZipEntry {
  name: string;
  /** Unzipped. An entry that holds more than it says is damaged. */
  sizeBytes: number;
  /** Waits for `onChunk` before it unzips more. The checksum is known to be right only once this resolves. */
  read(onChunk: (bytes: Uint8Array) => void | Promise<void>): Promise<void>;
}

export const bytesSource = (bytes: Uint8Array): ByteSource => ({
  sizeBytes: bytes.length,
  read: async (start, length) => bytes.subarray(start, start + length),
});

export const readerOf = (source: ByteSource): Reader<ByteSource> =>
  Object.assign(new Reader(source), { size: source.sizeBytes, readUint8Array: source.read });

export const startsAsZip = async (source: ByteSource): Promise<boolean> =>
  String.fromCharCode(...(await source.read(0, 2))) === 'PK';

async function readEntry(entry: FileEntry, onChunk: Parameters<ZipEntry['read']>[0]): Promise<void> {
  let failure: unknown = new DamagedZip();
  async function write(bytes: Uint8Array) {
    try {
      await onChunk(bytes);
    } catch (error) {
      failure = error;
      throw error;
    }
  }
  await entry.getData(new WritableStream({ write })).catch(() => Promise.reject(failure));
}

/** The archive's files, from its central directory. Names that match `uncounted` may go past `MAX_FILES`. */
export async function openZip(source: ByteSource, uncounted?: RegExp): Promise<ZipEntry[]> {
  // Some programs start a name with a slash. A name is only a label: whoever makes a path of one must check it.
  const zip = new ZipReader(readerOf(source), {
    useWebWorkers: false,
    checkCrc32: true,
    filenameValidation: 'tolerant',
  });
  const files: FileEntry[] = [];
  let count = 0;
  try {
    for await (const entry of zip.getEntriesGenerator()) {
      if (!uncounted?.test(entry.filename) && ++count > MAX_FILES) break;
      if (!entry.directory) files.push(entry);
    }
  } catch {
    throw new DamagedZip();
  }
  if (count > MAX_FILES) throw new TooManyFiles();
  return files.map((entry) => ({
    // Some Windows programs write backslashes.
    name: entry.filename.replaceAll('\\', '/'),
    sizeBytes: entry.uncompressedSize,
    read: (onChunk) => readEntry(entry, onChunk),
  }));
}

/** An entry, whole and in memory. The caller checks its size first. */
export async function unzipped(entry: ZipEntry): Promise<ByteSource> {
  const bytes = new Uint8Array(entry.sizeBytes);
  let length = 0;
  await entry.read((chunk) => {
    bytes.set(chunk, length);
    length += chunk.length;
  });
  return bytesSource(bytes);
}
