import { useState } from 'react';
import { Question } from '@/components/modals/Question';
import { Button } from '@/components/shared/Button';
import { useDraft, type SaveDetails } from '@/contexts/DraftContext';
import { useMapTool, useToolShape } from '@/contexts/MapToolContext';
import type { FinishAs, Finished } from '@/domain/draft/draft';
import { finishProblem } from '@/domain/recording/finishProblem';
import { useToolAttempt } from '@/hooks/map/useToolAttempt';
import { SaveSheet } from './SaveSheet';

/** Finish, and the Save sheet or the objection that follows it. */
export function FinishButton() {
  const { draft, actions: draftActions } = useDraft();
  const { kind, actions } = useMapTool();
  const { shape } = useToolShape();
  const attempt = useToolAttempt();
  const [result, setResult] = useState<Finished | null>(null);
  // Kept here, so that Cancel loses nothing that was typed.
  const [typed, setTyped] = useState<Partial<SaveDetails>>({});

  const finish = (as: FinishAs) =>
    attempt(async () => {
      const next = draft && (await draftActions.finish(draft, as));
      const problem = next ? next.problem : finishProblem(kind, shape.figures);
      const offersDistance =
        next?.method === 'gps' && (problem?.reason === 'noArea' || problem?.reason === 'uncertain');
      if (problem && !offersDistance) actions.say(problem.message);
      setResult(!problem || offersDistance ? next : null);
    }, 'The measurement could not be read. Nothing is lost: try again.');

  function goOn() {
    setResult(null);
    void attempt(draftActions.resume, 'Recording could not resume. Try again.');
  }

  return (
    <>
      <Button label="Finish" onPress={() => finish(kind)} />
      {result?.problem && (
        <Question
          title={result.problem.message}
          text="A walk that doubles back on itself, or goes round a very narrow strip, encloses too little to be trusted."
          answers={[
            { label: 'Keep as a distance', onPress: () => finish('distance') },
            { label: 'Go on recording', onPress: goOn },
            ...(result.problem.reason === 'uncertain'
              ? [{ label: 'Keep as an area', look: 'outline' as const, onPress: () => finish('uncertainArea') }]
              : []),
          ]}
          onCancel={() => setResult(null)}
        />
      )}
      {result && !result.problem && (
        <SaveSheet
          result={result}
          typed={typed}
          onType={(change) => setTyped((before) => ({ ...before, ...change }))}
          onCancel={() => setResult(null)}
          onSaved={() => actions.open(null)}
        />
      )}
    </>
  );
}
