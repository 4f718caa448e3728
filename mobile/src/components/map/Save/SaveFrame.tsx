import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Sheet } from '@/components/modals/Sheet';
import { Button } from '@/components/shared/Button';
import { ButtonRow } from '@/components/shared/ButtonRow';
import { Notice } from '@/components/shared/Notice';
import { useDraft } from '@/contexts/DraftContext';
import { useMapAim } from '@/contexts/MapAimContext';
import { useMapTool } from '@/contexts/MapToolContext';
import { useSettings } from '@/contexts/SettingsContext';
import type { Draft, SaveDetails } from '@/domain/draft/draft';
import type { Finished } from '@/domain/draft/finish';
import { describeOverlaps } from '@/domain/draft/neighbours';
import { boundsOf } from '@/domain/geodesy/bounds';
import { formatSize } from '@/domain/units';
import { useOverlaps } from '@/hooks/map/useFinish';
import { useAttempt } from '@/hooks/useAttempt';
import { SaveSummary } from './SaveSummary';

export interface SaveProps {
  draft: Draft;
  result: Finished;
  onCancel(): void;
}

interface Props extends SaveProps {
  /** Where it is going. */
  folderId: string | null;
  /** Called at Save. `null` keeps the sheet open. */
  confirm(): SaveDetails | null;
  children: ReactNode;
}

/** What saving a new measurement and saving an edit share: the figures, any overlap, Cancel and Save. */
export function SaveFrame({ draft, result, folderId, confirm, onCancel, children }: Props) {
  const { actions } = useDraft();
  const { show } = useMapAim();
  const { units } = useSettings().settings;
  const { attempt, busy, failure } = useAttempt(
    'Saving failed. The measurement is kept: free some space and try again.',
  );
  const { id } = draft.original ?? result;
  const { edit } = useMapTool().actions;
  const check = useOverlaps(result, id, folderId);
  const trim = check.data?.trim;

  async function save() {
    const details = confirm();
    if (!details) return;
    await actions.save(result, details);
    show({ bounds: boundsOf(result.parts.flatMap(({ outline }) => outline)), id });
  }

  // A Save pressed before the check has answered waits for it, and goes ahead only if there is nothing to read.
  const [waiting, setWaiting] = useState(false);
  const endWait = useEffectEvent(() =>
    attempt(async () => {
      setWaiting(false);
      if (check.data?.overlaps.length === 0) await save();
    }),
  );
  useEffect(() => {
    if (waiting && !check.isLoading) void endWait();
  }, [waiting, check.isLoading]);

  const footer = (
    <>
      {!!failure && <Notice text={failure} />}
      <ButtonRow>
        <Button label="Cancel" look="outline" disabled={busy} onPress={onCancel} />
        <Button
          label="Save"
          disabled={busy || waiting}
          onPress={() => (check.isLoading ? setWaiting(true) : attempt(save))}
        />
      </ButtonRow>
    </>
  );
  return (
    <Sheet title={`Save ${formatSize(result.figures, units)}`} onClose={onCancel} footer={footer}>
      {check.isError && (
        <Notice text="Could not check for overlaps." action={{ label: 'Try again', onPress: check.refetch }} />
      )}
      {!!check.data?.overlaps.length && (
        <Notice
          stacked
          text={describeOverlaps(check.data, units)}
          action={
            trim
              ? { label: 'Trim to neighbours', onPress: () => edit({ type: 'reshape', parts: trim.parts }) }
              : undefined
          }
        />
      )}
      <SaveSummary result={result} />
      {children}
    </Sheet>
  );
}
