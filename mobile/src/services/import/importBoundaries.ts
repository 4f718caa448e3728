import { createFolderPlan } from '@/domain/boundaries/folderPlan';
import { summaryLines } from '@/domain/boundaries/summary';
import { surveyBoundaries } from '@/domain/boundaries/survey';
import { boundsAround } from '@/domain/geodesy/bounds';
import { endOf, MAX_LEVELS } from '@/domain/library/folderTree';
import { quoted } from '@/domain/library/wording';
import { recogniseImport } from '@/domain/merge/earlierImport';
import { summaryOf } from '@/domain/shapeSummary';
import type { Units } from '@/domain/units';
import { read } from '@/services/storage/database';
import { createIdSeries } from '@/services/storage/idSeries';
import { readPath } from '@/services/storage/library/tree';
import type { ImportJob, ImportReport } from '@/types/import';
import { createProgress } from '@/utils/timeSlices';
import { listArrivals, planMerge, storeMerge, type ReadArrivals } from './merge';

/** The parts of the progress bar. */
const [SURVEYING, MEASURING, STORING] = [0.15, 0.35, 0.5];

/** Adds what is new in a file of boundaries, or nothing, with one Undo. Several shapes go in a folder named `title`. */
export async function importBoundaries(job: ImportJob, title: string, units: Units): Promise<ImportReport> {
  const advance = createProgress(1, job.onProgress);
  const { shapeCount, measureAll } = await surveyBoundaries(job.file, (share) => advance(SURVEYING * share));
  const path = await read((sql) => readPath(sql, job.account, job.folderId));
  const top = { id: endOf(path), room: MAX_LEVELS - path.length };
  const newId = createIdSeries();
  const folderPlan = createFolderPlan(top, shapeCount > 1 ? title : '', newId);

  let fileLines: string[] = [];
  const readArrivals: ReadArrivals = async (take) => {
    const totals = await measureAll((shapes, share) => {
      const arrivals = shapes.map(({ folder, kind, name, notes, parts, measured }) => ({
        record: { id: newId(), ids: [], kind, name, notes, folderId: folderPlan.idOf(folder) },
        shape: { ...summaryOf({ id: newId(), kind, method: 'imported', parts }, measured), parts },
      }));
      return take(arrivals, share);
    });
    const { shortened, tooDeep } = folderPlan;
    fileLines = summaryLines({ ...totals, shortened: totals.shortened + shortened, tooDeep }, units);
  };
  const { records, readAgain } = await listArrivals(readArrivals, (share) => advance(MEASURING * share));

  const folders = folderPlan.folders.map((folder) => ({
    ...folder,
    kind: 'folder' as const,
    ids: [folder.id],
    notes: '',
    digest: '',
  }));
  const given = [...folders, ...records];
  const plan = await planMerge(
    { ...job, units },
    'file',
    given,
    () => advance(0),
    (local) => recogniseImport(local, given, top.id, title),
  );
  await storeMerge(job, plan, {
    summary: `Imported ${quoted(title)}`,
    readArrivals: readAgain,
    advance: (share) => advance(STORING * share),
  });

  // The first record is the file's folder, or its only shape. At the deepest level there is no room for a folder.
  const { id } = given[0]!;
  const shown =
    plan.pairs.find(([record]) => record.id === id)?.[1] ??
    [...plan.addedFolders, ...plan.added].find((row) => row.id === id);
  const [headline, ...remarks] = fileLines;
  return {
    lines: plan.allNew ? fileLines : [...plan.lines, `In the file: ${headline}.`, ...remarks],
    shown:
      folders.length === 0 && records.length > 1
        ? { id: top.id! }
        : (shown ?? { fit: boundsAround(records.map(({ bounds }) => bounds!)) }),
  };
}
