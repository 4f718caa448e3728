import { FILE_WORK, fileWork, shapeWork, type BackupRecord } from '@/domain/backup/format';
import type { Backup } from '@/domain/backup/openBackup';
import { boundsAround } from '@/domain/geodesy/bounds';
import { mapRings } from '@/domain/geodesy/parts';
import { boxKey, type Entry } from '@/domain/merge/entry';
import { unpackPoint } from '@/domain/packedPoint';
import { formatCount } from '@/domain/units';
import type { ZipEntry } from '@/domain/zip';
import { listStoredMaps, moveStoredMap } from '@/services/geopdf/files';
import { insertGeoPdfRow } from '@/services/geopdf/records';
import { whileImporting } from '@/services/geopdf/sweep';
import { listArrivals, planMerge, storeMerge, type ReadArrivals } from '@/services/import/merge';
import { storedChanges, write } from '@/services/storage/database';
import { createIdSeries } from '@/services/storage/idSeries';
import { adoptPreference } from '@/services/storage/preferences';
import { compareSettings, readSettings, writeSettings } from '@/services/storage/settings';
import type { ImportJob, ImportReport } from '@/types/import';
import { batches } from '@/utils/batches';
import { sumOf } from '@/utils/sumOf';
import { createProgress, type Advance } from '@/utils/timeSlices';
import { writeMapFile } from './mapFiles';

/** The part of the progress bar that comes before the question. */
const COMPARING = 0.2;
/** Storing a tile in a browser is mostly waiting. */
const FILES_AT_ONCE = 16;

/** Gives the records ids of their own, since another account on the device may hold the same ones. */
function recordsOf({ index, geoPdfFiles, readShapes }: Backup) {
  const newId = createIdSeries();
  const folderIds = index.folders.map(newId);
  const placed = <T extends BackupRecord>(record: T, id = newId()) => ({
    ...record,
    id,
    folderId: record.folder === null ? null : folderIds[record.folder]!,
  });

  const readArrivals: ReadArrivals = (take) =>
    readShapes((shapes, first) => {
      const arrivals = shapes.map(({ parts, ...summary }, at) => ({
        record: { ...placed(index.measurements[first + at]!), kind: summary.kind },
        shape: { ...summary, id: newId(), parts: mapRings('area', parts, (ring) => ring.map(unpackPoint)) },
      }));
      return take(arrivals, shapes.length / index.measurements.length);
    });

  return {
    folders: index.folders.map((folder, at): Entry => ({
      ...placed(folder, folderIds[at]),
      kind: 'folder',
      notes: '',
      digest: '',
    })),
    maps: index.geoPdfs.map((map, at) => ({
      ...placed(map),
      kind: 'geopdf' as const,
      notes: '',
      digest: boxKey(map.bounds),
      files: geoPdfFiles[at]!,
    })),
    readArrivals,
  };
}

async function unzipMap(id: string, files: ZipEntry[], advance: Advance): Promise<void> {
  async function unzip(file: ZipEntry) {
    await advance(FILE_WORK);
    await writeMapFile(id, {
      ...file,
      read: (take) => file.read((bytes) => advance(bytes.length).then(() => take(bytes))),
    });
  }
  for (const batch of batches(files, FILES_AT_ONCE)) {
    const writes = batch.map(unzip);
    // A failure waits for the rest, or they would land after the sweep.
    await Promise.all(writes).finally(() => Promise.allSettled(writes));
  }
}

/** Stores what lies outside the records' transaction. Resolves to its lines of the report. */
async function finishRestore(
  account: string,
  { index }: Backup,
  refills: { id: string; ownerId: string }[],
  { taken, keptCount }: Awaited<ReturnType<typeof compareSettings>>,
) {
  try {
    for (const { id, ownerId } of refills) await moveStoredMap(id, ownerId);
    if (index.sortOrder) await write([], (sql) => adoptPreference(sql, account, 'sortOrder', index.sortOrder));
    if (taken) await writeSettings(account, taken).then(() => storedChanges.emit('settings'));
    return [
      refills.length > 0 && `Brought back the files of ${formatCount(refills.length, 'GeoPDF')}.`,
      taken && `Restored ${formatCount(Object.keys(taken).length, 'setting')}.`,
      keptCount > 0 && `Kept ${formatCount(keptCount, 'setting')} that you chose differently here.`,
    ].filter((line) => typeof line === 'string');
  } catch {
    // The records are in, so this must not read as a restore that changed nothing.
    return ['Some settings or GeoPDF files could not be stored. Restore again to add them.'];
  } finally {
    storedChanges.emit('library');
  }
}

/** Merges a backup into the account's library. The files come before the records, and the sweep removes any left over. */
export async function restoreBackup(job: ImportJob, backup: Backup): Promise<ImportReport> {
  const advance = createProgress(1, job.onProgress);
  const { folders, maps, readArrivals } = recordsOf(backup);
  const { records, readAgain } = await listArrivals(readArrivals, (share) => advance(COMPARING * share));
  const { units } = await readSettings(job.account);
  const plan = await planMerge({ ...job, units }, 'backup', [...folders, ...records, ...maps], () => advance(0));
  const settings = await compareSettings(job.account, backup.index.settings);

  const addedIds = new Set(plan.added.map(({ id }) => id));
  const newMaps = maps.filter(({ id }) => addedIds.has(id));
  const stored = new Set(await listStoredMaps());
  // These are unzipped under the record's id at first, since half of a map's files would pass for the whole.
  const refills = maps.flatMap((map) => {
    const owner = plan.pairs.find(([record, row]) => record.id === map.id && row.digest === map.digest)?.[1];
    return owner && !stored.has(owner.id) && map.files.length > 0 ? { ...map, ownerId: owner.id } : [];
  });
  const wanted = [...newMaps, ...refills];
  const shapesWork = sumOf(backup.index.measurements, shapeWork);
  const barPerWork = (1 - COMPARING) / (1 + shapesWork + sumOf(wanted, ({ files }) => sumOf(files, fileWork)));

  return whileImporting(async (spare) => {
    for (const { id, files } of wanted) await unzipMap(spare(id), files, (work) => advance(barPerWork * work));
    await storeMerge(job, plan, {
      summary: 'Restored a backup',
      settings: settings.taken,
      readArrivals: readAgain,
      advance: (share) => advance(barPerWork * shapesWork * share),
      async attachMaps(sql, nodes) {
        for (const map of newMaps) if (nodes.some(({ id }) => id === map.id)) await insertGeoPdfRow(sql, map);
      },
    });
    const lacking = newMaps.filter(({ files }) => files.length === 0).length;
    const changed = [...plan.added, ...plan.refiled].filter(
      ({ bounds, folderId }) => bounds && folderId !== plan.asideId,
    );
    const boxes = (changed.length > 0 ? changed : [...records, ...maps]).map(({ bounds }) => bounds!);
    return {
      lines: [
        ...plan.lines,
        ...(lacking > 0
          ? [`The backup has no files for ${formatCount(lacking, 'GeoPDF')}. Import the PDF again.`]
          : []),
        ...(await finishRestore(job.account, backup, refills, settings)),
      ],
      shown: boxes.length > 0 ? { fit: boundsAround(boxes) } : undefined,
    };
  });
}
