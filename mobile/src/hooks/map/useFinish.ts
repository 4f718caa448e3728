import { useEffect, useEffectEvent, useState } from 'react';
import { useDraft } from '@/contexts/DraftContext';
import { useMapTool } from '@/contexts/MapToolContext';
import { choicesFor, type Finished, type KeepAs } from '@/domain/draft/finish';
import { findOverlaps } from '@/services/measuring/overlaps';
import { useLibraryAnswer } from '../library/useLibraryQuery';
import { useToolAttempt } from './useToolAttempt';

/** `result` is ready to save, or has a problem that the user can answer. Any other problem is shown over the map. */
export function useFinish() {
  const { draft, actions } = useDraft();
  const { say } = useMapTool().actions;
  const attempt = useToolAttempt();
  const [result, setResult] = useState<Finished | null>(null);
  const cancel = () => setResult(null);

  const finish = (keepAs?: KeepAs) =>
    attempt(async () => {
      const next = (await actions.finish(keepAs)) ?? null;
      const objection = next?.problem && choicesFor(next).length === 0 ? next.problem.message : null;
      say(objection);
      setResult(objection ? null : next);
    }, 'The measurement could not be finished. Nothing is lost: try again.');

  // A finger that was still down at Finish moves its point when it lifts, behind the Save sheet.
  const outdated = !!result && !result.problem && result.id === draft?.id && result.sketch !== draft.sketch;
  const finishAgain = useEffectEvent(() => void finish());
  useEffect(() => {
    if (outdated) finishAgain();
  }, [outdated, result]);

  function goOn() {
    cancel();
    void attempt(actions.start, 'Recording could not resume. Try again.');
  }

  return { result: result?.id === draft?.id ? result : null, finish, goOn, cancel };
}

/** What the area about to be saved overlaps in a folder. Nothing is asked for a distance. */
export const useOverlaps = (result: Finished, ownId: string, folderId: string | null) =>
  useLibraryAnswer(
    ['overlaps', folderId, ownId, result.figures],
    (account) => findOverlaps(account, folderId, ownId, result),
    { enabled: result.kind === 'area', structuralSharing: false },
  );
