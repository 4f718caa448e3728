import { TextDecoder } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';
import { openZip, startsAsZip, unzipped, type ZipEntry } from '@/domain/zip';
import type { ByteSource } from '@/types/files';
import { sumOf } from '@/utils/sumOf';
import { MAX_KML_BYTES, notKml, tooManyBytes } from './refusals';

type KmlDocument = Omit<ZipEntry, 'name'>;

/** About a tenth of a second of a phone's work. */
const PIECE_BYTES = 2 ** 16;
/** Further on, the sniffer would heed the <meta> of a description's HTML. */
const DECLARATION_BYTES = 80;

/** A Mac adds a "._" twin of each file that it zips. */
const named = (entries: ZipEntry[], ending: RegExp) =>
  entries.filter(({ name }) => ending.test(name) && !/(^|[\\/])(\._|__MACOSX[\\/])/.test(name));

export const totalBytes = (documents: KmlDocument[]): number => sumOf(documents, ({ sizeBytes }) => sizeBytes);

export function checkSize(documents: KmlDocument[]): void {
  if (totalBytes(documents) > MAX_KML_BYTES) throw tooManyBytes();
}

/** The file itself, or each KML in a zip and in the KMZs that the zip holds. Links between them are not followed. */
export async function documentsIn(source: ByteSource): Promise<KmlDocument[]> {
  if (!(await startsAsZip(source))) {
    const { sizeBytes } = source;
    const read: KmlDocument['read'] = async (onChunk) => {
      for (let at = 0; at < sizeBytes; at += PIECE_BYTES) await onChunk(await source.read(at, PIECE_BYTES));
    };
    return [{ sizeBytes, read }];
  }
  const entries = await openZip(source);
  const archives = named(entries, /\.kmz$/i);
  checkSize(archives);
  const inner: ZipEntry[][] = [];
  for (const archive of archives) inner.push(await openZip(await unzipped(archive)));
  const documents = named([...entries, ...inner.flat()], /\.kml$/i);
  if (documents.length === 0) throw notKml();
  return documents;
}

/** Decodes by the byte-order mark or the XML declaration, and otherwise as UTF-8. */
export async function readText(document: KmlDocument, onText: (text: string, byteCount: number) => Promise<void>) {
  let decoder: InstanceType<typeof TextDecoder> | undefined;
  await document.read(async (chunk) => {
    for (let at = 0; at < chunk.length; at += PIECE_BYTES) {
      const piece = chunk.subarray(at, at + PIECE_BYTES);
      decoder ??= new TextDecoder(getEncoding(piece, { defaultEncoding: 'utf-8', maxBytes: DECLARATION_BYTES }));
      await onText(decoder.decode(piece, { stream: true }), piece.length);
    }
  });
}
