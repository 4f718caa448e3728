// Finds what can be read in a file or a zip.
import { MAX_FILES, openZip, startsAsZip, TooManyFiles, unzipped, type ZipEntry } from '@/domain/zip';
import type { ByteSource } from '@/types/files';
import { sumOf } from '@/utils/sumOf';
import type { ReadLayer } from './feature';
import { loneShapefilePart, MAX_FILE_BYTES, needsUnzipping, tooManyBytes } from './refusals';
import { shapefileLayer, startsAsShapefilePart } from './shapefile';
import { PIECE_BYTES, textLayer } from './textFile';

export interface Layer {
  /** Its file's path in the zip. */
  path: string;
  /** Empty if it needs no folder of its own. */
  folderName: string;
  sizeBytes: number;
  read: ReadLayer;
}

/** In the order of preference, where a zip holds one layer in several formats. */
const FORMATS = ['shp', 'kml', 'geojson', 'json', 'gpx'];
const SHAPEFILE_PARTS = ['shp', 'shx', 'dbf', 'prj', 'cpg', 'cst'];
/** What a Mac or Windows adds to a zip, a GIS's indexes, styles and metadata, and a KMZ's icons. */
const LITTER =
  /(^|\/)(\._|\.DS_Store$|__MACOSX\/|Thumbs\.db$|wfsrequest\.txt$)|\.(sb[nx]|qix|fix|qpj|qm[dl]|shp\.xml|xsl|png|jpe?g|gif|bmp)$/i;

export const fileNameOf = (path: string): string => path.slice(path.lastIndexOf('/') + 1);
const stemOf = (path: string) => path.replace(/\.[^./]*$/, '');
const extensionOf = (path: string) => path.slice(stemOf(path).length + 1).toLowerCase();
const bytesOf = (files: { sizeBytes: number }[]) => sumOf(files, ({ sizeBytes }) => sizeBytes);

function checkSize(files: { sizeBytes: number }[]): void {
  if (bytesOf(files) > MAX_FILE_BYTES) throw tooManyBytes();
}

/** A zip's files, with those of each zip or KMZ in it in that one's place. */
async function filesOneLevelDeep(zip: ByteSource): Promise<ZipEntry[]> {
  let count = 0;
  async function filesOf(source: ByteSource, folder: string) {
    const files = await openZip(source);
    count += files.length;
    if (count > MAX_FILES) throw new TooManyFiles();
    const named = files.map((file) => ({ ...file, name: folder + file.name.replace(/^\.?\//, '') }));
    return named.filter(({ name }) => !LITTER.test(name));
  }

  const files = await filesOf(zip, '');
  const isArchive = ({ name }: ZipEntry) => /\.(zip|kmz)$/i.test(name);
  checkSize(files.filter(isArchive));
  const found: ZipEntry[][] = [];
  for (const file of files) {
    found.push(isArchive(file) ? await filesOf(await unzipped(file), `${stemOf(file.name)}/`) : [file]);
  }
  return found.flat();
}

/** The files that differ only in their extension, by that extension. */
function namesakes(files: ZipEntry[]): Map<string, ZipEntry>[] {
  const groups = new Map<string, Map<string, ZipEntry>>();
  for (const file of files) {
    const stem = stemOf(file.name).toLowerCase();
    groups.set(stem, (groups.get(stem) ?? new Map()).set(extensionOf(file.name), file));
  }
  return [...groups.values()];
}

/** Each layer gets a folder if there are several. A KML has folders of its own, and a KMZ may be made of many. */
function withFolders(layers: Omit<Layer, 'folderName'>[]): Layer[] {
  const names = layers.map(({ path }) => stemOf(fileNameOf(path)));
  const repeats = new Set(names).size < names.length;
  return layers.map((layer, index) => {
    const needsNone = layers.length === 1 || extensionOf(layer.path) === 'kml';
    return { ...layer, folderName: needsNone ? '' : repeats ? stemOf(layer.path) : names[index]! };
  });
}

async function layersInZip(zip: ByteSource) {
  const files = await filesOneLevelDeep(zip);
  const unread = new Set(files);
  const layers = namesakes(files).flatMap((group) => {
    const format = FORMATS.find((extension) => group.has(extension));
    if (!format) return [];
    const main = group.get(format)!;
    const used = format === 'shp' ? SHAPEFILE_PARTS.flatMap((extension) => group.get(extension) ?? []) : [main];
    for (const file of used) unread.delete(file);
    const read = format === 'shp' ? shapefileLayer(group) : textLayer(main);
    return [{ path: main.name, sizeBytes: bytesOf(used), read }];
  });
  const otherFiles = [...unread].map(({ name }) => name);
  const holds = (extensions: string[]) => otherFiles.some((path) => extensions.includes(extensionOf(path)));
  if (layers.length === 0 && holds(SHAPEFILE_PARTS)) throw loneShapefilePart();
  if (layers.length === 0 && holds(['pdf', 'zip', 'kmz'])) throw needsUnzipping();
  return { layers: withFolders(layers), otherFiles };
}

async function layerOfFile(source: ByteSource): Promise<Layer> {
  if (await startsAsShapefilePart(source)) throw loneShapefilePart();
  const { sizeBytes } = source;
  const read: ZipEntry['read'] = async (onChunk) => {
    for (let at = 0; at < sizeBytes; at += PIECE_BYTES) await onChunk(await source.read(at, PIECE_BYTES));
  };
  return { path: '', folderName: '', sizeBytes, read: textLayer({ name: '', sizeBytes, read }) };
}

/** `otherFiles` are the paths of what a zip holds besides. */
export async function layersIn(source: ByteSource): Promise<{ layers: Layer[]; otherFiles: string[] }> {
  const found = (await startsAsZip(source))
    ? await layersInZip(source)
    : { layers: [await layerOfFile(source)], otherFiles: [] };
  checkSize(found.layers);
  return found;
}
