import { createContext, useEffect, useMemo, useSyncExternalStore, type ReactNode } from 'react';
import { beforeSignOut } from '@/services/auth/signOutTasks';
import * as drafts from '@/services/measuring/drafts';
import {
  shownDraftState,
  releaseDraft,
  storeDraft,
  UNLOADED,
  watchDraft,
  type DraftState,
} from '@/services/measuring/draftStore';
import * as recorder from '@/services/measuring/recorder';
import { useAccount } from './AccountContext';
import { useProvided } from './useProvided';

const actionsFor = (account: string) => ({
  reopen: () => recorder.reopenDraft(account),
  store: storeDraft,
  openTool: drafts.openTool,
  close: drafts.closeBlankDraft,
  chooseKind: drafts.chooseKind,
  describe: drafts.describeDraft,
  start: recorder.startRecording,
  pause: recorder.pauseRecording,
  interrupt: recorder.interruptRecording,
  closeCutout: drafts.closeCutout,
  finish: drafts.finishDraft,
  save: drafts.saveDraft,
  discard: drafts.discardDraft,
});

const DraftContext = createContext<(DraftState & { actions: ReturnType<typeof actionsFor> }) | null>(null);

/** Shows the screens the signed-in account's measurement in progress, which the draft store owns. */
export function DraftProvider({ children }: { children: ReactNode }) {
  const account = useAccount();
  const state = useSyncExternalStore(watchDraft, shownDraftState);
  const actions = useMemo(() => actionsFor(account), [account]);

  useEffect(() => beforeSignOut(drafts.putDraftAway), []);
  useEffect(() => {
    void actions.reopen();
    return () => void releaseDraft();
  }, [actions]);

  const value = useMemo(
    () => ({ ...(state.account === account ? state : UNLOADED), actions }),
    [state, account, actions],
  );
  return <DraftContext value={value}>{children}</DraftContext>;
}

export const useDraft = () => useProvided(DraftContext);
