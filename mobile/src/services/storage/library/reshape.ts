// Split and Merge: new areas in the place of old ones, under one Undo.
import { randomUUID } from 'expo-crypto';
import { ringsOf } from '@/domain/geodesy/parts';
import { endOf } from '@/domain/library/folderTree';
import { cleanName } from '@/domain/library/names';
import { merged } from '@/domain/reshape/combine';
import { describeMerge } from '@/domain/reshape/wording';
import { summaryOf } from '@/domain/shapeSummary';
import type { Units } from '@/domain/units';
import type { Measurement, MeasurementMethod } from '@/types/measurement';
import type { Part } from '@/types/shape';
import { Refusal } from '@/utils/refusal';
import { sumOf } from '@/utils/sumOf';
import { write, type Sql } from '../database';
import { readShapes, writeShapes } from '../shapes';
import { replaceMeasurements } from './changes';
import { readFiledMeasurements } from './measurements';
import { idsOf, readPath } from './tree';

export type Details = Pick<Measurement, 'name' | 'notes' | 'folderId'>;

function methodOf(sources: Measurement[], parts: Part[]): MeasurementMethod {
  if (ringsOf('area', parts).some((ring) => ring.some(({ accuracyM }) => accuracyM !== null))) return 'gpsEdited';
  return sources.every(({ method }) => method === 'imported') ? 'imported' : 'manual';
}

/**
 * Refuses if one of `sources` is no longer as the user saw it. The new areas take the date of the latest source, since
 * that is when their ground was measured.
 */
export async function replaceAreas(
  sql: Sql,
  account: string,
  sources: Measurement[],
  areas: (Details & { parts: Part[] })[],
  describe: (totalM2: number) => string,
): Promise<void> {
  const stored = new Map((await readFiledMeasurements(sql, account, idsOf(sources))).map((row) => [row.id, row]));
  if (sources.some(({ id, shapeId }) => stored.get(id)?.shapeId !== shapeId))
    throw new Refusal('An area has been changed or deleted meanwhile. Nothing was saved.');

  const createdAt = sources.reduce((latest, source) => (source.createdAt > latest ? source.createdAt : latest), '');
  const shapes = areas.map((area) => ({ ...area, id: randomUUID(), method: methodOf(sources, area.parts) }));
  await writeShapes(sql, shapes);
  const added = shapes.map(({ parts, method, ...row }) => ({
    ...row,
    createdAt,
    shape: summaryOf({ id: row.id, kind: 'area', method, parts }),
  }));
  const summary = describe(sumOf(added, ({ shape }) => shape.figures.areaM2!));
  await replaceMeasurements(sql, account, { summary, removedIds: idsOf(sources), added });
}

export const mergeAreas = (account: string, sources: Measurement[], details: Details, units: Units): Promise<void> =>
  write(['library'], async (sql) => {
    const shapeIds = sources.map(({ shapeId }) => shapeId);
    const parts = merged((await readShapes(sql, shapeIds)).map((shape) => shape.parts));
    if (parts.length === 0) throw new Refusal('These areas enclose no ground.');
    const folderId = endOf(await readPath(sql, account, details.folderId));
    const beforeM2 = sumOf(sources, ({ figures }) => figures.areaM2!);
    await replaceAreas(sql, account, sources, [{ ...details, folderId, parts }], (afterM2) =>
      describeMerge(sources.length, cleanName(details.name), beforeM2, afterM2, units),
    );
  });
