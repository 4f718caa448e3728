import { TextDecoder } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';
import type { ZipEntry } from '@/domain/zip';
import type { Listener, ReadLayer } from './feature';
import { createGeoJsonReader } from './geoJson';
import { visitGpx } from './gpx';
import { visitKml } from './kml';
import { unknownFormat } from './refusals';
import { createXmlReader, type TextReader } from './xml';

/** About a tenth of a second of a phone's work. */
export const PIECE_BYTES = 2 ** 16;
/** Given more of the file, the encoding sniffer would obey a <meta> tag in a description's HTML. */
const DECLARATION_BYTES = 80;

/** Programs that write a fragment leave out `kml`. */
const KML_ROOTS = ['kml', 'document', 'folder', 'placemark'];

function xmlReader(listener: Listener): TextReader {
  return createXmlReader((root) => {
    if (root === 'gpx') return visitGpx(listener);
    if (KML_ROOTS.includes(root)) return visitKml(listener);
    throw unknownFormat();
  });
}

/** A KML, GPX or GeoJSON, told apart by its start. Decodes by the byte-order mark or the XML declaration, else as UTF-8. */
export function textLayer(file: ZipEntry): ReadLayer {
  const geoJsonReader = createGeoJsonReader();
  return async (listener) => {
    let decoder: InstanceType<typeof TextDecoder> | undefined;
    let reader: TextReader | undefined;
    await file.read(async (chunk) => {
      for (let at = 0; at < chunk.length; at += PIECE_BYTES) {
        const piece = chunk.subarray(at, at + PIECE_BYTES);
        decoder ??= new TextDecoder(getEncoding(piece, { defaultEncoding: 'utf-8', maxBytes: DECLARATION_BYTES }));
        const text = decoder.decode(piece, { stream: true });
        reader ??= /^\s*[{[]/.test(text) ? geoJsonReader(listener) : xmlReader(listener);
        reader.write(text);
        await listener.onPiece(piece.length / file.sizeBytes);
      }
    });
    if (!reader) throw unknownFormat();
    reader.end();
    await listener.onPiece(0);
  };
}
