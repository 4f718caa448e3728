import { randomUUID } from 'expo-crypto';
import { planMerge, type MergePlan } from '@/domain/backup/merge';
import type { Backup } from '@/domain/backup/openBackup';
import { restoreLines } from '@/domain/backup/wording';
import { FILE_WORK, fileWork, shapeWork } from '@/domain/backup/work';
import type { ZipEntry } from '@/domain/zip';
import { listStoredMaps, moveStoredMap } from '@/services/geopdf/files';
import { whileImporting } from '@/services/geopdf/sweep';
import { read, storedChanges, write, type Sql } from '@/services/storage/database';
import { readLocalRows } from '@/services/storage/library/origins';
import { expireOperation, undoHeldDeletions } from '@/services/storage/library/undo';
import { adoptSettings } from '@/services/storage/settings';
import { batches } from '@/utils/batches';
import { createProgress, type Advance } from '@/utils/progress';
import { sumOf } from '@/utils/sumOf';
import { writeMapFile } from './mapFiles';
import { storeRecords } from './storeRecords';

/** Each plan that it makes gives a record the same new id. */
function createPlanner(account: string, { index }: Backup) {
  const ids = new Map<object, string>();
  const newId = (record: object) => ids.get(record) ?? ids.set(record, randomUUID()).get(record)!;
  return async (sql: Sql) => planMerge(index, await readLocalRows(sql, account), newId);
}

/**
 * The GeoPDFs that are new, or whose record is here without its files. Those are unzipped under another id at first,
 * since half of their files would pass for the whole.
 */
async function findWantedMaps({ geoPdfFiles }: Backup, { geoPdfs }: MergePlan) {
  const stored = new Set(await listStoredMaps());
  return geoPdfs
    .map(({ id, outcome }, at) => ({ id, firstId: outcome === 'add' ? id : randomUUID(), files: geoPdfFiles[at]! }))
    .filter(({ id, files }) => files.length > 0 && !stored.has(id));
}

/** Storing a tile in a browser is mostly waiting. */
const FILES_AT_ONCE = 16;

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

/**
 * Adds a backup to the account's library, and resolves to the lines of its report. The files come first and the
 * records in one transaction, so a restore that ends early leaves only files that the sweep removes.
 */
export async function restoreBackup(
  account: string,
  backup: Backup,
  onProgress: (share: number) => void,
): Promise<string[]> {
  const { measurements, settings } = backup.index;
  const makePlan = createPlanner(account, backup);
  const maps = await findWantedMaps(backup, await read(makePlan));
  const work = sumOf(maps, ({ files }) => sumOf(files, fileWork)) + sumOf(measurements, shapeWork);
  const advance = createProgress(work, onProgress);

  return whileImporting(async (spare) => {
    for (const { firstId, files } of maps) await unzipMap(spare(firstId), files, advance);
    const plan = await write([], async (sql) => {
      // Planned afresh, since unzipping may have taken minutes.
      const fresh = await makePlan(sql);
      const undone = await undoHeldDeletions(sql, account, fresh.redundantUndos);
      await storeRecords(sql, account, backup, undone ? await makePlan(sql) : fresh, advance);
      onProgress(1);
      return fresh;
    });

    const refilled = maps.filter(({ id, firstId }) => id !== firstId);
    try {
      for (const { id, firstId } of refilled) await moveStoredMap(firstId, id);
      for (const id of plan.redundantUndos) await expireOperation(account, id);
      return restoreLines(plan, { refilled: refilled.length, settings: await adoptSettings(account, settings) });
    } catch {
      // The records are in, so this must not read as a restore that changed nothing.
      return [...restoreLines(plan), 'Some settings or GeoPDF files could not be stored. Restore again to add them.'];
    } finally {
      storedChanges.emit('library');
    }
  });
}
