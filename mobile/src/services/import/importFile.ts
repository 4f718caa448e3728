import type { Units } from '@/domain/units';
import { importGeoPdf, type GeoPdfOptions } from '@/services/geopdf/importGeoPdf';
import type { ImportJob, ImportReport } from '@/types/import';

export async function importFile(job: ImportJob, options: GeoPdfOptions & { units: Units }): Promise<ImportReport> {
  return importGeoPdf(job, options);
}
