import { openBackup, REFUSALS } from '@/domain/backup/openBackup';
import type { Units } from '@/domain/units';
import { restoreBackup } from '@/services/backup/restoreBackup';
import { importGeoPdf, type GeoPdfOptions } from '@/services/geopdf/importGeoPdf';
import type { ImportJob, ImportReport } from '@/types/import';
import { Refusal } from '@/utils/refusal';

export async function importFile(
  job: ImportJob,
  options: GeoPdfOptions & { units: Units; backupOnly?: boolean },
): Promise<ImportReport> {
  const backup = await openBackup(job.file);
  if (backup) return { lines: await restoreBackup(job.account, backup, job.onProgress) };
  if (options.backupOnly) throw new Refusal(REFUSALS.foreign);
  return importGeoPdf(job, options);
}
