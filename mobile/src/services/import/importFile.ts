import { openBackup, REFUSALS } from '@/domain/backup/openBackup';
import { HEADER_BYTES, startsAsPdf } from '@/domain/georeference/limits';
import type { Units } from '@/domain/units';
import { startsAsZip } from '@/domain/zip';
import { restoreBackup } from '@/services/backup/restoreBackup';
import { titleOf } from '@/services/files/pickedFile';
import { importGeoPdf, type GeoPdfOptions } from '@/services/geopdf/importGeoPdf';
import type { ImportJob, ImportReport } from '@/types/import';
import { Refusal } from '@/utils/refusal';
import { importBoundaries } from './importBoundaries';

/** Goes by the file's content, since messengers and cloud drives change names and types. */
export async function importFile(
  job: ImportJob,
  options: GeoPdfOptions & { units: Units; backupOnly?: boolean },
): Promise<ImportReport> {
  const { file } = job;
  const backup = await openBackup(file);
  if (backup) return restoreBackup(job, backup);
  if (options.backupOnly) throw new Refusal(REFUSALS.foreign);
  const isPdf = !(await startsAsZip(file)) && startsAsPdf(await file.read(0, HEADER_BYTES));
  return isPdf ? importGeoPdf(job, options) : importBoundaries(job, titleOf(file), options.units);
}
