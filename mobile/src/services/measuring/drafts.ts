// What the user does with the draft, from opening a tool to Save or Discard.
import { randomUUID } from 'expo-crypto';
import {
  draftToEdit,
  draftToSplit,
  holdsWork,
  isBlank,
  isRecording,
  newDraft,
  withEdit,
  type Draft,
  type MeasuringTool,
  type SaveDetails,
} from '@/domain/draft/draft';
import type { Edit } from '@/domain/draft/edits';
import { cutoutDone, finished, type Finished, type KeepAs } from '@/domain/draft/finish';
import { isCutting, latelyPlaced, withoutClosingBends } from '@/domain/draft/sketch';
import { summaryOf } from '@/domain/shapeSummary';
import type { MeasurementKind } from '@/types/measurement';
import { Refusal } from '@/utils/refusal';
import { createSignal } from '@/utils/signal';
import { read, type Sql } from '../storage/database';
import { bringDraftBack, deleteDraft, isSetAside, readDraft, setDraftAside, writeDraft } from '../storage/drafts';
import { insertMeasurement, readMeasurement } from '../storage/library/measurements';
import { replaceShape } from '../storage/library/shapeEdits';
import { readParts, writeShapes } from '../storage/shapes';
import { changeDraft, draftState, setDraft, storeDraft, swapDraft } from './draftStore';
import { endWalkBy, pauseRecording } from './recorder';
import { heightOf, withFoundHeights } from './vertexHeights';

/** Fires when the user asks for the draft, from whichever screen, so that the map puts nothing in its way. */
export const draftWanted = createSignal();

/** A new draft measures what the last one did. */
let lastKind: MeasurementKind = 'area';

/** Both tools add to the same draft. Drawing pauses its walk. */
export async function openTool(tool: MeasuringTool): Promise<void> {
  draftWanted.emit();
  if (tool === 'manual' && isRecording(draftState().draft)) await pauseRecording();
  await setDraft((draft) => {
    if (!draft) return newDraft({ id: randomUUID(), kind: lastKind, tool, createdAt: new Date().toISOString() });
    return draft.tool === tool || isRecording(draft) ? draft : { ...draft, tool };
  });
}

export const closeBlankDraft = (): Promise<void> => setDraft((draft) => (draft && isBlank(draft) ? null : draft));

export function chooseKind(kind: MeasurementKind): Promise<void> {
  lastKind = kind;
  return changeDraft((draft) =>
    draft.kind === kind || isCutting(draft.sketch)
      ? draft
      : { ...draft, kind, sketch: withoutClosingBends(draft.sketch) },
  );
}

export const editDraft = (edit: Edit): Promise<void> =>
  changeDraft((before) => {
    const draft = withEdit(before, edit);
    const [placed] = latelyPlaced(draft.sketch);
    if (placed && 'place' in edit) void heightOf(placed);
    return draft;
  });

export const describeDraft = (details: Partial<SaveDetails>): Promise<void> =>
  changeDraft((draft) => ({ ...draft, details: { ...draft.details, ...details } }));

/** Resolves to what the user should be told about the cut-out, if anything. */
export const closeCutout = () => endWalkBy(cutoutDone);

export const finishDraft = (keepAs?: KeepAs) => endWalkBy((draft, nowMs) => finished(draft, nowMs, keepAs));

/** An edit takes the place of its measurement's shape. If that measurement was deleted, it is saved as a new one. */
export const saveDraft = (result: Finished, details: SaveDetails): Promise<void> =>
  swapDraft(async (sql, account, draft) => {
    if (draft?.id !== result.id) return draft;
    if (draft.sketch !== result.sketch) throw new Refusal('The shape has changed. Check it, and save again.');
    const { id, createdAt, original } = draft;
    await deleteDraft(sql, id);
    const saved = original && (await readMeasurement(sql, account, original.id));
    if (saved && saved.shapeId === original.shapeId && !holdsWork(draft)) return null;

    await writeShapes(sql, [{ id, parts: withFoundHeights(result.parts) }]);
    const shape = summaryOf(result, result);
    const replaced = original && (await replaceShape(sql, account, original.id, shape));
    if (!replaced) await insertMeasurement(sql, account, { id, createdAt, shape, ...details });
    return null;
  });

async function discard(sql: Sql, account: string, draft: Draft | null): Promise<null> {
  if (draft) await (holdsWork(draft) ? setDraftAside(sql, account, draft) : deleteDraft(sql, draft.id));
  return null;
}

/** Asks nothing, and offers an Undo if there was work in the draft. */
export async function discardDraft(): Promise<void> {
  if (isRecording(draftState().draft)) await pauseRecording();
  await swapDraft(discard);
}

/** A draft that was begun since is discarded in its turn, with an Undo of its own. */
export async function undoDiscard(operationId: number): Promise<void> {
  if (!(await read((sql) => isSetAside(sql, operationId)))) return;
  await pauseRecording();
  await swapDraft(async (sql, account, draft) => {
    if (!(await isSetAside(sql, operationId))) return draft;
    await discard(sql, account, draft);
    await bringDraftBack(sql, operationId);
    return readDraft(sql, account);
  });
  draftWanted.emit();
}

/** Opens a copy of a measurement's shape or a line to split it, or goes back to the one that is under way. */
export async function editShape(measurementId: string, purpose: 'edit' | 'split' = 'edit'): Promise<void> {
  await swapDraft(async (sql, account, open) => {
    if (open && holdsWork(open)) {
      if ((purpose === 'edit' ? open.original?.id : open.split?.fieldId) === measurementId) return open;
      throw new Refusal('Another measurement is in progress. Finish or discard it on the map first.');
    }
    const measurement = await readMeasurement(sql, account, measurementId);
    if (!measurement) throw new Refusal('This measurement has been deleted.');
    const draft =
      purpose === 'edit'
        ? draftToEdit(randomUUID(), measurement, await readParts(sql, measurement.shapeId))
        : draftToSplit(randomUUID(), measurement);
    await writeDraft(sql, account, draft, open);
    return draft;
  });
  draftWanted.emit();
}

/** Before a sign-out: the walk waits for its owner, and no work may be left in memory alone. */
export async function putDraftAway(): Promise<void> {
  await pauseRecording();
  await storeDraft();
  if (draftState().unstored)
    throw new Refusal('The measurement in progress could not be stored. Free some space first.');
}
