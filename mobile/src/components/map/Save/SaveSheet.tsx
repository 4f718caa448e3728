import { useState } from 'react';
import { FolderField } from '@/components/library/FolderField';
import { Field } from '@/components/shared/Field';
import { Notice } from '@/components/shared/Notice';
import { useDraft } from '@/contexts/DraftContext';
import type { SaveDetails } from '@/domain/draft/draft';
import { nameProblem, notesProblem } from '@/domain/library/names';
import { useSaveDefaults } from '@/hooks/library/useLibraryQuery';
import { SaveFrame, type SaveProps } from './SaveFrame';

/** What the user enters here is kept with the draft. The rest follows the last save. */
export function SaveSheet(props: SaveProps) {
  const { draft, result } = props;
  const { describe } = useDraft().actions;
  const { data: defaults, isPending } = useSaveDefaults(result.kind);
  const [tried, setTried] = useState(false);
  // A name that arrived after the field was touched would run into the typed one.
  if (isPending) return null;
  const details: SaveDetails = {
    name: defaults?.name ?? '',
    folderId: defaults?.folderId ?? null,
    notes: '',
    ...draft.details,
  };
  const [nameError, notesError] = [nameProblem(details.name), notesProblem(details.notes)];

  function confirm() {
    setTried(true);
    return nameError || notesError ? null : details;
  }

  return (
    <SaveFrame {...props} folderId={details.folderId} confirm={confirm}>
      {draft.original && <Notice text="The measurement that you edited was deleted. This saves as a new one." />}
      <Field
        label="Name"
        value={details.name}
        error={tried || details.name.trim() ? nameError : null}
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={(name) => describe({ name })}
      />
      <FolderField
        value={details.folderId}
        fellBack={draft.details.folderId === undefined && defaults?.fellBack}
        onChange={(folderId) => void describe({ folderId })}
      />
      <Field
        label="Notes"
        multiline
        value={details.notes}
        error={notesError}
        onChangeText={(notes) => describe({ notes })}
      />
    </SaveFrame>
  );
}
