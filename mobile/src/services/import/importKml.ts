import { createFolderPlan } from '@/domain/boundaries/folderPlan';
import { summaryLines } from '@/domain/boundaries/summary';
import { surveyBoundaries, type MeasuredShape } from '@/domain/boundaries/survey';
import { endOf, MAX_LEVELS } from '@/domain/library/folderTree';
import { quoted } from '@/domain/library/wording';
import { summaryOf } from '@/domain/shapeSummary';
import type { Units } from '@/domain/units';
import { write, type Sql } from '@/services/storage/database';
import { createIdSeries } from '@/services/storage/idSeries';
import { freeFolderName, insertNodes, type NewNode } from '@/services/storage/library/nodes';
import { offerRemoval } from '@/services/storage/library/offers';
import { attachMeasurements, sizeOf } from '@/services/storage/library/shapeRows';
import { readPath } from '@/services/storage/library/tree';
import { writeShapes } from '@/services/storage/shapes';
import type { ImportJob, ImportReport } from '@/types/import';
import { createProgress } from '@/utils/progress';

/** The part of the progress bar that the first reading fills. */
const SURVEY_SHARE = 0.15;

function nodeOf({ kind, parts, name, notes, measured }: MeasuredShape, folderId: string | null, newId: () => string) {
  const shape = summaryOf({ id: newId(), kind, method: 'imported', parts }, measured);
  return { id: newId(), kind, name, notes, folderId, parts, shape, ...sizeOf(shape) };
}

async function store(sql: Sql, account: string, folders: NewNode[], measurements: ReturnType<typeof nodeOf>[]) {
  const shapes = measurements.map(({ shape, parts }) => ({ id: shape.id, parts }));
  await insertNodes(sql, account, [...folders, ...measurements]);
  await writeShapes(sql, shapes);
  await attachMeasurements(sql, measurements);
}

/** Adds all of a KML or KMZ or none of it, with one Undo. Several shapes go in a folder named `title`. */
export async function importKml(job: ImportJob, title: string, units: Units): Promise<ImportReport> {
  const { account, onProgress } = job;
  const advance = createProgress(1, onProgress);
  const { shapeCount, measureAll } = await surveyBoundaries(job.file, (share) => advance(SURVEY_SHARE * share));

  return write(['library'], async (sql) => {
    const path = await readPath(sql, account, job.folderId);
    const top = { id: endOf(path), room: MAX_LEVELS - path.length };
    const newId = createIdSeries();
    const plan = createFolderPlan(top, shapeCount > 1 ? title : '', newId);
    const outermost: NonNullable<ImportReport['added']>[] = [];

    const totals = await measureAll(async (shapes, share) => {
      await advance((1 - SURVEY_SHARE) * share);
      if (shapes.length === 0) return;
      const measurements = shapes.map((shape) => nodeOf(shape, plan.idOf(shape.folder), newId));
      const folders = plan.pending.splice(0).map((folder) => ({ ...folder, kind: 'folder' as const }));
      // Only the outermost folder can meet one of its name.
      if (folders[0]?.folderId === top.id)
        folders[0].name = await freeFolderName(sql, account, top.id, folders[0].name);
      for (const { id, kind, folderId } of [...folders, ...measurements]) {
        if (folderId === top.id) outermost.push({ id, kind, folderId });
      }
      await store(sql, account, folders, measurements);
    });

    const ids = outermost.map(({ id }) => id);
    await offerRemoval(sql, account, `Imported ${quoted(title)}`, ids);
    onProgress(1);
    const lines = summaryLines(
      { ...totals, shortened: totals.shortened + plan.shortened, tooDeep: plan.tooDeep },
      units,
    );
    // At the deepest level there is no room for a folder of their own.
    const around = { id: top.id!, kind: 'folder' as const, folderId: endOf(path.slice(0, -1)) };
    return { lines, added: outermost.length > 1 ? around : outermost[0] };
  });
}
