// The .shp and .shx of Esri's "Shapefile Technical Description" (1998).
import { TextDecoder } from '@exodus/bytes/encoding.js';
import { unzipped, type ZipEntry } from '@/domain/zip';
import type { ByteSource } from '@/types/files';
import type { Point } from '@/types/measurement';
import { sumOf } from '@/utils/sumOf';
import { openTable, startsAsTable } from './dbf';
import type { Feature, Geometry, Listener, ReadLayer } from './feature';
import { placeByWkt, placeInDegrees, type Place } from './grids';
import { asLine, asRing } from './points';
import { damaged, MAX_SHAPE_POINTS, tooManyPoints } from './refusals';
import { partsOfRings } from './ringNesting';

const FILE_CODE = 9994;
const HEADER_BYTES = 100;
const RECORD_HEADER_BYTES = 8;
/** The last digit of a shape type. Its variant with heights (Z) is 10 higher, and that with measures (M) 20 higher. */
const [POINT, LINE, POLYGON, POINTS] = [1, 3, 5, 8];
const [NULL_SHAPE, MULTIPATCH] = [0, 31];
/** About a tenth of a second of a phone's measuring. */
const PIECE_BYTES = 2 ** 15;

const viewOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
const hasFileCode = (file: DataView) => file.byteLength >= HEADER_BYTES && file.getInt32(0) === FILE_CODE;
/** The format counts lengths in words of two bytes. */
const lengthAt = (file: DataView, at: number) => 2 * file.getUint32(at);
/** A copy, since a typed array must start at a multiple of 8 bytes. Phones are little-endian, as these numbers are. */
const doublesAt = ({ buffer, byteOffset }: DataView, at: number, count: number) =>
  new Float64Array(buffer.slice(byteOffset + at, byteOffset + at + 8 * count));

export async function startsAsShapefilePart(source: ByteSource): Promise<boolean> {
  const start = viewOf(await source.read(0, HEADER_BYTES));
  return hasFileCode(start) || startsAsTable(start);
}

/** Where each record starts. The .shx is trusted first, since an edit in place leaves old records in the .shp. */
function recordStarts(shp: DataView, shx: DataView | undefined): number[] {
  const file = shx ?? shp;
  if (!hasFileCode(shp) || !hasFileCode(file) || lengthAt(file, 24) > file.byteLength) throw damaged();
  const starts: number[] = [];
  for (let at = HEADER_BYTES; at < lengthAt(file, 24); at += RECORD_HEADER_BYTES + (shx ? 0 : lengthAt(shp, at + 4))) {
    if (at + RECORD_HEADER_BYTES > file.byteLength) throw damaged();
    starts.push(shx ? lengthAt(shx, at) : at);
  }
  return starts;
}

function recordAt(shp: DataView, start: number): DataView {
  const at = start + RECORD_HEADER_BYTES;
  if (start < HEADER_BYTES || at > shp.byteLength || at + lengthAt(shp, start + 4) > shp.byteLength) throw damaged();
  return new DataView(shp.buffer, shp.byteOffset + at, lengthAt(shp, start + 4));
}

/** A line's or a polygon's record is its type, a box, two counts, each path's first index, the points, and any heights. */
function readPaths(record: DataView, type: number, placeOf: () => Place): Feature['geometry'] {
  if (record.byteLength < 44) throw damaged();
  const [pathCount, pointCount] = [record.getUint32(36, true), record.getUint32(40, true)];
  const pointsAt = 44 + 4 * pathCount;
  const heightsAt = pointsAt + 16 * pointCount + 16;
  if (pointsAt + 16 * pointCount > record.byteLength) throw damaged();
  const isPolygon = type % 10 === POLYGON;
  if (pointCount - (isPolygon ? pathCount : 0) > MAX_SHAPE_POINTS || pathCount > MAX_SHAPE_POINTS)
    throw tooManyPoints();
  if (pointCount === 0) return null;
  const hasHeights = type > 10 && type < 20 && heightsAt + 8 * pointCount <= record.byteLength;
  const firstOf = (path: number) => (path < pathCount ? record.getUint32(44 + 4 * path, true) : pointCount);

  function pathAt(path: number): Point[] {
    const [first, end] = [firstOf(path), firstOf(path + 1)];
    if (first > end || end > pointCount || firstOf(0) > 0) throw damaged();
    const place = placeOf();
    const count = end - first;
    const xy = doublesAt(record, pointsAt + 16 * first, 2 * count);
    const heights = hasHeights ? doublesAt(record, heightsAt + 8 * first, count) : null;
    const points = new Array<Point>(count);
    for (let index = 0; index < count; index++) {
      points[index] = place(xy[2 * index]!, xy[2 * index + 1]!, heights ? heights[index]! : NaN);
    }
    return points;
  }

  return (): Geometry => {
    const kept: Point[][] = [];
    for (let path = 0; path < pathCount; path++) {
      const points = (isPolygon ? asRing : asLine)(pathAt(path));
      if (points) kept.push(points);
    }
    return isPolygon ? { polygons: partsOfRings(kept), lines: [] } : { polygons: [], lines: kept };
  };
}

