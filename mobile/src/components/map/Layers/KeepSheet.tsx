import { useState } from 'react';
import { TypingSheet } from '@/components/modals/TypingSheet';
import { Button } from '@/components/shared/Button';
import { ButtonRow } from '@/components/shared/ButtonRow';
import { Field } from '@/components/shared/Field';
import { Notice } from '@/components/shared/Notice';
import { Text } from '@/components/shared/Text';
import { nameProblem } from '@/domain/library/names';
import { expectedBytes, formatBytes, formatLayers } from '@/domain/tiles/keptAreas';
import { useKeepOffline } from '@/hooks/map/useKeepOffline';
import { useAttempt } from '@/hooks/useAttempt';
import type { Bounds } from '@/types/geometry';
import { explain, Refusal } from '@/utils/refusal';

export const UNREACHABLE = 'The tiles could not be fetched from your server. Check the connection and try again.';

export function KeepSheet({ view, onClose }: { view: Bounds; onClose(): void }) {
  const { offeredName, planning, keep } = useKeepOffline(view);
  const { attempt, busy, failure } = useAttempt('The area could not be stored. Try again.');
  const [typed, setTyped] = useState<string | null>(null);
  if (offeredName === null) return null;
  const { data: plan, error, isFetching, refetch } = planning;
  const name = typed ?? offeredName;
  const problem = nameProblem(name);

  const footer = (
    <>
      {!!failure && <Notice text={failure} />}
      <ButtonRow>
        <Button label="Cancel" look="outline" onPress={onClose} />
        <Button
          label="Keep"
          disabled={!plan || !!problem || busy}
          onPress={() => plan && attempt(() => keep(name, plan).then(onClose))}
        />
      </ButtonRow>
    </>
  );
  return (
    <TypingSheet
      title="Keep this view offline"
      warning={name === offeredName ? null : 'This view has not been kept.'}
      onClose={onClose}
      footer={footer}
    >
      {isFetching && <Text>Working out its size…</Text>}
      {error && !isFetching && (
        <Notice
          stacked
          text={explain(error, UNREACHABLE)}
          action={error instanceof Refusal ? undefined : { label: 'Try again', onPress: refetch }}
        />
      )}
      {plan && (
        <Text>
          {[`About ${formatBytes(expectedBytes(plan.sets))} of ${formatLayers(plan.sets)}.`, ...plan.leftOut].join(' ')}
        </Text>
      )}
      {!(error instanceof Refusal) && (
        <Field
          label="Name"
          value={name}
          error={problem}
          selectTextOnFocus
          returnKeyType="done"
          onChangeText={setTyped}
        />
      )}
    </TypingSheet>
  );
}
