// What the user does with a draft that is a cut line.
import { withEdit, type Draft, type Splitting } from '@/domain/draft/draft';
import { vertexAt } from '@/domain/draft/sketch';
import type { Slide } from '@/domain/reshape/plan';
import { describeSplit } from '@/domain/reshape/wording';
import type { Measurement } from '@/types/measurement';
import type { Part } from '@/types/shape';
import { deleteDraft } from '../storage/drafts';
import { replaceAreas } from '../storage/library/reshape';
import { changeDraft, swapDraft } from './draftStore';

const withSplit = (draft: Draft, change: Partial<Splitting>): Draft =>
  draft.split ? { ...draft, split: { ...draft.split, ...change } } : draft;

/** Swaps the draft's line for the cuts of `slide`, as one step of Undo vertex. */
export function slideCuts(slide: Slide): Promise<void> {
  const parts = slide.lines.map((line) => ({ outline: line.map(vertexAt), cutouts: [] }));
  return changeDraft((draft) => withSplit(withEdit(draft, { type: 'reshape', parts }), { slide }));
}

export const namePiece = (index: number, name: string): Promise<void> =>
  changeDraft((draft) => withSplit(draft, { names: { ...draft.split?.names, [index]: name } }));

/** Ends the draft and replaces the field, in one transaction. */
export const saveSplit = (field: Measurement, pieces: { name: string; parts: Part[] }[]): Promise<void> =>
  swapDraft(async (sql, account, draft) => {
    if (draft?.split?.fieldId !== field.id) return draft;
    await deleteDraft(sql, draft.id);
    const areas = pieces.map((piece) => ({ ...piece, notes: field.notes, folderId: field.folderId }));
    await replaceAreas(sql, account, [field], areas, () => describeSplit(field.name, pieces.length));
    return null;
  });
