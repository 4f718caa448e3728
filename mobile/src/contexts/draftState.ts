import type { Draft, DraftHead, GpsDraft, ManualDraft } from '@/domain/draft/draft';
import { edited, EMPTY_SKETCH, withElevations, type Edit } from '@/domain/draft/sketch';
import type { MeasurementKind, Point } from '@/types/measurement';

export interface DraftState {
  /** Until the stored draft has been read, nothing may take its place. */
  status: 'loading' | 'unreadable' | 'ready';
  draft: Draft | null;
  /** The draft on screen holds work that the database does not. */
  unstored: boolean;
}

export type DraftChange =
  | { type: 'read'; draft: ManualDraft | null }
  | { type: 'unreadable' }
  /** `head` starts a draft if there is none. */
  | { type: 'edited'; edit: Edit; head: DraftHead }
  | { type: 'kindChosen'; kind: MeasurementKind }
  | { type: 'elevationsFound'; found: Map<Point, number> }
  | { type: 'walked'; draft: GpsDraft }
  | { type: 'stored'; ok: boolean }
  | { type: 'ended' };

export const LOADING: DraftState = { status: 'loading', draft: null, unstored: false };

export function nextDraftState(state: DraftState, change: DraftChange): DraftState {
  const { draft } = state;
  const withDraft = (next: Draft | null): DraftState => ({ ...state, draft: next });
  switch (change.type) {
    case 'read':
      return { ...withDraft(change.draft ?? draft), status: 'ready' };
    case 'unreadable':
      return { ...state, status: 'unreadable' };
    case 'edited': {
      const current = draft ?? { ...change.head, method: 'manual', sketch: EMPTY_SKETCH };
      if (state.status !== 'ready' || current.method !== 'manual') return state;
      return withDraft({ ...current, sketch: edited(current.sketch, change.edit) });
    }
    case 'kindChosen':
      return draft?.method === 'manual' ? withDraft({ ...draft, kind: change.kind }) : state;
    case 'elevationsFound':
      return draft?.method === 'manual'
        ? withDraft({ ...draft, sketch: withElevations(draft.sketch, change.found) })
        : state;
    case 'walked':
      return withDraft(change.draft);
    case 'stored':
      return state.unstored === change.ok ? { ...state, unstored: !change.ok } : state;
    case 'ended':
      return { ...state, draft: null, unstored: false };
  }
}
