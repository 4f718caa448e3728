import {
  FILE_WORK,
  fileWork,
  GEOPDFS_FOLDER,
  INDEX_PATH,
  KML_PATH,
  shapesPath,
  shapeWork,
  VERSION,
  type BackupIndex,
} from '@/domain/backup/format';
import type { Filed } from '@/domain/folderGroups';
import { writeKml } from '@/domain/kml/document';
import { formatCensus, formatRows } from '@/domain/library/wording';
import { formatCount, type Units } from '@/domain/units';
import { writeZip, type ZipOutput } from '@/domain/zipWriter';
import { read } from '@/services/storage/database';
import { createPartsReader, inShortReads } from '@/services/storage/partsReader';
import { readChosenSettings } from '@/services/storage/settings';
import type { NamedFile } from '@/types/files';
import type { Measurement } from '@/types/measurement';
import { settingsOf } from '@/types/settings';
import type { Shape } from '@/types/shape';
import { sumOf } from '@/utils/sumOf';
import { createProgress, type Advance } from '@/utils/timeSlices';
import { listMapFiles } from './mapFiles';
import { readOpenWork } from './openWork';
import { packShape, readBackupShapes, readRecords } from './readRecords';

const workOf = ({ figures }: Measurement) => shapeWork(figures);

const addKml = (zip: ZipOutput, saved: Filed[], open: (Filed & Shape)[], units: Units, advance: Advance) =>
  zip.addText(KML_PATH, async (write) => {
    const readParts = createPartsReader(saved);
    let pending = '';
    async function partsOf(measurement: Measurement) {
      if (pending.length > 2 ** 16) await write(pending).then(() => (pending = ''));
      await advance(workOf(measurement));
      return open.find(({ id }) => id === measurement.id)?.parts ?? readParts(measurement);
    }
    await writeKml(
      { name: 'Field Mapping', measurements: [...saved, ...open], units, partsOf },
      (text) => (pending += text),
    );
    await write(pending);
  });

async function addFiles(zip: ZipOutput, folder: string, files: NamedFile[], advance: Advance): Promise<void> {
  for (const file of files) {
    await advance(FILE_WORK);
    await zip.addFile(`${folder}/${file.name}`, {
      ...file,
      read: (start, length) => advance(length).then(() => file.read(start, length)),
    });
  }
}

type Contents = Pick<BackupIndex, 'folders' | 'geoPdfs'> & { measurements: unknown[] };

/** What a backup holds, the headline first. `open` is the measurement in progress, if there is one. */
function backupLines({ folders, measurements, geoPdfs }: Contents, open: { name: string }[]): string[] {
  const lacking = geoPdfs.filter(({ fileCount }) => fileCount === 0);
  const census = { folder: folders.length, area: measurements.length, geopdf: geoPdfs.length - lacking.length };
  const held = [formatCensus(census), open.length > 0 && 'the measurement in progress'].filter(Boolean);
  return [
    `The backup holds ${held.join(' and ') || 'only your settings'}`,
    open.length > 0 && `That will be restored as ${formatRows(open)}, outside your folders.`,
    lacking.length > 0 && `It lacks the files of ${formatCount(lacking.length, 'GeoPDF')}, since this device has none.`,
  ].filter((line) => line !== false);
}

/**
 * Streams the account's backup to `output`, and resolves to the lines of its report. `onProgress` is given 0 to 1, and
 * cancels by throwing.
 */
export async function writeBackup(
  account: string,
  output: (bytes: Uint8Array) => void,
  onProgress: (share: number) => void,
): Promise<string[]> {
  const { measurements, geoPdfIds, listed } = await read((sql) => readRecords(sql, account));
  const open = await read((sql) => readOpenWork(sql, account));
  const mapFiles: NamedFile[][] = [];
  const whileListing = createProgress(Infinity, onProgress);
  for (const id of geoPdfIds) {
    await whileListing(0);
    mapFiles.push(await listMapFiles(id));
  }
  const index: BackupIndex = {
    version: VERSION,
    createdAt: new Date().toISOString(),
    settings: await readChosenSettings(account),
    ...listed,
    measurements: [
      ...listed.measurements,
      ...open.map(({ id, name, notes, createdAt, updatedAt, figures: { pointCount } }) => ({
        ids: [id],
        folder: null,
        name,
        notes,
        createdAt,
        updatedAt,
        pointCount,
      })),
    ],
    geoPdfs: listed.geoPdfs.map((geoPdf, position) => ({ ...geoPdf, fileCount: mapFiles[position]!.length })),
  };

  // Each shape is written twice: for a restore, and as KML.
  const advance = createProgress(2 * sumOf(measurements, workOf) + sumOf(mapFiles.flat(), fileWork), onProgress);
  await writeZip(output, async (zip) => {
    const addJson = (path: string, value: object) => zip.addText(path, (write) => write(JSON.stringify(value)));
    await addJson(INDEX_PATH, index);
    const shapeBatches = inShortReads(measurements);
    for (const [number, batch] of shapeBatches.entries()) {
      await addJson(shapesPath(number), await read((sql) => readBackupShapes(sql, batch)));
      await advance(sumOf(batch, workOf));
    }
    if (open.length > 0) await addJson(shapesPath(shapeBatches.length), open.map(packShape));
    await addKml(zip, measurements, open, settingsOf(index.settings).units, advance);
    for (const [position, files] of mapFiles.entries())
      await addFiles(zip, `${GEOPDFS_FOLDER}/${position}`, files, advance);
  });
  onProgress(1);
  return backupLines({ ...index, measurements }, open);
}
