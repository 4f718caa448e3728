import type { ReactNode } from 'react';
import { Sheet } from '@/components/modals/Sheet';
import { Button } from '@/components/shared/Button';
import { ButtonRow } from '@/components/shared/ButtonRow';
import { Notice } from '@/components/shared/Notice';
import { useDraft } from '@/contexts/DraftContext';
import { useMapAim } from '@/contexts/MapAimContext';
import { useSettings } from '@/contexts/SettingsContext';
import type { Draft, SaveDetails } from '@/domain/draft/draft';
import type { Finished } from '@/domain/draft/finish';
import { boundsOf } from '@/domain/geodesy/bounds';
import { formatSize } from '@/domain/units';
import { useAttempt } from '@/hooks/useAttempt';
import { SaveSummary } from './SaveSummary';

export interface SaveProps {
  draft: Draft;
  result: Finished;
  onCancel(): void;
}

interface Props extends SaveProps {
  /** Called at Save. `null` keeps the sheet open. */
  confirm(): SaveDetails | null;
  children: ReactNode;
}

/** What saving a new measurement and saving an edit share: the figures, Cancel and Save. */
export function SaveFrame({ draft, result, confirm, onCancel, children }: Props) {
  const { actions } = useDraft();
  const { show } = useMapAim();
  const { units } = useSettings().settings;
  const { attempt, busy, failure } = useAttempt(
    'Saving failed. The measurement is kept: free some space and try again.',
  );

  async function save() {
    const details = confirm();
    if (!details) return;
    await actions.save(result, details);
    show({ bounds: boundsOf(result.parts.flatMap(({ outline }) => outline)), id: (draft.original ?? result).id });
  }

  const footer = (
    <>
      {!!failure && <Notice text={failure} />}
      <ButtonRow>
        <Button label="Cancel" look="outline" disabled={busy} onPress={onCancel} />
        <Button label="Save" disabled={busy} onPress={() => attempt(save)} />
      </ButtonRow>
    </>
  );
  return (
    <Sheet title={`Save ${formatSize(result.figures, units)}`} onClose={onCancel} footer={footer}>
      <SaveSummary result={result} />
      {children}
    </Sheet>
  );
}
