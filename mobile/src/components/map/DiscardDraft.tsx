import { useEffect, useEffectEvent, useState } from 'react';
import { Question } from '@/components/modals/Question';
import { useDraft } from '@/contexts/DraftContext';
import { holdsWork, pointCountOf } from '@/domain/draft/draft';
import { formatCount } from '@/domain/units';
import { useAttempt } from '@/hooks/useAttempt';

interface Props {
  onDiscarded?(): void;
  onKeep(): void;
}

/** Drops the draft, asking first unless there is nothing in it. */
export function DiscardDraft({ onDiscarded, onKeep }: Props) {
  const { draft, actions } = useDraft();
  const { attempt, failure } = useAttempt('It could not be discarded. Try again.');
  const [asks] = useState(() => !!draft && holdsWork(draft));

  const discard = () =>
    attempt(async () => {
      if (draft) await actions.discard(draft);
      onDiscarded?.();
    });
  const discardUnasked = useEffectEvent(discard);
  useEffect(() => {
    if (!asks) void discardUnasked();
  }, [asks]);

  if (!draft || !(asks || failure)) return null;
  return (
    <Question
      title="Discard the measurement in progress?"
      text={failure ?? `It has ${formatCount(pointCountOf(draft), 'point')} and is not saved. This cannot be undone.`}
      answers={[{ label: 'Discard measurement', look: 'danger', onPress: discard }]}
      cancelLabel="Keep it"
      onCancel={onKeep}
    />
  );
}
