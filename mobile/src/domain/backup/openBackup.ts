// Reads a backup file. Whatever it gives has passed its checksum and its schema, and anything else is a refusal.
import type { ZodType } from 'zod';
import { DamagedZip, openZip, startsAsZip, unzipped, type ZipEntry } from '@/domain/zip';
import type { ByteSource } from '@/types/files';
import { Refusal } from '@/utils/refusal';
import {
  FILE_STEM,
  GEOPDFS_FOLDER,
  INDEX_PATH,
  indexSchema,
  shapesPath,
  shapesSchema,
  VERSION,
  versionSchema,
  type BackupIndex,
  type BackupShape,
} from './format';

export const REFUSALS = {
  foreign: 'This file is not a Field Mapping backup. For a KML or a GeoPDF, use Import in the Library.',
  damaged: 'This backup is cut off or damaged, so nothing was restored. Copy it to this device again.',
  wrapped: 'This zip holds a backup that is too large to open from inside it. Unzip it, then restore the backup.',
  newer: 'This backup was made by a newer version. Update the app, then restore it.',
};

/** Far more than the app writes: an index of 400,000 records, or one shape of a million points. */
const MAX_JSON_BYTES = 128 * 2 ** 20;

/** A zip inside a zip has to be held in memory. */
const MAX_INNER_BYTES = 64 * 2 ** 20;

/** These names become paths on the device, so no others are taken. */
const GEOPDF_FILE = new RegExp(`^${GEOPDFS_FOLDER}/(\\d+)/(source\\.pdf|tiles/[\\d-]+)$`);

/** A few GeoPDFs have more tiles than any other zip may have files. Zipped again, the paths may have backslashes. */
const TILE_PATH = new RegExp(String.raw`${GEOPDFS_FOLDER}[/\\]\d+[/\\]tiles[/\\]`);

export interface Backup {
  index: BackupIndex;
  /** For each of the index's GeoPDFs, its files, named from its own folder. */
  geoPdfFiles: ZipEntry[][];
  /** Gives the shapes a batch at a time. `first` is the position of the batch's first measurement in the index. */
  readShapes(onBatch: (shapes: BackupShape[], first: number) => Promise<void>): Promise<void>;
}

function refuse(reason: keyof typeof REFUSALS): never {
  throw new Refusal(REFUSALS[reason]);
}

const refuseIfDamaged = (error: unknown) =>
  error instanceof DamagedZip || error instanceof SyntaxError ? refuse('damaged') : Promise.reject(error);

async function readJson(entry: ZipEntry | undefined): Promise<unknown> {
  if (!entry || entry.sizeBytes > MAX_JSON_BYTES) refuse('damaged');
  const decoder = new TextDecoder();
  const pieces: string[] = [];
  return entry
    .read((bytes) => void pieces.push(decoder.decode(bytes, { stream: true })))
    .then(() => JSON.parse(pieces.join('')))
    .catch(refuseIfDamaged);
}

const checked = <T>(value: unknown, schema: ZodType<T>): T => schema.safeParse(value).data ?? refuse('damaged');

/** The index is the first entry, and a zip's first name starts at byte 30. So a file that is cut off still shows it. */
const startsAsBackup = async (file: ByteSource) =>
  String.fromCharCode(...(await file.read(30, INDEX_PATH.length))) === INDEX_PATH;

const fileNameOf = ({ name }: ZipEntry) => name.split('/').at(-1)!;

/** By their paths from the index, which lies in a folder if the backup was unzipped and zipped again. */
function fromIndex(entries: ZipEntry[]): Map<string, ZipEntry> | null {
  const root = entries.find((entry) => fileNameOf(entry) === INDEX_PATH)?.name.slice(0, -INDEX_PATH.length);
  if (root === undefined) return null;
  const inside = entries.filter(({ name }) => name.startsWith(root));
  return new Map(inside.map((entry) => [entry.name.slice(root.length), entry]));
}

/** Cloud drives and mail programs put what they send in a zip of their own. A Mac adds a "._" twin of each file. */
async function readEntries(file: ByteSource, isInner = false): Promise<Map<string, ZipEntry> | null> {
  const entries = await openZip(file, TILE_PATH).catch((error) =>
    error instanceof DamagedZip ? [] : Promise.reject(error),
  );
  const found = fromIndex(entries) ?? ((await startsAsBackup(file)) ? refuse('damaged') : null);
  const zips = entries.filter((entry) => /^(?!\._).*\.zip$/i.test(fileNameOf(entry)));
  const named = zips.find((entry) => fileNameOf(entry).startsWith(FILE_STEM));
  const inner = named ?? zips[0];
  if (found || isInner || !inner) return found;
  if (inner.sizeBytes > MAX_INNER_BYTES) return named ? refuse('wrapped') : null;
  const source = await unzipped(inner).catch(() => null);
  return source && readEntries(source, true);
}

function findGeoPdfFiles(entries: Map<string, ZipEntry>, { geoPdfs }: BackupIndex): ZipEntry[][] {
  const files = geoPdfs.map((): ZipEntry[] => []);
  for (const [path, { sizeBytes, read }] of entries) {
    const [, position, name] = GEOPDF_FILE.exec(path) ?? [];
    if (name) files[Number(position)]?.push({ name, sizeBytes, read: (take) => read(take).catch(refuseIfDamaged) });
  }
  if (geoPdfs.some(({ fileCount }, position) => files[position]!.length !== fileCount)) refuse('damaged');
  return files;
}

/** `null` for a file of another kind. */
export async function openBackup(file: ByteSource): Promise<Backup | null> {
  if (!(await startsAsZip(file))) return null;
  const entries = await readEntries(file);
  if (!entries) return null;
  const json = await readJson(entries.get(INDEX_PATH));
  if (checked(json, versionSchema).version > VERSION) refuse('newer');
  const index = checked(json, indexSchema);

  return {
    index,
    geoPdfFiles: findGeoPdfFiles(entries, index),
    async readShapes(onBatch) {
      const count = index.measurements.length;
      for (let batch = 0, first = 0; first < count; batch++) {
        const shapes = checked(await readJson(entries.get(shapesPath(batch))), shapesSchema);
        if (first + shapes.length > count) refuse('damaged');
        await onBatch(shapes, first);
        first += shapes.length;
      }
    },
  };
}
