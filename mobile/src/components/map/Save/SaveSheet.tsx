import { useState } from 'react';
import { FolderField } from '@/components/library/FolderField';
import { Sheet } from '@/components/modals/Sheet';
import { Button } from '@/components/shared/Button';
import { ButtonRow } from '@/components/shared/ButtonRow';
import { Field } from '@/components/shared/Field';
import { Notice } from '@/components/shared/Notice';
import { useDraft, type SaveDetails } from '@/contexts/DraftContext';
import { useSettings } from '@/contexts/SettingsContext';
import type { Finished } from '@/domain/draft/draft';
import { nameProblem, notesProblem } from '@/domain/library/names';
import { formatSize } from '@/domain/units';
import { useSaveDefaults } from '@/hooks/library/useMeasurements';
import { useAttempt } from '@/hooks/useAttempt';
import { SaveSummary } from './SaveSummary';

interface Props {
  result: Finished;
  /** What the user has entered. The rest follows the last save. */
  typed: Partial<SaveDetails>;
  onType(change: Partial<SaveDetails>): void;
  onCancel(): void;
  onSaved(): void;
}

export function SaveSheet({ result, typed, onType, onCancel, onSaved }: Props) {
  const { actions } = useDraft();
  const { units } = useSettings().settings;
  const defaults = useSaveDefaults().data;
  const { attempt, busy, failure } = useAttempt(
    'Saving failed. The measurement is kept: free some space and try again.',
  );
  const [tried, setTried] = useState(false);
  const details: SaveDetails = {
    name: defaults?.name ?? '',
    folderId: defaults?.folderId ?? null,
    notes: '',
    ...typed,
  };
  const [nameError, notesError] = [nameProblem(details.name), notesProblem(details.notes)];

  function save() {
    setTried(true);
    if (!nameError && !notesError) void attempt(() => actions.save(result, details).then(onSaved));
  }

  const footer = (
    <>
      {!!failure && <Notice text={failure} />}
      <ButtonRow>
        <Button label="Cancel" look="outline" disabled={busy} onPress={onCancel} />
        <Button label="Save" disabled={busy} onPress={save} />
      </ButtonRow>
    </>
  );
  return (
    <Sheet title={`Save ${formatSize(result.figures, units)}`} onClose={onCancel} footer={footer}>
      <SaveSummary result={result} />
      <Field
        label="Name"
        value={details.name}
        error={tried || details.name.trim() ? nameError : null}
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={(name) => onType({ name })}
      />
      <FolderField
        value={details.folderId}
        fellBack={typed.folderId === undefined && defaults?.fellBack}
        onChange={(folderId) => onType({ folderId })}
      />
      <Field
        label="Notes"
        multiline
        value={details.notes}
        error={notesError}
        onChangeText={(notes) => onType({ notes })}
      />
    </Sheet>
  );
}