function readRecord(record: DataView, placeOf: () => Place): Pick<Feature, 'isPin' | 'geometry'> {
  const type = record.byteLength < 4 ? NULL_SHAPE : record.getUint32(0, true);
  if (type === NULL_SHAPE || type === MULTIPATCH) return { isPin: false, geometry: null };
  if (type > MULTIPATCH || ![POINT, LINE, POLYGON, POINTS].includes(type % 10)) throw damaged();
  const isPin = type % 10 === POINT || type % 10 === POINTS;
  return { isPin, geometry: isPin ? null : readPaths(record, type, placeOf) };
}

async function openShapefile(files: Map<string, ZipEntry>, { onPiece }: Listener) {
  async function bytesOf(extension: string): Promise<Uint8Array> {
    const file = files.get(extension);
    if (!file) return new Uint8Array();
    const read: ZipEntry['read'] = (onChunk) => file.read((chunk) => onPiece(0).then(() => onChunk(chunk)));
    return (await unzipped({ ...file, read })).read(0, file.sizeBytes);
  }
  const textOf = async (extension: string) => new TextDecoder().decode(await bytesOf(extension)).trim();

  const [shp, shx, dbf] = [viewOf(await bytesOf('shp')), await bytesOf('shx'), await bytesOf('dbf')];
  const starts = recordStarts(shp, shx.length > 0 ? viewOf(shx) : undefined);
  // An index that names one record again and again would make a small file endless.
  if (sumOf(starts, (start) => recordAt(shp, start).byteLength) > shp.byteLength) throw damaged();
  const table = dbf.length > 0 ? openTable(dbf, (await textOf('cpg')) || (await textOf('cst'))) : null;
  // Rows and shapes are paired only by their order.
  if (table?.rowCount && table.rowCount !== starts.length) throw damaged();
  return { shp, starts, table: table?.rowCount ? table : null, wkt: await textOf('prj') };
}

/** `files` are the layer's, by their extension. They stay in memory between the readings. */
export function shapefileLayer(files: Map<string, ZipEntry>): ReadLayer {
  let opened: Awaited<ReturnType<typeof openShapefile>> | undefined;
  return async (listener) => {
    const { shp, starts, table, wkt } = (opened ??= await openShapefile(files, listener));
    // A layer of pins needs no coordinate system, so a bad one is refused only when a point has to be converted.
    let place: Place | undefined;
    const placeOf = () => (place ??= wkt ? placeByWkt(wkt) : placeInDegrees('.prj file'));
    let [pieceBytes, pieceRows] = [0, 0];
    for (let row = 0; row < starts.length; row++) {
      const record = recordAt(shp, starts[row]!);
      const attributes = table ? table.rowAt(row) : new Map();
      if (attributes) listener.onFeature({ attributes, ...readRecord(record, placeOf) });
      pieceRows++;
      pieceBytes += RECORD_HEADER_BYTES + record.byteLength;
      if (pieceBytes < PIECE_BYTES && row + 1 < starts.length) continue;
      await listener.onPiece(pieceRows / starts.length);
      [pieceBytes, pieceRows] = [0, 0];
    }
  };
}
