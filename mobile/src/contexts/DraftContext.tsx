import { createContext, useEffect, useMemo, useReducer, type Dispatch, type ReactNode } from 'react';
import { finished, type Draft, type FinishAs, type Finished, type ManualDraft } from '@/domain/draft/draft';
import type { Edit } from '@/domain/draft/sketch';
import { useVertexElevations } from '@/hooks/map/useVertexElevations';
import { beforeSignOut } from '@/services/auth/signOutTasks';
import {
  discardDraft,
  newDraftHead,
  reopenDraft,
  saveDraft,
  storeSketch,
  type SaveDetails,
} from '@/services/measuring/drafts';
import * as recorder from '@/services/measuring/recorder';
import type { MeasurementKind, Point } from '@/types/measurement';
import { useAccount } from './AccountContext';
import { LOADING, nextDraftState, type DraftChange, type DraftState } from './draftState';
import { useProvided } from './useProvided';

export type { SaveDetails };

function actionsFor(account: string, dispatch: Dispatch<DraftChange>) {
  const stored = (ok: boolean) => dispatch({ type: 'stored', ok });
  const ended = () => dispatch({ type: 'ended' });
  return {
    reopen: () =>
      reopenDraft(account).then(
        (draft) => dispatch({ type: 'read', draft }),
        () => dispatch({ type: 'unreadable' }),
      ),
    edit: (edit: Edit, kind: MeasurementKind) => dispatch({ type: 'edited', edit, head: newDraftHead(kind, 'manual') }),
    chooseKind: (kind: MeasurementKind) => dispatch({ type: 'kindChosen', kind }),
    store: (draft: ManualDraft) =>
      storeSketch(account, draft).then(
        () => stored(true),
        () => stored(false),
      ),
    start: (kind: MeasurementKind) => recorder.startRecording(account, newDraftHead(kind, 'gps')),
    pause: () => recorder.pauseRecording(account),
    resume: () => recorder.resumeRecording(account),
    finish: async (draft: Draft, as: FinishAs) =>
      draft.method === 'gps' ? recorder.finishRecording(account, draft, as) : finished(draft, as, draft.sketch.points),
    save: (result: Finished, details: SaveDetails) => saveDraft(account, result, details).then(ended),
    discard: (draft: Draft) => discardDraft(draft).then(ended),
  };
}

const DraftContext = createContext<(DraftState & { actions: ReturnType<typeof actionsFor> }) | null>(null);

const NO_POINTS: Point[] = [];

/** The signed-in account's measurement in progress. */
export function DraftProvider({ children }: { children: ReactNode }) {
  const account = useAccount();
  const [state, dispatch] = useReducer(nextDraftState, LOADING);
  const actions = useMemo(() => actionsFor(account, dispatch), [account]);
  const manual = state.draft?.method === 'manual' ? state.draft : null;

  useEffect(() => {
    const stops = [
      recorder.walkChanges.subscribe((draft) => dispatch({ type: 'walked', draft })),
      recorder.fixesStored.subscribe((ok) => dispatch({ type: 'stored', ok })),
      beforeSignOut(recorder.pauseRecording),
    ];
    void actions.reopen();
    return () => stops.forEach((stop) => stop());
  }, [actions]);

  useEffect(() => {
    if (manual) void actions.store(manual);
  }, [actions, manual]);

  useVertexElevations(manual?.sketch.points ?? NO_POINTS, (found) => dispatch({ type: 'elevationsFound', found }));

  const value = useMemo(() => ({ ...state, actions }), [state, actions]);
  return <DraftContext value={value}>{children}</DraftContext>;
}

export const useDraft = () => useProvided(DraftContext);
