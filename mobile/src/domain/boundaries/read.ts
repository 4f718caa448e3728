import { DamagedZip } from '@/domain/zip';
import type { ByteSource } from '@/types/files';
import type { MeasurementKind } from '@/types/measurement';
import type { Part } from '@/types/shape';
import { checkSize, documentsIn, readText, totalBytes } from './documents';
import { visitDocuments, type Placemark } from './placemarks';
import { damaged, MAX_SHAPES, noShapes, tooManyShapes } from './refusals';
import { createXmlReader } from './xml';

export interface FileShape extends Pick<Placemark, 'folder' | 'name' | 'description' | 'attributes'> {
  /** Its place among the file's shapes, from 1. */
  number: number;
  kind: MeasurementKind;
  parts: Part[];
}

/** Counts of what gave no measurement. */
export interface LeftOut {
  pins: number;
  /** Placemarks with no geometry, or one of too few points. */
  tooFewPoints: number;
  /** Lines that share a Placemark with an area. */
  linesInAreas: number;
  pictures: number;
}

/** Takes the shapes that one piece of the file completes, and that piece's share of the file. */
export type OnShapes<Shape = FileShape> = (shapes: Shape[], share: number) => void | Promise<void>;

async function readShapes(source: ByteSource, onShapes: OnShapes): Promise<LeftOut> {
  const documents = await documentsIn(source);
  checkSize(documents);
  const leftOut = { pins: 0, tooFewPoints: 0, linesInAreas: 0, pictures: 0 };
  const shapes: FileShape[] = [];
  let number = 0;

  function take({ polygons, lines, hasPin, ...labels }: Placemark) {
    if (polygons.length > 0) {
      leftOut.linesInAreas += lines.length;
      shapes.push({ ...labels, number: ++number, kind: 'area', parts: polygons });
    } else if (lines.length > 0) {
      const parts = lines.map((outline) => ({ outline, cutouts: [] }));
      shapes.push({ ...labels, number: ++number, kind: 'distance', parts });
    } else leftOut[hasPin ? 'pins' : 'tooFewPoints']++;
    if (number > MAX_SHAPES) throw tooManyShapes();
  }

  const visitor = visitDocuments(take, () => leftOut.pictures++);
  const sizeBytes = totalBytes(documents);
  for (const document of documents) {
    const xml = createXmlReader(visitor);
    await readText(document, async (text, byteCount) => {
      xml.write(text);
      await onShapes(shapes.splice(0), byteCount / sizeBytes);
    });
    xml.end();
  }
  if (number === 0) throw noShapes();
  return leftOut;
}

/**
 * Streams the shapes of a KML or KMZ, holding only a few at a time. It can throw a `BoundaryRefusal` up to the last byte,
 * so nothing that it gave may be kept until it resolves.
 */
export const readBoundaries = (source: ByteSource, onShapes: OnShapes): Promise<LeftOut> =>
  readShapes(source, onShapes).catch((error) => Promise.reject(error instanceof DamagedZip ? damaged() : error));
