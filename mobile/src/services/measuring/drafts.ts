import { randomUUID } from 'expo-crypto';
import type { DraftHead, Finished, ManualDraft } from '@/domain/draft/draft';
import { EMPTY_SKETCH, type Sketch } from '@/domain/draft/sketch';
import { summaryOf } from '@/domain/shapeSummary';
import type { MeasurementKind, MeasurementMethod } from '@/types/measurement';
import { read, write, type Sql, type Topic } from '../storage/database';
import { deleteDraft, readDraft, readUndoSteps, writeDraft, writeUndoSteps } from '../storage/drafts';
import { insertMeasurement } from '../storage/library/measurements';
import { trimRing, writePoints } from '../storage/points';
import { freePoints, readParts, writeShapes } from '../storage/shapes';
import { closeWalk, reopenWalk } from './recorder';
import { inTurn } from './turn';

export interface SaveDetails {
  name: string;
  notes: string;
  folderId: string | null;
}

/** The sketch as the database has it, so that a write holds only what differs, also after one has failed. */
let stored: { id: string; sketch: Sketch } | null = null;
/** A late write must not bring back a draft that was saved or discarded. */
const ended = new Set<string>();

export const newDraftHead = (kind: MeasurementKind, method: MeasurementMethod): DraftHead => ({
  id: randomUUID(),
  kind,
  method,
  createdAt: new Date().toISOString(),
});

/** Returns a stored sketch. A stored walk arrives through the recorder's signal instead, like its later changes. */
export async function reopenDraft(account: string): Promise<ManualDraft | null> {
  const draft = await inTurn(() => read((sql) => readDraft(sql, account)));
  if (!draft) return null;
  const { walk, ...head } = draft;
  if (walk) {
    await reopenWalk(account, head);
    return null;
  }
  const sketch = await read(async (sql) => ({
    points: (await readParts(sql, head.id))[0]?.outline ?? [],
    undoSteps: await readUndoSteps(sql, head.id),
  }));
  stored = { id: head.id, sketch };
  return { ...head, method: 'manual', sketch };
}

function sharedStart<T>(a: T[], b: T[]): number {
  const first = a.findIndex((item, index) => item !== b[index]);
  return first < 0 ? a.length : first;
}

export function storeSketch(account: string, { sketch, ...head }: ManualDraft): Promise<void> {
  return inTurn(async () => {
    if (ended.has(head.id)) return;
    const before = stored?.id === head.id ? stored.sketch : EMPTY_SKETCH;
    const samePoints = sharedStart(before.points, sketch.points);
    const sameSteps = sharedStart(before.undoSteps, sketch.undoSteps);
    await write([], async (sql) => {
      await writeDraft(sql, account, { ...head, walk: null });
      const ring = { part: 0, ring: 0 };
      await writePoints(sql, [
        { shapeId: head.id, ...ring, firstSeq: samePoints, points: sketch.points.slice(samePoints) },
      ]);
      await trimRing(sql, head.id, ring, sketch.points.length);
      await writeUndoSteps(sql, head.id, sameSteps, sketch.undoSteps.slice(sameSteps));
    });
    stored = { id: head.id, sketch };
  });
}

function endDraft({ id, method }: DraftHead, topics: Topic[], work: (sql: Sql) => Promise<unknown>): Promise<void> {
  return inTurn(async () => {
    if (ended.has(id)) return;
    await write(topics, async (sql) => {
      await work(sql);
      await deleteDraft(sql, id);
    });
    ended.add(id);
    if (method === 'gps') await closeWalk();
  });
}

/** The draft goes in the transaction that files the measurement, so a failure leaves it as it was. */
export function saveDraft(account: string, result: Finished, details: SaveDetails): Promise<void> {
  const { id, kind, method, createdAt, points } = result;
  const parts = [{ outline: points, cutouts: [] }];
  return endDraft(result, ['library'], async (sql) => {
    if (method === 'manual') await writeShapes(sql, [{ id, parts }]);
    const shape = summaryOf({ id, kind, method, parts }, result);
    await insertMeasurement(sql, account, { id, createdAt, shape, ...details });
  });
}

export const discardDraft = (head: DraftHead): Promise<void> => endDraft(head, [], (sql) => freePoints(sql, [head.id]));
